import type { OrderLine } from '../contract/order-lines.ts';
import type { AgreedLine, Order } from '../contract/orders.ts';
import { quantityOf } from './offers.ts';

export const SIMILAR_MARGIN_PERCENT = 15;

/** `replaces` names the line that a new one stands in for. */
export type ChangedLine = Pick<
  OrderLine,
  'id' | 'pricingMode' | 'pieceGrams' | 'qty' | 'grams' | 'estimateCents' | 'allergens' | 'alcohol'
> & { replaces?: string };

export type OrderToChange = Pick<Order, 'ifMissing' | 'agreedLines'> & { lines: readonly OrderLine[] };

type AgreedTerms = Omit<AgreedLine, 'lineId' | 'quantity'>;

const agreedTermsOf = (line: OrderLine, { agreedLines }: OrderToChange): AgreedTerms =>
  agreedLines.find(({ lineId, quantity }) => lineId === line.id && quantity === quantityOf(line)) ?? line;

const isSimilar = (line: ChangedLine, agreed: AgreedTerms): boolean =>
  100 * line.estimateCents <= (100 + SIMILAR_MARGIN_PERCENT) * agreed.estimateCents &&
  (line.allergens?.every((allergen) => agreed.allergens?.includes(allergen)) ?? false) &&
  (agreed.alcohol || !line.alcohol);

/**
 * What a shop's change of lines needs from the customer. Giving less needs `nothing`, as a missing line
 * does not. A similar replacement may have been agreed `beforehand`, at checkout.
 */
export function consentNeeded(
  order: OrderToChange,
  after: readonly ChangedLine[],
): 'nothing' | 'beforehand' | 'answer' {
  const brought = after.filter(
    (line) => !order.lines.some((old) => old.id === line.id && quantityOf(old) >= quantityOf(line)),
  );
  if (brought.length === 0) return 'nothing';
  const standsInAlone = (line: ChangedLine, old: OrderLine): boolean =>
    after.every((other) => other.id !== old.id && (other.replaces === old.id) === (other === line));
  const areSimilar = brought.every((line) =>
    order.lines.some((old) => standsInAlone(line, old) && isSimilar(line, agreedTermsOf(old, order))),
  );
  return order.ifMissing === 'similar' && areSimilar ? 'beforehand' : 'answer';
}

/** Carries what was agreed through a change that needs no answer, so that margins never add up. */
export const agreedLinesAfter = (order: OrderToChange, after: readonly ChangedLine[]): AgreedLine[] =>
  after.flatMap((line) => {
    const old = order.lines.find(({ id }) => id === (line.replaces ?? line.id));
    if (!old) return [];
    const { estimateCents, allergens, alcohol } = agreedTermsOf(old, order);
    return { lineId: line.id, quantity: quantityOf(line), estimateCents, allergens, alcohol };
  });
