import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { freeSlots, grams, guests, makeReady, placeOrder } from '../support/ordering.ts';
import { uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';

const item = (shop) => ({ shopId: shop.id, id: randomUUID(), vatRate: 550, allergens: null, visible: true });

const product = (shop, fields = {}) => ({
  ...item(shop),
  name: 'Onglet',
  section: 'everyday',
  pricingMode: 'weight',
  priceCents: 3200,
  ...fields,
});

const box = (shop, fields = {}) => ({
  ...item(shop),
  name: 'Colis raclette',
  pricePerGuestCents: 750,
  minGuests: 2,
  maxGuests: 8,
  contents: [{ label: 'Rosette', measure: 'grams', perGuest: 60 }],
  ...fields,
});

async function onSale(world, shop, id) {
  const { products, boxes } = await world.visitor.call('get_shop', { qrSlug: shop.qrSlug });
  return [...products, ...boxes].find((each) => each.id === id);
}

const refusedFields = (call) =>
  call.catch(({ details }) => Object.entries(details.fields).map(([path, { rule }]) => `${path} ${rule}`));

test('staff create, edit, hide and delete a product, and a retry doubles nothing', async ({
  world,
  shop,
}) => {
  const { call } = await hireStaff(world, shop);
  const onglet = product(shop, { pieceGrams: 180, minGrams: 300 });
  const ref = { shopId: shop.id, id: onglet.id, kind: 'product' };
  await Promise.all([call('save_product', onglet), call('save_product', onglet)]);
  expect((await call('get_catalog', ref)).products).toHaveLength(6);
  expect(await onSale(world, shop, ref.id)).toMatchObject({
    pricePerKgCents: 3200,
    pieceGrams: 180,
    allergens: null,
  });

  await call('save_product', { ...onglet, pricingMode: 'unit', priceCents: 600, allergens: [] });
  expect(await onSale(world, shop, ref.id)).toMatchObject({
    unitPriceCents: 600,
    pricePerKgCents: null,
    pieceGrams: null,
    allergens: [],
  });

  await call('set_item_visible', { ...ref, visible: false });
  expect(await onSale(world, shop, ref.id)).toBeUndefined();
  expect(await call('get_product', ref)).toMatchObject({ visible: false });
  await call('delete_item', ref);
  await call('delete_item', ref);
  expect(await codeOf(call('get_product', ref))).toBe('not_allowed');
});

test('each field that is out of range is named', async ({ shop }) => {
  const { call } = shop.owner;
  const wrong = { name: ' ', origin: 'x'.repeat(151), priceCents: 0, minGrams: 10_001, pieceGrams: 2 };
  expect(await refusedFields(call('save_product', product(shop, wrong)))).toEqual([
    'name required',
    'origin max_length',
    'priceCents min_cents',
    'minGrams max_value',
    'pieceGrams min_value',
  ]);
  expect(await refusedFields(call('save_product', product(shop, { name: 'ROTI DE PORC' })))).toEqual([
    'name duplicate',
  ]);
  expect(await refusedFields(call('save_box', box(shop, { maxGuests: 1 })))).toEqual([
    'maxGuests below_minimum',
  ]);
  expect(await refusedFields(call('save_box', box(shop, { maxGuests: 51, contents: [] })))).toEqual([
    'maxGuests max_value',
    'contents required',
  ]);
});

test('a price is changed alone, and only for the unit that the person saw', async ({ world, shop }) => {
  const setPrice = (id, pricingMode) =>
    shop.owner.call('set_item_price', { shopId: shop.id, id, pricingMode, priceCents: 1990 });
  expect(await setPrice(shop.chops, 'weight')).toMatchObject({ pricePerKgCents: 1990, pieceGrams: 90 });
  expect(await setPrice(shop.box, 'guest')).toMatchObject({ pricePerGuestCents: 1990 });
  expect(await codeOf(setPrice(shop.chicken, 'weight'))).toBe('price_changed');
  expect(await onSale(world, shop, shop.chicken)).toMatchObject({ unitPriceCents: 1200 });
});

test('sold out lasts for the Paris day, and names today’s orders that are not yet weighed', async ({
  world,
  shop,
  customer,
}) => {
  const sellOut = (id, kind) =>
    shop.owner.call('set_item_sold_out', { shopId: shop.id, id, kind, soldOut: true });
  const touched = async () => (await shop.owner.call('list_sold_out_lines', { shopId: shop.id })).lines;
  const beef = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 500)] });
  const boxed = await placeOrder(customer, shop, { lines: [guests(shop.box, 4)] });
  await makeReady(shop, await placeOrder(customer, shop));
  await Promise.all([sellOut(shop.beef, 'product'), sellOut(shop.box, 'box')]);

  expect(await codeOf(placeOrder(customer, shop))).toBe('sold_out');
  await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop))[40] });
  expect(await touched()).toMatchObject([
    { itemId: shop.beef, orderId: beef.id, customerName: 'Odette Martin', grams: 500 },
    { itemId: shop.box, orderId: boxed.id, qty: 4 },
  ]);

  world.clock.set('2027-01-12T23:30:00Z');
  expect(await touched()).toEqual([]);
  expect(await sellOut(shop.wine, 'product')).toMatchObject({ soldOutOn: '2027-01-13' });
});

test('another shop can neither read nor change a catalog, under either shop’s id', async ({
  world,
  shop,
}) => {
  const rival = await openShop(world);
  const catalog = () => shop.owner.call('get_catalog', { shopId: shop.id });
  const before = await catalog();
  const attempts = [shop.id, rival.id].flatMap((shopId) => {
    const beef = { shopId, id: shop.beef, kind: 'product' };
    return [
      ['get_product', beef],
      ['get_box', { shopId, id: shop.box }],
      ['save_product', product(shop, beef)],
      ['save_box', box(shop, { shopId, id: shop.box })],
      ['set_item_price', { ...beef, pricingMode: 'weight', priceCents: 1 }],
      ['set_item_sold_out', { ...beef, soldOut: true }],
      ['set_item_visible', { ...beef, visible: false }],
    ];
  });
  attempts.push(
    ['get_catalog', { shopId: shop.id }],
    ['list_sold_out_lines', { shopId: shop.id }],
    ['delete_item', { shopId: shop.id, id: shop.box, kind: 'box' }],
  );
  for (const [name, input] of attempts)
    expect(await codeOf(rival.owner.call(name, input)), name).toBe('not_allowed');
  await rival.owner.call('delete_item', { shopId: rival.id, id: shop.beef, kind: 'product' });
  expect(await catalog()).toEqual(before);

  const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id });
  expect(await refusedFields(rival.owner.call('save_box', box(rival, { photoUrl })))).toEqual([
    'photoUrl invalid',
  ]);
});

test('the last place in a catalog goes to one of two people who add at once', async ({ world, shop }) => {
  await world.sql(
    `insert into boxes (shop_id, name, price_per_guest_cents, min_guests, max_guests)
     select $1, 'Colis ' || n, 900, 2, 8 from generate_series(1, 98) n`,
    [shop.id],
  );
  const codes = await Promise.all(
    ['Noël', 'Pâques'].map((name) => codeOf(shop.owner.call('save_box', box(shop, { name })))),
  );
  expect(codes.sort()).toEqual(['limit_reached', 'ok']);
  expect(await codeOf(shop.owner.call('save_box', box(shop, { id: shop.box })))).toBe('ok');
});
