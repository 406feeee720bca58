import { addDays } from '@butcher/core/rules/dates';
import { parisDate } from '@butcher/server/platform/time/paris';
import { addProduct, type TestShop } from '../../support/shops.ts';
import { planFeast, specialDay } from '../../support/special-days.ts';
import type { World } from '../../support/world.ts';

/** For each day, and for each feast's two days together. Only customers take any, so none is ever oversold. */
export const CAPONS = { name: 'Chapon', quantity: 5 };
const FEASTS = 10;
const DAYS_BETWEEN_FEASTS = 8;

/** Each feast takes orders for three weeks. Returns the capon's id. */
export async function planFeasts(world: World, shop: TestShop, capacity: number) {
  const itemId = await addProduct(world, shop.id, { name: CAPONS.name, unitPriceCents: 6900 });
  const limit = { itemId, measure: 'pieces' as const, quantity: CAPONS.quantity };
  await shop.owner.call('set_daily_limit', { shopId: shop.id, ...limit });
  for (let feast = 1; feast <= FEASTS; feast++) {
    const date = addDays(parisDate(world.clock.now()), feast * DAYS_BETWEEN_FEASTS);
    await planFeast(shop, {
      name: `Fête ${feast}`,
      days: [date, addDays(date, 1)].map((each) => specialDay(each, { capacity })),
      ordering: { from: addDays(date, -21), until: addDays(date, -1) },
      limits: [limit],
    });
  }
  return itemId;
}
