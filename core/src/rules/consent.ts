import type { OrderLine } from '../contract/order-lines.ts';
import type { IfMissing } from '../contract/orders.ts';
import { quantityOf } from './offers.ts';

export const SIMILAR_MARGIN_PERCENT = 15;

/** `replaces` names the line that a new one stands in for. */
export type ChangedLine = Pick<
  OrderLine,
  'id' | 'pricingMode' | 'pieceGrams' | 'qty' | 'grams' | 'estimateCents' | 'allergens' | 'alcohol'
> & { replaces?: string };

const isSimilar = (line: ChangedLine, original: OrderLine): boolean =>
  100 * line.estimateCents <= (100 + SIMILAR_MARGIN_PERCENT) * original.estimateCents &&
  (line.allergens?.every((allergen) => original.allergens?.includes(allergen)) ?? false) &&
  (original.alcohol || !line.alcohol);

/**
 * What a shop's change of lines needs from the customer. Giving less needs `nothing`, as a missing line
 * does not. A similar replacement may have been agreed `beforehand`, at checkout.
 */
export function consentNeeded(
  ifMissing: IfMissing,
  before: readonly OrderLine[],
  after: readonly ChangedLine[],
): 'nothing' | 'beforehand' | 'answer' {
  const brought = after.filter(
    (line) => !before.some((old) => old.id === line.id && quantityOf(old) >= quantityOf(line)),
  );
  if (brought.length === 0) return 'nothing';
  const standsInAlone = (line: ChangedLine, original: OrderLine): boolean =>
    after.every((other) => other.id !== original.id && (other.replaces === original.id) === (other === line));
  const areSimilar = brought.every((line) =>
    before.some((original) => standsInAlone(line, original) && isSimilar(line, original)),
  );
  return ifMissing === 'similar' && areSimilar ? 'beforehand' : 'answer';
}
