import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { addPhone } from '../support/notifications.ts';
import { about, placeOrder } from '../support/ordering.ts';

/** Gives the orders that were rung for as that much time passed. */
async function listen(world, shop) {
  const phone = await addPhone(world, shop.owner);
  return async (ms) => {
    const before = phone.pushes().length;
    await world.pass(ms);
    const heard = phone.pushes().slice(before);
    return heard.filter(({ data }) => data.event === 'new_order').map(({ data }) => data.orderId);
  };
}

test('an open shop is rung every two minutes, once for all its orders, until each is seen', async ({
  world,
  shop,
  customer,
}) => {
  const rungAfter = await listen(world, shop);
  const [first, second] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  expect(await rungAfter(0)).toEqual([first.id, second.id]);
  // It is six in the morning.
  expect(await rungAfter(4 * MINUTE)).toEqual([]);

  expect(await rungAfter(3 * HOUR)).toEqual([second.id]);
  expect(await rungAfter(MINUTE)).toEqual([]);
  expect(await rungAfter(MINUTE)).toEqual([second.id]);
  await shop.owner.call('start_preparing', about(second));
  expect(await rungAfter(2 * MINUTE)).toEqual([first.id]);
  await shop.owner.call('start_preparing', about(first));
  expect(await rungAfter(2 * MINUTE)).toEqual([]);

  expect((await shop.owner.call('list_notifications', {})).notifications).toHaveLength(2);
  expect(await world.sql('select from notifications where rings_at is not null')).toEqual([]);
});

test('the ringing ends after a day', async ({ world, shop, customer }) => {
  const rungAfter = await listen(world, shop);
  const order = await placeOrder(customer, shop);
  await rungAfter(0);
  expect(await rungAfter(3 * HOUR)).toEqual([order.id]);
  expect(await rungAfter(DAY - 10 * MINUTE)).toEqual([]);
  expect(await world.sql('select from notifications where rings_at is not null')).toEqual([]);
});
