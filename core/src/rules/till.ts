import type { OrderLine } from '../contract/order-lines.ts';
import type { OrderPayment } from '../contract/orders.ts';

/** Staff may enter a free line without a price, which the till will give it. */
export const isUnpriced = ({ estimateCents }: Pick<OrderLine, 'estimateCents'>): boolean =>
  estimateCents === 0;

/** All of the order, or what its card did not pay. That part outlives a refund or a dispute of the card's. */
export const goesThroughTill = ({ status, tillCents }: OrderPayment): boolean =>
  status === 'due_at_till' || tillCents > 0;
