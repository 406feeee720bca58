import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { placeOrder } from '../support/ordering.ts';
import { addProduct, openShop } from '../support/shops.ts';

const LILLE = { lat: 50.63, lng: 3.06 };

test('approved shops come by distance, in pages, with today’s hours and the next free slot', async ({
  world,
  customer,
}) => {
  const nearest = await openShop(world, {
    name: 'Zola',
    lat: LILLE.lat + 0.018,
    lng: LILLE.lng,
    capacity: 1,
  });
  for (let index = 0; index < 21; index++) {
    await openShop(world, { name: `Étal ${index}`, lat: LILLE.lat - 0.02 * (index + 1), lng: LILLE.lng });
  }
  await openShop(world, { name: 'Pending', ...LILLE, status: 'pending' });
  await placeOrder(customer, nearest);

  const first = await world.visitor.call('list_shops', { near: LILLE });
  expect(first.shops[0]).toMatchObject({
    name: 'Zola',
    distanceMeters: 2002,
    todayHours: [{ start: '09:00' }, { end: '19:00' }],
    nextSlot: { date: '2027-01-12', time: '09:30' },
  });
  const second = await world.visitor.call('list_shops', { near: LILLE, page: first.nextPage });
  expect(second.shops.slice(0, 2).map((shop) => shop.name)).toEqual(['Étal 19', 'Étal 20']);

  const byName = await customer.call('list_shops', {});
  expect(byName.shops[0]).toMatchObject({ name: 'Étal 0', distanceMeters: null });
  expect(byName.usualShops).toMatchObject([{ name: 'Zola' }]);
});

test('a shop shows what is visible, even to its owner, and only while approved', async ({ world, shop }) => {
  await addProduct(world, shop.id, { name: 'Chapon', unitPriceCents: 4500, visible: false });
  const page = await shop.owner.call('get_shop', { qrSlug: shop.qrSlug });
  expect(page.products.map((product) => product.name)).toEqual([
    'Bavette',
    'Côtelette d’agneau',
    'Côtes-du-rhône',
    'Poulet rôti',
    'Rôti de porc',
  ]);
  await world.sql(`update shops set status = 'suspended' where id = $1`, [shop.id]);
  expect(await codeOf(world.visitor.call('get_shop', { qrSlug: shop.qrSlug }))).toBe('shop_unavailable');
});

test('order history comes newest first, twenty at a time', async ({ shop, customer }) => {
  for (let count = 0; count < 22; count++) await placeOrder(customer, shop);
  const first = await customer.call('list_orders', {});
  const second = await customer.call('list_orders', { before: first.nextBefore });
  expect([first.orders.length, first.orders[0].number]).toEqual([20, 22]);
  expect(second).toMatchObject({ orders: [{ number: 2 }, { number: 1 }], nextBefore: null });
  const board = await shop.owner.call('get_board', { shopId: shop.id });
  expect(board.orders[0]).toMatchObject({ number: 1, customerName: 'Odette Martin', seen: false });
});
