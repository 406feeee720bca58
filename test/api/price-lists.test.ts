import { previewOf, productsOf } from '@butcher/core/rules/price-lists/preview';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { uploadPhoto } from '../support/photos.ts';
import { SHOP_PRICE_LIST } from '../support/price-lists.ts';
import { addProduct } from '../support/shops.ts';

const send = (shop, file, person = shop.owner) =>
  person.call('read_price_list', { shopId: shop.id, base64: Buffer.from(file).toString('base64') });
const save = (shop, products, person = shop.owner) =>
  person.call('import_products', { shopId: shop.id, products });
const productsAt = async (shop) => (await shop.owner.call('get_catalog', { shopId: shop.id })).products;
const byKilo = (name, priceCents = 1000) => ({ name, pricingMode: 'weight', priceCents });
const many = (length) => Array.from({ length }, (_, index) => byKilo(`Morceau ${index}`));

test('a list imported twice at once makes each product once', async ({ shop }) => {
  const products = productsOf(previewOf((await send(shop, SHOP_PRICE_LIST)).tables[0]));
  expect(await productsAt(shop)).toHaveLength(5);
  const outcomes = await Promise.all([save(shop, products), save(shop, products)]);
  expect(outcomes).toContainEqual({ created: 150, updated: 0 });
  expect(outcomes).toContainEqual({ created: 0, updated: 150 });
  expect(await productsAt(shop)).toHaveLength(155);
});

test('importing again finds a name however it is spelled, and changes only what is given', async ({
  world,
  shop,
}) => {
  const id = await addProduct(world, shop.id, {
    name: 'Côte de bœuf',
    section: 'grill',
    pricePerKgCents: 3990,
    pieceGrams: 1100,
    vatRate: 1000,
    description: 'Maturée.',
    origin: 'Aubrac',
    allergens: [],
    visible: false,
    soldOutOn: '2027-01-12',
    photoUrl: await uploadPhoto(shop.owner, { shopId: shop.id }),
  });
  const before = await productsAt(shop);
  const changed = (change) =>
    before.map((product) => (product.id === id ? { ...product, ...change } : product));

  await save(shop, [byKilo('COTE DE BOEUF', 4200)]);
  expect(await productsAt(shop)).toEqual(changed({ pricePerKgCents: 4200 }));
  await save(shop, [{ name: 'côte de boeuf', pricingMode: 'unit', priceCents: 4500, origin: 'Salers' }]);
  expect(await productsAt(shop)).toEqual(
    changed({
      pricingMode: 'unit',
      unitPriceCents: 4500,
      pricePerKgCents: null,
      pieceGrams: null,
      origin: 'Salers',
    }),
  );
});

test('an import is all or nothing', async ({ shop }) => {
  const before = await productsAt(shop);
  expect(await codeOf(save(shop, [byKilo('Bavette'), byKilo('Onglet', 0)]))).toBe('invalid_input');
  expect(await codeOf(save(shop, [byKilo('Bavette'), byKilo('BAVETTE')]))).toBe('invalid_input');
  expect(await codeOf(save(shop, Array(2001).fill(null)))).toBe('invalid_input');
  expect(await codeOf(save(shop, [byKilo('Bavette'), ...many(1996)]))).toBe('limit_reached');
  expect(await productsAt(shop)).toEqual(before);
  expect(await save(shop, many(1995))).toEqual({ created: 1995, updated: 0 });
});

test('a file past 5 MB is refused', async ({ shop }) => {
  expect(await send(shop, Buffer.alloc(5 * 1024 * 1024 + 1))).toEqual({ refusal: { cause: 'too_large' } });
});

test('only the shop’s staff may have a file read or imported', async ({ shop, customer }) => {
  expect(await codeOf(send(shop, SHOP_PRICE_LIST, customer))).toBe('not_allowed');
  expect(await codeOf(save(shop, [byKilo('Bavette')], customer))).toBe('not_allowed');
});
