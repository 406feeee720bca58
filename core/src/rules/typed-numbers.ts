type NumberProblem = 'required' | 'not_a_number' | 'too_many_decimals' | 'whole_number';
export type TypedNumber = { value: number } | { problem: NumberProblem };

const NUMBER = /^(\d{1,3}(?:\s\d{3})+|\d{0,9})(?:[.,](\d*))?$/;

/** Reads a number typed with a comma or a point, as a whole count of 10^-decimals units. */
export function parseDecimal(typed: string, decimals: number): TypedNumber {
  if (typed.trim() === '') return { problem: 'required' };
  const [, whole = '', fraction = ''] = NUMBER.exec(typed.trim()) ?? [];
  if (whole + fraction === '') return { problem: 'not_a_number' };
  // Zeros count too: "1.000" may mean a thousand.
  if (fraction.length > (Number(fraction) === 0 ? Math.max(decimals, 2) : decimals)) {
    return { problem: decimals === 0 ? 'whole_number' : 'too_many_decimals' };
  }
  return { value: Number(whole.replace(/\s/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals)) };
}

/** Cents from "19,9", "19.90", "19,90 €", "€19.90" or "19€90". */
export function parseEuros(typed: string): TypedNumber {
  const bare = typed
    .trim()
    .replace(/(\d)\s*€\s*(\d\d)$/, '$1,$2')
    .replace(/^(?:€|eur)|(?:€|eur(?:os?)?)$/i, '');
  return parseDecimal(bare, 2);
}

/** Grams from "805", or from the kilograms that a scale shows: "0,805" or "1.25". */
export function parseGrams(typed: string): TypedNumber {
  return parseDecimal(typed, /^\s*\d{0,2}[.,]\d/.test(typed) ? 3 : 0);
}
