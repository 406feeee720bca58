import type { Product } from '../contract/catalog.ts';
import type { Moment } from '../contract/fields.ts';

const HOUR_MS = 3_600_000;

/** When a product or a box can be had. */
export type Availability = Pick<Product, 'soldOutOn' | 'noticeHours' | 'weekdays'>;

/** Why an item that is ordered `now` cannot be collected at `slot`, or null if it can. */
export function whyUnavailable(
  { soldOutOn, noticeHours, weekdays }: Availability,
  slot: Pick<Moment, 'at' | 'date'>,
  now: Date,
): 'sold_out' | 'weekday' | 'notice' | null {
  if (soldOutOn === slot.date) return 'sold_out';
  if (weekdays && !weekdays.includes(new Date(slot.date).getUTCDay())) return 'weekday';
  if (noticeHours && Date.parse(slot.at) - now.getTime() < noticeHours * HOUR_MS) return 'notice';
  return null;
}
