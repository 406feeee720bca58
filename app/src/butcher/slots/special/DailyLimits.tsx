import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { itemsOf } from '@butcher/core/rules/items';
import { orderedOf } from '@butcher/core/rules/stocks';
import type { ReactNode } from 'react';
import { useRead } from '../../../api/hooks';
import { useFormats, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { useCatalog } from '../../catalog/use-catalog';
import { useScheduleWrite } from '../use-schedule';
import { LimitFields } from './LimitFields';

/** What web and telephone have taken of the limits, on each day that customers can book. */
function useOrdered(limits: ShopSchedule['dailyLimits']): (itemId: string) => string[] {
  const { forDay } = useText(specialDaysText).limits;
  const format = useFormats();
  const { shopId } = useWorkplace();
  const { stocks = [], today } = useRead('list_slots', { shopId }, { live: limits.length > 0 }).data ?? {};
  return (itemId) =>
    orderedOf(itemId, limits, stocks)
      .filter(({ occasion }) => occasion === null)
      .map(({ measure, ordered, dates: [date = ''] }) =>
        forDay(format.quantity(measure, ordered), format.day(date, today)),
      );
}

export function DailyLimits({ schedule: { dailyLimits } }: { schedule: ShopSchedule }): ReactNode {
  const { shopId, role } = useWorkplace();
  const { data: catalog } = useCatalog(shopId);
  const saving = useScheduleWrite('set_daily_limit');
  const ordered = useOrdered(dailyLimits);
  const items = catalog ? itemsOf(catalog) : [];
  if (items.length === 0 || (role !== 'owner' && dailyLimits.length === 0)) return null;
  return (
    <LimitFields
      kind="daily"
      limits={dailyLimits}
      items={items}
      ordered={ordered}
      readOnly={role !== 'owner'}
      saving={saving}
      onSet={(limit, onSuccess) => saving.mutate({ shopId, ...limit }, { onSuccess })}
      onLift={(limit) => saving.mutate({ shopId, ...limit, quantity: null })}
    />
  );
}
