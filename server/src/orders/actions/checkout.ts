import { ApiError } from '@butcher/core/contract/errors';
import { admitCard, admitNewOrder, admitNewTerms } from '../../admission/guards.ts';
import { offerFor, readOffers } from '../../catalog/offers.ts';
import { isCharge } from '../../payments/order-payments.ts';
import { openSession } from '../../payments/sessions.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { requireShopTakingOrders } from '../../shops/storefront.ts';
import { withOrder } from '../act.ts';
import { sendStep } from '../gateway-answers.ts';
import { priceLines } from '../model/lines.ts';
import { takeQuantities } from '../model/quantities.ts';
import { orderIdOf } from '../model/record.ts';
import { chargeFor, payByCard } from '../paying.ts';
import { viewOrder } from '../views.ts';

/** Whoever the payment itself would turn away is told before typing a card. */
export const openPaymentSession: Handler<'open_payment_session'> = (
  { draftId, isForNewTerms, ...session },
  context,
) => {
  const { shopId } = session;
  return openSession(context, session, {
    orderId: draftId ? orderIdOf(context.caller.profileId, { shopId, draftId }) : null,
    admit(conduct) {
      admitCard(conduct);
      if (draftId) admitNewOrder(conduct);
      if (isForNewTerms) admitNewTerms(conduct);
    },
  });
};

export const createOrder: Handler<'create_order'> = (input, context) => {
  const { shopId } = input;
  const orderId = orderIdOf(context.caller.profileId, input);
  const slotStart = new Date(input.slotStart);

  return payByCard(context, { ...input, orderId }, async (lock) => {
    const { tx, now, stored } = lock;
    if (stored) throw new ApiError('already_ordered', { orderId });
    const [, { offers, isLimited }] = await Promise.all([
      requireShopTakingOrders(tx, shopId, context.gateway),
      readOffers(tx, { shopId, itemIds: input.lines.map((line) => line.itemId) }, slotStart, now),
    ]);
    const lines = priceLines(input.lines.map((line) => ({ ...line, offer: offerFor(line, offers) })));
    const terms = { slotStart, lines, ifMissing: input.ifMissing, isOfAge: input.isOfAge };
    if (isLimited) await takeQuantities(lock, { orderId, shopId }, terms);
    return chargeFor(shopId, terms, now);
  });
};

export const getCheckout: Handler<'get_checkout'> = async (draft, context) => {
  const orderId = orderIdOf(context.caller.profileId, draft);
  const { stored, payments } = await withOrder(
    context,
    orderId,
    { ...context.caller, side: 'customer' },
    (lock) => lock,
  );
  const asked = stored ? undefined : payments.inFlight.find((step) => isCharge(step) && !step.abandoned);
  const step = asked && (await sendStep(context, asked));
  if (stored ?? (step?.status === 'succeeded' && !step.failure))
    return { status: 'placed', order: await viewOrder(context, orderId, 'customer') };
  // Paying again gives up a challenge that was never answered.
  return { status: step && !step.endedAt && !step.actionUrl ? 'pending' : 'none' };
};
