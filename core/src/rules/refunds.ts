import type { OrderLine } from '../contract/order-lines.ts';
import type { Order } from '../contract/orders.ts';
import { sum } from './money.ts';

/** A line's price, less the refunds that named it. */
export function refundableOnLine({ id, finalCents }: OrderLine, refunds: Order['refunds']): number {
  const refunded = refunds.flatMap(({ lines }) => lines).filter(({ lineId }) => lineId === id);
  return (finalCents ?? 0) - sum(refunded.map(({ cents }) => cents));
}

/** The most that can be refunded on those lines or, given none, on the order. */
export function mostRefundable({ lines, refunds, payment }: Order, lineIds: string[]): number {
  const named = lines.filter(({ id }) => lineIds.includes(id));
  const onLines = named.length > 0 ? sum(named.map((line) => refundableOnLine(line, refunds))) : Infinity;
  return Math.min(payment.refundableCents, onLines);
}

/** Whether some refund that the shop's balance held up has had no ending since. */
export const awaitsFunds = ({ events }: Order): boolean =>
  events.some(
    ({ type, amountCents }, index) =>
      type === 'refund_delayed' &&
      !events
        .slice(index)
        .some(
          (later) => ['refunded', 'refund_failed'].includes(later.type) && later.amountCents === amountCents,
        ),
  );
