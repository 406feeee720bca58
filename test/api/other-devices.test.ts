import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { cutOff } from '../support/interference.ts';
import { finalize, paySupplement, placeOrder } from '../support/ordering.ts';
import { hireStaff } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

const without = (week, weekday, start) =>
  week.filter((each) => each.weekday !== weekday || each.start !== start);

for (const [operation, part] of [
  ['save_opening_hours', 'hours'],
  ['save_slot_templates', 'templates'],
]) {
  test(`${part} saved from an old copy are merged by day, or refused`, async ({
    shop: { id: shopId, owner },
  }) => {
    const { [part]: seen } = await owner.call('get_schedule', { shopId });
    const save = (week) => owner.call(operation, { shopId, [part]: week, seen });
    await Promise.all([save(without(seen, 6, '15:30')), save(without(seen, 0, '09:00'))]);
    expect(await codeOf(save(without(seen, 6, '09:00')))).toBe('changed_elsewhere');

    const repeated = await save(without(seen, 6, '15:30'));
    expect(new Set(repeated[part])).toEqual(new Set(without(without(seen, 6, '15:30'), 0, '09:00')));
  });
}

test('a profile saved from an old copy is merged by field, or refused', async ({
  shop: { id: shopId, owner },
}) => {
  const seen = await owner.call('get_shop_profile', { shopId });
  const save = (edit) => owner.call('save_shop_profile', { shopId, ...seen, ...edit, seen });
  const pin = { lat: 45.7, lng: 4.8 };
  await Promise.all([save({ name: 'Vernay et Fille' }), save({ pin })]);
  expect(await codeOf(save({ name: 'Chez Hélène' }))).toBe('changed_elsewhere');
  expect(await owner.call('get_shop_profile', { shopId })).toEqual({ ...seen, name: 'Vernay et Fille', pin });
});

test('hours saved from an old copy are merged by weekday, or refused', async ({
  shop: { owner, id: shopId },
}) => {
  const { hours: seen } = await owner.call('get_schedule', { shopId });
  const openOnly = (weekday, end) =>
    owner.call('save_opening_hours', {
      shopId,
      seen,
      hours: [...seen.filter((period) => period.weekday !== weekday), { weekday, start: '08:00', end }],
    });
  await openOnly(6, '12:00');
  const { hours } = await openOnly(0, '11:00');
  expect(hours.filter(({ weekday }) => weekday === 0 || weekday === 6)).toEqual([
    { weekday: 0, start: '08:00', end: '11:00' },
    { weekday: 6, start: '08:00', end: '12:00' },
  ]);
  await expect(openOnly(6, '19:00')).rejects.toMatchObject({ code: 'changed_elsewhere' });
});

test('details saved from an old copy are merged by field, or refused', async ({ customer }) => {
  const seen = { displayName: 'Odette Martin', phone: '' };
  const save = (edit) => customer.call('update_account', { ...seen, ...edit, seen });
  await save({ phone: '06 12 34 56 78' });
  expect(await save({ displayName: 'Odette' })).toMatchObject({
    displayName: 'Odette',
    phone: '06 12 34 56 78',
  });
  expect(await codeOf(save({ phone: '06 98 76 54 32' }))).toBe('changed_elsewhere');
});

test('the team alone hears of a closure and of notifications being read', async ({
  world,
  shop,
  customer,
}) => {
  await placeOrder(customer, shop);
  const [colleague, stranger] = [
    await listenAs(world, await hireStaff(world, shop)),
    await listenAs(world, customer),
  ];
  const { today } = await shop.owner.call('get_schedule', { shopId: shop.id });
  await shop.owner.call('close_dates', { shopId: shop.id, from: today, to: today });
  await shop.owner.call('mark_notifications_read', {});
  await customer.call('set_language', { language: 'fr' });
  await expect.poll(() => stranger.events).toEqual([{ type: 'account_changed' }]);
  await expect
    .poll(() => colleague.events.slice(-2))
    .toEqual([{ type: 'shop_changed', shopId: shop.id }, { type: 'notifications_read' }]);
});

test('the counter hears of a supplement that the bank has not answered', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 800);
  const counter = await listenAs(world, shop.owner);
  cutOff(world.gateway, 'sale');
  cutOff(world.gateway, 'lookup');
  expect(await codeOf(paySupplement(customer, order))).toBe('payment_unconfirmed');
  await expect.poll(() => counter.events).toContainEqual({ type: 'order_changed', orderId: order.id });
});

test('a conversation takes one line under the bell, and is read as one', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  for (const text of ['Bonjour', 'Sans os', 'Merci']) await chatOf(customer, order).send(text);
  const list = async (name) => (await shop.owner.call(name, {})).notifications;
  const listed = await list('list_notifications');
  expect(listed).toMatchObject([{ event: 'new_message' }, { event: 'new_order' }]);

  await shop.owner.call('mark_notifications_read', { upTo: listed[1].id });
  expect(await list('list_unread_notifications')).toEqual([listed[0]]);
  await shop.owner.call('mark_notifications_read', { ids: [listed[0].id] });
  expect(
    await world.sql('select from notifications where inbox_id = $1 and read_at is null', [shop.id]),
  ).toEqual([]);
});

test('a session in use never ends, nor does its cookie', async ({ world, customer }) => {
  for (let visit = 0; visit < 5; visit++) {
    world.clock.advance(80 * DAY);
    const { cookies } = await world.server.http.inject({
      method: 'POST',
      url: '/api/get_account',
      payload: {},
      headers: { cookie: `session=${customer.token}`, origin: world.url },
    });
    expect(cookies).toMatchObject([{ value: customer.token, maxAge: 90 * 86_400 }]);
  }
  expect(await codeOf(customer.call('list_orders', {}))).toBe('ok');
  world.clock.advance(90 * DAY);
  for (const name of ['get_account', 'list_orders'])
    expect(await codeOf(customer.call(name, {}))).toBe('signed_out');
});
