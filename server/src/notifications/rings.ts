import { REPEATED_EVENTS } from '@butcher/core/contract/ring';
import { isOpen } from '@butcher/core/rules/order-states';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { idAmong } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { MINUTE, SECOND } from '../platform/time/durations.ts';
import { parisMoment } from '../platform/time/paris.ts';
import { hoursOn } from '../slots/calendar.ts';
import { SCHEDULE_COLUMNS } from '../slots/schedule.ts';
import { outgoingNotifications } from './outgoing.ts';
import { isTooOld } from './routes.ts';

const BEAT = 2 * MINUTE;
const BATCH_SIZE = 200;

/** All rings fall on the same beats, so that a shop with ten unseen orders is rung once and not ten times. */
const nextBeat = (now: Date): Date => new Date(Math.round(now.getTime() / BEAT + 1) * BEAT);

/** The `rings_at` of a notification that has just been handed on. */
export const nextRing = (now: Date): RawBuilder<Date | null> =>
  sql`case when event in (${sql.join(REPEATED_EVENTS)}) then ${nextBeat(now)}::timestamptz end`;

const selectDue = precompile(({ now }: { now: Date }) =>
  outgoingNotifications
    .select(['orders.shopId', ...SCHEDULE_COLUMNS])
    .where('ringsAt', '<=', now)
    .orderBy('ringsAt')
    .orderBy('notifications.shopId')
    .orderBy('notifications.id')
    .limit(sql.lit(BATCH_SIZE))
    .forNoKeyUpdate('notifications')
    .skipLocked(),
);

type Ring = InferResult<ReturnType<typeof selectDue>>[number];

function isShopOpen(ring: Ring, now: Date): boolean {
  const { date, time } = parisMoment(now);
  return hoursOn(date, ring).some(({ start, end }) => start <= time && time < end);
}

/** Sends a new order's push again until the order is seen. Nobody is woken for it while the shop is closed. */
export const repeatRings: Job = {
  name: 'repeat rings',
  everyMs: 10 * SECOND,
  run: ({ db, clock }) =>
    db.asDatabaseOwner().transaction(async (tx) => {
      const now = clock.now();
      const due = await tx.run(selectDue({ now }));
      if (due.length === 0) return false;

      const unseen = due.filter((ring) => ring.unseenSince && isOpen(ring.state) && !isTooOld(ring, now));
      const latestOfEachShop = new Map(unseen.map((ring) => [ring.shopId, ring]));
      const rung = [...latestOfEachShop.values()].filter((ring) => isShopOpen(ring, now));
      const among = (some: Ring[]): RawBuilder<boolean> => idAmong(some.map(({ id }) => id));
      void tx.run(
        query
          .updateTable('notifications')
          .set({
            ringsAt: sql`case when ${among(unseen)} then ${nextBeat(now)}::timestamptz end`,
            dueAt: sql`case when ${among(rung)} then coalesce(due_at, ${now}) else due_at end`,
          })
          .where(among(due)),
      );
      return due.length === BATCH_SIZE;
    }),
};
