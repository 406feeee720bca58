import { orderNumberIn } from '@butcher/core/rules/order-numbers';
import { CUSTOMER_NAME } from '../db/fragments.ts';
import { matcherFor } from '@butcher/core/rules/search';
import { sql } from 'kysely';
import { asStaff } from '../shops/as-staff.ts';
import type { Transaction } from '../db/transaction.ts';
import type { Handler } from '../http/handlers.ts';
import { orderSummaries, summaryOf } from '../orders/views.ts';
import { parisDate } from '../time/paris.ts';

const ORDERS_SEARCHED_BY_NAME = 1000;
const MAX_FOUND = 30;

async function numbersMatching(tx: Transaction, shopId: string, query: string): Promise<number[]> {
  const typedNumber = orderNumberIn(query);
  if (typedNumber !== null) return [typedNumber];

  const latest = tx
    .selectFrom('orders')
    .select(['number', 'customerId'])
    .where('shopId', '=', shopId)
    .orderBy('number', 'desc')
    .limit(ORDERS_SEARCHED_BY_NAME);
  const customers = await tx
    .selectFrom(latest.as('orders'))
    .select([CUSTOMER_NAME, sql<number[]>`array_agg(number)`.as('numbers')])
    .groupBy('customerId')
    .execute();
  const matches = matcherFor(query);
  return customers.flatMap(({ customerName, numbers }) => (matches(customerName) ? numbers : []));
}

export const findOrders: Handler<'find_orders'> = ({ shopId, query }, context) =>
  asStaff(context, shopId, async (tx) => {
    const numbers = await numbersMatching(tx, shopId, query);
    const found = orderSummaries
      .where('shopId', '=', shopId)
      .where(sql<boolean>`number = any (${numbers})`)
      .orderBy(sql`closed_at is not null, number desc`)
      .limit(MAX_FOUND);
    const now = context.clock.now();
    return {
      today: parisDate(now),
      orders: (await tx.rows(found.compile())).map((row) => summaryOf(row, 'shop', now)),
    };
  });
