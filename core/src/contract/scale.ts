import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import { cents, Count, Id, integer, listOf, Nothing } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { AboutOrder } from './orders.ts';
import { rule } from './problems.ts';

export const LABELS_PER_LINE = 100;

/** Between an EAN-13's prefix and its check digit: the product's code, perhaps another check digit, and a value. */
const ScaleLayout = v.object({
  codeDigits: integer(4, 5),
  hasInnerCheck: v.boolean(),
  unit: v.picklist(['grams', 'euros', 'francs']),
});
export type ScaleLayout = v.InferOutput<typeof ScaleLayout>;

const ScaleCode = v.object({
  code: Count,
  productId: Id,
  name: v.string(),
  /** Staff matched it when scanning. Otherwise it is the product's code in the catalog. */
  isRemembered: v.boolean(),
});
export type ScaleCode = v.InferOutput<typeof ScaleCode>;

const CountedLabel = v.object({
  /** Null for a typed weight that labels were added to. */
  barcode: v.nullable(v.pipe(v.string(), v.regex(/^\d{13}$/, rule('bad_characters')))),
  grams: integer(1, LIMITS.finalGrams),
  /** The price that its weight was worked out from. */
  cents: v.nullable(cents(1, 999_999)),
});
export type CountedLabel = v.InferOutput<typeof CountedLabel>;

/** It counts for as long as its line weighs what its labels add up to. */
export const ScannedWeight = v.object({ lineId: Id, labels: listOf(CountedLabel, 1, LABELS_PER_LINE) });
export type ScannedWeight = v.InferOutput<typeof ScannedWeight>;

export const scaleOperations = {
  get_scale: {
    summary: 'How the shop’s scale lays out its barcodes, if that was taught, and each product’s codes.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ layout: v.nullable(ScaleLayout), codes: v.array(ScaleCode) }),
  },
  set_scale_layout: {
    summary: 'Keep the layout of the shop’s labels. Remembered codes are forgotten if their length changes.',
    access: 'account',
    input: v.object({ shopId: Id, layout: ScaleLayout }),
    output: Nothing,
  },
  set_scale_code: {
    summary: 'Remember or forget that a label’s code stands for a product.',
    access: 'account',
    input: v.object({ shopId: Id, code: integer(0, 99_999), productId: Id, isRemembered: v.boolean() }),
    output: Nothing,
  },
  list_scanned_weights: {
    summary: 'The labels that were scanned for an order’s lines.',
    access: 'account',
    input: AboutOrder,
    output: v.object({ weights: v.array(ScannedWeight) }),
  },
  save_scanned_weight: {
    summary: 'Keep the labels behind a weight, before `save_weights` sends the weight itself.',
    access: 'account',
    input: v.object({ orderId: Id, ...ScannedWeight.entries }),
    output: Nothing,
  },
} satisfies OperationGroup;
