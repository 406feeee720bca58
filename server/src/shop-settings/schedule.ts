import { invalidField } from '@butcher/core/contract/errors';
import type { scheduleOperations, ShopSchedule } from '@butcher/core/contract/schedule';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import { datesBetween } from '@butcher/core/rules/dates';
import { mergeEdit } from '@butcher/core/rules/edits';
import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Context, Handlers } from '../platform/http/handlers.ts';
import { readWholeSchedule, lastClosableDate, readSchedule, type WholeSchedule } from './schedule-view.ts';
import { deleteSpecialDays, saveSpecialDays, setDailyLimit } from './special-days.ts';

/** Merges day by day. Each week comes sorted by time. */
function mergeWeek<Period extends OpeningPeriod>(
  edited: Period[],
  seen: Period[] | undefined,
  current: Period[],
): Period[] {
  const daysOf = (week: Period[]): Record<number, Period[]> =>
    Object.fromEntries(
      Array.from({ length: 7 }, (_, day) => [day, week.filter(({ weekday }) => weekday === day)]),
    );
  const merged = mergeEdit(daysOf(edited), seen && daysOf(seen), daysOf(current));
  return Object.values(merged).flat();
}

/** No change touches a booking. The answer names those that no longer fit. */
const changeSchedule = (
  { db, caller, clock }: Context,
  shopId: string,
  change: (tx: Transaction, current: WholeSchedule) => void,
): Promise<ShopSchedule> =>
  db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
    void tx.run(takeLock(`schedule ${shopId}`));
    change(tx, await readWholeSchedule(tx, shopId, clock.now()));
    return readSchedule(tx, shopId, clock.now());
  });

export const scheduleHandlers: Handlers<typeof scheduleOperations> = {
  get_schedule: ({ shopId }, { db, caller, clock }) =>
    db.asUser(caller).transaction((tx) => readSchedule(tx, shopId, clock.now())),

  save_opening_hours: ({ shopId, hours: edited, seen }, context) =>
    changeSchedule(context, shopId, (tx, current) => {
      const hours = mergeWeek(edited, seen, current.hours);
      void tx.run(query.updateTable('shops').set({ hours }).where('id', '=', shopId));
    }),

  save_slot_templates: ({ shopId, templates, seen }, context) =>
    changeSchedule(context, shopId, (tx, current) => {
      void tx.run(query.deleteFrom('slotTemplates').where('shopId', '=', shopId));
      for (const template of mergeWeek(templates, seen, current.templates))
        void tx.run(query.insertInto('slotTemplates').values({ ...template, shopId }));
    }),

  close_dates: ({ shopId, from, to }, context) =>
    changeSchedule(context, shopId, (tx, { today }) => {
      if (from < today || to > lastClosableDate(today))
        throw invalidField(from < today ? 'from' : 'to', 'invalid');
      // Every listing reads all of a shop's closures, so past ones must not pile up.
      void tx.run(query.deleteFrom('slotClosures').where('shopId', '=', shopId).where('date', '<', today));
      void tx.run(
        query
          .insertInto('slotClosures')
          .values(datesBetween(from, to).map((date) => ({ shopId, date })))
          .onConflict((conflict) => conflict.doNothing()),
      );
    }),

  save_special_days: (input, context) =>
    changeSchedule(context, input.shopId, (tx, current) => saveSpecialDays(tx, input, current)),

  delete_special_days: ({ shopId, specialDaysId }, context) =>
    changeSchedule(context, shopId, (tx) => deleteSpecialDays(tx, shopId, [specialDaysId])),

  set_daily_limit: (input, context) =>
    changeSchedule(context, input.shopId, (tx, current) => setDailyLimit(tx, input, current)),

  reopen_dates: ({ shopId, from, to }, context) =>
    changeSchedule(
      context,
      shopId,
      (tx) =>
        void tx.run(
          query
            .deleteFrom('slotClosures')
            .where('shopId', '=', shopId)
            .where('date', '>=', from)
            .where('date', '<=', to),
        ),
    ),
};
