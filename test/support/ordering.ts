import { randomUUID } from 'node:crypto';
import type { Call } from '@butcher/core/contract/client';
import type { InputOf } from '@butcher/core/contract/operations';
import type { BasketLine } from '@butcher/core/contract/order-lines';
import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { Order } from '@butcher/core/contract/orders';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { estimateOf, holdFor, priceLine } from '@butcher/core/rules/pricing';
import { TEST_CARDS, type CardBehaviour } from '@butcher/dev/stand-ins/test-cards';
import { offerFor } from '@butcher/server/catalog/offers';
import type { TestShop } from './shops.ts';

interface Caller {
  call: Call;
}

export const grams = (itemId: string, quantity: number): BasketLine => ({
  itemId,
  measure: 'grams',
  quantity,
  note: null,
});
export const pieces = (itemId: string, quantity: number): BasketLine => ({
  itemId,
  measure: 'pieces',
  quantity,
  note: null,
});
export const guests = (itemId: string, quantity: number): BasketLine => ({
  itemId,
  measure: 'guests',
  quantity,
  note: null,
});

/** Sends the form of one of the local gateway's pages. */
export const submit = (url: string, form: object) =>
  fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(form) });

/** Opens a payment session and fills in the gateway's card page. */
export async function enterCard(
  customer: Caller,
  shop: { id: string },
  amountCents: number,
  { card = 'approve', ...session }: { card?: CardBehaviour } & Partial<InputOf<'open_payment_session'>> = {},
) {
  const { sessionId, url } = await customer.call('open_payment_session', {
    shopId: shop.id,
    amountCents,
    ...session,
  });
  const answer = await submit(url, { number: TEST_CARDS[card] });
  const { methodToken } = (await answer.json()) as { methodToken: string };
  return { sessionId, methodToken, amountCents };
}

export async function answerChallenge(outcome: PaymentOutcome, choice: 'confirm' | 'refuse') {
  if (outcome.status !== 'action_required') throw new Error('The bank asked for nothing');
  await submit(outcome.actionUrl, { choice });
}

export function orderOf(outcome: PaymentOutcome) {
  if (outcome.status !== 'done') throw new Error('The bank asked for 3-D Secure');
  return outcome.order;
}

export async function freeSlots(customer: Caller, shop: { id: string }) {
  const { days } = await customer.call('list_slots', { shopId: shop.id });
  return days.flatMap((day) => day.slots.filter((slot) => !slot.full).map((slot) => slot.at));
}

interface Basket {
  /** 500 g at €30/kg unless given: an estimate of 1500 and a hold of 1725. */
  lines?: BasketLine[];
  slotStart?: string;
  card?: CardBehaviour;
}

/** Everything up to the tap on Pay: the input of `create_order`. */
export async function prepareCheckout(
  customer: Caller,
  shop: TestShop,
  { lines = [grams(shop.beef, 500)], slotStart, card }: Basket = {},
) {
  const { products, boxes } = await customer.call('get_shop', { qrSlug: shop.qrSlug });
  const offers = [...products.map(offerOfProduct), ...boxes.map(offerOfBox)];
  const hold = holdFor(
    estimateOf(lines.map((line) => priceLine(offerFor({ ...line, choices: [] }, offers), line.quantity))),
  );
  return {
    draftId: randomUUID(),
    shopId: shop.id,
    slotStart: slotStart ?? (await freeSlots(customer, shop))[0]!,
    lines,
    payment: await enterCard(customer, shop, hold, { card }),
  };
}

export const placeOrder = async (customer: Caller, shop: TestShop, basket?: Basket) =>
  orderOf(await customer.call('create_order', await prepareCheckout(customer, shop, basket)));

export const about = (order: Order) => ({ orderId: order.id, version: order.version });

/** The order as its shop sees it now. */
export const atCounter = (shop: TestShop, order: { id: string }) =>
  shop.owner.call('get_order', { orderId: order.id, side: 'shop' });

/** One weight for each line, in order: null for a line that is not weighed. */
export const weightsOf = (order: Order, ...weights: (number | null | 'unavailable')[]) => ({
  ...about(order),
  lines: weights.map((weight, index) => ({
    lineId: order.lines[index]!.id,
    revision: order.lines[index]!.revision,
    ...(weight === 'unavailable' ? { unavailable: true } : { finalGrams: weight }),
  })),
});

export const finalize = (shop: TestShop, ...weighing: Parameters<typeof weightsOf>) =>
  shop.owner.call('finalize_order', weightsOf(...weighing));

/** Weighs every line at exactly what was ordered, and marks the order ready. */
export async function makeReady(shop: TestShop, order: Order) {
  await finalize(shop, order, ...order.lines.map((line) => line.grams));
  return shop.owner.call('mark_ready', about(order));
}

/** Takes an order, as its customer was given it, through to collected. */
export async function collect(shop: TestShop, order: Order) {
  await makeReady(shop, order);
  return shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode! });
}

export async function paySupplement(customer: Caller, order: Order, card?: CardBehaviour) {
  const payment = await enterCard(customer, order.shop, order.supplementCents!, { kind: 'sale', card });
  return customer.call('approve_supplement', { orderId: order.id, payment });
}

export const sendRequest = async (customer: Caller, shop: TestShop, slotStart?: string) =>
  customer.call('create_request', {
    draftId: randomUUID(),
    shopId: shop.id,
    slotStart: slotStart ?? (await freeSlots(customer, shop)).at(-1)!,
    requestText: 'A Sunday lunch for the family',
    guests: 6,
    budgetCents: 5000,
  });

export const propose = (shop: TestShop, order: Order, priceCents = 4200) =>
  shop.owner.call('send_proposal', {
    ...about(order),
    lines: [{ source: 'free', label: 'Rôti de veau Orloff', priceCents, vatRate: 550, allergens: ['milk'] }],
    note: 'Forty minutes in a hot oven.',
  });
