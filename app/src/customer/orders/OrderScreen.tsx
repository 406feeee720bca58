import type { Moment } from '@butcher/core/contract/fields';
import type { Order, OrderAction } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { isCalledOff, isOpen } from '@butcher/core/rules/order-states';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useOrder } from '../../api/orders';
import { NotificationTip } from '../../common/notifications/NotificationTip';
import { OrderLines } from '../../common/order/OrderLines';
import { OrderLinks } from '../../common/order/OrderLinks';
import { ProposedChange } from '../../common/order/ProposedChange';
import { RequestCard } from '../../common/order/RequestCard';
import { CallButton, SoldBy } from '../../common/order/Seller';
import { Timeline } from '../../common/order/Timeline';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Rule, Stack } from '../../ui/layout';
import { PendingScreen, Screen } from '../../ui/Screen';
import { shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { IfMissingChoice } from '../checkout/IfMissingChoice';
import { AnswerChange } from './AnswerChange';
import { RenewHold, ChangeCard, AnswerSupplement } from './CardActions';
import { canOrderAgain, OrderAgain } from './OrderAgain';
import { PickupTicket } from './PickupTicket';
import { AnswerProposal, ProposalSlot, PayProposal } from './ProposalActions';
import { RefuseButton } from './RefuseButton';
import { Standing } from './Standing';

function OrderDetail({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { title } = useText(orderText);
  const { terms } = useText(checkoutText);
  const navigation = useNavigation();
  const [newSlot, setNewSlot] = useState<Moment | null>(null);
  const [ifMissing, setIfMissing] = useState(order.ifMissing);
  const can = (action: OrderAction): boolean => order.actions.includes(action);

  const change = can('answer_change') ? order.proposedChange : null;
  const mustCall = order.state === 'uncollected' && Boolean(order.shop.phone);
  const mainAction =
    (change !== null && <AnswerChange key={change.id} order={order} change={change} />) ||
    (can('accept_proposal') && <AnswerProposal order={order} />) ||
    (can('pay_order') && <PayProposal order={order} newSlot={newSlot} ifMissing={ifMissing} />) ||
    (can('renew_hold') && <RenewHold order={order} />) ||
    (can('approve_supplement') && <AnswerSupplement order={order} />) ||
    (mustCall && <CallButton phone={order.shop.phone} look="main" />) ||
    (canOrderAgain(order) && <OrderAgain orderId={order.id} />) ||
    (isCalledOff(order.state) && (
      <Button
        label={say.requestAgain}
        onPress={() => navigation.navigate('Request', { qrSlug: order.shop.qrSlug })}
      />
    ));

  const lines = <OrderLines order={order} side="customer" />;
  // The amounts come first when they are to be agreed to, or when there will be no pickup.
  const leadsWithLines =
    can('accept_proposal') ||
    can('approve_supplement') ||
    (can('pay_order') && !order.needsNewSlot) ||
    isCalledOff(order.state);

  return (
    <Screen
      title={title(order.number)}
      footer={mainAction}
      scrollsToTopOn={`${order.stage} ${order.version}`}
    >
      <Standing order={order} />
      {change && <ProposedChange order={order} lines={change.lines} side="customer" />}
      {can('pay_order') && <ProposalSlot order={order} value={newSlot} onChange={setNewSlot} />}
      {leadsWithLines && lines}
      <PickupTicket order={order} slot={newSlot && can('pay_order') ? newSlot : order.slotStart} />
      <OrderLinks order={order} side="customer" />
      {!leadsWithLines && lines}
      {can('pay_order') && <IfMissingChoice value={ifMissing} onChange={setIfMissing} />}
      {can('pay_order') && <Text variant="detail">{terms}</Text>}
      <RequestCard order={order} />
      {isOpen(order.state) && <NotificationTip />}
      {can('edit_order') && (
        <Button
          label={say.edit}
          look="outline"
          glyph={Pencil}
          writes
          onPress={() => navigation.navigate('EditOrder', { orderId: order.id })}
        />
      )}
      <ChangeCard order={order} />
      {!can('decline_proposal') && <RefuseButton order={order} action="cancel_order" />}
      <Timeline order={order} side="customer" />
      <Rule />
      <Stack gap="none">
        {!mustCall && <CallButton phone={order.shop.phone} />}
        <SoldBy seller={order.shop} />
      </Stack>
    </Screen>
  );
}

export function OrderScreen({ orderId }: ScreenProps<'Order'>): ReactNode {
  const { untitled } = useText(orderText);
  const reading = useOrder(orderId, 'customer');
  const order = shownData(reading);
  return order ? <OrderDetail order={order} /> : <PendingScreen title={untitled} reading={reading} />;
}
