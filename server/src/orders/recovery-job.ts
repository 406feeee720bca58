import { sql } from 'kysely';
import { validate as isUuid } from 'uuid';
import { REPEATABLE_FOR } from '../payments/ask-gateway.ts';
import { query } from '../platform/db/statements.ts';
import { longestDue, nextTry } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import type { Services } from '../platform/services.ts';
import { before, MINUTE, SECOND } from '../platform/time/durations.ts';
import { sendOperation } from './money/send.ts';

const BATCH = 20;
const CHALLENGE_LIFETIME = 30 * MINUTE;

/** Finishes the operations whose reply was lost, whose server died, or that wait on somebody else. */
export const recoverPayments: Job = {
  name: 'recover payments',
  everyMs: SECOND,
  async run(services) {
    const now = services.clock.now();
    const claimed = await services.db.asOwner().run(
      query
        .updateTable('paymentOperations')
        .set((eb) => ({
          dueAt: nextTry(now),
          abandoned: sql<boolean>`abandoned or (action_url is not null and created_at <= ${before(now, CHALLENGE_LIFETIME)})`,
          status: eb
            .case()
            .when(eb('status', '=', 'pending').and('createdAt', '<=', before(now, REPEATABLE_FOR)))
            .then('stuck' as const)
            .else(eb.ref('status'))
            .end(),
        }))
        .where(longestDue('paymentOperations', now, BATCH))
        .returningAll(),
    );
    await Promise.all(
      claimed.map((operation) =>
        sendOperation(services, operation).catch((err: unknown) => {
          services.log.error({ err, operationId: operation.id }, 'a payment’s outcome was not recorded');
        }),
      ),
    );
    return claimed.length === BATCH;
  },
};

/** Throws if the gateway gives no answer, so that the provider sends its webhook again. */
export async function recheckOperation(services: Services, key: string): Promise<void> {
  if (!isUuid(key)) return;
  const [operation] = await services.db
    .asOwner()
    .run(query.selectFrom('paymentOperations').selectAll().where('id', '=', key));
  const canStillChange = operation && (!operation.endedAt || operation.kind === 'refund');
  if (canStillChange && (await sendOperation(services, operation)) === operation) {
    throw new Error('The gateway gave no answer');
  }
}
