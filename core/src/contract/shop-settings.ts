import type { OperationGroup } from './operation.ts';

export const shopSettingsOperations = {} satisfies OperationGroup;
