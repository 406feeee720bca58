import type { ApiError, ErrorCode } from '@butcher/core/contract/errors';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { describeError } from '@butcher/core/locales/errors';
import { holdFor } from '@butcher/core/rules/pricing';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { call } from '../../api/call';
import { SoldBy } from '../../common/order/Seller';
import { useFormats, useLanguage, useText } from '../../device/language';
import { showNewOrder } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { Card, Rule } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { emptyBasket, renewDraft, useBasket } from '../basket/basket';
import { WithdrawnNotice } from '../basket/WithdrawnNotice';
import { HoldSummary } from './HoldSummary';
import { obstacleTo } from './obstacle';
import { PayButton } from './PayButton';
import { Pickup } from './Pickup';
import { SlotChoice } from './SlotScreen';
import { WithBasket, type PricedBasket } from './WithBasket';

const NEEDS_ANOTHER_SLOT: ErrorCode[] = ['slot_full', 'slot_unavailable', 'sold_out'];

function finish(orderId: string): void {
  showNewOrder(orderId);
  emptyBasket();
}

function Checkout(basket: PricedBasket): ReactNode {
  const { shop, lines, estimateCents, today } = basket;
  const say = useText(checkoutText);
  const format = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  const { draftId, slot } = useBasket();
  const [earlierOrderId, setEarlierOrderId] = useState<string>();
  if (!slot) return <SlotChoice {...basket} />;

  const obstacle = obstacleTo(basket);
  const chooseAnotherSlot = (): void => navigation.dispatch(StackActions.popTo('Slot'));
  const order = {
    draftId,
    shopId: shop.id,
    slotStart: slot.at,
    lines: lines.map(({ itemId, measure, quantity, note }) => ({ itemId, measure, quantity, note })),
  };

  function onRefused(error: ApiError): void {
    if (NEEDS_ANOTHER_SLOT.includes(error.code)) {
      showToast(describeError(error, language));
      chooseAnotherSlot();
      useBasket.setState({ slot: null });
    } else if (error.code === 'already_ordered') {
      // Now that the customer knows of the first order, paying again is a second one that they want.
      setEarlierOrderId(error.details.orderId);
      renewDraft();
    }
  }

  return (
    <Screen
      title={say.checkout}
      footer={
        <>
          <PayButton
            label={say.placeOrder}
            shopId={shop.id}
            kind="hold"
            amountCents={holdFor(estimateCents)}
            disabled={Boolean(obstacle)}
            pay={(payment) => call('create_order', { ...order, payment })}
            onPaid={({ id }) => finish(id)}
            onRefused={onRefused}
          />
          {earlierOrderId !== undefined && (
            <Button label={say.seeOrder} look="outline" onPress={() => finish(earlierOrderId)} />
          )}
        </>
      }
    >
      <WithdrawnNotice />
      <Failure error={obstacle} />
      <Card gap="none">
        <Pickup slot={slot} shop={shop} today={today} />
        <Button label={say.changeSlot} look="link" onPress={chooseAnotherSlot} />
      </Card>
      <Card gap="s">
        {lines.map(({ item, measure, quantity, estimateCents: cents }) => (
          <AmountRow
            key={item.id}
            label={`${item.label}, ${format.quantity(measure, quantity)}`}
            cents={cents}
          />
        ))}
        <Rule />
        <HoldSummary estimateCents={estimateCents} />
      </Card>
      <Text variant="detail">{say.terms}</Text>
      <SoldBy seller={shop} />
    </Screen>
  );
}

export const CheckoutScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).checkout} screen={Checkout} />
);
