import { askGateway } from '../../payments/ask-gateway.ts';
import type { PaymentOperation } from '../../payments/operation.ts';
import type { Services } from '../../platform/services.ts';
import { recordOutcome } from '../gateway-answers.ts';
import { openDesk } from '../model/order-change.ts';

/**
 * Sends a committed operation with no lock or transaction open, records the answer, and goes on to any
 * operation that follows from it. Returns the first as it then stands: unchanged if no answer came, in
 * which case the recovery job takes over. Any number of servers may do this at once; one records it.
 */
export async function sendOperation(
  services: Services,
  operation: PaymentOperation,
): Promise<PaymentOperation> {
  const { db, gateway, clock, log } = services;
  const outcome = await askGateway(gateway, operation, clock.now()).catch((err: unknown) => {
    log.warn({ err, operationId: operation.id, kind: operation.kind }, 'the gateway gave no answer');
  });
  if (!outcome) return operation;

  const { recorded, next } = await db.asOwner().transaction(async (tx) => {
    const desk = await openDesk(tx, operation.orderId, null, clock.now());
    const current = desk.books.earlierOperations.find(({ id }) => id === operation.id);
    if (!current) throw new Error('An operation was sent before it was committed');
    const isNews = !current.endedAt || (current.status === 'succeeded' && outcome.type === 'refund_refused');
    return {
      recorded: isNews ? await recordOutcome(desk, current, outcome) : current,
      next: desk.books.toSend,
    };
  });
  if (next) await sendOperation(services, next);
  return recorded;
}
