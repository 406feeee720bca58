import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderAction } from '@butcher/core/contract/orders';
import { NEXT_STATES, type OrderState } from '@butcher/core/rules/order-states';
import { parisDate } from '../../platform/time/paris.ts';
import { hasOpenSupplement, isPaidInFull, type OrderRecord } from './record.ts';

type Facts = Pick<
  OrderRecord,
  'state' | 'slotStart' | 'finalCents' | 'supplementStatus' | 'takenCents' | 'waivedCents' | 'refundDueCents'
>;
type Condition = (order: Facts, now: Date) => boolean;

const during =
  (...states: OrderState[]): Condition =>
  (order) =>
    states.includes(order.state);

const isUnweighed: Condition = (order, now) =>
  during('paid', 'preparing')(order, now) && order.finalCents === null;

/** What the order is waiting for its customer to act on. */
export function currentNoticeOf(order: Facts): NotificationEvent | undefined {
  if (order.state === 'proposed' || order.state === 'awaiting_payment') return 'proposal_sent';
  if (order.supplementStatus === 'pending') return 'supplement_needed';
  return order.state === 'ready' ? 'order_ready' : undefined;
}

/** Who may do what, and when. The server enforces this table and sends its verdict with each order. */
const ACTIONS: Record<Side, [OrderAction, Condition][]> = {
  customer: [
    ['accept_proposal', during('proposed')],
    ['decline_proposal', during('proposed')],
    ['pay_order', during('awaiting_payment')],
    ['edit_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
    ['approve_supplement', hasOpenSupplement],
    ['refuse_supplement', (order) => order.supplementStatus === 'pending'],
    ['cancel_order', during('requested', 'proposed', 'awaiting_payment', 'paid')],
  ],
  shop: [
    ['send_proposal', during('requested', 'proposed')],
    ['reject_request', during('requested')],
    ['start_preparing', during('paid')],
    ['save_weights', isUnweighed],
    ['finalize_order', (order, now) => isUnweighed(order, now) || hasOpenSupplement(order)],
    ['waive_supplement', hasOpenSupplement],
    ['mark_ready', (order) => order.state === 'preparing' && isPaidInFull(order)],
    ['collect_order', during('ready', 'uncollected')],
    [
      'mark_uncollected',
      (order, now) => order.state === 'ready' && parisDate(now) > parisDate(order.slotStart),
    ],
    ['refund_order', (order) => isPaidInFull(order) && order.refundDueCents < order.takenCents],
    ['notify', (order) => currentNoticeOf(order) !== undefined],
    ['cancel_order', (order) => NEXT_STATES[order.state].includes('cancelled')],
  ],
};

export const allowedActions = (order: Facts, side: Side, now: Date): OrderAction[] =>
  ACTIONS[side].filter(([, isAllowed]) => isAllowed(order, now)).map(([action]) => action);
