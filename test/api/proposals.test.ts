import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import {
  about,
  enterCard,
  freeSlots,
  makeReady,
  orderOf,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';

const accept = (customer, order) =>
  customer.call('accept_proposal', { ...about(order), estimateCents: order.estimateCents });
const stateOf = async (customer, order) => (await customer.call('get_order', about(order))).state;
const pay = async (customer, order, { card, slotStart } = {}) =>
  customer.call('pay_order', {
    orderId: order.id,
    slotStart,
    payment: await enterCard(customer, order.shop, 4830, { card }),
  });

test('a request becomes a paid order in the one place that it holds', async ({ world, customer }) => {
  const shop = await openShop(world, { capacity: 1 });
  const proposal = await propose(shop, await sendRequest(customer, shop));
  expect(proposal).toMatchObject({
    state: 'proposed',
    estimateCents: 4200,
    proposalNote: 'Forty minutes in a hot oven.',
  });
  await accept(customer, proposal);

  expect(await codeOf(pay(customer, proposal, { card: 'decline' }))).toBe('payment_declined');
  expect(await stateOf(customer, proposal)).toBe('awaiting_payment');
  expect(await freeSlots(customer, shop)).not.toContain(proposal.slotStart.at);

  const order = orderOf(await pay(customer, proposal));
  expect(order.events.map((event) => event.type)).toEqual([
    'requested',
    'proposed',
    'awaiting_payment',
    'paid',
  ]);
  expect(await makeReady(shop, order)).toMatchObject({ kind: 'custom', takenCents: 4200 });
});

test('a revised proposal has to be seen before it is accepted', async ({ shop, customer }) => {
  const first = await propose(shop, await sendRequest(customer, shop));
  await propose(shop, first, 4500);
  await expect(accept(customer, first)).rejects.toMatchObject({
    code: 'price_changed',
    details: { estimateCents: 4500 },
  });
});

test('either side can say no', async ({ shop, customer }) => {
  const proposal = await propose(shop, await sendRequest(customer, shop));
  expect((await customer.call('decline_proposal', about(proposal))).state).toBe('declined');
  const rejected = await shop.owner.call('reject_request', {
    ...about(await sendRequest(customer, shop)),
    reason: 'No game this week',
  });
  expect(rejected.events.at(-1)).toMatchObject({ type: 'declined', side: 'shop', note: 'No game this week' });
});

test('a proposal and an unpaid acceptance each last 48 hours, and a request until its slot', async ({
  world,
  shop,
  customer,
}) => {
  const unanswered = await propose(shop, await sendRequest(customer, shop));
  const unpaid = await propose(shop, await sendRequest(customer, shop));
  const ignored = await sendRequest(customer, shop);
  const states = () => Promise.all([unanswered, unpaid, ignored].map((order) => stateOf(customer, order)));

  await world.pass(47 * HOUR);
  await accept(customer, unpaid);
  await world.pass(HOUR + MINUTE);
  expect(await states()).toEqual(['cancelled', 'awaiting_payment', 'requested']);
  await world.pass(47 * HOUR);
  expect(await states()).toEqual(['cancelled', 'cancelled', 'requested']);
  await world.pass(3 * DAY);
  expect(await states()).toEqual(['cancelled', 'cancelled', 'cancelled']);
});

test('paying less than two hours before the slot asks for another', async ({ world, shop, customer }) => {
  const slots = await freeSlots(customer, shop);
  const order = await accept(customer, await propose(shop, await sendRequest(customer, shop, slots[0])));
  await world.pass(90 * MINUTE);
  expect((await customer.call('get_order', about(order))).needsNewSlot).toBe(true);
  expect(await codeOf(pay(customer, order))).toBe('slot_unavailable');
  expect(orderOf(await pay(customer, order, { slotStart: slots[9] })).slotStart.at).toBe(slots[9]);
});

test('a customer has at most three open requests', async ({ shop, customer }) => {
  const codes = await Promise.all([1, 2, 3, 4].map(() => codeOf(sendRequest(customer, shop))));
  expect(codes.sort()).toEqual(['ok', 'ok', 'ok', 'too_many_requests_open']);
});

test('suspending a shop cancels what is unpaid and lets the rest be finished', async ({
  world,
  shop,
  customer,
}) => {
  const request = await sendRequest(customer, shop);
  const paid = await placeOrder(customer, shop);
  await world.sql(`update shops set status = 'suspended' where id = $1`, [shop.id]);
  await world.pass(0);
  expect(await stateOf(customer, request)).toBe('cancelled');
  expect(await codeOf(sendRequest(customer, shop, request.slotStart.at))).toBe('shop_unavailable');
  await makeReady(shop, paid);
  expect(await customer.call('get_order', about(paid))).toMatchObject({
    state: 'ready',
    shop: { name: shop.name },
  });
});

test('a revised proposal keeps its prices, and is not paid for on a day when it is sold out', async ({
  world,
  shop,
  customer,
}) => {
  const lines = [{ source: 'catalog', itemId: shop.beef, measure: 'grams', quantity: 1400 }];
  const request = await sendRequest(customer, shop, (await freeSlots(customer, shop))[0]);
  const first = await shop.owner.call('send_proposal', { ...about(request), lines });
  await world.sql(`update products set price_per_kg_cents = 9900 where id = $1`, [shop.beef]);
  const revised = await shop.owner.call('send_proposal', { ...about(first), lines });
  expect(revised.estimateCents).toBe(4200);
  await shop.owner.call('set_item_sold_out', {
    shopId: shop.id,
    id: shop.beef,
    kind: 'product',
    soldOut: true,
  });
  expect(await codeOf(pay(customer, await accept(customer, revised)))).toBe('sold_out');
});
