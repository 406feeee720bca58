import { parseDecimal } from '../typed-numbers.ts';
import { VAT_RATES, type VatRate } from '../vat.ts';

/** Prices before VAT come with more decimals than cents, so amounts are read in millionths of a euro. */
const DECIMALS = 6;
export const MICROS_PER_CENT = 10 ** (DECIMALS - 2);

export interface Amount {
  micros: number;
  /** "1.250" is one and a quarter to some, and over a thousand to others. */
  isAmbiguous: boolean;
  /** What follows the number: "€ le kg". */
  suffix: string;
}

/** Reads "19,9", "€19.90", "14€90", "1.250,00", "12.-" and "24,50 € le kg". */
export function amountIn(cell: string): Amount | undefined {
  const plain = cell
    .replace(/^(?:€|eur) ?/i, '')
    .replace(/^(\d+) ?(?:€|euros?) ?(\d\d)(?!\d)/i, '$1,$2')
    .replace(/^(\d+)[.,]-+/, '$1')
    .replace(/^(\d{1,3})(?:\.(\d{3},\d)|[,'’](\d{3}\.\d))/, '$1$2$3');
  const [, whole = '', fraction = '', suffix = ''] =
    /^(\d{1,3}(?: \d{3})+|\d+)(?:[.,](\d*))?((?:[\p{L} €/(*][\p{L}\d €/().'’*]*)?)$/u.exec(plain) ?? [];
  const parsed = parseDecimal(`${whole}.${fraction.slice(0, DECIMALS)}`, DECIMALS);
  if ('problem' in parsed) return undefined;
  return { micros: parsed.value, isAmbiguous: /^[12]$/.test(whole) && fraction.length === 3, suffix };
}

/** Reads "5,5", "5.5 %" and a spreadsheet's "0.055". */
export function vatRateIn(cell: string): VatRate | undefined {
  const parsed = parseDecimal(cell.replace(/^(?:tva|vat)|%$/gi, ''), 4);
  return VAT_RATES.find((rate) => 'value' in parsed && [rate, rate * 100].includes(parsed.value));
}
