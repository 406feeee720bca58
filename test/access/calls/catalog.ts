import { placeOrder } from '../../support/ordering.ts';
import { addProduct } from '../../support/shops.ts';
import { TEAM, type Scene } from '../cast.ts';
import { priceListCalls } from './price-lists.ts';
import { inShop, type Rows } from './row.ts';

const DETAILS = { name: 'Onglet', description: 'À saisir', vatRate: 550 } as const;
const PRODUCT = {
  ...DETAILS,
  section: 'grill',
  origin: 'France',
  pricingMode: 'weight',
  priceCents: 3200,
} as const;
const SHOWN = {
  photoUrl: null,
  allergens: ['milk' as const],
  visible: true,
  noticeHours: null,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  alcohol: false,
};

const beef = ({ shop }: Scene) => ({ shopId: shop.id, id: shop.beef });
const box = ({ shop }: Scene) => ({ shopId: shop.id, id: shop.box });

async function family({ world, shop }: Scene) {
  await world.sql(`update products set family = 'Bœuf' where id = $1`, [shop.beef]);
  return { shopId: shop.id, family: 'Bœuf' };
}

export const catalogCalls: Rows = {
  get_catalog: { allowed: TEAM, input: inShop() },
  get_product: { allowed: TEAM, input: beef },
  get_box: { allowed: TEAM, input: box },
  save_product: {
    allowed: TEAM,
    input: (scene) => ({
      ...beef(scene),
      ...PRODUCT,
      ...SHOWN,
      minGrams: 200,
      pieceGrams: 180,
      usualQuantity: 2,
      family: 'Bœuf',
      choices: [{ options: ['Fin', 'Épais'] }],
      code: '101',
    }),
  },
  save_box: {
    allowed: TEAM,
    input: (scene) => ({
      ...box(scene),
      ...DETAILS,
      ...SHOWN,
      pricePerGuestCents: 900,
      minGuests: 2,
      maxGuests: 8,
      contents: [{ label: 'Merguez', measure: 'pieces', perGuest: 2 }],
    }),
  },
  set_item_price: {
    allowed: TEAM,
    input: (scene) => ({ ...beef(scene), pricingMode: 'weight', priceCents: 3100 }),
  },
  set_item_sold_out: {
    allowed: TEAM,
    input: (scene) => ({ ...beef(scene), kind: 'product', soldOut: true }),
  },
  set_item_visible: { allowed: TEAM, input: (scene) => ({ ...box(scene), kind: 'box', visible: false }) },
  delete_item: {
    allowed: TEAM,
    input: async ({ world, shop }) => ({
      shopId: shop.id,
      id: await addProduct(world, shop.id, { name: 'Terrine', unitPriceCents: 600 }),
      kind: 'product',
    }),
  },
  set_allergens: {
    allowed: TEAM,
    async input(scene) {
      const { id, allergens: seen } = await scene.owner.call('get_product', beef(scene));
      return { shopId: scene.shop.id, items: [{ id, seen, allergens: ['mustard'] }] };
    },
  },
  move_family: { allowed: TEAM, input: async (scene) => ({ ...(await family(scene)), before: null }) },
  rename_family: { allowed: TEAM, input: async (scene) => ({ ...(await family(scene)), name: 'Charolais' }) },
  list_sold_out_lines: {
    allowed: TEAM,
    async input(scene) {
      const mark = (soldOut: boolean) =>
        scene.owner.call('set_item_sold_out', { ...beef(scene), kind: 'product', soldOut });
      await mark(false);
      await placeOrder(scene.customer, scene.shop);
      await mark(true);
      return { shopId: scene.shop.id };
    },
  },
  ...priceListCalls,
};
