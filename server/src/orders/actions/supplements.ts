import type { Order } from '@butcher/core/contract/orders';
import type { Context, Handler } from '../../platform/http/handlers.ts';
import { act, beginChange, type ActionRequest } from '../act.ts';
import type { OrderChange } from '../model/order-change.ts';
import { settle } from '../model/settlement.ts';
import { pastChallenge, payByCard, requireNoChargeInFlight } from '../paying.ts';

/** An action on what is due, which cannot happen while the customer may be paying it. */
export const actOnAmountDue = (
  context: Context,
  request: ActionRequest,
  apply: (change: OrderChange) => void,
): Promise<Order> =>
  pastChallenge(context, request, () =>
    act(context, request, (change) => {
      requireNoChargeInFlight(change.lock, 'sale');
      apply(change);
    }),
  );

export const approveSupplement: Handler<'approve_supplement'> = ({ orderId, payment }, context) =>
  payByCard(context, orderId, payment, (lock) => {
    const { order } = beginChange(lock, { action: 'approve_supplement' });
    return { shopId: order.shopId, amountCents: order.supplementCents ?? 0, terms: null };
  });

export const refuseSupplement: Handler<'refuse_supplement'> = ({ orderId }, context) =>
  actOnAmountDue(context, { orderId, side: 'customer', action: 'refuse_supplement' }, (change) => {
    change.update({ supplementStatus: 'refused' });
    change.record('supplement_refused', { amountCents: change.order.supplementCents });
    change.notify('supplement_refused');
  });

export const waiveSupplement: Handler<'waive_supplement'> = (input, context) =>
  actOnAmountDue(context, { ...input, side: 'shop', action: 'waive_supplement' }, (change) => {
    const amountCents = change.order.supplementCents ?? 0;
    change.revise({ supplementStatus: 'waived', waivedCents: change.order.waivedCents + amountCents });
    change.record('supplement_waived', { amountCents });
    settle(change);
  });
