import { onDemand, type Screens } from '../navigation/screens';
import { ShopScreen } from './storefront/ShopScreen';

export const customerScreens = {
  // A counter's QR code opens this one, so it alone comes with the first script.
  Shop: ShopScreen,
  Shops: onDemand(async () => (await import('./finding/ShopsScreen')).ShopsScreen),
  Scanner: onDemand(async () => (await import('./finding/ScannerScreen')).ScannerScreen),
  Basket: onDemand(async () => (await import('./checkout/BasketScreen')).BasketScreen),
  Slot: onDemand(async () => (await import('./checkout/SlotScreen')).SlotScreen),
  Checkout: onDemand(async () => (await import('./checkout/CheckoutScreen')).CheckoutScreen),
  Request: onDemand(async () => (await import('./checkout/RequestScreen')).RequestScreen),
  Orders: onDemand(async () => (await import('./orders/OrdersScreen')).OrdersScreen),
  Order: onDemand(async () => (await import('./orders/OrderScreen')).OrderScreen),
  EditOrder: onDemand(async () => (await import('./orders/EditOrderScreen')).EditOrderScreen),
} satisfies Partial<Screens>;
