import { randomUUID } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import type { Offer, OrderLine } from '@butcher/core/contract/order-lines';
import { allowsQuantity } from '@butcher/core/rules/offers';
import { estimateOf, priceLine, refusalOfEstimate } from '@butcher/core/rules/pricing';

export interface WantedLine {
  /** An order's own line serves as an offer too, and then keeps its id. */
  offer: Offer;
  quantity: number;
  note: string | null;
}

/** Prices the lines of a basket, a proposal or an edit, and refuses a total that cannot be charged. */
export function priceLines(wanted: readonly WantedLine[]): OrderLine[] {
  const lines = wanted.map(({ offer, quantity, note }, index): OrderLine => {
    if (!allowsQuantity(offer, quantity)) {
      throw new ApiError('invalid_input', { fields: { [`lines.${index}.quantity`]: { rule: 'quantity' } } });
    }
    const unweighed = { finalGrams: null, finalCents: null, unavailable: false, revision: 0 };
    return { id: randomUUID(), ...offer, ...priceLine(offer, quantity), ...unweighed, note };
  });

  const refusal = refusalOfEstimate(estimateOf(lines));
  if (refusal) throw new ApiError(refusal);
  return lines;
}
