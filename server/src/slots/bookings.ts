import { insertion } from '../db/writes.ts';
import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import { precompile } from '../db/precompile.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Job } from '../jobs/runner.ts';
import { after, MINUTE, SECOND } from '../time/durations.ts';
import { parisDate } from '../time/paris.ts';
import { bookableSlots, isFull } from './calendar.ts';
import { placesTaken, SCHEDULE_COLUMNS } from './schedule.ts';

const HELD_FOR = 10 * MINUTE;

export interface Place {
  orderId: string;
  shopId: string;
  customerId: string;
  slotStart: Date;
}

const selectSchedule = precompile((db, { shopId }: { shopId: string }) =>
  db.selectFrom('shops').select(SCHEDULE_COLUMNS).where('id', '=', shopId),
);

const selectOccupancy = precompile(
  (db, values: { shopId: string; customerId: string; start: Date; end: Date }) =>
    db
      .selectFrom('slotBookings')
      .select([
        db.fn.countAll<number>().as('unfinished'),
        placesTaken(values.shopId, values.start, values.end).as('taken'),
      ])
      .where('customerId', '=', values.customerId)
      .where('heldUntil', 'is not', null),
);

/** Holds a place for ten minutes. The slot must have been bookable at `askedAt`. */
export async function holdPlace(tx: Transaction, place: Place, askedAt: Date): Promise<void> {
  const { shopId, customerId, slotStart } = place;
  const [schedule] = await tx.rows(selectSchedule(place));
  const slot =
    schedule &&
    bookableSlots(schedule, askedAt, [parisDate(slotStart)]).find(({ start }) => +start === +slotStart);
  if (!slot) throw new ApiError('slot_unavailable');

  tx.lock(`customer ${customerId}`);
  tx.lock(`slot ${shopId} ${slot.moment.at}`);
  const [occupancy] = await tx.rows(selectOccupancy({ ...place, ...slot }));
  if (!occupancy || isFull(slot, occupancy.taken)) throw new ApiError('slot_full');
  if (occupancy.unfinished >= LIMITS.unfinishedCheckouts) throw new ApiError('too_many_checkouts');
  tx.queue(insertion('slotBookings', { ...place, heldUntil: after(askedAt, HELD_FOR) }));
}

const keepOnly = precompile((db, { orderId, slotStart }: Place) =>
  db
    .with('kept', (cte) =>
      cte
        .updateTable('slotBookings')
        .set({ heldUntil: null })
        .where('orderId', '=', orderId)
        .where('slotStart', '=', slotStart)
        .returning('orderId'),
    )
    .with('left', (cte) =>
      cte
        .deleteFrom('slotBookings')
        .where('orderId', '=', cte.selectFrom('kept').select('orderId'))
        .where('slotStart', '<>', slotStart),
    )
    .selectFrom('kept')
    .select('orderId'),
);

/** Makes this the order's one place, for good. Unless it is still held, the slot must have room. */
export async function keepPlace(tx: Transaction, place: Place, askedAt: Date): Promise<void> {
  if ((await tx.rows(keepOnly(place))).length > 0) return;
  await holdPlace(tx, place, askedAt);
  tx.queue(keepOnly(place));
}

export function freeHeldPlace(tx: Transaction, orderId: string): void {
  tx.queue(tx.deleteFrom('slotBookings').where('orderId', '=', orderId).where('heldUntil', 'is not', null));
}

export function freeAllPlaces(tx: Transaction, orderId: string): void {
  tx.queue(tx.deleteFrom('slotBookings').where('orderId', '=', orderId));
}

/** A place counts until its row is gone, so servers whose clocks differ cannot both give it away. */
export const freeExpiredPlaces: Job = {
  name: 'free expired places',
  everyMs: SECOND,
  async run({ db, clock }) {
    await db.asOwner(null, (tx) =>
      tx.deleteFrom('slotBookings').where('heldUntil', '<=', clock.now()).execute(),
    );
    return false;
  },
};
