import { ApiError } from '@butcher/core/contract/errors';
import { netShares, splitOverRates, type VatShare } from '@butcher/core/rules/vat';
import type { Outcome } from '../payments/ask-gateway.ts';
import { NO_MONEY, refundedShares, takenShares, type LedgerEntry } from '../payments/ledger.ts';
import type { PaymentOperation } from '../payments/operation.ts';
import { freeHeldPlace } from '../slots/bookings.ts';
import { OrderChange, type OrderDesk } from './model/order-change.ts';
import { loseHold, settle, unpaidShares } from './model/settlement.ts';
import { applyHold } from './money/new-hold.ts';

function enter(
  { books }: OrderDesk,
  operation: PaymentOperation,
  kind: LedgerEntry['kind'],
  vat: VatShare[] = [],
): void {
  const { id: operationId, amountCents, paymentRef, paymentAccount } = operation;
  books.append(operation, { kind, amountCents, vat, paymentRef, paymentAccount, operationId });
}

function recordTaking(change: OrderChange, operation: PaymentOperation): void {
  const { kind, amountCents } = operation;
  enter(change.desk, operation, kind, splitOverRates(amountCents, unpaidShares(change)));
  const takenCents = change.order.takenCents + amountCents;
  change.update({ takenCents });
  change.update(
    kind === 'sale' ? { supplementCents: amountCents, supplementStatus: 'paid' } : { holdExpiresAt: null },
  );
  change.record(kind === 'sale' ? 'supplement_paid' : 'captured', { amountCents });

  if (change.order.state === 'cancelled') change.update({ refundDueCents: takenCents });
  else if (kind === 'sale') change.notify('shop', 'supplement_approved');
  settle(change);
}

function recordRefund(change: OrderChange, operation: PaymentOperation): void {
  const { amountCents } = operation;
  const { entries } = change.desk.books;
  const kept = netShares(takenShares(entries), refundedShares(entries));
  enter(change.desk, operation, 'refund', splitOverRates(amountCents, kept));
  change.update({ refundedCents: change.order.refundedCents + amountCents });
  change.record('refunded', { amountCents });
  change.notify('customer', 'refund_issued');
}

/** A bank can send a refund back days after accepting it, which the ledger then has to undo. */
function recordRefusedRefund(change: OrderChange, operation: PaymentOperation): void {
  const { id, amountCents } = operation;
  const entry = change.desk.books.entries.find((each) => each.operationId === id);
  if (entry) {
    enter(change.desk, operation, 'refund_failed', entry.vat);
    change.update({ refundedCents: change.order.refundedCents - amountCents });
  }
  change.record('refund_failed', { amountCents });
  change.notify('customer', 'refund_failed');
  change.notify('shop', 'refund_failed');
}

type Ending = Exclude<Outcome, { type: 'waiting' }>;

function end({ books }: OrderDesk, operation: PaymentOperation, outcome: Ending): PaymentOperation {
  if (outcome.type === 'succeeded')
    return books.end(operation, { status: 'succeeded', paymentRef: outcome.paymentRef });
  if (outcome.type === 'refund_refused') return books.end(operation, { status: 'refused' });
  const providerMessage = outcome.type === 'declined' ? outcome.message : undefined;
  return books.end(operation, { status: 'failed', failure: { code: 'payment_declined', providerMessage } });
}

function applyToOrder(change: OrderChange, operation: PaymentOperation, outcome: Ending): void {
  if (outcome.type === 'succeeded') {
    if (operation.kind === 'capture' || operation.kind === 'sale') recordTaking(change, operation);
    if (operation.kind === 'refund') recordRefund(change, operation);
  } else if (outcome.type === 'refund_refused') {
    recordRefusedRefund(change, operation);
  } else if (outcome.type === 'hold_lapsed' && change.order.holdExpiresAt) {
    loseHold(change);
    settle(change);
  }
}

/** Writes the gateway's answer into the ledger and the order, and begins whatever the money must do next. */
export async function recordOutcome(
  desk: OrderDesk,
  asked: PaymentOperation,
  outcome: Outcome,
): Promise<PaymentOperation> {
  const { tx, books, stored } = desk;
  if (outcome.type === 'waiting') {
    return books.amend(asked, {
      status: 'waiting',
      paymentRef: outcome.paymentRef,
      actionUrl: outcome.actionUrl,
    });
  }

  let operation = end(desk, asked, outcome);
  if (outcome.type === 'hold_lapsed') enter(desk, operation, 'lapse');
  if (outcome.type === 'succeeded' && operation.kind === 'void') enter(desk, operation, 'void');
  if (outcome.type === 'succeeded' && asked.intent) {
    enter(desk, operation, 'hold');
    const { paymentRef, holdExpiresAt = null } = outcome;
    const hold = { paymentRef, holdExpiresAt, authorizedCents: operation.amountCents };
    try {
      await applyHold(desk, operation, asked.intent, hold);
      return operation;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // No order wants this hold now, so the next step voids it.
      operation = books.amend(operation, { failure: { code: error.code } });
    }
  }
  if (asked.intent) freeHeldPlace(tx, operation.orderId);

  if (stored) {
    const change = new OrderChange(desk, stored);
    // Even an answer that changes no amount ends the "payment in progress" that screens show.
    change.update({});
    applyToOrder(change, operation, outcome);
    await change.save();
  } else {
    books.pursue(operation, NO_MONEY);
  }
  return operation;
}
