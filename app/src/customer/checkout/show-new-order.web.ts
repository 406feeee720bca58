import { StackActions } from '@react-navigation/native';
import { navigator } from '../../navigation/navigator';

/** A reset would leave the checkout in the browser's history. Going back to the list first takes it out. */
export function showNewOrder(orderId: string): void {
  const stopListening = navigator.addListener('state', () => {
    stopListening();
    setTimeout(() => navigator.navigate('Order', { orderId }));
  });
  navigator.dispatch(StackActions.popTo('Customer', { screen: 'Orders' }));
}
