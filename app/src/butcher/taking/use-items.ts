import type { OutputOf } from '@butcher/core/contract/operations';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { operationQuery } from '../../api/hooks';

/** Under a key of its own, since the catalog's screens read the same answer without keeping it. */
export function keptCatalog(shopId: string): UseQueryOptions<OutputOf<'get_catalog'>> {
  const { queryKey, ...query } = operationQuery('get_catalog', { shopId }, { kept: true });
  return { ...query, queryKey: [...queryKey, 'kept'] };
}

interface Items {
  /** Undefined until the catalog has been read. */
  items: Item[] | undefined;
  today: string | undefined;
  isLoading: boolean;
}

/** All that staff may sell, hidden items included. */
export function useItems(shopId: string): Items {
  const { data, isLoading } = useQuery({ ...keptCatalog(shopId), subscribed: useIsFocused() });
  return { items: useMemo(() => data && itemsOf(data), [data]), today: data?.today, isLoading };
}
