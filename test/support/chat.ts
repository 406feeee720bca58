import { randomUUID } from 'node:crypto';
import type { Call } from '@butcher/core/contract/client';
import type { Side } from '@butcher/core/contract/fields';
import type { World } from './world.ts';

/** One side of an order's chat, through the API. */
export function chatOf({ call }: { call: Call }, order: { id: string }, side: Side = 'customer') {
  const about = { orderId: order.id, side };
  const list = (before?: string) => call('list_messages', { ...about, before });
  return {
    list,
    send: (body: string, more = {}) => call('send_message', { ...about, id: randomUUID(), body, ...more }),
    /** The newest page's texts, oldest first. */
    texts: async () => (await list()).messages.map(({ body }) => body).reverse(),
    readUpTo: (message: { id: string }) => call('mark_messages_read', { ...about, upTo: message.id }),
    unread: async () => (await call('get_order', about)).unreadMessages,
    report: (reason: string) => call('report_conversation', { ...about, reason }),
  };
}

/** "Message 1", "Message 2" and so on, from the customer an hour ago. */
export const fillChat = (world: World, order: { id: string }, count: number) =>
  world.sql(
    `insert into messages (id, order_id, customer_id, shop_id, sender_id, side, body, created_at)
     select gen_random_uuid(), id, customer_id, shop_id, customer_id, 'customer', 'Message ' || n,
       $3::timestamptz - interval '1 hour'
     from orders, generate_series(1, $2) n where id = $1 order by n`,
    [order.id, count, world.clock.now()],
  );
