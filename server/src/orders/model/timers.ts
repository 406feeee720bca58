import { holdDayOf } from '@butcher/core/rules/late-hold';
import { isOpen, isUnpaid } from '@butcher/core/rules/order-states';
import { HOURS_TO_ANSWER } from '@butcher/core/rules/proposals';
import { isCharge, type PaymentStep } from '../../payments/order-payments.ts';
import { after, before, DAY, HOUR, MINUTE } from '../../platform/time/durations.ts';
import { parisInstant, parisMoment } from '../../platform/time/paris.ts';
import { minutesOf } from '../../slots/calendar.ts';
import { appliedCentsOf, awaitsLateHold, type OrderRecord } from './record.ts';

export type TimerName =
  | 'expiry'
  | 'request_warning'
  | 'hold_notice'
  | 'hold'
  | 'card_reminder'
  | 'hold_lapse'
  | 'hold_warning'
  | 'unseen'
  | 'reminder'
  | 'late';

export interface Timer {
  name: TimerName;
  at: Date;
  /** Includes the time, so that a timer fires afresh for a new slot or a new hold. */
  key: string;
}

/** When an order is cancelled for want of an answer or a payment. */
export function answerDeadlineOf({
  state,
  slotStart,
  stateSince,
}: Pick<OrderRecord, 'state' | 'slotStart' | 'stateSince'>): Date | null {
  if (state === 'requested') return slotStart;
  return isUnpaid(state) ? after(stateSince, HOURS_TO_ANSWER * HOUR) : null;
}

/** The end of a hold that leaves less than a day after the slot. */
export const weighingDeadlineOf = ({
  holdExpiresAt,
  slotStart,
}: Pick<OrderRecord, 'holdExpiresAt' | 'slotStart'>): Date | null =>
  holdExpiresAt && holdExpiresAt < after(slotStart, DAY) ? holdExpiresAt : null;

/** When an order that is still to be prepared counts as late. */
export const lateFrom = ({
  state,
  slotStart,
  halfDay,
}: Pick<OrderRecord, 'state' | 'slotStart' | 'halfDay'>): Date | null =>
  state === 'booked' || state === 'paid' || state === 'preparing'
    ? after(slotStart, halfDay ? 4 * HOUR : 0)
    : null;

/** A day before the slot, or half-way to a nearer one. */
const requestWarningOf = ({ slotStart, createdAt }: OrderRecord): Date =>
  before(slotStart, Math.min(DAY, (slotStart.getTime() - createdAt.getTime()) / 2));

/** When a saved card is asked for its hold: on the day agreed, at the slot's own time. */
export function lateHoldTimeOf({ slotStart }: Pick<OrderRecord, 'slotStart'>): Date {
  const { date, time } = parisMoment(slotStart);
  return parisInstant(holdDayOf(date), minutesOf(time));
}

type Times = [TimerName, Date | null][];

function lateHoldTimes(order: OrderRecord, inFlight: readonly PaymentStep[]): Times {
  const { holdFailedAt, slotStart } = order;
  if (holdFailedAt) {
    const length = (slotStart.getTime() - holdFailedAt.getTime()) / DAY;
    return Array.from({ length }, (_, day) => ['card_reminder', after(holdFailedAt, (day + 1) * DAY)]);
  }
  const holdAt = lateHoldTimeOf(order);
  // Its answer may be the order's hold, or another card.
  const isCardAsked = inFlight.some((step) => isCharge(step) && !step.abandoned);
  return [
    ['hold_notice', before(holdAt, 2 * DAY)],
    ['hold', isCardAsked ? null : holdAt],
  ];
}

/** The timers yet to fire, soonest first. They follow from the order, so none is ever scheduled or cancelled. */
export function pendingTimers(order: OrderRecord, inFlight: readonly PaymentStep[]): Timer[] {
  if (!isOpen(order.state)) return [];
  const { state, slotStart, holdExpiresAt, unseenSince } = order;
  const urgentHoldEnd = state === 'preparing' ? holdExpiresAt : weighingDeadlineOf(order);
  const isBeingCharged = inFlight.some(({ kind }) => kind === 'capture' || kind === 'sale');
  // A shop that has captured the hold in the provider's dashboard has begun.
  const isUntouched = (state === 'paid' && appliedCentsOf(order) === 0) || awaitsLateHold(order);
  const times: Times = [
    ...(awaitsLateHold(order) ? lateHoldTimes(order, inFlight) : []),
    ['expiry', isUntouched ? after(slotStart, DAY) : answerDeadlineOf(order)],
    ['request_warning', state === 'requested' ? requestWarningOf(order) : null],
    // A capture whose reply is late may have beaten the lapse.
    ['hold_lapse', isBeingCharged ? null : holdExpiresAt],
    ['hold_warning', urgentHoldEnd && before(urgentHoldEnd, DAY)],
    ['late', lateFrom(order)],
    ['unseen', unseenSince && after(unseenSince, 10 * MINUTE)],
    ['reminder', isUnpaid(order.state) || !order.customerId ? null : before(order.slotStart, HOUR)],
  ];
  return times
    .flatMap(([name, at]) => (at ? [{ name, at, key: `${name} ${at.getTime()}` }] : []))
    .filter((timer) => !order.firedTimers.includes(timer.key))
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}
