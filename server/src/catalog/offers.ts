import type { Box, ChoiceGroup, Product } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import type { BasketLine, Offer, OrderLine } from '@butcher/core/contract/order-lines';
import { whyUnavailable } from '@butcher/core/rules/availability';
import { chosenAmong } from '@butcher/core/rules/choices';
import { itemIdOf, measureOf, offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { seasonOf, type Season } from '@butcher/core/rules/special-days';
import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { parisDate, parisMoment } from '../platform/time/paris.ts';
import { occasionOf, OCCASION_COLUMNS } from '../slots/occasions.ts';
import { stocksOn } from '../slots/quantities.ts';
import { specialDaysWith } from '../slots/schedule.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';

interface Items {
  shopId: string;
  itemIds: string[];
}

const HAS_NAMESAKE = sql<boolean>`family is not null and (
  select count(*) > 1 from products namesake where namesake.shop_id = products.shop_id and namesake.name = products.name
)`.as('hasNamesake');

const selectItems = precompile(({ shopId, itemIds }: Items) => {
  const isWanted = sql<boolean>`id = any (${itemIds}) and shop_id = ${shopId}`;
  return query
    .selectFrom('shops')
    .select([
      jsonArrayFrom(
        query
          .selectFrom('products')
          .select([...PRODUCT_COLUMNS, HAS_NAMESAKE])
          .where(isWanted),
      ).as('products'),
      jsonArrayFrom(query.selectFrom('boxes').select(BOX_COLUMNS).where(isWanted)).as('boxes'),
      specialDaysWith(...OCCASION_COLUMNS, 'limits'),
      'dailyLimits',
    ])
    .where('id', '=', shopId);
});

type OnSale = Offer & { choiceGroups?: ChoiceGroup[] };

function requireAvailable(items: readonly ((Product | Box) & Season)[], pickup: Date, now: Date): void {
  const slot = parisMoment(pickup);
  const refused = items.filter((item) => whyUnavailable(item, slot, now));
  const soldOut = refused.filter((item) => whyUnavailable(item, slot, now) === 'sold_out');
  if (soldOut.length > 0) throw new ApiError('sold_out', { itemIds: soldOut.map(({ id }) => id) });
  if (refused.length > 0) throw new ApiError('item_not_that_day', { itemIds: refused.map(({ id }) => id) });
}

async function readItems(
  tx: Transaction,
  items: Items,
): Promise<InferResult<ReturnType<typeof selectItems>>[number]> {
  const [shop] = await tx.run(selectItems(items));
  if (!shop) throw new ApiError('shop_unavailable');
  return shop;
}

const offerOf = (item: Product | Box): OnSale =>
  'contents' in item ? offerOfBox(item) : { ...offerOfProduct(item), choiceGroups: item.choices };

/**
 * Today's terms for those of the items that are still on sale. Each must be one that can be had at the pickup.
 * Also says whether any has a limited quantity on that day.
 */
export async function readOffers(
  tx: Transaction,
  items: Items,
  pickup: Date,
  now: Date,
): Promise<{ offers: OnSale[]; isLimited: boolean }> {
  const { products, boxes, specialDays: special, dailyLimits: daily } = await readItems(tx, items);
  const occasions = special.map(occasionOf);
  const onSale = [...products, ...boxes].filter(({ visible }) => visible);
  requireAvailable(
    onSale.map((item) => ({ ...item, ...seasonOf(item.id, occasions) })),
    pickup,
    now,
  );
  const stocks = stocksOn([parisDate(pickup)], { daily, special, taken: [] });
  return {
    offers: onSale.map(offerOf),
    isLimited: stocks.some(({ itemId }) => items.itemIds.includes(itemId)),
  };
}

/** Staff may sell what is hidden or sold out, on any day. */
export async function readOffersForStaff(tx: Transaction, items: Items): Promise<OnSale[]> {
  const { products, boxes } = await readItems(tx, items);
  return [...products, ...boxes].map(offerOf);
}

/** A line that an order already has still offers its own options, whatever the product now does. */
const ownChoicesOf = ({ choices = [] }: Partial<OrderLine>): ChoiceGroup[] =>
  choices.map((option) => ({ options: [option] }));

/**
 * The first of the offers for this line, with its options. An item that is now counted another way is not
 * the one that was chosen, since 4 pieces are not 4 grams. Nor is one that has lost a chosen option.
 */
export function offerFor(
  { itemId, measure, choices: wanted = [] }: BasketLine,
  offers: readonly OnSale[],
): Offer & Pick<OrderLine, 'choices'> {
  const matching = offers
    .filter((each) => itemIdOf(each) === itemId && measureOf(each) === measure)
    .map(({ choiceGroups, ...offer }) => ({
      offer,
      choices: chosenAmong(choiceGroups ?? ownChoicesOf(offer), wanted),
    }));
  const offer = matching[0]?.offer;
  const choices = matching.find((each) => each.choices)?.choices;
  if (!offer || !choices) throw new ApiError('item_unavailable', { itemIds: [itemId] });
  return { ...offer, choices };
}

export function requireOnSale(itemIds: readonly string[], offers: readonly Offer[]): void {
  const withdrawn = itemIds.filter((itemId) => !offers.some((offer) => itemIdOf(offer) === itemId));
  if (withdrawn.length > 0) throw new ApiError('item_unavailable', { itemIds: withdrawn });
}
