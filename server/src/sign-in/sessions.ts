import type { Account, SignedIn } from '@butcher/core/contract/sign-in';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { clearSessionCookie, setSessionCookie } from '../platform/http/credentials.ts';
import type { Handler, PublicContext } from '../platform/http/handlers.ts';
import { signToken } from '../platform/http/tokens.ts';
import type { Services } from '../platform/services.ts';
import { after, DAY, SECOND } from '../platform/time/durations.ts';

const SESSION_LIFETIME = 90 * DAY;

export const readAccount = ({ db }: Services, caller: Caller): Promise<Account> =>
  db
    .asUser(caller)
    .run(
      query
        .selectFrom('profiles')
        .innerJoin('identities', 'identities.profileId', 'profiles.id')
        .select(['id', 'email', 'role', 'displayName', 'phone', 'language', 'pushEnabled'])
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
              .where(sql<boolean>`app.works_at(id)`)
              .orderBy('status')
              .orderBy('name'),
          ).as('memberships'),
        )
        .where('id', '=', caller.profileId),
    )
    .then(firstOrRefuse);

export async function openSession(
  context: PublicContext,
  profileId: string,
  keepIn: 'cookie' | 'token',
): Promise<SignedIn> {
  const { db, clock, settings, reply } = context;
  const expiresAt = after(clock.now(), SESSION_LIFETIME);
  const session = await db
    .asOwner()
    .run(query.insertInto('private.sessions').values({ profileId, expiresAt }).returning('id'))
    .then(firstOrRefuse);
  const caller = { profileId, sessionId: session.id, expiresAt };
  const token = await signToken(settings.secret, caller);
  if (keepIn === 'cookie') setSessionCookie(reply, settings, token, SESSION_LIFETIME / SECOND);
  return {
    status: 'signed_in',
    account: await readAccount(context, caller),
    token: keepIn === 'token' ? token : null,
    lifetimeMs: SESSION_LIFETIME,
  };
}

export const signOut: Handler<'sign_out'> = async (_, { db, caller, reply }) => {
  await db.asOwner(caller).run(query.deleteFrom('private.sessions').where('id', '=', caller.sessionId));
  clearSessionCookie(reply);
  return {};
};
