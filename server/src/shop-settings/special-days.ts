import { isDeepStrictEqual } from 'node:util';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import { SPECIAL_LIMITS } from '@butcher/core/rules/special-days';
import type { Transaction } from '../platform/db/database.ts';
import { idAmong } from '../platform/db/fragments.ts';
import { insertRow, query, updateRow } from '../platform/db/statements.ts';
import { datesOf } from '../slots/calendar.ts';
import { lastClosableDate, type WholeSchedule } from './schedule-view.ts';

export function deleteSpecialDays(tx: Transaction, shopId: string, ids: string[]): void {
  void tx.run(query.deleteFrom('specialDays').where('shopId', '=', shopId).where(idAmong(ids)));
}

export function saveSpecialDays(
  tx: Transaction,
  { shopId, specialDaysId: id, version, plan }: ValidInputOf<'save_special_days'>,
  { specialDays, today }: WholeSchedule,
): void {
  const stored = specialDays.find((each) => each.id === id);
  // A save whose reply was lost.
  if (isDeepStrictEqual(stored, { ...stored, ...plan })) return;
  if (version !== undefined && version !== stored?.version) throw new ApiError('changed_elsewhere');

  const others = specialDays.filter((each) => each !== stored);
  const added = datesOf(plan).filter((date) => !stored || !datesOf(stored).includes(date));
  if (added.some((date) => date < today || date > lastClosableDate(today)))
    throw invalidField('plan.days', 'date');
  if (others.flatMap(datesOf).some((date) => added.includes(date)))
    throw invalidField('plan.days', 'duplicate');

  // Every listing reads all of a shop's special days, so mere changes of hours go once they are past.
  const spent = others.filter(
    (each) => !each.ordering && each.onlyItemIds.length === 0 && datesOf(each).every((date) => date < today),
  );
  const limit = SPECIAL_LIMITS.perShop;
  if (others.length - spent.length >= limit) throw new ApiError('limit_reached', { limit });

  deleteSpecialDays(tx, shopId, [id, ...spent.map((each) => each.id)]);
  void tx.run(insertRow('specialDays', { ...plan, id, shopId, version: (stored?.version ?? 0) + 1 }));
}

export function setDailyLimit(
  tx: Transaction,
  { shopId, quantity, ...item }: ValidInputOf<'set_daily_limit'>,
  current: WholeSchedule,
): void {
  const others = current.dailyLimits.filter(({ itemId }) => itemId !== item.itemId);
  const dailyLimits = quantity === null ? others : [...others, { ...item, quantity }];
  const limit = SPECIAL_LIMITS.limitedItems;
  if (dailyLimits.length > limit) throw new ApiError('limit_reached', { limit });
  void tx.run(updateRow('shops', { id: shopId }, { dailyLimits }));
}
