import type { OrderLine } from '../contract/order-lines.ts';
import type { CountedLabel, ScaleCode, ScaleLayout } from '../contract/scale.ts';
import { divideHalfUp, sum } from './money.ts';
import { priceOfWeight } from './pricing.ts';

/** 6.55957 francs to the euro. */
const FRANC_RATE = { francs: 655_957, euros: 100_000 };
const IN_STORE_PREFIX = /^(?:02|2\d)/;

const digitsOf = (text: string): number[] => Array.from(text, Number);

export type BarcodeProblem = 'not_a_label' | 'bad_check_digit';

/** The 13 digits of a scale's label. Some scanners drop a leading zero. */
export function barcodeIn(scanned: string): { barcode: string } | { problem: BarcodeProblem } {
  const digits = scanned.replace(/\s/g, '');
  if (!/^\d{12,13}$/.test(digits)) return { problem: 'not_a_label' };
  const barcode = digits.padStart(13, '0');
  const checksum = sum(digitsOf(barcode).map((digit, index) => (index % 2 === 0 ? digit : 3 * digit)));
  if (checksum % 10 !== 0) return { problem: 'bad_check_digit' };
  return IN_STORE_PREFIX.test(barcode) ? { barcode } : { problem: 'not_a_label' };
}

export interface ScaleLabel {
  barcode: string;
  code: number;
  /** Cents if it is a price, and otherwise grams. */
  value: number;
  isPrice: boolean;
}

const valueDigitsOf = (barcode: string, { codeDigits, hasInnerCheck }: ScaleLayout): string =>
  barcode.slice(2 + codeDigits + Number(hasInnerCheck), 12);

export function readLabel(barcode: string, layout: ScaleLayout): ScaleLabel {
  const value = Number(valueDigitsOf(barcode, layout));
  return {
    barcode,
    code: Number(barcode.slice(2, 2 + layout.codeDigits)),
    value: layout.unit === 'francs' ? divideHalfUp(value * FRANC_RATE.euros, FRANC_RATE.francs) : value,
    isPrice: layout.unit !== 'grams',
  };
}

// GS1's weightings for the check digit of a price or a weight: what each digit from 0 to 9 counts for.
const TWO_MINUS = '0246891357';
const THREE = '0369258147';
const FIVE_PLUS = '0516273849';
const FIVE_MINUS = '0594837261';

function innerCheckOf(value: string): number {
  const weighted = (...weightings: string[]): number =>
    sum(digitsOf(value).map((digit, index) => Number(weightings[index]?.[digit])));
  if (value.length === 4) return (3 * weighted(TWO_MINUS, TWO_MINUS, THREE, FIVE_MINUS)) % 10;
  const total = weighted(FIVE_PLUS, TWO_MINUS, FIVE_MINUS, FIVE_PLUS, TWO_MINUS);
  return FIVE_MINUS.indexOf(String((10 - (total % 10)) % 10));
}

const LAYOUTS: ScaleLayout[] = (['grams', 'euros', 'francs'] as const).flatMap((unit) =>
  [5, 4].flatMap((codeDigits) => [false, true].map((hasInnerCheck) => ({ codeDigits, hasInnerCheck, unit }))),
);

/** A label, with the weight and the price printed on it. */
export interface SampleLabel {
  barcode: string;
  grams: number;
  cents: number;
}

/** A scale may round its francs otherwise. */
const isSameReading = (one: number, other: number, unit: ScaleLayout['unit']): boolean =>
  Math.abs(one - other) <= (unit === 'francs' ? 1 : 0);

function explains(layout: ScaleLayout, { barcode, grams, cents }: SampleLabel): boolean {
  const { value, isPrice } = readLabel(barcode, layout);
  return isSameReading(value, isPrice ? cents : grams, layout.unit);
}

/** Every layout under which all these labels say what is printed on them. */
export function layoutsOf(samples: readonly SampleLabel[]): ScaleLayout[] {
  const possible = LAYOUTS.filter((layout) => samples.every((sample) => explains(layout, sample)));
  const standard = possible.filter(
    (layout) =>
      !layout.hasInnerCheck ||
      samples.every(
        ({ barcode }) =>
          Number(barcode[2 + layout.codeDigits]) === innerCheckOf(valueDigitsOf(barcode, layout)),
      ),
  );
  // A scale may work its inner digit out in its own way.
  return standard.length > 0 ? standard : possible;
}

/** A code of four digits before a value of six looks like one of five that ends in 0, on every label. */
export const differOnlyByCode = (layouts: readonly ScaleLayout[]): boolean =>
  layouts.length > 1 &&
  layouts.every(({ unit, hasInnerCheck }) => !hasInnerCheck && unit === layouts[0]?.unit);

/** A price gives the right weight only if the scale has the line's price per kilo. */
export const countLabel = ({ barcode, value, isPrice }: ScaleLabel, line: OrderLine): CountedLabel =>
  isPrice
    ? { barcode, grams: divideHalfUp(value * 1000, line.priceCents), cents: value }
    : { barcode, grams: value, cents: null };

/** No weight gives this label's price at the line's price per kilo, so the scale must have another. */
export const betraysOtherPrice = (
  { grams, cents }: CountedLabel,
  line: OrderLine,
  unit: ScaleLayout['unit'],
): boolean => cents !== null && !isSameReading(priceOfWeight(grams, line.priceCents), cents, unit);

export const gramsOf = (labels: readonly CountedLabel[]): number => sum(labels.map(({ grams }) => grams));

/** The lines that a code may stand for, and the names of the shop's products that have it. */
export function matchCode<Entry extends { line: Pick<OrderLine, 'productId'> }>(
  code: number,
  lines: readonly Entry[],
  codes: readonly ScaleCode[],
): { matching: Entry[]; names: string[]; certain: Entry | undefined } {
  const products = new Map(
    codes.filter((each) => each.code === code).map((each) => [each.productId, each.name]),
  );
  const matching = lines.filter(({ line }) => products.has(line.productId ?? ''));
  const certain = matching.length === 1 && products.size === 1 ? matching[0] : undefined;
  return { matching, names: [...products.values()], certain };
}
