import { ApiError, invalidField } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import { CALLER_NAME } from '../../platform/db/fragments.ts';
import { firstOrRefuse } from '../../platform/db/rows.ts';
import { query } from '../../platform/db/statements.ts';
import type { Context, Handler } from '../../platform/http/handlers.ts';
import { spend, type RateLimit } from '../../platform/http/rate-limits.ts';
import { MINUTE } from '../../platform/time/durations.ts';
import { act } from '../act.ts';
import { reminderOf } from '../model/allowed-actions.ts';
import type { OrderChange } from '../model/order-change.ts';
import { announceReady } from '../model/settlement.ts';
import { viewOrder } from '../views.ts';

const REMINDERS_PER_ORDER: RateLimit = { name: 'reminders', uses: 1, perMs: 15 * MINUTE };

export const markReady: Handler<'mark_ready'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'shop', action: 'mark_ready' }, announceReady);

async function requireRightCode(
  { db, caller, clock }: Context,
  orderId: string,
  pickupCode: string,
): Promise<void> {
  // In a transaction of its own, so that a wrong try still counts when the request is refused.
  const { verdict } = await db
    .asClerk(caller)
    .run(
      query.selectNoFrom(
        sql<string>`app.try_pickup_code(${orderId}, ${pickupCode}, ${clock.now()})`.as('verdict'),
      ),
    )
    .then(firstOrRefuse);
  if (verdict === 'locked') throw new ApiError('pickup_code_locked', { retryAfterSeconds: 15 * 60 });
  if (verdict !== 'right') throw new ApiError('wrong_pickup_code');
}

/** The timeline names whoever did it, and the customer is told. */
async function skipCode(change: OrderChange): Promise<void> {
  const [allowed] = await change.lock.tx.run(
    query
      .selectFrom('shops')
      .select(CALLER_NAME.as('note'))
      .where('id', '=', change.order.shopId)
      .where('handsOverWithoutCode', '=', true),
  );
  if (!allowed) throw invalidField('pickupCode', 'required');
  change.record('code_skipped', allowed);
  change.notify('code_skipped');
}

export const collectOrder: Handler<'collect_order'> = async ({ orderId, pickupCode, tillCents }, context) => {
  if (pickupCode) await requireRightCode(context, orderId, pickupCode);
  return act(context, { orderId, side: 'shop', action: 'collect_order' }, async (change) => {
    const { customerId, state } = change.order;
    if (tillCents !== undefined && tillCents !== change.order.tillCents) throw new ApiError('order_changed');
    if (customerId && !pickupCode) await skipCode(change);
    if (state === 'booked' || state === 'preparing') announceReady(change);
    change.moveTo('collected');
  });
};

export const markUncollected: Handler<'mark_uncollected'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'shop', action: 'mark_uncollected' }, (change) => {
    change.moveTo('uncollected');
    change.notify('order_uncollected');
  });

export const remindCustomer: Handler<'notify'> = async ({ orderId }, context) => {
  // Checked first, so that nobody but the shop can use up its reminders.
  const { actions } = await viewOrder(context, orderId, 'shop');
  if (actions.includes('notify')) await spend(context, REMINDERS_PER_ORDER, orderId);
  return act(context, { orderId, side: 'shop', action: 'notify' }, (change) => {
    const reminder = reminderOf(change.order);
    if (reminder) change.notify(reminder);
  });
};
