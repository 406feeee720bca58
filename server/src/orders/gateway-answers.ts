import { ApiError } from '@butcher/core/contract/errors';
import { askGateway, type GatewayAnswer } from '../payments/ask-gateway.ts';
import type { PaymentStep } from '../payments/order-payments.ts';
import { patienceOf, withDeadline } from '../payments/patience.ts';
import { NO_MONEY } from '../payments/reconciler.ts';
import type { Parties } from '../platform/db/access.ts';
import type { Services } from '../platform/services.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import { acceptWithCard } from './model/agreement.ts';
import { decideAmendment, selectAwaitedAmendment, type AwaitedAmendment } from './model/amendments.ts';
import { recordLateHold } from './model/late-hold.ts';
import { OrderChange } from './model/order-change.ts';
import { coverBy } from './model/record.ts';
import { loseHold, settle } from './model/settlement.ts';
import { lockOrder, type OrderLock } from './model/store.ts';
import { recordRefund, recordRefusal, type Books } from './refund-answers.ts';
import { recordTaking } from './taking-answers.ts';

type FinalAnswer = Exclude<GatewayAnswer, { type: 'waiting' | 'refund_refused' }>;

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
  const answer = await withDeadline(askGateway(gateway, step, clock.now()), patienceOf(services)).catch(
    (err: unknown) => {
      log.warn({ err, stepId: id, kind: step.kind }, 'the gateway gave no answer');
    },
  );
  if (!answer) return step;

  const { recorded, toSend } = await db.asDatabaseOwner().transaction(async (tx) => {
    const [lock, [amendment]] = await Promise.all([
      lockOrder(tx, orderId, null, clock.now()),
      amendmentId ? tx.run(selectAwaitedAmendment({ orderId, id: amendmentId })) : [],
    ]);
    const current = lock.payments.findStep(id);
    if (!current) throw new Error('A step was sent before it was committed');
    await recordAnswer(lock, current, answer, amendment);
    return { recorded: lock.payments.findStep(id) ?? current, toSend: lock.payments.toSend };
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

/** Lets `record` change the order, if there is one, then begins whatever step must follow. */
export async function keepBooks(
  lock: OrderLock,
  parties: Parties,
  record: (books: Books) => Promise<void> | void,
): Promise<void> {
  const change = lock.stored && new OrderChange(lock, lock.stored);
  // Even an answer that changes no amount changes the payment's status.
  change?.update({});
  await record({ ...lock, change });
  if (change) await change.save();
  else lock.payments.reconcile(parties, NO_MONEY);
}

async function recordAnswer(
  lock: OrderLock,
  asked: PaymentStep,
  answer: GatewayAnswer,
  amendment: AwaitedAmendment | undefined,
): Promise<void> {
  const { payments } = lock;
  if (asked.endedAt && !overturns(asked, answer)) {
    if (asked.dueAt && lock.now >= after(asked.endedAt, LAST_LOOK_AFTER))
      payments.updateStep(asked, { dueAt: null });
    return;
  }
  if (answer.type === 'refund_refused')
    return keepBooks(lock, asked, (books) => recordRefusal(books, asked, answer.refunds));
  if (answer.type === 'waiting') {
    const { paymentRef, actionUrl, awaitsFunds = false } = answer;
    payments.updateStep(asked, { status: 'waiting', paymentRef, actionUrl, awaitsFunds });
    if (!awaitsFunds || asked.awaitsFunds) return;
    return keepBooks(lock, asked, ({ change }) => {
      change?.record('refund_delayed', { amountCents: asked.amountCents });
      change?.notify('refund_awaits_funds');
    });
  }

  const step = payments.endStep(asked, endingOf(asked, answer, lock.now));
  if (answer.type === 'succeeded' && (step.kind === 'hold' || step.kind === 'void'))
    payments.enter(step, step.kind);
  if (answer.type === 'succeeded' && amendment) {
    try {
      return await acceptWithCard(lock, step, amendment, coverBy(step, answer.holdExpiresAt));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // No order wants this hold now, so the next step voids it.
      payments.updateStep(step, { failure: { code: error.code } });
    }
  }
  if (amendment?.lines)
    decideAmendment(lock, amendment, 'declined', answer.type === 'declined' ? 'bank' : 'rules');
  await keepBooks(lock, step, (books) => recordMoney(books, step, answer));
}

function endingOf({ kind, abandoned }: PaymentStep, answer: FinalAnswer, now: Date): Partial<PaymentStep> {
  if (answer.type === 'succeeded')
    return { status: 'succeeded', paymentRef: answer.paymentRef, failure: null };
  if (answer.type === 'captured') return { status: kind === 'capture' ? 'succeeded' : 'failed' };
  return {
    status: 'failed',
    failure: {
      code: 'payment_declined',
      providerMessage: answer.type === 'declined' ? answer.message : undefined,
    },
    dueAt: abandoned && answer.type === 'never_arrived' ? after(now, LAST_LOOK_AFTER) : null,
  };
}

function recordMoney(books: Books, step: PaymentStep, answer: FinalAnswer): void {
  if (step.cardRef && books.change) recordLateHold(books.change, step, answer);
  if (answer.type === 'captured') recordTaking(books, step, 'capture', answer.amountCents);
  if (answer.type === 'hold_lapsed') recordLapse(books, step);
  if (answer.type === 'succeeded' && step.kind === 'sale')
    recordTaking(books, step, 'sale', step.amountCents);
  if (answer.type === 'succeeded' && step.kind === 'refund') recordRefund(books, step);
}

function recordLapse({ payments, change }: Books, step: PaymentStep): void {
  payments.enter(step, 'lapse');
  if (!change?.order.holdExpiresAt || change.order.paymentRef !== step.paymentRef) return;
  loseHold(change);
  settle(change);
}
