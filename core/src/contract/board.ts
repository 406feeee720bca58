import * as v from 'valibot';
import { Count, Id, line, ParisDate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { OrderSummary } from './orders.ts';

const Board = v.object({ today: ParisDate, orders: v.array(OrderSummary) });
export type Board = v.InferOutput<typeof Board>;

const OrderToCut = v.object({ ...OrderSummary.entries, lines: v.array(OrderLine) });
export type OrderToCut = v.InferOutput<typeof OrderToCut>;

export const boardOperations = {
  get_board: {
    summary: 'A shop’s open orders and those collected for today, by pickup time.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: Board,
  },
  find_orders: {
    summary:
      'Any order of a shop by its number, or by the customer’s name every open one and the latest others.',
    access: 'account',
    input: v.object({ shopId: Id, query: line(1, 100) }),
    output: Board,
  },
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
      /** In the order that the shop gave them. */
      families: v.array(v.string()),
    }),
  },
} satisfies OperationGroup;
