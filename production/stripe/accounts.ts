import type { PaymentAccount } from '@butcher/core/contract/payments';
import type { PaymentGateway } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { hasShopLeft, isRefusal, type NoteRefusal } from './requests.ts';

type Account = Stripe.V2.Core.Account;
type Missing = PaymentAccount['missing'][number];

const DASHBOARD = 'https://dashboard.stripe.com';

/** Stripe names a requirement by its field. The first match counts. */
const REQUIREMENTS: [RegExp, Missing][] = [
  [/document/, 'documents'],
  [/external_account|payout_method|bank_account/, 'bank_account'],
  [/terms_of_service|tos_acceptance/, 'terms'],
  [/representative|person|individual|owner|director|executive/, 'people'],
  [/business|company|entity_type|profile|mcc|support|statement_descriptor/, 'business'],
];

function standingOf({ closed, rejection, configuration, requirements }: Account): PaymentAccount {
  const missing = (requirements?.entries ?? [])
    .filter(
      (entry) => entry.awaiting_action_from === 'user' && entry.minimum_deadline.status !== 'eventually_due',
    )
    .map(({ description }) => REQUIREMENTS.find(([field]) => field.test(description))?.[1] ?? 'other');
  const cards = configuration?.merchant?.capabilities?.card_payments?.status;

  function statusOf(): PaymentAccount['status'] {
    if (closed === true || rejection || cards === 'unsupported') return 'closed';
    if (cards === 'active') return 'active';
    return missing.length > 0 ? 'incomplete' : 'in_review';
  }
  return { status: statusOf(), missing: [...new Set(missing)], dashboardUrl: DASHBOARD };
}

export function createAccounts(
  stripe: Stripe,
  pageOrigin: string,
  noteRefusal: NoteRefusal,
): Pick<PaymentGateway, 'openAccount' | 'openOnboarding' | 'checkAccount'> {
  const { protocol, hostname } = new URL(pageOrigin);
  const withWallets = new Set<string>();

  /** Apple Pay and Google Pay show only on a public domain that the shop's own account has registered. */
  async function allowWallets(stripeAccount: string): Promise<void> {
    if (protocol !== 'https:' || withWallets.has(stripeAccount)) return;
    const domain = { domain_name: hostname };
    const { data: known } = await stripe.paymentMethodDomains.list(domain, { stripeAccount });
    if (known.length === 0) await stripe.paymentMethodDomains.create(domain, { stripeAccount });
    withWallets.add(stripeAccount);
  }

  async function read(id: string): Promise<PaymentAccount> {
    try {
      return standingOf(
        await stripe.v2.core.accounts.retrieve(id, { include: ['configuration.merchant', 'requirements'] }),
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // An account that the operator made by hand may be known only to the first version of the API.
      const { charges_enabled: isActive } = await stripe.accounts.retrieve(id);
      return { status: isActive ? 'active' : 'incomplete', missing: [], dashboardUrl: DASHBOARD };
    }
  }

  return {
    // No identity is filled in: a French platform that collects any must use account tokens.
    async openAccount(shopId, ownerEmail) {
      const requested = { requested: true };
      const { id } = await stripe.v2.core.accounts.create(
        {
          contact_email: ownerEmail,
          dashboard: 'full',
          identity: { country: 'fr' },
          configuration: {
            merchant: { capabilities: { card_payments: requested, cartes_bancaires_payments: requested } },
          },
          defaults: {
            currency: 'eur',
            // Otherwise the operator would pay the shops' fees and bear their losses.
            responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
          },
          metadata: { shop_id: shopId },
        },
        { idempotencyKey: `account:${shopId}` },
      );
      return id;
    },

    async openOnboarding({ paymentAccount, returnUrl }) {
      const { url } = await stripe.v2.core.accountLinks.create({
        account: paymentAccount,
        use_case: {
          type: 'account_onboarding',
          // Asking for everything now spares the shop a stop in the middle of its trade.
          account_onboarding: {
            refresh_url: returnUrl,
            return_url: returnUrl,
            collection_options: { fields: 'eventually_due' },
          },
        },
      });
      return { url };
    },

    async checkAccount(id) {
      try {
        const account = await read(id);
        if (account.status === 'active') await allowWallets(id).catch(noteRefusal);
        return account;
      } catch (error) {
        if (!hasShopLeft(error)) throw error;
        noteRefusal(error);
        return { status: 'closed', missing: [], dashboardUrl: null };
      }
    },
  };
}
