import * as v from 'valibot';
import { ALLERGENS, SECTIONS } from '../rules/catalog.ts';
import { LIMITS } from '../rules/limits.ts';
import { Count, Id, integer, line, listOf, Name, ParisDate, VatRate, Weekday } from './fields.ts';
import { Occasion, Stock } from './occasions.ts';
import type { OperationGroup } from './operation.ts';
import { Shop } from './shops.ts';

/** An empty list says "none"; null says "not stated". */
export const Allergens = v.nullable(listOf(v.picklist(ALLERGENS), 0, ALLERGENS.length));

export const BoxContent = v.object({
  label: Name,
  measure: v.picklist(['pieces', 'grams']),
  perGuest: integer(1, LIMITS.grams),
});
export type BoxContent = v.InferOutput<typeof BoxContent>;

/** Several options are a pick-one, and a single option is a tick. None has a price, and none is required. */
const ChoiceGroup = v.object({ options: v.array(v.string()) });
export type ChoiceGroup = v.InferOutput<typeof ChoiceGroup>;

const CatalogItem = v.object({
  id: Id,
  name: v.string(),
  description: v.nullable(v.string()),
  photoUrl: v.nullable(v.string()),
  vatRate: VatRate,
  allergens: Allergens,
  /** The one day on which it cannot be collected. */
  soldOutOn: v.nullable(ParisDate),
  /** How long before its pickup it must be ordered. */
  noticeHours: v.nullable(Count),
  /** The days on which it can be collected, or null for all. */
  weekdays: v.nullable(v.array(Weekday)),
  origin: v.nullable(v.string()),
  alcohol: v.boolean(),
  visible: v.boolean(),
});

export const Product = v.object({
  ...CatalogItem.entries,
  section: v.picklist(SECTIONS),
  pricingMode: v.picklist(['unit', 'weight']),
  /** Zero for a weighed product, which has a price per kilogram instead. */
  unitPriceCents: Count,
  pricePerKgCents: v.nullable(Count),
  minGrams: v.nullable(Count),
  pieceGrams: v.nullable(Count),
  /** What Add gives: grams or pieces, whichever the product is ordered in. */
  usualQuantity: v.nullable(Count),
  family: v.nullable(v.string()),
  choices: v.array(ChoiceGroup),
  /** What the shop's scale knows it by. */
  code: v.nullable(v.string()),
});
export type Product = v.InferOutput<typeof Product>;

export const Box = v.object({
  ...CatalogItem.entries,
  pricePerGuestCents: Count,
  minGuests: Count,
  maxGuests: Count,
  contents: v.array(BoxContent),
});
export type Box = v.InferOutput<typeof Box>;

export const catalogOperations = {
  get_shop: {
    summary:
      'An approved shop with its visible products and boxes, but for those kept for special days that are out of sight.',
    access: 'public',
    input: v.object({ qrSlug: v.pipe(line(1, 200), v.toLowerCase()) }),
    output: v.object({
      today: ParisDate,
      shop: Shop,
      /** In the order that the shop gave them. */
      families: v.array(v.string()),
      products: v.array(Product),
      boxes: v.array(Box),
      occasions: v.array(Occasion),
      /** Those of the occasions, and today's once some is taken. */
      stocks: v.array(Stock),
    }),
  },
} satisfies OperationGroup;
