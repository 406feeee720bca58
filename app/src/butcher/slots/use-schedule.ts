import type { scheduleOperations, ShopSchedule } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { basicText } from '@butcher/core/locales/common/basics';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../api/cache';
import { operationQuery, useRead, useWrite, type Write } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { showToast } from '../../ui/toasts';

export const useSchedule = (): UseQueryResult<ShopSchedule> =>
  useRead('get_schedule', { shopId: useWorkplace().shopId }, { live: true, kept: true });

/** Shows the answer at once, so that the next day is edited from the week just saved. */
export function useScheduleWrite<Name extends keyof typeof scheduleOperations>(name: Name): Write<Name> {
  const { shopId } = useWorkplace();
  const { saved } = useText(basicText);
  const { lead } = useText(scheduleText).stranded;
  return useWrite(name, {
    onSuccess(schedule: ShopSchedule) {
      const { queryKey } = operationQuery('get_schedule', { shopId });
      const known = queryClient.getQueryData<ShopSchedule>(queryKey)?.stranded.length ?? 0;
      queryClient.setQueryData(queryKey, schedule);
      // The notice at the top of the screen may be scrolled out of sight.
      const { length } = schedule.stranded;
      if (length > known) showToast(saved, { description: lead(length) });
    },
  });
}
