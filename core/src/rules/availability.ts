import type { Product } from '../contract/catalog.ts';
import type { Moment } from '../contract/fields.ts';
import type { Occasion } from '../contract/occasions.ts';
import type { Season } from './special-days.ts';

const HOUR_MS = 3_600_000;

/** When a product or a box can be had. */
export type Availability = Pick<Product, 'soldOutOn' | 'noticeHours' | 'weekdays'>;

/** Why an item that is ordered `now` cannot be collected at `slot`, or null if it can. */
export function whyUnavailable(
  { soldOutOn, noticeHours, weekdays, onlyFor, notFor }: Availability & Season,
  slot: Pick<Moment, 'at' | 'date'>,
  now: Date,
): 'sold_out' | 'season' | 'weekday' | 'notice' | null {
  if (soldOutOn === slot.date) return 'sold_out';
  const isOnDate = ({ dates }: Occasion): boolean => dates.includes(slot.date);
  if (notFor.some(isOnDate) || (onlyFor.length > 0 && !onlyFor.some(isOnDate))) return 'season';
  // What is kept for special days is sold on them, whatever their weekday.
  if (weekdays && onlyFor.length === 0 && !weekdays.includes(new Date(slot.date).getUTCDay()))
    return 'weekday';
  if (noticeHours && Date.parse(slot.at) - now.getTime() < noticeHours * HOUR_MS) return 'notice';
  return null;
}
