import { sql } from 'kysely';
import { withoutRepeats } from '../../notifications/readers.ts';
import { worthSending } from '../../notifications/routes.ts';
import { idAmong } from '../../platform/db/fragments.ts';
import { query, type Statement } from '../../platform/db/statements.ts';
import { queueJob } from '../../platform/jobs/queue.ts';
import type { Services } from '../../platform/services.ts';
import { SECOND } from '../../platform/time/durations.ts';
import type { Mail } from '../../ports/mailer.ts';
import { readMailedOrders, selectMailFacts, type MailFacts } from './facts.ts';
import { writeMail } from './write.ts';

/** A chat's mail quotes what is unread, so the messages that came while it waited need none of their own. */
const dropRestOfRun = ({ pendingId, orderId }: MailFacts): Statement => sql`
  delete from private.pending_mails as other using notifications
  where other.profile_id = (select profile_id from private.pending_mails where id = ${pendingId})
    and other.id > ${pendingId} and notifications.id = other.notification_id
    and order_id = ${orderId} and event = 'new_message'`;

async function post(mail: Mail, facts: MailFacts, { db, mailer, log }: Services): Promise<void> {
  if (facts.event === 'new_message') await db.asDatabaseOwner().run(dropRestOfRun(facts));
  if ((await mailer.send(mail)) === 'refused') log.warn({ orderId: facts.orderId }, 'a mail was refused');
}

export const sendMails = queueJob({
  name: 'send order mails',
  everyMs: SECOND,
  table: 'private.pendingMails',
  // What is urgent waits for the batch in hand, however slow the mail server.
  batchSize: 25,
  async work(batch, services) {
    const asDatabaseOwner = services.db.asDatabaseOwner();
    const due: MailFacts[] = [];
    for (const facts of await asDatabaseOwner.run(selectMailFacts(batch)))
      await batch.attempt(facts.pendingId, () => due.push(...worthSending([facts], services)));
    const orders = await readMailedOrders(
      asDatabaseOwner,
      due.map(({ orderId }) => orderId),
      services.clock.now(),
    );
    const written = new Map<MailFacts, Mail>();
    for (const facts of withoutRepeats(due, ({ email }) => email)) {
      const order = orders.get(facts.orderId);
      if (!order) continue;
      await batch.attempt(facts.pendingId, async () =>
        written.set(facts, await writeMail(asDatabaseOwner, facts, order, services.settings.publicUrl)),
      );
    }

    await Promise.all(
      [...written].map(([facts, mail]) => batch.attempt(facts.pendingId, () => post(mail, facts, services))),
    );
    await asDatabaseOwner.run(query.deleteFrom('private.pendingMails').where(idAmong(batch.doneIds)));
  },
});
