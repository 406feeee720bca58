import type { Moment } from '../contract/fields.ts';
import type { OutputOf } from '../contract/operations.ts';
import { parseTime } from './typed-times.ts';

export type DayAndTime = Pick<Moment, 'date' | 'time'>;

export const HALF_DAYS = {
  morning: { from: '00:00', to: '13:00', whenClosed: '09:00' },
  afternoon: { from: '14:00', to: '24:00', whenClosed: '15:00' },
};

export const isHalfDay = (time: string): time is keyof typeof HALF_DAYS => Object.hasOwn(HALF_DAYS, time);

/** A half of the day or HH:MM, and blank while what is typed is neither. */
export const pickupTimeIn = (typed: string): string => (isHalfDay(typed) ? typed : (parseTime(typed) ?? ''));

type PickupWarning = 'past' | 'closed' | 'no_slot' | 'slot_full' | 'half_day_full';

/** What staff should know before they promise this pickup. None of it stops them. */
export function warningOfPickup(
  { date, time }: DayAndTime,
  now: DayAndTime,
  load: Pick<OutputOf<'get_day_load'>, 'isClosed' | 'slots'> | undefined,
): PickupWarning | null {
  const half = isHalfDay(time) ? HALF_DAYS[time] : null;
  if (date === '') return null;
  if (date < now.date) return 'past';
  if (load?.isClosed) return 'closed';
  if (time === '') return null;
  if (date === now.date && (half?.to ?? time) < now.time) return 'past';
  // A shop that has set no slots has nothing to be warned of.
  if (!load || load.slots.length === 0) return null;
  const slots = load.slots.filter((slot) =>
    half ? slot.time >= half.from && slot.time < half.to : slot.time <= time && time < slot.end,
  );
  if (slots.length === 0) return 'no_slot';
  if (slots.some(({ taken, capacity }) => taken < capacity)) return null;
  return half ? 'half_day_full' : 'slot_full';
}
