import type { Language } from '@butcher/core/locales/text';
import { after, DAY, SECOND } from '@butcher/server/platform/time/durations';
import type { Declined, Payment } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { stripeText } from './text.ts';

const USUAL_HOLD = 7 * DAY;

/** Stripe's own messages are in English, and some are written for programmers. */
export function declined(why: { code?: string; decline_code?: string } | null, language: Language): Declined {
  const { reasons, otherReason } = stripeText[language];
  const known = new Map<string | undefined, string>(Object.entries(reasons));
  return { status: 'declined', message: known.get(why?.decline_code) ?? known.get(why?.code) ?? otherReason };
}

function expiryOf({ latest_charge: charge, created }: Stripe.PaymentIntent): Date {
  const stated = typeof charge === 'object' && charge?.payment_method_details?.card?.capture_before;
  return stated ? new Date(stated * SECOND) : after(new Date(created * SECOND), USUAL_HOLD);
}

/** Throws while Stripe has not decided. */
export function paymentOf(intent: Stripe.PaymentIntent, language: Language, actionUrl: string): Payment {
  const { id, status } = intent;
  switch (status) {
    case 'requires_action':
      return { status: 'action_required', id, actionUrl };
    case 'requires_capture':
      return { status: 'authorized', id, amountCents: intent.amount_capturable, expiresAt: expiryOf(intent) };
    case 'succeeded':
      return { status: 'submitted_for_settlement', id, amountCents: intent.amount_received };
    case 'canceled':
      return { status: 'voided', id };
    case 'requires_payment_method':
      return declined(intent.last_payment_error, language);
    default:
      throw new Error(`Stripe’s payment ${id} is still ${status}`);
  }
}
