import { paymentAccountMailText } from '@butcher/core/locales/mails/payment-account';
import { sql, type InferResult } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { query, updateRow } from '../platform/db/statements.ts';
import { unclaimed } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { composeMail } from '../platform/mail/compose.ts';
import type { Services } from '../platform/services.ts';
import { after, MINUTE, SECOND } from '../platform/time/durations.ts';

const BATCH = 10;
const RETRY_AFTER = 10 * MINUTE;

const owedMails = query
  .selectFrom('private.cardMails as mail')
  .innerJoin('shops', 'shops.id', 'shopId')
  .innerJoin('profiles as owner', 'owner.id', 'ownerId')
  .leftJoin('identities', 'identities.profileId', 'ownerId')
  .select(['mail.id', 'cardsBlocked', 'name', 'language', 'identities.email']);

async function tellOwner(
  { db, clock, mailer, settings }: Services,
  { id, cardsBlocked, name, language, email }: InferResult<typeof owedMails>[number],
): Promise<void> {
  const say = paymentAccountMailText[language];
  const { subject, text } = cardsBlocked ? say.blocked : say.active;
  const link = { link: `${settings.publicUrl}/counter/shop/payments`, label: say.open };
  if (email) await mailer.send(composeMail(email, language, [subject, name], [text, link]));
  await db
    .asDatabaseOwner()
    .run(updateRow('private.cardMails', { id }, { knownBlocked: cardsBlocked, dueAt: clock.now() }));
}

/** A stop that is over before its mail could go is not told. */
export const sendCardMails: Job = {
  name: 'mail owners whose card payments stop or start',
  everyMs: 30 * SECOND,
  async run(services) {
    const { db, clock, log } = services;
    const now = clock.now();
    const owed = sql`due_at <= ${now} and known_blocked <> (
      select cards_blocked from shops where shops.id = shop_id and payment_account is not null
    ) limit ${sql.lit(BATCH)}`;
    const claimed = await db.asDatabaseOwner().run(
      query
        .updateTable('private.cardMails')
        .set({ dueAt: after(now, RETRY_AFTER) })
        .where(unclaimed('private.cardMails', owed))
        .returning('id'),
    );
    if (claimed.length === 0) return false;
    const ids = claimed.map(({ id }) => id);
    for (const mail of await db.asDatabaseOwner().run(owedMails.where(idAmong(ids, 'mail.id')))) {
      await tellOwner(services, mail).catch((err: unknown) =>
        log.warn({ err }, 'a mail about a shop’s card payments was not sent'),
      );
    }
    return claimed.length === BATCH;
  },
};
