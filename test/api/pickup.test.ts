import { DAY, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { about, finalize, makeReady, placeOrder } from '../support/ordering.ts';

const collect = (shop, order, pickupCode = order.pickupCode) =>
  codeOf(shop.owner.call('collect_order', { orderId: order.id, pickupCode }));
const noticesOf = (world, order, event) =>
  world.sql('select from notifications where order_id = $1 and event = $2', [order.id, event]);

test('two taps on ready notify once', async ({ world, shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 500);
  await Promise.all([1, 2].map(() => codeOf(shop.owner.call('mark_ready', about(order)))));
  expect(await noticesOf(world, order, 'order_ready')).toHaveLength(1);
});

test('the shop never sees the code, which keeps its leading zeros', async ({ world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await world.sql(`update pickup_codes set code = '004217' where order_id = $1`, [order.id]);
  expect(order.pickupCode).toBeNull();
  expect((await customer.call('get_order', about(order))).pickupCode).toBe('004217');
  expect(await collect(shop, order, '4217')).toBe('invalid_input');
  expect(await collect(shop, order, '004 217')).toBe('ok');
});

test('five wrong codes lock it for 15 minutes', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  await makeReady(shop, order);
  const wrong = order.pickupCode === '111111' ? '222222' : '111111';
  for (let tries = 0; tries < 5; tries++) expect(await collect(shop, order, wrong)).toBe('wrong_pickup_code');
  await world.pass(14 * MINUTE);
  expect(await collect(shop, order)).toBe('pickup_code_locked');
  await world.pass(MINUTE);
  expect(await collect(shop, order)).toBe('ok');
});

test('from the next day an order can be closed as uncollected, and still be collected', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await makeReady(shop, order);
  expect(await codeOf(shop.owner.call('mark_uncollected', about(order)))).toBe('order_changed');
  await world.pass(DAY);
  expect(await shop.owner.call('mark_uncollected', about(order))).toMatchObject({
    state: 'uncollected',
    refundDueCents: 0,
  });
  expect(await collect(shop, order)).toBe('ok');
});

test('the shop can repeat the current notice, but not at once', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  expect(await codeOf(shop.owner.call('notify', about(order)))).toBe('order_changed');
  await makeReady(shop, order);
  expect(await codeOf(customer.call('notify', about(order)))).toBe('not_allowed');
  await shop.owner.call('notify', about(order));
  expect(await codeOf(shop.owner.call('notify', about(order)))).toBe('rate_limited');
  expect(await noticesOf(world, order, 'order_ready')).toHaveLength(2);
});
