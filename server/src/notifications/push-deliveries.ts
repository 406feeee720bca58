import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import { MINUTE } from '../platform/time/durations.ts';
import { FollowUp } from './follow-up.ts';
import { newsQuery } from './outgoing.ts';
import { isTooOld, routeOf } from './routes.ts';

const selectPushes = precompile(({ ids }: { ids: number[] }) =>
  newsQuery
    .innerJoin('private.pendingPushes as pending', 'pending.notificationId', 'notifications.id')
    .select(['pending.id as pendingId', 'profileId', 'deviceIds', 'receiptIds'])
    .where(idAmong(ids, 'pending.id')),
);

/** A push that was accepted can still be lost, as when the app was removed. It is then mailed after all. */
export const readPushReceipts = queueJob({
  name: 'read push receipts',
  everyMs: MINUTE,
  table: 'private.pendingPushes',
  batch: 200,
  async work(ids, { db, push, clock, log }) {
    const pending = await db.asOwner().run(selectPushes({ ids }));
    const receipts = await push
      .readReceipts(pending.flatMap(({ receiptIds }) => receiptIds))
      .catch((err: unknown) => {
        log.warn({ err }, 'push receipts were not read');
        return undefined;
      });

    const now = clock.now();
    const followUp = new FollowUp(now);
    const settledIds: number[] = [];
    for (const news of pending) {
      const statuses = news.receiptIds.map((id) => receipts?.get(id));
      followUp.dropDevices(news.deviceIds.filter((_, index) => statuses[index] === 'dead_token'));
      const isAnswered = !statuses.includes(undefined);
      if (isAnswered && !statuses.includes('ok') && routeOf(news) === 'push_or_mail')
        followUp.mail(news, news.profileId);
      if (isAnswered || isTooOld(news, now)) settledIds.push(news.pendingId);
    }
    await db.asOwner().transaction((tx) => {
      void tx.run(query.deleteFrom('private.pendingPushes').where(idAmong(settledIds)));
      followUp.save(tx);
    });
  },
});
