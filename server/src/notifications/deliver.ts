import { sql } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import { SECOND } from '../platform/time/durations.ts';
import { FollowUp } from './follow-up.ts';
import { outgoingNotifications } from './outgoing.ts';
import { devicesOfReader, IS_ADDRESSEE } from './readers.ts';
import { nextRing } from './rings.ts';
import { goesBy, worthSending } from './routes.ts';

const selectOutgoing = precompile(({ ids, now }: { ids: number[]; now: Date }) =>
  outgoingNotifications
    .select(
      sql<{ id: string; hasDevice: boolean }[]>`to_json(array(
        select json_build_object('id', reader.id, 'hasDevice', exists (select from ${devicesOfReader(now)}))
        from profiles as reader where ${IS_ADDRESSEE}
      ))`.as('readers'),
    )
    .where(idAmong(ids, 'notifications.id'))
    .orderBy('notifications.id'),
);

/** Hands what was recorded to the queues of pushes and mails. It calls no service, so neither waits for the other. */
export const deliverNotifications = queueJob({
  name: 'deliver notifications',
  everyMs: SECOND / 2,
  table: 'notifications',
  batchSize: 200,
  async work(batch, services) {
    const { db, clock } = services;
    const now = clock.now();
    const followUp = new FollowUp(now);
    for (const outgoing of await db.asDatabaseOwner().run(selectOutgoing({ ids: batch.ids, now }))) {
      await batch.attempt(outgoing.id, () => {
        for (const { id, hasDevice } of worthSending([outgoing], services).flatMap(
          ({ readers }) => readers,
        )) {
          const isPushed = hasDevice && goesBy(outgoing, 'push');
          if (isPushed) followUp.push(outgoing, id);
          if (goesBy(outgoing, 'mail') || (!isPushed && goesBy(outgoing, 'mail_if_no_push')))
            followUp.mail(outgoing, id);
        }
      });
    }

    const done = idAmong(batch.doneIds);
    await db.asDatabaseOwner().transaction((tx) => {
      // Locked in the same order as by somebody marking them read, so that the two cannot deadlock.
      void tx.run(query.selectFrom('notifications').select('id').where(done).orderBy('id').forNoKeyUpdate());
      void tx.run(
        query
          .updateTable('notifications')
          .set({ dueAt: null, ringsAt: nextRing(now) })
          .where(done),
      );
      followUp.save(tx);
    });
  },
});
