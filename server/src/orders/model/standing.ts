import type { OrderPayment, OrderStage } from '@butcher/core/contract/orders';
import { holdDayOf } from '@butcher/core/rules/late-hold';
import { isUnpaid } from '@butcher/core/rules/order-states';
import type { PaymentStep } from '../../payments/order-payments.ts';
import { parisDate, parisMoment } from '../../platform/time/paris.ts';
import { earliestSlot } from '../../slots/calendar.ts';
import {
  awaitsLateHold,
  lateHoldCentsOf,
  appliedCentsOf,
  isPaidInFull,
  liveHoldCents,
  type OrderRecord,
} from './record.ts';
import { weighingDeadlineOf } from './timers.ts';

/** All that it takes to say where an order and its payment stand. */
export const STANDING_COLUMNS = [
  'state',
  'slotStart',
  'customerId',
  'proposedAmendmentId',
  'paymentMethod',
  'estimateCents',
  'agreedCents',
  'holdFailedAt',
  'authorizedCents',
  'holdExpiresAt',
  'finalCents',
  'supplementStatus',
  'takenCents',
  'waivedCents',
  'tillCents',
  'refusedCents',
  'refundDueCents',
  'refundedCents',
  'surplusCents',
  'disputedCents',
  'chargedBackCents',
] as const;
export type Standing = Pick<OrderRecord, (typeof STANDING_COLUMNS)[number]>;

/** A step in flight, or a refund that the bank refused. */
export type UnsettledStep = Pick<PaymentStep, 'kind' | 'status'>;

export function stageOf(order: Standing): OrderStage {
  if (order.proposedAmendmentId) return 'change_proposed';
  if (order.state !== 'preparing') return order.state;
  if (order.finalCents === null || order.paymentMethod === 'till') return 'weighing';
  if (order.supplementStatus === 'pending') return 'supplement_pending';
  if (order.supplementStatus === 'refused') return 'supplement_refused';
  return isPaidInFull(order) ? 'packing' : 'charging';
}

export const needsNewSlot = ({ state, slotStart }: Standing, now: Date): boolean =>
  isUnpaid(state) && slotStart < earliestSlot(now);

/** A bank lets no disputed payment be refunded. */
export const refundableCentsOf = (order: Standing): number =>
  order.disputedCents > 0 ? 0 : order.takenCents - order.refundDueCents;

function statusOf(
  order: Standing,
  unsettled: readonly UnsettledStep[],
  heldCents: number,
): OrderPayment['status'] {
  // A challenge waits for the customer, and has moved no money.
  const awaits = (kind: UnsettledStep['kind']): boolean =>
    unsettled.some((step) => step.kind === kind && step.status !== 'waiting');

  if (order.paymentMethod === 'till') return order.state === 'cancelled' ? 'unpaid' : 'due_at_till';
  if (awaitsLateHold(order)) {
    if (order.holdFailedAt) return 'hold_failed';
    return awaits('hold') ? 'hold_asked' : 'hold_planned';
  }
  if (order.disputedCents > 0) return 'disputed';
  if (unsettled.some((step) => step.status === 'refused')) return 'refund_failed';
  if (awaits('capture') || awaits('sale')) return 'charging';
  if (order.authorizedCents > 0 && order.state !== 'cancelled' && !isPaidInFull(order)) {
    if (heldCents > 0) return 'held';
    return appliedCentsOf(order) > 0 ? 'part_paid' : 'hold_lapsed';
  }
  if (order.refundDueCents > order.refundedCents) return 'refunding';
  // What a bank took back before the price was settled is a surplus, and has been paid again.
  if (order.chargedBackCents > 0 && order.refundedCents > order.surplusCents) return 'charged_back';
  if (order.refundedCents > 0) return order.refundedCents < order.takenCents ? 'partly_refunded' : 'refunded';
  if (order.authorizedCents === 0) return 'unpaid';
  if (order.state === 'cancelled') return awaits('void') ? 'releasing' : 'released';
  if (order.tillCents > 0) return 'due_at_till';
  return order.takenCents > 0 ? 'paid' : 'waived';
}

export function paymentOf(order: Standing, unsettled: readonly UnsettledStep[], now: Date): OrderPayment {
  const heldCents = liveHoldCents(order, now);
  const weighBy = heldCents > 0 ? weighingDeadlineOf(order) : null;
  return {
    method: order.paymentMethod,
    status: statusOf(order, unsettled, heldCents),
    heldCents,
    ...(awaitsLateHold(order) && {
      lateHold: {
        amountCents: lateHoldCentsOf(order),
        agreedCents: order.agreedCents,
        on: holdDayOf(parisDate(order.slotStart)),
      },
    }),
    weighBy: weighBy && parisMoment(weighBy),
    paidCents: order.takenCents - order.refundedCents,
    ...(order.chargedBackCents > 0 && { chargedBackCents: order.chargedBackCents }),
    refundableCents: refundableCentsOf(order),
    tillCents: order.state === 'cancelled' ? 0 : order.tillCents,
    tillIsEstimate: order.paymentMethod === 'till' && order.finalCents === null,
  };
}
