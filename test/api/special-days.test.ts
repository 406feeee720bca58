import { describeConditions } from '@butcher/core/locales/common/catalog';
import { itemsOf } from '@butcher/core/rules/items';
import { addSampleShops } from '@butcher/dev/samples/shops';
import { addSampleSpecialDays } from '@butcher/dev/samples/special-days';
import { openDatabase } from '@butcher/server/platform/db/database';
import { onTestFinished, expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { takeOrder } from '../support/order-book.ts';
import { about, grams, orderOf, pieces, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';
import { book, FEAST_SLOT, feastOf, planFeast, saveCard, specialDay } from '../support/special-days.ts';
import { startWorld } from '../support/world.ts';

const slotsOf = (person, shop, order?) => person.call('list_slots', { shopId: shop.id, orderId: order?.id });
const pageOf = (person, shop) => person.call('get_shop', { qrSlug: shop.qrSlug });

test('special days have their own hours and capacity, even on a day of rest', async ({ shop, customer }) => {
  await shop.owner.call('save_opening_hours', { shopId: shop.id, hours: [] });
  await planFeast(shop, { days: [specialDay('2027-02-15', { start: '07:00', end: '08:00', capacity: 1 })] });
  const slotStart = '2027-02-15T06:00:00.000Z';
  await book(customer, shop, { slotStart });
  expect((await slotsOf(customer, shop)).specialDays).toMatchObject([
    {
      name: 'Carnaval',
      days: [
        {
          slots: [
            { time: '07:00', full: true },
            { time: '07:30', full: false },
          ],
        },
      ],
    },
  ]);
  expect(await codeOf(book(customer, shop, { slotStart }))).toBe('slot_full');
  expect(await codeOf(book(customer, shop))).toBe('slot_unavailable');
  expect((await customer.call('list_shops', {})).usualShops).toMatchObject([
    {
      nextSlot: { date: '2027-02-15', time: '07:30' },
      announcements: [{ name: 'Carnaval', dates: ['2027-02-15'], orderUntil: '2027-02-12' }],
    },
  ]);
});

test('they are booked from the day chosen until midnight of the cut-off', async ({
  world,
  shop,
  customer,
}) => {
  await planFeast(shop, { ordering: { from: '2027-01-13', until: '2027-01-20' } });
  const outcomeAt = async (instant) => {
    world.clock.set(instant);
    const offered = (await slotsOf(customer, shop)).specialDays.length;
    return [
      (await pageOf(customer, shop)).shop.announcements.length,
      offered,
      await codeOf(book(customer, shop)),
    ];
  };
  expect(await outcomeAt('2027-01-12T22:58:00Z')).toEqual([0, 0, 'slot_unavailable']);
  expect(await outcomeAt('2027-01-12T23:00:00Z')).toEqual([1, 1, 'ok']);
  expect(await outcomeAt('2027-01-20T22:58:00Z')).toEqual([1, 1, 'ok']);
  expect(await outcomeAt('2027-01-20T23:00:00Z')).toEqual([1, 0, 'slot_unavailable']);
  world.clock.set('2027-02-14T09:00:00Z');
  expect(await codeOf(placeOrder(customer, shop, { slotStart: FEAST_SLOT }))).toBe('slot_unavailable');
});

test('after the cut-off, the page and the slots say so, and tempt nobody with what is left', async ({
  world,
  shop,
  customer,
}) => {
  const limits = [{ itemId: shop.chicken, measure: 'pieces', quantity: 8 }];
  await planFeast(shop, { onlyItemIds: [shop.chicken], limits });
  const marks = async () =>
    describeConditions(
      itemsOf(await pageOf(customer, shop)).find(({ id }) => id === shop.chicken)!,
      'en',
    );
  expect(await marks()).toEqual(['Only for Carnaval', 'Only 8\u00a0pieces left']);
  expect((await slotsOf(customer, shop)).closedSpecialDays).toEqual([]);

  world.clock.set('2027-02-13T09:00:00Z');
  expect(await marks()).toEqual(['Online orders closed for Carnaval']);
  expect((await slotsOf(customer, shop)).closedSpecialDays).toMatchObject([{ name: 'Carnaval' }]);
});

test('an ordinary date can have other hours, within the usual week', async ({ shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const days = [specialDay('2027-01-12', { start: '14:00', end: '15:00' }), specialDay('2027-02-16')];
  const { stranded } = await planFeast(shop, { days, ordering: null });
  expect(stranded).toMatchObject([{ orderId: order.id, reason: 'no_slot' }]);
  expect((await pageOf(customer, shop)).shop).toMatchObject({
    todayHours: [{ weekday: 2, start: '14:00', end: '15:00' }],
    announcements: [],
  });
  expect((await slotsOf(customer, shop)).days[0].slots.map(({ time }) => time)).toEqual(['14:00', '14:30']);
  expect(await codeOf(book(customer, shop))).toBe('slot_unavailable');
});

test('a closure closes a special day too', async ({ shop, customer }) => {
  await planFeast(shop);
  await shop.owner.call('close_dates', { shopId: shop.id, from: '2027-02-16', to: '2027-02-16' });
  expect((await pageOf(customer, shop)).shop.announcements).toMatchObject([{ dates: ['2027-02-15'] }]);
  expect(await codeOf(book(customer, shop))).toBe('slot_unavailable');
});

test('products are kept for them or left out of them', async ({ world, shop, customer }) => {
  await planFeast(shop, { onlyItemIds: [shop.chicken], leftOutItemIds: [shop.beef] });
  const lines = [pieces(shop.chicken, 1)];
  expect(await codeOf(placeOrder(customer, shop, { lines }))).toBe('item_not_that_day');
  expect(await codeOf(book(customer, shop, { lines: [grams(shop.beef, 500)] }))).toBe('item_not_that_day');
  const order = await book(customer, shop, { lines });
  const move = { ...about(order), slotStart: '2027-01-18T09:00:00.000Z' };
  expect(await codeOf(customer.call('edit_order', move))).toBe('item_not_that_day');

  const isListed = async () =>
    (await pageOf(world.visitor, shop)).products.some(({ id }) => id === shop.chicken);
  expect(await isListed()).toBe(true);
  world.clock.set('2027-02-17T09:00:00Z');
  expect(await isListed()).toBe(false);
});

test('a request that was made in time is paid after the cut-off', async ({ world, shop, customer }) => {
  await planFeast(shop, { ordering: { from: '2027-01-10', until: '2027-01-12' } });
  const request = await sendRequest(customer, shop, FEAST_SLOT);
  world.clock.set('2027-01-14T09:00:00Z');
  const proposal = await propose(shop, request);
  await customer.call('accept_proposal', { ...about(proposal), estimateCents: 4200 });
  expect((await slotsOf(customer, shop)).specialDays).toEqual([]);
  expect((await slotsOf(customer, shop, request)).specialDays).toHaveLength(1);
  const payment = await saveCard(customer, shop, 4830);
  expect(orderOf(await customer.call('pay_order', { orderId: request.id, payment }))).toMatchObject({
    state: 'booked',
    pickupCode: expect.stringMatching(/^\d{6}$/),
    payment: { lateHold: { amountCents: 4830 } },
  });
});

test('staff book them after the cut-off, and only a closure strands their orders', async ({ world }) => {
  const shop = await openShop(world, { capacity: 1 });
  await planFeast(shop, { ordering: { from: '2027-01-01', until: '2027-01-02' } });
  for (const time of ['08:00', '20:00']) await takeOrder(shop, { date: '2027-02-16', time });
  for (const time of ['09:00', '09:00']) await takeOrder(shop, { time });
  const { slots } = await shop.owner.call('get_day_load', { shopId: shop.id, date: '2027-02-16' });
  expect(slots[0]).toMatchObject({ time: '08:00', capacity: 500, taken: 1 });
  expect((await shop.owner.call('get_schedule', { shopId: shop.id })).stranded).toEqual([]);
  const closure = { shopId: shop.id, from: '2027-01-16', to: '2027-01-16' };
  expect((await shop.owner.call('close_dates', closure)).stranded).toMatchObject([
    { reason: 'closed' },
    { reason: 'closed' },
  ]);
});

test('a plan is saved once, never over a colleague’s, and refused if it cannot work', async ({ shop }) => {
  const feast = feastOf(shop);
  const save = (input) => shop.owner.call('save_special_days', input);
  await save(feast);
  const renamed = { ...feast, version: 1, plan: { ...feast.plan, name: 'Mardi gras' } };
  await save(renamed);
  expect((await save(renamed)).specialDays).toMatchObject([{ name: 'Mardi gras', version: 2 }]);
  expect(await codeOf(save({ ...feast, version: 1 }))).toBe('changed_elsewhere');

  const problemsOf = (plan) => planFeast(shop, plan).catch(({ details }) => details.fields);
  const days = [specialDay('2027-06-01')];
  expect(await problemsOf({})).toEqual({ 'plan.days': { rule: 'duplicate' } });
  expect(await problemsOf({ days: [specialDay('2027-01-11')], ordering: null })).toEqual({
    'plan.days': { rule: 'date' },
  });
  for (const ordering of [
    { from: '2027-01-31', until: '2027-05-30' },
    { from: '2027-05-01', until: '2027-06-02' },
  ])
    expect(await problemsOf({ days, ordering })).toEqual({ 'plan.ordering': { rule: 'invalid' } });
  expect(await codeOf(planFeast(shop, { days, ordering: { from: '2027-02-01', until: '2027-06-01' } }))).toBe(
    'ok',
  );
});

test('a sample shop has special days a month from whenever it is started', async () => {
  const world = await startWorld();
  const db = openDatabase(world.settings, world.clock);
  onTestFinished(() => db.close().then(world.stop));
  await db.asDatabaseOwner().transaction(addSampleShops);
  async function startOn(today) {
    world.clock.set(`${today}T09:00:00Z`);
    await db.asDatabaseOwner().transaction((tx) => addSampleSpecialDays(tx, today));
    const { shop, stocks } = await pageOf(world.visitor, { qrSlug: 'maison-vernay' });
    return [shop.announcements.map(({ dates }) => dates[0]), stocks.map(({ left }) => left)];
  }
  expect(await startOn('2027-01-12')).toEqual([['2027-02-11'], [8]]);
  expect(await startOn('2027-01-13')).toEqual([['2027-02-11'], [8]]);
  expect(await startOn('2027-06-01')).toEqual([['2027-07-01'], [8]]);
});
