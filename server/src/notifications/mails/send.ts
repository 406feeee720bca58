import { idAmong } from '../../platform/db/fragments.ts';
import { query } from '../../platform/db/statements.ts';
import { queueJob } from '../../platform/jobs/queue.ts';
import type { Services } from '../../platform/services.ts';
import { SECOND } from '../../platform/time/durations.ts';
import type { Mail } from '../../ports/mailer.ts';
import { worthSending } from '../routes.ts';
import { selectMailFacts } from './facts.ts';
import { writeMail } from './write.ts';

/** Says whether the mail is done with, which one that was refused for good is too. */
async function post(mail: Mail, orderId: string, { mailer, log }: Services): Promise<boolean> {
  try {
    if ((await mailer.send(mail)) === 'refused') log.warn({ orderId }, 'a mail was refused');
    return true;
  } catch (err) {
    log.warn({ err, orderId }, 'a mail was not sent');
    return false;
  }
}

export const sendMails = queueJob({
  name: 'send order mails',
  everyMs: SECOND,
  table: 'private.pendingMails',
  batch: 50,
  async work(ids, services) {
    const { db, settings } = services;
    const written = await db.asOwner().transaction(async (tx) => {
      const mailFacts = worthSending(await tx.run(selectMailFacts({ ids })), services);
      return Promise.all(
        mailFacts.map(async (facts) => ({ facts, mail: await writeMail(tx, facts, settings.publicUrl) })),
      );
    });

    const doneIds = new Set(ids);
    await Promise.all(
      written.map(async ({ facts, mail }) => {
        if (!(await post(mail, facts.orderId, services))) doneIds.delete(facts.pendingId);
      }),
    );
    await db.asOwner().run(query.deleteFrom('private.pendingMails').where(idAmong([...doneIds])));
  },
});
