import { onDemand, type Screens } from '../navigation/screens';

export const finderScreens = {
  Shops: onDemand(async () => (await import('./ShopsScreen')).ShopsScreen),
} satisfies Partial<Screens>;
