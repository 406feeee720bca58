import type { Language } from '@butcher/core/locales/text';
import type {
  SavedCardCall,
  ChargeCall,
  GatewayCall,
  Payment,
  PaymentGateway,
} from '@butcher/server/ports/payment-gateway';
import Stripe from 'stripe';
import { createAccounts } from './accounts.ts';
import { createCardSaving } from './card-saving.ts';
import type { Customers } from './customers.ts';
import { createHistory, FIRST_DESCRIPTION } from './history.ts';
import { cardPageUrl, challengePageUrl } from './pages.ts';
import { declined, paymentOf } from './payment-status.ts';
import { createRefunds } from './refunds.ts';
import { asShop, findByKey, isFault, isRefusal, isReplay, type NoteRefusal } from './requests.ts';
import { createSavedCards } from './saved-cards.ts';

type Intent = Stripe.PaymentIntent;

/** The charge says when the hold lapses. */
const WITH_CHARGE = { expand: ['latest_charge'] };

const wasNeverTried = ({ status, last_payment_error }: Intent): boolean =>
  status === 'requires_confirmation' || (status === 'requires_payment_method' && !last_payment_error);

export function createStripeGateway(
  stripe: Stripe,
  customers: Customers,
  pageOrigin: string,
  noteRefusal: NoteRefusal,
): PaymentGateway {
  const intents = stripe.paymentIntents;
  const savedCards = createSavedCards(stripe, customers);

  function answer(call: GatewayCall & { language?: Language | null }, intent: Intent): Payment {
    const language = call.language ?? 'fr';
    const secrets = { ...asShop(call), sessionId: call.key, clientSecret: intent.client_secret ?? '' };
    return paymentOf(intent, language, challengePageUrl(pageOrigin, language, secrets));
  }

  const retrieve = (call: GatewayCall, id: string): Promise<Intent> =>
    intents.retrieve(id, WITH_CHARGE, asShop(call));

  async function findMadeBy(call: GatewayCall): Promise<Intent | undefined> {
    const customer = await customers.find(call);
    const made =
      customer && (await findByKey(intents.list({ customer, limit: 100 }, asShop(call)), call.key));
    return made ? retrieve(call, made.id) : undefined;
  }

  // Neither this nor a capture sends the key. Each can happen only once, and a key would replay a 500 for a day.
  const cancel = (call: GatewayCall, id: string): Promise<Intent> =>
    intents.cancel(id, {}, asShop(call)).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      noteRefusal(error);
      return retrieve(call, id);
    });

  async function confirm(
    kind: 'hold' | 'sale',
    call: ChargeCall | SavedCardCall,
    customer: string,
  ): Promise<Intent> {
    const made = await intents.create(
      {
        amount: call.amountCents,
        currency: 'eur',
        description: FIRST_DESCRIPTION,
        capture_method: kind === 'hold' ? 'manual' : 'automatic',
        allowed_payment_method_types: ['card'],
        // Stripe refuses a token that was used before, or that stands for another customer's card.
        customer,
        ...('cardId' in call
          ? { payment_method: call.cardId, off_session: true }
          : { confirmation_token: call.method, use_stripe_sdk: true }),
        confirm: true,
        metadata: { operation_key: call.key },
        ...WITH_CHARGE,
      },
      { ...asShop(call), idempotencyKey: call.key },
    );
    return isReplay(made) ? retrieve(call, made.id) : made;
  }

  async function charge(kind: 'hold' | 'sale', call: ChargeCall | SavedCardCall): Promise<Payment> {
    // There is none if the shop's account was changed while the card page was open.
    const customer = call.paymentAccount && (await customers.find(call));
    if (!customer) return declined(null, call.language);
    try {
      return answer(call, await confirm(kind, call, customer));
    } catch (error) {
      if (isRefusal(error) || error instanceof Stripe.errors.StripePermissionError) noteRefusal(error);
      if (error instanceof Stripe.errors.StripeCardError) return declined(error, call.language);
      // Shut out of the account, we cannot see what an earlier try did. A hold lapses; a sale stays unknown.
      if (error instanceof Stripe.errors.StripePermissionError && kind === 'hold')
        return declined(error, call.language);

      // A key is also turned down when an earlier release first sent it, with other parameters.
      const mayExist =
        isRefusal(error) || isFault(error) || error instanceof Stripe.errors.StripeIdempotencyError;
      const made = mayExist && (await findMadeBy(call));
      if (made) return answer(call, wasNeverTried(made) ? await cancel(call, made.id) : made);
      if (isRefusal(error)) return declined(error, call.language);
      throw error;
    }
  }

  return {
    pageOrigin,
    needsPaymentAccount: true,

    async openSession(call) {
      const clientSecret = await savedCards.unlock(call);
      return { url: cardPageUrl(pageOrigin, call, { ...asShop(call), sessionId: call.key, clientSecret }) };
    },

    authorize: (call) => charge('hold', call),
    sale: (call) => charge('sale', call),
    authorizeSavedCard: (call) => charge('hold', call),
    ...createCardSaving(stripe, customers, pageOrigin, noteRefusal),

    async capture(call) {
      const { paymentId: id, amountCents } = call;
      try {
        return answer(call, await intents.capture(id, { amount_to_capture: amountCents }, asShop(call)));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        noteRefusal(error);
        const intent = await retrieve(call, id);
        // A hold that the bank no longer honours has lapsed, whatever its date.
        const isWorthless =
          error instanceof Stripe.errors.StripeCardError ||
          error.code === 'charge_expired_for_capture' ||
          intent.status === 'requires_payment_method';
        return answer(call, isWorthless ? await cancel(call, id) : intent);
      }
    },

    void: async (call) => answer(call, await cancel(call, call.paymentId)),

    async lookup(call) {
      if (!call.paymentAccount) return null;
      const intent = await (call.paymentId ? retrieve(call, call.paymentId) : findMadeBy(call));
      return intent ? answer(call, intent) : null;
    },

    ...createRefunds(stripe, noteRefusal),
    ...createHistory(stripe),
    ...createAccounts(stripe, pageOrigin, noteRefusal),
    listCards: savedCards.list,
    removeCard: savedCards.remove,
    forgetCustomer: savedCards.remove,
  };
}
