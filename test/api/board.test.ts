import { byFamily, cutsOf } from '@butcher/core/rules/cutting';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import {
  about,
  freeSlots,
  grams,
  guests,
  makeReady,
  pieces,
  placeOrder,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, openShop } from '../support/shops.ts';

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
  const { orders } = await shop.owner.call('find_orders', { shopId: shop.id, query: 'odette' });
  expect(orders).toHaveLength(31);
  expect(orders[0].id).toBe(open.id);
});

test('the cutting list keeps each family apart, with the portions that have choices', async ({
  world,
  shop,
  customer,
}) => {
  const shoulder = { name: 'Épaule', unitPriceCents: 2000, choices: [{ options: ['Désossée'] }] };
  const pork = await addProduct(world, shop.id, { ...shoulder, family: 'Porc' });
  const veal = await addProduct(world, shop.id, { ...shoulder, family: 'Veau' });
  await world.sql(`update shops set family_order = '{Veau,Porc}' where id = $1`, [shop.id]);
  await placeOrder(customer, shop, {
    lines: [
      guests(shop.box, 3),
      pieces(pork, 1),
      pieces(veal, 1),
      { ...pieces(veal, 2), choices: ['Désossée'] },
    ],
  });

  const { orders, families } = await shop.owner.call('get_cutting_list', { shopId: shop.id });
  expect(byFamily(cutsOf(orders), families)).toMatchObject([
    { family: 'Veau', cuts: [{ qty: 3, notes: [{ line: { qty: 2, choices: ['Désossée'] } }] }] },
    { family: 'Porc', cuts: [{ qty: 1, notes: [] }] },
    { family: null, cuts: [{ label: 'Colis barbecue' }] },
  ]);
});

test('the cutting list totals a day’s paid orders that are still to weigh, with their notes', async ({
  shop,
  customer,
}) => {
  const slots = await freeSlots(customer, shop);
  await placeOrder(customer, shop, {
    lines: [{ ...grams(shop.beef, 500), note: 'Thin slices' }, pieces(shop.chops, 4)],
  });
  await placeOrder(customer, shop, {
    lines: [grams(shop.beef, 750), pieces(shop.chops, 2), guests(shop.box, 3)],
  });
  await makeReady(shop, await placeOrder(customer, shop));
  await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  await placeOrder(customer, shop, { slotStart: slots[20] });
  await sendRequest(customer, shop, slots[0]);

  const list = await shop.owner.call('get_cutting_list', { shopId: shop.id });
  expect(list.days).toEqual([
    { date: '2027-01-12', orderCount: 3 },
    { date: '2027-01-13', orderCount: 1 },
  ]);
  expect(cutsOf(list.orders)).toMatchObject([
    { label: 'Bavette', grams: 1250, notes: [{ orderNumber: 1, line: { note: 'Thin slices' } }] },
    { label: 'Colis barbecue', qty: 3 },
    { label: 'Côtelette d’agneau', qty: 6, grams: 540 },
  ]);
});
