import { sql } from 'kysely';
import { pageOf } from '../platform/db/rows.ts';
import { precompile } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { orderSummaries, summaryOf } from './views.ts';

const PAGE_SIZE = 20;

const newestFirst = orderSummaries
  .where(sql<boolean>`customer_id = app.user_id()`)
  .orderBy('createdAt', 'desc')
  .orderBy('orders.id', 'desc')
  .limit(sql.lit(PAGE_SIZE + 1));

const firstPage = newestFirst.compile();

const pageBefore = precompile(({ before }: { before: string }) =>
  newestFirst.where(
    sql<boolean>`(created_at, id) < (select created_at, id from orders where id = ${before})`,
  ),
);

export const listOrders: Handler<'list_orders'> = async ({ before }, { db, caller, clock }) => {
  const rows = await db.asUser(caller).run(before ? pageBefore({ before }) : firstPage);
  const now = clock.now();
  const { page, nextBefore } = pageOf(rows, PAGE_SIZE);
  return { today: parisDate(now), orders: page.map((row) => summaryOf(row, 'customer', now)), nextBefore };
};
