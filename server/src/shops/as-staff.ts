import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import type { Context } from '../platform/http/handlers.ts';

/** Runs `work` under the row rules, and refuses a caller who does not work at the shop. */
export async function asStaff<Result>(
  { db, caller }: Context,
  shopId: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const [, result] = await db
    .asUser(caller)
    .transaction((tx) => Promise.all([requireRole(tx, shopId, 'staff'), work(tx)]));
  return result;
}
