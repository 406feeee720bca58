import { matcherFor } from '@butcher/core/rules/search';
import { sql } from 'kysely';
import { requireRole } from '../db/access.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Handler } from '../http/handlers.ts';
import { orderSummaries, summaryOf } from '../orders/views.ts';
import { parisDate } from '../time/paris.ts';

const ORDERS_SEARCHED_BY_NAME = 1000;
const MAX_FOUND = 30;

async function numbersMatching(tx: Transaction, shopId: string, query: string): Promise<number[]> {
  const typedNumber = /^(?:n[°o.]*|#)?\s*(\d{1,9})$/i.exec(query)?.[1];
  if (typedNumber) return [Number(typedNumber)];

  const latest = tx
    .selectFrom('orders')
    .select(['number', 'customerId'])
    .where('shopId', '=', shopId)
    .orderBy('number', 'desc')
    .limit(ORDERS_SEARCHED_BY_NAME);
  const customers = await tx
    .selectFrom(latest.as('latest'))
    .select([
      sql<string>`(select display_name from profiles where id = customer_id)`.as('name'),
      sql<number[]>`array_agg(number)`.as('numbers'),
    ])
    .groupBy('customerId')
    .execute();
  const matches = matcherFor(query);
  return customers.flatMap(({ name, numbers }) => (matches(name) ? numbers : []));
}

export const findOrders: Handler<'find_orders'> = ({ shopId, query }, { db, caller, clock }) =>
  db.asUser(caller, async (tx) => {
    const [numbers] = await Promise.all([
      numbersMatching(tx, shopId, query),
      requireRole(tx, shopId, 'staff'),
    ]);
    const found = orderSummaries
      .where('shopId', '=', shopId)
      .where(sql<boolean>`number = any (${numbers})`)
      .orderBy(sql`closed_at is not null, number desc`)
      .limit(MAX_FOUND);
    const now = clock.now();
    return {
      today: parisDate(now),
      orders: (await tx.rows(found.compile())).map((row) => summaryOf(row, 'shop', now)),
    };
  });
