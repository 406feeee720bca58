import { daysAfter } from './special-days.ts';

const DAY_MS = 86_400_000;

const DAYS_FROM_HOLD_TO_SLOT = 3;

/** A hold would lapse before such a slot, so the card is saved instead. */
export const isFarAhead = (slotStart: Date, now: Date): boolean =>
  slotStart.getTime() - now.getTime() > 7 * DAY_MS;

export const holdDayOf = (pickupDate: string): string => daysAfter(pickupDate, -DAYS_FROM_HOLD_TO_SLOT);

/** Whether an order with a saved card can take these terms without its card being asked again. */
export const agreementCovers = (
  agreedCents: number,
  { holdCents, slotStart }: { holdCents: number; slotStart: Date },
  now: Date,
): boolean =>
  holdCents <= agreedCents && slotStart.getTime() - now.getTime() > DAYS_FROM_HOLD_TO_SLOT * DAY_MS;
