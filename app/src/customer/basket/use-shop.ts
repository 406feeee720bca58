import type { Shop } from '@butcher/core/contract/shops';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { useEffect, useMemo } from 'react';
import { useRead } from '../../api/hooks';
import { shownData, type Reading } from '../../ui/states';
import { useBasket } from './basket';
import { followCatalog } from './selection';

export interface ShopPage {
  today: string;
  shop: Shop;
  families: string[];
  items: Item[];
}

/** Reads a shop's catalog, and keeps its basket on that catalog's terms. */
export function useShop(qrSlug: string): { page: ShopPage | undefined; reading: Reading<unknown> } {
  const reading = useRead('get_shop', { qrSlug }, { kept: true });
  const data = shownData(reading);
  const page = useMemo(() => data && { ...data, items: itemsOf(data) }, [data]);
  // A catalog kept from another day may lack what has been added since.
  const { isStale } = reading;
  useEffect(() => {
    const basket = useBasket.getState();
    if (page && !isStale && basket.shop?.id === page.shop.id)
      useBasket.setState(followCatalog(basket, page.items));
  }, [page, isStale]);
  return { page, reading };
}
