import type { SavedCard } from '@butcher/core/contract/payments';
import { capitalize } from '@butcher/core/locales/formats';
import type { PaymentParties, SessionCall } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import type { Customers } from './customers.ts';
import { hasShopLeft, asShop, isRefusal } from './requests.ts';

interface SavedCards {
  /** Gives the secret with which Stripe's fields show and save this customer's cards. */
  unlock: (call: SessionCall) => Promise<string>;
  list: (parties: PaymentParties) => Promise<SavedCard[]>;
  /** One card, or else all. The nameless customer stays, since its payments are found through it. */
  remove: (call: PaymentParties & { cardId?: string }) => Promise<void>;
}

const componentsFor = ({ kind }: SessionCall): Stripe.CustomerSessionCreateParams['components'] => ({
  payment_element: {
    enabled: true,
    features: {
      // A page whose whole purpose is to save the card offers no choice about it.
      ...(kind !== 'save' && { payment_method_save: 'enabled', payment_method_save_usage: 'on_session' }),
      payment_method_redisplay: 'enabled',
      // Cards are removed in the app, which knows whether an order counts on them.
      payment_method_remove: 'disabled',
    },
  },
});

/** A shop can delete a customer in its dashboard, and those made in test mode do not exist in live mode. */
const isGone = (error: unknown): boolean => isRefusal(error) && error.code === 'resource_missing';

function cardOf({ id, card }: Stripe.PaymentMethod): SavedCard[] {
  if (!card) return [];
  const brand = (card.display_brand ?? card.brand).split('_').map(capitalize).join(' ');
  const expiry = `${String(card.exp_month).padStart(2, '0')}/${String(card.exp_year).slice(-2)}`;
  return [{ cardId: id, brand, lastFour: card.last4, expiry }];
}

async function methodsOf(
  stripe: Stripe,
  customers: Customers,
  parties: PaymentParties,
): Promise<Stripe.PaymentMethod[]> {
  const customer = parties.paymentAccount && (await customers.find(parties));
  if (!customer) return [];
  try {
    return await Array.fromAsync(
      stripe.customers.listPaymentMethods(customer, { limit: 100 }, asShop(parties)),
    );
  } catch (error) {
    if (isGone(error) || hasShopLeft(error)) return [];
    throw error;
  }
}

export const createSavedCards = (stripe: Stripe, customers: Customers): SavedCards => ({
  async unlock(parties) {
    const secretFor = async (customer: string): Promise<string> =>
      (
        await stripe.customerSessions.create(
          { customer, components: componentsFor(parties) },
          asShop(parties),
        )
      ).client_secret;

    const known = await customers.find(parties);
    try {
      if (known) return await secretFor(known);
    } catch (error) {
      if (!isGone(error)) throw error;
    }
    return secretFor(await customers.create(parties, known));
  },

  list: async (parties) => (await methodsOf(stripe, customers, parties)).flatMap(cardOf),

  async remove(call) {
    for (const { id } of await methodsOf(stripe, customers, call))
      if (id === (call.cardId ?? id)) await stripe.paymentMethods.detach(id, {}, asShop(call));
  },
});
