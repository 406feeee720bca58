import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { OrderAction, OrderStage } from '@butcher/core/contract/orders';
import { isFarAhead } from '@butcher/core/rules/late-hold';
import { isUnpaid, UNPAID_STATES, NEXT_STATES } from '@butcher/core/rules/order-states';
import { after, HOUR } from '../../platform/time/durations.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { wasRefused, appliedCentsOf, isPaidInFull, liveHoldCents } from './record.ts';
import { refundableCentsOf, stageOf, type Standing } from './standing.ts';
import { lateHoldTimeOf } from './timers.ts';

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

/** Never, for a method that is left out. */
const byPaymentMethod =
  (conditions: Partial<Record<Standing['paymentMethod'], Condition>>): Condition =>
  (order, now) =>
    conditions[order.paymentMethod]?.(order, now) ?? false;

const bookedAnd =
  (condition: Condition): Condition =>
  (order, now) =>
    stageOf(order) === 'booked' && condition(order, now);

const never = during();
const UNSETTLED: OrderStage[] = ['paid', 'weighing', 'supplement_pending', 'supplement_refused'];
const untilReady = during('booked', 'weighing');
const untilHandedOver = during('booked', 'weighing', 'change_proposed', 'ready', 'uncollected');

const hasLostHold: Condition = (order, now) =>
  during('paid', 'weighing')(order, now) && liveHoldCents(order, now) + appliedCentsOf(order) === 0;
const needsHoldNow: Condition = (order, now) =>
  order.holdFailedAt !== null && !isFarAhead(order.slotStart, now);
const unlessHoldFailed = bookedAnd((order) => !order.holdFailedAt);
/** The card refused it, or the bank has not answered for an hour. */
const lacksLateHold = bookedAnd(
  (order, now) => order.holdFailedAt !== null || now >= after(lateHoldTimeOf(order), HOUR),
);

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
  if (stage === 'booked' && order.holdFailedAt) return 'card_needed';
  if (order.holdExpiresAt || order.paymentMethod !== 'hold') return REMINDERS[stage];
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
    ['renew_hold', byPaymentMethod({ hold: hasLostHold, hold_later: bookedAnd(needsHoldNow) })],
    ['replace_card', byPaymentMethod({ hold_later: bookedAnd((order, now) => !needsHoldNow(order, now)) })],
    ['edit_order', byPaymentMethod({ hold: during(...UNPAID_STATES, 'paid'), hold_later: during('booked') })],
    ['answer_change', during('change_proposed')],
    ['approve_supplement', during('supplement_pending', 'supplement_refused')],
    ['refuse_supplement', during('supplement_pending')],
    ['cancel_order', ({ state }) => isUnpaid(state) || state === 'booked' || state === 'paid'],
  ],
  shop: [
    ['send_proposal', during('requested', 'proposed')],
    ['reject_request', during('requested')],
    ['start_preparing', byPaymentMethod({ hold: during('paid'), till: during('booked') })],
    ['change_taken_order', byCustomerKind(never, during('booked', 'weighing', 'ready'))],
    [
      'change_lines',
      byCustomerKind(
        byPaymentMethod({ hold: during(...UNSETTLED), hold_later: during('booked'), till: untilReady }),
        never,
      ),
    ],
    ['answer_change', during('change_proposed')],
    [
      'save_weights',
      byPaymentMethod({
        hold: during(...UNSETTLED, 'change_proposed'),
        hold_later: unlessHoldFailed,
        till: untilHandedOver,
      }),
    ],
    [
      'finalize_order',
      byPaymentMethod({ hold: during(...UNSETTLED), hold_later: unlessHoldFailed, till: untilReady }),
    ],
    ['waive_supplement', during('supplement_pending', 'supplement_refused')],
    [
      'leave_at_till',
      byPaymentMethod({
        hold: (order) => stageOf(order) === 'supplement_pending' && !wasRefused(order),
        hold_later: lacksLateHold,
      }),
    ],
    ['mark_ready', byPaymentMethod({ hold: during('packing'), till: untilReady })],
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
