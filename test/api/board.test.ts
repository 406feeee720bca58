import { randomUUID } from 'node:crypto';
import { ordersOfConcern, groupsOfDay, nextToPrepare } from '@butcher/core/rules/board';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { copyOrder } from '../support/copied-orders.ts';
import { takeOrder, fromCatalog } from '../support/order-book.ts';
import { about, grams, guests, makeReady, pieces, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, openShop } from '../support/shops.ts';

const numbersOf = (orders) => orders.map((order) => order.number);

test('an order is found by its number or by part of a name, in its own shop only', async ({
  world,
  shop,
  customer,
}) => {
  const helene = await signUp(world, { displayName: 'Hélène Lebœuf' });
  await placeOrder(helene, await openShop(world));
  await placeOrder(customer, shop);
  await placeOrder(helene, shop);
  await helene.call('cancel_order', about(await placeOrder(helene, shop)));
  const find = async (query) =>
    (await shop.owner.call('find_orders', { shopId: shop.id, query })).orders.map((order) => order.number);

  expect(await find('leboeuf HELE')).toEqual([2, 3]);
  expect(await Promise.all(['3', 'n° 1', '#2', '99'].map(find))).toEqual([[3], [1], [2], []]);
});

test('a search gives every open order, however many later ones match', async ({ shop, customer }) => {
  const open = await placeOrder(customer, shop);
  for (let count = 0; count < 31; count++) {
    await shop.owner.call('reject_request', {
      ...about(await sendRequest(customer, shop)),
      reason: 'No game',
    });
  }
  const { orders, hasOlder } = await shop.owner.call('find_orders', { shopId: shop.id, query: 'odette' });
  expect(orders).toHaveLength(31);
  expect(orders[0].id).toBe(open.id);
  expect(hasOlder).toBe(true);
});

test('a phone number finds accounts and contacts, and a contact is found however old', async ({
  world,
  shop,
  customer,
}) => {
  await world.sql(`update profiles set phone = '+33 6 39 98 77 01' where id = $1`, [customer.id]);
  await placeOrder(customer, shop);
  await shop.owner.call('collect_order', { orderId: (await takeOrder(shop)).id });
  await copyOrder(
    world,
    await takeOrder(shop, { contact: { id: randomUUID(), name: 'Roy', phone: null } }),
    1000,
  );
  const find = async (query) =>
    numbersOf((await shop.owner.call('find_orders', { shopId: shop.id, query })).orders);

  const queries = ['darcy', 'odette', '06.39.98.77.01', '+33 6 39 98 12 34', '7701', '06 39 98', '39'];
  expect(await Promise.all(queries.map(find))).toEqual([[2], [1], [1], [2], [1], [1, 2], [39]]);
});

test('a recall finds every buyer of a product, in a box too, and under a former name', async ({
  world,
  shop,
  customer,
}) => {
  const merguez = await addProduct(world, shop.id, { name: 'Saucisse piquante', unitPriceCents: 150 });
  const lines = [fromCatalog(pieces(merguez, 6)), fromCatalog(grams(shop.beef, 500))];
  const cancel = (order) =>
    shop.owner.call('cancel_order', { ...about(order), side: 'shop', reason: 'Rappel' });
  const box = await placeOrder(customer, shop, { lines: [guests(shop.box, 3)] });
  await makeReady(shop, box);
  await cancel(await shop.owner.call('collect_order', { orderId: box.id, pickupCode: box.pickupCode }));
  await cancel(await takeOrder(shop, { lines }));
  await takeOrder(shop);
  await takeOrder(shop, { lines, date: '2027-01-17' });
  await takeOrder(shop, { lines: [{ source: 'free', label: '12 MERGUEZ douces' }] });
  await copyOrder(world, await takeOrder(shop, { lines }), 40);
  await placeOrder(customer, await openShop(world));
  await world.sql(`update products set name = 'Merguez maison' where id = $1`, [merguez]);
  const find = (from, to) =>
    shop.owner.call('find_orders_by_product', { shopId: shop.id, query: 'merguez', from, to });

  const { orders } = await find('2027-01-12', '2027-01-16');
  expect(orders).toHaveLength(43);
  expect(orders.slice(-3)).toMatchObject([
    { number: 6, customerName: 'Mme D’Arcy', customerPhone: '06 39 98 12 34', lines: [{ qty: 6 }] },
    { number: 5, date: '2027-01-16', handedOver: false },
    { number: 1, customerName: 'Odette Martin', handedOver: true, lines: [{ label: 'Colis barbecue' }] },
  ]);
  expect(await codeOf(find('2027-01-01', '2027-04-02'))).toBe('ok');
  expect(await codeOf(find('2027-01-01', '2027-04-03'))).toBe('invalid_input');
  expect(await codeOf(find('2027-01-16', '2027-01-12'))).toBe('invalid_input');
});

test('a crowded board gives the nearest days whole, and of the others what needs attention', async ({
  world,
  shop,
  customer,
}) => {
  const slotStart = '2027-01-16T09:00:00.000Z';
  await placeOrder(customer, shop);
  await placeOrder(customer, shop, { slotStart });
  const request = await sendRequest(customer, shop, slotStart);
  const written = await placeOrder(customer, shop, { slotStart });
  const lapsing = await placeOrder(customer, shop, { slotStart });
  const quiet = await placeOrder(customer, shop, { slotStart });
  await chatOf(customer, written).send('Sans barde');
  await shop.owner.call('mark_all_seen', {
    shopId: shop.id,
    orders: [request, written, lapsing, quiet].map(about),
  });
  await world.sql(`update orders set hold_expires_at = '2027-01-13T10:00Z' where id = $1`, [lapsing.id]);
  await copyOrder(world, await takeOrder(shop), 300);
  const read = (day?) => shop.owner.call('get_board', { shopId: shop.id, day });

  const board = await read('nearest');
  expect(numbersOf(board.orders)).toEqual([1, 2, 3, 4, 5]);
  expect(board.laterDays).toEqual([{ date: '2027-01-16', orderCount: 305 }]);
  expect(numbersOf(ordersOfConcern('card', board))).toEqual([5]);
  expect((await read('2027-01-16')).orders).toHaveLength(306);
  expect((await read()).orders).toHaveLength(307);
});

test('what is left from yesterday is today’s work, and a closed order stays while it needs somebody', async ({
  world,
  shop,
  customer,
}) => {
  const [collected, closed, waiting] = await Array.fromAsync({ length: 3 }, () => placeOrder(customer, shop));
  await makeReady(shop, collected);
  await makeReady(shop, waiting);
  const ready = await makeReady(shop, closed);
  await shop.owner.call('collect_order', { orderId: collected.id, pickupCode: collected.pickupCode });
  const late = await takeOrder(shop, { date: '2027-01-12' });
  await takeOrder(shop);
  world.clock.set('2027-01-13T07:00:00Z');
  await shop.owner.call('mark_uncollected', about(ready));
  const message = await chatOf(customer, collected).send('Il manquait la sauce');
  const read = () => shop.owner.call('get_board', { shopId: shop.id, day: 'nearest' });

  const board = await read();
  expect(
    ['unread', 'uncollected', 'late'].map((concern) => numbersOf(ordersOfConcern(concern, board))),
  ).toEqual([[1], [2, 3], [4]]);
  expect(groupsOfDay(board.orders, board.today, board.today)).toMatchObject({
    toPrepare: [{ number: 4 }],
    ready: [{ number: 3 }],
  });
  expect(nextToPrepare(board.orders, waiting, board.today)?.id).toBe(late.id);
  expect(nextToPrepare(board.orders, late, board.today)).toBeUndefined();

  await chatOf(shop.owner, collected, 'shop').readUpTo(message);
  world.clock.set('2027-01-21T07:00:00Z');
  expect(numbersOf((await read()).orders).sort()).toEqual([3, 4, 5]);
});
