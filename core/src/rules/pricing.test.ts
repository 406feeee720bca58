import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate, sum } from './money.ts';
import { offerOfProduct } from './offers.ts';
import { holdFor, isSurprisingWeight, priceOfWeight, shortfallOf } from './pricing.ts';
import { netShares, splitOverRates, totalOf, VAT_RATES, vatIncluded } from './vat.ts';

fc.configureGlobal({ seed: 2027, numRuns: 2000 });
const amount = fc.integer({ min: 1, max: 2_000_000 });

test('amounts that floating point gets wrong', () => {
  expect(priceOfWeight(350, 1290)).toBe(452);
  expect([452, 6740, 1660].map(holdFor)).toEqual([520, 7751, 1909]);
});

test('a weight costs the nearest cent, halves going up', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: 1, max: 200_000 }), (grams, price) => {
      expect(BigInt(priceOfWeight(grams, price))).toBe((BigInt(grams) * BigInt(price) + 500n) / 1000n);
    }),
  );
});

test('a hold is the least whole amount that covers 115%', () => {
  fc.assert(
    fc.property(amount, (estimate) => {
      expect(holdFor(estimate) * 100).toBeGreaterThanOrEqual(estimate * 115);
      expect((holdFor(estimate) - 1) * 100).toBeLessThan(estimate * 115);
    }),
  );
});

test('capture, supplement and waiver add up, and no supplement is too small to charge', () => {
  fc.assert(
    fc.property(amount, fc.integer({ min: -200, max: 200 }), (hold, difference) => {
      const due = Math.max(0, hold + difference);
      const { supplementCents, waivedCents } = shortfallOf(due, hold);
      expect(Math.min(due, hold) + supplementCents + waivedCents).toBe(due);
      expect(supplementCents === 0 ? waivedCents < 50 : supplementCents >= 50 && waivedCents === 0).toBe(
        true,
      );
    }),
  );
});

test('an allocation loses no cent and is never a cent from exact', () => {
  fc.assert(
    fc.property(amount, fc.array(amount, { minLength: 1, maxLength: 5 }), (cents, weights) => {
      const parts = allocate(cents, weights);
      expect(sum(parts)).toBe(cents);
      parts.forEach((part, index) =>
        expect(Math.abs(part - (cents * weights[index]) / sum(weights))).toBeLessThan(1),
      );
    }),
  );
});

test('refunds in any number of steps never overdraw a VAT rate', () => {
  fc.assert(
    fc.property(fc.tuple(amount, amount, amount), fc.array(amount, { maxLength: 8 }), (taken, refunds) => {
      let kept = VAT_RATES.map((rate, index) => ({ rate, cents: taken[index] }));
      for (const wanted of [...refunds, Infinity]) {
        kept = netShares(kept, splitOverRates(Math.min(wanted, totalOf(kept)), kept));
        expect(kept.every((share) => share.cents > 0)).toBe(true);
      }
      expect(kept).toEqual([]);
    }),
  );
});

test('VAT is the part included in a price', () => {
  expect(VAT_RATES.map((rate) => vatIncluded({ rate, cents: 1200 }))).toEqual([63, 109, 200]);
});

test('a minimum off the step starts at the next step', () => {
  const product = { pricingMode: 'weight', pieceGrams: null, minGrams: 120 };
  expect(offerOfProduct({ ...product, name: 'Épaule', family: 'Veau', hasNamesake: true }).label).toBe(
    'Épaule (Veau)',
  );
  expect(offerOfProduct(product)).toMatchObject({ minQuantity: 150, maxQuantity: 10_000 });
  expect(offerOfProduct({ ...product, pieceGrams: 90 })).toMatchObject({ minQuantity: 2, maxQuantity: 99 });
  expect(offerOfProduct({ ...product, pieceGrams: 1600 })).toMatchObject({ minQuantity: 1, maxQuantity: 6 });
});

test('a weight surprises only beyond half of what was ordered', () => {
  expect([249, 250, 750, 751].map((grams) => isSurprisingWeight(500, grams))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
