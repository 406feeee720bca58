import { sql, type RawBuilder } from 'kysely';
import { idAmong } from '../db/fragments.ts';
import type { Services } from '../services.ts';
import { SECOND } from '../time/durations.ts';
import { longestDue, nextTry, unclaimed } from './claims.ts';
import type { Job } from './runner.ts';

const RENEW_EVERY = 5 * SECOND;

interface Queue extends Omit<Job, 'run'> {
  table: 'notifications' | 'private.pendingPushes' | 'private.pendingMails';
  batch: number;
  /** Runs with no transaction open. A row that it leaves in the queue comes back later. */
  work: (ids: number[], services: Services) => Promise<void>;
}

/** A job that claims a table's due rows, and keeps them from other servers for as long as it works on them. */
export function queueJob({ table, batch, work, ...job }: Queue): Job {
  async function lease({ db, clock }: Services, which: RawBuilder<unknown>): Promise<number[]> {
    const rows = await db.asOwner().run(sql<{ id: number }>`
        update ${sql.table(table)} set due_at = ${nextTry(clock.now())}
        where ${which}
        returning id`);
    return rows.map(({ id }) => id);
  }

  return {
    ...job,
    async run(services) {
      const ids = await lease(services, longestDue(table, services.clock.now(), batch));
      if (ids.length === 0) return false;
      // Giving up on a slow send would not stop it, and the next try would double it.
      const renewing = setInterval(() => {
        lease(services, unclaimed(table, sql`${idAmong(ids)} and due_at is not null`)).catch(
          (err: unknown) => {
            services.log.warn({ err, job: job.name }, 'a lease was not renewed');
          },
        );
      }, RENEW_EVERY);
      await work(ids, services).finally(() => clearInterval(renewing));
      return ids.length === batch;
    },
  };
}
