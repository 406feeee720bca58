import type { Order } from '@butcher/core/contract/orders';
import { operate } from './operator.ts';
import { about, atCounter } from './ordering.ts';
import type { TestShop } from './shops.ts';
import type { World } from './world.ts';

export async function refund(shop: TestShop, order: Order, amountCents: number, reason = 'Too much fat') {
  const current = await atCounter(shop, order);
  return shop.owner.call('refund_order', { ...about(current), amountCents, reason });
}

/** The bank sends back the refund of that amount. The function returned is the operator's retry. */
export async function bounceRefund(world: World, order: Order, amountCents: number) {
  const [{ id }] = await world.sql(
    `select id from payment_steps where order_id = $1 and kind = 'refund' and amount_cents = $2`,
    [order.id, amountCents],
  );
  await world.sql(
    `with bounced as (update local_gateway.refunds set status = 'failed' where key = $1 returning *)
     update local_gateway.payments set refunded_cents = refunded_cents - bounced.amount_cents
     from bounced where id = payment_id`,
    [id],
  );
  await world.server.recheckPayment(id);
  return async () => {
    await operate(world, 'Retry a refused refund', { operation: id });
    await world.pass(0);
  };
}

/** The banks drop a shop's holds early, and tell nobody. Gives their ids at the gateway. */
export async function dropHolds(world: World, shop: TestShop) {
  const dropped = await world.sql<{ id: string }>(
    `update local_gateway.payments set status = 'voided' where shop_id = $1 and status = 'authorized' returning id`,
    [shop.id],
  );
  return dropped.map(({ id }) => id);
}
