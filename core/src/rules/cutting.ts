import type { OrderToCut } from '../contract/board.ts';
import type { OrderLine } from '../contract/order-lines.ts';

/** All of one product for the day, as a single line. */
export interface Cut extends OrderLine {
  notes: { orderNumber: number; line: OrderLine }[];
}

export const isToWeigh = ({ stage }: Pick<OrderToCut, 'stage'>): boolean =>
  stage === 'paid' || stage === 'weighing';

/** Totals what is still to be weighed. A product whose terms changed between orders is counted apart. */
export function cutsOf(orders: readonly OrderToCut[]): Cut[] {
  const cuts = new Map<string, Cut>();
  for (const order of orders.filter(isToWeigh)) {
    for (const line of order.lines.filter(({ unavailable }) => !unavailable)) {
      const key = JSON.stringify([line.label, line.pricingMode, line.pieceGrams, line.contents]);
      const { qty, grams, notes } = cuts.get(key) ?? { qty: 0, grams: 0, notes: [] };
      cuts.set(key, {
        ...line,
        qty: qty + line.qty,
        grams: line.grams && (grams ?? 0) + line.grams,
        notes: line.note ? [...notes, { orderNumber: order.number, line }] : notes,
      });
    }
  }
  return [...cuts.values()].sort((a, b) => a.label.localeCompare(b.label, 'fr'));
}
