import { searchByCodeOrWords } from '@butcher/core/rules/entered-lines';
import type { SearchedItem } from '@butcher/core/rules/items';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { operationQuery } from '../../api/hooks';
import { useWorkplace } from '../../navigation/workplace';

/** The customer's search, and codes too. The counter's catalog has no descriptions, so the first letter fetches them. */
export function useItemSearch<Found extends SearchedItem & { id: string }>(
  items: readonly Found[] | undefined,
  query: string,
): Found[] {
  const products = useQuery({
    ...operationQuery('get_catalog', { shopId: useWorkplace().shopId }),
    enabled: query !== '',
    subscribed: useIsFocused(),
  }).data?.products;
  const search = useMemo(() => {
    const descriptions = new Map(products?.map(({ id, description }) => [id, description]));
    return searchByCodeOrWords(
      (items ?? []).map((item) => ({ ...item, description: descriptions.get(item.id) ?? item.description })),
    );
  }, [items, products]);
  return search(query);
}
