import type { Shop } from '@butcher/core/contract/shops';
import { useEffect, useMemo } from 'react';
import { useRead } from '../../api/hooks';
import { itemsOf, type Item } from '../../common/catalog/items';
import { shownData, type Reading } from '../../ui/states';
import { removeWithdrawn } from './basket';

export interface ShopPage {
  today: string;
  shop: Shop;
  items: Item[];
}

/** Reads a shop's catalog, and takes out of the basket whatever is no longer in it. */
export function useShop(qrSlug: string): { page: ShopPage | undefined; reading: Reading<unknown> } {
  const reading = useRead('get_shop', { qrSlug }, { kept: true });
  const data = shownData(reading);
  const page = useMemo(() => data && { today: data.today, shop: data.shop, items: itemsOf(data) }, [data]);
  // A catalog kept from another day may lack what has been added since.
  const { isStale } = reading;
  useEffect(() => {
    if (page && !isStale) removeWithdrawn(page.shop.id, page.items);
  }, [page, isStale]);
  return { page, reading };
}
