import * as v from 'valibot';
import { Count, Id, integer, Nothing, ParisDate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { Order, OrderSummary } from './orders.ts';

/** Part 0 is the line itself, and from 1 come the things in its box. */
const AboutPortion = v.object({ lineId: Id, part: integer(0, 1000) });

const Terms = v.pipe(v.string(), v.maxLength(4000));

export const Tick = v.object({
  orderId: Id,
  ...AboutPortion.entries,
  terms: Terms,
  isCut: v.boolean(),
  tickId: v.optional(Id),
});
export type Tick = v.InferOutput<typeof Tick>;

const OrderToCut = v.object({
  ...OrderSummary.entries,
  ...v.pick(Order, ['lines', 'teamNote', 'customerPhone']).entries,
  /** A tick is outdated once its portion has changed. */
  ticks: v.array(v.object({ ...AboutPortion.entries, isOutdated: v.boolean() })),
});
export type OrderToCut = v.InferOutput<typeof OrderToCut>;

/** A box names its contents in words. This is the one product of the catalog that such words name. */
const BoxedProduct = v.pick(OrderLine, ['label', 'family', 'pieceGrams']);
export type BoxedProduct = v.InferOutput<typeof BoxedProduct>;

const Amount = v.pick(OrderLine, ['pricingMode', 'pieceGrams', 'qty', 'grams']);
export type Amount = v.InferOutput<typeof Amount>;

const ProductTotal = v.object({
  id: v.string(),
  label: v.string(),
  family: v.nullable(v.string()),
  /** One for each way that it was asked for: by weight, by the piece. */
  totals: v.array(Amount),
  orderCount: Count,
});
export type ProductTotal = v.InferOutput<typeof ProductTotal>;

/** In the order that the shop gave them. */
const Families = v.array(v.string());

export const cuttingOperations = {
  get_cutting_list: {
    summary:
      'The confirmed orders still in the shop for one day, which is the next that has any unless it is given.',
    access: 'account',
    input: v.object({ shopId: Id, date: v.optional(ParisDate) }),
    output: v.object({
      today: ParisDate,
      date: ParisDate,
      days: v.array(v.object({ date: ParisDate, orderCount: Count })),
      orders: v.array(OrderToCut),
      boxedProducts: v.array(BoxedProduct),
      families: Families,
    }),
  },
  tick_portion: {
    summary:
      'Say that a portion is cut to these terms, or that it is not. They are the JSON of its label, quantity, choices and note, in an array. If the portion has changed since, the tick is kept as outdated. An untick that names a tick’s id takes back that one, and leaves a colleague’s.',
    access: 'account',
    input: Tick,
    output: Nothing,
  },
  get_product_totals: {
    summary:
      'What is still to prepare of each product, in boxes or not, from one date to another: by default today and the six days after.',
    access: 'account',
    input: v.object({ shopId: Id, from: v.optional(ParisDate), to: v.optional(ParisDate) }),
    output: v.object({
      today: ParisDate,
      from: ParisDate,
      to: ParisDate,
      products: v.array(ProductTotal),
      families: Families,
    }),
  },
} satisfies OperationGroup;
