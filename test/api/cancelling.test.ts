import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply, cutOff, loseReplies } from '../support/interference.ts';
import { about, finalize, freeSlots, makeReady, paySupplement, placeOrder } from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';

const shopCancels = (shop, order) =>
  shop.owner.call('cancel_order', { ...about(order), side: 'shop', reason: 'Cold room failure' });

test('the customer cancels until preparing starts, which voids the hold and frees the place', async ({
  world,
  customer,
}) => {
  const shop = await openShop(world, { capacity: 1 });
  const order = await placeOrder(customer, shop);
  expect((await customer.call('cancel_order', about(order))).state).toBe('cancelled');
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
  expect(await freeSlots(customer, shop)).toContain(order.slotStart.at);

  const started = await shop.owner.call('start_preparing', about(await placeOrder(customer, shop)));
  expect(await codeOf(customer.call('cancel_order', about(started)))).toBe('order_changed');
});

test('the shop gives a reason, and both the capture and the supplement are refunded', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await paySupplement(customer, order);
  expect(await codeOf(shop.owner.call('cancel_order', { ...about(order), side: 'shop' }))).toBe(
    'invalid_input',
  );
  expect(await shopCancels(shop, order)).toMatchObject({ takenCents: 2100, refundedCents: 2100 });
  expect(await world.paymentsAt(shop)).toMatchObject([{ refunded: 1725 }, { refunded: 375 }]);
});

test('when the customer cancels as the butcher finalizes, one wins', async ({ world, shop, customer }) => {
  for (let round = 0; round < 6; round++) {
    const order = await placeOrder(customer, shop);
    const rivals = [() => customer.call('cancel_order', about(order)), () => finalize(shop, order, 520)];
    const codes = await Promise.all((round % 2 ? rivals : rivals.reverse()).map((go) => codeOf(go())));
    expect(codes.sort()).toEqual(['ok', 'order_changed']);
    const { state } = await customer.call('get_order', about(order));
    expect((await world.paymentsAt(shop))[round].captured).toBe(state === 'cancelled' ? 0 : 1560);
  }
});

test('money that lands after a cancellation goes back, with its receipt and credit note', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  beforeReply(world.gateway, 'sale', () => shopCancels(shop, order));
  await paySupplement(customer, order);
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { captured: 375, refunded: 375 },
  ]);
  const { receipts, refunds } = await customer.call('get_order', about(order));
  expect(receipts).toMatchObject([
    { kind: 'receipt', totalCents: 375 },
    { kind: 'credit_note', totalCents: 375 },
  ]);
  expect(refunds).toHaveLength(1);
  expect(await world.sql('select refunds from receipts where id = $1', [receipts[1].id])).toMatchObject([
    { refunds: [{ cause: 'cancellation', grantId: refunds[0].id, cents: 375 }] },
  ]);
});

test('a cancellation that was stored without a grant is still the reason on its credit note', async ({
  world,
  shop,
  customer,
}) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  const restore = cutOff(world.gateway, 'refund');
  await shopCancels(shop, order);
  await world.sql(`update orders set refund_grants = '[]' where id = $1`, [order.id]);
  restore();
  await world.pass(HOUR);
  const { receipts } = await customer.call('get_order', about(order));
  expect(await customer.call('get_receipt', { receiptId: receipts[1].id })).toMatchObject({
    totalCents: 1500,
    refunds: [{ cause: 'cancellation', cents: 1500 }],
  });
});

test('cancelling does not wait for a gateway that is down', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const restore = cutOff(world.gateway, 'void');
  expect(await customer.call('cancel_order', about(order))).toMatchObject({
    state: 'cancelled',
    paymentInProgress: true,
  });
  await world.pass(HOUR);
  restore();
  await world.pass(DAY);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
});

test('a partial refund happens once, however often it is sent', async ({ world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  const refund = { ...about(order), amountCents: 300, reason: 'Weighed with the paper' };
  const restore = loseReplies(world.gateway, 'refund');
  const refunded = await shop.owner.call('refund_order', refund);
  expect(await codeOf(shop.owner.call('refund_order', refund))).toBe('order_changed');
  expect(
    await codeOf(shop.owner.call('refund_order', { ...refund, ...about(refunded), amountCents: 1201 })),
  ).toBe('invalid_input');
  restore();
  await world.pass(MINUTE);
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1500, refunded: 300 }]);
  expect((await customer.call('get_order', about(order))).refundedCents).toBe(300);
});

test('a refund that the bank sends back is owed again, and not retried by itself', async ({
  world,
  shop,
  customer,
}) => {
  const order = await shopCancels(shop, await makeReady(shop, await placeOrder(customer, shop)));
  const [{ id }] = await world.sql(`select id from payment_steps where order_id = $1 and kind = 'refund'`, [
    order.id,
  ]);
  await world.sql(`update local_gateway.refunds set status = 'failed' where key = $1`, [id]);
  await world.server.recheckPayment(id);
  await world.server.recheckPayment(id);
  await world.pass(DAY);
  expect(await customer.call('get_order', about(order))).toMatchObject({
    refundDueCents: 1500,
    refundedCents: 0,
    paymentInProgress: false,
  });
});

test('an order still unprepared a day after its slot is cancelled and voided', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await world.pass(DAY);
  expect((await customer.call('get_order', about(order))).state).toBe('paid');
  await world.pass(4 * HOUR);
  expect((await customer.call('get_order', about(order))).events.at(-1)).toMatchObject({
    type: 'cancelled',
    cause: 'not_prepared',
  });
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
});

test('not even the database’s owner can rewrite the ledger', async ({ world, shop, customer }) => {
  await placeOrder(customer, shop);
  await expect(world.sql('update ledger set amount_cents = 1')).rejects.toThrow('append-only');
  await expect(world.sql('delete from ledger')).rejects.toThrow('append-only');
});
