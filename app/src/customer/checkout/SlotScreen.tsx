import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useBasket } from '../basket/basket';
import { SlotPicker } from './SlotPicker';
import { WithBasket, type PricedBasket } from './WithBasket';

export function SlotChoice({ shop, lines, today }: PricedBasket): ReactNode {
  const say = useText(checkoutText);
  const navigation = useNavigation();
  const soldOut = lines.filter(({ item }) => item.soldOutOn === today).map(({ item }) => item.label);
  return (
    <Screen title={say.slotTitle}>
      {soldOut.length > 0 && <Notice tone="warn" text={say.soldOutToday(soldOut.join(', '))} />}
      <SlotPicker
        shopId={shop.id}
        excludedDate={soldOut.length > 0 ? today : undefined}
        value={useBasket().slot}
        onChange={(slot) => {
          useBasket.setState({ slot });
          navigation.navigate('Checkout');
        }}
      />
    </Screen>
  );
}

export const SlotScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).slotTitle} screen={SlotChoice} />
);
