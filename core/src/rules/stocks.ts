import type { QuantityLimit, Stock } from '../contract/occasions.ts';
import type { OrderLine } from '../contract/order-lines.ts';
import { sum } from './money.ts';

export type CountedLine = Pick<OrderLine, 'productId' | 'boxId' | 'qty' | 'grams'>;

/** An order's lines, as they are or would be, and the day of their pickup. */
export interface Demand {
  date: string;
  lines: readonly CountedLine[];
}

export const amountIn = (
  measure: Stock['measure'],
  { qty, grams }: Pick<OrderLine, 'qty' | 'grams'>,
): number => (measure === 'grams' ? (grams ?? 0) : qty);

const takenFrom = ({ itemId, measure, dates }: Stock, demand?: Demand): number =>
  sum(
    (demand && dates.includes(demand.date) ? demand.lines : [])
      .filter(({ productId, boxId }) => (productId ?? boxId) === itemId)
      .map((line) => amountIn(measure, line)),
  );

/** The stocks, counted without this order, that cannot give what it wants. It always keeps what it had. */
export const shortagesOf = (stocks: readonly Stock[], wanted: Demand, had?: Demand): Stock[] =>
  stocks.filter((stock) => takenFrom(stock, wanted) > Math.max(stock.left, takenFrom(stock, had)));

/** The stocks of an item that orders have drawn on, each with how much of the item's limit they took. */
export function orderedOf(
  itemId: string,
  limits: readonly QuantityLimit[],
  stocks: readonly Stock[],
): (Stock & { ordered: number })[] {
  const limit = limits.find((each) => each.itemId === itemId);
  if (!limit) return [];
  return stocks
    .filter((stock) => stock.itemId === itemId && stock.left < limit.quantity)
    .map((stock) => ({ ...stock, ordered: limit.quantity - stock.left }));
}

/** Few enough for customers to be told. */
export const isRunningOut = ({ measure, left }: Stock): boolean => left <= (measure === 'grams' ? 3000 : 10);
