import type { Database } from '@butcher/server/platform/db/database';
import { query } from '@butcher/server/platform/db/statements';
import type { PaymentParties } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { asShop } from './requests.ts';

type Key = Record<keyof PaymentParties, string>;

/** A person is another Stripe customer at each shop, so a card saved at one shows at no other. */
export interface Customers {
  find: (parties: PaymentParties) => Promise<string | undefined>;
  /** Of two made at once, both callers get the same one. `goneId` is one that Stripe no longer knows. */
  create: (parties: PaymentParties, goneId?: string) => Promise<string>;
}

const tables = query.$extendTables<{ 'stripe.customers': Key & { stripeId: string } }>();

const keyOf = (parties: PaymentParties): Key => ({
  customerId: parties.customerId,
  shopId: parties.shopId,
  paymentAccount: asShop(parties).stripeAccount,
});

export function createCustomers(stripe: Stripe, db: Database): Customers {
  async function find(parties: PaymentParties): Promise<string | undefined> {
    const known = tables
      .selectFrom('stripe.customers')
      .select('stripeId')
      .where((eb) => eb.and(keyOf(parties)));
    const [row] = await db.asDatabaseOwner().run(known);
    return row?.stripeId;
  }

  async function create(parties: PaymentParties, goneId = ''): Promise<string> {
    // Stripe is told no name and no address.
    const { id: stripeId } = await stripe.customers.create({}, asShop(parties));
    const insert = tables
      .insertInto('stripe.customers')
      .values({ ...keyOf(parties), stripeId })
      .onConflict((conflict) =>
        conflict
          .constraint('customers_pkey')
          .doUpdateSet({ stripeId })
          .where('stripe.customers.stripeId', '=', goneId),
      );
    await db.asDatabaseOwner().run(insert);
    return (await find(parties)) ?? stripeId;
  }

  return { find, create };
}
