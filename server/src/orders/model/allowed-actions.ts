import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderAction, OrderStage } from '@butcher/core/contract/orders';
import { NEXT_STATES } from '@butcher/core/rules/order-states';
import { parisDate } from '../../platform/time/paris.ts';
import { appliedCentsOf, isPaidInFull, liveHoldCents } from './record.ts';
import { refundableCentsOf, stageOf, type Standing } from './standing.ts';

type Condition = (order: Standing, now: Date) => boolean;

const during =
  (...stages: OrderStage[]): Condition =>
  (order) =>
    stages.includes(stageOf(order));

const REMINDERS: Partial<Record<OrderStage, NotificationEvent>> = {
  proposed: 'proposal_sent',
  awaiting_payment: 'payment_awaited',
  supplement_pending: 'supplement_needed',
  ready: 'order_ready',
};

/** What an order is waiting for its customer to act on. */
export function reminderOf(order: Standing): NotificationEvent | undefined {
  const stage = stageOf(order);
  if (order.holdExpiresAt) return REMINDERS[stage];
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
        during('paid', 'weighing')(order, now) && liveHoldCents(order, now) + appliedCentsOf(order) === 0,
    ],
    ['edit_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
    ['approve_supplement', during('supplement_pending', 'supplement_refused')],
    ['refuse_supplement', during('supplement_pending')],
    ['cancel_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
  ],
  shop: [
    ['send_proposal', during('requested', 'proposed')],
    ['reject_request', during('requested')],
    ['start_preparing', during('paid')],
    ['save_weights', during('paid', 'weighing', 'supplement_pending', 'supplement_refused')],
    ['finalize_order', during('paid', 'weighing', 'supplement_pending', 'supplement_refused')],
    ['waive_supplement', during('supplement_pending', 'supplement_refused')],
    ['mark_ready', during('packing')],
    ['collect_order', during('ready', 'uncollected')],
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
