import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { Parties } from '../payments/operation.ts';
import type { Transaction } from '../platform/db/database.ts';
import { insertRow } from '../platform/db/statements.ts';

export interface Notice {
  side: Side;
  event: NotificationEvent;
  receiptId?: string;
}

/** Called in the transaction that makes the notices true, so that they exist exactly if it commits. */
export function recordNotices(
  tx: Transaction,
  parties: Parties,
  notices: readonly Notice[],
  now: Date,
): void {
  const rows = notices.map(({ side, event, receiptId = null }) => ({
    ...parties,
    side,
    event,
    receiptId,
    createdAt: now,
    dueAt: now,
  }));
  for (const row of rows) void tx.run(insertRow('notifications', row));
}
