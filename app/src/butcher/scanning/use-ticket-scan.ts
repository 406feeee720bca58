import { orderIdInTicket } from '@butcher/core/rules/order-references';
import { useNavigation } from '@react-navigation/native';

/** A bag's ticket opens its order. Any other scan goes to `otherwise`. */
export function useTicketScan(otherwise?: (scanned: string) => void): (scanned: string) => void {
  const navigation = useNavigation();
  return (scanned) => {
    const orderId = orderIdInTicket(scanned);
    if (orderId === null) otherwise?.(scanned);
    else navigation.navigate('CounterOrder', { orderId });
  };
}
