import type { receiptOperations } from '@butcher/core/contract/receipts';
import type { Handlers } from '../platform/http/handlers.ts';
import { readReceipt } from './read.ts';
import { exportTakings } from './takings/export.ts';
import { getTakings } from './takings/summary.ts';

export const receiptHandlers: Handlers<typeof receiptOperations> = {
  get_receipt: ({ receiptId }, { db, caller }) =>
    db.asUser(caller).transaction((tx) => readReceipt(tx, receiptId)),
  get_takings: getTakings,
  export_takings: exportTakings,
};
