import { ApiError } from '@butcher/core/contract/errors';
import { isCharge } from '../payments/order-payments.ts';
import { query } from '../platform/db/statements.ts';
import type { Context, Handler } from '../platform/http/handlers.ts';
import { ownChallengedPlaces } from '../slots/bookings.ts';
import { withOrder, type ActionRequest } from './act.ts';
import { abandonCharge } from './model/amendments.ts';

type AboutOrder = Pick<ActionRequest, 'orderId' | 'side'>;

/** Says whether there was any. */
const abandonChallenges = (
  context: Context,
  { orderId, side }: AboutOrder,
  only?: string,
): Promise<boolean> =>
  withOrder(context, orderId, { ...context.caller, side }, (lock) => {
    const challenged = lock.payments.inFlight.filter(
      (step) => isCharge(step) && step.status === 'waiting' && step.id === (only ?? step.id),
    );
    for (const step of challenged) abandonCharge(lock, step);
    return challenged.length > 0;
  });

async function freeOwnPlace(
  context: Context,
  where: { slotStart: Date } | { shopId: string },
): Promise<boolean> {
  const [place] = await context.db
    .asUser(context.caller)
    .run(ownChallengedPlaces.where((eb) => eb.and(where)));
  return place !== undefined && abandonChallenges(context, { ...place, side: 'customer' });
}

export const abandonPayment: Handler<'abandon_payment'> = async ({ sessionId: id }, context) => {
  const { db, caller } = context;
  const own = { id, customerId: caller.profileId };
  const [step] = await db.asUser(caller).run(
    query
      .selectFrom('paymentSteps')
      .select('orderId')
      .where((eb) => eb.and(own)),
  );
  if (step) await abandonChallenges(context, { ...step, side: 'customer' }, id);
  return {};
};

/** A 3-D Secure challenge that somebody walked away from blocks neither its order, nor its customer's slot or quantities. */
export async function pastChallenge<Result>(
  context: Context,
  about: AboutOrder & { slotStart?: string; shopId?: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    const code = error instanceof ApiError && error.code;
    if (code === 'payment_in_progress' && (await abandonChallenges(context, about))) return attempt();
    const { slotStart, shopId } = about;
    if (
      code === 'slot_full' &&
      slotStart &&
      (await freeOwnPlace(context, { slotStart: new Date(slotStart) }))
    )
      return attempt();
    if (code === 'not_enough_left' && shopId && (await freeOwnPlace(context, { shopId }))) return attempt();
    throw error;
  }
}
