import type { OrderToCut } from '../contract/board.ts';
import type { OrderLine } from '../contract/order-lines.ts';

/** All of one product for the day, as a single line. */
export interface Cut extends OrderLine {
  /** The portions that come with a choice or a note. */
  notes: { orderNumber: number; line: OrderLine }[];
}

export const isToWeigh = ({ stage }: Pick<OrderToCut, 'stage'>): boolean =>
  stage === 'booked' || stage === 'paid' || stage === 'weighing';

export const hasAlcohol = ({ lines }: Pick<OrderToCut, 'lines'>): boolean =>
  lines.some(({ alcohol, unavailable }) => alcohol && !unavailable);

/** Totals what is still to be weighed. A product whose terms changed between orders is counted apart. */
export function cutsOf(orders: readonly OrderToCut[]): Cut[] {
  const cuts = new Map<string, Cut>();
  for (const order of orders.filter(isToWeigh)) {
    for (const line of order.lines.filter(({ unavailable }) => !unavailable)) {
      const key = JSON.stringify([line.family, line.label, line.pricingMode, line.pieceGrams, line.contents]);
      const { qty, grams, notes } = cuts.get(key) ?? { qty: 0, grams: 0, notes: [] };
      cuts.set(key, {
        ...line,
        qty: qty + line.qty,
        grams: line.grams && (grams ?? 0) + line.grams,
        notes: line.note || line.choices.length > 0 ? [...notes, { orderNumber: order.number, line }] : notes,
      });
    }
  }
  return [...cuts.values()].sort((a, b) => a.label.localeCompare(b.label, 'fr'));
}

export interface FamilyOfCuts {
  family: string | null;
  cuts: Cut[];
}

/** What has no family comes last. */
export function byFamily(cuts: readonly Cut[], families: readonly string[]): FamilyOfCuts[] {
  return [...families, null]
    .map((family) => ({ family, cuts: cuts.filter((cut) => cut.family === family) }))
    .filter((group) => group.cuts.length > 0);
}
