import type { receiptOperations } from '@butcher/core/contract/receipts';
import type { Handlers } from '../http/handlers.ts';

export const receiptHandlers: Handlers<typeof receiptOperations> = {};
