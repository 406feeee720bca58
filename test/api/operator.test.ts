import { HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { around, cutOff } from '../support/interference.ts';
import { operate, OPERATOR_STATEMENTS } from '../support/operator.ts';
import { about, finalize, makeReady, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

const rowsAbout = async (world, title, shop) =>
  (await operate(world, title)).filter((row) => row.slug === shop.qrSlug);

test('the page holds the statements tested here, and no other', () => {
  expect([...OPERATOR_STATEMENTS.keys()]).toEqual([
    'List pending shops',
    'Record a payment account',
    'Approve a shop',
    'Suspend a shop',
    'See stuck payments',
    'Retry a refused refund',
    'See failing work',
    'Read reported conversations',
    'Close a report',
  ]);
});

test('a pending shop is listed, approved, and takes orders once it has a payment account', async ({
  world,
  customer,
}) => {
  Object.assign(world.gateway, { needsPaymentAccount: true });
  const shop = await openShop(world, { status: 'pending' });
  const slug = shop.qrSlug;
  expect(await rowsAbout(world, 'List pending shops', shop)).toMatchObject([
    { name: 'Maison Vernay', owner_email: shop.owner.email, products: 5, has_slots: true },
  ]);
  expect(await codeOf(placeOrder(customer, shop))).toBe('shop_unavailable');

  const { events, socket } = await listenAs(world, shop.owner);
  await operate(world, 'Approve a shop', { slug });
  await expect.poll(() => events).toContainEqual({ type: 'account_changed' });
  socket.close();
  expect(await rowsAbout(world, 'List pending shops', shop)).toEqual([]);
  expect(await shop.owner.call('get_shop_standing', { shopId: shop.id })).toMatchObject({
    status: 'approved',
    awaitsPaymentAccount: true,
  });
  expect(await codeOf(placeOrder(customer, shop))).toBe('shop_paused');

  await operate(world, 'Record a payment account', { slug, account: 'acct_vernay' });
  expect((await placeOrder(customer, shop)).state).toBe('paid');
});

test('a shop without its legal identity is not approved', async ({ world }) => {
  const shop = await openShop(world, { status: 'pending', registrationNumber: null });
  await operate(world, 'Approve a shop', { slug: shop.qrSlug });
  expect(await rowsAbout(world, 'List pending shops', shop)).toHaveLength(1);
});

test('a suspended shop loses its unpaid orders and finishes its paid ones', async ({
  world,
  shop,
  customer,
}) => {
  const [paid, request] = [await placeOrder(customer, shop), await sendRequest(customer, shop)];
  await operate(world, 'Suspend a shop', { slug: shop.qrSlug });
  await world.pass(MINUTE);
  expect(await codeOf(placeOrder(customer, shop))).toBe('shop_unavailable');
  expect((await customer.call('get_order', about(request))).state).toBe('cancelled');
  expect((await makeReady(shop, paid)).state).toBe('ready');
});

test('a slug never changes, even for the operator', async ({ world, shop }) => {
  await expect(world.sql(`update shops set qr_slug = 'prettier' where id = $1`, [shop.id])).rejects.toThrow(
    'slug never changes',
  );
});

test('a payment is listed once it has had no answer for 15 minutes, until it gets one', async ({ world }) => {
  // The view goes by the database's own clock, by which the usual sessions may have ended.
  world.clock.set(new Date().toISOString());
  const [shop, customer] = [await openShop(world), await signUp(world)];
  const reconnects = [cutOff(world.gateway, 'capture'), cutOff(world.gateway, 'lookup')];
  for (const minutesAgo of [16, 5]) {
    world.clock.set(new Date(Date.now() - minutesAgo * MINUTE).toISOString());
    await codeOf(finalize(shop, await placeOrder(customer, shop), 500));
  }
  const stuck = () => rowsAbout(world, 'See stuck payments', shop);
  expect(await stuck()).toMatchObject([
    { kind: 'capture', status: 'pending', amount_cents: 1500, order_number: 1 },
  ]);

  await world.pass(13 * HOUR);
  expect(await stuck()).toMatchObject([{ status: 'stuck' }, { status: 'stuck' }]);
  for (const reconnect of reconnects) reconnect();
  await world.pass(6 * HOUR);
  expect(await stuck()).toEqual([]);
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1500 }, { captured: 1500 }]);
});

test('a refused refund waits for the operator, and is then sent once', async ({ world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  const relent = around(world.gateway, 'refund', () => Promise.resolve('failed'));
  await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'The cold room failed' });
  relent();
  await world.pass(HOUR);
  const [refusal] = await rowsAbout(world, 'See stuck payments', shop);
  expect(refusal).toMatchObject({ kind: 'refund', status: 'refused', customer_email: customer.email });

  for (const isRetried of [true, false]) {
    const [answer] = await operate(world, 'Retry a refused refund', { operation: refusal.operation });
    expect(answer.retry_refund).toBe(isRetried);
    await world.pass(MINUTE);
  }
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1500, refunded: 1500 }]);
  expect(await rowsAbout(world, 'See stuck payments', shop)).toEqual([]);
});

test('a reported conversation is read, then closed', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  await customer.call('report_conversation', { orderId: order.id, side: 'customer', reason: 'Rude' });
  const reports = await operate(world, 'Read reported conversations');
  expect(reports).toMatchObject([{ reason: 'Rude', order_id: order.id }]);
  await operate(world, 'Close a report', { report: String(reports[0].report_id) });
  expect(await operate(world, 'Read reported conversations')).toEqual([]);
});
