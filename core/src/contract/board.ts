import * as v from 'valibot';
import { Count, Id, line, ParisDate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { Order, OrderSummary } from './orders.ts';

const OrderList = v.object({ today: ParisDate, orders: v.array(OrderSummary) });

const Board = v.object({
  ...OrderList.entries,
  /** The days that `nearest` did not give whole. */
  laterDays: v.optional(v.array(v.object({ date: ParisDate, orderCount: Count }))),
});
export type Board = v.InferOutput<typeof Board>;

export const MOST_DAYS_SEARCHED = 92;

const OrderWithProduct = v.object({
  ...v.pick(Order, ['id', 'number', 'customerKind', 'customerName', 'customerPhone']).entries,
  date: ParisDate,
  /** It stays true if the order is then cancelled and refunded. */
  handedOver: v.boolean(),
  /** Only those that match. */
  lines: v.array(v.pick(OrderLine, ['label', 'pricingMode', 'pieceGrams', 'qty', 'grams'])),
});
export type OrderWithProduct = v.InferOutput<typeof OrderWithProduct>;

export const boardOperations = {
  get_board: {
    summary:
      'A shop’s open orders and those collected for today, by pickup time. A date as `day` gives that day’s alone. `nearest` gives the first days, up to about 300 orders, and from any day the requests and whatever needs attention.',
    access: 'account',
    input: v.object({ shopId: Id, day: v.optional(v.union([v.literal('nearest'), ParisDate])) }),
    output: Board,
  },
  find_orders: {
    summary:
      'Any order of a shop by its number. By a name or a phone number, every open order and the latest 30 others: a contact’s however old, an account’s among the shop’s last 1,000.',
    access: 'account',
    input: v.object({ shopId: Id, query: line(1, 100) }),
    output: v.object({ ...OrderList.entries, hasOlder: v.boolean() }),
  },
  find_orders_by_product: {
    summary: `For a recall: every order that holds a product, by itself or in a box, among the pickups of up to ${MOST_DAYS_SEARCHED} days.`,
    access: 'account',
    input: v.object({ shopId: Id, query: line(1, 100), from: ParisDate, to: ParisDate }),
    output: v.object({ orders: v.array(OrderWithProduct) }),
  },
} satisfies OperationGroup;
