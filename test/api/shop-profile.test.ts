import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { makeReady, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';
import { addProduct, hireStaff, LYON, openShop } from '../support/shops.ts';

const BARE = { name: 'Chez Léa', addressText: '3 rue Mercière, 69002 Lyon', pin: LYON };
const WHOLE = {
  ...BARE,
  phone: '04 65 71 20 30',
  email: 'lea@example.com',
  legalName: 'Léa Morel EI',
  registrationNumber: '12345678200010',
};

test('a new shop’s list of things to set up shrinks to nothing', async ({ world }) => {
  const { call, memberships } = await signUp(world, { role: 'butcher' });
  const { shopId } = memberships[0];
  const left = async () => (await call('get_shop_standing', { shopId })).stepsLeft;
  await call('save_shop_profile', { shopId, ...BARE });
  expect(await left()).toEqual(['profile', 'hours', 'slots', 'catalog']);

  const saturday = { weekday: 6, start: '08:00', end: '13:00', lengthMin: 15, capacity: 2 } as const;
  await call('save_shop_profile', { shopId, ...WHOLE });
  await call('save_opening_hours', { shopId, hours: [saturday] });
  await call('save_slot_templates', { shopId, templates: [{ ...saturday, weekday: 1 }] });
  expect(await left()).toEqual(['slots', 'catalog']);

  await call('save_slot_templates', { shopId, templates: [saturday] });
  await addProduct(world, shopId, { name: 'Onglet', pricePerKgCents: 3200 });
  expect(await call('get_shop_standing', { shopId })).toMatchObject({ status: 'pending', stepsLeft: [] });
});

test('a renamed shop shows its new profile under its old slug', async ({ shop, customer }) => {
  const photoUrl = await uploadPhoto(shop.owner, { shopId: shop.id });
  await shop.owner.call('save_shop_profile', { shopId: shop.id, ...WHOLE, photoUrl });
  expect(await shop.owner.call('get_shop_profile', { shopId: shop.id })).toEqual({ ...WHOLE, photoUrl });
  expect((await customer.call('get_shop', { qrSlug: shop.qrSlug })).shop).toMatchObject({
    name: 'Chez Léa',
    photoUrl,
  });
});

test('a SIRET or SIREN is read however it is spaced', async ({ shop: { owner, id: shopId } }) => {
  for (const [registrationNumber, digits] of [
    ['123 456 782 00010', '12345678200010'],
    ['SIRET : 123.456.782-00010', '12345678200010'],
    ['123\u202f456\u00a0782', '123456782'],
  ]) {
    await owner.call('save_shop_profile', { shopId, ...WHOLE, registrationNumber });
    expect((await owner.call('get_shop_profile', { shopId })).registrationNumber).toBe(digits);
  }
});

test('a refused profile names its field and changes nothing', async ({
  world,
  shop: { owner, id: shopId },
}) => {
  const rival = await openShop(world);
  for (const [field, value, rule] of [
    ['name', ' ', 'required'],
    ['pin', { lat: 40.4, lng: -3.7 }, 'outside_france'],
    ['phone', '04 65', 'phone'],
    ['registrationNumber', '123 456 782 0001', 'registration_number'],
    ['registrationNumber', '123 456 728 00010', 'check_digit'],
    ['legalName', '', 'required'],
    ['photoUrl', await uploadPhoto(rival.owner, { shopId: rival.id }), 'invalid'],
  ] as const) {
    await expect(owner.call('save_shop_profile', { shopId, ...WHOLE, [field]: value })).rejects.toMatchObject(
      {
        details: { fields: { [field]: { rule } } },
      },
    );
  }
  expect((await owner.call('get_shop_profile', { shopId })).name).toBe('Maison Vernay');
});

test('staff pause new orders, finish those placed, and edit no setting', async ({
  world,
  shop,
  customer,
}) => {
  const shopId = shop.id;
  const staff = await hireStaff(world, shop);
  const order = await placeOrder(customer, shop);
  expect(await codeOf(customer.call('pause_shop', { shopId, paused: true }))).toBe('not_allowed');
  expect(await codeOf(customer.call('get_shop_standing', { shopId }))).toBe('not_allowed');
  expect(await codeOf(staff.call('save_shop_profile', { shopId, ...WHOLE }))).toBe('not_allowed');

  await staff.call('pause_shop', { shopId, paused: true });
  expect(await codeOf(placeOrder(customer, shop))).toBe('shop_paused');
  expect(await codeOf(sendRequest(customer, shop))).toBe('shop_paused');
  expect((await makeReady(shop, order)).state).toBe('ready');

  await shop.owner.call('pause_shop', { shopId, paused: false });
  expect(await codeOf(placeOrder(customer, shop))).toBe('ok');
});
