import { ApiError } from '@butcher/core/contract/errors';
import type { scheduleOperations, ShopSchedule } from '@butcher/core/contract/schedule';
import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Context, Handlers } from '../platform/http/handlers.ts';
import { datesBetween, parisDate } from '../platform/time/paris.ts';
import { lastClosableDate, readSchedule } from './schedule-view.ts';

/** No change touches a booking. The answer names those that no longer fit. */
const changeSchedule = (
  { db, caller, clock }: Context,
  shopId: string,
  change: (tx: Transaction, today: string) => void,
): Promise<ShopSchedule> =>
  db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
    void tx.run(takeLock(`schedule ${shopId}`));
    change(tx, parisDate(clock.now()));
    return readSchedule(tx, shopId, clock.now());
  });

export const scheduleHandlers: Handlers<typeof scheduleOperations> = {
  get_schedule: ({ shopId }, { db, caller, clock }) =>
    db.asUser(caller).transaction((tx) => readSchedule(tx, shopId, clock.now())),

  save_opening_hours: ({ shopId, hours }, context) =>
    changeSchedule(
      context,
      shopId,
      (tx) => void tx.run(query.updateTable('shops').set({ hours }).where('id', '=', shopId)),
    ),

  save_slot_templates: ({ shopId, templates }, context) =>
    changeSchedule(context, shopId, (tx) => {
      void tx.run(query.deleteFrom('slotTemplates').where('shopId', '=', shopId));
      for (const template of templates)
        void tx.run(query.insertInto('slotTemplates').values({ ...template, shopId }));
    }),

  close_dates: ({ shopId, from, to }, context) =>
    changeSchedule(context, shopId, (tx, today) => {
      if (from < today || to > lastClosableDate(today))
        throw new ApiError('invalid_input', {
          fields: { [from < today ? 'from' : 'to']: { rule: 'invalid' } },
        });
      // Every listing reads all of a shop's closures, so past ones must not pile up.
      void tx.run(query.deleteFrom('slotClosures').where('shopId', '=', shopId).where('date', '<', today));
      void tx.run(
        query
          .insertInto('slotClosures')
          .values(datesBetween(from, to).map((date) => ({ shopId, date })))
          .onConflict((conflict) => conflict.doNothing()),
      );
    }),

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
