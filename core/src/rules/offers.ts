import type { Box, Product } from '../contract/catalog.ts';
import type { Measure, Offer } from '../contract/order-lines.ts';
import { LIMITS } from './limits.ts';
import { divideUp } from './money.ts';

type Measured = Pick<Offer, 'pricingMode' | 'pieceGrams'>;
type Range = Pick<Offer, 'minQuantity' | 'maxQuantity'>;

/** What an offer's stepper counts. A weighed product with a typical piece weight counts pieces. */
export function measureOf({ pricingMode, pieceGrams }: Measured): Measure {
  if (pricingMode === 'guest') return 'guests';
  return pricingMode === 'weight' && pieceGrams === null ? 'grams' : 'pieces';
}

/** Null for a proposal's free line. */
export const itemIdOf = ({ productId, boxId }: Offer): string | null => productId ?? boxId;

export const itemIdsOf = (offers: readonly Offer[]): string[] =>
  offers.flatMap((offer) => itemIdOf(offer) ?? []);

export const stepOf = (offer: Measured): number => (measureOf(offer) === 'grams' ? LIMITS.gramStep : 1);

export const allowsQuantity = (offer: Measured & Range, quantity: number): boolean =>
  quantity >= offer.minQuantity && quantity <= offer.maxQuantity && quantity % stepOf(offer) === 0;

/** The stepper's value for a line that is already priced. */
export const quantityOf = (line: Measured & { qty: number; grams: number | null }): number =>
  measureOf(line) === 'grams' && line.grams !== null ? line.grams : line.qty;

function rangeOf({ pricingMode, pieceGrams, minGrams }: Product): Range {
  if (pricingMode === 'unit') return { minQuantity: 1, maxQuantity: LIMITS.pieces };
  const leastGrams = Math.max(minGrams ?? 0, LIMITS.gramStep);
  if (pieceGrams === null) {
    return {
      minQuantity: divideUp(leastGrams, LIMITS.gramStep) * LIMITS.gramStep,
      maxQuantity: LIMITS.grams,
    };
  }
  const maxQuantity = Math.min(LIMITS.pieces, Math.floor(LIMITS.grams / pieceGrams));
  return { minQuantity: Math.min(divideUp(leastGrams, pieceGrams), maxQuantity), maxQuantity };
}

/** Away from its heading, as in a basket or on a ticket, "Épaule" must say which of the shop's shoulders it is. */
export const offerOfProduct = (product: Product & { hasNamesake?: boolean }): Offer => ({
  productId: product.id,
  boxId: null,
  label: product.hasNamesake && product.family ? `${product.name} (${product.family})` : product.name,
  pricingMode: product.pricingMode,
  priceCents: product.pricePerKgCents ?? product.unitPriceCents,
  pieceGrams: product.pieceGrams,
  vatRate: product.vatRate,
  allergens: product.allergens,
  contents: null,
  family: product.family,
  code: product.code,
  alcohol: product.alcohol,
  ...rangeOf(product),
});

/** The family to name beside "Haché" or "Noix", away from their heading. Null if the label has it already. */
export const familyBeside = ({ label, family }: Pick<Offer, 'label' | 'family'>): string | null =>
  family !== null && !label.endsWith(`(${family})`) ? family : null;

const MODEST_GRAMS = [500, 250, 100];
const MODEST_CENTS = 2000;

/** Nobody wants 50 g of a roast. A minimum or a piece's weight already says where the shop starts. */
function modestPortionOf({ pricePerKgCents, pieceGrams, minGrams }: Product): number | undefined {
  if (!pricePerKgCents || pieceGrams || minGrams) return undefined;
  return MODEST_GRAMS.find((grams) => grams * pricePerKgCents <= 1000 * MODEST_CENTS);
}

/** What Add gives: the usual portion, or else a modest one, or else the least that can be ordered. */
export function firstQuantityOf(product: Product): number {
  const offer = offerOfProduct(product);
  const portion = product.usualQuantity ?? modestPortionOf(product);
  return portion && allowsQuantity(offer, portion) ? portion : offer.minQuantity;
}

export const offerOfBox = (box: Box): Offer => ({
  productId: null,
  boxId: box.id,
  label: box.name,
  pricingMode: 'guest',
  priceCents: box.pricePerGuestCents,
  pieceGrams: null,
  vatRate: box.vatRate,
  allergens: box.allergens,
  contents: box.contents,
  family: null,
  code: null,
  alcohol: box.alcohol,
  minQuantity: box.minGuests,
  maxQuantity: box.maxGuests,
});

/** A proposal's free line: one of it, at a fixed price. */
export const offerOfFreeLine = (
  line: Pick<Offer, 'label' | 'priceCents' | 'vatRate' | 'allergens'>,
): Offer => ({
  productId: null,
  boxId: null,
  label: line.label,
  pricingMode: 'unit',
  priceCents: line.priceCents,
  pieceGrams: null,
  vatRate: line.vatRate,
  allergens: line.allergens,
  contents: null,
  family: null,
  code: null,
  alcohol: false,
  minQuantity: 1,
  maxQuantity: 1,
});
