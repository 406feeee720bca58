import { onDemand, type Screens } from '../navigation/screens';

export const receiptScreens = {
  Receipt: onDemand(async () => (await import('./ReceiptScreen')).ReceiptScreen),
} satisfies Partial<Screens>;
