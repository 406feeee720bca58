import type { OutputOf } from '@butcher/core/contract/operations';
import type { ShopListing } from '@butcher/core/contract/shops';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '../../api/call';
import { followDevice, SHOP_LIST_KEY, useOrigin } from './origin';

export type ShopPages = OutputOf<'list_shops'>[];
export type ShopListReading = UseInfiniteQueryResult<{ pages: ShopPages }>;

/** The shops around the origin. They are read at once, and again when the device gives its position. */
export function useShopList(): ShopListReading {
  const isFocused = useIsFocused();
  // Behind a shop that a QR code opened, the list must not prompt for a location.
  const [wasShown, setWasShown] = useState(false);
  if (isFocused && !wasShown) setWasShown(true);
  useEffect(() => (wasShown ? followDevice() : undefined), [wasShown]);

  return useInfiniteQuery({
    queryKey: SHOP_LIST_KEY,
    queryFn: async ({ pageParam: page }) => {
      await useOrigin.restored;
      return call('list_shops', { near: useOrigin.getState().position ?? undefined, page });
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextPage }) => nextPage,
    meta: { kept: true },
    subscribed: isFocused,
  });
}

/** Each shop once: a usual one is in the pages too, and a newly approved one shifts them. */
export function shopsIn(pages: ShopPages): { usual: ShopListing[]; others: ShopListing[] } {
  const usual = pages[0]?.usualShops ?? [];
  const others = new Map(pages.flatMap(({ shops }) => shops.map((shop) => [shop.id, shop])));
  for (const { id } of usual) others.delete(id);
  return { usual, others: [...others.values()] };
}
