import { ApiError } from '@butcher/core/contract/errors';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { CardPayment } from '@butcher/core/contract/payments';
import { estimateOf, holdFor } from '@butcher/core/rules/pricing';
import { CARD_KINDS, type PaymentOperation } from '../payments/operation.ts';
import { spendSession } from '../payments/sessions.ts';
import type { HoldIntent } from '../platform/db/columns.ts';
import { query } from '../platform/db/statements.ts';
import type { Context, Handler } from '../platform/http/handlers.ts';
import { holdPlace } from '../slots/bookings.ts';
import { openDesk, type OrderDesk } from './model/order-change.ts';
import { sendOperation } from './money/send.ts';
import { viewOrder } from './views.ts';

/** What the server itself works out that the card is asked for. Without an intent, it is a sale. */
interface Charge {
  shopId: string;
  amountCents: number;
  intent: HoldIntent | null;
}

export function holdToCover(
  { stored }: OrderDesk,
  shopId: string,
  slotStart: Date,
  lines: OrderLine[],
): Charge {
  const from = stored ? { state: stored.order.state, version: stored.order.version } : null;
  return {
    shopId,
    amountCents: holdFor(estimateOf(lines)),
    intent: { from, slotStart: slotStart.toISOString(), lines },
  };
}

export function refuseCharge(
  code: 'price_changed' | 'payment_needed',
  { amountCents, intent }: Charge,
): never {
  throw new ApiError(code, { amountCents, ...(intent && { estimateCents: estimateOf(intent.lines) }) });
}

async function abandonChallenge(
  context: Context,
  which: { orderId: string } | { id: string; customerId: string },
): Promise<boolean> {
  const [abandoned] = await context.db.asClerk(context.caller).run(
    query
      .updateTable('paymentOperations')
      .set({ abandoned: true })
      .where((eb) => eb.and(which))
      .where('endedAt', 'is', null)
      .where('status', '=', 'waiting')
      .where('kind', 'in', CARD_KINDS)
      .returningAll(),
  );
  if (abandoned) await sendOperation(context, abandoned);
  return abandoned !== undefined;
}

export const abandonPayment: Handler<'abandon_payment'> = async ({ sessionId }, context) => {
  await abandonChallenge(context, { id: sessionId, customerId: context.caller.profileId });
  return {};
};

/** A 3-D Secure challenge that somebody walked away from must not block the order: it is given up. */
export async function pastChallenge<Result>(
  context: Context,
  orderId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    const isBlocked = error instanceof ApiError && error.code === 'payment_in_progress';
    if (isBlocked && (await abandonChallenge(context, { orderId }))) return attempt();
    throw error;
  }
}

/** Commits the intent to charge, or finds the operation that this payment already began. */
function beginPayment(
  { db, caller, clock }: Context,
  orderId: string,
  payment: CardPayment,
  price: (desk: OrderDesk) => Promise<Charge> | Charge,
): Promise<PaymentOperation> {
  const customerId = caller.profileId;
  return db.asClerk(caller).transaction(async (tx) => {
    const now = clock.now();
    const [desk, session] = await Promise.all([
      openDesk(tx, orderId, { side: 'customer', profileId: customerId }, now),
      spendSession(tx, payment.sessionId, now),
    ]);
    const earlier = desk.books.earlierOperations.find(({ id }) => id === payment.sessionId);
    if (earlier?.customerId === customerId) return earlier;

    const charge = await price(desk);
    const { shopId, amountCents, intent } = charge;
    if (amountCents !== payment.amountCents) refuseCharge('price_changed', charge);
    if (desk.books.inFlight) throw new ApiError('payment_in_progress');

    const kind = intent ? 'hold' : 'sale';
    const parties = { orderId, customerId, shopId };
    if (session?.shopId !== shopId || session.kind !== kind || session.amountCents !== amountCents) {
      throw new ApiError('payment_session_expired');
    }
    if (intent && intent.slotStart !== desk.stored?.order.slotStart.toISOString()) {
      await holdPlace(tx, { ...parties, slotStart: new Date(intent.slotStart) }, now);
    }
    const { sessionId: id, methodToken } = payment;
    return desk.books.begin(parties, {
      ...session,
      id,
      methodToken,
      intent,
      paymentRef: null,
    });
  });
}

/** The way of every card payment. Repeating it gives the first one's outcome. */
export async function payByCard(
  context: Context,
  orderId: string,
  payment: CardPayment,
  price: (desk: OrderDesk) => Promise<Charge> | Charge,
): Promise<PaymentOutcome> {
  const begun = await pastChallenge(context, orderId, () => beginPayment(context, orderId, payment, price));
  const { status, failure, actionUrl } = begun.endedAt ? begun : await sendOperation(context, begun);
  if (failure) throw new ApiError(failure.code, failure);
  if (status === 'succeeded') return { status: 'done', order: await viewOrder(context, orderId, 'customer') };
  if (actionUrl) return { status: 'action_required', actionUrl };
  throw new ApiError('payment_unconfirmed');
}
