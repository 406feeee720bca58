import type { Moment } from '@butcher/core/contract/fields';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import type { SlotTemplate } from '@butcher/core/contract/slots';
import type { Ordering, SpecialDays } from '@butcher/core/contract/special-days';
import { addDays, datesBetween, weekdayOf } from '@butcher/core/rules/dates';
import { LIMITS } from '@butcher/core/rules/limits';
import { sum } from '@butcher/core/rules/money';
import { HOURS_OF_NOTICE } from '@butcher/core/rules/proposals';
import { after, DAY, HOUR, MINUTE } from '../platform/time/durations.ts';
import { parisDate, parisInstant, parisMoment } from '../platform/time/paris.ts';

export const earliestSlot = (now: Date): Date => after(now, HOURS_OF_NOTICE * HOUR);
const latestSlot = (now: Date): Date => after(now, LIMITS.daysAhead * DAY);
export const bookingDates = (now: Date): string[] => datesBetween(parisDate(now), parisDate(latestSlot(now)));

export interface Schedule {
  hours: OpeningPeriod[];
  /** In order of start. */
  templates: SlotTemplate[];
  closedDates: string[];
  specialDays: Pick<SpecialDays, 'name' | 'days' | 'ordering'>[];
}

export interface CalendarSlot {
  start: Date;
  end: Date;
  moment: Moment;
  capacity: number;
}

export interface PlacesTaken {
  slotStart: string;
  places: number;
}

export const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const datesOf = ({ days }: Pick<SpecialDays, 'days'>): string[] => days.map(({ date }) => date);

/** The periods that hold on one date: none if it is closed, or else its own, or else the week's. */
function periodsOn<Period extends OpeningPeriod>(
  date: string,
  week: Period[],
  { closedDates, specialDays }: Omit<Schedule, 'templates'>,
): (Period | SlotTemplate)[] {
  if (closedDates.includes(date)) return [];
  const weekday = weekdayOf(date);
  const own = specialDays.flatMap(({ days }) => days).find((day) => day.date === date)?.periods;
  return (
    own?.map((period) => ({ ...period, weekday })) ?? week.filter((period) => period.weekday === weekday)
  );
}

export const hoursOn = (date: string, schedule: Omit<Schedule, 'templates'>): OpeningPeriod[] =>
  periodsOn(date, schedule.hours, schedule).map(({ weekday, start, end }) => ({ weekday, start, end }));

/** The slots of one day that lie wholly inside opening hours. */
export function* slotsOn(date: string, schedule: Schedule): Generator<CalendarSlot> {
  const hours = hoursOn(date, schedule);
  const isOpen = (from: number, to: number): boolean =>
    hours.some((open) => minutesOf(open.start) <= from && to <= minutesOf(open.end));

  for (const template of periodsOn(date, schedule.templates, schedule)) {
    const { lengthMin, capacity } = template;
    for (
      let from = minutesOf(template.start);
      from + lengthMin <= minutesOf(template.end);
      from += lengthMin
    ) {
      if (!isOpen(from, from + lengthMin)) continue;
      const start = parisInstant(date, from);
      const moment = parisMoment(start);
      // The hour that the clocks skip in March has no slots.
      if (minutesOf(moment.time) === from)
        yield { start, end: after(start, lengthMin * MINUTE), moment, capacity };
    }
  }
}

/** Any week from Sunday to Saturday in which the clocks do not change. */
const ORDINARY_WEEK = datesBetween('2023-01-01', '2023-01-07');

export const slotCountsOf = (schedule: Schedule): number[] =>
  ORDINARY_WEEK.map((date) => [...slotsOn(date, schedule)].length);

export const hasWeeklySlots = (schedule: Schedule): boolean =>
  slotCountsOf(schedule).some((count) => count > 0);

/** The day on which a shop opens again, if a closure takes its next usual day from `date` on. */
export function reopeningDate(schedule: Omit<Schedule, 'templates'>, date: string): string | null {
  const { closedDates } = schedule;
  const lastClosed = closedDates.at(-1) ?? '';
  if (lastClosed < date) return null;
  const usualDays = datesBetween(date, addDays(lastClosed, 7)).filter(
    (day) => hoursOn(day, { ...schedule, closedDates: [] }).length > 0,
  );
  const nextOpen = usualDays.find((day) => !closedDates.includes(day));
  return nextOpen === usualDays[0] ? null : (nextOpen ?? null);
}

const isOrderable = ({ from, until }: Ordering, now: Date): boolean =>
  from <= parisDate(now) && parisDate(now) <= until;

/** The coming week, then the special days beyond it that take orders now. */
export function bookableDates({ specialDays }: Schedule, now: Date, week = bookingDates(now)): string[] {
  const further = specialDays
    .filter(({ ordering }) => ordering && isOrderable(ordering, now))
    .flatMap(datesOf)
    .filter((date) => date > parisDate(latestSlot(now)));
  return [...week, ...further.sort()];
}

/** A request that was made in time can be answered and paid after the cut-off of its special days. */
export function withoutCutOff(schedule: Schedule, requestedFor: Date | null): Schedule {
  const specialDays = schedule.specialDays.map((special) =>
    requestedFor && special.ordering && datesOf(special).includes(parisDate(requestedFor))
      ? { ...special, ordering: { ...special.ordering, until: datesOf(special).at(-1) ?? '' } }
      : special,
  );
  return { ...schedule, specialDays };
}

/** Lazily and in order, so that finding the first free one does not cost a whole week. */
export function* bookableSlots(
  schedule: Schedule,
  now: Date,
  dates = bookableDates(schedule, now),
): Generator<CalendarSlot> {
  const [earliest, latest] = [earliestSlot(now), latestSlot(now)];
  for (const date of dates) {
    const ordering = schedule.specialDays.find((special) => datesOf(special).includes(date))?.ordering;
    if (ordering && !isOrderable(ordering, now)) continue;
    yield* slotsOn(date, schedule).filter(({ start }) => start >= earliest && (ordering ?? start <= latest));
  }
}

/** Bookings made under an earlier template count against the slot in which they now fall. */
export function isFull({ start, end, capacity }: CalendarSlot, taken: readonly PlacesTaken[]): boolean {
  const inside = taken.filter(({ slotStart }) => new Date(slotStart) >= start && new Date(slotStart) < end);
  return sum(inside.map(({ places }) => places)) >= capacity;
}

export const firstFreeSlot = (
  shop: Schedule & { taken: readonly PlacesTaken[] },
  now: Date,
  dates?: string[],
): CalendarSlot | undefined => bookableSlots(shop, now, dates).find((slot) => !isFull(slot, shop.taken));
