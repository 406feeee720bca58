import { orderNumberIn } from '@butcher/core/rules/order-numbers';
import { matcherFor } from '@butcher/core/rules/search';
import { sql } from 'kysely';
import { orderSummaries, summaryOf } from '../orders/views.ts';
import type { Transaction } from '../platform/db/database.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const ORDERS_SEARCHED_BY_NAME = 1000;
const MAX_FOUND = 30;

async function numbersMatching(tx: Transaction, shopId: string, query: string): Promise<number[]> {
  const typedNumber = orderNumberIn(query);
  if (typedNumber !== null) return [typedNumber];

  const rows = await tx.run(sql<{ number: number; name: string }>`
    select number, name from app.latest_customers(${shopId}, ${ORDERS_SEARCHED_BY_NAME})`);
  const matches = matcherFor(query);
  return Array.from(
    rows
      .values()
      .filter(({ name }) => matches(name))
      .take(MAX_FOUND),
    ({ number }) => number,
  );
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
      orders: (await tx.run(found)).map((row) => summaryOf(row, 'shop', now)),
    };
  });
