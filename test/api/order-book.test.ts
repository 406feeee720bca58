import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { rowsNaming } from '../access/tables.ts';
import { codeOf, test } from '../support/api-test.ts';
import { fromCatalog, kept, takeOrder, telephoneOrder } from '../support/order-book.ts';
import { about, atCounter, freeSlots, grams, pieces, placeOrder, weightsOf } from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';

test('a telephone order is due at the till, and leaves nothing in the books', async ({ world, shop }) => {
  const order = await takeOrder(shop, {
    lines: [fromCatalog(grams(shop.beef, 375)), { source: 'free', label: 'Rôti pour 6' }],
  });
  expect(order).toMatchObject({
    stage: 'booked',
    customerKind: 'contact',
    customerName: 'Mme D’Arcy',
    codeRule: 'none',
    seen: true,
    halfDay: 'morning',
    slotStart: { date: '2027-01-16', time: '09:00' },
    payment: { method: 'till', status: 'due_at_till', tillCents: 1125, tillIsEstimate: true },
  });
  await world.pass(30 * DAY);
  const ready = await shop.owner.call('finalize_order', {
    ...weightsOf(order, 400, 'unavailable'),
    markReady: true,
  });
  expect(ready).toMatchObject({ stage: 'ready', payment: { tillCents: 1200, tillIsEstimate: false } });
  expect((await shop.owner.call('collect_order', about(order))).state).toBe('collected');

  const tables = new Set((await rowsNaming(world, [order.id])).map((row) => row.split(' ')[0]));
  expect(tables).toEqual(
    new Set(['orders', 'order_lines', 'order_events', 'order_amendments', 'slot_bookings']),
  );
  expect(await codeOf(shop.owner.call('list_messages', { orderId: order.id, side: 'shop' }))).toBe(
    'not_allowed',
  );
});

test('it counts against slots, which never stop staff', async ({ world, customer }) => {
  const shop = await openShop(world, { capacity: 1, paused: true });
  await world.sql(`update products set visible = false, sold_out_on = '2027-01-16' where id = $1`, [
    shop.beef,
  ]);
  for (const time of ['09:10', '09:00', 'morning', 'afternoon']) await takeOrder(shop, { time });
  const { slots } = await shop.owner.call('get_day_load', { shopId: shop.id, date: '2027-01-16' });
  expect(slots.filter(({ taken }) => taken).map(({ time, taken }) => `${time} ${taken}`)).toEqual([
    '09:00 2',
    '09:30 1',
    '15:30 1',
  ]);
  expect(await freeSlots(customer, shop)).not.toContain('2027-01-16T08:30:00.000Z');
  const on = (date) => codeOf(takeOrder(shop, { date }));
  expect(await Promise.all(['2027-01-11', '2028-01-12', '2028-01-14'].map(on))).toEqual([
    'invalid_input',
    'ok',
    'invalid_input',
  ]);
});

test('one draft makes one order, which can be changed until it is handed over', async ({ shop }) => {
  const draft = telephoneOrder(shop);
  const [order, again] = await Promise.all([1, 2].map(() => shop.owner.call('take_order', draft)));
  expect(again).toEqual(order);
  await shop.owner.call('finalize_order', { ...weightsOf(order, 520), markReady: true });

  const change = {
    ...draft,
    ...about(order),
    time: '11:00',
    lines: [kept(order.lines[0]), fromCatalog(pieces(shop.wine, 2))],
  };
  const changed = await shop.owner.call('change_taken_order', change);
  expect(changed).toMatchObject({
    halfDay: null,
    lines: [{ finalGrams: 520 }, { qty: 2 }],
    payment: { tillCents: 3860 },
  });
  expect(await shop.owner.call('change_taken_order', change)).toEqual(changed);
  expect(await shop.owner.call('take_order', draft)).toEqual(changed);
  expect(await codeOf(shop.owner.call('change_taken_order', { ...change, time: '12:00' }))).toBe(
    'order_changed',
  );

  await shop.owner.call('collect_order', about(order));
  expect(await codeOf(shop.owner.call('change_taken_order', { ...change, ...about(changed) }))).toBe(
    'order_changed',
  );
});

test('a ready order that gains a line is to be prepared again', async ({ shop }) => {
  const draft = telephoneOrder(shop);
  const order = await shop.owner.call('mark_ready', about(await shop.owner.call('take_order', draft)));
  const moved = await shop.owner.call('change_taken_order', {
    ...draft,
    ...about(order),
    time: '11:00',
    lines: [kept(order.lines[0])],
  });
  const grown = await shop.owner.call('change_taken_order', {
    ...draft,
    ...about(moved),
    lines: [kept(order.lines[0], 900)],
  });
  expect([moved.stage, grown.stage]).toEqual(['ready', 'weighing']);
});

test('a contact is found by letters or digits, in their own shop, until erased on request or by time', async ({
  world,
  shop,
}) => {
  const order = await takeOrder(shop);
  const find = async (query, { id, owner } = shop) =>
    (await owner.call('find_contacts', { shopId: id, query })).contacts;
  for (const query of ['darcy', "D'ARC mme", '0639', '12 34', '+33 6 39'])
    expect(await find(query), query).toMatchObject([
      { id: order.contactId, lastOrder: { lines: [{ label: 'Bavette' }] } },
    ]);
  expect([await find('%'), await find('martin'), await find('darcy', await openShop(world))]).toEqual([
    [],
    [],
    [],
  ]);

  const erase = () =>
    codeOf(shop.owner.call('erase_contact', { shopId: shop.id, contactId: order.contactId }));
  expect(await erase()).toBe('account_has_open_orders');
  await shop.owner.call('collect_order', about(order));
  expect(await erase()).toBe('ok');
  expect(await atCounter(shop, order)).toMatchObject({
    customerName: null,
    customerPhone: null,
    teamNote: null,
    estimateCents: 1500,
  });

  await shop.owner.call('collect_order', about(await takeOrder(shop)));
  const contacts = () => world.sql('select from contacts where shop_id = $1', [shop.id]);
  await world.pass(1095 * DAY);
  expect(await contacts()).toHaveLength(1);
  await world.pass(2 * DAY);
  expect(await contacts()).toEqual([]);
});

test('“all seen” clears the bell too, and leaves an order that has changed since it was shown', async ({
  shop,
  customer,
}) => {
  const orders = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  await customer.call('edit_order', { ...about(orders[1]), slotStart: (await freeSlots(customer, shop))[3] });
  await shop.owner.call('mark_all_seen', { shopId: shop.id, orders: orders.map(about) });
  expect(await Promise.all(orders.map((order) => atCounter(shop, order)))).toMatchObject([
    { seen: true },
    { seen: false },
  ]);
  expect((await shop.owner.call('list_unread_notifications', {})).notifications).toMatchObject([
    { event: 'order_edited', orderNumber: 2 },
    { event: 'new_order', orderNumber: 2 },
  ]);
});
