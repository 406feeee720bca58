import type { OrderLine } from '../contract/order-lines.ts';
import type { Order } from '../contract/orders.ts';
import { offeredAmong } from './choices.ts';
import { isSameValue } from './edits.ts';
import { enteredLinesOf, itemFor, staffLineOf, type EnteredLine } from './entered-lines.ts';
import type { Item } from './items.ts';
import { itemIdOf, measureOf } from './offers.ts';

/** An order as staff have typed it so far. What is still missing is blank. */
export interface TypedOrder {
  contact: { id: string; name: string; phone: string };
  lines: EnteredLine[];
  date: string;
  /** A half of the day, or a time as it was typed. */
  time: string;
  teamNote: string;
}

export const typedOrderOf = (order: Order): TypedOrder => ({
  contact: { id: order.contactId ?? '', name: order.customerName ?? '', phone: order.customerPhone ?? '' },
  lines: enteredLinesOf(order.lines),
  date: order.slotStart.date,
  time: order.halfDay ?? order.slotStart.time,
  teamNote: order.teamNote ?? '',
});

const isSameLine = (one: EnteredLine, other: EnteredLine): boolean =>
  isSameValue(staffLineOf(one), staffLineOf(other));

/** The lines of `after` that `before` does not have as they are. */
export const linesNewIn = (after: TypedOrder, before: TypedOrder): EnteredLine[] =>
  after.lines.filter((line) => !before.lines.some((other) => isSameLine(line, other)));

const wordingOf = (order: TypedOrder): unknown => ({ ...order, lines: order.lines.map(staffLineOf) });

export const isSameOrder = (one: TypedOrder, other: TypedOrder): boolean =>
  isSameValue(wordingOf(one), wordingOf(other));

/** Each field is `theirs`, unless `own` has changed it. */
const combineFields = <Fields extends object>(seen: Fields, own: Fields, theirs: Fields): Fields => ({
  ...theirs,
  ...Object.fromEntries(
    Object.entries(own).filter(([field, value]) => !isSameValue(value, seen[field as keyof Fields])),
  ),
});

/** Two people's changes to what both had `seen`. Where both changed one thing, `own` stands. */
export function combineChanges(seen: TypedOrder, own: TypedOrder, theirs: TypedOrder): TypedOrder {
  const twinIn = ({ lines }: TypedOrder, line: EnteredLine): EnteredLine | undefined =>
    lines.find(({ id }) => id === line.id);

  const ownLines = own.lines.flatMap((line) => {
    const [before, now] = [twinIn(seen, line), twinIn(theirs, line)];
    if (before && isSameLine(line, before)) return now ?? [];
    return now ? line : { ...line, isKept: false };
  });
  return {
    ...combineFields(seen, own, theirs),
    ...(own.contact.id === theirs.contact.id && {
      contact: combineFields(seen.contact, own.contact, theirs.contact),
    }),
    lines: [...ownLines, ...theirs.lines.filter((line) => !twinIn(seen, line) && !twinIn(own, line))],
  };
}

/** All of a line that cannot change while it is kept. */
function fixedTermsOf({ offer, choices }: EnteredLine): unknown {
  const itemId = itemIdOf(offer);
  return itemId ? [itemId, measureOf(offer), choices] : [offer.label, offer.priceCents, offer.vatRate];
}

/** For what was typed before its order was `booked`: each line becomes the order's own, where it has one. */
export function withBookedLines(typed: TypedOrder, booked: TypedOrder): TypedOrder {
  const unmatched = new Set(booked.lines);
  const lines = typed.lines.map((line) => {
    const twin = [...unmatched].find((other) => isSameValue(fixedTermsOf(other), fixedTermsOf(line)));
    if (!twin) return line;
    unmatched.delete(twin);
    return { ...twin, quantity: line.quantity, note: line.note };
  });
  return { ...typed, lines };
}

/** An earlier order at today's prices, which a free line does not have. `gone` names what cannot be had again. */
export function repeatLines(
  earlier: readonly OrderLine[],
  items: readonly Item[],
): { lines: EnteredLine[]; gone: string[] } {
  const gone: string[] = [];
  const lines = enteredLinesOf(earlier).flatMap(({ offer, ...line }) => {
    if (!itemIdOf(offer)) return { ...line, isKept: false, offer: { ...offer, priceCents: 0 } };
    const item = itemFor(offer, items);
    if (!item) {
      gone.push(offer.label);
      return [];
    }
    const choices = offeredAmong(item.choices, line.choices);
    const lost = line.choices.filter((choice) => !choices.includes(choice));
    if (lost.length > 0) gone.push(`${lost.join(', ')} (${item.label})`);
    return { ...line, isKept: false, offer: item, choices };
  });
  return { lines, gone };
}
