import { ApiError } from '@butcher/core/contract/errors';
import type { Side } from '@butcher/core/contract/fields';
import type { Order, OrderAction } from '@butcher/core/contract/orders';
import type { Context } from '../platform/http/handlers.ts';
import { allowedActions } from './model/allowed-actions.ts';
import { openDesk, OrderChange, type OrderDesk } from './model/order-change.ts';
import { sendOperation } from './money/send.ts';
import { viewOrder } from './views.ts';

export interface ActionRequest {
  orderId: string;
  side: Side;
  /** Null for what is allowed in every state. */
  action: OrderAction | null;
  /** The version that the person saw, where acting on an older one would be a surprise. */
  version?: number;
}

/** Begins a change, provided that the order is the actor's and stands as they think it does. */
export function beginChange(
  desk: OrderDesk,
  { action, version }: Pick<ActionRequest, 'action' | 'version'>,
): OrderChange {
  const { stored, actor, now } = desk;
  if (!stored || !actor) throw new ApiError('not_allowed');
  const isStale = version !== undefined && version !== stored.order.version;
  if (isStale || (action && !allowedActions(stored.order, actor.side, now).includes(action))) {
    throw new ApiError('order_changed');
  }
  const change = new OrderChange(desk, stored);
  if (actor.side === 'shop' && stored.order.unseenSince) change.update({ unseenSince: null });
  return change;
}

/** The way of every action on an order: lock, check, change, commit; then move any money, and answer. */
export async function act(
  context: Context,
  request: ActionRequest,
  apply: (change: OrderChange) => Promise<void> | void,
): Promise<Order> {
  const { db, caller, clock } = context;
  const { orderId, side } = request;
  const toSend = await db.asClerk(caller).transaction(async (tx) => {
    const desk = await openDesk(tx, orderId, { side, profileId: caller.profileId }, clock.now());
    const change = beginChange(desk, request);
    await apply(change);
    await change.save();
    return desk.books.toSend;
  });
  if (toSend) await sendOperation(context, toSend);
  return viewOrder(context, orderId, side);
}
