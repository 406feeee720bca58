import { isDeepStrictEqual } from 'node:util';
import type { Box, Product } from '@butcher/core/contract/catalog';
import { ApiError } from '@butcher/core/contract/errors';
import type { Stock } from '@butcher/core/contract/occasions';
import { familiesOf } from '@butcher/core/rules/families';
import { seasonOf } from '@butcher/core/rules/special-days';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { LRUCache } from 'lru-cache';
import { jsonTextFrom } from '../platform/db/json-text.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { EncodedJson } from '../platform/http/encoded-json.ts';
import type { Handler, PublicContext } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import {
  IS_APPROVED,
  OPENNESS_COLUMNS,
  SELLER_COLUMNS,
  STOREFRONT_COLUMNS,
  takesOrders,
} from '../shops/storefront.ts';
import { hoursOn, reopeningDate } from '../slots/calendar.ts';
import { announcementsOf, isInSight, occasionOf, OCCASION_COLUMNS } from '../slots/occasions.ts';
import { limitsFrom, stocksOn } from '../slots/quantities.ts';
import { specialDaysWith } from '../slots/schedule.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';

const selectShop = precompile(({ qrSlug, today }: { qrSlug: string; today: string }) =>
  query
    .selectFrom('shops')
    .select([
      ...new Set([...STOREFRONT_COLUMNS, ...SELLER_COLUMNS]),
      'hours',
      ...OPENNESS_COLUMNS,
      'catalogStamp',
    ])
    .select(
      sql<string[]>`array(
        select date::text from slot_closures where shop_id = shops.id and date >= ${today} order by date
      )`.as('closedDates'),
    )
    .select([specialDaysWith(...OCCASION_COLUMNS, 'ordering'), limitsFrom(today)])
    .where('qrSlug', '=', qrSlug)
    .where(IS_APPROVED),
);

const selectItems = precompile(({ id, outOfSeason }: { id: string; outOfSeason: string[] }) => {
  const isOnSale = sql<boolean>`shop_id = ${id} and visible and id <> all (${outOfSeason})`;
  const products = query.selectFrom('products').where(isOnSale);
  const boxes = query.selectFrom('boxes').where(isOnSale);
  return query
    .selectFrom('shops')
    .select([
      'catalogStamp',
      'familyOrder',
      jsonArrayFrom(products.select('family').distinct().where('family', 'is not', null)).as('families'),
      jsonTextFrom(products.select(PRODUCT_COLUMNS).orderBy('name'), PRODUCT_COLUMNS).as('products'),
      jsonTextFrom(boxes.select(BOX_COLUMNS).orderBy('name'), BOX_COLUMNS).as('boxes'),
    ])
    .where('id', '=', id)
    .where(IS_APPROVED);
});

interface Items {
  catalogStamp: string;
  outOfSeason: string[];
  families: string[];
  products: EncodedJson<Product[]>;
  boxes: EncodedJson<Box[]>;
}

/** Never stale: each request reads the shop's stamp, which any change to its items replaces as it commits. */
const itemsByShop = new LRUCache<string, Items>({
  maxSize: 16_000_000,
  sizeCalculation: ({ products, boxes }) => products.bytes.length + boxes.bytes.length,
});

async function itemsOf(
  { db }: PublicContext,
  id: string,
  catalogStamp: string,
  outOfSeason: string[],
): Promise<Items> {
  const known = itemsByShop.get(id);
  if (known?.catalogStamp === catalogStamp && isDeepStrictEqual(known.outOfSeason, outOfSeason)) return known;
  const [row] = await db.asUser(null).run(selectItems({ id, outOfSeason }));
  if (!row) throw new ApiError('shop_unavailable');
  const items = {
    catalogStamp: row.catalogStamp,
    outOfSeason,
    families: familiesOf(row.families, row.familyOrder),
    products: new EncodedJson<Product[]>(row.products),
    boxes: new EncodedJson<Box[]>(row.boxes),
  };
  itemsByShop.set(id, items);
  return items;
}

/** Reads as a visitor, since everybody is shown the same. */
export const getShop: Handler<'get_shop'> = async ({ qrSlug }, context) => {
  const { db, clock, gateway } = context;
  const today = parisDate(clock.now());
  const [row] = await db.asUser(null).run(selectShop({ qrSlug, today }));
  if (!row) throw new ApiError('shop_unavailable');
  const { closedDates, specialDays, limits, paused, paymentAccount, catalogStamp, ...shop } = row;
  const schedule = { hours: shop.hours, closedDates, specialDays };
  const occasions = specialDays
    .filter((special) => isInSight(special, today))
    .map((special) => ({ ...occasionOf(special), isClosed: (special.ordering?.until ?? today) < today }));
  const closed = occasions.filter(({ isClosed }) => isClosed).flatMap(({ dates }) => dates);
  const outOfSeason = specialDays
    .flatMap(({ onlyItemIds }) => onlyItemIds)
    .filter((itemId) => seasonOf(itemId, occasions).onlyFor.length === 0);
  const { families, products, boxes } = await itemsOf(context, shop.id, catalogStamp, outOfSeason);
  // A daily limit says nothing of a day on which nobody has had the item.
  const isWorthShowing = ({ occasion, dates, itemId }: Stock): boolean =>
    occasion !== null ||
    (dates.includes(today) && limits.taken.some((each) => each.date === today && each.itemId === itemId));
  return {
    today,
    shop: {
      ...shop,
      todayHours: hoursOn(today, schedule),
      reopensOn: reopeningDate(schedule, today),
      announcements: announcementsOf(schedule, today),
      takesOrders: takesOrders({ paused, paymentAccount }, gateway),
    },
    families,
    products,
    boxes,
    occasions,
    stocks: stocksOn(
      [today, ...occasions.flatMap(({ dates }) => dates.filter((date) => date > today))].filter(
        (date) => !closed.includes(date),
      ),
      limits,
    ).filter(isWorthShowing),
  };
};
