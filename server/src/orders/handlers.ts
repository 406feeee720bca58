import type { counterOperations } from '@butcher/core/contract/counter';
import type { orderingOperations } from '@butcher/core/contract/ordering';
import type { Handlers } from '../platform/http/handlers.ts';
import { act } from './act.ts';
import { createOrder, getCheckout, openPaymentSession } from './actions/checkout.ts';
import { renewHold, replaceCard, editOrder } from './actions/editing.ts';
import { cancelOrder, refundOrder } from './actions/giving-back.ts';
import { collectOrder, markReady, markUncollected, remindCustomer } from './actions/pickup.ts';
import {
  acceptProposal,
  createRequest,
  declineProposal,
  payOrder,
  rejectRequest,
  sendProposal,
} from './actions/proposals.ts';
import { leaveAtTill, approveSupplement, refuseSupplement, waiveSupplement } from './actions/supplements.ts';
import { finalizeOrder, saveWeights, startPreparing } from './actions/weighing.ts';
import { abandonPayment } from './challenges.ts';
import { listOrders } from './history.ts';
import { viewOrder } from './views.ts';

export const orderHandlers: Handlers<typeof orderingOperations & typeof counterOperations> = {
  list_orders: listOrders,
  get_order: ({ orderId, side }, context) => viewOrder(context, orderId, side),
  open_payment_session: openPaymentSession,
  create_order: createOrder,
  abandon_payment: abandonPayment,
  get_checkout: getCheckout,
  edit_order: editOrder,
  renew_hold: renewHold,
  replace_card: replaceCard,

  create_request: createRequest,
  send_proposal: sendProposal,
  reject_request: rejectRequest,
  accept_proposal: acceptProposal,
  decline_proposal: declineProposal,
  pay_order: payOrder,

  // Whatever a shop does to an order marks it as seen, so this has nothing more to do.
  mark_seen: ({ orderId }, context) => act(context, { orderId, side: 'shop', action: null }, () => undefined),
  start_preparing: startPreparing,
  save_weights: saveWeights,
  finalize_order: finalizeOrder,
  approve_supplement: approveSupplement,
  refuse_supplement: refuseSupplement,
  waive_supplement: waiveSupplement,
  leave_at_till: leaveAtTill,

  mark_ready: markReady,
  notify: remindCustomer,
  collect_order: collectOrder,
  mark_uncollected: markUncollected,
  cancel_order: cancelOrder,
  refund_order: refundOrder,
};
