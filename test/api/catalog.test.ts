import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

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

const DETAILS = {
  family: 'Bœuf',
  choices: [{ options: ['Fin', 'Épais'] }, { options: ['Sous vide'] }],
  usualQuantity: 400,
  code: '0042',
  noticeHours: 48,
  weekdays: [4, 6],
  alcohol: true,
};

test('a save that leaves a detail out keeps it, and null clears it', async ({ shop }) => {
  const { call } = shop.owner;
  const onglet = product(shop);
  expect(await call('save_product', { ...onglet, ...DETAILS, weekdays: [6, 4, 6] })).toMatchObject(DETAILS);
  expect(await call('save_product', onglet)).toMatchObject(DETAILS);
  const cleared = {
    family: null,
    choices: [],
    usualQuantity: null,
    code: null,
    noticeHours: null,
    weekdays: null,
  };
  expect(await call('save_product', { ...onglet, ...cleared })).toMatchObject(cleared);

  const raclette = box(shop);
  await call('save_box', { ...raclette, origin: 'Savoie', noticeHours: 24, weekdays: [0, 1, 2, 3, 4, 5, 6] });
  expect(await call('save_box', raclette)).toMatchObject({
    origin: 'Savoie',
    noticeHours: 24,
    weekdays: null,
  });
});

test.for([
  [{ usualQuantity: 420 }, 'usualQuantity quantity'],
  [{ usualQuantity: 400, minGrams: 500 }, 'usualQuantity quantity'],
  [{ choices: [{ options: ['Épais'] }, { options: ['epais'] }] }, 'choices duplicate'],
  [{ weekdays: [] }, 'weekdays required'],
  [{ noticeHours: 200 }, 'noticeHours max_value'],
])('%j is refused', async ([fields, problem], { shop }) => {
  expect(await refusedFields(shop.owner.call('save_product', product(shop, fields)))).toEqual([problem]);
  expect((await shop.owner.call('get_catalog', { shopId: shop.id })).products).toHaveLength(5);
});

test('a save from an old copy puts back neither a price nor a deleted item', async ({ world, shop }) => {
  const { call } = shop.owner;
  const beef = { shopId: shop.id, id: shop.beef };
  const copy = async () => product(shop, { ...beef, version: (await call('get_product', beef)).version });
  const old = await copy();
  await call('set_item_price', { ...beef, pricingMode: 'weight', priceCents: 3500 });
  expect(await codeOf(call('save_product', old))).toBe('changed_elsewhere');
  expect(await onSale(world, shop, shop.beef)).toMatchObject({ pricePerKgCents: 3500 });

  const fresh = await copy();
  const race = await Promise.all([1, 2].map(() => codeOf(call('save_product', fresh))));
  expect(race.sort()).toEqual(['changed_elsewhere', 'ok']);

  const ref = { shopId: shop.id, id: shop.box, kind: 'box' };
  const { version } = await call('get_box', ref);
  await call('delete_item', ref);
  expect(await codeOf(call('save_box', box(shop, { ...ref, version })))).toBe('changed_elsewhere');
  expect(await onSale(world, shop, shop.box)).toBeUndefined();
});

test('families tell two products of one name apart, and are ordered, renamed and merged', async ({
  world,
  shop,
}) => {
  const { call } = await hireStaff(world, shop);
  const shopId = shop.id;
  const add = (name, family, more = {}) => call('save_product', product(shop, { name, family, ...more }));
  const shown = async () => (await world.visitor.call('get_shop', { qrSlug: shop.qrSlug })).families;
  await Promise.all([add('Épaule', 'Veau'), add('Épaule', 'Porc'), add('Onglet', 'Bœuf')]);
  await add('Faisan', 'Gibier', { visible: false });
  expect(await refusedFields(add('EPAULE', 'veau'))).toEqual(['name duplicate']);
  expect(await add('Hampe', 'BOEUF')).toMatchObject({ family: 'Bœuf' });
  expect(await shown()).toEqual(['Bœuf', 'Porc', 'Veau']);

  await call('move_family', { shopId, family: 'Veau', before: 'Bœuf' });
  await call('move_family', { shopId, family: 'Bœuf', before: null });
  expect(await shown()).toEqual(['Veau', 'Porc', 'Bœuf']);
  await call('rename_family', { shopId, family: 'Porc', name: 'Cochon' });
  await call('rename_family', { shopId, family: 'Porc', name: 'Cochon' });
  expect((await call('get_catalog', { shopId })).families).toEqual(['Veau', 'Gibier', 'Cochon', 'Bœuf']);
  expect(await codeOf(call('move_family', { shopId, family: 'Porc', before: null }))).toBe(
    'changed_elsewhere',
  );

  expect(await refusedFields(call('rename_family', { shopId, family: 'Cochon', name: 'Veau' }))).toEqual([
    'name duplicate',
  ]);
  await call('rename_family', { shopId, family: 'Veau', name: 'boeuf' });
  expect(await shown()).toEqual(['Cochon', 'Bœuf']);
});

test('allergens are stated for many items at once, never over a colleague’s, and the team hears of it once', async ({
  world,
  shop,
  customer,
}) => {
  const [team, outsider] = await Promise.all([listenAs(world, shop.owner), listenAs(world, customer)]);
  const state = (...items) => shop.owner.call('set_allergens', { shopId: shop.id, items });
  const first = [
    { id: shop.beef, seen: null, allergens: [] },
    { id: shop.box, seen: null, allergens: ['mustard'] },
  ];
  await state(...first);
  const heard = () => team.events.filter(({ type }) => type === 'catalog_changed');
  await expect.poll(heard).toEqual([{ type: 'catalog_changed', shopId: shop.id }]);
  expect(outsider.events).toEqual([]);
  await state(...first);

  await expect(
    state({ id: shop.pork, seen: null, allergens: [] }, { id: shop.box, seen: null, allergens: [] }),
  ).rejects.toMatchObject({
    code: 'changed_elsewhere',
    details: { itemIds: [shop.box] },
  });
  const stated = [shop.beef, shop.box, shop.pork].map(
    async (id) => (await onSale(world, shop, id)).allergens,
  );
  expect(await Promise.all(stated)).toEqual([[], ['mustard'], null]);
});
