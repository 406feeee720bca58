import type { OrderLine } from '@butcher/core/contract/order-lines';
import { quantityOf } from '@butcher/core/rules/offers';
import type { OrderChange } from './order-change.ts';

export const areSameQuantities = (before: readonly OrderLine[], now: readonly OrderLine[]): boolean =>
  before.length === now.length &&
  before.every((line) => now.some((other) => other.id === line.id && quantityOf(other) === quantityOf(line)));

/** Applies a customer's edit, once its place and any new hold are secured. */
export function adjust(change: OrderChange, slotStart: Date, lines: OrderLine[]): void {
  const isMoved = slotStart.getTime() !== change.order.slotStart.getTime();
  const isEdited = !areSameQuantities(change.lines, lines);
  if (isMoved) {
    change.update({ slotStart });
    change.record('slot_changed');
  }
  if (isEdited) {
    change.setLines(lines);
    change.record('edited', { amountCents: change.order.estimateCents });
  }
  if (isMoved || isEdited) {
    change.revise({ unseenSince: change.order.unseenSince ?? change.desk.now });
    change.notify('shop', 'order_edited');
    // The confirmation that the customer keeps must say what is now agreed.
    if (change.order.state === 'paid') change.notify('customer', 'order_confirmed');
  }
}
