import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, freeSlots, placeOrder } from '../support/ordering.ts';
import { offerOnly, openShop, type TestShop } from '../support/shops.ts';
import { planFeast, specialDay } from '../support/special-days.ts';
import type { World } from '../support/world.ts';

/** What the shop's page says, once it is seen to agree with what its staff are told. */
async function standingOf(world: World, { id, qrSlug, owner }: TestShop) {
  const { takesOrders, hasFreeSlot } = (await world.visitor.call('get_shop', { qrSlug })).shop;
  expect(await owner.call('get_shop_standing', { shopId: id })).toMatchObject({ hasFreeSlot });
  return { takesOrders, hasFreeSlot };
}

const OPEN = { takesOrders: true, hasFreeSlot: true };
const NONE_FREE = { takesOrders: true, hasFreeSlot: false };
const NONE_OFFERED = { takesOrders: false, hasFreeSlot: false };

test('a shop that offers no slot takes no order, unless it has special days', async ({ world, shop }) => {
  expect(await standingOf(world, shop)).toEqual(OPEN);
  await shop.owner.call('save_slot_templates', { shopId: shop.id, templates: [] });
  expect(await standingOf(world, shop)).toEqual(NONE_OFFERED);
  await planFeast(shop);
  expect(await standingOf(world, shop)).toEqual(OPEN);
  await shop.owner.call('close_dates', { shopId: shop.id, from: '2027-02-15', to: '2027-02-16' });
  expect(await standingOf(world, shop)).toEqual(NONE_OFFERED);
});

test('nor does one whose slots all lie outside its opening hours', async ({ world }) => {
  const shop = await openShop(world, { hours: [{ weekday: 1, start: '13:00', end: '15:00' }] });
  expect(await standingOf(world, shop)).toEqual(NONE_OFFERED);
  expect((await shop.owner.call('get_shop_standing', { shopId: shop.id })).stepsLeft).toEqual(['slots']);
});

test.for([1, 4])(
  'the two slots of weekday %i are free until both are full',
  async (weekday, { world, shop, customer }) => {
    await offerOnly(shop, { weekday, start: '09:00', end: '10:00' });
    const [first, second] = await freeSlots(customer, shop);
    const order = await placeOrder(customer, shop, { slotStart: first });
    expect(await standingOf(world, shop)).toEqual(OPEN);
    await placeOrder(customer, shop, { slotStart: second });
    expect(await standingOf(world, shop)).toEqual(NONE_FREE);
    await customer.call('cancel_order', about(order));
    expect(await standingOf(world, shop)).toEqual(OPEN);
  },
);

test('a booking made under shorter slots fills the one in which it now falls', async ({
  world,
  shop,
  customer,
}) => {
  const period = { weekday: 1, start: '09:00', end: '09:30' };
  await shop.owner.call('save_slot_templates', {
    shopId: shop.id,
    templates: [{ ...period, lengthMin: 15, capacity: 1 }],
  });
  await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop)).at(-1) });
  expect(await standingOf(world, shop)).toEqual(OPEN);
  await offerOnly(shop, period);
  expect(await standingOf(world, shop)).toEqual(NONE_FREE);
});

test('no slot is free when the one day that has any is closed', async ({ world, shop }) => {
  await offerOnly(shop, { weekday: 1, start: '09:00', end: '10:00' });
  await shop.owner.call('close_dates', { shopId: shop.id, from: '2027-01-18', to: '2027-01-18' });
  expect(await standingOf(world, shop)).toEqual(NONE_FREE);
});

test('nor when it is a special day past its cut-off', async ({ world, shop }) => {
  await offerOnly(shop, { weekday: 1, start: '09:00', end: '10:00' });
  await planFeast(shop, {
    days: [specialDay('2027-01-18', { start: '09:00' })],
    ordering: { from: '2027-01-05', until: '2027-01-11' },
  });
  expect(await standingOf(world, shop)).toEqual(NONE_FREE);
});
