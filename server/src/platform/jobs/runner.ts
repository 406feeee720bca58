import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services.ts';

/** Leaves most of the process to requests while a backlog is worked off. */
const BETWEEN_BATCHES_MS = 25;

/**
 * Background work is found in the rows that it concerns, by their due time. Nothing is locked between
 * transactions, so a server that is killed leaves nothing behind that another cannot pick up.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** How many runs may be in hand at once, so that one that outlasts `everyMs` does not hold back the next. */
  overlap?: number;
  /** Does one batch, and says whether more may be due. */
  run: (services: Services) => Promise<boolean>;
}

/** Runs the jobs until none has anything left to do. */
export async function drainJobs(jobs: readonly Job[], services: Services): Promise<void> {
  for (const job of jobs) while (await job.run(services));
}

async function repeat(job: Job, services: Services, signal: AbortSignal): Promise<void> {
  const inHand = new Set<Promise<boolean>>();
  while (!signal.aborted) {
    const run = job
      .run(services)
      .catch((err: unknown) => {
        services.log.error({ err, job: job.name }, 'job failed');
        return false;
      })
      .finally(() => inHand.delete(run));
    inHand.add(run);
    const pause = sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    await Promise.race([pause, run.then((hasMore) => (hasMore ? sleep(BETWEEN_BATCHES_MS) : pause))]);
    if (inHand.size >= (job.overlap ?? 1)) await Promise.race(inHand);
  }
  await Promise.all(inHand);
}

/** Returns a function that stops the jobs once their batches in hand are done. */
export function startJobs(jobs: readonly Job[], services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map((job) => repeat(job, services, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
