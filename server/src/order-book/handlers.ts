import { ApiError } from '@butcher/core/contract/errors';
import type { orderBookOperations } from '@butcher/core/contract/order-book';
import { REPEATED_EVENTS } from '@butcher/core/contract/ring';
import { sql } from 'kysely';
import { markRead } from '../notifications/inbox.ts';
import { act } from '../orders/act.ts';
import { requireRole } from '../platform/db/access.ts';
import { CALLER_WORKS_THERE, idAmong } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query, takeLock } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { answerChange, changeLines } from './changes.ts';
import { eraseContact, findContacts } from './contacts.ts';
import { getDayLoad } from './day-load.ts';
import { changeTakenOrder, takeOrder } from './taking.ts';

export const orderBookHandlers: Handlers<typeof orderBookOperations> = {
  find_contacts: findContacts,
  erase_contact: eraseContact,
  get_day_load: getDayLoad,
  take_order: takeOrder,
  change_taken_order: changeTakenOrder,
  change_lines: changeLines,
  answer_change: answerChange,

  mark_all_seen: ({ shopId, orders }, { db, caller, clock }) =>
    db.asClerk(caller).transaction(async (tx) => {
      await requireRole(tx, shopId, 'staff');
      void tx.run(takeLock(...orders.map(({ orderId }) => `order ${orderId}`).sort()));
      const now = clock.now();
      const versions = Object.fromEntries(orders.map(({ orderId, version }) => [orderId, version]));
      const seen = await tx.run(
        query
          .updateTable('orders')
          .set({ unseenSince: null, updatedAt: now })
          .where('shopId', '=', shopId)
          .where(idAmong(Object.keys(versions)))
          .where(sql<boolean>`to_jsonb(version) = ${versions}::jsonb -> id::text`)
          .returning('id'),
      );
      const ids = seen.map(({ id }) => id);
      markRead(tx, sql`order_id = any (${ids}) and event in (${sql.join(REPEATED_EVENTS)})`, now);
      return {};
    }),

  set_bag_place: ({ orderId, bagPlace }, context) =>
    act(context, { orderId, side: 'shop', action: null }, (change) => change.update({ bagPlace })),

  async find_by_pickup_code({ shopId, pickupCode }, { db, caller, clock }) {
    const found = sql<string[] | null>`app.find_by_pickup_code(${shopId}, ${pickupCode}, ${clock.now()})`;
    const { orderIds } = firstOrRefuse(
      await db.asClerk(caller).run(query.selectNoFrom(found.as('orderIds'))),
    );
    if (!orderIds) throw new ApiError('rate_limited', { retryAfterSeconds: 15 * 60 });
    return { orderIds };
  },

  get_handover_rule: ({ shopId }, { db, caller }) =>
    db
      .asUser(caller)
      .run(
        query
          .selectFrom('shops')
          .select('handsOverWithoutCode')
          .where('id', '=', shopId)
          .where(CALLER_WORKS_THERE),
      )
      .then(firstOrRefuse),

  async set_handover_rule({ shopId, ...rule }, { db, caller }) {
    firstOrRefuse(
      await db
        .asUser(caller)
        .run(query.updateTable('shops').set(rule).where('id', '=', shopId).returning('id')),
    );
    return {};
  },
};
