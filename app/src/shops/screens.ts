import { onDemand, type Screens } from '../navigation/screens';

export const finderScreens = {
  Shops: onDemand(async () => (await import('./ShopsScreen')).ShopsScreen),
  Scanner: onDemand(async () => (await import('./ScannerScreen')).ScannerScreen),
} satisfies Partial<Screens>;
