import * as v from 'valibot';
import { Count, Id, integer, ParisDate } from './fields.ts';

// What customers see of a shop's special days and limited quantities.

export const Announcement = v.object({
  name: v.string(),
  dates: v.array(ParisDate),
  /** The last day to order, which may be past. */
  orderUntil: ParisDate,
});
export type Announcement = v.InferOutput<typeof Announcement>;

export const Occasion = v.object({
  name: v.string(),
  dates: v.array(ParisDate),
  /** Products and boxes that are kept for these dates. */
  onlyItemIds: v.array(Id),
  leftOutItemIds: v.array(Id),
  /** On a shop's page, once the last day to order is past. */
  isClosed: v.optional(v.boolean()),
});
export type Occasion = v.InferOutput<typeof Occasion>;

export const QuantityLimit = v.object({
  itemId: Id,
  measure: v.picklist(['pieces', 'grams', 'guests']),
  quantity: integer(1, 10_000_000),
});
export type QuantityLimit = v.InferOutput<typeof QuantityLimit>;

/** What is left of a limited item, for all these dates together. It is negative once staff have sold more. */
export const Stock = v.object({
  ...v.pick(QuantityLimit, ['itemId', 'measure']).entries,
  dates: v.array(ParisDate),
  /** The name of those dates. Null for a daily limit. */
  occasion: v.nullable(v.string()),
  left: Count,
});
export type Stock = v.InferOutput<typeof Stock>;
