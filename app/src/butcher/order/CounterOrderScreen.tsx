import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/counter';
import { orderText } from '@butcher/core/locales/order';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useOrder, useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { OrderLines } from '../../order-parts/OrderLines';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PendingScreen } from '../../ui/Screen';
import { shownData } from '../../ui/states';
import { ActionButton } from './ActionButton';
import { Handover } from './Handover';
import { OrderFrame } from './OrderFrame';
import { Weighing } from './Weighing';

function NextStep({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const navigation = useNavigation();
  if (order.actions.includes('mark_ready'))
    return <ActionButton order={order} action="mark_ready" label={say.markReady} />;
  if (order.actions.includes('send_proposal')) {
    return (
      <Button
        label={order.lines.length > 0 ? say.revise : say.compose}
        writes
        onPress={() => navigation.navigate('Proposal', { orderId: order.id })}
      />
    );
  }
  if (order.paymentInProgress) return <Notice tone="warn" text={say.waitingForBank} />;
  return (
    <Button
      label={say.backToBoard}
      onPress={() => navigation.navigate('Counter', { screen: 'Board' }, { pop: true })}
    />
  );
}

export function CounterOrderScreen({ orderId }: ScreenProps<'CounterOrder'>): ReactNode {
  const { untitled } = useText(orderText);
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  const { mutate: markSeen } = useOrderWrite('mark_seen', 'shop');
  const isUnseen = order?.seen === false;
  useEffect(() => {
    if (isUnseen) markSeen({ orderId });
  }, [isUnseen, markSeen, orderId]);

  if (!order) return <PendingScreen title={untitled} reading={reading} />;
  if (order.actions.includes('finalize_order')) return <Weighing order={order} />;
  if (order.actions.includes('collect_order')) return <Handover order={order} />;
  return (
    <OrderFrame order={order} footer={<NextStep order={order} />}>
      <OrderLines order={order} />
    </OrderFrame>
  );
}
