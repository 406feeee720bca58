import { onDemand, type Screens } from '../navigation/screens';

export const checkoutScreens = {
  Basket: onDemand(async () => (await import('./BasketScreen')).BasketScreen),
  Slot: onDemand(async () => (await import('./SlotScreen')).SlotScreen),
  Checkout: onDemand(async () => (await import('./CheckoutScreen')).CheckoutScreen),
  Request: onDemand(async () => (await import('./RequestScreen')).RequestScreen),
} satisfies Partial<Screens>;
