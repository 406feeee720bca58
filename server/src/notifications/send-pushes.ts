import { describeNotification } from '@butcher/core/locales/common/notifications';
import { sql, type InferResult } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import { SECOND } from '../platform/time/durations.ts';
import type { Push, PushResult, PushSender } from '../ports/push-sender.ts';
import { FollowUp } from './follow-up.ts';
import { outgoingNotifications } from './outgoing.ts';
import { devicesOfReader, IS_ADDRESSEE, withoutRepeats } from './readers.ts';
import { goesBy, worthSending } from './routes.ts';

const selectUnsent = precompile(({ ids, now }: { ids: number[]; now: Date }) =>
  outgoingNotifications
    .innerJoin('private.unsentPushes as unsent', 'unsent.notificationId', 'notifications.id')
    .innerJoin('profiles as reader', 'reader.id', 'unsent.profileId')
    .select(['unsent.id as unsentId', 'profileId', 'reader.language'])
    .select(
      sql<{ id: string; token: string }[]>`to_json(array(
        select json_build_object('id', device.id, 'token', device.token) from ${devicesOfReader(now)}
      ))`.as('devices'),
    )
    .where(idAmong(ids, 'unsent.id'))
    .where(IS_ADDRESSEE)
    .orderBy('notifications.id'),
);

/** One notification on its way to one person's devices. */
type Unsent = InferResult<ReturnType<typeof selectUnsent>>[number];

function pushesOf(unsent: Unsent): Push[] {
  const { event, orderId, shopName, side } = unsent;
  const words = describeNotification(unsent, unsent.language);
  return unsent.devices.map(({ token }) => ({ token, ...words, data: { event, orderId, shopName, side } }));
}

async function send(pushes: Push[], sender: PushSender): Promise<PushResult[]> {
  if (pushes.length === 0) return [];
  return sender.send(pushes).catch((error: unknown) => pushes.map(() => ({ status: 'failed', error })));
}

/** Takes one result for each of the reader's devices. Gives a failure if that person is still to be told. */
function conclude(unsent: Unsent, results: PushResult[], followUp: FollowUp): PushResult | undefined {
  const tries = unsent.devices.map(({ id }, index) => ({ deviceId: id, ...results[index] }));
  const accepted = tries.filter(({ status }) => status === 'ok');
  followUp.dropDevices(tries.filter(({ status }) => status === 'dead_token').map(({ deviceId }) => deviceId));
  followUp.awaitDeliveries(
    unsent,
    unsent.profileId,
    accepted.flatMap(({ deviceId, deliveryId }) => (deliveryId ? [{ deviceId, deliveryId }] : [])),
  );

  const isMailedInstead = accepted.length === 0 && goesBy(unsent, 'mail_if_no_push');
  if (isMailedInstead) followUp.mail(unsent, unsent.profileId);
  const isTold = accepted.length > 0 || isMailedInstead;
  return isTold ? undefined : results.find(({ status }) => status === 'failed');
}

export const sendPushes = queueJob({
  name: 'send pushes',
  everyMs: SECOND / 2,
  table: 'private.unsentPushes',
  batchSize: 200,
  async work(batch, services) {
    const { db, clock, push } = services;
    const now = clock.now();
    const due: Unsent[] = [];
    for (const unsent of await db.asDatabaseOwner().run(selectUnsent({ ids: batch.ids, now })))
      await batch.attempt(unsent.unsentId, () => due.push(...worthSending([unsent], services)));
    const written = new Map<Unsent, Push[]>();
    for (const unsent of withoutRepeats(due, ({ profileId }) => profileId))
      await batch.attempt(unsent.unsentId, () => written.set(unsent, pushesOf(unsent)));

    const results = await send([...written.values()].flat(), push);

    const followUp = new FollowUp(now);
    for (const [unsent, pushes] of written) {
      const failure = conclude(unsent, results.splice(0, pushes.length), followUp);
      if (failure) batch.fail(unsent.unsentId, failure.error ?? new Error('The push service gave no reason'));
    }
    await db.asDatabaseOwner().transaction((tx) => {
      void tx.run(query.deleteFrom('private.unsentPushes').where(idAmong(batch.doneIds)));
      followUp.save(tx);
    });
  },
});
