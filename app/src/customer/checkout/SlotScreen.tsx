import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Screen } from '../../ui/Screen';
import { useBasket } from '../basket/basket';
import { countedLineOf } from '../basket/selection';
import { SlotPicker } from './SlotPicker';
import { WithBasket, type PricedBasket } from './WithBasket';

export function SlotChoice({ shop, lines }: PricedBasket): ReactNode {
  const say = useText(checkoutText);
  const navigation = useNavigation();
  const items = [...new Set(lines.map(({ item }) => item))];
  return (
    <Screen title={say.slotTitle}>
      <SlotPicker
        shopId={shop.id}
        contents={{ intent: { wanted: items, lines: lines.map(countedLineOf) }, items }}
        value={useBasket().slot}
        onChange={(slot) => {
          useBasket.setState({ slot });
          if (slot) navigation.navigate('Checkout');
        }}
      />
    </Screen>
  );
}

export const SlotScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).slotTitle} screen={SlotChoice} />
);
