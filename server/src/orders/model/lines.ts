import { randomUUID } from 'node:crypto';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { Offer, OrderLine } from '@butcher/core/contract/order-lines';
import { LIMITS } from '@butcher/core/rules/limits';
import { allowsQuantity } from '@butcher/core/rules/offers';
import { estimateOf, priceLine, refusalOfEstimate } from '@butcher/core/rules/pricing';

export const UNWEIGHED = { finalGrams: null, finalCents: null, unavailable: false };

export interface WantedLine {
  /** Given for a line that the order already has. */
  id?: string;
  /** With the options that were chosen, which a line that the order already has brings with it. */
  offer: Offer & { choices?: string[] };
  quantity: number;
  note: string | null;
}

/** Prices the lines of a basket, a proposal or an edit, and refuses a total that cannot be charged. */
export function priceLines(wanted: readonly WantedLine[]): OrderLine[] {
  const limit = LIMITS.basketLines;
  if (wanted.length > limit) throw new ApiError('limit_reached', { limit });
  const lines = wanted.map(({ id = randomUUID(), offer, quantity, note }, index): OrderLine => {
    if (!allowsQuantity(offer, quantity)) {
      throw invalidField(`lines.${index}.quantity`, 'quantity');
    }
    return { choices: [], ...offer, ...priceLine(offer, quantity), ...UNWEIGHED, revision: 0, id, note };
  });

  const refusal = refusalOfEstimate(estimateOf(lines));
  if (refusal) throw new ApiError(refusal);
  return lines;
}
