import type { OrderLine } from '../contract/order-lines.ts';
import type { Order } from '../contract/orders.ts';
import { consentNeeded, type OrderToChange } from './consent.ts';
import { enteredLinesOf, type EnteredLine } from './entered-lines.ts';
import { quantityOf } from './offers.ts';
import { priceLine } from './pricing.ts';

interface DraftedChange {
  /** The order's lines that are missing, or that staff have taken out. */
  gone: OrderLine[];
  /** What the order would hold. A missing line that nothing replaces stays in it, as missing. */
  wanted: EnteredLine[];
  isChanged: boolean;
  needs: ReturnType<typeof consentNeeded>;
}

const goneFrom = (lines: readonly OrderLine[], entered: readonly EnteredLine[]): OrderLine[] =>
  lines.filter((line) => !entered.some(({ id }) => id === line.id));

const isReplaced = ({ id }: OrderLine, entered: readonly EnteredLine[]): boolean =>
  entered.some(({ replaces }) => replaces === id);

/** What the lines that staff have entered would do to a customer's order. */
export function draftedChange(order: OrderToChange, entered: readonly EnteredLine[]): DraftedChange {
  const { lines } = order;
  const gone = goneFrom(lines, entered);
  const stillMissing = gone.filter((line) => line.unavailable && !isReplaced(line, entered));
  const wanted = [...entered, ...enteredLinesOf(stillMissing)];
  const after = wanted.map(({ id, isKept, offer, quantity, replaces }) => ({
    ...offer,
    ...priceLine(offer, quantity),
    // A line on other terms keeps its id on screen, and is a new one to the order.
    id: isKept ? id : `new ${id}`,
    replaces,
  }));
  const isUntouched = (line: OrderLine): boolean =>
    after.some((each) => each.id === line.id && quantityOf(each) === quantityOf(line));
  return {
    gone,
    wanted,
    isChanged: after.length !== lines.length || !lines.every(isUntouched),
    needs: consentNeeded(order, after),
  };
}

/** Until staff say otherwise, a line that they add stands in for the first one that is gone. */
export function withReplacement(
  lines: readonly OrderLine[],
  former: readonly EnteredLine[],
  entered: readonly EnteredLine[],
): EnteredLine[] {
  const replaces = goneFrom(lines, entered).find((line) => !isReplaced(line, entered))?.id;
  return entered.map((line) => (former.some(({ id }) => id === line.id) ? line : { ...line, replaces }));
}

/** Whether the order holds these lines, or proposes them: a change may go through and lose its reply. */
export function holdsChange(
  { lines, proposedChange }: Pick<Order, 'lines' | 'proposedChange'>,
  wanted: readonly EnteredLine[],
): boolean {
  const held = proposedChange?.lines ?? lines;
  return (
    held.length === wanted.length &&
    held.every(
      (line, index) =>
        line.label === wanted[index]?.offer.label && quantityOf(line) === wanted[index].quantity,
    )
  );
}
