import * as v from 'valibot';
import { CATALOG_LIMITS } from '../rules/catalog-limits.ts';
import { LIMITS } from '../rules/limits.ts';
import { ChoiceOption } from './catalog-fields.ts';
import { Allergens, BoxContent } from './catalog.ts';
import { Count, Id, integer, line, listOf, orBlank, VatRate } from './fields.ts';

export const Measure = v.picklist(['pieces', 'grams', 'guests']);
export type Measure = v.InferOutput<typeof Measure>;

/** The terms on which something is sold. A line copies them, so catalog changes never reach it. */
export const Offer = v.object({
  productId: v.nullable(Id),
  boxId: v.nullable(Id),
  label: v.string(),
  pricingMode: v.picklist(['unit', 'weight', 'guest']),
  /** For one piece, one kilogram or one guest. */
  priceCents: Count,
  pieceGrams: v.nullable(Count),
  minQuantity: Count,
  maxQuantity: Count,
  vatRate: VatRate,
  allergens: Allergens,
  contents: v.nullable(v.array(BoxContent)),
  family: v.nullable(v.string()),
  code: v.nullable(v.string()),
  alcohol: v.boolean(),
});
export type Offer = v.InferOutput<typeof Offer>;

export const OrderLine = v.object({
  ...Offer.entries,
  id: Id,
  /** Pieces, or a box's guests. */
  qty: Count,
  grams: v.nullable(Count),
  /** The options that the customer chose. */
  choices: v.array(v.string()),
  note: v.nullable(v.string()),
  estimateCents: Count,
  /** A draft until the order is finalized, which sets `finalCents`. */
  finalGrams: v.nullable(Count),
  finalCents: v.nullable(Count),
  unavailable: v.boolean(),
  /** Counts the changes to its weighing. */
  revision: Count,
});
export type OrderLine = v.InferOutput<typeof OrderLine>;

export const Quantity = integer(1, LIMITS.grams);
const CuttingNote = orBlank(line(1, LIMITS.lineNoteLength));

/** `itemId` is a box when the measure is guests, and otherwise a product. */
export const BasketLine = v.object({
  itemId: Id,
  measure: Measure,
  quantity: Quantity,
  choices: v.optional(listOf(ChoiceOption, 0, CATALOG_LIMITS.choiceGroups)),
  note: CuttingNote,
});
export type BasketLine = v.InferOutput<typeof BasketLine>;

export const linesOf = <Input, Output>(
  schema: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input[], Output[]> => listOf(schema, 1, LIMITS.basketLines);
