import type { ShopSchedule } from '@butcher/core/contract/schedule';
import type { Ordering, SpecialDay, SpecialDays, SpecialDaysPlan } from '@butcher/core/contract/special-days';
import { addDays, weekdayOf } from '@butcher/core/rules/dates';
import { SPECIAL_LIMITS } from '@butcher/core/rules/special-days';
import { periodsOn, usualPace, withPace, type Period } from '../periods';

const USUAL_DAYS_OF_NOTICE = 3;
const A_MORNING = { weekday: 0, start: '08:00', end: '13:00' };

/** Special days as they are being edited. An end of `ordering` that was not chosen follows the dates. */
export type Draft = Omit<SpecialDaysPlan, 'ordering'> & { ordering: Partial<Ordering> | null };

const BLANK: Draft = { name: '', days: [], ordering: {}, onlyItemIds: [], leftOutItemIds: [], limits: [] };

export const isPast = ({ days }: SpecialDays, today: string): boolean =>
  days.every(({ date }) => date < today);

const yearAfter = (date: string): string =>
  `${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('-02-29', '-02-28')}`;

/** Past ones are copied to the next year in which they lie ahead. */
export function draftOf(stored: SpecialDays | undefined, today: string): Draft {
  if (!stored || !isPast(stored, today)) return stored ?? BLANK;
  const { days, ordering } = stored;
  return draftOf(
    {
      ...stored,
      days: days.map((day) => ({ ...day, date: yearAfter(day.date) })),
      ordering: ordering && { from: yearAfter(ordering.from), until: yearAfter(ordering.until) },
    },
    today,
  );
}

const later = (one: string, other: string): string => (one > other ? one : other);

export function orderingOf({ days, ordering }: Draft, today: string): Ordering | null {
  const [first, last] = [days[0], days.at(-1)];
  if (!ordering || !first || !last) return null;
  const { from = later(today, addDays(last.date, -SPECIAL_LIMITS.daysAhead)) } = ordering;
  return { from, until: ordering.until ?? later(from, addDays(first.date, -USUAL_DAYS_OF_NOTICE)) };
}

export const periodsOfDay = ({ date, periods }: SpecialDay): Period[] =>
  periods.map((period) => ({ ...period, weekday: weekdayOf(date) }));

/** A new date starts with its usual hours or, on a day of rest, with those of another day. */
export function withDate(days: SpecialDay[], date: string, { hours, templates }: ShopSchedule): SpecialDay[] {
  const usual = [weekdayOf(date), hours.at(-1)?.weekday ?? 0]
    .map((weekday) => periodsOn(weekday, hours))
    .find(({ length }) => length > 0);
  const periods = withPace(usual ?? [A_MORNING], usualPace(templates));
  return [...days, { date, periods }].sort((a, b) => a.date.localeCompare(b.date));
}
