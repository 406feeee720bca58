import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { takeLock } from '../platform/db/statements.ts';

/**
 * Comes before adding or renaming items, so that names stay distinct and within the shop's limit,
 * and before changing several, so that two such writers cannot deadlock.
 */
export async function lockCatalog(tx: Transaction, shopId: string): Promise<void> {
  await requireRole(tx, shopId, 'staff');
  void tx.run(takeLock(`catalog ${shopId}`));
}
