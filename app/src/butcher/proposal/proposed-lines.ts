import type { ProposalLine } from '@butcher/core/contract/counter';
import type { Offer } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { enteredLinesOf, type EnteredLine } from '@butcher/core/rules/entered-lines';
import { itemIdOf, measureOf } from '@butcher/core/rules/offers';
import { randomUUID } from 'expo-crypto';

export const newLine = (offer: Offer): EnteredLine => ({
  id: randomUUID(),
  isKept: false,
  offer,
  quantity: 1,
  choices: [],
  note: null,
});

/** Puts a line in its place, or last. One with no quantity goes. */
export const withLine = (lines: EnteredLine[], line: EnteredLine): EnteredLine[] =>
  [...new Map([...lines, line].map((each) => [each.id, each])).values()].filter(
    ({ quantity }) => quantity > 0,
  );

export function proposalLineOf({ offer, quantity, choices, note }: EnteredLine): ProposalLine {
  const itemId = itemIdOf(offer);
  const { label, priceCents, vatRate, allergens } = offer;
  return itemId
    ? { source: 'catalog', itemId, measure: measureOf(offer), quantity, choices, note }
    : { source: 'free', label, priceCents, vatRate, allergens };
}

/** Equal for two proposals that say the same. */
export const wordingOf = (lines: ProposalLine[], note: string | null | undefined): string =>
  JSON.stringify([lines, note]);

export const wordingIn = (order: Order): string =>
  wordingOf(enteredLinesOf(order.lines).map(proposalLineOf), order.proposalNote);
