import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { Parties } from '../payments/operation.ts';
import type { Transaction } from '../platform/db/transaction.ts';
import { insertion } from '../platform/db/writes.ts';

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
  if (rows.length > 0) tx.queue(insertion('notifications', ...rows));
}
