import type { Side } from '@butcher/core/contract/fields';
import type { NotificationEvent } from '@butcher/core/contract/notifications';
import type { Transaction } from '../db/transaction.ts';
import type { Parties } from '../payments/operation.ts';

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
  for (const { side, event, receiptId = null } of notices) {
    tx.queue(
      tx
        .insertInto('notifications')
        .values({ ...parties, side, event, receiptId, createdAt: now, dueAt: now }),
    );
  }
}
