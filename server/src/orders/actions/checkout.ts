import { ApiError } from '@butcher/core/contract/errors';
import { offerFor, readOffers } from '../../catalog/offers.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { requireShopTakingOrders } from '../../shops/storefront.ts';
import { priceLines } from '../model/lines.ts';
import { orderIdOf } from '../model/record.ts';
import { holdToCover, payByCard } from '../paying.ts';

export const createOrder: Handler<'create_order'> = (input, context) => {
  const { shopId } = input;
  const orderId = orderIdOf(context.caller.profileId, input);
  const slotStart = new Date(input.slotStart);

  return payByCard(context, orderId, input.payment, async (desk) => {
    if (desk.stored) throw new ApiError('already_ordered', { orderId });
    const [, offers] = await Promise.all([
      requireShopTakingOrders(desk.tx, shopId, context.gateway),
      readOffers(desk.tx, { shopId, itemIds: input.lines.map((line) => line.itemId) }, slotStart),
    ]);
    const lines = priceLines(input.lines.map((line) => ({ ...line, offer: offerFor(line, offers) })));
    return holdToCover(desk, shopId, slotStart, lines);
  });
};
