import type { Product } from '../contract/catalog.ts';
import type { Moment } from '../contract/fields.ts';
import type { Occasion, Stock } from '../contract/occasions.ts';
import type { Shop } from '../contract/shops.ts';
import { addDays, weekdayOf } from './dates.ts';
import { LIMITS } from './limits.ts';
import type { Season } from './special-days.ts';

const HOUR_MS = 3_600_000;

/** The first day from which a reopening can be booked at any hour. */
export const orderingResumesOn = (reopensOn: string): string => addDays(reopensOn, 1 - LIMITS.daysAhead);

/** Whether a shop is away for longer than can be booked ahead, and has no special days to order for. */
export const isLongAway = (
  { reopensOn, announcements }: Pick<Shop, 'reopensOn' | 'announcements'>,
  today: string,
): boolean =>
  reopensOn !== null &&
  today < orderingResumesOn(reopensOn) &&
  announcements.every(({ orderUntil }) => orderUntil < today);

/** False while a shop is paused, long away or without a free slot. `today` is blank in an old answer. */
export const canOrderFrom = (
  shop: Pick<Shop, 'takesOrders' | 'hasFreeSlot' | 'reopensOn' | 'announcements'>,
  today: string,
): boolean => shop.takesOrders && (today === '' || (shop.hasFreeSlot && !isLongAway(shop, today)));

/** When a product or a box can be had. */
export type Availability = Pick<Product, 'soldOutOn' | 'noticeHours' | 'weekdays'>;

/** False for an item that is kept for special days, once each of them is past its cut-off or has none left. */
export function canStillBeOrdered({ onlyFor, stocks }: Season & { stocks: Stock[] }): boolean {
  const soldOutDates = stocks.filter(({ left }) => left <= 0).flatMap(({ dates }) => dates);
  const isOpen = ({ isClosed, dates }: Occasion): boolean =>
    !isClosed && dates.some((date) => !soldOutDates.includes(date));
  return onlyFor.length === 0 || onlyFor.some(isOpen);
}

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
  if (weekdays && onlyFor.length === 0 && !weekdays.includes(weekdayOf(slot.date))) return 'weekday';
  if (noticeHours && Date.parse(slot.at) - now.getTime() < noticeHours * HOUR_MS) return 'notice';
  return null;
}
