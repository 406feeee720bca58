import { isOpen, isUnpaid } from '@butcher/core/rules/order-states';
import { HOURS_TO_ANSWER } from '@butcher/core/rules/proposals';
import type { PaymentStep } from '../../payments/order-payments.ts';
import { after, before, DAY, HOUR, MINUTE } from '../../platform/time/durations.ts';
import type { OrderRecord } from './record.ts';

export type TimerName = 'expiry' | 'hold_lapse' | 'hold_warning' | 'unseen' | 'reminder' | 'late';

export interface Timer {
  name: TimerName;
  at: Date;
  /** Includes the time, so that a timer fires afresh for a new slot or a new hold. */
  key: string;
}

function expiryOf({ state, slotStart, stateSince }: OrderRecord): Date | null {
  if (state === 'requested') return slotStart;
  if (state === 'proposed' || state === 'awaiting_payment') return after(stateSince, HOURS_TO_ANSWER * HOUR);
  return state === 'paid' ? after(slotStart, DAY) : null;
}

/** The timers yet to fire, soonest first. They follow from the order, so none is ever scheduled or cancelled. */
export function pendingTimers(order: OrderRecord, inFlight: readonly PaymentStep[]): Timer[] {
  if (!isOpen(order.state)) return [];
  const { holdExpiresAt, unseenSince } = order;
  const isBeingCharged = inFlight.some(({ kind }) => kind === 'capture' || kind === 'sale');
  const times: [TimerName, Date | null][] = [
    ['expiry', expiryOf(order)],
    // A capture whose reply is late may have beaten the lapse.
    ['hold_lapse', isBeingCharged ? null : holdExpiresAt],
    ['hold_warning', order.state === 'preparing' && holdExpiresAt ? before(holdExpiresAt, DAY) : null],
    ['late', order.state === 'paid' || order.state === 'preparing' ? order.slotStart : null],
    ['unseen', unseenSince && after(unseenSince, 10 * MINUTE)],
    ['reminder', isUnpaid(order.state) ? null : before(order.slotStart, HOUR)],
  ];
  return times
    .flatMap(([name, at]) => (at ? [{ name, at, key: `${name} ${at.getTime()}` }] : []))
    .filter((timer) => !order.firedTimers.includes(timer.key))
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}
