import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Services } from '../services.ts';
import { SECOND } from '../time/durations.ts';

const PATIENCE = { milliseconds: 2 * SECOND };

export function serveHealth(http: FastifyInstance, { db }: Services): void {
  // Shared, so that any number of callers make one question.
  let probe: Promise<unknown> | undefined;
  http.get('/health', (_, reply) => {
    probe ??= pTimeout(db.asUser(null).run(sql`select`), PATIENCE).finally(() => (probe = undefined));
    return probe.then(
      () => ({ status: 'ok' }),
      () => reply.status(503).header('retry-after', 5).send({ status: 'no_database' }),
    );
  });
}
