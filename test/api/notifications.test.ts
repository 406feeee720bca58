import { MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { makeReady, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { hireStaff } from '../support/shops.ts';

const listOf = async (person) => (await person.call('list_notifications', {})).notifications;
const unreadOf = async (person) => (await person.call('list_unread_notifications', {})).notifications;

test('each side lists its own notifications, newest first, and a stranger none', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await world.pass(10 * MINUTE);
  await makeReady(shop, order);
  const common = { orderId: order.id, orderNumber: 1, read: false, ownDoing: false };
  expect(await listOf(customer)).toMatchObject([
    {
      ...common,
      event: 'order_ready',
      side: 'customer',
      shopName: 'Maison Vernay',
      at: { date: '2027-01-12' },
    },
    { ...common, event: 'payment_captured' },
  ]);
  expect(await listOf(shop.owner)).toMatchObject([
    { ...common, event: 'new_order', side: 'shop', customerName: 'Odette Martin' },
  ]);
  expect(await listOf(await signUp(world))).toEqual([]);
});

test('only its addressee can mark one read, and a shop’s people share the mark', async ({
  world,
  shop,
  customer,
}) => {
  const staff = await hireStaff(world, shop);
  await makeReady(shop, await placeOrder(customer, shop));
  const [ready, captured] = await unreadOf(customer);
  for (const other of [shop.owner, await signUp(world)])
    await other.call('mark_notifications_read', { ids: [captured.id] });
  await customer.call('mark_notifications_read', { ids: [ready.id] });
  await customer.call('mark_notifications_read', { ids: [] });
  await staff.call('mark_notifications_read', {});

  expect(await unreadOf(customer)).toEqual([captured]);
  expect(await listOf(shop.owner)).toMatchObject([{ read: true }]);
});

test('somebody who orders from their own shop is told what was their own doing', async ({ world, shop }) => {
  const staff = await hireStaff(world, shop);
  await placeOrder(staff, shop);
  await propose(shop, await sendRequest(staff, shop));
  expect(await listOf(staff)).toMatchObject([
    { event: 'proposal_sent', ownDoing: false },
    { event: 'new_request', ownDoing: true },
    { event: 'new_order', ownDoing: true },
  ]);
});

test('the list comes in pages, and the unread ones stop at a hundred', async ({ world, shop, customer }) => {
  const order = await sendRequest(customer, shop);
  await world.sql(
    `insert into notifications (order_id, customer_id, inbox_id, shop_id, side, event, created_at)
     select $1, $2, $2, $3, 'customer', 'proposal_sent', now() from generate_series(1, 120)`,
    [order.id, customer.id, shop.id],
  );
  const ids = [];
  for (let before; before !== null;) {
    const page = await customer.call('list_notifications', { before });
    ids.push(...page.notifications.map(({ id }) => id));
    before = page.nextBefore;
  }
  expect(ids).toEqual(Array.from({ length: 120 }, (_, index) => ids[0] - index));
  expect((await unreadOf(customer)).map(({ id }) => id)).toEqual(ids.slice(0, 100));
  await customer.call('mark_notifications_read', {});
  expect(await unreadOf(customer)).toEqual([]);
});
