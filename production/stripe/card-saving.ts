import type { CardSaving, PaymentGateway } from '@butcher/server/ports/payment-gateway';
import Stripe from 'stripe';
import type { Customers } from './customers.ts';
import { challengePageUrl } from './pages.ts';
import { declined } from './payment-status.ts';
import { asShop, findByKey, isFault, isRefusal, isReplay, type NoteRefusal } from './requests.ts';

type Call = Parameters<PaymentGateway['lookupSaving']>[0];

/** Throws while Stripe has not decided. */
function savingOf(intent: Stripe.SetupIntent, call: Call, pageOrigin: string): CardSaving {
  const { id, status, payment_method: cardId } = intent;
  if (status === 'succeeded' && typeof cardId === 'string') return { status: 'saved', cardId };
  if (status === 'requires_payment_method' || status === 'canceled')
    return declined(intent.last_setup_error, call.language);
  if (status !== 'requires_action') throw new Error(`Stripe’s set-up ${id} is still ${status}`);
  const secrets = { ...asShop(call), sessionId: call.key, clientSecret: intent.client_secret ?? '' };
  return { status: 'action_required', id, actionUrl: challengePageUrl(pageOrigin, call.language, secrets) };
}

export function createCardSaving(
  stripe: Stripe,
  customers: Customers,
  pageOrigin: string,
  noteRefusal: NoteRefusal,
): Pick<PaymentGateway, 'saveCard' | 'lookupSaving'> {
  const intents = stripe.setupIntents;

  async function lookupSaving(call: Call): Promise<CardSaving | null> {
    const customer = call.paymentAccount && (await customers.find(call));
    const made =
      customer && (await findByKey(intents.list({ customer, limit: 100 }, asShop(call)), call.key));
    return made ? savingOf(made, call, pageOrigin) : null;
  }

  return {
    lookupSaving,
    async saveCard(call) {
      const customer = call.paymentAccount && (await customers.find(call));
      if (!customer) return declined(null, call.language);
      try {
        const made = await intents.create(
          {
            usage: 'off_session',
            allowed_payment_method_types: ['card'],
            // French banks decline later payments that follow no authentication.
            payment_method_options: { card: { request_three_d_secure: 'challenge' } },
            customer,
            confirmation_token: call.method,
            confirm: true,
            use_stripe_sdk: true,
            metadata: { operation_key: call.key },
          },
          { ...asShop(call), idempotencyKey: call.key },
        );
        return savingOf(
          isReplay(made) ? await intents.retrieve(made.id, {}, asShop(call)) : made,
          call,
          pageOrigin,
        );
      } catch (error) {
        if (isRefusal(error) || error instanceof Stripe.errors.StripePermissionError) {
          noteRefusal(error);
          return declined(error, call.language);
        }
        const found = isFault(error) && (await lookupSaving(call));
        if (found) return found;
        throw error;
      }
    },
  };
}
