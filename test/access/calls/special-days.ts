import { book, feastOf, planFeast, saveCard } from '../../support/special-days.ts';
import type { Rows } from './row.ts';

export const specialDayCalls: Rows = {
  save_special_days: {
    allowed: ['owner'],
    async input({ shop }) {
      const feast = feastOf(shop);
      await shop.owner.call('save_special_days', feast);
      const limits = [{ itemId: shop.chicken, measure: 'pieces' as const, quantity: 60 }];
      const items = { onlyItemIds: [shop.chicken], leftOutItemIds: [shop.wine], limits };
      return { ...feast, version: 1, plan: { ...feast.plan, ...items } };
    },
  },
  delete_special_days: {
    allowed: ['owner'],
    input: async ({ shop }) => ({
      shopId: shop.id,
      specialDaysId: (await planFeast(shop)).specialDays[0]!.id,
    }),
  },
  set_daily_limit: {
    allowed: ['owner'],
    input: ({ shop }) => ({ shopId: shop.id, itemId: shop.chicken, measure: 'pieces', quantity: 12 }),
  },
  replace_card: {
    allowed: ['customer'],
    async input({ shop, customer }) {
      await planFeast(shop);
      return { orderId: (await book(customer, shop)).id, payment: await saveCard(customer, shop, 1725) };
    },
  },
};
