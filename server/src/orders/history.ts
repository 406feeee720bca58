import { isToCollect } from '@butcher/core/rules/order-states';
import { sql, type RawBuilder } from 'kysely';
import { pageOf } from '../platform/db/rows.ts';
import { precompile } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { encodeSummaries, orderSummaries } from './summaries.ts';

const PAGE_SIZE = 20;

const newestFirst = orderSummaries.orderBy('createdAt', 'desc').orderBy('orders.id', 'desc');

const latestOwn = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  select id from orders where customer_id = app.user_id() and ${condition}
  order by created_at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`;

/** An uncollected order is closed, but its code still works. */
const OWN_TO_COLLECT = sql`
  select id from orders where customer_id = app.user_id() and closed_at is null
  union all
  select id from orders where customer_id = app.user_id() and state = 'uncollected'`;

/** One array: under row rules, PostgreSQL uses no index for two that are joined with `||`. */
export const firstPage = newestFirst
  .where(sql<boolean>`id = any (array((${latestOwn(sql`true`)}) union all ${OWN_TO_COLLECT}))`)
  .compile();

const pageBefore = precompile(({ before }: { before: string }) => {
  const isEarlier = sql`(created_at, id) < (select created_at, id from orders where id = ${before})`;
  return newestFirst.where(sql<boolean>`id = any (array(${latestOwn(isEarlier)}))`);
});

export const listOrders: Handler<'list_orders'> = async ({ before }, { db, caller, clock }) => {
  const rows = await db.asUser(caller).run(before ? pageBefore({ before }) : firstPage);
  const now = clock.now();
  const { page, nextBefore } = pageOf(rows, PAGE_SIZE);
  const older = before ? [] : rows.slice(PAGE_SIZE);
  const toCollect = older.filter(({ state }) => isToCollect(state));
  return {
    today: parisDate(now),
    orders: encodeSummaries(page, 'customer', now),
    olderOpenOrders: encodeSummaries(toCollect, 'customer', now),
    nextBefore,
  };
};
