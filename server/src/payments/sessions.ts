import { insertion } from '../db/writes.ts';
import { randomUUID } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import type { CardPayment, paymentOperations } from '@butcher/core/contract/payments';
import { LIMITS } from '@butcher/core/rules/limits';
import { sql } from 'kysely';
import { precompile } from '../db/precompile.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Handlers } from '../http/handlers.ts';
import { after, HOUR } from '../time/durations.ts';
import { withDeadline } from './gateway-calls.ts';
import type { PaymentOperation } from './operation.ts';

const SESSION_LIFETIME = HOUR;

const callerLanguage = sql<NonNullable<PaymentOperation['language']>>`(
  select language from profiles where id = app.user_id()
)`.as('language');

const selectPayee = precompile((db, { shopId, now }: { shopId: string; now: Date }) =>
  db
    .selectFrom('shops')
    .select(['paymentAccount', callerLanguage])
    .select(
      sql<number>`(
        select count(*) from payment_sessions where customer_id = app.user_id() and expires_at > ${now}
      )`.as('unusedSessions'),
    )
    .where('id', '=', shopId),
);

export const paymentHandlers: Handlers<typeof paymentOperations> = {
  async open_payment_session({ shopId, amountCents, kind }, { db, caller, clock, gateway, log }) {
    const now = clock.now();
    const key = randomUUID();
    const session = { customerId: caller.profileId, shopId, kind, amountCents };
    const { paymentAccount, language } = await db.asClerk(caller, async (tx) => {
      const [payee] = await tx.rows(selectPayee({ shopId, now }));
      if (!payee) throw new ApiError('shop_unavailable');
      if (gateway.needsPaymentAccount && !payee.paymentAccount) throw new ApiError('shop_paused');
      if (payee.unusedSessions >= LIMITS.unusedPaymentSessions) throw new ApiError('rate_limited');
      tx.queue(
        insertion('paymentSessions', { ...session, id: key, expiresAt: after(now, SESSION_LIFETIME) }),
      );
      return payee;
    });
    try {
      const { url } = await withDeadline(gateway.openSession({ ...session, key, paymentAccount, language }));
      return { sessionId: key, url };
    } catch (err) {
      log.warn({ err }, 'the gateway opened no session');
      throw new ApiError('gateway_unavailable');
    }
  },
};

interface SessionUse extends CardPayment {
  shopId: string;
  kind: 'hold' | 'sale';
  now: Date;
}

const deleteSession = precompile((db, use: SessionUse) =>
  db
    .deleteFrom('paymentSessions')
    .where('id', '=', use.sessionId)
    .where('shopId', '=', use.shopId)
    .where('kind', '=', use.kind)
    .where('amountCents', '=', use.amountCents)
    .where('expiresAt', '>', use.now)
    .returning([
      callerLanguage,
      sql<string | null>`(select payment_account from shops where id = shop_id)`.as('paymentAccount'),
    ]),
);

/** Uses up the caller's session, which must have been opened for this very shop and amount. */
export async function spendSession(
  tx: Transaction,
  use: SessionUse,
): Promise<Pick<PaymentOperation, 'language' | 'paymentAccount'>> {
  const [session] = await tx.rows(deleteSession(use));
  if (!session) throw new ApiError('payment_session_expired');
  return session;
}
