import { addDays, DAY_MS } from './dates.ts';
import { LIMITS } from './limits.ts';

const DAYS_FROM_HOLD_TO_SLOT = 3;

/** A hold would lapse before such a slot, so the card is saved instead. */
export const isFarAhead = (slotStart: Date, now: Date): boolean =>
  slotStart.getTime() - now.getTime() > LIMITS.daysAhead * DAY_MS;

export const holdDayOf = (pickupDate: string): string => addDays(pickupDate, -DAYS_FROM_HOLD_TO_SLOT);

/** Whether an order with a saved card can take these terms without its card being asked again. */
export const agreementCovers = (
  agreedCents: number,
  { holdCents, slotStart }: { holdCents: number; slotStart: Date },
  now: Date,
): boolean =>
  holdCents <= agreedCents && slotStart.getTime() - now.getTime() > DAYS_FROM_HOLD_TO_SLOT * DAY_MS;
