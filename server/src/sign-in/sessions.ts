import { SESSION_LIFETIME_MS, type Account, type SignedIn } from '@butcher/core/contract/sign-in';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../platform/db/database.ts';
import { CALLER_WORKS_THERE } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { clearSessionCookie, prolongSessionCookie, setSessionCookie } from '../platform/http/credentials.ts';
import type { Handler, PublicContext } from '../platform/http/handlers.ts';
import { signToken } from '../platform/http/tokens.ts';
import type { Services } from '../platform/services.ts';
import { after, before, DAY } from '../platform/time/durations.ts';

export const readAccount = ({ db }: Services, caller: Caller): Promise<Account> =>
  db
    .asUser(caller)
    .run(
      query
        .selectFrom('profiles')
        .innerJoin('identities', 'identities.profileId', 'profiles.id')
        .select(['id', 'email', 'role', 'displayName', 'phone', 'language', 'languageChosen', 'pushEnabled'])
        .select(
          jsonArrayFrom(
            query
              .selectFrom('shops')
              .select(['id as shopId', 'name', 'qrSlug', 'status'])
              .select(
                sql<'owner' | 'staff'>`case owner_id when app.user_id() then 'owner' else 'staff' end`.as(
                  'role',
                ),
              )
              .where(CALLER_WORKS_THERE)
              .orderBy('status')
              .orderBy('name'),
          ).as('memberships'),
        )
        .where('id', '=', caller.profileId),
    )
    .then(firstOrRefuse);

export async function signIn(
  context: PublicContext,
  profileId: string,
  keepIn: 'cookie' | 'token',
): Promise<SignedIn> {
  const { db, clock, settings, reply } = context;
  const expiresAt = after(clock.now(), SESSION_LIFETIME_MS);
  const session = await db
    .asDatabaseOwner()
    .run(query.insertInto('private.sessions').values({ profileId, expiresAt }).returning('id'))
    .then(firstOrRefuse);
  const caller = { profileId, sessionId: session.id };
  const token = await signToken(settings.secret, caller);
  if (keepIn === 'cookie') setSessionCookie(reply, settings, token);
  return {
    status: 'signed_in',
    account: await readAccount(context, caller),
    token: keepIn === 'token' ? token : null,
    lifetimeMs: SESSION_LIFETIME_MS,
  };
}

/** The app asks at each start and each midnight, so this is where a session in use is kept alive. */
export const getAccount: Handler<'get_account'> = async (_, context) => {
  const { db, caller, clock, reply, settings } = context;
  const expiresAt = after(clock.now(), SESSION_LIFETIME_MS);
  const [account, prolonged] = await Promise.all([
    readAccount(context, caller),
    db
      .asDatabaseOwner(caller)
      .run(
        query
          .updateTable('private.sessions')
          .set({ expiresAt })
          .where('id', '=', caller.sessionId)
          .where('expiresAt', '<', before(expiresAt, DAY))
          .returning('id'),
      ),
  ]);
  if (prolonged.length > 0) prolongSessionCookie(reply, settings);
  return account;
};

export const signOut: Handler<'sign_out'> = async (_, { db, caller, reply }) => {
  await db
    .asDatabaseOwner(caller)
    .run(query.deleteFrom('private.sessions').where('id', '=', caller.sessionId));
  clearSessionCookie(reply);
  return {};
};
