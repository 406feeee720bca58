import type { OperationGroup } from './operation.ts';

export const placeOperations = {} satisfies OperationGroup;
