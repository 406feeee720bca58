import { itemsOf, type Item } from '@butcher/core/rules/items';
import { useMemo } from 'react';
import { useCatalog } from '../catalog/use-catalog';

interface Items {
  /** Undefined until the catalog has been read. */
  items: Item[] | undefined;
  today: string | undefined;
  isLoading: boolean;
}

/** All that staff may sell, hidden items included. */
export function useItems(shopId: string): Items {
  const { data, isLoading } = useCatalog(shopId);
  return { items: useMemo(() => data && itemsOf(data), [data]), today: data?.today, isLoading };
}
