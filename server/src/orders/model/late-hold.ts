import type { GatewayAnswer } from '../../payments/ask-gateway.ts';
import { isCharge, type PaymentStep } from '../../payments/order-payments.ts';
import { abandonCharge } from './amendments.ts';
import type { OrderChange } from './order-change.ts';
import { awaitsLateHold, coverBy, lateHoldCentsOf, UNCOVERED } from './record.ts';

// What becomes of an order whose card was saved: one hold, or a flag that the customer or the shop answers.

export function askLateHold({ lock: { payments }, order, parties }: OrderChange): void {
  const saving = payments.steps.find(({ id }) => id === order.cardStepId);
  if (!saving) throw new Error('This order has no saved card');
  const { paymentRef: cardRef, paymentAccount, language } = saving;
  const hold = { kind: 'hold', amountCents: lateHoldCentsOf(order), paymentRef: null } as const;
  payments.toSend.push(payments.beginStep(parties, { ...hold, cardRef, paymentAccount, language }));
}

/** A hold that was given up stays out of the order, and so is voided. */
export function recordLateHold(change: OrderChange, step: PaymentStep, answer: GatewayAnswer): void {
  const { abandoned, amountCents } = step;
  if (!awaitsLateHold(change.order)) return;
  if (answer.type === 'succeeded' && !abandoned) {
    change.update(coverBy(step, answer.holdExpiresAt));
    change.moveTo('paid', { amountCents });
    return;
  }
  change.update({ holdFailedAt: change.lock.now });
  change.record('hold_failed', { amountCents });
  change.notify('hold_failed');
}

export function leaveOrderAtTill(change: OrderChange): void {
  for (const step of change.lock.payments.inFlight.filter(isCharge)) abandonCharge(change.lock, step);
  change.revise({ ...UNCOVERED, paymentMethod: 'till' });
  change.setLines(change.lines);
  change.record('left_at_till', { amountCents: change.order.tillCents });
  change.notify('due_at_till');
}
