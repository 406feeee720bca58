import { Allergens, BoxContent } from '@butcher/core/contract/catalog';
import type { BasketLine, Offer, OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { offeredAmong } from '@butcher/core/rules/choices';
import type { Item } from '@butcher/core/rules/items';
import { itemIdOf, measureOf, quantityOf, stepOf } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import type { CountedLine } from '@butcher/core/rules/stocks';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

/** What a customer must be told of when it changes. */
const Terms = v.object({
  pricingMode: v.picklist(['unit', 'weight', 'guest']),
  priceCents: v.number(),
  pieceGrams: v.nullable(v.number()),
  allergens: Allergens,
  contents: v.nullable(v.array(BoxContent)),
});

export const ChosenLine = v.object({
  id: v.string(),
  itemId: v.string(),
  label: v.string(),
  measure: v.picklist(['pieces', 'grams', 'guests']),
  quantity: v.number(),
  choices: v.array(v.string()),
  note: v.nullable(v.string()),
  /** As the customer last saw them, or null if that is not known. */
  terms: v.nullable(Terms),
});
export type ChosenLine = v.InferOutput<typeof ChosenLine>;
export type Wish = Pick<ChosenLine, 'quantity' | 'choices' | 'note'>;

const SeenLine = v.object({ ...ChosenLine.entries, terms: Terms });
type SeenLine = v.InferOutput<typeof SeenLine>;

const Change = v.object({ before: SeenLine, after: SeenLine });
export type Change = v.InferOutput<typeof Change>;

/** What a customer has chosen from a catalog and not ordered yet: a basket, or what an edit adds. */
export const Selection = v.object({
  lines: v.array(ChosenLine),
  /** What the catalog has done to it, until the customer has taken that in. */
  withdrawn: v.array(v.string()),
  changes: v.array(Change),
});
export type Selection = v.InferOutput<typeof Selection>;

export const NO_NEWS: Omit<Selection, 'lines'> = { withdrawn: [], changes: [] };

const copyOf = (offer: Offer): Pick<SeenLine, 'label' | 'measure' | 'terms'> => {
  const { label, pricingMode, priceCents, pieceGrams, allergens, contents } = offer;
  return {
    label,
    measure: measureOf(offer),
    terms: { pricingMode, priceCents, pieceGrams, allergens, contents },
  };
};

/** A line of an order, on the terms that it was ordered on. */
export const chosenLineOf = (line: OrderLine): ChosenLine => ({
  id: line.id,
  itemId: itemIdOf(line) ?? line.id,
  quantity: quantityOf(line),
  choices: line.choices,
  note: line.note,
  ...copyOf(line),
});

export const findLine = <Line extends Pick<ChosenLine, 'itemId' | 'choices'>>(
  lines: readonly Line[],
  itemId: string,
  choices: readonly string[] = [],
): Line | undefined =>
  lines.find(
    (line) =>
      line.itemId === itemId &&
      line.choices.length === choices.length &&
      line.choices.every((choice) => choices.includes(choice)),
  );

/** Whether the order has that very line. The server tidies the spaces of a note. */
export function isPartOf(order: Order, { itemId, choices, quantity, note }: ChosenLine): boolean {
  const bare = (text: string | null): string => (text ?? '').replace(/\s/g, '');
  const alike = order.lines.filter((line) => quantityOf(line) === quantity && bare(line.note) === bare(note));
  return findLine(alike.map(chosenLineOf), itemId, choices) !== undefined;
}

/** A quantity of zero removes the line. */
export const withAmended = (lines: readonly ChosenLine[], id: string, wish: Partial<Wish>): ChosenLine[] =>
  lines.map((line) => (line.id === id ? { ...line, ...wish } : line)).filter((line) => line.quantity > 0);

/** Sets the item's line that has these choices, or adds it. A note that is left out is kept. */
export function withLine(
  lines: readonly ChosenLine[],
  item: Item,
  { quantity, choices = [], note }: Partial<Wish> & Pick<Wish, 'quantity'>,
): ChosenLine[] {
  const found = findLine(lines, item.id, choices);
  const line = found ?? { id: randomUUID(), itemId: item.id, quantity, choices, note: null, ...copyOf(item) };
  return withAmended(found ? lines : [...lines, line], line.id, {
    quantity,
    ...(note !== undefined && { note }),
  });
}

/** The nearest that can be ordered today. Between grams and pieces, the weight is what carries over. */
function nearestQuantity(
  { measure, quantity, terms }: Pick<ChosenLine, 'measure' | 'quantity' | 'terms'>,
  item: Item,
): number {
  const grams = measure === 'grams' ? quantity : quantity * (terms?.pieceGrams ?? 0);
  const gramsEach = measureOf(item) === 'grams' ? 1 : (item.pieceGrams ?? Infinity);
  const wanted = measure === measureOf(item) ? quantity : grams / gramsEach;
  const onStep = Math.round(wanted / stepOf(item)) * stepOf(item);
  return Math.min(Math.max(onStep, item.minQuantity), item.maxQuantity);
}

const onTermsOf = (item: Item, line: ChosenLine): SeenLine => ({
  ...line,
  ...copyOf(item),
  quantity: nearestQuantity(line, item),
  choices: offeredAmong(item.choices, line.choices),
});

/** What was wished of an item as it was `seen`, on today's terms. None stays none. */
export const followItem = (wish: Wish, seen: Item, item: Item): Wish => ({
  ...wish,
  quantity: wish.quantity && nearestQuantity({ ...wish, ...copyOf(seen) }, item),
  choices: offeredAmong(item.choices, wish.choices),
});

export interface PricedLine extends ChosenLine {
  item: Item;
  estimateCents: number;
}

/** The lines that are still on sale, on today's terms. */
export const priceSelection = (lines: readonly ChosenLine[], items: readonly Item[]): PricedLine[] =>
  lines.flatMap((chosen) => {
    const item = items.find(({ id }) => id === chosen.itemId);
    if (!item) return [];
    const line = onTermsOf(item, chosen);
    return [{ ...line, item, estimateCents: priceLine(item, line.quantity).estimateCents }];
  });

export const basketLineOf = ({ itemId, measure, quantity, choices, note }: ChosenLine): BasketLine => ({
  itemId,
  measure,
  quantity,
  choices,
  note,
});

/** What can change about a line, each as a value to compare. */
const ASPECTS = {
  label: (line) => line.label,
  price: ({ terms }) => `${terms.priceCents} ${terms.pricingMode}`,
  pieceGrams: ({ terms }) => terms.pieceGrams,
  quantity: (line) => `${line.quantity} ${line.measure}`,
  choices: (line) => [...line.choices].sort().join('\n'),
  allergens: ({ terms }) => terms.allergens && [...terms.allergens].sort().join(),
  contents: ({ terms }) =>
    terms.contents?.map((each) => `${each.label} ${each.perGuest} ${each.measure}`).join(),
} satisfies Record<string, (line: SeenLine) => unknown>;
export type Aspect = keyof typeof ASPECTS;

export const aspectsOf = ({ before, after }: Change): Aspect[] =>
  (Object.keys(ASPECTS) as Aspect[]).filter((aspect) => ASPECTS[aspect](before) !== ASPECTS[aspect](after));

/** Puts the lines on today's terms, and records what that changed. */
export function followCatalog({ lines, withdrawn, changes }: Selection, items: readonly Item[]): Selection {
  const next: Selection = { lines: [], withdrawn: [...withdrawn], changes: [...changes] };
  for (const line of lines) {
    const item = items.find(({ id }) => id === line.itemId);
    if (item) {
      const after = onTermsOf(item, line);
      const change = { before: { ...line, terms: line.terms ?? after.terms }, after };
      next.lines.push(after);
      if (aspectsOf(change).length > 0) next.changes.push(change);
    } else next.withdrawn.push(line.label);
  }
  return next;
}

/** Whether the catalog has changed anything that the customer would have to be told. */
export function isOutdated(lines: ChosenLine[], items: readonly Item[]): boolean {
  const { withdrawn, changes } = followCatalog({ ...NO_NEWS, lines }, items);
  return withdrawn.length + changes.length > 0;
}

export const countedLineOf = ({ item, quantity }: PricedLine): CountedLine => ({
  ...item,
  ...priceLine(item, quantity),
});
