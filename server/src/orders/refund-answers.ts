import { refundableCents } from '../payments/ledger.ts';
import type { OnPayment, PaymentStep } from '../payments/order-payments.ts';
import { centsBeingRefunded } from '../payments/reconciler.ts';
import type { Refund } from '../ports/payment-gateway.ts';
import type { OrderChange } from './model/order-change.ts';
import { appliedCentsOf, isPaidInFull } from './model/record.ts';
import { grantInProportion, nextRefund, returnSurplus } from './model/refunds.ts';
import { loseHold, settle } from './model/settlement.ts';
import type { OrderLock } from './model/store.ts';

/** A payment's ledger is kept even if its checkout never became an order, and there is then no `change`. */
export interface Books extends OrderLock {
  change: OrderChange | undefined;
}

export function recordRefund({ payments, change }: Books, step: PaymentStep): void {
  const { amountCents } = step;
  payments.enter(step, 'refund', change && nextRefund(change, amountCents));
  change?.update({ refundedCents: change.order.refundedCents + amountCents });
  change?.record('refunded', { amountCents });
  change?.notify('refund_issued');
}

/** A bank can send a refund back days after accepting it, which the ledger then has to undo. */
function recordFailure({ payments, change }: Books, step: PaymentStep): void {
  const { id, amountCents } = step;
  payments.endStep(step, { status: 'refused' });
  const entry = payments.ledger.find((each) => each.stepId === id);
  if (entry) {
    payments.enter(step, 'refund_failed', entry);
    change?.update({ refundedCents: change.order.refundedCents - amountCents });
  }
  change?.record('refund_failed', { amountCents });
  change?.notify('refund_failed');
}

/** A refund has not failed if it was turned down because that money had already gone back another way. */
export function recordRefusal(books: Books, asked: PaymentStep, refunds: readonly Refund[]): void {
  const { payments } = books;
  if (asked.status === 'succeeded') return recordFailure(books, asked);
  const step = payments.endStep(asked, { status: 'failed' });
  catchUpOnRefunds(books, step, refunds);
  const others = payments.inFlight.filter(({ paymentRef }) => paymentRef === step.paymentRef);
  if (step.amountCents + centsBeingRefunded(others) <= refundableCents(payments.ledger, step))
    recordFailure(books, step);
}

/** Learns from the provider's list of a payment's refunds. One that the shop made there gets a step of its own. */
export function catchUpOnRefunds(books: Books, payment: OnPayment, refunds: readonly Refund[]): void {
  const { payments, change } = books;
  for (const { id: refundRef, key, amountCents, status } of refunds) {
    const step = payments.steps.find((each) => each.id === key || each.refundRef === refundRef);
    if (status === 'failed') {
      if (step?.status === 'succeeded' || step?.status === 'waiting') recordFailure(books, step);
    } else if (!step) {
      payments.watch(payment, { kind: 'refund', amountCents, refundRef });
    } else if (step.status === 'waiting') {
      payments.toSend.push(step);
    }
  }
  if (change) acceptReturnedMoney(change, 'shop');
}

/** Money that went back unasked stands first for what was owed. The rest is as good as granted. */
export function acceptReturnedMoney(change: OrderChange, by: 'shop' | 'bank'): void {
  const { payments } = change.lock;
  const { takenCents, refundDueCents, refundedCents } = change.order;
  const amountCents =
    Math.min(takenCents, refundedCents + centsBeingRefunded(payments.inFlight)) - refundDueCents;
  if (amountCents >= 0) payments.dismissRefusals();
  if (amountCents <= 0) return;

  if (isPaidInFull(change.order)) {
    // What a bank takes back is no credit from the shop, and gets no credit note.
    if (by === 'bank') return change.update({ refundDueCents: refundDueCents + amountCents });
    grantInProportion(change, 'dashboard', amountCents);
    change.record('refund_granted', { amountCents });
    return;
  }
  // Before the price is settled it is no gift, but a payment undone: the order must be paid for again.
  returnSurplus(change, amountCents);
  const { finalCents, holdExpiresAt } = change.order;
  if (finalCents === null && !holdExpiresAt && appliedCentsOf(change.order) === 0) loseHold(change);
  settle(change);
}
