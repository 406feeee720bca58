import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { LIMITS } from '@butcher/core/rules/limits';
import { estimateOf } from '@butcher/core/rules/pricing';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useState, type ReactNode } from 'react';
import type { Item } from '../../common/catalog/items';
import { useFormats, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/confirm';
import { PendingScreen, Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toasts';
import { priceBasket, setQuantity, useBasket } from '../basket/basket';
import { useShop, type ShopPage } from '../basket/use-shop';
import { WithdrawnNotice } from '../basket/WithdrawnNotice';
import { AboutShop } from './AboutShop';
import { Shelves } from './Shelves';
import { Shopfront } from './Shopfront';
import { ShopHeader } from './ShopHeader';

function BasketBar({ items }: { items: Item[] }): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  const navigation = useNavigation();
  const lines = priceBasket(useBasket().lines, items);
  return (
    <Button
      label={say.seeBasket(lines.length, format.euros(estimateOf(lines)))}
      glyph={ShoppingBasket}
      onPress={() => navigation.navigate('Basket')}
    />
  );
}

function Storefront({ shop, items, today }: ShopPage): ReactNode {
  const say = useText(storefrontText);
  const [showsAbout, setShowsAbout] = useState(false);
  const [clash, setClash] = useState<{ otherShop: string; add: () => void } | null>(null);
  const hasBasket = useBasket((basket) => basket.shop?.id === shop.id && basket.lines.length > 0);

  const onChange = useCallback(
    (item: Item, quantity: number) => {
      const { shop: basketShop, lines } = useBasket.getState();
      const add = (): void => setQuantity(shop, item, quantity);
      if (basketShop && basketShop.id !== shop.id && lines.length > 0)
        setClash({ otherShop: basketShop.name, add });
      else if (lines.filter((line) => line.itemId !== item.id).length >= LIMITS.basketLines)
        showToast(say.basketFull(LIMITS.basketLines));
      else add();
    },
    [shop, say],
  );

  return (
    <Screen
      title={shop.name}
      actions={<IconButton label={say.about} glyph={Info} onPress={() => setShowsAbout(true)} />}
      sign={(header) => <Shopfront shop={shop}>{header}</Shopfront>}
      scrolls={false}
      footer={hasBasket && <BasketBar items={items} />}
    >
      <Shelves items={items} today={today} onChange={onChange}>
        <ShopHeader shop={shop} today={today} />
        <WithdrawnNotice />
      </Shelves>
      {showsAbout && <AboutShop shop={shop} onClose={() => setShowsAbout(false)} />}
      {clash && (
        <ConfirmSheet
          question={say.otherShop(clash.otherShop)}
          onConfirm={clash.add}
          onClose={() => setClash(null)}
        />
      )}
    </Screen>
  );
}

export function ShopScreen({ qrSlug }: ScreenProps<'Shop'>): ReactNode {
  const say = useText(storefrontText);
  const { page, reading } = useShop(qrSlug);
  return page ? <Storefront {...page} /> : <PendingScreen title={say.title} reading={reading} />;
}
