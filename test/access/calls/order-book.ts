import { addDays } from '@butcher/core/rules/dates';
import { parisDate } from '@butcher/server/platform/time/paris';
import { fromCatalog, kept, telephoneOrder } from '../../support/order-book.ts';
import { about, pieces, placeOrder } from '../../support/ordering.ts';
import { TEAM, type Scene } from '../cast.ts';
import { inShop, type Rows } from './row.ts';

const forTomorrow = ({ world, shop }: Scene) =>
  telephoneOrder(shop, { date: addDays(parisDate(world.clock.now()), 1) });
const taken = (scene: Scene) => scene.owner.call('take_order', forTomorrow(scene));

async function addingWine({ customer, shop }: Scene) {
  const order = await placeOrder(customer, shop);
  return { ...about(order), lines: [kept(order.lines[0]!), fromCatalog(pieces(shop.wine, 1))] };
}

async function answer(scene: Scene) {
  const { id, proposedChange } = await scene.owner.call('change_lines', await addingWine(scene));
  return { orderId: id, amendmentId: proposedChange!.id, accepts: true, consent: 'telephone' as const };
}

const staffCalls: Rows = {
  find_contacts: {
    allowed: TEAM,
    input: async (scene) => ({ shopId: (await taken(scene)).shop.id, query: 'darcy' }),
  },
  erase_contact: {
    allowed: TEAM,
    async input(scene) {
      const { shop, contactId } = await scene.owner.call('collect_order', about(await taken(scene)));
      return { shopId: shop.id, contactId: contactId! };
    },
  },
  get_day_load: {
    allowed: TEAM,
    async input(scene) {
      const { id, shop, slotStart } = await taken(scene);
      return { shopId: shop.id, date: slotStart.date, orderId: id };
    },
  },
  take_order: { allowed: TEAM, input: forTomorrow },
  change_taken_order: {
    allowed: TEAM,
    input: async (scene) => ({ ...forTomorrow(scene), ...about(await taken(scene)), time: '10:15' }),
  },
  change_lines: {
    allowed: TEAM,
    input: async (scene) => ({ ...(await addingWine(scene)), consent: 'counter' }),
  },
  answer_change: { allowed: TEAM, input: async (scene) => ({ ...(await answer(scene)), side: 'shop' }) },
  mark_all_seen: {
    allowed: TEAM,
    input: async ({ customer, shop }) => ({
      shopId: shop.id,
      orders: [about(await placeOrder(customer, shop))],
    }),
  },
  set_bag_place: {
    allowed: TEAM,
    input: async (scene) => ({ orderId: (await taken(scene)).id, bagPlace: 'B3' }),
  },
  find_by_pickup_code: {
    allowed: TEAM,
    input: async ({ customer, shop }) => ({
      shopId: shop.id,
      pickupCode: (await placeOrder(customer, shop)).pickupCode!,
    }),
  },
  get_handover_rule: { allowed: TEAM, input: inShop() },
  set_handover_rule: { allowed: ['owner'], input: inShop({ handsOverWithoutCode: true }) },
};

export const orderBookCalls: Rows[] = [
  staffCalls,
  { answer_change: { allowed: ['customer'], input: answer } },
];
