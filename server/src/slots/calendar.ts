import type { Moment } from '@butcher/core/contract/fields';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import type { SlotTemplate } from '@butcher/core/contract/slots';
import { sum } from '@butcher/core/rules/money';
import { HOURS_OF_NOTICE } from '@butcher/core/rules/proposals';
import { after, DAY, HOUR, MINUTE } from '../platform/time/durations.ts';
import {
  addDays,
  datesBetween,
  parisDate,
  parisInstant,
  parisMoment,
  weekdayOf,
} from '../platform/time/paris.ts';

export const earliestSlot = (now: Date): Date => after(now, HOURS_OF_NOTICE * HOUR);
const latestSlot = (now: Date): Date => after(now, 7 * DAY);
export const bookingDates = (now: Date): string[] => datesBetween(parisDate(now), parisDate(latestSlot(now)));

export interface Schedule {
  hours: OpeningPeriod[];
  /** In order of start. */
  templates: SlotTemplate[];
  closedDates: string[];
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

/** The opening hours and ranges of slots that hold on one date. */
export function dayOf(
  date: string,
  { hours, templates, closedDates }: Schedule,
): Pick<Schedule, 'hours' | 'templates'> {
  const weekday = closedDates.includes(date) ? null : weekdayOf(date);
  const isOnDate = (period: OpeningPeriod): boolean => period.weekday === weekday;
  return { hours: hours.filter(isOnDate), templates: templates.filter(isOnDate) };
}

/** The slots of one day that lie wholly inside opening hours. */
export function* slotsOn(date: string, schedule: Schedule): Generator<CalendarSlot> {
  const { hours, templates } = dayOf(date, schedule);
  const isOpen = (from: number, to: number): boolean =>
    hours.some((open) => minutesOf(open.start) <= from && to <= minutesOf(open.end));

  for (const template of templates) {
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

/** The day on which a shop opens again, if a closure takes its next usual day from `date` on. */
export function reopeningDate(
  { hours, closedDates }: Omit<Schedule, 'templates'>,
  date: string,
): string | null {
  const lastClosed = closedDates.at(-1) ?? '';
  if (lastClosed < date) return null;
  const usualDays = datesBetween(date, addDays(lastClosed, 7)).filter((day) =>
    hours.some(({ weekday }) => weekday === weekdayOf(day)),
  );
  const nextOpen = usualDays.find((day) => !closedDates.includes(day));
  return nextOpen === usualDays[0] ? null : (nextOpen ?? null);
}

/** Lazily and in order, so that finding the first free one does not cost a whole week. */
export function* bookableSlots(
  schedule: Schedule,
  now: Date,
  dates = bookingDates(now),
): Generator<CalendarSlot> {
  const [earliest, latest] = [earliestSlot(now), latestSlot(now)];
  for (const date of dates) {
    yield* slotsOn(date, schedule).filter(({ start }) => start >= earliest && start <= latest);
  }
}

/** Bookings made under an earlier template count against the slot in which they now fall. */
export function isFull({ start, end, capacity }: CalendarSlot, taken: readonly PlacesTaken[]): boolean {
  const inside = taken.filter(({ slotStart }) => new Date(slotStart) >= start && new Date(slotStart) < end);
  return sum(inside.map(({ places }) => places)) >= capacity;
}
