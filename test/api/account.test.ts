import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { atCounter, enterCard, placeOrder, prepareCheckout } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';

test('the shop sees a new name and phone, and a blank phone removes it', async ({ shop, customer }) => {
  const order = await placeOrder(customer, shop);
  await customer.call('update_account', { displayName: '  Odette   Durand ', phone: '06.12.34.56.78' });
  expect(await atCounter(shop, order)).toMatchObject({
    customerName: 'Odette Durand',
    customerPhone: '06.12.34.56.78',
  });
  expect(
    await customer.call('update_account', { displayName: 'Odette', phone: ' ', role: 'butcher' }),
  ).toMatchObject({ phone: null, role: 'customer' });
});

test('a missing name and an odd phone are each named, and nothing is saved', async ({ customer }) => {
  await expect(customer.call('update_account', { displayName: ' ', phone: '12' })).rejects.toMatchObject({
    details: { fields: { displayName: { rule: 'required' }, phone: { rule: 'phone' } } },
  });
  expect((await customer.call('get_account', {})).displayName).toBe('Odette Martin');
});

test('the card page follows the language last set', async ({ shop, customer }) => {
  await customer.call('set_language', { language: 'fr' });
  const { url } = await customer.call('open_payment_session', {
    shopId: shop.id,
    amountCents: 1725,
    kind: 'hold',
  });
  expect(await (await fetch(url)).text()).toContain('lang="fr"');
});

test('a decline is in the language of the screen that asked for the card, and the account keeps its own', async ({
  shop,
  customer,
}) => {
  const checkout = await prepareCheckout(customer, shop);
  const payment = await enterCard(customer, shop, 1725, { card: 'decline', language: 'fr' });
  await expect(customer.call('create_order', { ...checkout, payment })).rejects.toMatchObject({
    details: { providerMessage: expect.stringContaining('Votre carte a été refusée') },
  });
  expect((await customer.call('get_account', {})).language).toBe('en');
});

test('a passkey is listed and removed by its owner alone', async ({ world, customer }) => {
  await world.sql(
    `insert into passkeys (id, profile_id, public_key, counter, created_at) values ('key', $1, '', 0, '2027-01-11T23:30Z')`,
    [customer.id],
  );
  const stranger = await signUp(world);
  await stranger.call('remove_passkey', { passkeyId: 'key' });
  expect((await stranger.call('list_passkeys', {})).passkeys).toEqual([]);
  expect((await customer.call('list_passkeys', {})).passkeys).toMatchObject([
    { id: 'key', createdAt: { date: '2027-01-12', time: '00:30' }, lastUsedAt: null },
  ]);

  await customer.call('remove_passkey', { passkeyId: 'key' });
  expect((await customer.call('list_passkeys', {})).passkeys).toEqual([]);
});
