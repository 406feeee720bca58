export const sum = (amounts: readonly number[]): number => amounts.reduce((total, each) => total + each, 0);

/** Whole-number division: the remainder is taken off first, so no fraction ever exists. */
const quotient = (dividend: number, divisor: number): number => (dividend - (dividend % divisor)) / divisor;

export const divideHalfUp = (dividend: number, divisor: number): number =>
  quotient(2 * dividend + divisor, 2 * divisor);

export const divideUp = (dividend: number, divisor: number): number =>
  quotient(dividend + divisor - 1, divisor);

/** Splits `cents` in proportion to `weights`. The largest remainders get the odd cents, so none is lost. */
export function allocate(cents: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  const parts = weights.map((weight) => {
    const scaled = BigInt(cents) * BigInt(weight);
    return { share: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const oddCents = cents - sum(parts.map((part) => part.share));
  const rounded = [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, oddCents);
  return parts.map((part) => part.share + (rounded.includes(part) ? 1 : 0));
}
