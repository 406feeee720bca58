import type { OrderLine } from '../contract/order-lines.ts';
import type { Order, OrderPayment } from '../contract/orders.ts';
import { sum } from './money.ts';
import { finalPriceOf } from './pricing.ts';

/** Staff may enter a free line without a price, which the till will give it. */
export const isUnpriced = ({ estimateCents }: Pick<OrderLine, 'estimateCents'>): boolean =>
  estimateCents === 0;

/** All of the order, or what its card did not pay. That part outlives a refund or a dispute of the card's. */
export const goesThroughTill = ({ status, tillCents }: OrderPayment): boolean =>
  status === 'due_at_till' || tillCents > 0;

/** An order that is paid at the till is never finalized: it has a final amount while every line has one. */
export function tillAmountsOf(lines: readonly OrderLine[]): { tillCents: number; finalCents: number | null } {
  const tillCents = sum(lines.map((line) => finalPriceOf(line) ?? line.estimateCents));
  const isExact = lines.every(
    (line) => line.unavailable || (!isUnpriced(line) && finalPriceOf(line) !== null),
  );
  return { tillCents, finalCents: isExact ? tillCents : null };
}

/** A total that the customer has refused cannot be left at the till, and nor can a greater one. */
export function mayLeaveAtTill({ events }: Pick<Order, 'events'>, totalCents: number): boolean {
  const refusal = events.map(({ type }) => type).lastIndexOf('supplement_refused');
  const refused = events.filter(({ type }, index) => type === 'weighed' && index < refusal).at(-1);
  return totalCents < (refused?.amountCents ?? Infinity);
}
