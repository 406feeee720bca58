import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { takeLock } from '../platform/db/statements.ts';

/** Comes before adding or renaming items, so that names stay distinct and within the shop's limit. */
export async function lockCatalog(tx: Transaction, shopId: string): Promise<void> {
  await requireRole(tx, shopId, 'staff');
  void tx.run(takeLock(`catalog ${shopId}`));
}
