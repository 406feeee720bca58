import { expect, test } from 'vitest';
import { warningOfPickup } from './pickup-warnings.ts';

const now = { date: '2027-01-12', time: '13:30' };
const slots = [
  { time: '09:00', end: '09:30', capacity: 2, taken: 2 },
  { time: '09:30', end: '10:00', capacity: 2, taken: 1 },
  { time: '16:00', end: '16:30', capacity: 2, taken: 3 },
];

test.each([
  ['2027-01-13', '09:15', 'slot_full'],
  ['2027-01-13', '09:30', null],
  ['2027-01-13', '10:00', 'no_slot'],
  ['2027-01-13', 'morning', null],
  ['2027-01-13', 'afternoon', 'half_day_full'],
  ['2027-01-12', '09:30', 'past'],
  ['2027-01-12', 'morning', 'past'],
  ['2027-01-12', '', null],
  ['2027-01-11', '', 'past'],
])('%s at "%s" warns of %s', (date, time, warning) =>
  expect(warningOfPickup({ date, time }, now, { isClosed: false, slots })).toBe(warning),
);

test('a closed day is said before any time is given, and a shop without slots is not warned of them', () => {
  const date = '2027-01-13';
  expect(warningOfPickup({ date, time: '' }, now, { isClosed: true, slots: [] })).toBe('closed');
  expect(warningOfPickup({ date, time: '09:00' }, now, { isClosed: false, slots: [] })).toBeNull();
});
