import type { OperationGroup } from './operation.ts';

export const accountOperations = {} satisfies OperationGroup;
