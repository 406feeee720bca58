import { StackActions } from '@react-navigation/native';
import { navigator } from '../../navigation/navigator';
import { CUSTOMER_TAB_PATHS, STACK_PATHS } from '../../navigation/routes';
import { useBasket } from '../basket/basket';

/** Until then, a step back may be the app's own, on its way to the list. */
let hasReachedList = false;

/** The steps taken before a reload are out of React Navigation's reach, so Back passes over them. */
function skipSpentBasket(): void {
  const path = location.pathname.slice(1);
  hasReachedList ||= path === CUSTOMER_TAB_PATHS.Orders;
  if (hasReachedList && path.startsWith(STACK_PATHS.Basket) && !useBasket.getState().shop) history.back();
}

/** A reset would leave the checkout in the browser's history. Going back to the list first takes it out. */
export function showNewOrder(orderId: string): void {
  hasReachedList = false;
  addEventListener('popstate', skipSpentBasket);
  const stopListening = navigator.addListener('state', () => {
    stopListening();
    setTimeout(() => navigator.navigate('Order', { orderId }));
  });
  navigator.dispatch(StackActions.popTo('Customer', { screen: 'Orders' }));
}
