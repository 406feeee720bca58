import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import { sql, type RawBuilder } from 'kysely';
import type { OrderScope } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { insertRow, takeLock, precompile, query } from '../platform/db/statements.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { after, MINUTE, SECOND } from '../platform/time/durations.ts';
import { parisDate } from '../platform/time/paris.ts';
import { IS_APPROVED } from '../shops/storefront.ts';
import { withoutCutOff, bookableSlots, isFull } from './calendar.ts';
import { requestedFor, placesTaken, SCHEDULE_COLUMNS } from './schedule.ts';

const HELD_FOR = 10 * MINUTE;

export interface Place {
  orderId: string;
  shopId: string;
  customerId: string;
  slotStart: Date;
}

const selectOccupancy = precompile(({ orderId, shopId, customerId, slotStart }: Place) =>
  query
    .selectFrom('shops')
    .select(SCHEDULE_COLUMNS)
    .select([
      placesTaken(shopId, slotStart, sql`${slotStart}::timestamptz + '1 hour'`).as('taken'),
      sql<number>`(
        select count(*) from slot_bookings where customer_id = ${customerId} and held_until is not null
      )`.as('unfinished'),
      requestedFor(orderId),
    ])
    .where('id', '=', shopId)
    .where(IS_APPROVED),
);

/** Refuses a slot that an approved shop did not offer at `askedAt`. Says how crowded it is. */
export async function requireBookable(
  tx: Transaction,
  place: Place,
  askedAt: Date,
): Promise<{ isFull: boolean; unfinishedCheckouts: number }> {
  const { slotStart } = place;
  const [occupancy] = await tx.run(selectOccupancy(place));
  if (!occupancy) throw new ApiError('shop_unavailable');
  const schedule = withoutCutOff(occupancy, occupancy.requestedFor);
  const slot = bookableSlots(schedule, askedAt, [parisDate(slotStart)]).find(
    ({ start }) => +start === +slotStart,
  );
  if (!slot) throw new ApiError('slot_unavailable');
  return { isFull: isFull(slot, occupancy.taken), unfinishedCheckouts: occupancy.unfinished };
}

/** Holds a place for ten minutes. */
export async function holdPlace(tx: Transaction, place: Place, askedAt: Date): Promise<void> {
  const { shopId, customerId, slotStart } = place;
  void tx.run(takeLock(`customer ${customerId}`, `slot ${shopId} ${slotStart.toISOString()}`));
  const slot = await requireBookable(tx, place, askedAt);
  if (slot.isFull) throw new ApiError('slot_full');
  if (slot.unfinishedCheckouts >= LIMITS.unfinishedCheckouts)
    throw new ApiError('too_many_checkouts', { retryAfterSeconds: HELD_FOR / SECOND });
  void tx.run(insertRow('slotBookings', { ...place, heldUntil: after(askedAt, HELD_FOR) }));
}

/** Whether the order has that place, in an approved shop. Reading it locks the place, which then cannot expire. */
export const hasPlace = (
  orderId: string,
  slotStart: Date | RawBuilder<unknown>,
): RawBuilder<boolean> => sql`exists (
  select from slot_bookings place where place.order_id = ${orderId} and place.slot_start = ${slotStart}
    and (select ${IS_APPROVED} from shops where id = place.shop_id)
  for no key update
)`;

const selectPlace = precompile(
  ({ orderId, slotStart }: Place) => sql`select where ${hasPlace(orderId, slotStart)}`,
);

const keepOnly = precompile(({ orderId, slotStart }: Place) =>
  query
    .with('left', (cte) =>
      cte.deleteFrom('slotBookings').where('orderId', '=', orderId).where('slotStart', '<>', slotStart),
    )
    .updateTable('slotBookings')
    .set({ heldUntil: null })
    .where('orderId', '=', orderId)
    .where('slotStart', '=', slotStart),
);

/**
 * Makes this the order's one place, for good. Unless it is still held, the slot must have room.
 * A caller that has read `hasPlace` already passes it on.
 */
export async function keepPlace(
  tx: Transaction,
  place: Place,
  askedAt: Date,
  known?: { hasPlace: boolean },
): Promise<void> {
  const isHeld = known?.hasPlace ?? (await tx.run(selectPlace(place))).length > 0;
  if (!isHeld) await holdPlace(tx, place, askedAt);
  void tx.run(keepOnly(place));
}

/** The places that the caller's own unfinished 3-D Secure challenges hold. */
export const ownChallengedPlaces = query.selectFrom('slotBookings').select(['orderId', 'slotStart'])
  .where(sql<boolean>`customer_id = app.user_id() and held_until is not null and exists (
    select from payment_steps where order_id = slot_bookings.order_id and ended_at is null and status = 'waiting'
  )`);

export function freeHeldPlace(tx: Transaction, orderId: string): void {
  void tx.run(
    query.deleteFrom('slotBookings').where('orderId', '=', orderId).where('heldUntil', 'is not', null),
  );
}

export function freeAllPlaces(tx: Transaction, orderId: string): void {
  void tx.run(query.deleteFrom('slotBookings').where('orderId', '=', orderId));
}

/** For an order that staff take: it counts against its slot, which never refuses it. */
export function takePlaceRegardless(tx: Transaction, place: OrderScope & Pick<Place, 'slotStart'>): void {
  freeAllPlaces(tx, place.orderId);
  void tx.run(insertRow('slotBookings', place));
}

/** A place counts until its row is gone, so servers whose clocks differ cannot both give it away. */
export const freeExpiredPlaces: Job = {
  name: 'free expired places',
  everyMs: SECOND,
  async run({ db, clock }) {
    await db.asDatabaseOwner().run(query.deleteFrom('slotBookings').where('heldUntil', '<=', clock.now()));
    return false;
  },
};
