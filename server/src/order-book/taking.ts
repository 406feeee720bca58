import { hash } from 'node:crypto';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { TakenOrder } from '@butcher/core/contract/order-book';
import { addDays } from '@butcher/core/rules/dates';
import { LIMITS } from '@butcher/core/rules/limits';
import { isHalfDay } from '@butcher/core/rules/pickup-warnings';
import { beginChange, withOrder } from '../orders/act.ts';
import { applyAmendment, openOrder } from '../orders/model/agreement.ts';
import { proposeAmendment } from '../orders/model/amendments.ts';
import type { OrderChange } from '../orders/model/order-change.ts';
import { orderIdOf } from '../orders/model/record.ts';
import type { OrderLock } from '../orders/model/store.ts';
import { viewOrder } from '../orders/views.ts';
import { requireRole } from '../platform/db/access.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { takePlaceRegardless } from '../slots/bookings.ts';
import { saveContact } from './contacts.ts';
import { readDayLoad, timesOf } from './day-load.ts';
import { priceStaffLines } from './staff-lines.ts';

/** A late order may keep its day while something else is changed. */
function requireDateWithinReach({ lock }: OrderChange, date: string): void {
  const today = parisDate(lock.now);
  const isKept = lock.stored && date === parisDate(lock.stored.order.slotStart);
  if (!isKept && (date < today || date > addDays(today, LIMITS.daysAheadByStaff)))
    throw invalidField('date', 'date');
}

async function writeDown(change: OrderChange, taken: TakenOrder, callDigest: string | null): Promise<void> {
  const { lock, scope } = change;
  const { contact, date, time, teamNote } = taken;
  requireDateWithinReach(change, date);
  const [lines, load] = await Promise.all([
    priceStaffLines(change, taken.lines),
    readDayLoad(lock.tx, scope.shopId, date, scope.orderId),
  ]);
  const { readyAt, placeAt } = timesOf(taken, load);
  takePlaceRegardless(lock.tx, { ...scope, slotStart: placeAt });
  await saveContact(lock.tx, scope.shopId, contact, lock.now);
  const amendment = proposeAmendment(lock, scope, { slotStart: readyAt, lines }, callDigest);
  const isRecut = change.lines.some((old) =>
    lines.some(({ id, note }) => id === old.id && note !== old.note),
  );
  applyAmendment(change, amendment, 'shop');
  // Its bag no longer holds what was ordered.
  if (change.order.state === 'ready' && (isRecut || amendment.lineChanges.length > 0))
    change.moveTo('preparing');
  change.update({
    contactId: contact.id,
    teamNote,
    halfDay: isHalfDay(time) ? time : null,
  });
  if (lock.stored) change.revise();
  await change.save();
}

async function openTakenOrder(lock: OrderLock, id: string, shopId: string): Promise<OrderChange> {
  const [, [suspended]] = await Promise.all([
    requireRole(lock.tx, shopId, 'staff'),
    lock.tx.run(
      query.selectFrom('shops').select('id').where('id', '=', shopId).where('status', '=', 'suspended'),
    ),
  ]);
  if (suspended) throw new ApiError('shop_unavailable');
  const change = openOrder(lock, {
    id,
    shopId,
    customerId: null,
    kind: 'catalog',
    state: 'booked',
    paymentMethod: 'till',
    slotStart: lock.now,
    unseenSince: null,
  });
  change.record('booked');
  return change;
}

/** A draft that has made its order changes nothing more: it cannot know what colleagues have done since. */
export const takeOrder: Handler<'take_order'> = async (call, context) => {
  const id = orderIdOf(call.shopId, call);
  await withOrder(context, id, { ...context.caller, side: 'shop' }, async (lock) => {
    if (!lock.stored) await writeDown(await openTakenOrder(lock, id, call.shopId), call, null);
  });
  return viewOrder(context, id, 'shop');
};

/** A call whose reply was lost is known by its digest, which covers the version that it names. */
export const changeTakenOrder: Handler<'change_taken_order'> = async (call, context) => {
  const { orderId } = call;
  const callDigest = hash('sha256', JSON.stringify(call), 'base64');
  await withOrder(context, orderId, { ...context.caller, side: 'shop' }, async (lock) => {
    const [done] = await lock.tx.run(
      query
        .selectFrom('orderAmendments')
        .select('id')
        .where((eb) => eb.and({ orderId, callDigest })),
    );
    if (!done)
      await writeDown(beginChange(lock, { ...call, action: 'change_taken_order' }), call, callDigest);
  });
  return viewOrder(context, orderId, 'shop');
};
