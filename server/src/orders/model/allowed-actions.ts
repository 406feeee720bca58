import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderAction, OrderStage } from '@butcher/core/contract/orders';
import { NEXT_STATES } from '@butcher/core/rules/order-states';
import { parisDate } from '../../platform/time/paris.ts';
import { wasRefused, appliedCentsOf, isPaidInFull, liveHoldCents } from './record.ts';
import { refundableCentsOf, stageOf, type Standing } from './standing.ts';

type Condition = (order: Standing, now: Date) => boolean;

const during =
  (...stages: OrderStage[]): Condition =>
  (order) =>
    stages.includes(stageOf(order));

/** The first for an account's order, the second for a contact's. */
const byCustomerKind =
  (forAccount: Condition, forContact: Condition): Condition =>
  (order, now) =>
    (order.customerId ? forAccount : forContact)(order, now);

/** The first where a card pays, the second where the till does. */
const byPaymentMethod =
  (byCard: Condition, atTill: Condition): Condition =>
  (order, now) =>
    (order.paymentMethod === 'till' ? atTill : byCard)(order, now);

const never = during();
const UNSETTLED: OrderStage[] = ['paid', 'weighing', 'supplement_pending', 'supplement_refused'];
const untilReady = during('booked', 'weighing');
const untilHandedOver = during('booked', 'weighing', 'change_proposed', 'ready', 'uncollected');

const REMINDERS: Partial<Record<OrderStage, NotificationEvent>> = {
  proposed: 'proposal_sent',
  awaiting_payment: 'payment_awaited',
  change_proposed: 'change_proposed',
  supplement_pending: 'supplement_needed',
  ready: 'order_ready',
};

/** What an order is waiting for its customer to act on. */
export function reminderOf(order: Standing): NotificationEvent | undefined {
  const stage = stageOf(order);
  if (!order.customerId) return undefined;
  if (order.holdExpiresAt || order.paymentMethod === 'till') return REMINDERS[stage];
  if (stage === 'supplement_pending') return 'payment_awaited';
  return (stage === 'paid' || stage === 'weighing') && appliedCentsOf(order) === 0
    ? 'hold_lapsed'
    : REMINDERS[stage];
}

/** Who may do what, and when. The server enforces this table and sends its verdict with each order. */
const ACTIONS: Record<Side, [OrderAction, Condition][]> = {
  customer: [
    ['accept_proposal', during('proposed')],
    ['decline_proposal', during('proposed')],
    ['pay_order', during('awaiting_payment')],
    [
      'renew_hold',
      (order, now) =>
        byPaymentMethod(during('paid', 'weighing'), never)(order, now) &&
        liveHoldCents(order, now) + appliedCentsOf(order) === 0,
    ],
    ['edit_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
    ['answer_change', during('change_proposed')],
    ['approve_supplement', during('supplement_pending', 'supplement_refused')],
    ['refuse_supplement', during('supplement_pending')],
    ['cancel_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
  ],
  shop: [
    ['send_proposal', during('requested', 'proposed')],
    ['reject_request', during('requested')],
    ['start_preparing', byPaymentMethod(during('paid'), during('booked'))],
    ['change_taken_order', byCustomerKind(never, during('booked', 'weighing', 'ready'))],
    ['change_lines', byCustomerKind(byPaymentMethod(during(...UNSETTLED), untilReady), never)],
    ['answer_change', during('change_proposed')],
    ['save_weights', byPaymentMethod(during(...UNSETTLED, 'change_proposed'), untilHandedOver)],
    ['finalize_order', byPaymentMethod(during(...UNSETTLED), untilReady)],
    ['waive_supplement', during('supplement_pending', 'supplement_refused')],
    ['leave_at_till', (order) => stageOf(order) === 'supplement_pending' && !wasRefused(order)],
    ['mark_ready', byPaymentMethod(during('packing'), untilReady)],
    ['collect_order', byCustomerKind(during('ready', 'uncollected'), untilHandedOver)],
    [
      'mark_uncollected',
      (order, now) => order.state === 'ready' && parisDate(now) > parisDate(order.slotStart),
    ],
    ['refund_order', (order) => isPaidInFull(order) && refundableCentsOf(order) > 0],
    ['notify', (order) => reminderOf(order) !== undefined],
    ['cancel_order', (order) => NEXT_STATES[order.state].includes('cancelled')],
  ],
};

export const allowedActions = (order: Standing, side: Side, now: Date): OrderAction[] =>
  ACTIONS[side].filter(([, isAllowed]) => isAllowed(order, now)).map(([action]) => action);
