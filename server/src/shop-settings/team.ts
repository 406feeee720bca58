import type { Team, TeamMember } from '@butcher/core/contract/staff';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../platform/db/database.ts';
import { CALLER_OWNS_IT } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { readAccount } from '../sign-in/sessions.ts';

/** For the owner only. One statement, so that somebody who is accepting is counted exactly once. */
export const readTeam = (tx: Transaction, shopId: string, now: Date): Promise<Team> =>
  tx
    .run(
      query
        .selectFrom('shops')
        .select([
          jsonArrayFrom(
            sql<TeamMember>`(
          select profile_id, display_name, email from app.team_of(shops.id)
          order by profile_id <> owner_id, display_name collate french
        )`,
          ).as('members'),
          sql<string[]>`array(
        select email from shop_invitations where shop_id = shops.id and expires_at > ${now} order by email
      )`.as('invitedEmails'),
        ])
        .where('id', '=', shopId)
        .where(CALLER_OWNS_IT),
    )
    .then(firstOrRefuse);

const endMembership = (tx: Transaction, shopId: string, profileId: string): Promise<unknown> =>
  tx
    .run(
      query
        .deleteFrom('shopMembers')
        .where('shopId', '=', shopId)
        .where('profileId', '=', profileId)
        .returning('shopId'),
    )
    .then(firstOrRefuse);

export const removeStaff: Handler<'remove_staff'> = async ({ shopId, email }, { db, caller, clock }) => {
  await db.asUser(caller).transaction(async (tx) => {
    // First, so that an acceptance under way is either stopped or waited for.
    void tx.run(query.deleteFrom('shopInvitations').where('shopId', '=', shopId).where('email', '=', email));
    const { members } = await readTeam(tx, shopId, clock.now());
    const member = members.find((each) => each.email === email);
    if (member) await endMembership(tx, shopId, member.profileId);
  });
  return {};
};

export const leaveShop: Handler<'leave_shop'> = async ({ shopId }, context) => {
  const { db, caller } = context;
  await db.asUser(caller).transaction((tx) => endMembership(tx, shopId, caller.profileId));
  return readAccount(context, caller);
};
