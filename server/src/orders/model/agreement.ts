import { ApiError } from '@butcher/core/contract/errors';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Consent } from '@butcher/core/contract/orders';
import { isUnpaid } from '@butcher/core/rules/order-states';
import type { PaymentStep } from '../../payments/order-payments.ts';
import { insertRow } from '../../platform/db/statements.ts';
import { randomSixDigits } from '../../platform/random-code.ts';
import { keepPlace } from '../../slots/bookings.ts';
import { decideAmendment, type Amendment, type AwaitedAmendment, type Decider } from './amendments.ts';
import { OrderChange } from './order-change.ts';
import { appliedCentsOf, liveHoldCents, newRecord, type Cover } from './record.ts';
import { returnSurplus } from './refunds.ts';
import type { OrderLock } from './store.ts';

/** Every order begins here, however it will be paid. */
export const openOrder = (lock: OrderLock, fields: Parameters<typeof newRecord>[0]): OrderChange =>
  new OrderChange(lock, { order: newRecord(fields, lock.now), lines: [] });

/** A line whose quantity stays keeps any weight that was entered while the amendment waited. */
function withWeighing(line: OrderLine, current: readonly OrderLine[]): OrderLine {
  const same = current.find(
    ({ id, qty, grams }) => id === line.id && qty === line.qty && grams === line.grams,
  );
  return same ? { ...same, note: line.note } : line;
}

function accept(change: OrderChange, amendment: Amendment, by: Decider, consent?: Consent): void {
  if (!amendment.lines) throw new Error('This amendment is already decided');
  decideAmendment(change.lock, amendment, 'accepted', by, consent);
  change.update({ slotStart: amendment.slotAfter, ifMissing: amendment.ifMissing ?? change.order.ifMissing });
  change.setLines(amendment.lines.map((line) => withWeighing(line, change.lines)));
}

/** Accepts an amendment, and puts in the timeline what it changes of an existing order. Says whether anything. */
export function applyAmendment(
  change: OrderChange,
  amendment: Amendment,
  by: Decider,
  consent?: Consent,
  heardBy?: string,
): boolean {
  const { id: amendmentId, slotAfter, lineChanges } = amendment;
  const isMoved = slotAfter.getTime() !== change.order.slotStart.getTime();
  const isEdited = lineChanges.length > 0;
  accept(change, amendment, by, consent);
  if (!change.lock.stored) return false;
  if (isMoved) change.record('slot_changed', { amendmentId });
  if (isEdited)
    change.record('edited', { amendmentId, amountCents: change.order.estimateCents, note: heardBy ?? null });
  return isMoved || isEdited;
}

/** Applies a customer's edit, once its place and any new hold are secured. */
export function acceptEdit(change: OrderChange, amendment: Amendment, by: Decider): void {
  if (!applyAmendment(change, amendment, by)) return;
  change.revise({ unseenSince: change.order.unseenSince ?? change.lock.now });
  change.notify('order_edited');
  // The confirmation that the customer keeps must say what is now agreed.
  if (!isUnpaid(change.order.state)) change.notify('order_confirmed');
}

/**
 * Accepts the amendment that waited for this hold or saved card: a checkout, a proposal's payment or an edit.
 * If the world has moved on since, it throws before changing anything.
 */
export async function acceptWithCard(
  lock: OrderLock,
  step: PaymentStep,
  amendment: AwaitedAmendment,
  cover: Cover,
): Promise<void> {
  const { tx, now, stored } = lock;
  const { orderId, customerId, shopId, amountCents } = step;
  const { orderState, orderVersion, slotAfter: slotStart } = amendment;
  if (orderState !== (stored?.order.state ?? null) || orderVersion !== (stored?.order.version ?? null)) {
    throw new ApiError('order_changed');
  }
  // Whoever gave it up may be voiding it at this very moment.
  if (step.abandoned) throw new ApiError('payment_session_expired');
  const isEdit = orderState !== null && !isUnpaid(orderState);
  if (slotStart <= now && !isEdit) throw new ApiError('slot_unavailable');
  await keepPlace(tx, { orderId, customerId, shopId, slotStart }, step.createdAt, amendment);

  const asCustomer: OrderLock = { ...lock, actor: { side: 'customer', profileId: customerId } };
  const change = stored
    ? new OrderChange(asCustomer, stored)
    : openOrder(asCustomer, {
        id: orderId,
        customerId,
        shopId,
        kind: 'catalog',
        state: 'awaiting_payment',
        slotStart,
      });
  const { state } = change.order;
  if (step.kind === 'save') {
    if (state !== 'booked') change.moveTo('booked');
    change.record('card_saved', { amountCents });
  } else if (!isEdit || state === 'booked') change.moveTo('paid', { amountCents });
  else if (liveHoldCents(change.order, now) === 0) change.record('hold_renewed', { amountCents });
  change.update(cover);
  // The card covers everything anew, even if the shop had captured the old hold.
  returnSurplus(change, appliedCentsOf(change.order));
  if (isEdit) {
    acceptEdit(change, amendment, 'bank');
  } else {
    accept(change, amendment, 'bank');
    change.update({ unseenSince: now });
    change.notify('order_confirmed');
    change.notify('new_order');
  }
  await change.save();
  if (!isEdit) void tx.run(insertRow('pickupCodes', { orderId, customerId, code: randomSixDigits() }));
}
