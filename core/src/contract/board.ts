import * as v from 'valibot';
import { Id, ParisDate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderSummary } from './orders.ts';

export const boardOperations = {
  get_board: {
    summary: 'A shop’s open orders and those collected for today, by pickup time.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: v.object({ today: ParisDate, orders: v.array(OrderSummary) }),
  },
} satisfies OperationGroup;
