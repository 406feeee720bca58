import { hash } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { CardPayment } from '@butcher/core/contract/payments';
import { isFarAhead } from '@butcher/core/rules/late-hold';
import { estimateOf, holdFor } from '@butcher/core/rules/pricing';
import { admitCard, admitNewOrder, countDecline, readConduct } from '../admission/guards.ts';
import { isCharge, type PaymentStep } from '../payments/order-payments.ts';
import { excuseSession, spendSession } from '../payments/sessions.ts';
import type { Context } from '../platform/http/handlers.ts';
import { holdPlace } from '../slots/bookings.ts';
import { pastChallenge } from './challenges.ts';
import { sendStep } from './gateway-answers.ts';
import { selectAmendment, proposeAmendment, type Terms } from './model/amendments.ts';
import { lockOrder, type OrderLock } from './model/store.ts';
import { viewOrder } from './views.ts';

/** What the server itself works out that the card is asked for. All but a sale are for some terms. */
interface Charge {
  kind: 'hold' | 'save' | 'sale';
  shopId: string;
  amountCents: number;
  terms: Terms | null;
}

/** A call that pays. Whatever else it holds says what for. */
interface PayingCall {
  orderId: string;
  payment: CardPayment;
  slotStart?: string;
  lines?: unknown;
  added?: unknown;
  ifMissing?: unknown;
}

type Pricing = (lock: OrderLock) => Promise<Charge> | Charge;

export function chargeToCover(kind: 'hold' | 'save', shopId: string, terms: Terms): Charge {
  const amountCents = holdFor(estimateOf(terms.lines));
  return {
    kind,
    shopId,
    amountCents,
    terms: kind === 'save' ? { ...terms, agreedCents: amountCents } : terms,
  };
}

/** A hold, or a saved card for a slot that no hold would last until. */
export const chargeFor = (shopId: string, terms: Terms, now: Date): Charge =>
  chargeToCover(isFarAhead(terms.slotStart, now) ? 'save' : 'hold', shopId, terms);

export function refuseCharge(
  code: 'price_changed' | 'payment_needed',
  { amountCents, terms }: Charge,
): never {
  throw new ApiError(code, { amountCents, ...(terms && { estimateCents: estimateOf(terms.lines) }) });
}

/** The way of every card payment. Repeating it gives the first one's outcome. */
export async function payByCard(context: Context, call: PayingCall, price: Pricing): Promise<PaymentOutcome> {
  const { orderId } = call;
  const { step, isForOtherTerms } = await pastChallenge(context, { ...call, side: 'customer' }, () =>
    beginCharge(context, call, price),
  ).catch((error: unknown) => excuseSession(context, call.payment.sessionId, error));
  const { status, failure, actionUrl } = step.endedAt ? step : await sendStep(context, step);
  if (failure?.code === 'payment_declined' && !step.endedAt) await countDecline(context);
  if (failure) throw new ApiError(failure.code, failure);
  if (actionUrl) return { status: 'action_required', actionUrl };
  if (status !== 'succeeded') throw new ApiError('payment_unconfirmed');
  if (isForOtherTerms) throw new ApiError('earlier_terms_stand', { orderId });
  return { status: 'done', order: await viewOrder(context, orderId, 'customer') };
}

/** Commits the intent to charge, or finds the step that this payment already began. */
function beginCharge(
  context: Context,
  { orderId, payment, slotStart, lines, added, ifMissing }: PayingCall,
  price: Pricing,
): Promise<{ step: PaymentStep; isForOtherTerms?: boolean }> {
  const { db, caller, clock } = context;
  const { sessionId, methodToken } = payment;
  const callDigest = hash('sha256', JSON.stringify([slotStart, lines, added, ifMissing]), 'base64');
  const customerId = caller.profileId;
  return db.asClerk(caller).transaction(async (tx) => {
    const now = clock.now();
    const [lock, session] = await Promise.all([
      lockOrder(tx, orderId, { side: 'customer', profileId: customerId }, now),
      spendSession(tx, sessionId, now),
    ]);
    const { payments, stored } = lock;
    const earlier = payments.findStep(sessionId);
    if (earlier?.customerId === customerId) {
      const [first] = earlier.amendmentId
        ? await tx.run(selectAmendment({ orderId, id: earlier.amendmentId }))
        : [];
      return { step: earlier, isForOtherTerms: (first?.callDigest ?? callDigest) !== callDigest };
    }

    const [charge, conduct] = await Promise.all([
      price(lock),
      readConduct(tx, context, { orderId, shopId: session?.shopId ?? null }),
    ]);
    admitCard(conduct);
    if (!stored) admitNewOrder(conduct);
    const { kind, shopId, amountCents, terms } = charge;
    if (amountCents !== payment.amountCents) refuseCharge('price_changed', charge);
    requireNoChargeInFlight(lock, kind);

    const parties = { orderId, customerId, shopId };
    if (terms && terms.slotStart.getTime() !== stored?.order.slotStart.getTime()) {
      await holdPlace(tx, { ...parties, slotStart: terms.slotStart }, now);
    }
    if (session?.shopId !== shopId || session.kind !== kind || session.amountCents !== amountCents) {
      throw new ApiError('payment_session_expired');
    }
    const amendmentId = terms && proposeAmendment(lock, parties, terms, callDigest).id;
    return {
      step: payments.beginStep(parties, {
        ...session,
        id: sessionId,
        methodToken,
        amendmentId,
        paymentRef: null,
      }),
    };
  });
}

/** A hold or a saving that was given up will cover nothing, whereas a supplement that lands is paid. */
export function requireNoChargeInFlight({ payments }: OrderLock, kind: Charge['kind']): void {
  const isInTheWay = (step: PaymentStep): boolean =>
    step.kind === 'sale' ? kind === 'sale' : kind !== 'sale' && isCharge(step) && !step.abandoned;
  if (payments.inFlight.some(isInTheWay)) throw new ApiError('payment_in_progress');
}
