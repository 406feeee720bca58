import type { boardOperations } from '@butcher/core/contract/board';
import { sql } from 'kysely';
import { orderSummaries, summaryOf } from '../orders/views.ts';
import { precompile } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisDate, parisDay } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';
import { getCuttingList } from './cutting-list.ts';
import { findOrders } from './search.ts';

const selectBoard = precompile(({ shopId, since, until }: { shopId: string; since: Date; until: Date }) =>
  orderSummaries
    // Two index ranges, so that a shop's past orders are never read.
    .where(
      sql<boolean>`id = any (array(
        select id from orders where shop_id = ${shopId} and closed_at is null
        union all
        select id from orders
        where shop_id = ${shopId} and slot_start >= ${since} and slot_start < ${until} and state = 'collected'
      ))`,
    )
    .orderBy('slotStart')
    .orderBy('number'),
);

export const boardHandlers: Handlers<typeof boardOperations> = {
  find_orders: findOrders,
  get_cutting_list: getCuttingList,
  async get_board({ shopId }, context) {
    const now = context.clock.now();
    const today = parisDate(now);
    const rows = await asStaff(context, shopId, (tx) => tx.run(selectBoard({ shopId, ...parisDay(today) })));
    return { today, orders: rows.map((row) => summaryOf(row, 'shop', now)) };
  },
};
