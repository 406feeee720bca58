import type { OperationGroup } from './operation.ts';

export const receiptOperations = {} satisfies OperationGroup;
