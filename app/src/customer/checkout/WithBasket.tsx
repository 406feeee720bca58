import { basicText } from '@butcher/core/locales/common/basics';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { estimateOf } from '@butcher/core/rules/pricing';
import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ComponentType, ReactNode } from 'react';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useBasket } from '../basket/basket';
import { BasketNews } from '../basket/BasketNews';
import { priceSelection, type PricedLine } from '../basket/selection';
import { useShop, type ShopPage } from '../basket/use-shop';

export interface PricedBasket extends ShopPage {
  lines: PricedLine[];
  estimateCents: number;
}

interface WithBasketProps {
  title: string;
  screen: ComponentType<PricedBasket>;
}

function EmptyBasket(): ReactNode {
  const say = useText(checkoutText);
  const { seeShops } = useText(basicText);
  const navigation = useNavigation();
  const { shop } = useBasket();
  return (
    <Screen title={say.basket}>
      <BasketNews />
      <Empty glyph={ShoppingBasket} title={say.emptyBasket}>
        {shop ? (
          <Button
            label={say.addItems}
            onPress={() => navigation.navigate('Shop', { qrSlug: shop.qrSlug }, { pop: true })}
          />
        ) : (
          <Button label={seeShops} onPress={() => goHome('Customer')} />
        )}
      </Empty>
    </Screen>
  );
}

function Priced({ qrSlug, title, screen: Content }: WithBasketProps & { qrSlug: string }): ReactNode {
  const basket = useBasket();
  const { page, reading } = useShop(qrSlug);
  if (!page) return <PendingScreen title={title} reading={reading} />;
  const lines = priceSelection(basket.lines, page.items);
  return <Content {...page} lines={lines} estimateCents={estimateOf(lines)} />;
}

/** Shows a screen with the basket at today's prices, or says why there is none. */
export function WithBasket(props: WithBasketProps): ReactNode {
  const { shop, lines } = useBasket();
  return shop && lines.length > 0 ? <Priced {...props} qrSlug={shop.qrSlug} /> : <EmptyBasket />;
}
