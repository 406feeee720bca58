import type { Moment } from '@butcher/core/contract/fields';
import type { InputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import type { Item } from '@butcher/core/rules/items';
import { agreementCovers, holdDayOf } from '@butcher/core/rules/late-hold';
import { quantityOf } from '@butcher/core/rules/offers';
import { holdFor, estimateOf, priceLine } from '@butcher/core/rules/pricing';
import {
  countedLineOf,
  basketLineOf,
  chosenLineOf,
  findLine,
  isPartOf,
  NO_NEWS,
  priceSelection,
  type PricedLine,
  type Selection,
} from '../basket/selection';
import type { Intent } from './obstacles';
import type { Review } from './review';

/** What a customer has changed about an order, and not saved yet. */
interface OrderEdit {
  /** The version of the order that it was made on. */
  basis: Order;
  /** By line of the order. */
  quantities: Record<string, number>;
  added: Selection;
  /** Left out while the order stays where it is. Null when a day is chosen, but no time. */
  slot?: Moment | null;
}

export const blankEdit = (basis: Order): OrderEdit => ({
  basis,
  quantities: {},
  added: { ...NO_NEWS, lines: [] },
});

export interface EditOutcome {
  rows: { line: OrderLine; quantity: number }[];
  added: PricedLine[];
  estimateCents: number;
  changesLines: boolean;
  changesAnything: boolean;
  intent: Intent;
  input: InputOf<'edit_order'>;
}

/** The order as the edit would leave it, and the call that does so. */
export function outcomeOf(edit: OrderEdit, items: readonly Item[]): EditOutcome {
  const { basis: order, quantities, slot = order.slotStart } = edit;
  const rows = order.lines.map((line) => ({ line, quantity: quantities[line.id] ?? quantityOf(line) }));
  const kept = rows.filter(({ quantity }) => quantity > 0);
  const added = priceSelection(edit.added.lines, items);
  const grown = rows.filter(({ line, quantity }) => quantity > quantityOf(line));
  const wanted = [...grown.map(({ line }) => line), ...added.map(({ item }) => item)];
  const estimateCents = estimateOf([
    ...rows.map(({ line, quantity }) => priceLine(line, quantity)),
    ...added,
  ]);
  const changesLines = added.length > 0 || rows.some(({ line, quantity }) => quantity !== quantityOf(line));
  const isMoved = slot?.at !== order.slotStart.at;
  return {
    rows,
    added,
    estimateCents,
    changesLines,
    changesAnything: changesLines || isMoved,
    intent: {
      order,
      slot,
      wanted: wanted.length > 0 ? wanted : null,
      kept: kept.map(({ line }) => line),
      lines: [
        ...kept.map(({ line, quantity }) => ({ ...line, ...priceLine(line, quantity) })),
        ...added.map(countedLineOf),
      ],
      estimateCents: changesLines ? estimateCents : undefined,
    },
    input: {
      orderId: order.id,
      version: order.version,
      slotStart: isMoved ? slot?.at : undefined,
      lines: changesLines ? kept.map(({ line, quantity }) => ({ lineId: line.id, quantity })) : undefined,
      added: added.map(basketLineOf),
    },
  };
}

export interface EditCover {
  asksCard: boolean;
  /** The day of the hold, if it is then still to come. */
  holdOn: string | null;
}

/** What the edit means for the card, as the server will decide it. */
export function coverAfter(
  { stage, payment }: Order,
  outcome: EditOutcome,
  { holdOn, now }: Review,
): EditCover {
  const { changesAnything, changesLines, estimateCents, intent } = outcome;
  const { lateHold, status } = payment;
  if (!lateHold || !intent.slot)
    return { asksCard: stage === 'paid' && (changesLines || (changesAnything && holdOn !== null)), holdOn };
  const terms = { holdCents: holdFor(estimateCents), slotStart: new Date(intent.slot.at) };
  const isAgreed =
    status !== 'hold_failed' && (!changesAnything || agreementCovers(lateHold.agreedCents, terms, now));
  return isAgreed
    ? { asksCard: false, holdOn: holdDayOf(intent.slot.date) }
    : { asksCard: changesAnything, holdOn };
}

/** Carries an edit over to a newer version of its order. A line that both added is not added twice. */
export function carryOver(edit: OrderEdit, order: Order): OrderEdit {
  const quantities = { ...edit.quantities };
  let arrived = order.lines
    .filter(({ id }) => !edit.basis.lines.some((line) => line.id === id))
    .map(chosenLineOf);
  const lines = edit.added.lines.filter((line) => {
    const twin = findLine(arrived, line.itemId, line.choices);
    if (twin) quantities[twin.id] = line.quantity;
    arrived = arrived.filter((each) => each !== twin);
    return !twin;
  });
  return { ...edit, basis: order, quantities, added: { ...edit.added, lines } };
}

/** Whether the order has become just what the edit shows, as it does when a save's answer is lost. */
export function isFulfilledBy(order: Order, edit: OrderEdit, items: readonly Item[]): boolean {
  const { rows, added, intent, changesAnything } = outcomeOf(edit, items);
  const shown = [...rows.map(({ line, quantity }) => ({ ...chosenLineOf(line), quantity })), ...added].filter(
    ({ quantity }) => quantity > 0,
  );
  return (
    changesAnything &&
    intent.slot?.at === order.slotStart.at &&
    shown.length === order.lines.length &&
    shown.every((line) => isPartOf(order, line))
  );
}
