import pTimeout from 'p-timeout';
import { after, HOUR, SECOND } from '../platform/time/durations.ts';
import type { GatewayCall, Payment, PaymentGateway } from '../ports/payment-gateway.ts';
import type { PaymentOperation } from './operation.ts';

/** A provider may forget a key after 24 hours, and a repeat would then charge again. */
export const REPEATABLE_FOR = 12 * HOUR;

const TOO_SLOW = new Error('The gateway did not answer in time');

/** Two calls in a row still fit in the 15 seconds that the app waits. */
export const withDeadline = <Answer>(call: Promise<Answer>): Promise<Answer> =>
  pTimeout(call, { milliseconds: 6 * SECOND, message: TOO_SLOW });

export type Outcome =
  | { type: 'succeeded'; paymentRef: string; holdExpiresAt?: Date }
  | { type: 'waiting'; paymentRef: string; actionUrl: string | null }
  | { type: 'declined'; message?: string }
  | { type: 'hold_lapsed' }
  | { type: 'refund_refused' }
  | { type: 'never_arrived' };

const mayRepeat = ({ status, createdAt }: PaymentOperation, now: Date): boolean =>
  status === 'pending' && now < after(createdAt, REPEATABLE_FOR);

const callOf = ({ id, customerId, shopId, paymentAccount }: PaymentOperation): GatewayCall => ({
  key: id,
  customerId,
  shopId,
  paymentAccount,
});

const lookUp = (gateway: PaymentGateway, operation: PaymentOperation): Promise<Payment | null> =>
  gateway.lookup({ ...callOf(operation), paymentId: operation.paymentRef, language: operation.language });

async function charge(gateway: PaymentGateway, operation: PaymentOperation, now: Date): Promise<Outcome> {
  const { kind, amountCents, methodToken: method, language } = operation;
  const call = callOf(operation);
  let payment = await (mayRepeat(operation, now) && method && language
    ? gateway[kind === 'hold' ? 'authorize' : 'sale']({ ...call, amountCents, method, language })
    : lookUp(gateway, operation));

  if (payment?.status === 'action_required' && operation.abandoned) {
    payment = await gateway.void({ ...call, key: `${call.key}:abandon`, paymentId: payment.id });
  }

  switch (payment?.status) {
    case undefined:
      return { type: 'never_arrived' };
    case 'action_required':
      return { type: 'waiting', paymentRef: payment.id, actionUrl: payment.actionUrl };
    case 'authorized':
      return { type: 'succeeded', paymentRef: payment.id, holdExpiresAt: payment.expiresAt };
    case 'submitted_for_settlement':
      return { type: 'succeeded', paymentRef: payment.id };
    case 'declined':
      return { type: 'declined', message: payment.message };
    case 'voided':
      return { type: 'declined' };
  }
}

async function closeHold(
  gateway: PaymentGateway,
  operation: PaymentOperation,
  paymentId: string,
  now: Date,
): Promise<Outcome> {
  const isCapture = operation.kind === 'capture';
  const isSent = mayRepeat(operation, now);
  const call = { ...callOf(operation), paymentId, amountCents: operation.amountCents };
  const payment = await (isSent ? gateway[isCapture ? 'capture' : 'void'](call) : lookUp(gateway, operation));

  if (payment?.status === (isCapture ? 'submitted_for_settlement' : 'voided')) {
    return { type: 'succeeded', paymentRef: paymentId };
  }
  if (payment?.status === 'voided') return { type: 'hold_lapsed' };
  if (payment?.status === 'authorized' && !isSent) return { type: 'never_arrived' };
  throw new Error(`A ${operation.kind} left its payment ${payment?.status ?? 'missing'}`);
}

async function refund(
  gateway: PaymentGateway,
  operation: PaymentOperation,
  paymentId: string,
  now: Date,
): Promise<Outcome> {
  const call = { ...callOf(operation), paymentId, amountCents: operation.amountCents };
  switch (await (mayRepeat(operation, now) ? gateway.refund(call) : gateway.lookupRefund(call))) {
    case null:
      return { type: 'never_arrived' };
    case 'succeeded':
      return { type: 'succeeded', paymentRef: paymentId };
    case 'pending':
      return { type: 'waiting', paymentRef: paymentId, actionUrl: null };
    case 'failed':
      return { type: 'refund_refused' };
  }
}

/** Sends the operation, or only looks it up once sending is no longer safe. Throws while the outcome is unknown. */
export function askGateway(
  gateway: PaymentGateway,
  operation: PaymentOperation,
  now: Date,
): Promise<Outcome> {
  const { kind, paymentRef } = operation;
  if (kind === 'hold' || kind === 'sale' || !paymentRef) return withDeadline(charge(gateway, operation, now));
  return withDeadline((kind === 'refund' ? refund : closeHold)(gateway, operation, paymentRef, now));
}
