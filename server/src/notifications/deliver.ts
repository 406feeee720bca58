import { describeNotification } from '@butcher/core/locales/common/notifications';
import type { Language } from '@butcher/core/locales/text';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { queueJob } from '../platform/jobs/queue.ts';
import type { Services } from '../platform/services.ts';
import { SECOND } from '../platform/time/durations.ts';
import type { Push, PushResult } from '../ports/push-sender.ts';
import { FollowUp } from './follow-up.ts';
import { outgoingNotifications, type Outgoing } from './outgoing.ts';
import { goesBy, worthSending } from './routes.ts';

interface Reader {
  id: string;
  language: Language;
  devices: { id: string; token: string }[];
}

/** One notification on its way to one person. */
interface Delivery {
  outgoing: Outgoing;
  reader: Reader;
}

const selectOutgoing = precompile(({ ids, now }: { ids: number[]; now: Date }) =>
  outgoingNotifications
    .select(
      sql<Reader[]>`to_json(array(
        select json_build_object('id', reader.id, 'language', reader.language, 'devices', array(
          select json_build_object('id', device.id, 'token', device.token)
          from private.device_tokens as device join private.sessions on sessions.id = device.session_id
          where device.profile_id = reader.id and reader.push_enabled and sessions.expires_at > ${now}
        ))
        from profiles as reader
        where reader.deleted_at is null and reader.id <> all (served_ids) and reader.id = any (
          case side when 'customer' then array[orders.customer_id] else private.members_of(orders.shop_id) end
        )
      ))`.as('readers'),
    )
    .where(idAmong(ids, 'notifications.id'))
    .orderBy('notifications.id'),
);

function pushesOf({ outgoing, reader }: Delivery): Push[] {
  const { event, orderId, shopName, side } = outgoing;
  const words = describeNotification(outgoing, reader.language);
  return reader.devices.map(({ token }) => ({ token, ...words, data: { event, orderId, shopName, side } }));
}

async function send(pushes: Push[], { push, log }: Services): Promise<PushResult[]> {
  if (pushes.length === 0) return [];
  return push.send(pushes).catch((err: unknown) => {
    log.warn({ err }, 'pushes were not sent');
    return pushes.map(() => ({ status: 'failed' }));
  });
}

/** Takes one result for each of the reader's devices, and says whether that person is done with. */
function conclude({ outgoing, reader }: Delivery, results: PushResult[], followUp: FollowUp): boolean {
  const tries = reader.devices.map(({ id }, index) => ({ deviceId: id, ...results[index] }));
  const having = (status: PushResult['status']): typeof tries =>
    tries.filter((each) => each.status === status);
  const accepted = having('ok');
  followUp.dropDevices(having('dead_token').map(({ deviceId }) => deviceId));
  followUp.awaitDeliveries(
    outgoing,
    reader.id,
    accepted.flatMap(({ deviceId, deliveryId }) => (deliveryId ? [{ deviceId, deliveryId }] : [])),
  );

  const isMailed = goesBy(outgoing, 'mail') || (goesBy(outgoing, 'mail_if_no_push') && accepted.length === 0);
  if (isMailed) followUp.mail(outgoing, reader.id);
  return isMailed || accepted.length > 0 || having('failed').length === 0;
}

function recordProgress(
  tx: Transaction,
  ids: number[],
  outcomes: (Delivery & { isServed: boolean })[],
): void {
  const unfinished = new Set(outcomes.filter(({ isServed }) => !isServed).map(({ outgoing }) => outgoing.id));
  // Locked in the same order as by somebody marking them read, so that the two cannot deadlock.
  void tx.run(
    query.selectFrom('notifications').select('id').where(idAmong(ids)).orderBy('id').forNoKeyUpdate(),
  );
  void tx.run(
    query
      .updateTable('notifications')
      .set({ dueAt: null })
      .where(idAmong(ids.filter((id) => !unfinished.has(id)))),
  );
  for (const { outgoing, reader } of outcomes.filter(
    (each) => each.isServed && unfinished.has(each.outgoing.id),
  )) {
    void tx.run(
      query
        .updateTable('notifications')
        .set({ servedIds: sql`served_ids || ${reader.id}::uuid` })
        .where('id', '=', outgoing.id),
    );
  }
}

/** Pushes what was recorded and queues its mails, which have a job of their own so that they delay no push. */
export const deliverNotifications = queueJob({
  name: 'deliver notifications',
  everyMs: SECOND,
  table: 'notifications',
  batch: 200,
  async work(ids, services) {
    const now = services.clock.now();
    const batch = await services.db.asOwner().run(selectOutgoing({ ids, now }));
    const deliveries = worthSending(batch, services).flatMap((outgoing) =>
      outgoing.readers.map((reader) => ({
        outgoing,
        reader: goesBy(outgoing, 'push') ? reader : { ...reader, devices: [] },
      })),
    );
    const results = await send(deliveries.flatMap(pushesOf), services);

    const followUp = new FollowUp(now);
    const outcomes = deliveries.map((delivery) => ({
      ...delivery,
      isServed: conclude(delivery, results.splice(0, delivery.reader.devices.length), followUp),
    }));
    await services.db.asOwner().transaction((tx) => {
      recordProgress(tx, ids, outcomes);
      followUp.save(tx);
    });
  },
});
