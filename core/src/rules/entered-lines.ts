import type { StaffLine } from '../contract/order-book.ts';
import type { Offer, OrderLine } from '../contract/order-lines.ts';
import { searchAmongItems, type Item, type SearchedItem } from './items.ts';
import { itemIdOf, measureOf, quantityOf } from './offers.ts';
import { estimateOf, priceLine } from './pricing.ts';
import { fold } from './search.ts';

/** A line while staff write it. A free line that has no price has a price of zero. */
export interface EnteredLine extends Pick<OrderLine, 'id' | 'choices' | 'note'> {
  /** It is the order's line of that id, at the price that was agreed. */
  isKept: boolean;
  offer: Offer;
  quantity: number;
  /** The line of the order that it stands in for. */
  replaces?: string;
}

export const enteredLinesOf = (lines: readonly OrderLine[]): EnteredLine[] =>
  lines.map((line) => {
    const { id, choices, note } = line;
    return { id, isKept: true, offer: line, quantity: quantityOf(line), choices, note };
  });

/** A kept line can only change its quantity and its note. On other terms, it is a new one in its place. */
export const onOtherTerms = (line: EnteredLine, offer: Offer): EnteredLine => ({
  ...line,
  offer,
  isKept: false,
  replaces: line.isKept ? line.id : line.replaces,
});

export function staffLineOf({
  id,
  isKept,
  offer,
  quantity,
  choices,
  note,
  replaces,
}: EnteredLine): StaffLine {
  if (isKept) return { source: 'kept', lineId: id, quantity, note };
  const itemId = itemIdOf(offer);
  if (itemId)
    return { source: 'catalog', itemId, measure: measureOf(offer), quantity, choices, note, replaces };
  const { label, priceCents, vatRate, allergens } = offer;
  return { source: 'free', label, priceCents: priceCents || null, vatRate, allergens, replaces };
}

export const estimateOfEntered = (lines: readonly EnteredLine[]): number =>
  estimateOf(lines.map(({ offer, quantity }) => priceLine(offer, quantity)));

/** The catalog's item, if it is still sold by the same measure. */
export const itemFor = (offer: Offer, items: readonly Item[]): Item | undefined =>
  items.find((item) => item.id === itemIdOf(offer) && measureOf(item) === measureOf(offer));

/** The server prices a new line when it is saved, however long ago it was typed. */
export const atTodaysPrices = (lines: readonly EnteredLine[], items: readonly Item[]): EnteredLine[] =>
  lines.map((line) => (line.isKept ? line : { ...line, offer: itemFor(line.offer, items) ?? line.offer }));

/** Scales pad their codes with zeros, and people do not. */
const bareCode = (code: string): string => fold(code).replace(/^0+(?=.)/, '');

/** The item with that very code comes first, then those that the words find. */
export function searchByCodeOrWords<Found extends SearchedItem>(
  items: readonly Found[],
): (query: string) => Found[] {
  const byWords = searchAmongItems(items);
  const coded = items.flatMap((item) => (item.code ? { item, code: bareCode(item.code) } : []));
  return (query) => {
    const sought = bareCode(query);
    if (sought === '') return [];
    return [
      ...new Set([...coded.flatMap(({ item, code }) => (code === sought ? item : [])), ...byWords(query)]),
    ];
  };
}
