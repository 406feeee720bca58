import { onDemand, type Screens } from '../navigation/screens';

export const receiptScreens = {
  Receipt: onDemand(async () => (await import('./ReceiptScreen')).ReceiptScreen),
  Takings: onDemand(async () => (await import('../butcher/takings/TakingsScreen')).TakingsScreen),
} satisfies Partial<Screens>;
