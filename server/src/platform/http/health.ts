import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

export function serveHealth(http: FastifyInstance, { db }: Services): void {
  http.get('/health', (_, reply) =>
    db
      .asUser(null)
      .run(sql`select`)
      .then(
        () => ({ status: 'ok' }),
        () => reply.status(503).send({ status: 'no_database' }),
      ),
  );
}
