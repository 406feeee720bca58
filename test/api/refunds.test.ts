import { describeReceipt } from '@butcher/core/locales/common/receipt';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { about, finalize, grams, pieces, placeOrder } from '../support/ordering.ts';
import { refund } from '../support/refunds.ts';

async function mixedOrder(customer, shop, weight = 520) {
  const lines = [grams(shop.beef, 500), pieces(shop.chicken, 1), pieces(shop.wine, 1)];
  return finalize(shop, await placeOrder(customer, shop, { lines }), weight, null, null);
}

const refundLine = (shop, order, index, amountCents, reason = 'Corked') =>
  shop.owner.call('refund_order', { ...about(order), amountCents, reason, lineIds: [order.lines[index].id] });

const vouchersOf = async (customer, order) =>
  Promise.all(
    (await customer.call('get_order', about(order))).receipts.map(async ({ id }) =>
      describeReceipt(await customer.call('get_receipt', { receiptId: id }), 'en'),
    ),
  );

const vatOf = ({ vat }) => vat.map(({ label, amount }) => `${label.slice(4)} ${amount}`);

test('a refund that names the wine bears its rate, and its credit note says what and why', async ({
  shop,
  customer,
}) => {
  const order = await refundLine(shop, await mixedOrder(customer, shop), 2, 1150);
  const [, creditNote] = await vouchersOf(customer, order);
  expect(vatOf(creditNote)).toEqual(['20% €1.92']);
  expect(creditNote.goods).toEqual([
    { label: 'Côtes-du-rhône', detail: 'Reason: Corked · VAT\u00a020%', amount: '€11.50' },
  ]);
  const { rates } = await shop.owner.call('get_takings', { shopId: shop.id, period: 'today' });
  expect(rates.map(({ refundedCents, vatCents }) => [refundedCents, vatCents])).toEqual([
    [0, 81],
    [0, 109],
    [1150, 0],
  ]);
});

test('a line is refunded up to its price, and only on its own order', async ({ shop, customer }) => {
  const order = await refundLine(shop, await mixedOrder(customer, shop), 2, 1000);
  await expect(refundLine(shop, order, 2, 151)).rejects.toMatchObject({
    details: { fields: { amountCents: { rule: 'max_cents', limit: 150 } } },
  });
  expect(await codeOf(refundLine(shop, { ...order, lines: [{ id: order.id }] }, 0, 1))).toBe('order_changed');
});

test('two halves return the VAT that was charged, not a cent more', async ({ shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 520);
  await refund(shop, await refund(shop, order, 780), 780);
  expect((await vouchersOf(customer, order)).flatMap(vatOf)).toEqual([
    '5.5% €0.81',
    '5.5% €0.41',
    '5.5% €0.40',
  ]);
  expect(await shop.owner.call('get_takings', { shopId: shop.id, period: 'today' })).toMatchObject({
    rates: [{ netCents: 0, vatCents: 0 }],
  });
});

test('after a plain refund, a named line returns no more at its rate than is left there', async ({
  shop,
  customer,
}) => {
  await refundLine(shop, await refund(shop, await mixedOrder(customer, shop), 1955), 2, 1150);
  const { rates, netCents } = await shop.owner.call('get_takings', { shopId: shop.id, period: 'today' });
  expect(netCents).toBe(3910 - 1955 - 1150);
  expect(rates.at(-1)).toMatchObject({ rate: 2000, netCents: 0, vatCents: 0 });
});

test('refunds that queue behind one another each keep their own lines and rates', async ({
  world,
  shop,
  customer,
}) => {
  const paid = await mixedOrder(customer, shop);
  const reconnect = cutOff(world.gateway, 'refund');
  const order = await refundLine(shop, await refundLine(shop, paid, 2, 1150), 1, 1200, 'Burnt');
  await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'Closed' });
  reconnect();
  await world.pass(60_000);
  const [, first, second] = await vouchersOf(customer, order);
  expect([first, second].map(vatOf)).toEqual([['20% €1.92'], ['5.5% €0.81', '10% €1.09']]);
  expect(second.goods).toMatchObject([
    { label: 'Poulet rôti', amount: '€12.00' },
    { label: 'Order cancelled', amount: '€15.60' },
  ]);
});

test.for([500, 1560])(
  'a refund of %i that is sent again is granted once, and answers as done',
  async (amountCents, { world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 520);
    const input = { ...about(order), amountCents, reason: 'Too much fat', refundId: crypto.randomUUID() };
    await Promise.all([shop.owner.call('refund_order', input), shop.owner.call('refund_order', input)]);
    expect(await shop.owner.call('refund_order', input)).toMatchObject({
      refundedCents: amountCents,
      refunds: [{ id: input.refundId }],
    });
    expect(await world.paymentsAt(shop)).toMatchObject([{ refunded: amountCents }]);
  },
);
