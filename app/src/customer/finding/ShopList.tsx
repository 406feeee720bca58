import type { ShopListing } from '@butcher/core/contract/shops';
import { shopsText } from '@butcher/core/locales/customer/shops';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { PagedList } from '../../ui/PagedList';
import { Empty } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { useOrigin } from './origin';
import { ShopCard } from './ShopCard';
import { shopsIn, type ShopListReading, type ShopPages } from './use-shop-list';

export function ShopList({ reading }: { reading: ShopListReading }): ReactNode {
  const say = useText(shopsText);
  const { unknownPlace } = useOrigin();
  const today = reading.data?.pages[0]?.today ?? '';

  function section(title: string, shops: ShopListing[]): ReactElement[] {
    const cards = shops.map((shop) => <ShopCard key={shop.id} shop={shop} today={today} />);
    return cards.length > 0 ? [<Heading key={title}>{title}</Heading>, ...cards] : [];
  }

  function rowsOf(pages: ShopPages): ReactElement[] {
    const { usual, others } = shopsIn(pages);
    const rows = [
      ...section(say.usual, usual),
      ...section(others[0]?.distanceMeters === null ? say.byName : say.nearest, others),
    ];
    if (unknownPlace === null || rows.length === 0) return rows;
    return [<Notice key="unknown" tone="warn" text={say.unknownPlace(unknownPlace)} />, ...rows];
  }

  return (
    <PagedList
      reading={reading}
      rowsOf={rowsOf}
      empty={<Empty glyph={Store} title={say.empty} text={say.emptyHelp} />}
    />
  );
}
