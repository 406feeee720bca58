import type { OutputOf } from '@butcher/core/contract/operations';
import type { TakenOrder } from '@butcher/core/contract/order-book';
import { HALF_DAYS, isHalfDay } from '@butcher/core/rules/pickup-warnings';
import type { Transaction } from '../platform/db/database.ts';
import { CALLER_WORKS_THERE } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate, parisDays, parisInstant, parisMoment } from '../platform/time/paris.ts';
import { hoursOn, minutesOf, slotsOn } from '../slots/calendar.ts';
import { readStocks } from '../slots/quantities.ts';
import { SCHEDULE_COLUMNS } from '../slots/schedule.ts';

type DayLoad = Pick<OutputOf<'get_day_load'>, 'slots'> & { hours: { start: string; end: string }[] };

/** The order named does not count against the slots. */
export async function readDayLoad(
  tx: Transaction,
  shopId: string,
  date: string,
  orderId: string | null,
): Promise<DayLoad> {
  const { since, until } = parisDays(date);
  const [schedule, bookings] = await Promise.all([
    tx
      .run(
        query.selectFrom('shops').select(SCHEDULE_COLUMNS).where('id', '=', shopId).where(CALLER_WORKS_THERE),
      )
      .then(firstOrRefuse),
    tx.run(
      query
        .selectFrom('slotBookings')
        .select(['orderId', 'slotStart'])
        .where('shopId', '=', shopId)
        .where('slotStart', '>=', since)
        .where('slotStart', '<', until),
    ),
  ]);
  const others = bookings.filter((booking) => booking.orderId !== orderId);
  return {
    hours: hoursOn(date, schedule),
    slots: Array.from(slotsOn(date, schedule), ({ start, end, moment, capacity }) => ({
      time: moment.time,
      end: parisMoment(end).time,
      capacity,
      taken: others.filter(({ slotStart }) => slotStart >= start && slotStart < end).length,
    })),
  };
}

/** An order for half a day must be ready when that begins, and counts against its emptiest slot. */
export function timesOf(
  { date, time }: TakenOrder,
  { hours, slots }: DayLoad,
): { readyAt: Date; placeAt: Date } {
  const at = (clockTime: string): Date => parisInstant(date, minutesOf(clockTime));
  if (!isHalfDay(time)) return { readyAt: at(time), placeAt: at(time) };
  const { from, to, whenClosed } = HALF_DAYS[time];
  const opening = hours.find(({ start, end }) => start < to && end > from)?.start ?? whenClosed;
  const readyAt = at(opening < from ? from : opening);
  const [emptiest] = slots
    .filter((slot) => slot.time >= from && slot.time < to)
    .sort((a, b) => a.taken - a.capacity - (b.taken - b.capacity));
  return { readyAt, placeAt: emptiest ? at(emptiest.time) : readyAt };
}

export const getDayLoad: Handler<'get_day_load'> = async (
  { shopId, orderId = null, ...asked },
  { db, caller, clock },
) => {
  const today = parisDate(clock.now());
  const { date = today } = asked;
  const [{ hours, slots }, limits] = await db
    .asUser(caller)
    .transaction((tx) =>
      Promise.all([readDayLoad(tx, shopId, date, orderId), readStocks(tx, { shopId, date, orderId })]),
    );
  return { today, date, isClosed: hours.length === 0, slots, limits };
};
