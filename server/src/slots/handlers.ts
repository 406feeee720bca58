import { ApiError } from '@butcher/core/contract/errors';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { slotOperations } from '@butcher/core/contract/slots';
import { addDays } from '@butcher/core/rules/dates';
import { sql } from 'kysely';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { IS_APPROVED } from '../shops/storefront.ts';
import { ownChallengedPlaces } from './bookings.ts';
import {
  withoutCutOff,
  bookableDates,
  reopeningDate,
  bookableSlots,
  bookingDates,
  isFull,
} from './calendar.ts';
import { announcementsOf } from './occasions.ts';
import { limitsFrom, stocksOn } from './quantities.ts';
import { requestedFor, placesTakenAhead, SCHEDULE_COLUMNS } from './schedule.ts';

export const slotHandlers: Handlers<typeof slotOperations> = {
  async list_slots({ shopId, orderId = null }, { db, caller, clock }) {
    const now = clock.now();
    const today = parisDate(now);
    const ownOrderIds = sql`array${ownChallengedPlaces.clearSelect().select('orderId')} || ${orderId}::uuid`;
    const [[shop], ownPlaces] = await db.asUser(caller).transaction((tx) =>
      Promise.all([
        tx.run(
          query
            .selectFrom('shops')
            .select([...SCHEDULE_COLUMNS, placesTakenAhead(now).as('taken')])
            .select([requestedFor(orderId), limitsFrom(today, ownOrderIds)])
            .where('id', '=', shopId)
            .where(IS_APPROVED),
        ),
        caller
          ? tx.run(
              ownChallengedPlaces
                .where('shopId', '=', shopId)
                .union(
                  query
                    .selectFrom('slotBookings')
                    .select(['orderId', 'slotStart'])
                    .where('orderId', '=', orderId),
                ),
            )
          : [],
      ]),
    );
    if (!shop) throw new ApiError('shop_unavailable');
    const taken = [
      ...shop.taken,
      ...ownPlaces.map((own) => ({ slotStart: own.slotStart.toISOString(), places: -1 })),
    ];
    const schedule = withoutCutOff(shop, shop.requestedFor);
    const daysOf = (dates: string[]): OutputOf<'list_slots'>['days'] =>
      dates.map((date) => ({
        date,
        slots: [...bookableSlots(schedule, now, [date])].map((slot) => ({
          ...slot.moment,
          full: isFull(slot, taken),
        })),
      }));
    const announcements = announcementsOf(schedule, today);
    return {
      today,
      now: now.toISOString(),
      reopensOn: reopeningDate(shop, today) ?? reopeningDate(shop, addDays(today, 1)),
      days: daysOf(bookingDates(now)),
      specialDays: announcements
        .filter(({ orderUntil }) => orderUntil >= today)
        .map(({ name, dates }) => ({ name, days: daysOf(dates) })),
      closedSpecialDays: announcements.filter(({ orderUntil }) => orderUntil < today),
      stocks: stocksOn(bookableDates(schedule, now), shop.limits),
    };
  },
};
