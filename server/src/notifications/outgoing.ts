import { sql, type InferResult } from 'kysely';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import { query } from '../platform/db/statements.ts';

/** What the other side has written and this one has not read, for a `new_message`. */
export const UNREAD_MESSAGES = sql`messages
  where notifications.event = 'new_message' and messages.order_id = orders.id
    and messages.side <> notifications.side and messages.read_at is null`;

/** A notification with its order as that stands now. */
export const outgoingNotifications = query
  .selectFrom('notifications')
  .innerJoin('orders', 'orders.id', 'notifications.orderId')
  .innerJoin('shops', 'shops.id', 'orders.shopId')
  .select(['notifications.id', 'notifications.createdAt', 'event', 'side', 'orderId'])
  .select(['number as orderNumber', 'shops.name as shopName'])
  .select([
    'state',
    'slotStart',
    'finalCents',
    'tillCents',
    'supplementStatus',
    'holdExpiresAt',
    'unseenSince',
    'proposedAmendmentId',
    'paymentMethod',
    'holdFailedAt',
  ])
  .select([
    CUSTOMER_NAME,
    sql<Date | null>`(select min(messages.created_at) from ${UNREAD_MESSAGES})`.as('firstUnreadAt'),
    sql<boolean>`event = 'line_unavailable'
      and (select bool_or(unavailable) from order_lines where order_id = orders.id)`.as('hasUnavailableLine'),
  ]);

export type Outgoing = InferResult<typeof outgoingNotifications>[number];
