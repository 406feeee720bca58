import { expect, test } from 'vitest';
import { firstQuantityOf } from './offers.ts';

const ROAST = {
  pricingMode: 'weight',
  pricePerKgCents: 2790,
  pieceGrams: null,
  minGrams: null,
  usualQuantity: null,
};

test.each([
  [{}, 500],
  [{ pricePerKgCents: 4000 }, 500],
  [{ pricePerKgCents: 4690 }, 250],
  [{ pricePerKgCents: 13_900 }, 100],
  [{ pricePerKgCents: 90_000 }, 50],
  [{ usualQuantity: 1200 }, 1200],
  [{ minGrams: 120 }, 150],
  [{ minGrams: 800, usualQuantity: 400 }, 800],
  [{ pieceGrams: 150 }, 1],
  [{ pricingMode: 'unit', pricePerKgCents: null, unitPriceCents: 400 }, 1],
])('with %j, Add gives %i', (differences, quantity) => {
  expect(firstQuantityOf({ ...ROAST, ...differences })).toBe(quantity);
});
