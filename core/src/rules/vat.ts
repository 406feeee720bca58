import { allocate, divideHalfUp, sum } from './money.ts';

/** In hundredths of a percent: food, food to eat at once, alcohol. */
export const VAT_RATES = [550, 1000, 2000] as const;
export type VatRate = (typeof VAT_RATES)[number];
export const ALCOHOL_VAT = VAT_RATES[2];

/** The part of an amount, VAT included, that falls under one rate. */
export interface VatShare {
  rate: VatRate;
  cents: number;
  /** The VAT within it, where a credit note states it. */
  vatCents?: number;
}

export const vatIncluded = ({ rate, cents, vatCents }: VatShare): number =>
  vatCents ?? Math.sign(cents) * divideHalfUp(Math.abs(cents) * rate, 10_000 + rate);

export const totalOf = (shares: readonly VatShare[]): number => sum(shares.map((share) => share.cents));

export const centsAt = (rate: VatRate, shares: readonly VatShare[]): number =>
  totalOf(shares.filter((share) => share.rate === rate));

/** The VAT within each share, as a share. */
export const taxOf = (shares: readonly VatShare[]): VatShare[] =>
  shares.map((share) => ({ rate: share.rate, cents: vatIncluded(share) }));

/** One share for each rate: what `added` holds less what `removed` holds. */
export function netShares(added: readonly VatShare[], removed: readonly VatShare[] = []): VatShare[] {
  return VAT_RATES.map((rate) => ({ rate, cents: centsAt(rate, added) - centsAt(rate, removed) })).filter(
    (share) => share.cents !== 0,
  );
}

/** Splits `cents` over the rates in proportion to `outstanding`. Taking all of it leaves each rate at zero. */
export function splitOverRates(cents: number, outstanding: readonly VatShare[]): VatShare[] {
  if (cents === totalOf(outstanding)) return [...outstanding];
  const owing = outstanding.filter((share) => share.cents > 0);
  const parts = allocate(
    cents,
    owing.map((share) => share.cents),
  );
  return netShares(owing.map(({ rate }, index) => ({ rate, cents: parts[index] ?? 0 })));
}

/** Brings `shares` up to `cents`, taking what they lack from `spare` in proportion. */
export function topUp(shares: readonly VatShare[], cents: number, spare: readonly VatShare[]): VatShare[] {
  const lacking = cents - totalOf(shares);
  return netShares([...shares, ...(lacking > 0 ? splitOverRates(lacking, spare) : [])]);
}
