import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services.ts';

/**
 * Background work is found in the rows that it concerns, by their due time. Nothing is locked between
 * transactions, so a server that is killed leaves nothing behind that another cannot pick up.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** Does one batch, and says whether more may be due. */
  run: (services: Services) => Promise<boolean>;
}

/** Runs the jobs until none has anything left to do. */
export async function drainJobs(jobs: readonly Job[], services: Services): Promise<void> {
  for (const job of jobs) while (await job.run(services));
}

/** Returns a function that stops the jobs once their batches in hand are done. */
export function startJobs(jobs: readonly Job[], services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map(async (job) => {
    while (!stopping.signal.aborted) {
      const hasMore = await job.run(services).catch((err: unknown) => {
        services.log.error({ err, job: job.name }, 'job failed');
        return false;
      });
      if (!hasMore) await sleep(job.everyMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
