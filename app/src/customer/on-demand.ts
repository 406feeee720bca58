// From the basket to the pickup code is one script, so that no step waits for the network, or breaks without it.
export { BasketScreen } from './checkout/BasketScreen';
export { CheckoutScreen } from './checkout/CheckoutScreen';
export { RequestScreen } from './checkout/RequestScreen';
export { SlotScreen } from './checkout/SlotScreen';
export { EditOrderScreen } from './orders/EditOrderScreen';
export { OrderScreen } from './orders/OrderScreen';
export { OrdersScreen } from './orders/OrdersScreen';
