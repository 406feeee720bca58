import type { Product } from '@butcher/core/contract/catalog';

type PriceColumns = Pick<Product, 'pricingMode' | 'unitPriceCents' | 'pricePerKgCents'>;

export const priceColumns = (pricingMode: Product['pricingMode'], cents: number): PriceColumns =>
  pricingMode === 'unit'
    ? { pricingMode, unitPriceCents: cents, pricePerKgCents: null }
    : { pricingMode, unitPriceCents: 0, pricePerKgCents: cents };

/** A product at a fixed price has neither. */
export const NO_WEIGHTS = { minGrams: null, pieceGrams: null };
