import type { ProposalLine } from '@butcher/core/contract/counter';
import type { Offer, OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { itemIdOf, measureOf, quantityOf } from '@butcher/core/rules/offers';
import { randomUUID } from 'expo-crypto';

/** A line of a proposal that is being written. */
export interface Proposed extends Pick<OrderLine, 'id' | 'choices' | 'note'> {
  offer: Offer;
  quantity: number;
}

export const proposedIn = ({ lines }: Order): Proposed[] =>
  lines.map((line) => {
    const { id, choices, note } = line;
    return { id, choices, note, offer: line, quantity: quantityOf(line) };
  });

export const newLine = (offer: Offer): Proposed => ({
  id: randomUUID(),
  offer,
  quantity: 1,
  choices: [],
  note: null,
});

/** Puts a line in its place, or last. One with no quantity goes. */
export const withLine = (lines: Proposed[], line: Proposed): Proposed[] =>
  [...new Map([...lines, line].map((each) => [each.id, each])).values()].filter(
    ({ quantity }) => quantity > 0,
  );

export function proposalLineOf({ offer, quantity, choices, note }: Proposed): ProposalLine {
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
  wordingOf(proposedIn(order).map(proposalLineOf), order.proposalNote);
