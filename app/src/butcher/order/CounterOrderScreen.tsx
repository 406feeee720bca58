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
import { AwaitedConsent } from './AwaitedConsent';
import { Handover } from './Handover';
import { BackToBoard } from './MovingOn';
import { OrderFrame } from './OrderFrame';
import { TillPreparation } from './TillPreparation';
import { UnreadOrder } from './UnreadOrder';
import { useAmountAsEntered } from './use-amount-as-entered';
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
  return <BackToBoard />;
}

function CurrentStep({ stored, isArriving }: { stored: Order; isArriving: boolean }): ReactNode {
  const order = useAmountAsEntered({ ...stored, seen: stored.seen || isArriving });
  const { actions, payment, proposedChange, state } = order;
  // The device's copy may be older than the order, so only what is read after arriving counts.
  const [sawItPrepared, setSawItPrepared] = useState(false);
  if (!sawItPrepared && !isArriving && state !== 'ready' && state !== 'uncollected') setSawItPrepared(true);

  if (proposedChange && actions.includes('answer_change'))
    return <AwaitedConsent key={proposedChange.id} order={order} change={proposedChange} />;
  if (actions.includes('finalize_order'))
    return payment.method === 'till' ? <TillPreparation order={order} /> : <Weighing order={order} />;
  if (actions.includes('collect_order')) return <Handover order={order} isJustPrepared={sawItPrepared} />;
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
  return <CurrentStep stored={order} isArriving={isIdle || isPending} />;
}
