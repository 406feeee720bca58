import { ApiError } from '@butcher/core/contract/errors';
import type { Order } from '@butcher/core/contract/orders';
import type { Context, Handler } from '../../platform/http/handlers.ts';
import { act, beginChange, type ActionRequest } from '../act.ts';
import { pastChallenge } from '../challenges.ts';
import { leaveOrderAtTill } from '../model/late-hold.ts';
import type { OrderChange } from '../model/order-change.ts';
import { leaveExcessAtTill, waiveExcess, settle } from '../model/settlement.ts';
import { payByCard, requireNoChargeInFlight } from '../paying.ts';

/** An action on what is due, which cannot happen while the customer may be paying it. */
export const actOnAmountDue = (
  context: Context,
  request: ActionRequest,
  apply: (change: OrderChange) => Promise<void> | void,
): Promise<Order> =>
  pastChallenge(context, request, () =>
    act(context, request, (change) => {
      requireNoChargeInFlight(change.lock, 'sale');
      return apply(change);
    }),
  );

export function requireSeenTotal({ order }: OrderChange, seenCents: number | undefined): void {
  if (seenCents !== undefined && seenCents !== order.finalCents) throw new ApiError('order_changed');
}

export const approveSupplement: Handler<'approve_supplement'> = (input, context) =>
  payByCard(context, input, (lock) => {
    const { order } = beginChange(lock, { action: 'approve_supplement' });
    return { kind: 'sale', shopId: order.shopId, amountCents: order.supplementCents ?? 0, terms: null };
  });

export const refuseSupplement: Handler<'refuse_supplement'> = ({ orderId }, context) =>
  actOnAmountDue(context, { orderId, side: 'customer', action: 'refuse_supplement' }, (change) => {
    change.update({ supplementStatus: 'refused', refusedCents: change.order.finalCents });
    change.record('supplement_refused', { amountCents: change.order.supplementCents });
    change.notify('supplement_refused');
  });

export const waiveSupplement: Handler<'waive_supplement'> = (input, context) =>
  actOnAmountDue(context, { ...input, side: 'shop', action: 'waive_supplement' }, (change) => {
    requireSeenTotal(change, input.finalCents);
    waiveExcess(change);
    change.update({ readyOncePaid: input.markReady });
    settle(change);
  });

export const leaveAtTill: Handler<'leave_at_till'> = (input, context) =>
  actOnAmountDue(context, { ...input, side: 'shop', action: 'leave_at_till' }, (change) => {
    if (change.order.paymentMethod === 'hold_later') return leaveOrderAtTill(change);
    requireSeenTotal(change, input.finalCents);
    leaveExcessAtTill(change);
    change.update({ readyOncePaid: input.markReady });
    settle(change);
  });
