import { randomUUID } from 'node:crypto';
import { makeReady, placeOrder } from '../../support/ordering.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { hireStaff, LYON } from '../../support/shops.ts';
import { ACCOUNTS, EVERYBODY, TEAM, type Scene } from '../cast.ts';
import { inShop, nothing, type Rows } from './row.ts';

const MORNING = { weekday: 2, start: '09:00', end: '12:00' };
const HOLIDAY = { from: '2027-02-01', to: '2027-02-03' };

const inviteCustomer = ({ shop, owner, customer }: Scene) =>
  owner.call('invite_staff', { shopId: shop.id, email: customer.email });

const afterASale =
  <Fields extends object>(fields?: Fields) =>
  async (scene: Scene) => {
    await makeReady(scene.shop, await placeOrder(scene.customer, scene.shop));
    return inShop(fields)(scene);
  };

export const shopCalls: Rows = {
  find_places: { allowed: EVERYBODY, input: () => ({ query: 'Lyon' }) },
  list_shops: { allowed: EVERYBODY, input: () => ({ near: LYON, page: 0 }) },
  get_shop: { allowed: EVERYBODY, input: ({ shop }) => ({ qrSlug: shop.qrSlug }) },
  list_slots: { allowed: EVERYBODY, input: inShop({ orderId: randomUUID() }) },

  get_board: { allowed: TEAM, input: afterASale({ day: 'nearest' }) },
  find_orders_by_product: {
    allowed: TEAM,
    input: afterASale({ query: 'Bavette', from: '2027-01-12', to: '2027-01-12' }),
  },
  find_orders: { allowed: TEAM, input: afterASale({ query: 'Odette' }) },
  get_cutting_list: { allowed: TEAM, input: afterASale({ date: '2027-01-12' }) },
  get_takings: { allowed: ['owner'], input: afterASale({ period: '2027-01' }) },
  export_takings: { allowed: ['owner'], input: afterASale({ period: '2027-01', language: 'fr' }) },

  get_shop_standing: { allowed: TEAM, input: inShop() },
  pause_shop: { allowed: TEAM, input: inShop({ paused: true }) },
  get_shop_profile: { allowed: ['owner'], input: inShop() },
  save_shop_profile: {
    allowed: ['owner'],
    input: async ({ shop, owner }) => ({
      shopId: shop.id,
      name: 'Boucherie Vernay',
      photoUrl: await uploadPhoto(owner, { shopId: shop.id }),
      addressText: '2 place Bellecour, 69002 Lyon',
      pin: LYON,
      phone: '04 65 71 20 11',
      email: 'contact@example.com',
      legalName: 'Vernay et fille',
      registrationNumber: '123456782',
    }),
  },
  get_schedule: { allowed: TEAM, input: inShop() },
  save_opening_hours: { allowed: ['owner'], input: inShop({ hours: [MORNING] }) },
  save_slot_templates: {
    allowed: ['owner'],
    input: inShop({ templates: [{ ...MORNING, lengthMin: 15, capacity: 2 }] }),
  },
  close_dates: { allowed: ['owner'], input: inShop(HOLIDAY) },
  reopen_dates: { allowed: ['owner'], input: inShop(HOLIDAY) },

  get_team: { allowed: ['owner'], input: inShop() },
  invite_staff: {
    allowed: ['owner'],
    input: ({ shop }) => ({ shopId: shop.id, email: `${randomUUID()}@example.com` }),
  },
  remove_staff: {
    allowed: ['owner'],
    input: async ({ world, shop }) => ({ shopId: shop.id, email: (await hireStaff(world, shop)).email }),
  },
  list_invitations: {
    allowed: ACCOUNTS,
    input: (scene, caller) => (caller === scene.customer ? inviteCustomer(scene).then(nothing) : {}),
  },
  // Those who already work there are answered as if they had just accepted.
  answer_invitation: {
    allowed: ['customer', ...TEAM],
    async input(scene, caller) {
      if (caller === scene.customer) await inviteCustomer(scene);
      return { shopId: scene.shop.id, accepts: true };
    },
  },
  leave_shop: { allowed: ['staff'], input: inShop() },
};
