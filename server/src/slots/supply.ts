// Whether a shop has a slot to give. Every visit to its page asks, so one slot is tried before the week is read.
import { ApiError } from '@butcher/core/contract/errors';
import type { SlotTemplate } from '@butcher/core/contract/slots';
import { addDays } from '@butcher/core/rules/dates';
import { LIMITS } from '@butcher/core/rules/limits';
import { sql, type RawBuilder } from 'kysely';
import { precompile, query } from '../platform/db/statements.ts';
import type { Services } from '../platform/services.ts';
import { bookableSlots, datesOf, firstFreeSlot, hasWeeklySlots, slotsOn, type Schedule } from './calendar.ts';
import { placesTakenAhead, SCHEDULE_COLUMNS } from './schedule.ts';

/** The last day that is bookable at any hour, which fills last. */
export const sampleDateFrom = (today: string): string => addDays(today, LIMITS.daysAhead - 1);

/** Selected from `shops`: a weekly period whose first slot has room on that date. */
export const periodWithRoomOn = (date: string): RawBuilder<SlotTemplate | null> =>
  sql`app.period_with_room(shops.id, ${date})`;

interface Sample {
  shopId: string;
  date: string;
  periodWithRoom: SlotTemplate | null;
  schedule: Omit<Schedule, 'templates'>;
}

/**
 * A shortcut that can only say yes: it counts a whole hour, and no slot is longer, so `isFull` would agree.
 * Fetching even one slot's bookings for `isFull` costs the database more.
 */
function isFree({ date, periodWithRoom, schedule }: Sample): boolean {
  if (!periodWithRoom || schedule.specialDays.flatMap(datesOf).includes(date)) return false;
  const [first] = slotsOn(date, { ...schedule, templates: [periodWithRoom] });
  return first?.moment.time === periodWithRoom.start;
}

const selectWeek = precompile(({ shopId, now }: { shopId: string; now: Date }) =>
  query
    .selectFrom('shops')
    .select([...SCHEDULE_COLUMNS, placesTakenAhead(now).as('taken')])
    .where('id', '=', shopId),
);

export async function readSlotSupply(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  sample: Sample,
): Promise<{ offersSlots: boolean; hasFreeSlot: boolean }> {
  if (isFree(sample)) return { offersSlots: true, hasFreeSlot: true };
  const now = clock.now();
  const [week] = await db.asUser(null).run(selectWeek({ shopId: sample.shopId, now }));
  if (!week) throw new ApiError('shop_unavailable');
  return {
    offersSlots: !bookableSlots(week, now).next().done || hasWeeklySlots(week),
    hasFreeSlot: firstFreeSlot(week, now) !== undefined,
  };
}
