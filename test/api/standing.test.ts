import { DAY, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { about, finalize, makeReady, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { bounceRefund, refund } from '../support/refunds.ts';

/** The list and the order itself must agree. */
async function standingOf(customer, { id }) {
  const order = await customer.call('get_order', { orderId: id });
  const { stage, payment } = order;
  const { orders } = await customer.call('list_orders', {});
  expect(orders.find((each) => each.id === id)).toMatchObject({ stage, payment });
  return `${stage}, ${payment.status}: ${payment.heldCents} held, ${payment.paidCents} paid`;
}

test('the stages of preparing are told apart', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  expect(await standingOf(customer, order)).toBe('paid, held: 1725 held, 0 paid');
  await shop.owner.call('start_preparing', about(order));
  expect(await standingOf(customer, order)).toBe('weighing, held: 1725 held, 0 paid');
  const weighed = await finalize(shop, order, 700);
  expect(await standingOf(customer, order)).toBe('supplement_pending, held: 1725 held, 0 paid');
  await customer.call('refuse_supplement', about(order));
  expect(await standingOf(customer, order)).toBe('supplement_refused, held: 1725 held, 0 paid');
  const restore = cutOff(world.gateway, 'capture');
  await finalize(shop, weighed, 520);
  expect(await standingOf(customer, order)).toBe('charging, charging: 1725 held, 0 paid');
  restore();
  await world.pass(MINUTE);
  expect(await standingOf(customer, order)).toBe('packing, paid: 0 held, 1560 paid');
});

test('a refund is told apart from one that the bank sent back', async ({ world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await refund(shop, order, 300);
  expect(await standingOf(customer, order)).toBe('ready, partly_refunded: 0 held, 1200 paid');
  const retry = await bounceRefund(world, order, 300);
  expect(await standingOf(customer, order)).toBe('ready, refund_failed: 0 held, 1500 paid');
  await retry();
  await refund(shop, order, 1200);
  expect(await standingOf(customer, order)).toBe('ready, refunded: 0 held, 0 paid');
});

test('no hold, a hold being released and a lapsed one are told apart', async ({ world, shop, customer }) => {
  const proposal = await propose(shop, await sendRequest(customer, shop));
  expect(await standingOf(customer, proposal)).toBe('proposed, unpaid: 0 held, 0 paid');
  const forgotten = await shop.owner.call('start_preparing', about(await placeOrder(customer, shop)));
  const restore = cutOff(world.gateway, 'void');
  const cancelled = await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  expect(await standingOf(customer, cancelled)).toBe('cancelled, releasing: 0 held, 0 paid');
  restore();
  await world.pass(7 * DAY);
  expect(await standingOf(customer, cancelled)).toBe('cancelled, released: 0 held, 0 paid');
  expect(await standingOf(customer, forgotten)).toBe('weighing, hold_lapsed: 0 held, 0 paid');
});

test('an uncollected order comes with the first page of the list, however old', async ({
  world,
  shop,
  customer,
}) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  world.clock.advance(DAY);
  await shop.owner.call('mark_uncollected', about(order));
  for (let count = 0; count < 22; count++) {
    world.clock.advance(DAY);
    await customer.call('cancel_order', about(await sendRequest(customer, shop)));
  }
  const { olderOpenOrders } = await customer.call('list_orders', {});
  expect(olderOpenOrders).toMatchObject([{ id: order.id, state: 'uncollected' }]);
});
