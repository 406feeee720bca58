import type { OrderEvent } from '@butcher/core/contract/orders';
import { isUnpaid, UNPAID_STATES, type OrderState } from '@butcher/core/rules/order-states';
import { sql } from 'kysely';
import { query } from '../platform/db/statements.ts';
import { longestDue } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import type { Services } from '../platform/services.ts';
import { DAY, after, SECOND } from '../platform/time/durations.ts';
import { withOrder } from './act.ts';
import { reminderOf } from './model/allowed-actions.ts';
import { askLateHold } from './model/late-hold.ts';
import { OrderChange } from './model/order-change.ts';
import { awaitsLateHold } from './model/record.ts';
import { cancel, loseHold, settle } from './model/settlement.ts';
import { lateHoldTimeOf, pendingTimers, type TimerName } from './model/timers.ts';

const BATCH = 20;
const LEASE = 30 * SECOND;

const EXPIRY_CAUSES: Partial<Record<OrderState, OrderEvent['cause']>> = {
  requested: 'request_unanswered',
  proposed: 'proposal_unanswered',
  awaiting_payment: 'unpaid',
  booked: 'hold_failed',
  paid: 'not_prepared',
};

const EFFECTS: Record<TimerName, (change: OrderChange, dueAt: Date) => void> = {
  expiry: (change) => cancel(change, { cause: EXPIRY_CAUSES[change.order.state] }),
  request_warning: (change) => change.notify('request_waiting'),
  // These two say nothing once the next timer has overtaken them, as after an outage.
  hold_notice(change) {
    if (change.lock.now < lateHoldTimeOf(change.order)) change.notify('hold_coming');
  },
  card_reminder(change, dueAt) {
    if (change.lock.now < after(dueAt, DAY)) change.notify('card_needed');
  },
  hold: askLateHold,
  hold_lapse(change) {
    loseHold(change);
    settle(change);
  },
  hold_warning: (change) => change.notify('hold_lapsing'),
  unseen: (change) => change.notify('order_unseen'),
  reminder(change) {
    const { slotStart, supplementStatus, holdFailedAt } = change.order;
    if (change.lock.now >= slotStart) return;
    if (holdFailedAt) return change.notify('card_needed');
    const awaited = supplementStatus === 'pending' ? reminderOf(change.order) : undefined;
    change.notify(awaited ?? 'pickup_reminder');
  },
  // Firing announces the order, and the board then flags it.
  late: () => undefined,
};

function fireDueTimers(change: OrderChange): void {
  const [timer] = pendingTimers(change.order, change.lock.payments.inFlight);
  if (!timer || timer.at > change.lock.now) return;
  change.update({ firedTimers: [...change.order.firedTimers, timer.key] });
  EFFECTS[timer.name](change, timer.at);
  fireDueTimers(change);
}

async function attendTo(
  services: Services,
  orderId: string,
  effect: (change: OrderChange) => void,
): Promise<void> {
  try {
    await withOrder(services, orderId, null, async (lock) => {
      if (!lock.stored) return;
      const change = new OrderChange(lock, lock.stored);
      effect(change);
      await change.save();
      // Left to the recovery job, so that a slow gateway holds up no other order's timer.
      for (const step of lock.payments.toSend.splice(0)) lock.payments.updateStep(step, { dueAt: lock.now });
    });
  } catch (err) {
    services.log.error({ err, orderId }, 'an order’s timer failed');
  }
}

export const fireOrderTimers: Job = {
  name: 'fire order timers',
  everyMs: SECOND,
  async run(services) {
    const now = services.clock.now();
    const claimed = await services.db.asDatabaseOwner().run(
      query
        .updateTable('orders')
        .set({ dueAt: after(now, LEASE) })
        .where(longestDue('orders', now, BATCH))
        .returning('id'),
    );
    await Promise.all(claimed.map(({ id }) => attendTo(services, id, fireDueTimers)));
    return claimed.length === BATCH;
  },
};

/** The operator suspends a shop in SQL, so no request is there to cancel its unpaid orders. */
export const cancelOrdersOfSuspendedShops: Job = {
  name: 'cancel the unpaid orders of suspended shops',
  everyMs: 5 * SECOND,
  async run(services) {
    const stranded = await services.db.asDatabaseOwner().run(
      query
        .selectFrom('shops')
        .innerJoin('orders', 'orders.shopId', 'shops.id')
        .select('orders.id')
        .where(sql<boolean>`shops.status = 'suspended'`)
        .where('closedAt', 'is', null)
        .where((eb) => eb('state', 'in', UNPAID_STATES).or('paymentMethod', '=', 'hold_later')),
    );
    for (const { id } of stranded) {
      await attendTo(services, id, (change) => {
        if (isUnpaid(change.order.state) || awaitsLateHold(change.order))
          cancel(change, { cause: 'shop_suspended' });
      });
    }
    return false;
  },
};
