import { shopsText } from '@butcher/core/locales/shops';
import { useQuery } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useReadPages } from '../api/hooks';
import { useText } from '../device/language';
import { locateDevice } from '../device/location';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Empty } from '../ui/states';
import { ShopCard } from './ShopCard';

export function ShopsScreen(): ReactNode {
  const say = useText(shopsText);
  const { data: position } = useQuery({ queryKey: ['position'], queryFn: locateDevice, staleTime: 'static' });
  const reading = useReadPages('list_shops', { near: position ?? undefined }, ({ nextPage }) =>
    nextPage ? { page: nextPage } : null,
  );
  return (
    <Screen title={say.title} scrolls={false}>
      <PagedList
        reading={reading}
        rowsOf={(pages) =>
          pages.flatMap(({ shops, today }) =>
            shops.map((shop) => <ShopCard key={shop.id} shop={shop} today={today} />),
          )
        }
        empty={<Empty glyph={Store} title={say.empty} text={say.emptyHelp} />}
      />
    </Screen>
  );
}
