import { orderNumberIn } from '@butcher/core/rules/order-numbers';
import { matcherFor } from '@butcher/core/rules/search';
import { sql } from 'kysely';
import { orderSummaries, summaryOf } from '../orders/views.ts';
import type { Transaction } from '../platform/db/database.ts';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const ORDERS_SEARCHED_BY_NAME = 1000;
const LATEST_FOUND = 30;

const selectOpen = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('orders')
    .select(['number', CUSTOMER_NAME])
    .where('shopId', '=', shopId)
    .where('closedAt', 'is', null),
);

async function numbersMatching(tx: Transaction, shopId: string, typed: string): Promise<number[]> {
  const typedNumber = orderNumberIn(typed);
  if (typedNumber !== null) return [typedNumber];

  const [open, latest] = await Promise.all([
    tx.run(selectOpen({ shopId })),
    tx.run(sql<{ number: number; name: string }>`
      select number, name from app.latest_customers(${shopId}, ${ORDERS_SEARCHED_BY_NAME})`),
  ]);
  const matches = matcherFor(typed);
  return [
    ...open.filter(({ customerName }) => matches(customerName)),
    ...latest
      .values()
      .filter(({ name }) => matches(name))
      .take(LATEST_FOUND),
  ].map(({ number }) => number);
}

export const findOrders: Handler<'find_orders'> = ({ shopId, query: typed }, context) =>
  asStaff(context, shopId, async (tx) => {
    const numbers = await numbersMatching(tx, shopId, typed);
    const found = orderSummaries
      .where('shopId', '=', shopId)
      .where(sql<boolean>`number = any (${numbers})`)
      .orderBy(sql`closed_at is not null, number desc`);
    const now = context.clock.now();
    return {
      today: parisDate(now),
      orders: (await tx.run(found)).map((row) => summaryOf(row, 'shop', now)),
    };
  });
