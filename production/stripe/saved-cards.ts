import type { PaymentParties } from '@butcher/server/ports/payment-gateway';
import Stripe from 'stripe';
import type { Customers } from './customers.ts';
import { asShop, isRefusal } from './requests.ts';

interface SavedCards {
  /** Gives the secret with which Stripe's fields show, save and remove this customer's cards. */
  unlock: (parties: PaymentParties) => Promise<string>;
  forget: (parties: PaymentParties) => Promise<void>;
}

const COMPONENTS: Stripe.CustomerSessionCreateParams['components'] = {
  payment_element: {
    enabled: true,
    features: {
      payment_method_save: 'enabled',
      payment_method_save_usage: 'on_session',
      payment_method_redisplay: 'enabled',
      payment_method_remove: 'enabled',
    },
  },
};

/** A shop can delete a customer in its dashboard, and those made in test mode do not exist in live mode. */
const isGone = (error: unknown): boolean => isRefusal(error) && error.code === 'resource_missing';

export const createSavedCards = (stripe: Stripe, customers: Customers): SavedCards => ({
  async unlock(parties) {
    const secretFor = async (customer: string): Promise<string> =>
      (await stripe.customerSessions.create({ customer, components: COMPONENTS }, asShop(parties)))
        .client_secret;

    const known = await customers.find(parties);
    try {
      if (known) return await secretFor(known);
    } catch (error) {
      if (!isGone(error)) throw error;
    }
    return secretFor(await customers.create(parties, known));
  },

  // The nameless customer stays, since its payments are found through it.
  async forget(parties) {
    const customer = parties.paymentAccount && (await customers.find(parties));
    if (!customer) return;
    try {
      const cards = await stripe.customers
        .listPaymentMethods(customer, { limit: 100 }, asShop(parties))
        .autoPagingToArray({ limit: 10_000 });
      for (const { id } of cards) await stripe.paymentMethods.detach(id, {}, asShop(parties));
    } catch (error) {
      const hasShopLeft =
        error instanceof Stripe.errors.StripePermissionError && error.code === 'account_invalid';
      if (!isGone(error) && !hasShopLeft) throw error;
    }
  },
});
