import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import { MINUTE } from '../platform/time/durations.ts';
import { FollowUp } from './follow-up.ts';
import { outgoingNotifications } from './outgoing.ts';
import { goesBy, isTooOld } from './routes.ts';

const selectPushes = precompile(({ ids }: { ids: number[] }) =>
  outgoingNotifications
    .innerJoin('private.pendingPushes as pending', 'pending.notificationId', 'notifications.id')
    .select(['pending.id as pendingId', 'profileId', 'deviceIds', 'deliveryIds'])
    .where(idAmong(ids, 'pending.id')),
);

/** A push that was accepted can still be lost, as when the app was removed. It is then mailed after all. */
export const checkPushDeliveries = queueJob({
  name: 'check push deliveries',
  everyMs: MINUTE,
  table: 'private.pendingPushes',
  batchSize: 200,
  async work(batch, { db, push, clock }) {
    const pending = await db.asDatabaseOwner().run(selectPushes(batch));
    const deliveries = await push
      .readDeliveries(pending.flatMap(({ deliveryIds }) => deliveryIds))
      .catch((error: unknown) => {
        for (const id of batch.ids) batch.fail(id, error);
        return undefined;
      });

    const now = clock.now();
    const followUp = new FollowUp(now);
    const settledIds: number[] = [];
    for (const outgoing of pending) {
      const statuses = outgoing.deliveryIds.map((id) => deliveries?.get(id));
      followUp.dropDevices(outgoing.deviceIds.filter((_, index) => statuses[index] === 'dead_token'));
      const isAnswered = !statuses.includes(undefined);
      if (isAnswered && !statuses.includes('ok') && goesBy(outgoing, 'mail_if_no_push'))
        followUp.mail(outgoing, outgoing.profileId);
      if (isAnswered || isTooOld(outgoing, now)) settledIds.push(outgoing.pendingId);
    }
    await db.asDatabaseOwner().transaction((tx) => {
      void tx.run(query.deleteFrom('private.pendingPushes').where(idAmong(settledIds)));
      followUp.save(tx);
    });
  },
});
