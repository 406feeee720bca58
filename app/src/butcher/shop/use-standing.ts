import type { ShopStanding } from '@butcher/core/contract/shop-settings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../api/hooks';
import { useWorkplace } from '../../navigation/workplace';

/** Slots open and close with the clock, which no event announces. */
export const useStanding = (): UseQueryResult<ShopStanding> =>
  useRead('get_shop_standing', { shopId: useWorkplace().shopId }, { kept: true, rereadEveryMs: 300_000 });
