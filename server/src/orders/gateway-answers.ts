import { ApiError } from '@butcher/core/contract/errors';
import { netShares, splitOverRates, type VatShare } from '@butcher/core/rules/vat';
import { askGateway, type GatewayAnswer } from '../payments/ask-gateway.ts';
import { refundedShares, takenShares, type LedgerEntry } from '../payments/ledger.ts';
import type { PaymentStep } from '../payments/order-payments.ts';
import { NO_MONEY } from '../payments/reconciler.ts';
import type { Services } from '../platform/services.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import { acceptWithHold } from './model/agreement.ts';
import { decideAmendment, selectAmendment, type Amendment } from './model/amendments.ts';
import { OrderChange } from './model/order-change.ts';
import { loseHold, settle, unpaidShares } from './model/settlement.ts';
import { lockOrder, type OrderLock } from './model/store.ts';

type FinalAnswer = Exclude<GatewayAnswer, { type: 'waiting' }>;

/** A charge that was given up and not found may still be on its way to the gateway. */
const LAST_LOOK_AFTER = 10 * MINUTE;

/**
 * Sends a committed step with no lock or transaction open, records the answer, and goes on to the steps
 * that follow from it. Returns the first as it then stands: unchanged if no answer came, in which case
 * the recovery job takes over. Any number of servers may do this at once; one records it.
 */
export async function sendStep(services: Services, step: PaymentStep): Promise<PaymentStep> {
  const { db, gateway, clock, log } = services;
  const { id, orderId, amendmentId } = step;
  const answer = await askGateway(gateway, step, clock.now()).catch((err: unknown) => {
    log.warn({ err, stepId: id, kind: step.kind }, 'the gateway gave no answer');
  });
  if (!answer) return step;

  const { recorded, toSend } = await db.asOwner().transaction(async (tx) => {
    const [lock, [amendment]] = await Promise.all([
      lockOrder(tx, orderId, null, clock.now()),
      amendmentId ? tx.run(selectAmendment({ orderId, id: amendmentId })) : [],
    ]);
    const current = lock.payments.findStep(id);
    if (!current) throw new Error('A step was sent before it was committed');
    return { recorded: await recordAnswer(lock, current, answer, amendment), toSend: lock.payments.toSend };
  });
  await sendSteps(services, toSend);
  return recorded;
}

export async function sendSteps(services: Services, steps: readonly PaymentStep[]): Promise<void> {
  await Promise.all(steps.map((step) => sendStep(services, step)));
}

/** A refund can bounce, and a charge that was given up can still land. Nothing else outlives its end. */
const overturns = (ended: PaymentStep, { type }: GatewayAnswer): boolean =>
  ended.status === 'succeeded' ? type === 'refund_refused' : ended.abandoned && type === 'succeeded';

async function recordAnswer(
  lock: OrderLock,
  asked: PaymentStep,
  answer: GatewayAnswer,
  amendment: Amendment | undefined,
): Promise<PaymentStep> {
  const { payments, stored } = lock;
  if (asked.endedAt && !overturns(asked, answer)) {
    const isLastLook = asked.dueAt && lock.now >= after(asked.endedAt, LAST_LOOK_AFTER);
    return isLastLook ? payments.updateStep(asked, { dueAt: null }) : asked;
  }
  if (answer.type === 'waiting') {
    const { paymentRef, actionUrl } = answer;
    return payments.updateStep(asked, { status: 'waiting', paymentRef, actionUrl });
  }

  let step = payments.endStep(asked, endingOf(asked, answer, lock.now));
  if (answer.type === 'hold_lapsed') enter(lock, step, 'lapse');
  if (answer.type === 'succeeded' && (step.kind === 'hold' || step.kind === 'void'))
    enter(lock, step, step.kind);
  if (answer.type === 'succeeded' && amendment) {
    const { paymentRef, holdExpiresAt = null } = answer;
    try {
      await acceptWithHold(lock, step, amendment, {
        paymentRef,
        holdExpiresAt,
        authorizedCents: step.amountCents,
      });
      return step;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // No order wants this hold now, so the next step voids it.
      step = payments.updateStep(step, { failure: { code: error.code } });
    }
  }
  if (amendment?.lines)
    decideAmendment(lock, amendment, 'declined', answer.type === 'declined' ? 'bank' : 'rules');

  if (stored) {
    const change = new OrderChange(lock, stored);
    // Even an answer that changes no amount changes the payment's status.
    change.update({});
    applyToOrder(change, step, answer);
    await change.save();
  } else {
    payments.reconcile(step, NO_MONEY);
  }
  return step;
}

function endingOf({ abandoned }: PaymentStep, answer: FinalAnswer, now: Date): Partial<PaymentStep> {
  if (answer.type === 'succeeded')
    return { status: 'succeeded', paymentRef: answer.paymentRef, failure: null };
  if (answer.type === 'refund_refused') return { status: 'refused' };
  return {
    status: 'failed',
    failure: {
      code: 'payment_declined',
      providerMessage: answer.type === 'declined' ? answer.message : undefined,
    },
    dueAt: abandoned && answer.type === 'never_arrived' ? after(now, LAST_LOOK_AFTER) : null,
  };
}

function enter(
  { payments }: OrderLock,
  step: PaymentStep,
  kind: LedgerEntry['kind'],
  vat: VatShare[] = [],
): void {
  const { id: stepId, amountCents, paymentRef, paymentAccount } = step;
  payments.addEntry(step, { kind, amountCents, vat, paymentRef, paymentAccount, stepId });
}

function applyToOrder(change: OrderChange, step: PaymentStep, answer: FinalAnswer): void {
  if (answer.type === 'succeeded') {
    if (step.kind === 'capture' || step.kind === 'sale') recordTaking(change, step);
    if (step.kind === 'refund') recordRefund(change, step);
  } else if (answer.type === 'refund_refused') {
    recordRefusedRefund(change, step);
  } else if (answer.type === 'hold_lapsed' && change.order.holdExpiresAt) {
    loseHold(change);
    settle(change);
  }
}

function recordTaking(change: OrderChange, step: PaymentStep): void {
  const { kind, amountCents } = step;
  enter(change.lock, step, kind, splitOverRates(amountCents, unpaidShares(change)));
  const takenCents = change.order.takenCents + amountCents;
  change.update({ takenCents });
  change.update(
    kind === 'sale' ? { supplementCents: amountCents, supplementStatus: 'paid' } : { holdExpiresAt: null },
  );
  change.record(kind === 'sale' ? 'supplement_paid' : 'captured', { amountCents });

  if (change.order.state === 'cancelled') change.update({ refundDueCents: takenCents });
  else if (kind === 'sale') change.notify('supplement_approved');
  settle(change);
}

function recordRefund(change: OrderChange, step: PaymentStep): void {
  const { amountCents } = step;
  const { ledger } = change.lock.payments;
  const kept = netShares(takenShares(ledger), refundedShares(ledger));
  enter(change.lock, step, 'refund', splitOverRates(amountCents, kept));
  change.update({ refundedCents: change.order.refundedCents + amountCents });
  change.record('refunded', { amountCents });
  change.notify('refund_issued');
}

/** A bank can send a refund back days after accepting it, which the ledger then has to undo. */
function recordRefusedRefund(change: OrderChange, step: PaymentStep): void {
  const { id, amountCents } = step;
  const entry = change.lock.payments.ledger.find((each) => each.stepId === id);
  if (entry) {
    enter(change.lock, step, 'refund_failed', entry.vat);
    change.update({ refundedCents: change.order.refundedCents - amountCents });
  }
  change.record('refund_failed', { amountCents });
  change.notify('refund_failed');
}
