import type { PaymentAccount } from '@butcher/core/contract/payments';
import { sql } from 'kysely';
import { CALLER_OWNS_IT } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Context, Handler } from '../platform/http/handlers.ts';
import { spend } from '../platform/http/rate-limits.ts';
import type { Services } from '../platform/services.ts';
import type { Payee } from '../ports/payment-gateway.ts';
import { orUnavailable, PROVIDER_READS } from './patience.ts';

const selectOwnAccount = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('shops')
    .select(['id as shopId', 'paymentAccount'])
    .where('id', '=', shopId)
    .where(CALLER_OWNS_IT),
);

async function readOwnPayee(context: Context, shopId: string): Promise<Payee> {
  const { db, caller } = context;
  const payee = await db.asUser(caller).run(selectOwnAccount({ shopId })).then(firstOrRefuse);
  await spend(context, PROVIDER_READS, caller.profileId);
  return payee;
}

/** Asks the provider where the account stands, and has its shop take cards only while it can. */
export async function checkAccount(
  { db, gateway }: Services,
  { shopId, paymentAccount }: Payee,
): Promise<PaymentAccount> {
  if (!paymentAccount) return { status: 'none', missing: [], dashboardUrl: null };
  const account = await gateway.checkAccount(paymentAccount);
  const cardsBlocked = account.status !== 'active';
  await db.asDatabaseOwner().run(
    query
      .updateTable('shops')
      .set({ cardsBlocked })
      .where((eb) => eb.and({ id: shopId, paymentAccount, cardsBlocked: !cardsBlocked })),
  );
  return account;
}

export const getPaymentAccount: Handler<'get_payment_account'> = async (input, context) => {
  const payee = await readOwnPayee(context, input.shopId);
  return orUnavailable(context, checkAccount(context, payee));
};

/** Gives the account that the shop then has, which is the operator's if they recorded one meanwhile. */
async function openAccount({ db, caller, gateway }: Context, shopId: string): Promise<string> {
  const { email } = await db
    .asUser(caller)
    .run(query.selectFrom('identities').select('email').where('profileId', '=', caller.profileId))
    .then(firstOrRefuse);
  const opened = await gateway.openAccount(shopId, email);
  const [shop] = await db.asDatabaseOwner().run(sql<{ paymentAccount: string }>`
    update shops set
      payment_account = coalesce(payment_account, ${opened}), cards_blocked = cards_blocked or payment_account is null
    where id = ${shopId} returning payment_account`);
  return shop?.paymentAccount ?? opened;
}

export const setUpPayments: Handler<'set_up_payments'> = async (input, context) => {
  const { gateway, settings } = context;
  const payee = await readOwnPayee(context, input.shopId);
  // A phone's browser has no session, so it is only told to go back to the app.
  const returnUrl = `${settings.publicUrl}/${input.from === 'phone' ? 'payments/done' : 'counter/shop/payments'}`;

  async function begin(): Promise<{ url: string }> {
    const paymentAccount = payee.paymentAccount ?? (await openAccount(context, payee.shopId));
    return gateway.openOnboarding({ paymentAccount, returnUrl });
  }
  return orUnavailable(context, begin());
};
