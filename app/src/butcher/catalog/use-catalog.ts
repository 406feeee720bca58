import type { OutputOf } from '@butcher/core/contract/operations';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { operationQuery, type OperationQuery } from '../../api/hooks';

/** Without the descriptions, which no list shows. It is kept, so that orders can be taken with no network. */
export const catalogQuery = (shopId: string): OperationQuery<OutputOf<'get_catalog'>> =>
  operationQuery('get_catalog', { shopId, brief: true }, { kept: true });

export function useCatalog(shopId: string): UseQueryResult<OutputOf<'get_catalog'>> {
  return useQuery({ ...catalogQuery(shopId), subscribed: useIsFocused() });
}
