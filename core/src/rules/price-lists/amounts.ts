import { divideHalfUp } from '../money.ts';
import { parseDecimal } from '../typed-numbers.ts';
import { VAT_RATES, type VatRate } from '../vat.ts';

/** Prices before VAT come with more decimals than cents, so amounts are read in millionths of a euro. */
const DECIMALS = 6;
export const MICROS_PER_CENT = 10 ** (DECIMALS - 2);
const WHOLE_RATE = 10_000;

export const centsOf = (micros: number, addedVat = 0): number =>
  divideHalfUp(micros * (WHOLE_RATE + addedVat), MICROS_PER_CENT * WHOLE_RATE);

export interface Amount {
  micros: number;
  /** "1.250" is one and a quarter to some, and over a thousand to others. */
  isAmbiguous: boolean;
  /** What follows the number: "€ le kg". */
  suffix: string;
}

/** Reads "19,9", "€19.90", "14€90", "1.250,00", "12.-" and "24,50 € le kg", but not a date. */
export function amountIn(cell: string): Amount | undefined {
  const plain = cell
    .replace(/^(?:€|eur) ?/i, '')
    .replace(/^(\d+) ?(?:€|euros?) ?(\d\d)(?!\d)/i, '$1,$2')
    .replace(/^(\d+)[.,]-+/, '$1')
    .replace(/^(\d{1,3})(?:\.(\d{3},\d)|[,'’](\d{3}\.\d))/, '$1$2$3');
  const [, whole = '', fraction = '', suffix = ''] =
    /^(\d{1,3}(?: \d{3})+|\d+)(?:[.,](\d*))?((?:[\p{L} €/(*][\p{L}\d €/().'’*]*)?)$/u.exec(plain) ?? [];
  const parsed = parseDecimal(`${whole}.${fraction.slice(0, DECIMALS)}`, DECIMALS);
  if ('problem' in parsed || /^\/\d+(?:\/|$)/.test(suffix)) return undefined;
  return { micros: parsed.value, isAmbiguous: /^[12]$/.test(whole) && fraction.length === 3, suffix };
}

export const microsIn = (cell: string): number => amountIn(cell)?.micros ?? 0;

/** An amount with its cents or its currency, which a count or a code never has. */
export const isMoney = (cell: string): boolean =>
  /€|\d[.,]\d\d(?!\d)/.test(cell) && amountIn(cell) !== undefined;

/** Reads "5,5", "Taux réduit (5.5 %)" and a spreadsheet's "0.055". */
export function vatRateIn(cell: string): VatRate | undefined {
  const parsed = parseDecimal(/(\d[\d.,]*) ?%/.exec(cell)?.[1] ?? cell.replace(/^(?:tva|vat)/i, ''), 4);
  return VAT_RATES.find((rate) => 'value' in parsed && [rate, rate * 100].includes(parsed.value));
}

const NUMBER = String.raw`\d{1,6}(?:[.,]\d{1,6})?`;
const WEIGHT = new RegExp(
  String.raw`(?:(\d\d?) ?x ?)?(?:(${NUMBER}) ?(?:[-–/àa]|to) ?)?(${NUMBER}) ?(?:(kgs?|kilo\p{L}*)(\d{3})?|g|grs?|gram(?:me)?s?)(?!\p{L})`,
  'giu',
);
const PER_KILO = String.raw`(?: ?(?:ttc|ht))? ?(?:\/|le|au|du|par|per)? ?k(?:g|ilo)`;
const MONEY = String.raw`\d{1,4}€\d\d|€ ?${NUMBER}|${NUMBER} ?(?:€|eur(?:os?)?\b|(?=${PER_KILO}))`;
const BARE_PRICE = String.raw`(?<![\d.,])\d{1,3}[.,]\d\d(?![.,]?\d| ?(?:[cm]?[lm]\b|[%°]))`;
const PRICE = new RegExp(`((?:prix|price|€)${PER_KILO} ?:? ?)?(${MONEY}|${BARE_PRICE})(${PER_KILO})?`, 'gi');

export const numberOf = (text: string): number => parseFloat(text.replace(',', '.'));

const withoutFractions = (text: string): string =>
  text.replace(
    /(?<!\d ?)(?:([13])\/([24])|½|demi)\W?k\w+|(?<!demi.)\blivre$/gi,
    (_, taken?: string, parts?: string) => `${(1000 * Number(taken ?? 1)) / Number(parts ?? 2)} g`,
  );

/** In grams: 300 for "2 x 150 g", and the middle of a range. */
export const weightsIn = (text: string): number[] =>
  [...withoutFractions(text).matchAll(WEIGHT)].map(([, count = 1, from, to = '', kilos, grams = 0]) => {
    const middle = (numberOf(from ?? to) + numberOf(to)) / 2;
    return Number(count) * Math.round(middle * (kilos ? 1000 : 1) + Number(grams));
  });

/** The prices that a name or a description mentions: "1pc 150gr - 42,00€/kg". */
export const pricesIn = (text: string): { micros: number; mode: 'weight' | undefined }[] =>
  [...text.replace(WEIGHT, '').matchAll(PRICE)].flatMap(([, kiloBefore, money = '', kiloAfter]) => {
    const amount = amountIn(money);
    return amount ? { micros: amount.micros, mode: (kiloBefore ?? kiloAfter) ? 'weight' : undefined } : [];
  });
