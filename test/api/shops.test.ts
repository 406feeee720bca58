import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { sendRequest, placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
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
  await placeOrder(customer, shop);
  for (let count = 1; count < 22; count++)
    await shop.owner.call('reject_request', {
      orderId: (await sendRequest(customer, shop)).id,
      reason: 'No game',
    });
  const first = await customer.call('list_orders', {});
  const second = await customer.call('list_orders', { before: first.nextBefore });
  expect([first.orders.length, first.orders[0].number]).toEqual([20, 22]);
  expect(second).toMatchObject({ orders: [{ number: 2 }, { number: 1 }], nextBefore: null });
  const board = await shop.owner.call('get_board', { shopId: shop.id });
  expect(board.orders[0]).toMatchObject({ number: 1, customerName: 'Odette Martin', seen: false });
});

test('a catalog that was just served shows the very next change, whoever makes it', async ({
  world,
  shop,
}) => {
  const after = async (statement) => {
    await world.sql(`${statement} where shop_id = $1`, [shop.id]);
    return world.visitor.call('get_shop', { qrSlug: shop.qrSlug });
  };
  expect((await after('select from products')).products).toHaveLength(5);
  expect((await after(`update products set origin = 'Aubrac'`)).products[0].origin).toBe('Aubrac');
  expect((await after('update boxes set max_guests = 9')).boxes[0].maxGuests).toBe(9);
  expect((await after('delete from products')).products).toEqual([]);
  await addProduct(world, shop.id, { name: 'Chapon', unitPriceCents: 4500 });
  expect((await after('select from products')).products).toHaveLength(1);
});

test('reads that share a connection each see their own caller’s rows, even beside one that fails', async ({
  world,
  shop,
}) => {
  const [ended, ...people] = await Promise.all([1, 2, 3, 4].map(() => signUp(world)));
  const orders = await Promise.all(people.map((person) => placeOrder(person, shop)));
  await ended.call('sign_out', {});
  const idsOf = async ({ token }) => {
    const headers = { authorization: `Bearer ${token}` };
    const answer = (
      await world.server.http.inject({ method: 'POST', url: '/api/list_orders', payload: {}, headers })
    ).json();
    return answer.orders?.map((order) => order.id) ?? answer.error.code;
  };
  const answers = await Promise.all([people[0], ended, people[1], people[2]].map(idsOf));
  expect(answers).toEqual([[orders[0].id], 'signed_out', [orders[1].id], [orders[2].id]]);
});
