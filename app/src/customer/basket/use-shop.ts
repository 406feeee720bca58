import type { Shop } from '@butcher/core/contract/shops';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { useEffect, useMemo } from 'react';
import { useRead } from '../../api/hooks';
import { shownData, type Reading } from '../../ui/states';
import { useBasket } from './basket';
import { followCatalog, isOutdated } from './selection';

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
  const items = reading.isStale ? undefined : page?.items;
  const lags = useBasket(
    ({ shop, lines }) =>
      items !== undefined &&
      shop?.id === page?.shop.id &&
      (isOutdated(lines, items) || lines.some(({ terms }) => !terms)),
  );
  useEffect(() => {
    if (lags && items) useBasket.setState((basket) => followCatalog(basket, items));
  }, [lags, items]);
  return { page, reading };
}
