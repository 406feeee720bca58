import { HOUR, DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply } from '../support/interference.ts';
import {
  pieces,
  propose,
  sendRequest,
  about,
  enterCard,
  finalize,
  freeSlots,
  orderOf,
  placeOrder,
} from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';

const to800g = (order) => ({ ...about(order), lines: [{ lineId: order.lines[0].id, quantity: 800 }] });
const payFor800g = async (customer, order, card?) =>
  customer.call('edit_order', {
    ...to800g(order),
    payment: await enterCard(customer, order.shop, 2760, { card }),
  });

test('new quantities take a new hold at the old price, then void the old hold', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await world.sql('update products set price_per_kg_cents = 9900 where id = $1', [shop.beef]);
  await expect(customer.call('edit_order', to800g(order))).rejects.toMatchObject({
    code: 'payment_needed',
    details: { amountCents: 2760 },
  });
  expect(orderOf(await payFor800g(customer, order))).toMatchObject({
    estimateCents: 2400,
    authorizedCents: 2760,
    pickupCode: order.pickupCode,
  });
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { status: 'authorized', amount: 2760 },
  ]);
  expect(await codeOf(finalize(shop, order, 500))).toBe('order_changed');
});

test('a decline changes nothing', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  expect(await codeOf(payFor800g(customer, order, 'decline'))).toBe('payment_declined');
  expect(await customer.call('get_order', about(order))).toEqual(order);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized' }, { status: 'declined' }]);
});

test('an edit loses to a butcher who starts meanwhile, and its hold is voided', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  beforeReply(world.gateway, 'authorize', () => finalize(shop, order, 520));
  expect(await codeOf(payFor800g(customer, order))).toBe('order_changed');
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1560 }, { status: 'voided' }]);
});

test('a new slot alone keeps the hold and moves the place', async ({ world, customer }) => {
  const shop = await openShop(world, { capacity: 1 });
  const [first, second, third] = await freeSlots(customer, shop);
  const order = await placeOrder(customer, shop, { slotStart: first });
  await placeOrder(customer, shop, { slotStart: third });
  expect(await codeOf(customer.call('edit_order', { ...about(order), slotStart: third }))).toBe('slot_full');
  await customer.call('edit_order', { ...about(order), slotStart: second });
  expect((await freeSlots(customer, shop)).filter((slot) => [first, second].includes(slot))).toEqual([first]);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized' }, { status: 'authorized' }]);
});

test('a slot beyond the hold’s life takes a new hold', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop)).at(-1) });
  await world.pass(2 * DAY);
  const edit = { ...about(order), slotStart: (await freeSlots(customer, shop)).at(-1) };
  expect(await codeOf(customer.call('edit_order', edit))).toBe('payment_needed');
  const moved = await customer.call('edit_order', {
    ...edit,
    payment: await enterCard(customer, shop, 1725),
  });
  expect(orderOf(moved).slotStart.at).toBe(edit.slotStart);
});

test('an edit rings again, and cannot add what is withdrawn or burden a paused shop', async ({
  world,
  shop,
  customer,
}) => {
  const [first, second, third] = await freeSlots(customer, shop);
  const order = await shop.owner.call(
    'mark_seen',
    about(await placeOrder(customer, shop, { slotStart: second })),
  );
  await world.sql('delete from products where id = $1', [shop.beef]);
  expect(await codeOf(payFor800g(customer, order))).toBe('item_unavailable');

  await world.sql('update shops set paused = true where id = $1', [shop.id]);
  expect(await codeOf(customer.call('edit_order', { ...about(order), slotStart: first }))).toBe(
    'shop_paused',
  );
  expect(orderOf(await customer.call('edit_order', { ...about(order), slotStart: third })).seen).toBe(false);
});

const amendmentsOf = (world, order) =>
  world.sql(
    `select proposed_by, proposer_id, line_changes, decision, decided_by, decider_id, lines
     from order_amendments where order_id = $1 order by proposed_at`,
    [order.id],
  );

test('the timeline says what an edit changed, and an added product has today’s price', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const [, later] = await freeSlots(customer, shop);
  await world.sql('update products set unit_price_cents = 1000 where id = $1', [shop.wine]);
  const edit = { ...to800g(order), slotStart: later, added: [pieces(shop.wine, 2)] };
  const edited = orderOf(
    await customer.call('edit_order', { ...edit, payment: await enterCard(customer, shop, 5060) }),
  );
  expect(edited.lines).toMatchObject([
    { id: order.lines[0].id, grams: 800 },
    { qty: 2, estimateCents: 2000 },
  ]);
  expect(edited.events.slice(1)).toMatchObject([
    { type: 'slot_changed', slotChange: { before: { time: '09:00' }, after: { time: '09:30' } } },
    {
      type: 'edited',
      lineChanges: [
        { label: 'Bavette', measure: 'grams', before: 500, after: 800 },
        { label: 'Côtes-du-rhône', measure: 'pieces', before: 0, after: 2 },
      ],
    },
  ]);
});

test('each amendment keeps who asked for what, and who accepted or declined it', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await codeOf(payFor800g(customer, order, 'decline'));
  await payFor800g(customer, order, 'challenge');
  expect((await amendmentsOf(world, order))[2]).toMatchObject({ decision: null, lines: [{ grams: 800 }] });
  await shop.owner.call('start_preparing', about(order));

  const asked = { proposed_by: 'customer', proposer_id: customer.id, lines: null };
  const toMore = { ...asked, line_changes: [{ before: 500, after: 800 }], decision: 'declined' };
  expect(await amendmentsOf(world, order)).toMatchObject([
    { ...asked, line_changes: [{ before: 0, after: 500 }], decision: 'accepted', decided_by: 'bank' },
    { ...toMore, decided_by: 'bank', decider_id: null },
    { ...toMore, decided_by: 'shop', decider_id: shop.owner.id },
  ]);
});

test('an order grows only while a new one could be placed for its slot, and shrinks at any time', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const addWine = () =>
    codeOf(customer.call('edit_order', { ...about(order), added: [pieces(shop.wine, 1)] }));
  const day = { shopId: shop.id, from: order.slotStart.date, to: order.slotStart.date };
  await shop.owner.call('close_dates', day);
  expect(await addWine()).toBe('slot_unavailable');
  await shop.owner.call('reopen_dates', day);
  expect(await addWine()).toBe('payment_needed');

  await world.pass(8 * HOUR);
  expect(await codeOf(payFor800g(customer, order))).toBe('slot_unavailable');
  const smaller = { ...about(order), lines: [{ lineId: order.lines[0].id, quantity: 400 }] };
  expect(await codeOf(customer.call('edit_order', smaller))).toBe('payment_needed');
});

test('a customer cannot take the butcher’s own line out of a proposal', async ({ shop, customer }) => {
  const order = await propose(shop, await sendRequest(customer, shop));
  const edit = { ...about(order), added: [pieces(shop.wine, 1)] };
  expect(await codeOf(customer.call('edit_order', { ...edit, lines: [] }))).toBe('line_is_the_butchers');
  expect(orderOf(await customer.call('edit_order', edit)).estimateCents).toBe(5350);
});
