import type { OrderLine } from '../contract/order-lines.ts';
import type { Order } from '../contract/orders.ts';
import { sum } from './money.ts';

/** A line's price, less the refunds that named it. */
export function refundableOnLine({ id, finalCents }: OrderLine, refunds: Order['refunds']): number {
  const refunded = refunds.flatMap(({ lines }) => lines).filter(({ lineId }) => lineId === id);
  return (finalCents ?? 0) - sum(refunded.map(({ cents }) => cents));
}
