import { SET_UP_STEPS, type SetUpStep } from '@butcher/core/contract/shop-settings';
import { sql, type InferResult } from 'kysely';
import { CALLER_WORKS_THERE } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import type { PaymentGateway } from '../ports/payment-gateway.ts';
import { takesCards } from '../shops/storefront.ts';
import { firstFreeSlot, hasWeeklySlots } from '../slots/calendar.ts';
import { placesTakenAhead, SCHEDULE_COLUMNS } from '../slots/schedule.ts';

export const HAS_PROFILE = sql<boolean>`num_nulls(lat, phone, email, legal_name, registration_number) = 0`;

export const shopsBeingSetUp = query
  .selectFrom('shops')
  .select(['id', 'paymentAccount', 'cardsBlocked', ...SCHEDULE_COLUMNS])
  .select([
    HAS_PROFILE.as('hasProfile'),
    // Without `offset 0`, PostgreSQL may answer these by hashing every shop's products.
    sql<boolean>`exists (select from products where shop_id = shops.id and visible offset 0)
      or exists (select from boxes where shop_id = shops.id and visible offset 0)`.as('hasCatalog'),
  ]);

export function stepsLeftOf(
  shop: InferResult<typeof shopsBeingSetUp>[number],
  gateway: PaymentGateway,
): SetUpStep[] {
  const isDone: Record<SetUpStep, boolean> = {
    profile: shop.hasProfile,
    hours: shop.hours.length > 0,
    slots: hasWeeklySlots(shop),
    catalog: shop.hasCatalog,
    payments: takesCards(shop, gateway),
  };
  return SET_UP_STEPS.filter((step) => !isDone[step]);
}

const selectStanding = precompile(({ shopId, now }: { shopId: string; now: Date }) =>
  shopsBeingSetUp
    .select(['status', 'paused', placesTakenAhead(now).as('taken')])
    .select(
      sql<number>`(select count(*) from products where shop_id = ${shopId} and allergens is null)
        + (select count(*) from boxes where shop_id = ${shopId} and allergens is null)`.as(
        'unstatedAllergens',
      ),
    )
    .where('id', '=', shopId)
    .where(CALLER_WORKS_THERE),
);

export const getShopStanding: Handler<'get_shop_standing'> = async ({ shopId }, context) => {
  const { db, caller, clock, gateway } = context;
  const now = clock.now();
  const shop = await db.asUser(caller).run(selectStanding({ shopId, now })).then(firstOrRefuse);
  const { status, paused, unstatedAllergens } = shop;
  const stepsLeft = stepsLeftOf(shop, gateway);
  return {
    status,
    paused,
    awaitsPaymentAccount: stepsLeft.includes('payments'),
    hasFreeSlot: firstFreeSlot(shop, now) !== undefined,
    stepsLeft,
    unstatedAllergens,
  };
};

export const pauseShop: Handler<'pause_shop'> = async ({ shopId, paused }, { db, caller }) => {
  await db.asUser(caller).run(sql`select app.pause_shop(${shopId}, ${paused})`);
  return {};
};
