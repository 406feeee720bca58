import { navigator } from '../../navigation/navigator';

/** Shows a new order with only the list of orders behind it, so that Back cannot return to a paid checkout. */
export const showNewOrder = (orderId: string): void =>
  navigator.resetRoot({
    routes: [
      { name: 'Customer', state: { routes: [{ name: 'Orders' }] } },
      { name: 'Order', params: { orderId } },
    ],
  });
