import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { Invitation } from '@butcher/core/contract/staff';
import { invitationText } from '@butcher/core/locales/common/invitations';
import { invitationMailText } from '@butcher/core/locales/mails/invitation';
import { SHOP_LIMITS } from '@butcher/core/rules/shop-limits';
import { sql } from 'kysely';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { spend, type RateLimit } from '../platform/http/rate-limits.ts';
import { composeMail } from '../platform/mail/compose.ts';
import type { Services } from '../platform/services.ts';
import { after, DAY, MINUTE } from '../platform/time/durations.ts';
import type { Mail } from '../ports/mailer.ts';
import { readAccount } from '../sign-in/sessions.ts';
import { readTeam, removeStaff } from './team.ts';

const TO_ONE_ADDRESS: RateLimit = { name: 'invitations to one address', uses: 3, perMs: 15 * MINUTE };
const FROM_ONE_OWNER: RateLimit = { name: 'invitations from one owner', uses: 40, perMs: DAY };

/** In the reader's language if they have an account, and else in the owner's. */
async function invitationMail({ db, settings }: Services, shopId: string, email: string): Promise<Mail> {
  const { name, displayName, language } = await db
    .asDatabaseOwner()
    .run(
      query
        .selectFrom('shops')
        .innerJoin('profiles as owner', 'owner.id', 'ownerId')
        .leftJoin('identities', (join) => join.on('identities.email', '=', email))
        .leftJoin('profiles as reader', 'reader.id', 'identities.profileId')
        .select(({ fn }) => [
          'name',
          'owner.displayName',
          fn.coalesce('reader.language', 'owner.language').as('language'),
        ])
        .where('shops.id', '=', shopId),
    )
    .then(firstOrRefuse);
  const say = { ...invitationText[language], ...invitationMailText[language] };
  return composeMail(email, language, say.subject, [
    `${say.invites(displayName, name)} ${say.role}`,
    { link: `${settings.publicUrl}/invitation`, label: say.answer },
    { smallPrint: say.validity(SHOP_LIMITS.invitationDays) },
  ]);
}

export const inviteStaff: Handler<'invite_staff'> = async ({ shopId, email }, context) => {
  const { db, caller, clock, mailer, log } = context;
  await spend(context, TO_ONE_ADDRESS, `${caller.profileId} ${email}`);
  await spend(context, FROM_ONE_OWNER, caller.profileId);

  await db.asUser(caller).transaction(async (tx) => {
    void tx.run(takeLock(`team ${shopId}`));
    const { members, invitedEmails } = await readTeam(tx, shopId, clock.now());
    if (members.some((member) => member.email === email)) throw invalidField('email', 'duplicate');
    if (members.length + new Set([...invitedEmails, email]).size > SHOP_LIMITS.teamSize)
      throw new ApiError('limit_reached', { limit: SHOP_LIMITS.teamSize });

    const expiresAt = after(clock.now(), SHOP_LIMITS.invitationDays * DAY);
    void tx.run(
      query
        .insertInto('shopInvitations')
        .values({ shopId, email, expiresAt })
        .onConflict((conflict) => conflict.columns(['shopId', 'email']).doUpdateSet({ expiresAt })),
    );
  });

  const delivery = await mailer
    .send(await invitationMail(context, shopId, email))
    .catch((err: unknown) => log.warn({ err }, 'an invitation was not mailed'));
  if (delivery === 'refused') {
    await removeStaff({ shopId, email }, context);
    throw invalidField('email', 'email');
  }
  return { mailed: delivery === 'sent' };
};

export const listInvitations: Handler<'list_invitations'> = async (_, { db, caller, clock }) => {
  const rows = await db.asUser(caller).run(sql<Invitation>`
      select shop_id, shop_name, owner_name from app.invitations_received(${clock.now()}) order by shop_name`);
  return { invitations: rows };
};

export const answerInvitation: Handler<'answer_invitation'> = async ({ shopId, accepts }, context) => {
  const { db, caller, clock } = context;
  await db.asUser(caller).run(sql`select app.answer_invitation(${shopId}, ${accepts}, ${clock.now()})`);
  return readAccount(context, caller);
};
