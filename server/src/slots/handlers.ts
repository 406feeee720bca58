import { ApiError } from '@butcher/core/contract/errors';
import type { slotOperations } from '@butcher/core/contract/slots';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { bookableSlots, bookingDates, isFull } from './calendar.ts';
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
        orderId
          ? tx.run(query.selectFrom('slotBookings').select('slotStart').where('orderId', '=', orderId))
          : [],
      ]),
    );
    if (!shop) throw new ApiError('shop_unavailable');
    const taken = [
      ...shop.taken,
      ...ownPlaces.map((own) => ({ slotStart: own.slotStart.toISOString(), places: -1 })),
    ];
    return {
      today: parisDate(now),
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
