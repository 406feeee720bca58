import type { ApiError, ErrorCode } from '@butcher/core/contract/errors';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { describeError } from '@butcher/core/locales/errors';
import { holdFor } from '@butcher/core/rules/pricing';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AllergenLine } from '../../common/catalog/OfferDetails';
import { SoldBy } from '../../common/order/Seller';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Rule, Stack } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { emptyBasket, useBasket } from '../basket/basket';
import { BasketNews } from '../basket/BasketNews';
import { countedLineOf, basketLineOf } from '../basket/selection';
import { LineWishes } from './ChosenLineEditor';
import { HoldSummary } from './HoldSummary';
import { IfMissingChoice } from './IfMissingChoice';
import { PayButton } from './PayButton';
import { Pickup } from './Pickup';
import { useReview } from './review';
import { useSentBasket } from './sent-basket';
import { sendDraft } from './sent-drafts';
import { showNewOrder } from './show-new-order';
import { SlotChoice } from './SlotScreen';
import { WithBasket, type PricedBasket } from './WithBasket';

const NEEDS_ANOTHER_SLOT: ErrorCode[] = ['slot_full', 'slot_unavailable', 'sold_out', 'item_not_that_day'];

function Checkout(basket: PricedBasket): ReactNode {
  const { shop, lines, estimateCents, today } = basket;
  const say = useText(checkoutText);
  const format = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  const { draftId, slot, ifMissing, ...selection } = useBasket();
  const intent = {
    slot,
    wanted: lines.map(({ item }) => item),
    lines: lines.map(countedLineOf),
    estimateCents,
  };
  const review = useReview(shop, intent, selection);
  const sent = useSentBasket();
  if (!slot) return <SlotChoice {...basket} />;

  const earlierPayment = sent?.shopId === shop.id ? sent.status : 'none';
  const chooseAnotherSlot = (): void => navigation.dispatch(StackActions.popTo('Slot'));
  const order = { draftId, shopId: shop.id, slotStart: slot.at, lines: lines.map(basketLineOf), ifMissing };

  function onRefused(error: ApiError): void {
    if (!NEEDS_ANOTHER_SLOT.includes(error.code)) return;
    showToast(describeError(error, language));
    chooseAnotherSlot();
    useBasket.setState({ slot: null });
  }

  return (
    <Screen
      title={say.checkout}
      footer={
        <PayButton
          key={draftId}
          label={say.placeOrder}
          shopId={shop.id}
          draftId={draftId}
          kind="hold"
          holdOn={review.holdOn}
          amountCents={holdFor(estimateCents)}
          review={review}
          awaitsBank={earlierPayment === 'pending'}
          disabled={earlierPayment !== 'none'}
          pay={(payment) => sendDraft('create_order', { ...order, isOfAge: review.age.isOfAge, payment })}
          onPaid={({ id }) => {
            showNewOrder(id);
            emptyBasket();
          }}
          onRefused={onRefused}
        />
      }
    >
      <BasketNews />
      <Card gap="none" style={{ paddingBottom: space.xs }}>
        <Pickup slot={slot} shop={shop} today={today} />
        <Button label={say.changeSlot} look="link" onPress={chooseAnotherSlot} />
      </Card>
      <Card gap="s">
        {lines.map((line) => (
          <Stack key={line.id} gap="none">
            <AmountRow
              label={`${line.label}, ${format.quantity(line.measure, line.quantity)}`}
              cents={line.estimateCents}
            />
            <LineWishes {...line} />
            <AllergenLine allergens={line.item.allergens} />
          </Stack>
        ))}
        <Rule />
        <HoldSummary estimateCents={estimateCents} holdOn={review.holdOn} />
      </Card>
      <IfMissingChoice value={ifMissing} onChange={(answer) => useBasket.setState({ ifMissing: answer })} />
      <Text variant="detail">{say.terms}</Text>
      <SoldBy seller={shop} />
    </Screen>
  );
}

export const CheckoutScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).checkout} screen={Checkout} />
);
