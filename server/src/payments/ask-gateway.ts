import { after, DAY, HOUR } from '../platform/time/durations.ts';
import type { CardSaving, GatewayCall, Payment, PaymentGateway, Refund } from '../ports/payment-gateway.ts';
import { isCharge, type PaymentStep } from './order-payments.ts';

/** A provider may forget a key after 24 hours, and a repeat would then charge again. */
export const REPEATABLE_FOR = 12 * HOUR;

export type GatewayAnswer =
  | { type: 'succeeded'; paymentRef: string; holdExpiresAt?: Date }
  /** For what it was asked or not: a shop can capture a hold itself, at the provider. */
  | { type: 'captured'; amountCents: number }
  | { type: 'waiting'; paymentRef: string; actionUrl: string | null; awaitsFunds?: boolean }
  | { type: 'declined'; message?: string }
  | { type: 'hold_lapsed' }
  | { type: 'refund_refused'; refunds: Refund[] }
  | { type: 'never_arrived' };

const mayRepeat = ({ status, abandoned, createdAt }: PaymentStep, now: Date): boolean =>
  status === 'pending' && !abandoned && now < after(createdAt, REPEATABLE_FOR);

const callOf = ({ id, customerId, shopId, paymentAccount }: PaymentStep): GatewayCall => ({
  key: id,
  customerId,
  shopId,
  paymentAccount,
});

const lookUp = (gateway: PaymentGateway, step: PaymentStep): Promise<Payment | null> =>
  gateway.lookup({ ...callOf(step), paymentId: step.paymentRef, language: step.language });

function askCard(
  gateway: PaymentGateway,
  step: PaymentStep,
  now: Date,
): Promise<Payment | CardSaving | null> {
  const { kind, amountCents, methodToken: method, cardRef: cardId } = step;
  const call = { ...callOf(step), amountCents, language: step.language ?? 'fr' };
  const isSent = mayRepeat(step, now);
  if (kind === 'save')
    return isSent && method ? gateway.saveCard({ ...call, method }) : gateway.lookupSaving(call);
  if (isSent && cardId) return gateway.authorizeSavedCard({ ...call, cardId });
  if (isSent && method) return gateway[kind === 'hold' ? 'authorize' : 'sale']({ ...call, method });
  return lookUp(gateway, step);
}

async function charge(gateway: PaymentGateway, step: PaymentStep, now: Date): Promise<GatewayAnswer> {
  let payment = await askCard(gateway, step, now);
  if (payment?.status === 'action_required' && step.abandoned) {
    // A card that is saved after all holds no money, and shows in its owner's account.
    if (step.kind === 'save') return { type: 'declined' };
    payment = await gateway.void({ ...callOf(step), key: `${step.id}:abandon`, paymentId: payment.id });
  }

  switch (payment?.status) {
    case undefined:
      return { type: 'never_arrived' };
    case 'action_required':
      return { type: 'waiting', paymentRef: payment.id, actionUrl: payment.actionUrl };
    case 'saved':
      return { type: 'succeeded', paymentRef: payment.cardId };
    case 'authorized':
      return { type: 'succeeded', paymentRef: payment.id, holdExpiresAt: payment.expiresAt };
    case 'submitted_for_settlement':
      // A hold that the shop has already captured counts as one until that capture is found.
      return { type: 'succeeded', paymentRef: payment.id, holdExpiresAt: after(step.createdAt, 7 * DAY) };
    case 'declined':
      return { type: 'declined', message: payment.message };
    case 'voided':
      return { type: 'declined' };
  }
}

async function closeHold(
  gateway: PaymentGateway,
  step: PaymentStep,
  paymentId: string,
  now: Date,
): Promise<GatewayAnswer> {
  const isCapture = step.kind === 'capture';
  const isSent = mayRepeat(step, now);
  const call = { ...callOf(step), paymentId, amountCents: step.amountCents };
  const payment = await (isSent ? gateway[isCapture ? 'capture' : 'void'](call) : lookUp(gateway, step));

  if (payment?.status === 'submitted_for_settlement')
    return { type: 'captured', amountCents: payment.amountCents };
  if (payment?.status === 'voided')
    return isCapture ? { type: 'hold_lapsed' } : { type: 'succeeded', paymentRef: paymentId };
  if (payment?.status === 'authorized' && !isSent) return { type: 'never_arrived' };
  throw new Error(`A ${step.kind} left its payment ${payment?.status ?? 'missing'}`);
}

async function refund(
  gateway: PaymentGateway,
  step: PaymentStep,
  paymentId: string,
  now: Date,
): Promise<GatewayAnswer> {
  const call = { ...callOf(step), paymentId, amountCents: step.amountCents };
  const status = await (mayRepeat(step, now)
    ? gateway.refund(call)
    : gateway.lookupRefund({ ...call, refundId: step.refundRef }));
  switch (status) {
    case null:
      return { type: 'never_arrived' };
    case 'succeeded':
      return { type: 'succeeded', paymentRef: paymentId };
    case 'pending':
    case 'awaiting_funds':
      return { type: 'waiting', paymentRef: paymentId, actionUrl: null, awaitsFunds: status !== 'pending' };
    case 'failed':
      return { type: 'refund_refused', refunds: (await gateway.readHistory(call)).refunds };
  }
}

/** Sends the step, or only looks it up once it is given up or too old. Throws while the outcome is unknown. */
export function askGateway(gateway: PaymentGateway, step: PaymentStep, now: Date): Promise<GatewayAnswer> {
  const { kind, paymentRef } = step;
  if (isCharge(step) || !paymentRef) return charge(gateway, step, now);
  return (kind === 'refund' ? refund : closeHold)(gateway, step, paymentRef, now);
}
