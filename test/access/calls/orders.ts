import { randomUUID } from 'node:crypto';
import type { Side } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { holdFor } from '@butcher/core/rules/pricing';
import { DAY } from '@butcher/server/platform/time/durations';
import {
  about,
  enterCard,
  finalize,
  freeSlots,
  makeReady,
  placeOrder,
  prepareCheckout,
  propose,
  sendRequest,
  weightsOf,
} from '../../support/ordering.ts';
import { ACCOUNTS, PARTIES, TEAM, type Role, type Scene } from '../cast.ts';
import { inShop, type Rows } from './row.ts';

type Stage = (scene: Scene) => Promise<Order>;

const requested: Stage = ({ customer, shop }) => sendRequest(customer, shop);
const proposed: Stage = async (scene) => propose(scene.shop, await requested(scene));
const accepted: Stage = async (scene) =>
  scene.customer.call('accept_proposal', { ...about(await proposed(scene)), estimateCents: 4200 });
const paid: Stage = ({ customer, shop }) => placeOrder(customer, shop);
const overweight: Stage = async (scene) => finalize(scene.shop, await paid(scene), 700);
const ready: Stage = async (scene) =>
  scene.customer.call('get_order', about(await makeReady(scene.shop, await paid(scene))));

/** An input about a new order that has come as far as `stage`. */
const on =
  <Fields extends object>(stage: Stage, more?: (order: Order, scene: Scene) => Promise<Fields> | Fields) =>
  async (scene: Scene) => {
    const order = await stage(scene);
    return { ...about(order), ...(await more?.(order, scene))! };
  };

const laterSlot = async ({ customer, shop }: Scene) => (await freeSlots(customer, shop))[3]!;

const customerCalls: Rows = {
  open_payment_session: { allowed: ACCOUNTS, input: inShop({ amountCents: 1725, kind: 'hold' }) },
  // Anybody may order, but not with a card that somebody else entered.
  create_order: {
    allowed: ['customer'],
    refusal: 'payment_session_expired',
    input: ({ customer, shop }) => prepareCheckout(customer, shop),
  },
  get_checkout: {
    allowed: ACCOUNTS,
    async input({ customer, shop }) {
      const checkout = await prepareCheckout(customer, shop);
      await customer.call('create_order', checkout);
      return { shopId: shop.id, draftId: checkout.draftId };
    },
  },
  renew_hold: {
    allowed: ['customer'],
    input: on(paid, async (order, { world, customer, shop }) => {
      await world.sql('update orders set hold_expires_at = created_at where id = $1', [order.id]);
      return { payment: await enterCard(customer, shop, 1725) };
    }),
  },
  abandon_payment: {
    allowed: ['customer'],
    refusal: 'ok',
    async input({ customer, shop }) {
      const checkout = await prepareCheckout(customer, shop, { card: 'challenge' });
      await customer.call('create_order', checkout);
      return { sessionId: checkout.payment.sessionId };
    },
  },
  create_request: {
    allowed: ACCOUNTS,
    input: async (scene) => ({
      draftId: randomUUID(),
      shopId: scene.shop.id,
      slotStart: await laterSlot(scene),
      requestText: 'Un pot-au-feu pour dimanche',
      guests: 6,
      preferences: 'Sans porc',
      budgetCents: 6000,
    }),
  },
  edit_order: {
    allowed: ['customer'],
    input: on(paid, async ({ lines }, scene) => ({
      slotStart: await laterSlot(scene),
      lines: [{ lineId: lines[0]!.id, quantity: 1000 }],
      payment: await enterCard(scene.customer, scene.shop, holdFor(3000)),
    })),
  },
  accept_proposal: { allowed: ['customer'], input: on(proposed, ({ estimateCents }) => ({ estimateCents })) },
  decline_proposal: { allowed: ['customer'], input: on(proposed) },
  pay_order: {
    allowed: ['customer'],
    input: on(accepted, async ({ estimateCents }, scene) => ({
      slotStart: await laterSlot(scene),
      payment: await enterCard(scene.customer, scene.shop, holdFor(estimateCents)),
    })),
  },
  approve_supplement: {
    allowed: ['customer'],
    input: on(overweight, async ({ supplementCents }, { customer, shop }) => ({
      payment: await enterCard(customer, shop, supplementCents!, { kind: 'sale' }),
    })),
  },
  refuse_supplement: { allowed: ['customer'], input: on(overweight) },
  get_receipt: {
    allowed: PARTIES,
    input: async (scene) => ({ receiptId: (await ready(scene)).receipts[0]!.id }),
  },
};

const counterCalls: Rows = {
  send_proposal: {
    allowed: TEAM,
    input: on(requested, (_, { shop }) => ({
      lines: [
        { source: 'catalog', itemId: shop.box, measure: 'guests', quantity: 6, note: 'Bien épicé' },
        { source: 'free', label: 'Gratin', priceCents: 1200, vatRate: 1000, allergens: ['milk'] },
      ],
      note: 'Bon appétit',
    })),
  },
  reject_request: { allowed: TEAM, input: on(requested, () => ({ reason: 'Complet' })) },
  mark_seen: { allowed: TEAM, input: on(paid) },
  start_preparing: { allowed: TEAM, input: on(paid) },
  save_weights: { allowed: TEAM, input: on(paid, (order) => weightsOf(order, 510)) },
  finalize_order: { allowed: TEAM, input: on(paid, (order) => weightsOf(order, 510)) },
  waive_supplement: { allowed: TEAM, input: on(overweight) },
  leave_at_till: { allowed: TEAM, input: on(overweight) },
  mark_ready: { allowed: TEAM, input: on(async (scene) => finalize(scene.shop, await paid(scene), 500)) },
  notify: { allowed: TEAM, input: on(ready) },
  collect_order: { allowed: TEAM, input: on(ready, ({ pickupCode }) => ({ pickupCode: pickupCode! })) },
  mark_uncollected: {
    allowed: TEAM,
    input: on(ready, (_, { world }) => {
      world.clock.advance(DAY);
      return {};
    }),
  },
  refund_order: { allowed: TEAM, input: on(ready, () => ({ amountCents: 200, reason: 'Geste commercial' })) },
};

const callsOf = (side: Side, allowed: readonly Role[]): Rows => ({
  get_order: { allowed, input: on(ready, () => ({ side })) },
  cancel_order: { allowed, input: on(paid, () => ({ side, reason: 'Empêchement' })) },
});

export const orderCalls = [
  customerCalls,
  counterCalls,
  callsOf('customer', ['customer']),
  callsOf('shop', TEAM),
];
