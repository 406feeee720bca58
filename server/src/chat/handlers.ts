import type { chatOperations } from '@butcher/core/contract/chat';
import { sql, type RawBuilder } from 'kysely';
import { pageOf } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { spend, type RateLimit } from '../platform/http/rate-limits.ts';
import { MINUTE } from '../platform/time/durations.ts';
import { parisDate } from '../platform/time/paris.ts';
import { findConversation } from './conversation.ts';
import { MESSAGE_COLUMNS, messageOf } from './messages.ts';
import { sendMessage } from './send.ts';

const PAGE_SIZE = 100;
const REPORTS: RateLimit = { name: 'reports', uses: 10, perMs: 15 * MINUTE };

const positionOf = (orderId: string, messageId: string): RawBuilder<number> =>
  sql`(select position from messages where order_id = ${orderId} and id = ${messageId})`;

export const chatHandlers: Handlers<typeof chatOperations> = {
  send_message: sendMessage,

  async list_messages({ orderId, side, before }, { db, caller, clock }) {
    const now = clock.now();
    const [{ isOpen }, rows] = await db.asUser(caller).transaction((tx) => {
      const newest = query
        .selectFrom('messages')
        .select(MESSAGE_COLUMNS)
        .where('orderId', '=', orderId)
        .orderBy('position', 'desc')
        .limit(sql.lit(PAGE_SIZE + 1));
      const page = before ? newest.where('position', '<', positionOf(orderId, before)) : newest;
      return Promise.all([findConversation(tx, { orderId, side }, now), tx.run(page)]);
    });
    const { page, nextBefore } = pageOf(rows, PAGE_SIZE);
    const messages = page.map(messageOf);
    return {
      today: parisDate(now),
      isOpen,
      messages,
      nextBefore,
    };
  },

  mark_messages_read: ({ orderId, side, upTo }, { db, caller, clock }) =>
    db.asClerk(caller).transaction(async (tx) => {
      const now = clock.now();
      await findConversation(tx, { orderId, side }, now);
      void tx.run(takeLock(`chat ${orderId}`));
      void tx.run(
        query
          .updateTable('messages')
          .set({ readAt: now })
          .where('orderId', '=', orderId)
          .where('side', '<>', side)
          .where('readAt', 'is', null)
          .where('position', '<=', positionOf(orderId, upTo)),
      );
      return {};
    }),

  async report_conversation({ orderId, side, reason }, context) {
    const { db, caller, clock } = context;
    await spend(context, REPORTS, caller.profileId);
    return db.asClerk(caller).transaction(async (tx) => {
      const createdAt = clock.now();
      const { parties } = await findConversation(tx, { orderId, side }, createdAt);
      const report = { ...parties, reporterId: caller.profileId, side, reason, createdAt };
      void tx.run(query.insertInto('conversationReports').values(report));
      return {};
    });
  },
};
