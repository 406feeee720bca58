import { MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { fromCatalog, kept } from '../support/order-book.ts';
import {
  about,
  finalize,
  grams,
  makeReady,
  orderOf,
  pieces,
  placeOrder,
  prepareCheckout,
  weightsOf,
} from '../support/ordering.ts';
import { hireStaff } from '../support/shops.ts';

const eventsOf = async (person) =>
  (await person.call('list_notifications', {})).notifications.map(({ event }) => event);

test.for([
  ['similar', 1725, [], 'weighing'],
  ['similar', 1726, [], 'change_proposed'],
  ['similar', 1500, ['milk'], 'change_proposed'],
  ['similar', 1500, null, 'change_proposed'],
  ['ask', 1500, [], 'change_proposed'],
  ['leave_out', 1500, [], 'change_proposed'],
])(
  'with “%s”, replacing 1500 by %i with allergens %j leaves the order at %s',
  async ([ifMissing, priceCents, allergens, stage], { shop, customer }) => {
    const order = orderOf(
      await customer.call('create_order', { ...(await prepareCheckout(customer, shop)), ifMissing }),
    );
    const lines = [{ source: 'free', label: 'Onglet', priceCents, allergens, replaces: order.lines[0].id }];
    expect((await shop.owner.call('change_lines', { ...about(order), lines })).stage).toBe(stage);
    expect(await eventsOf(customer)).toEqual([stage === 'weighing' ? 'lines_changed' : 'change_proposed']);
  },
);

test('each similar replacement is measured against what the customer last agreed to', async ({
  world,
  shop,
  customer,
}) => {
  await world.sql(`update products set allergens = '{milk}' where id = $1`, [shop.beef]);
  const checkout = { ...(await prepareCheckout(customer, shop)), ifMissing: 'similar' };
  let order = orderOf(await customer.call('create_order', checkout));
  async function isAsked(priceCents, allergens, consent?) {
    const lines = [{ source: 'free', label: 'Onglet', priceCents, allergens, replaces: order.lines[0].id }];
    order = await shop.owner.call('change_lines', { ...about(order), lines, consent });
    const amendmentId = order.proposedChange?.id;
    if (amendmentId)
      order = await customer.call('answer_change', { orderId: order.id, amendmentId, accepts: false });
    return amendmentId !== undefined;
  }

  expect(await isAsked(1725, [])).toBe(false);
  expect(await isAsked(1726, [])).toBe(true);
  expect(await isAsked(1000, [])).toBe(false);
  expect(await isAsked(1725, ['milk'])).toBe(false);

  await isAsked(2000, [], 'telephone');
  expect(await isAsked(2000, ['milk'])).toBe(true);
  expect(await isAsked(2300, [])).toBe(false);
  expect(await isAsked(2301, [])).toBe(true);
});

test('a change waits for the customer’s tap, and keeps a weight entered meanwhile', async ({
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), pieces(shop.chops, 4)] });
  const lines = [fromCatalog(grams(shop.pork, 500), order.lines[0]), kept(order.lines[1])];
  const asked = await shop.owner.call('change_lines', { ...about(order), lines });
  await shop.owner.call('save_weights', weightsOf(asked, null, 350));
  expect(await codeOf(finalize(shop, asked, 500))).toBe('order_changed');

  const answer = { orderId: order.id, amendmentId: asked.proposedChange.id, accepts: true };
  expect(await codeOf(shop.owner.call('answer_change', { ...answer, side: 'shop' }))).toBe('invalid_input');
  const accepted = await customer.call('answer_change', answer);
  expect(accepted).toMatchObject({
    stage: 'weighing',
    seen: false,
    lines: [{ label: 'Rôti de porc' }, { finalGrams: 350 }],
  });
  expect(accepted.events.at(-1)).toMatchObject({
    type: 'edited',
    consent: 'app',
    lineChanges: [{ after: 0 }, { after: 500 }],
  });
  expect(await codeOf(customer.call('answer_change', answer))).toBe('order_changed');
  expect((await finalize(shop, accepted, 500)).payment.paidCents).toBe(2047);
});

test('a declined change leaves the order as it was, and giving fewer needs no answer', async ({
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { lines: [pieces(shop.chicken, 3)] });
  const asked = await shop.owner.call('change_lines', { ...about(order), lines: [kept(order.lines[0], 4)] });
  const declined = await customer.call('answer_change', {
    orderId: order.id,
    amendmentId: asked.proposedChange.id,
    accepts: false,
  });
  expect(declined).toMatchObject({ proposedChange: null, lines: order.lines });
  const fewer = await shop.owner.call('change_lines', {
    ...about(declined),
    lines: [kept(order.lines[0], 2)],
  });
  expect((await finalize(shop, fewer)).payment.paidCents).toBe(2400);
});

test('a line added by spoken consent is never charged past the hold', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const lines = [kept(order.lines[0]), fromCatalog(pieces(shop.wine, 1))];
  const changed = await shop.owner.call('change_lines', { ...about(order), lines, consent: 'telephone' });
  const weighed = await finalize(shop, changed, 500);
  expect(weighed).toMatchObject({ stage: 'supplement_pending', supplementCents: 925 });
  expect(await shop.owner.call('leave_at_till', about(weighed))).toMatchObject({
    stage: 'packing',
    payment: { status: 'due_at_till', paidCents: 1725, tillCents: 925 },
    receipts: [{ totalCents: 1725 }],
  });
  expect(await eventsOf(customer)).toContain('due_at_till');
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1725 }]);
});

test('an excess that the customer refused is not left at the till', async ({ shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 800);
  await customer.call('refuse_supplement', about(order));
  const atTill = (weight) =>
    codeOf(shop.owner.call('finalize_order', { ...weightsOf(order, weight), excess: 'till' }));
  expect(await codeOf(shop.owner.call('leave_at_till', about(order)))).toBe('order_changed');
  expect([await atTill(810), await atTill(650)]).toEqual(['excess_was_refused', 'ok']);
});

test('an order that is to be ready once paid waits for the bank', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const restore = cutOff(world.gateway, 'capture');
  expect((await shop.owner.call('finalize_order', { ...weightsOf(order, 520), markReady: true })).stage).toBe(
    'charging',
  );
  restore();
  await world.pass(MINUTE);
  expect(await eventsOf(customer)).toEqual(['order_ready', 'payment_captured']);
});

test('handing over without the code takes the owner’s leave, names who did and tells the customer', async ({
  world,
  shop,
  customer,
}) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  const staff = await hireStaff(world, shop);
  expect(await codeOf(staff.call('collect_order', about(order)))).toBe('invalid_input');
  await shop.owner.call('set_handover_rule', { shopId: shop.id, handsOverWithoutCode: true });
  const { events } = await staff.call('collect_order', about(order));
  expect(events.slice(-2)).toMatchObject([
    { type: 'code_skipped', note: 'Karim Saïdi' },
    { type: 'collected' },
  ]);
  expect((await eventsOf(customer))[0]).toBe('code_skipped');
});

test('a pickup code finds its order, until ten have found nothing', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const find = (pickupCode) => shop.owner.call('find_by_pickup_code', { shopId: shop.id, pickupCode });
  const wrong = order.pickupCode === '000000' ? '000001' : '000000';
  for (let tries = 0; tries < 10; tries++) {
    expect(await find(order.pickupCode)).toEqual({ orderIds: [order.id] });
    expect(await find(wrong)).toEqual({ orderIds: [] });
  }
  expect(await codeOf(find(order.pickupCode))).toBe('rate_limited');
  await world.pass(15 * MINUTE);
  expect(await find(order.pickupCode)).toEqual({ orderIds: [order.id] });
});
