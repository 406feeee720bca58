import { ApiError } from '@butcher/core/contract/errors';
import type { Side } from '@butcher/core/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from './database.ts';
import { query } from './statements.ts';

/** Every row under an order carries these, for its row rule. A contact's order has no customer. */
export interface OrderScope {
  orderId: string;
  customerId: string | null;
  shopId: string;
}

/** An account's order. Only such a one has payments, receipts, messages and notifications. */
export interface Parties extends OrderScope {
  customerId: string;
}

/** Row rules show an order to both its parties. This narrows a query on `table` to the side acting, if any. */
export const onSide = (table: string, side: Side | null): RawBuilder<boolean> =>
  sql`case ${side}::text when 'customer' then ${sql.ref(`${table}.customerId`)} = app.user_id()
      when 'shop' then app.works_at(${sql.ref(`${table}.shopId`)}) else true end`;

/** The orders of the shops where the caller works, without those that they placed elsewhere. */
export const ordersOfOwnShops = query.selectFrom('orders').where(onSide('orders', 'shop'));

/** For lists and settings, where the row rules alone would give a stranger an empty answer and no refusal. */
export async function requireRole(tx: Transaction, shopId: string, role: 'staff' | 'owner'): Promise<void> {
  const check = role === 'owner' ? sql`app.owns` : sql`app.works_at`;
  const rows = await tx.run(sql<{ allowed: boolean | null }>`select ${check}(${shopId}) as allowed`);
  if (!rows[0]?.allowed) throw new ApiError('not_allowed');
}
