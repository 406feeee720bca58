import { createHmac } from 'node:crypto';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import { signInMailText } from '@butcher/core/locales/mails/sign-in';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler, PublicContext } from '../platform/http/handlers.ts';
import { countUses, networkOf, spend, waitUntil, type RateLimit } from '../platform/http/rate-limits.ts';
import { composeMail } from '../platform/mail/compose.ts';
import { randomSixDigits } from '../platform/random-code.ts';
import { after, DAY, MINUTE } from '../platform/time/durations.ts';
import { signIn } from './sessions.ts';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_CALLER: RateLimit = { name: 'codes per caller', uses: 500, perMs: 15 * MINUTE };
// One network's share of an address is small, so that no stranger can use up what its owner needs.
const CODES_PER_SHARE: RateLimit = { name: 'codes per share', uses: 5, perMs: 15 * MINUTE };
const DAILY_CODES_PER_SHARE: RateLimit = { name: 'daily codes per share', uses: 20, perMs: DAY };
const DAILY_CODES_PER_ADDRESS: RateLimit = { name: 'daily codes per address', uses: 140, perMs: DAY };
const GUESSES_PER_SHARE: RateLimit = { name: 'guesses per share', uses: 15, perMs: DAY };
const GUESSES_PER_ADDRESS: RateLimit = { name: 'guesses per address', uses: 100, perMs: DAY };

const hashOf = (secret: string, email: string, code: string): string =>
  createHmac('sha256', secret).update(`sign-in code ${email} ${code}`).digest('hex');

/** Names one network's dealings with one address. By /48, since that is what one subscriber may be given. */
const shareOf = ({ settings, callerAddress }: PublicContext, email: string): string =>
  createHmac('sha256', settings.secret)
    .update(`share ${email} ${networkOf(callerAddress, 48)}`)
    .digest('hex');

/** Charges wrong guesses, or with none only looks. Says how many are left, and refuses if none was. */
async function chargeGuesses(
  tx: Transaction,
  context: PublicContext,
  email: string,
  guesses: number,
): Promise<number> {
  const now = context.clock.now();
  const budgets = [
    [GUESSES_PER_SHARE, shareOf(context, email)],
    [GUESSES_PER_ADDRESS, email],
  ] as const;
  const left = await Promise.all(
    budgets.map(async ([limit, subject]) => {
      const { uses, expiresAt } = await countUses(tx, limit, subject, now, guesses);
      if (uses - guesses >= limit.uses) throw new ApiError('rate_limited', waitUntil(expiresAt, now));
      return limit.uses - uses;
    }),
  );
  return Math.min(...left);
}

export const requestCode: Handler<'request_code'> = async ({ email, language }, context) => {
  const { db, clock, mailer, settings, log } = context;
  const askedFrom = shareOf(context, email);
  await spend(context, CODES_PER_CALLER, networkOf(context.callerAddress));
  await chargeGuesses(db.asDatabaseOwner(), context, email, 0);
  await spend(context, CODES_PER_SHARE, askedFrom);
  await spend(context, DAILY_CODES_PER_SHARE, askedFrom);
  await spend(context, DAILY_CODES_PER_ADDRESS, email);

  const code = randomSixDigits();
  const fresh = {
    codeHash: hashOf(settings.secret, email, code),
    triedFrom: [],
    expiresAt: after(clock.now(), CODE_MINUTES * MINUTE),
  };
  await db.asDatabaseOwner().run(
    query
      .insertInto('private.signInCodes')
      .values({ email, askedFrom, ...fresh })
      .onConflict((conflict) => conflict.columns(['email', 'askedFrom']).doUpdateSet(fresh)),
  );

  const say = signInMailText[language];
  const mail = composeMail(email, language, say.subject, [say.lead, { code }, say.validity(CODE_MINUTES)]);
  const delivery = await mailer.send({ ...mail, isAwaited: true }).catch((err: unknown) => {
    log.error({ err }, 'a sign-in code was not sent');
    throw new ApiError('sign_in_unavailable');
  });
  if (delivery === 'refused') throw invalidField('email', 'email');
  return {};
};

async function createAccount(
  tx: Transaction,
  email: string,
  profile: NonNullable<ValidInputOf<'verify_code'>['profile']>,
): Promise<string> {
  const { id: profileId } = await tx
    .run(query.insertInto('profiles').values(profile).returning('id'))
    .then(firstOrRefuse);
  void tx.run(query.insertInto('identities').values({ profileId, email }));
  if (profile.role === 'butcher') {
    const shop = await tx
      .run(query.insertInto('shops').values({ ownerId: profileId }).returning('id'))
      .then(firstOrRefuse);
    void tx.run(query.insertInto('shopMembers').values({ shopId: shop.id, profileId }));
  }
  return profileId;
}

/**
 * Any live code of the address will do, since a phone may change network between asking and typing. A wrong
 * try counts against the caller's own tries alone, once for each code that it could have matched.
 */
async function isRightCode(
  tx: Transaction,
  context: PublicContext,
  email: string,
  code: string,
): Promise<boolean> {
  const share = shareOf(context, email);
  const live = await tx.run(
    query
      .selectFrom('private.signInCodes')
      .select(['codeHash', 'askedFrom'])
      .where('email', '=', email)
      .where('expiresAt', '>', context.clock.now())
      .where(sql`cardinality(array_positions(tried_from, ${share}))`, '<', MAX_TRIES)
      .orderBy(sql`asked_from = ${share}`, 'desc')
      .orderBy('expiresAt', 'desc'),
  );
  if (live.length === 0) throw new ApiError('code_expired');
  const tried = live.slice(0, await chargeGuesses(tx, context, email, 0));
  if (tried.some(({ codeHash }) => codeHash === hashOf(context.settings.secret, email, code))) return true;

  void tx.run(
    query
      .updateTable('private.signInCodes')
      .set({ triedFrom: sql`tried_from || ${share}::text` })
      .where('email', '=', email),
  );
  await chargeGuesses(tx, context, email, tried.length);
  return false;
}

export const verifyCode: Handler<'verify_code'> = async ({ email, code, profile, keepIn }, context) => {
  const outcome = await context.db.asDatabaseOwner().transaction(async (tx) => {
    void tx.run(takeLock(`sign-in ${email}`));
    // Returned and not thrown, so that the spent try is committed.
    if (!(await isRightCode(tx, context, email, code))) return 'wrong_code';
    const [known] = await tx.run(
      query.selectFrom('identities').select('profileId').where('email', '=', email),
    );
    const profileId = known?.profileId ?? (profile && (await createAccount(tx, email, profile)));
    if (!profileId) return 'profile_needed';
    void tx.run(query.deleteFrom('private.signInCodes').where('email', '=', email));
    return { profileId };
  });

  if (outcome === 'wrong_code') throw new ApiError(outcome);
  return outcome === 'profile_needed' ? { status: outcome } : signIn(context, outcome.profileId, keepIn);
};
