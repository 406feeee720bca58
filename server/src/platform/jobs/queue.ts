import { sql, type RawBuilder, type Selectable } from 'kysely';
import { idAmong } from '../db/fragments.ts';
import type { DB } from '../db/schema.generated.ts';
import type { Services } from '../services.ts';
import { SECOND } from '../time/durations.ts';
import { nextTry, unclaimed } from './claims.ts';
import type { Job } from './runner.ts';

const RENEW_EVERY = 5 * SECOND;

/** Which due rows each queue takes first. News goes newest first, so that no backlog delays what happens now. */
const CLAIM_ORDER = {
  notifications: sql`due_at desc`,
  'private.unsentPushes': sql`is_urgent desc, due_at desc`,
  'private.pendingMails': sql`is_urgent desc, due_at desc`,
  'private.pendingPushes': sql`due_at`,
  'private.deletedPhotos': sql`due_at`,
};

type QueueTable = keyof typeof CLAIM_ORDER;
type IdOf<Table extends QueueTable> = Selectable<DB[Table]> extends { id: number } ? number : string;

/** The rows that a job has in hand. One that fails does so alone, and keeps its error for the operator. */
class Batch<Id extends number | string> {
  readonly ids: Id[];
  readonly failures = new Map<Id, unknown>();

  constructor(ids: Id[]) {
    this.ids = ids;
  }

  get doneIds(): Id[] {
    return this.ids.filter((id) => !this.failures.has(id));
  }

  fail(id: Id, error: unknown): void {
    this.failures.set(id, error);
  }

  async attempt(id: Id, work: () => unknown): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.fail(id, error);
    }
  }
}

interface Queue<Table extends QueueTable> extends Omit<Job, 'run'> {
  table: Table;
  batchSize: number;
  /** Runs with no transaction open. A row that it leaves in the queue comes back later. */
  work: (batch: Batch<IdOf<Table>>, services: Services) => Promise<void>;
}

/** A job that claims a table's due rows, and keeps them from other servers for as long as it works on them. */
export function queueJob<Table extends QueueTable>({ table, batchSize, work, ...job }: Queue<Table>): Job {
  async function lease({ db, clock }: Services, which: RawBuilder<unknown>): Promise<IdOf<Table>[]> {
    const rows = await db.asDatabaseOwner().run(sql<{ id: IdOf<Table> }>`
        update ${sql.table(table)} set due_at = ${nextTry(clock.now())}
        where ${unclaimed(table, which)}
        returning id`);
    return rows.map(({ id }) => id);
  }

  async function recordFailures({ db, log }: Services, { failures }: Batch<IdOf<Table>>): Promise<void> {
    for (const [message, alike] of Map.groupBy(failures, ([, error]) => String(error))) {
      const ids = alike.map(([id]) => id);
      log.warn({ err: alike[0]?.[1], job: job.name, ids }, 'work failed, and will be tried again');
      await db.asDatabaseOwner().run(sql`
        update ${sql.table(table)} set tries = tries + 1, last_error = ${message}
        where ${unclaimed(table, idAmong(ids))}`);
    }
  }

  return {
    ...job,
    async run(services) {
      const ids = await lease(
        services,
        sql`due_at <= ${services.clock.now()} order by ${CLAIM_ORDER[table]} limit ${sql.lit(batchSize)}`,
      );
      if (ids.length === 0) return false;
      // Giving up on a slow send would not stop it, and the next try would double it.
      const renewing = setInterval(() => {
        lease(services, sql`${idAmong(ids)} and due_at is not null`).catch((err: unknown) => {
          services.log.warn({ err, job: job.name }, 'a lease was not renewed');
        });
      }, RENEW_EVERY);
      const batch = new Batch(ids);
      await work(batch, services).finally(() => clearInterval(renewing));
      await recordFailures(services, batch);
      // Work comes in runs, so a queue that had some is looked at again without its usual wait.
      return true;
    },
  };
}
