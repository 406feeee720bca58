import { MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { around, beforeReply, cutOff } from '../support/interference.ts';
import {
  enterCard,
  orderOf,
  about,
  answerChallenge,
  finalize,
  paySupplement,
  placeOrder,
  prepareCheckout,
} from '../support/ordering.ts';

test.for(['by its customer', 'after half an hour'])(
  'a challenge that is confirmed while it is being given up %s leaves no order on a voided hold',
  async (how, { world, shop, customer }) => {
    const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
    const challenge = await customer.call('create_order', checkout);
    let answer;
    beforeReply(world.gateway, 'lookup', async () => {
      await answerChallenge(challenge, 'confirm');
      answer = await codeOf(customer.call('create_order', checkout));
    });
    await (how === 'by its customer'
      ? customer.call('abandon_payment', checkout.payment)
      : world.pass(30 * MINUTE));

    expect(answer).toBe('payment_session_expired');
    expect((await customer.call('list_orders', {})).orders).toEqual([]);
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);
  },
);

test('a supplement that may yet be charged cannot be refused', async ({ world, shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  cutOff(world.gateway, 'sale');
  expect(await codeOf(paySupplement(customer, order))).toBe('payment_unconfirmed');
  expect(await codeOf(customer.call('refuse_supplement', about(order)))).toBe('payment_in_progress');
});

const shopCancels = (shop, order) =>
  shop.owner.call('cancel_order', { ...about(order), side: 'shop', reason: 'Panne' });

const editTo = async (customer, order, quantity, holdCents, card?) =>
  customer.call('edit_order', {
    ...about(order),
    lines: [{ lineId: order.lines[0].id, quantity }],
    payment: await enterCard(customer, order.shop, holdCents, { card }),
  });

test('neither a capture nor a new hold waits for another hold’s void', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const restore = cutOff(world.gateway, 'void');
  await editTo(customer, order, 700, 2415, 'challenge');
  const edited = orderOf(await editTo(customer, order, 600, 2070));
  expect(await finalize(shop, edited, 600)).toMatchObject({
    stage: 'packing',
    payment: { status: 'paid', paidCents: 1800 },
  });

  restore();
  await world.pass(MINUTE);
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { status: 'voided' },
    { captured: 1800 },
  ]);
});

test('two payments are refunded side by side, each once', async ({ world, shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await paySupplement(customer, order);
  const { refund } = world.gateway;
  world.gateway.refund = (call) =>
    call.amountCents === 1725 ? Promise.reject(new Error('down')) : refund(call);
  expect((await shopCancels(shop, order)).payment).toMatchObject({ status: 'refunding', paidCents: 1725 });

  world.gateway.refund = refund;
  await world.pass(MINUTE);
  expect(await world.paymentsAt(shop)).toMatchObject([{ refunded: 1725 }, { refunded: 375 }]);
});

test('a supplement that never reached the gateway is not sent again once its order is cancelled', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  const restore = cutOff(world.gateway, 'sale');
  const approval = { orderId: order.id, payment: await enterCard(customer, shop, 375, { kind: 'sale' }) };
  await codeOf(customer.call('approve_supplement', approval));
  restore();
  await shopCancels(shop, order);
  await codeOf(customer.call('approve_supplement', approval));
  for (const minutes of [1, 15, 60]) await world.pass(minutes * MINUTE);

  expect(await world.paymentsAt(shop)).toMatchObject([{ kind: 'hold', status: 'voided' }]);
  expect(await customer.call('get_order', about(order))).toMatchObject({
    payment: { status: 'released' },
    receipts: [],
  });
  expect(
    await world.sql('select from payment_steps where order_id = $1 and due_at is not null', [order.id]),
  ).toEqual([]);
});

test('a supplement that lands after it was given up and looked for is found, and refunded', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  let land;
  around(world.gateway, 'sale', (proceed) => {
    land = proceed;
    return Promise.reject(new Error('still on its way'));
  });
  await codeOf(paySupplement(customer, order));
  await shopCancels(shop, order);
  await world.pass(MINUTE);
  await land();
  await world.pass(10 * MINUTE);
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { captured: 375, refunded: 375 },
  ]);
});
