import type { Order } from '@butcher/core/contract/orders';
import { about } from './ordering.ts';
import type { TestShop } from './shops.ts';
import type { World } from './world.ts';

export async function refund(shop: TestShop, order: Order, amountCents: number, reason = 'Too much fat') {
  const current = await shop.owner.call('get_order', { orderId: order.id, side: 'shop' });
  return shop.owner.call('refund_order', { ...about(current), amountCents, reason });
}

/** The bank sends back a refund of that amount which it had accepted. */
export async function bounceRefund(world: World, order: Order, amountCents: number) {
  const [{ id }] = await world.sql(
    `select id from payment_operations where order_id = $1 and kind = 'refund' and amount_cents = $2`,
    [order.id, amountCents],
  );
  await world.sql(
    `with bounced as (update local_gateway.refunds set status = 'failed' where key = $1 returning *)
     update local_gateway.payments set refunded_cents = refunded_cents - bounced.amount_cents
     from bounced where id = payment_id`,
    [id],
  );
  await world.server.recheckPayment(id);
}

/** What the operator does once the bank's reason is dealt with. */
export async function retryRefunds(world: World, order: Order) {
  await world.sql(
    `update payment_operations set status = 'failed' where order_id = $1 and status = 'refused'`,
    [order.id],
  );
  await world.sql('update orders set due_at = $2 where id = $1', [order.id, world.clock.now()]);
  await world.pass(0);
}
