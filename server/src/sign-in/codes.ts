import { createHmac } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import { signInMailText } from '@butcher/core/locales/mails/sign-in';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { networkOf, spend, type RateLimit } from '../platform/http/rate-limits.ts';
import { composeMail } from '../platform/mail/compose.ts';
import { randomSixDigits } from '../platform/random-code.ts';
import { after, DAY, MINUTE } from '../platform/time/durations.ts';
import { openSession } from './sessions.ts';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes per address', uses: 5, perMs: 15 * MINUTE };
const DAILY_CODES_PER_ADDRESS: RateLimit = { name: 'daily codes per address', uses: 20, perMs: DAY };
const CODES_PER_CALLER: RateLimit = { name: 'codes per caller', uses: 60, perMs: 15 * MINUTE };

const hashOf = (secret: string, email: string, code: string): string =>
  createHmac('sha256', secret).update(`sign-in code ${email} ${code}`).digest('hex');

export const requestCode: Handler<'request_code'> = async ({ email, language }, context) => {
  const { db, clock, mailer, settings, log } = context;
  await spend(context, CODES_PER_CALLER, networkOf(context.callerAddress));
  await spend(context, CODES_PER_ADDRESS, email);
  await spend(context, DAILY_CODES_PER_ADDRESS, email);

  const code = randomSixDigits();
  const fresh = {
    codeHash: hashOf(settings.secret, email, code),
    tries: 0,
    expiresAt: after(clock.now(), CODE_MINUTES * MINUTE),
  };
  await db.asOwner().run(
    query
      .insertInto('private.signInCodes')
      .values({ email, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh)),
  );

  const say = signInMailText[language];
  const mail = composeMail(email, language, say.subject, [say.lead, { code }, say.validity(CODE_MINUTES)]);
  const delivery = await mailer.send(mail).catch((err: unknown) => {
    log.error({ err }, 'a sign-in code was not sent');
    throw new ApiError('sign_in_unavailable');
  });
  if (delivery === 'refused') throw new ApiError('invalid_input', { fields: { email: { rule: 'email' } } });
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

export const verifyCode: Handler<'verify_code'> = async ({ email, code, profile, keepIn }, context) => {
  const { db, clock, settings } = context;
  const outcome = await db.asOwner().transaction(async (tx) => {
    void tx.run(takeLock(`sign-in ${email}`));
    const [stored] = await tx.run(
      query
        .selectFrom('private.signInCodes as codes')
        .leftJoin('identities', 'identities.email', 'codes.email')
        .select(['codeHash', 'tries', 'profileId'])
        .where('codes.email', '=', email)
        .where('expiresAt', '>', clock.now()),
    );
    if (!stored || stored.tries >= MAX_TRIES) throw new ApiError('code_expired');
    if (stored.codeHash !== hashOf(settings.secret, email, code)) {
      // Returned and not thrown, so that the spent try is committed.
      void tx.run(
        query
          .updateTable('private.signInCodes')
          .set({ tries: stored.tries + 1 })
          .where('email', '=', email),
      );
      return 'wrong_code';
    }
    const profileId = stored.profileId ?? (profile && (await createAccount(tx, email, profile)));
    if (!profileId) return 'profile_needed';
    void tx.run(query.deleteFrom('private.signInCodes').where('email', '=', email));
    return { profileId };
  });

  if (outcome === 'wrong_code') throw new ApiError(outcome);
  return outcome === 'profile_needed' ? { status: outcome } : openSession(context, outcome.profileId, keepIn);
};
