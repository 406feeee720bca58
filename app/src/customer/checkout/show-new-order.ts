import { StackActions } from '@react-navigation/native';
import { navigator } from '../../navigation/navigator';

/** Shows a new order with no paid checkout for Back to return to. A counter underneath stays, and goes on ringing. */
export function showNewOrder(orderId: string): void {
  navigator.dispatch(StackActions.popToTop());
  if (navigator.getRootState()?.routes[0]?.name === 'Customer')
    navigator.navigate('Customer', { screen: 'Orders' });
  navigator.navigate('Order', { orderId });
}
