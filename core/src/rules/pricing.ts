import type { Offer, OrderLine } from '../contract/order-lines.ts';
import { LIMITS } from './limits.ts';
import { divideHalfUp, divideUp, sum } from './money.ts';

export const HOLD_MARGIN_PERCENT = 15;

type Priced = Pick<Offer, 'pricingMode' | 'priceCents'>;
type LineAmounts = Pick<OrderLine, 'qty' | 'grams' | 'estimateCents'>;

export const priceOfWeight = (grams: number, pricePerKgCents: number): number =>
  divideHalfUp(grams * pricePerKgCents, 1000);

/** `quantity` is in the offer's measure: pieces, grams or guests. */
export function priceLine(offer: Priced & Pick<Offer, 'pieceGrams'>, quantity: number): LineAmounts {
  if (offer.pricingMode !== 'weight') {
    return { qty: quantity, grams: null, estimateCents: quantity * offer.priceCents };
  }
  const [qty, grams] = offer.pieceGrams === null ? [1, quantity] : [quantity, quantity * offer.pieceGrams];
  return { qty, grams, estimateCents: priceOfWeight(grams, offer.priceCents) };
}

export const estimateOf = (lines: readonly { estimateCents: number }[]): number =>
  sum(lines.map((line) => line.estimateCents));

export function refusalOfEstimate(
  estimateCents: number,
): 'amount_too_small' | 'amount_too_large' | undefined {
  if (estimateCents < LIMITS.minChargeCents) return 'amount_too_small';
  return estimateCents > LIMITS.orderCents ? 'amount_too_large' : undefined;
}

export const holdFor = (estimateCents: number): number =>
  divideUp(estimateCents * (100 + HOLD_MARGIN_PERCENT), 100);

/** Null while a weighed line has no weight. */
export function finalPriceOf(
  line: Priced & Pick<OrderLine, 'estimateCents' | 'finalGrams' | 'unavailable'>,
): number | null {
  if (line.unavailable) return 0;
  if (line.pricingMode !== 'weight') return line.estimateCents;
  return line.finalGrams === null ? null : priceOfWeight(line.finalGrams, line.priceCents);
}

/** What a hold leaves unpaid: a supplement to ask for, or a waiver if a card cannot be charged so little. */
export function shortfallOf(
  dueCents: number,
  holdCents: number,
): { supplementCents: number; waivedCents: number } {
  const cents = Math.max(0, dueCents - holdCents);
  return cents < LIMITS.minChargeCents
    ? { supplementCents: 0, waivedCents: cents }
    : { supplementCents: cents, waivedCents: 0 };
}

/** More than 50% away from what was ordered: probably a slip of the finger. */
export const isSurprisingWeight = (orderedGrams: number, finalGrams: number): boolean =>
  2 * Math.abs(finalGrams - orderedGrams) > orderedGrams;
