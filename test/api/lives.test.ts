import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { operate } from '../support/operator.ts';
import { about, collect, makeReady, placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { filesOf, uploadPhoto } from '../support/photos.ts';

const TABLES = [
  'orders',
  'ledger',
  'receipts',
  'messages',
  'notifications',
  'pickup_codes',
  'slot_bookings',
  'payment_steps',
  'order_amendments',
];

async function rowsOf(world, customer) {
  const counts = TABLES.map(
    (table) => `(select count(*)::int from ${table} where customer_id = $1) as ${table}`,
  );
  return (await world.sql(`select ${counts.join()}`, [customer.id]))[0];
}

test('what has served goes after 90 days, a chat after a year, and the accounts stay', async ({
  world,
  shop,
  customer,
}) => {
  await codeOf(placeOrder(customer, shop, { card: 'decline' }));
  const order = await collect(shop, await placeOrder(customer, shop));
  const imageUrl = await uploadPhoto(customer, { orderId: order.id });
  await chatOf(customer, order).send('Merci', { imageUrl });
  const fresh = await rowsOf(world, customer);
  expect(fresh).toMatchObject({ pickup_codes: 1, slot_bookings: 1, payment_steps: 3, order_amendments: 2 });

  await world.pass(89 * DAY);
  expect(await rowsOf(world, customer)).toEqual(fresh);
  await world.pass(2 * DAY);
  const lasting = {
    ...fresh,
    notifications: 0,
    pickup_codes: 0,
    slot_bookings: 0,
    payment_steps: 2,
    order_amendments: 1,
  };
  expect(await rowsOf(world, customer)).toEqual(lasting);
  expect(await filesOf(world, imageUrl)).toHaveLength(2);

  for (const wait of [275 * DAY, 0]) await world.pass(wait);
  expect(await rowsOf(world, customer)).toEqual({ ...lasting, messages: 0 });
  expect(await filesOf(world, imageUrl)).toEqual([]);
  const again = await signUp(world, customer);
  expect(await again.call('get_order', { orderId: order.id })).toMatchObject({
    events: order.events,
    receipts: order.receipts,
  });
});

test('an uncollected order keeps its code, and a reported chat waits for the operator', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await makeReady(shop, order);
  await chatOf(shop.owner, order, 'shop').send('Tant pis');
  await chatOf(customer, order).report('Rude');
  await world.pass(DAY);
  await shop.owner.call('mark_uncollected', about(order));
  await world.pass(400 * DAY);
  expect(await rowsOf(world, customer)).toMatchObject({ pickup_codes: 1, messages: 1 });

  const [{ report_id }] = await operate(world, 'Read reported conversations');
  await operate(world, 'Close a report', { report: String(report_id) });
  await world.pass(0);
  expect(await rowsOf(world, customer)).toMatchObject({ messages: 0 });
});
