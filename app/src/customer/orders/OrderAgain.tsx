import type { OrderSummary } from '@butcher/core/contract/orders';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { isOpen } from '@butcher/core/rules/order-states';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Failure } from '../../ui/states';
import { startBasket, useBasket } from '../basket/basket';
import { chosenLineOf } from '../basket/selection';

export const canOrderAgain = ({ state, kind }: OrderSummary): boolean => !isOpen(state) && kind !== 'custom';

export function OrderAgain({ orderId, look }: { orderId: string } & Pick<ButtonProps, 'look'>): ReactNode {
  const say = useText(myOrdersText);
  const navigation = useNavigation();
  const hasBasket = useBasket(({ lines }) => lines.length > 0);
  const refill = useWrite('get_order', {
    onSuccess(order) {
      // The basket does the rest: it follows today's catalog, and names what differs.
      startBasket(order.shop, order.lines.map(chosenLineOf));
      navigation.navigate('Basket');
    },
  });
  const button = {
    label: say.orderAgain,
    look,
    glyph: RotateCcw,
    writes: true,
    busy: refill.isPending,
    onPress: () => refill.mutate({ orderId }),
  } satisfies ButtonProps;
  return (
    <>
      <Failure error={refill.error} />
      {hasBasket ? <ConfirmButton {...button} question={say.replaceBasket} /> : <Button {...button} />}
    </>
  );
}
