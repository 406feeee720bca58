import type { OrderEvent } from '@butcher/core/contract/orders';
import type { OrderChange } from './order-change.ts';
import { hasOpenSupplement, isPaidInFull } from './record.ts';

/** Never waits for the gateway: it only says where the money should be, and the money follows. */
export function cancel(change: OrderChange, why: Partial<Pick<OrderEvent, 'note' | 'cause'>>): void {
  change.moveTo('cancelled', why);
  change.update({ holdExpiresAt: null, refundDueCents: change.order.takenCents, unseenSince: null });
  if (!isPaidInFull(change.order)) change.update({ waivedCents: 0 });
  if (hasOpenSupplement(change.order)) change.update({ supplementCents: null, supplementStatus: null });
  for (const side of ['customer', 'shop'] as const) {
    if (side !== change.desk.actor?.side) change.notify(side, 'order_cancelled');
  }
}
