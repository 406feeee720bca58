import { onDemand, type Screens } from '../navigation/screens';
import { ShopScreen } from './storefront/ShopScreen';

export const customerScreens = {
  // A counter's QR code opens this one, so it alone comes with the first script.
  Shop: ShopScreen,
  Shops: onDemand(async () => (await import('./finding/ShopsScreen')).ShopsScreen),
  Scanner: onDemand(async () => (await import('./finding/ScannerScreen')).ScannerScreen),
  Basket: onDemand(async () => (await import('./on-demand')).BasketScreen),
  Slot: onDemand(async () => (await import('./on-demand')).SlotScreen),
  Checkout: onDemand(async () => (await import('./on-demand')).CheckoutScreen),
  Request: onDemand(async () => (await import('./on-demand')).RequestScreen),
  Orders: onDemand(async () => (await import('./on-demand')).OrdersScreen),
  Order: onDemand(async () => (await import('./on-demand')).OrderScreen),
  EditOrder: onDemand(async () => (await import('./on-demand')).EditOrderScreen),
} satisfies Partial<Screens>;
