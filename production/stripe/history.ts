import { sum } from '@butcher/core/rules/money';
import { SECOND } from '@butcher/server/platform/time/durations';
import type { Dispute, PaymentGateway } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { refundOf } from './refunds.ts';
import { asShop, hasShopLeft } from './requests.ts';

/** What a shop reads beside a payment until the server gives its order's number. */
export const FIRST_DESCRIPTION = 'Commande en ligne, à retirer en boutique';

const CHANGES: Stripe.Event['type'][] = [
  'payment_intent.amount_capturable_updated',
  'payment_intent.succeeded',
  'payment_intent.canceled',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.updated',
  'charge.dispute.closed',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
];

export function paymentIdOf({ data: { object } }: Stripe.Event): string | undefined {
  const id = 'payment_intent' in object ? object.payment_intent : 'id' in object && object.id;
  return typeof id === 'string' && id.startsWith('pi_') ? id : undefined;
}

function disputeOf({ id, status, amount, balance_transactions: moves }: Stripe.Dispute): Dispute {
  const withdrawnCents = sum(moves.map((move) => Math.max(0, -move.amount)));
  const returnedCents = sum(moves.map((move) => Math.max(0, move.amount)));
  const endings: Partial<Record<string, Dispute['status']>> = {
    won: 'won',
    warning_closed: 'won',
    lost: 'lost',
    // Kept from becoming a chargeback, sometimes by paying it.
    prevented: withdrawnCents > returnedCents ? 'lost' : 'won',
  };
  return { id, status: endings[status] ?? 'open', amountCents: amount, withdrawnCents, returnedCents };
}

export const createHistory = (
  stripe: Stripe,
): Pick<PaymentGateway, 'readHistory' | 'listChanged' | 'describe'> => ({
  async readHistory(call) {
    const { status, description } = await stripe.paymentIntents.retrieve(call.paymentId, {}, asShop(call));
    const ofPayment = { payment_intent: call.paymentId, limit: 100 };
    const [refunds, disputes] =
      status === 'succeeded'
        ? await Promise.all([
            Array.fromAsync(stripe.refunds.list(ofPayment, asShop(call)), refundOf),
            Array.fromAsync(stripe.disputes.list(ofPayment, asShop(call)), disputeOf),
          ])
        : [[], []];
    const isDescribed = Boolean(description) && description !== FIRST_DESCRIPTION;
    return { isHeld: status === 'requires_capture', isDescribed, refunds, disputes };
  },

  // Stripe keeps 30 days of events, whether or not a webhook carried them.
  async listChanged(call) {
    if (!call.paymentAccount) return [];
    const created = { gte: Math.floor((call.since?.getTime() ?? 0) / SECOND) };
    try {
      const events = stripe.events.list({ types: CHANGES, created, limit: 100 }, asShop(call));
      return [...new Set(await Array.fromAsync(events, paymentIdOf))].filter((id) => id !== undefined);
    } catch (error) {
      if (hasShopLeft(error)) return [];
      throw error;
    }
  },

  async describe(call) {
    await stripe.paymentIntents.update(call.paymentId, { description: call.description }, asShop(call));
  },
});
