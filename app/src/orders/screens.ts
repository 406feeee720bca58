import { onDemand, type Screens } from '../navigation/screens';

export const orderScreens = {
  Orders: onDemand(async () => (await import('./OrdersScreen')).OrdersScreen),
  Order: onDemand(async () => (await import('./OrderScreen')).OrderScreen),
  EditOrder: onDemand(async () => (await import('./EditOrderScreen')).EditOrderScreen),
} satisfies Partial<Screens>;
