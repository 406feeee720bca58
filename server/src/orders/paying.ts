import { ApiError } from '@butcher/core/contract/errors';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { CardPayment } from '@butcher/core/contract/payments';
import { estimateOf, holdFor } from '@butcher/core/rules/pricing';
import { offerFor, readOffers } from '../catalog/offers.ts';
import { isCharge, type PaymentStep } from '../payments/order-payments.ts';
import { spendSession } from '../payments/sessions.ts';
import { query } from '../platform/db/statements.ts';
import type { Context, Handler } from '../platform/http/handlers.ts';
import { requireShopTakingOrders } from '../shops/storefront.ts';
import { holdPlace } from '../slots/bookings.ts';
import { withOrder, type ActionRequest } from './act.ts';
import { sendStep } from './gateway-answers.ts';
import { abandonCharge, proposeAmendment, type Terms } from './model/amendments.ts';
import { priceLines } from './model/lines.ts';
import { orderIdOf } from './model/record.ts';
import { lockOrder, type OrderLock } from './model/store.ts';
import { viewOrder } from './views.ts';

/** What the server itself works out that the card is asked for: a hold for these terms, or else a sale. */
interface Charge {
  shopId: string;
  amountCents: number;
  terms: Terms | null;
}

type Pricing = (lock: OrderLock) => Promise<Charge> | Charge;

export const holdToCover = (shopId: string, terms: Terms): Charge => ({
  shopId,
  amountCents: holdFor(estimateOf(terms.lines)),
  terms,
});

export function refuseCharge(
  code: 'price_changed' | 'payment_needed',
  { amountCents, terms }: Charge,
): never {
  throw new ApiError(code, { amountCents, ...(terms && { estimateCents: estimateOf(terms.lines) }) });
}

export const createOrder: Handler<'create_order'> = (input, context) => {
  const { shopId } = input;
  const orderId = orderIdOf(context.caller.profileId, input);
  const slotStart = new Date(input.slotStart);

  return payByCard(context, orderId, input.payment, async ({ tx, stored }) => {
    if (stored) throw new ApiError('already_ordered', { orderId });
    const [, offers] = await Promise.all([
      requireShopTakingOrders(tx, shopId, context.gateway),
      readOffers(tx, { shopId, itemIds: input.lines.map((line) => line.itemId) }, slotStart),
    ]);
    const lines = priceLines(input.lines.map((line) => ({ ...line, offer: offerFor(line, offers) })));
    return holdToCover(shopId, { slotStart, lines });
  });
};

/** The way of every card payment. Repeating it gives the first one's outcome. */
export async function payByCard(
  context: Context,
  orderId: string,
  payment: CardPayment,
  price: Pricing,
): Promise<PaymentOutcome> {
  const begun = await pastChallenge(context, { orderId, side: 'customer' }, () =>
    beginCharge(context, orderId, payment, price),
  );
  const { status, failure, actionUrl } = begun.endedAt ? begun : await sendStep(context, begun);
  if (failure) throw new ApiError(failure.code, failure);
  if (status === 'succeeded') return { status: 'done', order: await viewOrder(context, orderId, 'customer') };
  if (actionUrl) return { status: 'action_required', actionUrl };
  throw new ApiError('payment_unconfirmed');
}

/** Commits the intent to charge, or finds the step that this payment already began. */
function beginCharge(
  { db, caller, clock }: Context,
  orderId: string,
  { sessionId, methodToken, ...seen }: CardPayment,
  price: Pricing,
): Promise<PaymentStep> {
  const customerId = caller.profileId;
  return db.asClerk(caller).transaction(async (tx) => {
    const now = clock.now();
    const [lock, session] = await Promise.all([
      lockOrder(tx, orderId, { side: 'customer', profileId: customerId }, now),
      spendSession(tx, sessionId, now),
    ]);
    const { payments, stored } = lock;
    const earlier = payments.findStep(sessionId);
    if (earlier?.customerId === customerId) return earlier;

    const charge = await price(lock);
    const { shopId, amountCents, terms } = charge;
    const kind = terms ? 'hold' : 'sale';
    if (amountCents !== seen.amountCents) refuseCharge('price_changed', charge);
    requireNoChargeInFlight(lock, kind);
    if (session?.shopId !== shopId || session.kind !== kind || session.amountCents !== amountCents) {
      throw new ApiError('payment_session_expired');
    }

    const parties = { orderId, customerId, shopId };
    if (terms && terms.slotStart.getTime() !== stored?.order.slotStart.getTime()) {
      await holdPlace(tx, { ...parties, slotStart: terms.slotStart }, now);
    }
    const amendmentId = terms && proposeAmendment(lock, parties, terms).id;
    return payments.beginStep(parties, {
      ...session,
      id: sessionId,
      methodToken,
      amendmentId,
      paymentRef: null,
    });
  });
}

/** A hold that was given up will pay for nothing, whereas a supplement that lands is paid. */
export function requireNoChargeInFlight({ payments }: OrderLock, kind: 'hold' | 'sale'): void {
  if (payments.inFlight.some((step) => step.kind === kind && (kind === 'sale' || !step.abandoned))) {
    throw new ApiError('payment_in_progress');
  }
}

/** Says whether there was any. */
const abandonChallenges = (
  context: Context,
  { orderId, side }: Pick<ActionRequest, 'orderId' | 'side'>,
  only?: string,
): Promise<boolean> =>
  withOrder(context, orderId, { ...context.caller, side }, (lock) => {
    const challenged = lock.payments.inFlight.filter(
      (step) => isCharge(step) && step.status === 'waiting' && step.id === (only ?? step.id),
    );
    for (const step of challenged) abandonCharge(lock, step);
    return challenged.length > 0;
  });

export const abandonPayment: Handler<'abandon_payment'> = async ({ sessionId: id }, context) => {
  const { db, caller } = context;
  const own = { id, customerId: caller.profileId };
  const [step] = await db.asUser(caller).run(
    query
      .selectFrom('paymentSteps')
      .select('orderId')
      .where((eb) => eb.and(own)),
  );
  if (step) await abandonChallenges(context, { ...step, side: 'customer' }, id);
  return {};
};

/** A 3-D Secure challenge that somebody walked away from must not block the order: it is given up. */
export async function pastChallenge<Result>(
  context: Context,
  about: Pick<ActionRequest, 'orderId' | 'side'>,
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    const isBlocked = error instanceof ApiError && error.code === 'payment_in_progress';
    if (isBlocked && (await abandonChallenges(context, about))) return attempt();
    throw error;
  }
}
