import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { KNOWN_PARTS_HEADER, nameParts } from '@butcher/core/contract/answer-parts';
import { createClient } from '@butcher/core/contract/client';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { copyOrder } from '../support/copied-orders.ts';
import { fromCatalog, takeOrder } from '../support/order-book.ts';
import { about, grams, pieces, placeOrder } from '../support/ordering.ts';

/** Repeats a read as the app does. Each time it checks the answer against a plain one, and gives its bytes on the wire. */
function follow(world, { token }, name, input) {
  const call = createClient(world.url, () => token);
  const known = { lines: [] };
  return async () => {
    const headers = {
      'content-type': 'application/json',
      'accept-encoding': 'gzip',
      authorization: `Bearer ${token}`,
      [KNOWN_PARTS_HEADER]: nameParts(known.lines),
    };
    const sent = await new Promise((resolve) =>
      request(`${world.url}/api/${name}`, { method: 'POST', headers }, resolve).end(JSON.stringify(input)),
    ).then(buffer);
    const inParts = await call(name, input, { known });
    expect(JSON.stringify(inParts) === JSON.stringify(await call(name, input))).toBe(true);
    return sent.length;
  };
}

test('a change to a day of 600 orders costs under 3 kB, on the board and on the cutting list', async ({
  world,
  shop,
  customer,
}) => {
  const lines = [grams(shop.beef, 500), pieces(shop.chops, 4)].map((line) => fromCatalog(line));
  await copyOrder(world, await takeOrder(shop, { date: '2027-01-12', time: '10:00', lines }), 599);
  const { orders } = await shop.owner.call('get_board', { shopId: shop.id });
  const reads = [
    follow(world, shop.owner, 'get_board', { shopId: shop.id, day: 'nearest' }),
    follow(world, shop.owner, 'get_cutting_list', { shopId: shop.id }),
  ];
  for (const read of reads) expect(await read()).toBeLessThan(50_000);

  for (const change of [
    () => placeOrder(customer, shop),
    () => shop.owner.call('mark_ready', about(orders[300])),
    () => shop.owner.call('cancel_order', { ...about(orders[100]), side: 'shop', reason: 'Doublon' }),
  ]) {
    await change();
    for (const read of reads) expect(await read()).toBeLessThan(3000);
  }
});

test('so does a price among 2,000 products, whatever their texts hold', async ({ world, shop }) => {
  await world.sql(
    `insert into products (shop_id, name, description, section, pricing_mode, unit_price_cents)
     select $1, 'Bœuf ' || n, repeat($2, 30), 'everyday', 'unit', 500 + n from generate_series(1, 1995) n`,
    [shop.id, '🥩 },{"id":"7",\n12\u2028'],
  );
  const read = follow(world, shop.owner, 'get_catalog', { shopId: shop.id });
  expect(await read()).toBeLessThan(150_000);
  await shop.owner.call('set_item_price', {
    shopId: shop.id,
    id: shop.beef,
    pricingMode: 'weight',
    priceCents: 990,
  });
  expect(await read()).toBeLessThan(3000);
});

test('a brief catalog lacks only the products’ descriptions', async ({ world, shop }) => {
  await world.sql(`update products set description = 'Persillée' where shop_id = $1`, [shop.id]);
  const whole = await shop.owner.call('get_catalog', { shopId: shop.id });
  expect(whole.products[0].description).toBe('Persillée');
  expect(await shop.owner.call('get_catalog', { shopId: shop.id, brief: true })).toEqual({
    ...whole,
    products: whole.products.map((product) => ({ ...product, description: null })),
  });
});

test('parts that match nothing give the whole answer, and a refusal stays a refusal', async ({
  world,
  shop,
  customer,
}) => {
  await copyOrder(world, await takeOrder(shop), 30);
  const read = ({ token }, known) =>
    createClient(world.url, () => token)('get_board', { shopId: shop.id }, { known });
  const known = { lines: ['not a part', '?'] };
  expect((await read(shop.owner, known)).orders).toHaveLength(31);
  expect(await codeOf(read(customer, known))).toBe('not_allowed');
});
