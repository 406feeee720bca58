import { CHAT_LIMITS } from '@butcher/core/rules/chat';
import { sql, type RawBuilder } from 'kysely';
import type { DB } from '../db/schema.generated.ts';
import { before, DAY, MINUTE } from '../time/durations.ts';
import type { Job } from './runner.ts';

const BATCH = 1000;
const AFTER_USE = 90 * DAY;

const ORDER_CLOSED_AT = sql`(select closed_at from orders where id = order_id)`;

/** Which rows have reached the end of their life. Orders, the ledger and receipts have none. */
function expiredAt(now: Date): Partial<Record<keyof DB, RawBuilder<unknown>>> {
  const hasExpired = sql`expires_at <= ${now}`;
  const longAgo = before(now, AFTER_USE);
  const chatsEnd = before(now, CHAT_LIMITS.daysKeptAfterOrder * DAY);
  return {
    'private.sessions': hasExpired,
    'private.signInCodes': hasExpired,
    'private.passkeyChallenges': hasExpired,
    'private.rateLimits': hasExpired,
    paymentSessions: hasExpired,
    shopInvitations: hasExpired,
    notifications: sql`created_at <= ${longAgo}`,
    paymentSteps: sql`status = 'failed' and kind in ('hold', 'sale', 'save') and due_at is null and created_at <= ${longAgo}`,
    orderAmendments: sql`decision = 'declined' and decided_at <= ${longAgo} and order_state is null`,
    slotBookings: sql`slot_start <= ${longAgo} and ${ORDER_CLOSED_AT} <= ${longAgo}`,
    // An order that was not collected can still be, with its code.
    pickupCodes: sql`(select closed_at from orders where id = order_id and state <> 'uncollected') <= ${longAgo}`,
    conversationReports: sql`handled_at <= ${chatsEnd}`,
    messages: sql`created_at <= ${chatsEnd} and ${ORDER_CLOSED_AT} <= ${chatsEnd} and not exists (
      select from conversation_reports where order_id = messages.order_id and handled_at is null)`,
    customerBlocks: sql`(select deleted_at from profiles where id = customer_id) <= ${before(now, 365 * DAY)}`,
  };
}

export const deleteExpiredRows: Job = {
  name: 'delete expired rows',
  everyMs: 10 * MINUTE,
  async run({ db, clock }) {
    let hasMore = false;
    for (const [name, isExpired] of Object.entries(expiredAt(clock.now()))) {
      const table = sql.table(name);
      const deleted = await db.asDatabaseOwner().run(sql`
        delete from ${table} where ctid = any (array(
          select ctid from ${table} where ${isExpired} limit ${sql.lit(BATCH)} for update skip locked
        )) returning true`);
      hasMore ||= deleted.length === BATCH;
    }
    return hasMore;
  },
};
