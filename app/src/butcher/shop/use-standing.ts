import type { ShopStanding } from '@butcher/core/contract/shop-settings';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { operationQuery } from '../../api/hooks';
import { useWorkplace } from '../../navigation/workplace';

/** Slots open and close with the clock, which no event announces. */
const REREAD_EVERY_MS = 300_000;

export const useStanding = (): UseQueryResult<ShopStanding> =>
  useQuery({
    ...operationQuery('get_shop_standing', { shopId: useWorkplace().shopId }, { kept: true }),
    subscribed: useIsFocused(),
    refetchInterval: REREAD_EVERY_MS,
  });
