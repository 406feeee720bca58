import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { BasketLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { measureOf, offerOfProduct } from '@butcher/core/rules/offers';
import { estimateOf, holdFor, priceLine } from '@butcher/core/rules/pricing';
import { TEST_CARDS } from '../stand-ins/test-cards.ts';
import { signInAsOwner, signInByMail, type LocalServer, type Person } from './people.ts';
import { SAMPLE_SHOPS } from './shops.ts';

/** Grams or pieces, by the product's name. */
type Basket = Record<string, number>;
type Progress = 'new' | 'seen' | 'started' | 'too heavy' | 'ready';

const WEB_ORDERS: [name: string, basket: Basket, progress: Progress][] = [
  ['Odette Martin', { 'Rôti de bœuf': 800, Merguez: 6 }, 'ready'],
  ['Luc Perrin', { 'Poulet fermier': 1, 'Lardons fumés': 200 }, 'ready'],
  ['Aïcha Benali', { 'Épaule d’agneau': 1 }, 'ready'],
  ['Henri Dumas', { 'Côte de bœuf': 1 }, 'too heavy'],
  ['Camille Roux', { 'Blanquette de veau': 1200 }, 'started'],
  ['Minh Nguyen', { 'Magret de canard': 2 }, 'new'],
  ['Sofia Costa', { 'Paupiette de veau': 6 }, 'seen'],
];

const TELEPHONE_ORDERS: [name: string, basket: Basket, progress: Progress][] = [
  ['Mme Fournier', { 'Escalope de veau': 4, 'Jambon blanc à l’os': 6 }, 'ready'],
  ['M. Chevalier', { 'Rôti de bœuf': 1200 }, 'seen'],
  ['Café des Pentes', { 'Steak haché': 20, Chipolata: 24 }, 'seen'],
];

const REQUESTS = [
  { name: 'Paul Girard', requestText: 'Un déjeuner de famille dimanche, sans porc.', guests: 6 },
  { name: 'Inès Lambert', requestText: 'De quoi faire un pot-au-feu, avec des os à moelle.', guests: 8 },
];

interface Counter {
  owner: Person;
  page: OutputOf<'get_shop'>;
}

function linesOf({ page }: Counter, basket: Basket): { lines: BasketLine[]; estimateCents: number } {
  const chosen = Object.entries(basket).map(([name, quantity]) => {
    const product = page.products.find((each) => each.name === name) ?? assert.fail(`No ${name} is on sale`);
    return { itemId: product.id, offer: offerOfProduct(product), quantity };
  });
  return {
    lines: chosen.map(({ offer, ...line }) => ({
      ...line,
      measure: measureOf(offer),
      choices: [],
      note: null,
    })),
    estimateCents: estimateOf(chosen.map(({ offer, quantity }) => priceLine(offer, quantity))),
  };
}

async function orderOnTheWeb(
  counter: Counter,
  { call }: Person,
  basket: Basket,
  slotStart: string,
): Promise<Order> {
  const shopId = counter.page.shop.id;
  const { lines, estimateCents } = linesOf(counter, basket);
  const amountCents = holdFor(estimateCents);
  const { sessionId, url } = await call('open_payment_session', { shopId, amountCents });
  const cardPage = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ number: TEST_CARDS.approve }),
  });
  const { methodToken } = (await cardPage.json()) as { methodToken: string };
  const payment = { sessionId, methodToken, amountCents };
  const outcome = await call('create_order', { draftId: randomUUID(), shopId, slotStart, lines, payment });
  assert(outcome.status === 'done');
  return outcome.order;
}

async function work({ owner: { call } }: Counter, order: Order, progress: Progress): Promise<void> {
  const about = { orderId: order.id, version: order.version };
  if (progress === 'new') return;
  await call(progress === 'seen' ? 'mark_seen' : 'start_preparing', about);
  if (progress === 'seen' || progress === 'started') return;
  const lines = order.lines.map(({ id, revision, grams }) => ({
    lineId: id,
    revision,
    finalGrams: grams && Math.round(grams * (progress === 'too heavy' ? 1.25 : 1.03)),
  }));
  await call('finalize_order', { ...about, lines, markReady: true });
}

/** Gives the first sample shop a day's work through its API, so that its board has something to show. */
export async function addSampleOrders(local: LocalServer): Promise<{ owner: Person; customers: Person[] }> {
  const shop = SAMPLE_SHOPS[0] ?? assert.fail();
  const signIn = (email: string, displayName: string): Promise<Person> =>
    signInByMail(local, email, { role: 'customer', displayName, language: 'fr' });
  const owner = await signInAsOwner(local, shop);
  const counter = { owner, page: await owner.call('get_shop', { qrSlug: shop.qrSlug }) };
  const shopId = counter.page.shop.id;
  // The first may be seconds from being too near.
  const [, ...slots] = (await owner.call('list_slots', { shopId })).days.flatMap((day) => day.slots);
  const slotAt = (index: number): string => (slots[index] ?? assert.fail()).at;

  const customers: Person[] = [];
  async function newCustomer(name: string): Promise<Person> {
    const customer = await signIn(`client-${customers.length + 1}@example.com`, name);
    customers.push(customer);
    return customer;
  }

  for (const [index, [name, basket, progress]] of WEB_ORDERS.entries()) {
    const order = await orderOnTheWeb(
      counter,
      await newCustomer(name),
      basket,
      slotAt(Math.floor(index / 2)),
    );
    await work(counter, order, progress);
  }
  for (const [index, [name, basket, progress]] of TELEPHONE_ORDERS.entries()) {
    const order = await owner.call('take_order', {
      draftId: randomUUID(),
      shopId,
      contact: { id: randomUUID(), name, phone: `06 39 98 10 0${index}` },
      date: counter.page.today,
      time: 'afternoon',
      lines: linesOf(counter, basket).lines.map((line) => ({ ...line, source: 'catalog' as const })),
      teamNote: null,
    });
    await work(counter, order, progress);
  }
  for (const { name, ...request } of REQUESTS) {
    const { call } = await newCustomer(name);
    await call('create_request', { ...request, draftId: randomUUID(), shopId, slotStart: slotAt(20) });
  }
  return { owner, customers };
}
