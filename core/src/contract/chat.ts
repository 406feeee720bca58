import type { OperationGroup } from './operation.ts';

export const chatOperations = {} satisfies OperationGroup;
