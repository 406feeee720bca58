import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useOrder, useOrderWrite } from '../../api/orders';
import { OrderLines } from '../../common/order/OrderLines';
import { useIsInFront } from '../../device/in-front';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { shownData } from '../../ui/states';
import { ActionButton } from './ActionButton';
import { Handover } from './Handover';
import { OrderFrame } from './OrderFrame';
import { UnreadOrder } from './UnreadOrder';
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

function CurrentStep({ order }: { order: Order }): ReactNode {
  // Whoever opens one of today's ready orders has its customer in front of them. Whoever marks it ready has not.
  const [isPickup] = useState(
    order.state === 'ready' && order.slotStart.date === order.today && order.unreadMessages === 0,
  );
  if (order.actions.includes('finalize_order')) return <Weighing order={order} />;
  if (order.actions.includes('collect_order')) return <Handover order={order} startsFocused={isPickup} />;
  return (
    <OrderFrame order={order} footer={<NextStep order={order} />}>
      <OrderLines order={order} side="shop" />
    </OrderFrame>
  );
}

export function CounterOrderScreen({ orderId }: ScreenProps<'CounterOrder'>): ReactNode {
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  const isInFront = useIsInFront();
  const { mutate: markSeen, isIdle, isPending } = useOrderWrite('mark_seen', 'shop');
  // Only on coming to the order: news that reaches a screen left open must still ring.
  useFocusEffect(
    useCallback(() => {
      if (isInFront) markSeen({ orderId });
    }, [isInFront, markSeen, orderId]),
  );

  if (!order) return <UnreadOrder orderId={orderId} reading={reading} />;
  return <CurrentStep order={{ ...order, seen: order.seen || isIdle || isPending }} />;
}
