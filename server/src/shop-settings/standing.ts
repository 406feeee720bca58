import { ApiError } from '@butcher/core/contract/errors';
import { SET_UP_STEPS, type SetUpStep } from '@butcher/core/contract/shop-settings';
import { sql } from 'kysely';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { takesOrders } from '../shops/storefront.ts';
import { SCHEDULE_COLUMNS } from '../slots/schedule.ts';
import { slotCountsOf } from './schedule-view.ts';

const selectStanding = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('shops')
    .select(['status', 'paused', 'paymentAccount', ...SCHEDULE_COLUMNS])
    .select([
      sql<boolean>`num_nulls(lat, phone, email, legal_name, registration_number) = 0`.as('hasProfile'),
      sql<boolean>`exists (select from products where shop_id = ${shopId} and visible)
        or exists (select from boxes where shop_id = ${shopId} and visible)`.as('hasCatalog'),
    ])
    .where('id', '=', shopId)
    .where(sql<boolean>`app.works_at(id)`),
);

export const getShopStanding: Handler<'get_shop_standing'> = async (input, { db, caller, gateway }) => {
  const [shop] = await db.asUser(caller).run(selectStanding(input));
  if (!shop) throw new ApiError('not_allowed');
  const isDone: Record<SetUpStep, boolean> = {
    profile: shop.hasProfile,
    hours: shop.hours.length > 0,
    slots: slotCountsOf(shop).some((count) => count > 0),
    catalog: shop.hasCatalog,
  };
  return {
    status: shop.status,
    paused: shop.paused,
    awaitsPaymentAccount: !takesOrders({ ...shop, paused: false }, gateway),
    stepsLeft: SET_UP_STEPS.filter((step) => !isDone[step]),
  };
};

export const pauseShop: Handler<'pause_shop'> = async ({ shopId, paused }, { db, caller }) => {
  await db.asUser(caller).run(sql`select app.pause_shop(${shopId}, ${paused})`);
  return {};
};
