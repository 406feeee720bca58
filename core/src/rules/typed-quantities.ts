import type { Measure } from '../contract/order-lines.ts';
import { parseDecimal, parseGrams, type TypedNumber } from './typed-numbers.ts';

/** Nobody orders so few grams without saying so: "2" is two kilograms. */
const LEAST_BARE_GRAMS = 20;

// "1 kg 200" and "1kg2" are 1.2 kg. "1 kg 50" reads two ways, and is not read.
const KILOGRAMS = /^([\d.,]+)\s*k(?:gs?|ilos?)?\s*(?:(\d)|(\d{3})\s*g?)?$/i;
const GRAMS = /^(.+?)\s*g(?:rs?|rammes?|rams?)?$/i;
const COUNTED = /^[x×]|(?:[x×]|p|pcs?|pi[eè]ces?|pers\.?|personnes?|guests?)$/gi;

function parseWeight(typed: string): TypedNumber {
  const [, kilograms, tenths, rest = tenths] = KILOGRAMS.exec(typed) ?? [];
  if (kilograms) return parseDecimal(rest ? `${kilograms},${rest}` : kilograms, 3);
  const [, grams] = GRAMS.exec(typed) ?? [];
  if (grams) return parseDecimal(grams, 0);
  return /^\d+$/.test(typed) && Number(typed) < LEAST_BARE_GRAMS ? parseDecimal(typed, 3) : parseGrams(typed);
}

/** A quantity as it is jotted down during a call: "375", "1,2", "1.2kg", "1 kg 200", "x4" or "6 pers". */
export const parseQuantity = (typed: string, measure: Measure): TypedNumber =>
  measure === 'grams' ? parseWeight(typed.trim()) : parseDecimal(typed.trim().replace(COUNTED, ''), 0);

/** The unit that `parseGrams` will read a weight in, known from its comma on. */
export const unitOfTypedWeight = (typed: string): 'kg' | 'g' => (/^\s*\d{0,2}[.,]/.test(typed) ? 'kg' : 'g');
