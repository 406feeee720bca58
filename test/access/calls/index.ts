import { accountCalls } from './accounts.ts';
import { blockingCalls } from './blocking.ts';
import { catalogCalls } from './catalog.ts';
import { chatCalls } from './chat.ts';
import { cuttingCalls } from './cutting.ts';
import { orderBookCalls } from './order-book.ts';
import { orderCalls } from './orders.ts';
import { paymentCalls } from './payments.ts';
import type { Rows } from './row.ts';
import { shopCalls } from './shops.ts';
import { specialDayCalls } from './special-days.ts';

/** An operation that either side of an order may call has a row for each. */
const TABLES: Rows[] = [
  accountCalls,
  shopCalls,
  paymentCalls,
  blockingCalls,
  catalogCalls,
  specialDayCalls,
  cuttingCalls,
  ...orderBookCalls,
  ...orderCalls,
  ...chatCalls,
];

/** Who may call an operation, and a valid call of it. An operation that has no row fails its tests here. */
export function rowsOf(name: keyof Rows) {
  const rows = TABLES.flatMap((table) => table[name] ?? []);
  if (rows.length === 0) throw new Error(`Add a row for ${name} under test/access/calls`);
  return rows;
}
