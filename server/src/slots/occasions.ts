import type { Announcement, Occasion } from '@butcher/core/contract/occasions';
import type { SpecialDays } from '@butcher/core/contract/special-days';
import { addDays } from '@butcher/core/rules/dates';
import { LIMITS } from '@butcher/core/rules/limits';
import { datesOf, type Schedule } from './calendar.ts';

/** Customers know of special days from when they can first be booked, until the last is over. */
export function isInSight(special: Pick<SpecialDays, 'days' | 'ordering'>, today: string): boolean {
  const from = special.ordering?.from;
  return datesOf(special).some(
    (date) => (from ?? addDays(date, -LIMITS.daysAhead)) <= today && today <= date,
  );
}

export const announcementsOf = (
  { specialDays, closedDates }: Pick<Schedule, 'specialDays' | 'closedDates'>,
  today: string,
): Announcement[] =>
  specialDays.flatMap((special) => {
    const { name, ordering } = special;
    const dates = datesOf(special).filter((date) => date >= today && !closedDates.includes(date));
    return ordering && ordering.from <= today && dates.length > 0
      ? { name, dates, orderUntil: ordering.until }
      : [];
  });

export const OCCASION_COLUMNS = ['name', 'days', 'onlyItemIds', 'leftOutItemIds'] as const;

export const occasionOf = (special: Pick<SpecialDays, (typeof OCCASION_COLUMNS)[number]>): Occasion => ({
  name: special.name,
  dates: datesOf(special),
  onlyItemIds: special.onlyItemIds,
  leftOutItemIds: special.leftOutItemIds,
});
