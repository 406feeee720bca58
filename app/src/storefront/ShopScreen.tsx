import { catalogText } from '@butcher/core/locales/catalog';
import { storefrontText } from '@butcher/core/locales/storefront';
import { SECTIONS, type Section } from '@butcher/core/rules/catalog';
import { LIMITS } from '@butcher/core/rules/limits';
import { estimateOf } from '@butcher/core/rules/pricing';
import { matcherFor } from '@butcher/core/rules/search';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { priceBasket, setQuantity, useBasket } from '../basket/basket';
import { useShop, type ShopPage } from '../basket/use-shop';
import { WithdrawnNotice } from '../basket/WithdrawnNotice';
import type { Item } from '../catalog/items';
import { useFormats, useText } from '../device/language';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/confirm';
import { Stack } from '../ui/layout';
import { PendingScreen, Screen, SCREEN_LIST } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Segments } from '../ui/Segments';
import { Empty } from '../ui/states';
import { showToast } from '../ui/toasts';
import { AboutShop } from './AboutShop';
import { ItemRow } from './ItemRow';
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
  const { sections } = useText(catalogText);
  const [query, setQuery] = useState('');
  const [section, setSection] = useState<Section>(
    () => SECTIONS.find((each) => items.some((item) => item.section === each)) ?? 'everyday',
  );
  const [clash, setClash] = useState<{ otherShop: string; add: () => void } | null>(null);
  const hasBasket = useBasket((basket) => basket.shop?.id === shop.id && basket.lines.length > 0);

  const isSearching = query.trim() !== '';
  const shown = useMemo(() => {
    const matches = matcherFor(query);
    return items.filter((item) =>
      isSearching ? matches(`${item.label} ${item.description ?? ''}`) : item.section === section,
    );
  }, [items, query, isSearching, section]);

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
      actions={<AboutShop shop={shop} />}
      scrolls={false}
      footer={hasBasket && <BasketBar items={items} />}
    >
      <FlatList
        {...SCREEN_LIST}
        data={shown}
        renderItem={({ item }) => <ItemRow item={item} today={today} onChange={onChange} />}
        ListHeaderComponent={
          <Stack>
            <ShopHeader shop={shop} today={today} />
            <WithdrawnNotice />
            <SearchField label={say.search} value={query} onChangeText={setQuery} />
            {!isSearching && (
              <Segments
                label={say.sections}
                options={SECTIONS.map((value) => ({ value, label: sections[value] }))}
                value={section}
                onChange={setSection}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <Empty
            glyph={Search}
            title={isSearching ? say.nothingFound : say.emptySection}
            text={say.askInstead}
          />
        }
      />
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
