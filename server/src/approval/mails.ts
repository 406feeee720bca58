import { approvalMailText } from '@butcher/core/locales/mails/approval';
import { identityOf } from '@butcher/core/rules/seller';
import { sql, type InferResult } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { query, updateRow } from '../platform/db/statements.ts';
import { longestDue } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { composeMail } from '../platform/mail/compose.ts';
import type { Services } from '../platform/services.ts';
import { after, MINUTE, SECOND } from '../platform/time/durations.ts';
import type { Mail } from '../ports/mailer.ts';
import { HAS_PROFILE, shopsBeingSetUp, stepsLeftOf } from '../shop-settings/standing.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';

const BATCH = 10;
const RETRY_AFTER = 10 * MINUTE;

const unannounced = shopsBeingSetUp.where(HAS_PROFILE).where(sql<boolean>`status = 'pending' and not exists (
  select from private.approval_mails where shop_id = shops.id and not to_owner
)`);

const dueMails = query
  .selectFrom('private.approvalMails as mail')
  .innerJoin('shops', 'shops.id', 'shopId')
  .innerJoin('profiles as owner', 'owner.id', 'ownerId')
  .leftJoin('identities', 'identities.profileId', 'ownerId')
  .select(['mail.id', 'toOwner', 'status', 'qrSlug', ...SELLER_COLUMNS])
  .select(['displayName', 'language', 'identities.email as ownerEmail']);

/** Nothing if it is no longer true, or has nobody to go to. */
function mailOf(due: InferResult<typeof dueMails>[number], { settings }: Services): Mail | undefined {
  const { toOwner, status, name, qrSlug, language, ownerEmail } = due;
  if (!ownerEmail || status !== (toOwner ? 'approved' : 'pending')) return undefined;
  if (toOwner) {
    const say = approvalMailText[language].approved;
    return composeMail(
      ownerEmail,
      language,
      [say.subject, name],
      [say.text, { link: `${settings.publicUrl}/counter/shop`, label: say.open }],
    );
  }
  const say = approvalMailText.fr.ready;
  const to = settings.operator?.contactEmail;
  return to
    ? composeMail(
        to,
        'fr',
        [say.subject, name],
        [say.text, identityOf(due).join('\n'), say.owner(due.displayName, ownerEmail), say.slug(qrSlug)],
      )
    : undefined;
}

/** A shop becomes ready through any of several screens, or at its provider, so it is looked for. */
async function noteReadyShops({ db, gateway }: Services): Promise<void> {
  const shops = await db.asDatabaseOwner().run(unannounced);
  const ready = shops.filter((shop) => stepsLeftOf(shop, gateway).length === 0);
  if (ready.length === 0) return;
  await db.asDatabaseOwner().run(
    query
      .insertInto('private.approvalMails')
      .values(ready.map(({ id }) => ({ shopId: id, toOwner: false })))
      .onConflict((conflict) => conflict.doNothing()),
  );
}

export const sendApprovalMails: Job = {
  name: 'mail about shops’ approval',
  everyMs: 30 * SECOND,
  async run(services) {
    const { db, clock, mailer, log } = services;
    await noteReadyShops(services);
    const claimed = await db.asDatabaseOwner().run(
      query
        .updateTable('private.approvalMails')
        .set({ dueAt: after(clock.now(), RETRY_AFTER) })
        .where(longestDue('private.approvalMails', clock.now(), BATCH))
        .returning('id'),
    );
    if (claimed.length === 0) return false;
    const ids = claimed.map(({ id }) => id);
    for (const due of await db.asDatabaseOwner().run(dueMails.where(idAmong(ids, 'mail.id')))) {
      try {
        const mail = mailOf(due, services);
        if (mail) await mailer.send(mail);
        await db.asDatabaseOwner().run(updateRow('private.approvalMails', { id: due.id }, { dueAt: null }));
      } catch (err) {
        log.warn({ err, slug: due.qrSlug }, 'a mail about a shop’s approval was not sent');
      }
    }
    return claimed.length === BATCH;
  },
};
