import { ApiError } from '@butcher/core/contract/errors';
import { refusalOfEstimate } from '@butcher/core/rules/pricing';
import type { PricedBasket } from './WithBasket';

/** What the server would refuse this basket for, said before any card is asked. */
export function obstacleTo({ shop, estimateCents }: PricedBasket): ApiError | undefined {
  const code = shop.takesOrders ? refusalOfEstimate(estimateCents) : 'shop_paused';
  return code && new ApiError(code);
}
