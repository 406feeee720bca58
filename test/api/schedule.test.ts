import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { about, placeOrder } from '../support/ordering.ts';
import { hireStaff } from '../support/shops.ts';

const WEDNESDAY = '2027-01-13';
const morning = { weekday: 3, start: '09:00', end: '12:30' };
const afternoon = { weekday: 3, start: '15:30', end: '19:00' };
const paced = (period, capacity = 5, lengthMin = 30) => ({ ...period, lengthMin, capacity });
const reasonsOf = ({ stranded }) => stranded.map(({ number, reason }) => [number, reason]);

async function timesOn(date, customer, shop) {
  const { days } = await customer.call('list_slots', { shopId: shop.id });
  return days.find((day) => day.date === date).slots.map(({ time }) => time);
}

test('hours are stored sorted, and customers get the template’s slots inside them', async ({
  shop,
  customer,
}) => {
  const shopId = shop.id;
  const monday = { ...morning, weekday: 1 };
  const { hours } = await shop.owner.call('save_opening_hours', {
    shopId,
    hours: [afternoon, morning, monday],
  });
  expect(hours).toEqual([monday, morning, afternoon]);

  const templates = [paced({ weekday: 3, start: '12:00', end: '16:00' }, 2, 15)];
  expect(await shop.owner.call('save_slot_templates', { shopId, templates })).toMatchObject({
    templates,
    slotCounts: [0, 0, 0, 4, 0, 0, 0],
  });
  expect(await timesOn(WEDNESDAY, customer, shop)).toEqual(['12:00', '12:15', '15:30', '15:45']);
});

test('periods may touch, but not overlap or run backwards', async ({ shop: { owner, id: shopId } }) => {
  const save = (...templates) => owner.call('save_slot_templates', { shopId, templates });
  for (const [second, field, rule] of [
    [{ start: '12:00' }, 'start', 'overlap'],
    [morning, 'start', 'overlap'],
    [{ end: '07:00' }, 'end', 'ends_before_start'],
    [{ end: '24:00' }, 'end', 'time'],
    [{ capacity: 0 }, 'capacity', 'min_value'],
    [{ lengthMin: 20 }, 'lengthMin', 'invalid'],
  ] as const) {
    await expect(save(paced(morning), { ...paced(afternoon), ...second })).rejects.toMatchObject({
      details: { fields: { [`templates.1.${field}`]: { rule } } },
    });
  }
  expect((await owner.call('get_schedule', { shopId })).templates).toHaveLength(14);
  expect((await save(paced(morning), paced({ ...afternoon, start: '12:30' }))).templates).toHaveLength(2);
});

test('of templates saved at once, one wins whole', async ({ shop: { owner, id: shopId } }) => {
  const weeks = ['09:00', '09:00', '10:00'].map((start) => [paced({ ...morning, start })]);
  await Promise.all(weeks.map((templates) => owner.call('save_slot_templates', { shopId, templates })));
  expect(weeks).toContainEqual((await owner.call('get_schedule', { shopId })).templates);
});

test('bookings stand through every change, and the butcher is shown which', async ({ shop, customer }) => {
  const { owner, id: shopId } = shop;
  const book = (utc) => placeOrder(customer, shop, { slotStart: `${WEDNESDAY}T${utc}:00.000Z` });
  const orders = [await book('08:00'), await book('08:00'), await book('15:00')];
  await customer.call('cancel_order', { orderId: (await book('15:00')).id, side: 'customer' });

  const day = { shopId, from: WEDNESDAY, to: WEDNESDAY };
  const closed = await owner.call('close_dates', day);
  expect(reasonsOf(closed)).toEqual([1, 2, 3].map((number) => [number, 'closed']));
  expect(closed.stranded[0]).toMatchObject({ customerName: 'Odette Martin', slot: { time: '09:00' } });
  expect(await timesOn(WEDNESDAY, customer, shop)).toEqual([]);
  expect(reasonsOf(await owner.call('reopen_dates', day))).toEqual([]);

  expect(reasonsOf(await owner.call('save_opening_hours', { shopId, hours: [morning] }))).toEqual([
    [3, 'no_slot'],
  ]);
  expect(
    reasonsOf(await owner.call('save_slot_templates', { shopId, templates: [paced(morning, 1)] })),
  ).toEqual([
    [1, 'over_capacity'],
    [2, 'over_capacity'],
    [3, 'no_slot'],
  ]);
  for (const order of orders)
    expect(await customer.call('get_order', about(order))).toMatchObject({
      state: 'paid',
      version: order.version,
    });
});

test('closed dates join into ranges, from today to a year ahead', async ({
  world,
  shop: { owner, id: shopId },
}) => {
  const close = (from, to) => owner.call('close_dates', { shopId, from, to });
  await close('2027-01-12', '2027-01-14');
  await close('2027-07-26', '2027-08-08');
  await close('2027-08-05', '2027-08-22');
  world.clock.advance(DAY);
  expect(
    (await owner.call('reopen_dates', { shopId, from: '2027-08-14', to: '2027-08-14' })).closures,
  ).toEqual([
    { from: '2027-01-13', to: '2027-01-14' },
    { from: '2027-07-26', to: '2027-08-13' },
    { from: '2027-08-15', to: '2027-08-22' },
  ]);
  for (const [from, to] of [
    ['2027-01-12', '2027-01-20'],
    ['2027-03-02', '2027-03-01'],
    ['2027-02-30', '2027-03-05'],
    ['2027-03-01', '2999-01-01'],
  ])
    expect(await codeOf(close(from, to))).toBe('invalid_input');
});

test('staff read the schedule, and only the owner changes it', async ({ world, shop, customer }) => {
  const input = { shopId: shop.id, hours: [], templates: [], from: WEDNESDAY, to: WEDNESDAY };
  const staff = await hireStaff(world, shop);
  expect((await staff.call('get_schedule', input)).hours).toHaveLength(14);
  expect(await codeOf(customer.call('get_schedule', input))).toBe('not_allowed');
  for (const name of ['save_opening_hours', 'save_slot_templates', 'close_dates', 'reopen_dates'] as const)
    expect(await codeOf(staff.call(name, input))).toBe('not_allowed');
});
