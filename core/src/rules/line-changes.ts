import type { OrderLine } from '../contract/order-lines.ts';
import type { Order, OrderEvent } from '../contract/orders.ts';
import { quantityOf } from './offers.ts';
import { estimateOf } from './pricing.ts';

interface Differences {
  /** New lines, and those whose quantity changes. */
  brought: { line: OrderLine; former: OrderLine | undefined }[];
  /** Lines that go, and those that stay but are missing. */
  leftOut: OrderLine[];
  estimateCents: number;
}

export function differencesBetween(before: readonly OrderLine[], after: readonly OrderLine[]): Differences {
  const supplied = after.filter(({ unavailable }) => !unavailable);
  return {
    brought: supplied
      .map((line) => ({ line, former: before.find(({ id }) => id === line.id) }))
      .filter(({ line, former }) => !former || quantityOf(former) !== quantityOf(line)),
    leftOut: before.filter((line) => !supplied.some(({ id }) => id === line.id)),
    estimateCents: estimateOf(supplied),
  };
}

/** The changes of lines that came from the shop, whether it made them or the customer accepted them. */
export const shopChangesOf = ({ events }: Pick<Order, 'events'>): OrderEvent[] =>
  events.filter(({ type, side, consent }) => type === 'edited' && (side === 'shop' || consent !== undefined));

/** How the customer answered the shop's change, if nothing has happened to the order since. */
export function latestAnswerOf({ events }: Pick<Order, 'events'>): 'accepted' | 'declined' | undefined {
  const latest = events.at(-1);
  if (latest?.type === 'change_declined') return 'declined';
  return latest?.consent === 'app' ? 'accepted' : undefined;
}
