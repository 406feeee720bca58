import { placeOrder } from '../../support/ordering.ts';
import { TEAM, type Scene } from '../cast.ts';
import { inShop, type Rows } from './row.ts';

async function aLine({ customer, shop }: Scene) {
  const order = await placeOrder(customer, shop);
  return { orderId: order.id, lineId: order.lines[0]!.id };
}

export const cuttingCalls: Rows = {
  get_product_totals: { allowed: TEAM, input: inShop() },
  tick_portion: {
    allowed: TEAM,
    input: async (scene) => ({
      ...(await aLine(scene)),
      part: 0,
      terms: '["Bavette",500,[],null]',
      isCut: true,
    }),
  },
  get_scale: { allowed: TEAM, input: inShop() },
  set_scale_layout: {
    allowed: TEAM,
    input: inShop({ layout: { codeDigits: 5, hasInnerCheck: false, unit: 'grams' as const } }),
  },
  set_scale_code: {
    allowed: TEAM,
    input: ({ shop }) => ({ shopId: shop.id, code: 145, productId: shop.beef, isRemembered: true }),
  },
  list_scanned_weights: {
    allowed: TEAM,
    input: async (scene) => ({ orderId: (await aLine(scene)).orderId }),
  },
  save_scanned_weight: {
    allowed: TEAM,
    async input(scene) {
      const { orderId, lineId } = await aLine(scene);
      return { orderId, lineId, labels: [{ barcode: '0200145007135', grams: 238, cents: 713 }] };
    },
  },
};
