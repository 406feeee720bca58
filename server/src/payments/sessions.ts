import { randomUUID } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import type { Language } from '@butcher/core/locales/text';
import { LIMITS } from '@butcher/core/rules/limits';
import { sql, type Selectable } from 'kysely';
import {
  CONDUCT_COLUMNS,
  conductTable,
  inquiryAbout,
  type Conduct,
  type Inquiry,
} from '../admission/guards.ts';
import type { Transaction } from '../platform/db/database.ts';
import type { PaymentSessions } from '../platform/db/schema.generated.ts';
import { precompile, query, updateRow } from '../platform/db/statements.ts';
import type { Context } from '../platform/http/handlers.ts';
import { after, HOUR, SECOND } from '../platform/time/durations.ts';
import { takesCards } from '../shops/storefront.ts';
import type { PaymentStep } from './order-payments.ts';
import { orUnavailable } from './patience.ts';

const SESSION_LIFETIME = HOUR;

const sessionLanguage = sql<Language>`coalesce(
  payment_sessions.language, (select language from profiles where id = app.user_id())
)`.as('language');

const insertSession = precompile((session: Omit<Selectable<PaymentSessions>, 'isExcused'> & Inquiry) =>
  query
    .with('opened', (cte) =>
      cte
        .insertInto('paymentSessions')
        .columns(['id', 'customerId', 'shopId', 'kind', 'amountCents', 'language', 'expiresAt'])
        .expression(
          sql`select ${session.id}, ${session.customerId}, id, ${session.kind}, ${session.amountCents},
                ${session.language}, ${session.expiresAt}
              from shops where id = ${session.shopId} and (
                select count(*) filter (where not is_excused) < ${sql.lit(LIMITS.unusedPaymentSessions)}
                  and count(*) < ${sql.lit(LIMITS.unusedPaymentSessionsInAll)}
                from payment_sessions where customer_id = app.user_id() and expires_at > ${session.now}
              )`,
        )
        .returning(sessionLanguage),
    )
    .selectFrom(['shops', conductTable(session)])
    .select(CONDUCT_COLUMNS)
    .select([
      'paymentAccount',
      'cardsBlocked',
      sql<Language | null>`(select language from opened)`.as('openedIn'),
    ])
    .where('id', '=', session.shopId),
);

/** The gateway is asked only if `admit` lets the caller pay for that order. */
export async function openSession(
  context: Context,
  input: Pick<Selectable<PaymentSessions>, 'shopId' | 'kind' | 'amountCents'> & { language?: Language },
  { orderId, admit }: { orderId: string | null; admit: (conduct: Conduct) => void },
): Promise<{ sessionId: string; url: string }> {
  const { db, caller, gateway } = context;
  const key = randomUUID();
  const session = { ...input, customerId: caller.profileId, language: input.language ?? null };
  const inquiry = inquiryAbout(context, { orderId, shopId: input.shopId });
  const expiresAt = after(inquiry.now, SESSION_LIFETIME);
  const [payee] = await db.asClerk(caller).run(insertSession({ ...inquiry, ...session, id: key, expiresAt }));
  if (!payee) throw new ApiError('shop_unavailable');
  try {
    admit(payee);
    const { paymentAccount, openedIn } = payee;
    if (!takesCards(payee, gateway)) throw new ApiError('shop_paused');
    if (!openedIn) throw new ApiError('rate_limited', { retryAfterSeconds: SESSION_LIFETIME / SECOND });
    const { url } = await orUnavailable(
      context,
      gateway.openSession({ ...session, key, paymentAccount, language: openedIn }),
    );
    return { sessionId: key, url };
  } catch (error) {
    return excuseSession(context, key, error);
  }
}

/** Passes on an error. If it is a refusal, which no bank has heard of, the session is not held against its customer. */
export async function excuseSession({ db, caller }: Context, id: string, error: unknown): Promise<never> {
  if (error instanceof ApiError)
    await db.asClerk(caller).run(updateRow('paymentSessions', { id }, { isExcused: true }));
  throw error;
}

type SpentSession = Pick<PaymentStep, 'shopId' | 'kind' | 'amountCents' | 'language' | 'paymentAccount'>;

const deleteSession = precompile(({ sessionId, now }: { sessionId: string; now: Date }) =>
  query
    .deleteFrom('paymentSessions')
    .where('id', '=', sessionId)
    .where('expiresAt', '>', now)
    .returning(['shopId', 'kind', 'amountCents', sessionLanguage])
    .returning(
      sql<string | null>`(select payment_account from shops where id = shop_id)`.as('paymentAccount'),
    ),
);

/** Uses up one of the caller's sessions, unless the transaction rolls back. */
export async function spendSession(
  tx: Transaction,
  sessionId: string,
  now: Date,
): Promise<SpentSession | undefined> {
  return (await tx.run(deleteSession({ sessionId, now })))[0];
}
