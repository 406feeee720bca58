import { ApiError } from '@butcher/core/contract/errors';
import type { BasketLine, Offer } from '@butcher/core/contract/order-lines';
import { itemIdOf, measureOf, offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { parisDate } from '../platform/time/paris.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';

interface Items {
  shopId: string;
  itemIds: string[];
}

const selectItems = precompile(({ shopId, itemIds }: Items) => {
  const isWanted = sql<boolean>`id = any (${itemIds}) and shop_id = ${shopId} and visible`;
  return query.selectNoFrom([
    jsonArrayFrom(query.selectFrom('products').select(PRODUCT_COLUMNS).where(isWanted)).as('products'),
    jsonArrayFrom(query.selectFrom('boxes').select(BOX_COLUMNS).where(isWanted)).as('boxes'),
  ]);
});

/** Today's terms for those of the items that are still on sale. None may be sold out on the day of pickup. */
export async function readOffers(tx: Transaction, items: Items, pickup: Date): Promise<Offer[]> {
  const [{ products, boxes } = { products: [], boxes: [] }] = await tx.run(selectItems(items));
  const pickupDate = parisDate(pickup);
  const soldOut = [...products, ...boxes].filter((item) => item.soldOutOn === pickupDate);
  if (soldOut.length > 0) throw new ApiError('sold_out', { itemIds: soldOut.map((item) => item.id) });
  return [...products.map(offerOfProduct), ...boxes.map(offerOfBox)];
}

/** An item that is now counted another way is not the one that was chosen: 4 pieces are not 4 grams. */
export function offerFor({ itemId, measure }: BasketLine, offers: readonly Offer[]): Offer {
  const offer = offers.find((each) => itemIdOf(each) === itemId && measureOf(each) === measure);
  if (!offer) throw new ApiError('item_unavailable', { itemIds: [itemId] });
  return offer;
}

export function requireOnSale(itemIds: readonly string[], offers: readonly Offer[]): void {
  const withdrawn = itemIds.filter((itemId) => !offers.some((offer) => itemIdOf(offer) === itemId));
  if (withdrawn.length > 0) throw new ApiError('item_unavailable', { itemIds: withdrawn });
}
