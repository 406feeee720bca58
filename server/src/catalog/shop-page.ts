import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import { JsonText, jsonTextOf } from '../db/json-text.ts';
import { precompile } from '../db/precompile.ts';
import type { Handler } from '../http/handlers.ts';
import {
  hoursOn,
  IS_APPROVED,
  SELLER_COLUMNS,
  STOREFRONT_COLUMNS,
  takesOrders,
} from '../shops/storefront.ts';
import { parisDate } from '../time/paris.ts';
import { BOX_COLUMNS, PRODUCT_COLUMNS } from './columns.ts';

const IS_ON_SALE = sql<boolean>`shop_id = shops.id and visible`;

const selectShopPage = precompile((db, { qrSlug, today }: { qrSlug: string; today: string }) =>
  db
    .selectFrom('shops')
    .select([...STOREFRONT_COLUMNS, ...SELLER_COLUMNS, 'hours', 'paused', 'paymentAccount'])
    .select([
      sql<boolean>`exists (select from slot_closures where shop_id = shops.id and date = ${today})`.as(
        'isClosedToday',
      ),
      jsonTextOf(
        PRODUCT_COLUMNS,
        db.selectFrom('products').select(PRODUCT_COLUMNS).where(IS_ON_SALE).orderBy('name'),
      ).as('products'),
      jsonTextOf(
        BOX_COLUMNS,
        db.selectFrom('boxes').select(BOX_COLUMNS).where(IS_ON_SALE).orderBy('name'),
      ).as('boxes'),
    ])
    .where('qrSlug', '=', qrSlug)
    .where(IS_APPROVED),
);

export const getShop: Handler<'get_shop'> = async ({ qrSlug }, { db, caller, clock, gateway }) => {
  const today = parisDate(clock.now());
  const [row] = await db.read(caller, selectShopPage({ qrSlug, today }));
  if (!row) throw new ApiError('shop_unavailable');
  const { products, boxes, isClosedToday, paused, paymentAccount, ...shop } = row;
  return {
    today,
    shop: {
      ...shop,
      todayHours: hoursOn(today, shop.hours, isClosedToday),
      takesOrders: takesOrders({ paused, paymentAccount }, gateway),
    },
    products: new JsonText(products),
    boxes: new JsonText(boxes),
  };
};
