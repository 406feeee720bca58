import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Ruled } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { amendLine, useBasket } from '../basket/basket';
import { BasketNews } from '../basket/BasketNews';
import { ChosenLineEditor } from './ChosenLineEditor';
import { obstaclesTo } from './obstacles';
import { Obstacles } from './review';
import { WithBasket, type PricedBasket } from './WithBasket';

function Basket(basket: PricedBasket): ReactNode {
  const { shop, lines, estimateCents, today } = basket;
  const say = useText(checkoutText);
  const navigation = useNavigation();
  const { changes } = useBasket();
  const obstacles = obstaclesTo({ slot: null, wanted: lines.map(({ item }) => item), estimateCents }, basket);
  return (
    <Screen
      title={say.basket}
      footer={
        <>
          <AmountRow label={say.estimate} cents={estimateCents} isTotal />
          <Obstacles obstacles={obstacles} />
          <Button
            label={say.chooseSlot}
            writes
            disabled={obstacles.length > 0}
            onPress={() => navigation.navigate('Slot')}
          />
        </>
      }
    >
      <BasketNews />
      <Card>
        <Ruled>
          <Heading>{shop.name}</Heading>
          {lines.map((line) => (
            <ChosenLineEditor
              key={line.id}
              line={line}
              changes={changes}
              today={today}
              onChange={(wish) => amendLine(line.id, wish)}
            />
          ))}
          <Button
            label={say.addItems}
            look="link"
            glyph={Plus}
            onPress={() => navigation.navigate('Shop', { qrSlug: shop.qrSlug }, { pop: true })}
          />
        </Ruled>
      </Card>
      {lines.some(({ item }) => item.pricingMode === 'weight') && <Notice text={say.weighedItems} />}
    </Screen>
  );
}

export const BasketScreen = (): ReactNode => (
  <WithBasket title={useText(checkoutText).basket} screen={Basket} />
);
