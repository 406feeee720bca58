import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import { firstOrRefuse } from '../../platform/db/rows.ts';
import { query } from '../../platform/db/statements.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { spend, type RateLimit } from '../../platform/http/rate-limits.ts';
import { MINUTE } from '../../platform/time/durations.ts';
import { act } from '../act.ts';
import { reminderOf } from '../model/allowed-actions.ts';
import { viewOrder } from '../views.ts';

const REMINDERS_PER_ORDER: RateLimit = { name: 'reminders', uses: 1, perMs: 15 * MINUTE };

export const markReady: Handler<'mark_ready'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'shop', action: 'mark_ready' }, (change) => {
    change.moveTo('ready');
    change.notify('order_ready');
  });

export const collectOrder: Handler<'collect_order'> = async ({ orderId, pickupCode }, context) => {
  const { db, caller, clock } = context;
  // In a transaction of its own, so that a wrong try still counts when the request is refused.
  const { verdict } = await db
    .asClerk(caller)
    .run(
      query.selectNoFrom(
        sql<string>`app.try_pickup_code(${orderId}, ${pickupCode}, ${clock.now()})`.as('verdict'),
      ),
    )
    .then(firstOrRefuse);
  if (verdict !== 'right')
    throw new ApiError(verdict === 'locked' ? 'pickup_code_locked' : 'wrong_pickup_code');
  return act(context, { orderId, side: 'shop', action: 'collect_order' }, (change) =>
    change.moveTo('collected'),
  );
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
