import { validate as isUuid } from 'uuid';
import { REPEATABLE_FOR } from '../payments/ask-gateway.ts';
import { STEP_COLUMNS, type PaymentStep } from '../payments/order-payments.ts';
import { query } from '../platform/db/statements.ts';
import { longestDue, nextTry } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import type { Services } from '../platform/services.ts';
import { before, MINUTE, SECOND } from '../platform/time/durations.ts';
import { LONGEST_CALL } from '../ports/payment-gateway.ts';
import { withOrder } from './act.ts';
import { sendStep } from './gateway-answers.ts';
import { abandonCharge } from './model/amendments.ts';

const BATCH = 20;
const CHALLENGE_LIFETIME = 30 * MINUTE;

function recover(services: Services, step: PaymentStep): Promise<unknown> {
  const isLeftBehind = step.actionUrl && step.createdAt <= before(services.clock.now(), CHALLENGE_LIFETIME);
  if (!isLeftBehind) return sendStep(services, step);
  return withOrder(services, step.orderId, null, (lock) => {
    for (const challenged of lock.payments.inFlight.filter(({ id }) => id === step.id))
      abandonCharge(lock, challenged);
  });
}

/** Finishes the steps whose reply was lost, whose server died, or that wait on somebody else. */
export const recoverPayments: Job = {
  name: 'recover payments',
  everyMs: SECOND,
  // Even if every run meets a call that is never answered.
  overlap: LONGEST_CALL / SECOND,
  async run(services) {
    const now = services.clock.now();
    const claimed = await services.db.asDatabaseOwner().run(
      query
        .updateTable('paymentSteps')
        .set((eb) => ({
          dueAt: nextTry(now),
          status: eb
            .case()
            .when(eb('status', '=', 'pending').and('createdAt', '<=', before(now, REPEATABLE_FOR)))
            .then('stuck' as const)
            .else(eb.ref('status'))
            .end(),
        }))
        .where(longestDue('paymentSteps', now, BATCH))
        .returning(STEP_COLUMNS),
    );
    await Promise.all(
      claimed.map((step) =>
        recover(services, step).catch((err: unknown) => {
          services.log.error({ err, stepId: step.id }, 'the gateway’s answer was not recorded');
        }),
      ),
    );
    return claimed.length === BATCH;
  },
};

/** Throws if the gateway gives no answer, so that the provider sends its webhook again. */
export async function recheckStep(services: Services, key: string): Promise<void> {
  if (!isUuid(key)) return;
  const [step] = await services.db
    .asDatabaseOwner()
    .run(query.selectFrom('paymentSteps').select(STEP_COLUMNS).where('id', '=', key));
  const canStillChange = step && (step.dueAt !== null || step.kind === 'refund');
  if (canStillChange && (await sendStep(services, step)) === step) {
    throw new Error('The gateway gave no answer');
  }
}
