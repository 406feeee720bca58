import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply } from '../support/interference.ts';
import { about, enterCard, finalize, freeSlots, orderOf, placeOrder } from '../support/ordering.ts';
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
