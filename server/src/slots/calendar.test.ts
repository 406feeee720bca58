import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../platform/time/durations.ts';
import { bookableSlots, isFull, slotsOn } from './calendar.ts';

const everyDay = (...periods) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => periods.map((period) => ({ weekday, ...period })));
const schedule = {
  hours: everyDay({ start: '09:00', end: '12:30' }, { start: '15:30', end: '19:00' }),
  templates: everyDay({ start: '09:00', end: '19:00', lengthMin: 30, capacity: 2 }),
  closedDates: ['2027-01-14'],
  specialDays: [],
};

test('a lunch break leaves 14 slots, none at 12:30', () => {
  const times = [...slotsOn('2027-01-12', schedule)].map((slot) => slot.moment.time);
  expect(times).toHaveLength(14);
  expect(times).not.toContain('12:30');
});

test('09:00 stays 09:00 across the change of clocks', () => {
  const firstOn = (date) => [...slotsOn(date, schedule)][0].moment;
  expect(firstOn('2027-03-27')).toMatchObject({ at: '2027-03-27T08:00:00.000Z', time: '09:00' });
  expect(firstOn('2027-03-28')).toMatchObject({ at: '2027-03-28T07:00:00.000Z', time: '09:00' });
});

test('booking runs from exactly 2 hours to exactly 7 days ahead, closed dates apart', () => {
  const startsAt = (now) => [...bookableSlots(schedule, new Date(now))].map((slot) => slot.moment.at);
  const starts = startsAt('2027-01-12T08:00:00.000Z');
  expect([starts[0], starts.at(-1)]).toEqual(['2027-01-12T10:00:00.000Z', '2027-01-19T08:00:00.000Z']);
  expect(starts.filter((start) => start.startsWith('2027-01-14'))).toEqual([]);
  expect(startsAt('2027-01-12T08:00:00.001Z')[0]).toBe('2027-01-12T10:30:00.000Z');
});

test('bookings from a finer template count against the slot that holds them', () => {
  const [first, second] = slotsOn('2027-01-12', schedule);
  const taken = ['08:00', '08:15'].map((time) => ({ slotStart: `2027-01-12T${time}:00Z`, places: 1 }));
  expect([isFull(first, taken), isFull(second, taken)]).toEqual([true, false]);
});

test('any schedule gives distinct slots, inside its hours and the window, at the time that Paris shows', () => {
  const wallClock = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Paris',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const timeOf = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const period = fc
    .uniqueArray(fc.integer({ min: 0, max: 287 }), { minLength: 2, maxLength: 2 })
    .map((ends) => ({ start: timeOf(5 * Math.min(...ends)), end: timeOf(5 * Math.max(...ends)) }));
  const nearClockChange = fc
    .tuple(fc.constantFrom('2027-03-21', '2027-10-24', '2028-02-25'), fc.integer({ min: 0, max: 8 * DAY }))
    .map(([date, offset]) => new Date(Date.parse(date) + offset));

  fc.assert(
    fc.property(
      period,
      period,
      fc.constantFrom(15, 30),
      nearClockChange,
      (open, template, lengthMin, now) => {
        const any = {
          hours: everyDay(open),
          templates: everyDay({ ...template, lengthMin, capacity: 1 }),
          closedDates: [],
          specialDays: [],
        };
        let previousEnd = +now + 2 * HOUR;
        for (const { start, end, moment } of bookableSlots(any, now)) {
          expect(+start).toBeGreaterThanOrEqual(previousEnd);
          expect(+start).toBeLessThanOrEqual(+now + 7 * DAY);
          expect(`${moment.date} ${moment.time}`).toBe(wallClock.format(start));
          const endTime = timeOf(Date.parse(`1970-01-01T${moment.time}Z`) / 60_000 + lengthMin);
          expect(moment.time >= open.start && endTime <= open.end).toBe(true);
          previousEnd = +end;
        }
      },
    ),
    { seed: 2027, numRuns: 200 },
  );
});
