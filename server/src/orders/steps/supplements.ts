import { ApiError } from '@butcher/core/contract/errors';
import type { Order, OrderAction } from '@butcher/core/contract/orders';
import type { Context, Handler } from '../../http/handlers.ts';
import { act, beginChange } from '../act.ts';
import type { OrderChange } from '../model/order-change.ts';
import { settle } from '../model/settlement.ts';
import { pastChallenge, payByCard } from '../pay-by-card.ts';

/** A shop's action that changes what is due, which cannot happen while the customer is paying it. */
export const changeAmountDue = (
  context: Context,
  request: { orderId: string; version: number; action: OrderAction },
  apply: (change: OrderChange) => void,
): Promise<Order> =>
  pastChallenge(context, request.orderId, () =>
    act(context, { ...request, side: 'shop' }, (change) => {
      if (change.desk.books.inFlight?.kind === 'sale') throw new ApiError('payment_in_progress');
      apply(change);
    }),
  );

export const approveSupplement: Handler<'approve_supplement'> = ({ orderId, payment }, context) =>
  payByCard(context, orderId, payment, (desk) => {
    const { order } = beginChange(desk, { action: 'approve_supplement' });
    return { shopId: order.shopId, amountCents: order.supplementCents ?? 0, intent: null };
  });

export const refuseSupplement: Handler<'refuse_supplement'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'customer', action: 'refuse_supplement' }, (change) => {
    change.desk.books.abandonCardPayment();
    change.update({ supplementStatus: 'refused' });
    change.record('supplement_refused', { amountCents: change.order.supplementCents });
    change.notify('shop', 'supplement_refused');
  });

export const waiveSupplement: Handler<'waive_supplement'> = (input, context) =>
  changeAmountDue(context, { ...input, action: 'waive_supplement' }, (change) => {
    const amountCents = change.order.supplementCents ?? 0;
    change.revise({ supplementStatus: 'waived', waivedCents: change.order.waivedCents + amountCents });
    change.record('supplement_waived', { amountCents });
    settle(change);
  });
