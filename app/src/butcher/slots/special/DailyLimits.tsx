import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { itemsOf } from '@butcher/core/rules/items';
import type { ReactNode } from 'react';
import { useRead } from '../../../api/hooks';
import { useWorkplace } from '../../../navigation/workplace';
import { useScheduleWrite } from '../use-schedule';
import { LimitFields } from './LimitFields';

export function DailyLimits({ schedule: { dailyLimits } }: { schedule: ShopSchedule }): ReactNode {
  const { shopId, role } = useWorkplace();
  const { data: catalog } = useRead('get_catalog', { shopId });
  const saving = useScheduleWrite('set_daily_limit');
  const items = catalog ? itemsOf(catalog) : [];
  if (items.length === 0 || (role !== 'owner' && dailyLimits.length === 0)) return null;
  return (
    <LimitFields
      kind="daily"
      limits={dailyLimits}
      items={items}
      readOnly={role !== 'owner'}
      saving={saving}
      onSet={(limit, onSuccess) => saving.mutate({ shopId, ...limit }, { onSuccess })}
      onLift={(limit) => saving.mutate({ shopId, ...limit, quantity: null })}
    />
  );
}
