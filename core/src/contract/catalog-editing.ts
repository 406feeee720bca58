import type { OperationGroup } from './operation.ts';

export const catalogEditingOperations = {} satisfies OperationGroup;
