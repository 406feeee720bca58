import { ApiError } from '@butcher/core/contract/errors';
import { APP_NAME } from '@butcher/core/locales/text';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler, PublicContext } from '../platform/http/handlers.ts';
import { networkOf, spend, type RateLimit } from '../platform/http/rate-limits.ts';
import type { Settings } from '../platform/settings.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import { signIn, readAccount } from './sessions.ts';

const CHALLENGE_LIFETIME = 5 * MINUTE;
const MAX_PASSKEYS = 20;
const CHALLENGES_PER_CALLER: RateLimit = { name: 'passkey challenges', uses: 500, perMs: 15 * MINUTE };

const relyingPartyOf = (settings: Settings): string => new URL(settings.publicUrl).hostname;

function refuse(): never {
  throw new ApiError('passkey_refused');
}

async function saveChallenge(
  context: PublicContext,
  profileId: string | null,
  options: { challenge: string },
): Promise<{ challengeId: string; options: unknown }> {
  await spend(context, CHALLENGES_PER_CALLER, networkOf(context.callerAddress));
  const expiresAt = after(context.clock.now(), CHALLENGE_LIFETIME);
  const { id } = await context.db
    .asDatabaseOwner()
    .run(
      query
        .insertInto('private.passkeyChallenges')
        .values({ profileId, challenge: options.challenge, expiresAt })
        .returning('id'),
    )
    .then(firstOrRefuse);
  return { challengeId: id, options };
}

/** A challenge is used up by the first answer, right or wrong. */
async function takeChallenge(
  { db, clock, settings, caller }: PublicContext,
  challengeId: string,
  profileId: string | null,
): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
  const [taken] = await db
    .asDatabaseOwner(caller)
    .run(
      query
        .deleteFrom('private.passkeyChallenges')
        .where('id', '=', challengeId)
        .where('profileId', 'is not distinct from', profileId)
        .returning(['challenge', 'expiresAt']),
    );
  if (!taken || taken.expiresAt <= clock.now()) refuse();
  return {
    expectedChallenge: taken.challenge,
    expectedOrigin: [...settings.webOrigins, ...settings.phoneOrigins],
    expectedRPID: relyingPartyOf(settings),
  };
}

export const startRegistration: Handler<'start_passkey_registration'> = async (_, context) => {
  const { db, caller, settings } = context;
  const account = await readAccount(context, caller);
  const existing = await db
    .asUser(caller)
    .run(query.selectFrom('passkeys').select('id').where('profileId', '=', account.id));
  if (existing.length >= MAX_PASSKEYS) throw new ApiError('limit_reached', { limit: MAX_PASSKEYS });
  const options = await generateRegistrationOptions({
    rpName: APP_NAME,
    rpID: relyingPartyOf(settings),
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.displayName,
    excludeCredentials: existing,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return saveChallenge(context, account.id, options);
};

export const finishRegistration: Handler<'finish_passkey_registration'> = async (input, context) => {
  const { db, caller, clock } = context;
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await takeChallenge(context, input.challengeId, caller.profileId)),
    response: input.credential as unknown as RegistrationResponseJSON,
  }).catch(refuse);
  const { id, publicKey, counter } = registrationInfo?.credential ?? refuse();
  const [added] = await db.asDatabaseOwner(caller).run(
    query
      .insertInto('passkeys')
      .values({
        id,
        profileId: caller.profileId,
        publicKey: Buffer.from(publicKey),
        counter,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id'),
  );
  return added ? {} : refuse();
};

export const startSignIn: Handler<'start_passkey_sign_in'> = async (_, context) => {
  const rpID = relyingPartyOf(context.settings);
  return saveChallenge(
    context,
    null,
    await generateAuthenticationOptions({ rpID, userVerification: 'required' }),
  );
};

export const finishSignIn: Handler<'finish_passkey_sign_in'> = async (input, context) => {
  const { db, clock } = context;
  const expected = await takeChallenge(context, input.challengeId, null);
  const [passkey = refuse()] = await db
    .asDatabaseOwner()
    .run(
      query
        .selectFrom('passkeys')
        .select(['id', 'profileId', 'publicKey', 'counter'])
        .where('id', '=', input.credential.id),
    );
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: input.credential as unknown as AuthenticationResponseJSON,
    credential: { id: passkey.id, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter },
  }).catch(refuse);
  if (!verified) refuse();

  const used = { counter: authenticationInfo.newCounter, lastUsedAt: clock.now() };
  await db.asDatabaseOwner().run(query.updateTable('passkeys').set(used).where('id', '=', passkey.id));
  return signIn(context, passkey.profileId, input.keepIn);
};
