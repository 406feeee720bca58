import { ApiError } from '@butcher/core/contract/errors';
import type { slotOperations } from '@butcher/core/contract/slots';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { addDays, parisDate } from '../platform/time/paris.ts';
import { ownChallengedPlaces } from './bookings.ts';
import { reopeningDate, bookableSlots, bookingDates, isFull } from './calendar.ts';
import { placesTakenAhead, SCHEDULE_COLUMNS } from './schedule.ts';

export const slotHandlers: Handlers<typeof slotOperations> = {
  async list_slots({ shopId, orderId }, { db, caller, clock }) {
    const now = clock.now();
    const [[shop], ownPlaces] = await db.asUser(caller).transaction((tx) =>
      Promise.all([
        tx.run(
          query
            .selectFrom('shops')
            .select([...SCHEDULE_COLUMNS, placesTakenAhead(now).as('taken')])
            .where('id', '=', shopId)
            .where('status', '=', 'approved'),
        ),
        caller
          ? tx.run(
              ownChallengedPlaces.where('shopId', '=', shopId).union(
                query
                  .selectFrom('slotBookings')
                  .select(['orderId', 'slotStart'])
                  .where('orderId', '=', orderId ?? null),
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
    const today = parisDate(now);
    return {
      today,
      now: now.toISOString(),
      reopensOn: reopeningDate(shop, today) ?? reopeningDate(shop, addDays(today, 1)),
      days: bookingDates(now).map((date) => ({
        date,
        slots: [...bookableSlots(shop, now, [date])].map((slot) => ({
          ...slot.moment,
          full: isFull(slot, taken),
        })),
      })),
    };
  },
};
