import type { FirstPageTap } from '@butcher/core/first-page/handover';
import { describeStanding } from '@butcher/core/locales/customer/shop-standing';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { SHOP_PANES } from '@butcher/core/look/shopfront';
import type { Section } from '@butcher/core/rules/catalog';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { PendingScreen, Screen } from '../../ui/Screen';
import { amendLine, useBasket } from '../basket/basket';
import { BasketNews } from '../basket/BasketNews';
import { findLine, priceSelection } from '../basket/selection';
import { useShop, type ShopPage } from '../basket/use-shop';
import { AboutShop } from './AboutShop';
import { FamiliesPane, FamiliesSheet } from './Families';
import { useFirstPageVisit } from './first-page';
import { ItemSheet } from './ItemSheet';
import { LineQuantitySheet } from './LineQuantitySheet';
import { Shelves } from './Shelves';
import { BasketButton, BasketPane } from './ShopBasket';
import { Shopfront } from './Shopfront';
import { ShopHeader } from './ShopHeader';
import { useAdding, type Addition } from './use-adding';
import { useBrowsing } from './use-browsing';

function Storefront({ page }: { page: ShopPage }): ReactNode {
  const { shop, items, families, today } = page;
  const say = useText(storefrontText);
  const { width } = useWindowDimensions();
  const hasPanes = width >= SHOP_PANES.fromWidth;
  const isGrid = width >= SHOP_PANES.gridFromWidth;
  const hasFamilies = families.length > 0;
  const hasBasket = useBasket((basket) => basket.shop?.id === shop.id && basket.lines.length > 0);
  const browsing = useBrowsing(page, isGrid ? 2 : 1);
  const { add, question } = useAdding(shop);
  const [sheet, setSheet] = useState<'about' | 'families' | null>(null);
  const [opened, setOpened] = useState<{ itemId: string; lineId?: string } | null>(null);
  const open = useCallback((itemId: string, lineId?: string) => setOpened({ itemId, lineId }), []);
  const openedItem = opened && items.find(({ id }) => id === opened.itemId);
  // Turning the device rebuilds the rows, so none of them holds a sheet.
  const [quantityLineId, setQuantityLineId] = useState<string | null>(null);

  const navigation = useNavigation();
  const { canOrder, warning } = describeStanding(shop, today, useLanguage());
  const request = (): void => navigation.navigate('Request', { qrSlug: shop.qrSlug });
  const answers: Record<FirstPageTap, (value: string) => void> = {
    back: () => navigation.goBack(),
    request,
    about: () => setSheet('about'),
    families: () => setSheet('families'),
    section: (section) => browsing.showSection(section as Section),
    shelf: (key) => browsing.shelves.filter((shelf) => shelf.key === key).forEach(browsing.showShelf),
    item: open,
    basket: () => navigation.navigate('Basket'),
  };
  useFirstPageVisit(shop.id, browsing.list.props.ref, ({ wishes, query, tap }) => {
    const lines = priceSelection(useBasket.getState().lines, items);
    const additions: Addition[] = [];
    for (const { itemId, choices, quantity } of wishes) {
      const line = findLine(lines, itemId, choices);
      const item = items.find(({ id }) => id === itemId);
      if (line) amendLine(line.id, { quantity });
      else if (item && quantity > 0) additions.push({ item, choices, quantity });
    }
    if (additions.length > 0) add(...additions);
    if (query !== '') browsing.search(query);
    if (tap) answers[tap.kind](tap.value);
  });

  return (
    <Screen
      title={shop.name}
      actions={<IconButton label={say.about} glyph={Info} onPress={() => setSheet('about')} />}
      sign={(header) => <Shopfront shop={shop}>{header}</Shopfront>}
      scrolls={false}
      wide={isGrid}
      footer={hasBasket && !hasPanes && <BasketButton items={items} />}
    >
      <Row fill gap="none" style={{ alignItems: 'stretch' }}>
        {hasPanes && hasFamilies && <FamiliesPane browsing={browsing} />}
        <Shelves
          browsing={browsing}
          today={today}
          canOrder={canOrder}
          onAdd={add}
          onOpen={open}
          onChooseQuantity={setQuantityLineId}
          onRequest={canOrder ? request : undefined}
          onBrowse={hasFamilies && !hasPanes ? () => setSheet('families') : undefined}
        >
          <ShopHeader shop={shop} today={today} />
          <BasketNews />
        </Shelves>
        {hasPanes && <BasketPane items={items} onOpen={open} />}
      </Row>
      {sheet === 'about' && <AboutShop shop={shop} onClose={() => setSheet(null)} />}
      {sheet === 'families' && <FamiliesSheet browsing={browsing} onClose={() => setSheet(null)} />}
      {openedItem && (
        <ItemSheet
          item={openedItem}
          lineId={opened.lineId}
          today={today}
          refusal={canOrder ? null : warning}
          onAdd={add}
          onClose={() => setOpened(null)}
        />
      )}
      {quantityLineId !== null && (
        <LineQuantitySheet lineId={quantityLineId} items={items} onClose={() => setQuantityLineId(null)} />
      )}
      {question}
    </Screen>
  );
}

export function ShopScreen({ qrSlug }: ScreenProps<'Shop'>): ReactNode {
  const say = useText(storefrontText);
  const { page, reading } = useShop(qrSlug);
  return page ? <Storefront page={page} /> : <PendingScreen title={say.title} reading={reading} />;
}
