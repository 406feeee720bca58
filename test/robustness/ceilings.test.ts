import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { rowsOf } from '../access/calls/index.ts';
import { setScene } from '../access/cast.ts';
import { codeOf, test } from '../support/api-test.ts';
import { createAuthenticator } from '../support/authenticator.ts';
import { finalize, grams, placeOrder } from '../support/ordering.ts';
import { addProduct } from '../support/shops.ts';

test('an estimate stops at €10,000, and a final amount at €20,000', async ({ world, shop, customer }) => {
  const truffle = await addProduct(world, shop.id, { name: 'Truffe', pricePerKgCents: 200_000 });
  const orderOf = (weight: number) => placeOrder(customer, shop, { lines: [grams(truffle, weight)] });
  expect(await codeOf(orderOf(5050))).toBe('amount_too_large');
  const order = await orderOf(5000);
  expect(await codeOf(finalize(shop, order, 10_001))).toBe('amount_too_large');
  expect((await finalize(shop, order, 10_000)).finalCents).toBe(2_000_000);
});

test('an account keeps 20 passkeys', async ({ world, customer: { call } }) => {
  const add = async () =>
    call(
      'finish_passkey_registration',
      createAuthenticator(world.url).register(await call('start_passkey_registration', {})),
    );
  await Array.fromAsync({ length: 20 }, add);
  await expect(add()).rejects.toMatchObject({ code: 'limit_reached', details: { limit: 20 } });
});

test.for([
  ['products', 2000, 'save_product'],
  ['boxes', 100, 'save_box'],
] as const)('a catalog’s %s stop at %i', async ([table, limit, name], { world }) => {
  const scene = await setScene(world);
  await world.sql(
    `insert into ${table} select copy.*
     from (select item from ${table} item where shop_id = $1 limit 1) model,
       generate_series((select count(*) + 2 from ${table} where shop_id = $1), $2) n,
       jsonb_populate_record(item, jsonb_build_object('id', gen_random_uuid(), 'name', n::text)) copy`,
    [scene.shop.id, limit],
  );
  const item = await rowsOf(name)[0]!.input(scene, scene.owner);
  const add = (itemName: string) =>
    codeOf(scene.owner.call(name, { ...item, id: randomUUID(), name: itemName }));
  expect((await Promise.all(['Un', 'Deux'].map(add))).sort()).toEqual(['limit_reached', 'ok']);
});
