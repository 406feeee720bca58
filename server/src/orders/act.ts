import { ApiError } from '@butcher/core/contract/errors';
import type { Side } from '@butcher/core/contract/fields';
import type { Order, OrderAction } from '@butcher/core/contract/orders';
import type { Caller } from '../platform/db/database.ts';
import type { Context } from '../platform/http/handlers.ts';
import type { Services } from '../platform/services.ts';
import { sendSteps } from './gateway-answers.ts';
import { allowedActions } from './model/allowed-actions.ts';
import { OrderChange } from './model/order-change.ts';
import { lockOrder, type OrderLock } from './model/store.ts';
import { viewOrder } from './views.ts';

export interface ActionRequest {
  orderId: string;
  side: Side;
  /** Null for what is allowed in every state. */
  action: OrderAction | null;
  /** The version that the person saw, where acting on an older one would be a surprise. */
  version?: number;
}

/** Does `work` under the order's lock, as that person or as a job; commits; then moves any money. */
export async function withOrder<Result>(
  services: Services,
  orderId: string,
  actor: (Caller & { side: Side }) | null,
  work: (lock: OrderLock) => Promise<Result> | Result,
): Promise<Result> {
  const { db, clock } = services;
  const { result, toSend } = await (actor ? db.asClerk(actor) : db.asDatabaseOwner()).transaction(
    async (tx) => {
      const lock = await lockOrder(tx, orderId, actor, clock.now());
      return { result: await work(lock), toSend: lock.payments.toSend };
    },
  );
  await sendSteps(services, toSend);
  return result;
}

/** Begins a change, provided that the order is the actor's and stands as they think it does. */
export function beginChange(
  lock: OrderLock,
  { action, version }: Pick<ActionRequest, 'action' | 'version'>,
): OrderChange {
  const { stored, actor, now } = lock;
  if (!stored || !actor) throw new ApiError('not_allowed');
  const isStale = version !== undefined && version !== stored.order.version;
  if (isStale || (action && !allowedActions(stored.order, actor.side, now).includes(action))) {
    const isTooLate = actor.side === 'customer' && (action === 'edit_order' || action === 'cancel_order');
    const hasStarted = stored.order.state === 'preparing' || stored.order.state === 'ready';
    throw new ApiError('order_changed', isTooLate && hasStarted ? { cause: 'preparation_started' } : {});
  }
  const change = new OrderChange(lock, stored);
  if (actor.side === 'shop' && stored.order.unseenSince) change.update({ unseenSince: null });
  return change;
}

/** The way of every action on an order: lock, check, change, commit; then move any money, and answer. */
export async function act(
  context: Context,
  request: ActionRequest,
  apply: (change: OrderChange) => Promise<void> | void,
): Promise<Order> {
  const { orderId, side } = request;
  await withOrder(context, orderId, { ...context.caller, side }, async (lock) => {
    const change = beginChange(lock, request);
    await apply(change);
    await change.save();
  });
  return viewOrder(context, orderId, side);
}
