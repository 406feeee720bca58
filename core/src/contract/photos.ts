import type { OperationGroup } from './operation.ts';

export const photoOperations = {} satisfies OperationGroup;
