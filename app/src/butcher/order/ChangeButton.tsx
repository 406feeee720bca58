import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';

/** Leads to the whole of a contact's order, or to the lines of a customer's own, while it can be changed. */
export function ChangeButton({ order, ...looks }: { order: Order } & Partial<ButtonProps>): ReactNode {
  const { changeTakenOrder } = useText(counterText);
  const { open } = useText(changingLinesText);
  const navigation = useNavigation();
  const about = { orderId: order.id };
  const isTaken = order.actions.includes('change_taken_order');
  if (!isTaken && !order.actions.includes('change_lines')) return null;
  return (
    <Button
      label={isTaken ? changeTakenOrder : open}
      look="quiet"
      glyph={Pencil}
      onPress={() =>
        isTaken ? navigation.navigate('ChangeTakenOrder', about) : navigation.navigate('ChangeLines', about)
      }
      {...looks}
    />
  );
}
