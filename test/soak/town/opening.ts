import { randomUUID } from 'node:crypto';
import type { Offer } from '@butcher/core/contract/order-lines';
import { IfMissing } from '@butcher/core/contract/orders';
import { addDays } from '@butcher/core/rules/dates';
import { measureOf, stepOf } from '@butcher/core/rules/offers';
import { estimateOf, holdFor, priceLine } from '@butcher/core/rules/pricing';
import { orderIdOf } from '@butcher/server/orders/model/record';
import { parisDate } from '@butcher/server/platform/time/paris';
import type { Dice } from '../dice.ts';
import type { Deal } from '../journal.ts';
import { coverFor, pay } from './paying.ts';
import { clientOf, shrugOffRefusal } from './requests.ts';
import type { Shop, Town } from './town.ts';

export const someQuantity = (dice: Dice, offer: Offer) =>
  Math.min(
    offer.minQuantity + stepOf(offer) * dice.between(0, offer.pricingMode === 'weight' ? 20 : 2),
    offer.maxQuantity,
  );

function someOf(dice: Dice, offer: Offer) {
  const quantity = someQuantity(dice, offer);
  const { estimateCents } = priceLine(offer, quantity);
  return { itemId: (offer.productId ?? offer.boxId)!, measure: measureOf(offer), quantity, estimateCents };
}

export const someBasket = (dice: Dice, shop: Shop) =>
  Array.from({ length: dice.between(1, 4) }, () => someOf(dice, dice.pick(shop.offers)));

export const someStaffLines = (dice: Dice, shop: Shop) =>
  someBasket(dice, shop).map((line) => ({ source: 'catalog' as const, ...line }));

/** Not before the day after tomorrow, which no night spent on retries can make past. */
export const someTelephoneTerms = ({ dice, fleet }: Town, { contact }: Deal) => ({
  contact: contact!,
  date: addDays(parisDate(fleet.now()), dice.pick([2, 2, 2, 3, 9, 30])),
  time: dice.pick(['morning', 'afternoon', '09:00', '09:30', '17:10']),
});

/** Most people want the first free slot of the week or of a feast, which is what makes them race. */
export async function someSlot(
  town: Town,
  { customer, shop }: Deal,
  firstChance = 0.9,
): Promise<string | undefined> {
  const { dice } = town;
  const week = await clientOf(town, customer)('list_slots', { shopId: shop.id });
  const { days } = (dice.chance(0.2) && dice.pick(week.specialDays)) || week;
  const slots = days.flatMap((day) => day.slots.filter(({ full }) => !full).map(({ at }) => at));
  return dice.chance(firstChance) ? slots[0] : dice.pick(slots);
}

function beginDeal({ dice, customers, journal }: Town, shop: Shop, contact?: Deal['contact']): Deal {
  const customer = dice.pick(contact ? shop.staff : customers);
  const draftId = randomUUID();
  const orderId = orderIdOf(contact ? shop.id : customer.id, { shopId: shop.id, draftId });
  const deal = {
    draftId,
    orderId,
    customer,
    contact,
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
async function prepare(town: Town, deal: Deal, slotStart: string, wantsCapon: boolean) {
  const call = clientOf(town, deal.customer);
  const draft = { draftId: deal.draftId, shopId: deal.shop.id, slotStart };
  if (town.dice.chance(0.15)) {
    return () => call('create_request', { ...draft, requestText: 'Un déjeuner du dimanche', guests: 6 });
  }
  const lines = someBasket(town.dice, deal.shop);
  if (wantsCapon) lines.push(someOf(town.dice, deal.shop.capon));
  const ifMissing = town.dice.pick(IfMissing.options);
  const enterCard = () => coverFor(town, deal, slotStart, holdFor(estimateOf(lines)));
  const payWith = (card: Awaited<ReturnType<typeof enterCard>>) =>
    pay(town, deal, card, (payment) => call('create_order', { ...draft, lines, ifMissing, payment }));
  const card = await enterCard();
  return async () => {
    const order = await payWith(card).catch(shrugOffRefusal);
    // Somebody who is not sure that it worked pays for the same basket again.
    return order ?? (town.dice.chance(0.3) ? payWith(await enterCard()) : undefined);
  };
}

async function answerTelephone(town: Town, shop: Shop): Promise<Deal[]> {
  const deal = beginDeal(town, shop, { id: randomUUID(), name: 'Mme Roux', phone: null });
  const order = await clientOf(town, deal.customer)('take_order', {
    draftId: deal.draftId,
    shopId: shop.id,
    ...someTelephoneTerms(town, deal),
    lines: someStaffLines(town.dice, shop),
  }).catch(shrugOffRefusal);
  if (order) town.journal.acknowledge(deal, order);
  return order ? [deal] : [];
}

/** Somebody calls or comes in, or now and then a crowd pays for the same slot and the same capons at the same instant. */
export async function openDeals(town: Town): Promise<Deal[]> {
  const { dice, journal } = town;
  const shop = dice.pick(town.shops);
  if (dice.chance(0.12)) return answerTelephone(town, shop);
  const isCrowd = dice.chance(0.03);
  const deals = Array.from({ length: isCrowd ? 6 : 1 }, () => beginDeal(town, shop));
  const slotStart = await someSlot(town, deals[0]!).catch(shrugOffRefusal);
  if (!slotStart) return [];

  const wantsCapon = dice.chance(isCrowd ? 0.5 : 0.15);
  const taps = await Promise.all(
    deals.map((deal) => prepare(town, deal, slotStart, wantsCapon).catch(shrugOffRefusal)),
  );
  await Promise.all(
    deals.map(async (deal, index) => {
      const order = await taps[index]?.().catch(shrugOffRefusal);
      if (order) journal.acknowledge(deal, order);
    }),
  );
  return deals.filter((deal) => deal.order);
}
