import { randomUUID } from 'node:crypto';
import type { Offer } from '@butcher/core/contract/order-lines';
import { measureOf, stepOf } from '@butcher/core/rules/offers';
import { estimateOf, holdFor, priceLine } from '@butcher/core/rules/pricing';
import { orderIdOf } from '@butcher/server/orders/model/record';
import { freeSlots } from '../../support/ordering.ts';
import type { Dice } from '../dice.ts';
import type { Deal } from '../journal.ts';
import { approve, pay } from './paying.ts';
import { clientOf, shrugOffRefusal } from './requests.ts';
import type { Shop, Town } from './town.ts';

export const someQuantity = (dice: Dice, offer: Offer) =>
  Math.min(
    offer.minQuantity + stepOf(offer) * dice.between(0, offer.pricingMode === 'weight' ? 20 : 2),
    offer.maxQuantity,
  );

export const someBasket = (dice: Dice, shop: Shop) =>
  Array.from({ length: dice.between(1, 4) }, () => {
    const offer = dice.pick(shop.offers);
    const quantity = someQuantity(dice, offer);
    const { estimateCents } = priceLine(offer, quantity);
    return { itemId: (offer.productId ?? offer.boxId)!, measure: measureOf(offer), quantity, estimateCents };
  });

/** Most people want the first free slot, which is what makes them race. */
export async function someSlot(town: Town, { customer, shop }: Deal): Promise<string | undefined> {
  const slots = await freeSlots({ call: clientOf(town, customer) }, shop);
  return town.dice.chance(0.9) ? slots[0] : town.dice.pick(slots);
}

function beginDeal({ dice, customers, journal }: Town, shop: Shop): Deal {
  const customer = dice.pick(customers);
  const draftId = randomUUID();
  const orderId = orderIdOf(customer.id, { shopId: shop.id, draftId });
  const deal = {
    draftId,
    orderId,
    customer,
    shop,
    begunAt: Date.now(),
    approvals: new Map(),
    refunds: new Map(),
    messages: new Set<string>(),
  };
  journal.deals.set(orderId, deal);
  return deal;
}

/** Does everything up to the last tap, and returns that tap. */
async function prepare(town: Town, deal: Deal, slotStart: string) {
  const call = clientOf(town, deal.customer);
  const draft = { draftId: deal.draftId, shopId: deal.shop.id, slotStart };
  if (town.dice.chance(0.15)) {
    return () => call('create_request', { ...draft, requestText: 'Un déjeuner du dimanche', guests: 6 });
  }
  const lines = someBasket(town.dice, deal.shop);
  const enterCard = () => approve(town, deal, 'hold', holdFor(estimateOf(lines)));
  const payWith = (card: Awaited<ReturnType<typeof enterCard>>) =>
    pay(town, deal, card, (payment) => call('create_order', { ...draft, lines, payment }));
  const card = await enterCard();
  return async () => {
    const order = await payWith(card).catch(shrugOffRefusal);
    // Somebody who is not sure that it worked pays for the same basket again.
    return order ?? (town.dice.chance(0.3) ? payWith(await enterCard()) : undefined);
  };
}

/** One customer comes in, or now and then a crowd that pays for the same slot at the same instant. */
export async function openDeals(town: Town): Promise<Deal[]> {
  const { dice, journal } = town;
  const shop = dice.pick(town.shops);
  const deals = Array.from({ length: dice.chance(0.03) ? 6 : 1 }, () => beginDeal(town, shop));
  const slotStart = await someSlot(town, deals[0]!).catch(shrugOffRefusal);
  if (!slotStart) return [];

  const taps = await Promise.all(deals.map((deal) => prepare(town, deal, slotStart).catch(shrugOffRefusal)));
  await Promise.all(
    deals.map(async (deal, index) => {
      const order = await taps[index]?.().catch(shrugOffRefusal);
      if (order) journal.acknowledge(deal, order);
    }),
  );
  return deals.filter((deal) => deal.order);
}
