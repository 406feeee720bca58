// The amounts in a row's price columns, and whether they are before VAT.
import { PRICE_ROLES, type Columns, type PriceRole } from '../../contract/price-lists.ts';
import { divideHalfUp } from '../money.ts';
import { VAT_RATES, type VatRate } from '../vat.ts';
import { amountIn, MICROS_PER_CENT, weightsIn } from './amounts.ts';
import { cellAt, isBlank, type CellProblem } from './cells.ts';
import type { LooseColumn } from './marks.ts';
import type { ProductLine } from './product-lines.ts';
import { priceRoleOf } from './titles.ts';
import { clueInUnit, modeInTitle, type Clue } from './units.ts';
import { isPassingRemark, saying, saysBeforeVat, saysWithVat } from './words.ts';

/** A formula, or a till that stores floats, gives 14.899999 for 14.90. */
const NOISE_MICROS = 50;
const WHOLE_RATE = 10_000;
const MODE_OF_ROLE = { price: undefined, kiloPrice: 'weight', piecePrice: 'unit' } as const;

/** What holds for every row of a sheet. */
export interface Layout {
  titles: string[];
  columns: Columns;
  loose: LooseColumn[];
  /** What is said of the whole list: the sheet's name, its titles, remarks and footers. */
  notes: { beforeVat: string | undefined; units: Clue[] };
  roundsToCents: boolean;
}

export interface ListedPrice {
  role: PriceRole;
  cell: string;
  micros: number;
  /** The words that say that it is before VAT. */
  beforeVat: string | undefined;
  /** What follows the amount, and what its column's title says. */
  ownUnit: Clue | undefined;
  columnUnit: Clue | undefined;
}

export const centsOf = (micros: number, addedVat = 0): number =>
  divideHalfUp(micros * (WHOLE_RATE + addedVat), MICROS_PER_CENT * WHOLE_RATE);

const saysCents = saying(/(?:\b|price|prix)cent(?:ime)?s\b/);

function unitOfColumn(title: string, role: PriceRole, isFirstHeader: boolean): Clue | undefined {
  const [grams = 1000] = weightsIn(title);
  if (grams !== 1000) return { cell: title, otherQuantity: { grams } };
  const states = (isFirstHeader ? MODE_OF_ROLE[role] : undefined) ?? modeInTitle(title);
  return states && { cell: title, states };
}

function priceAt(
  line: ProductLine,
  column: number,
  role: PriceRole,
  layout: Layout,
): ListedPrice | CellProblem {
  const [cell, next] = [cellAt(line.cells, column), cellAt(line.cells, column + 1)];
  const title = cellAt(line.titles, column);
  // In a file separated by commas, an unquoted 14,90 arrives as 14 and 90.
  const spills =
    line.cells.length > line.titles.length && (title !== '' || column + 1 !== layout.columns.vatRate);
  if (spills && /^\d+$/.test(cell) && /^\d\d?(?:$| ?[€/])/.test(next))
    return { column: role, cell: `${cell},${next}`, problem: 'split_price' };
  const amount = amountIn(cell);
  if (!amount) return { column: role, cell, problem: { rule: 'not_a_number' } };

  const micros = saysCents(title) ? divideHalfUp(amount.micros, 100) : amount.micros;
  const ofRow = [layout.columns.name, ...layout.loose.map((each) => each.column)].map((at) =>
    cellAt(line.cells, at),
  );
  const nearestOnVat = [amount.suffix, title, ...ofRow, ...line.headings, layout.notes.beforeVat ?? ''].find(
    (text) => (saysWithVat(text) || saysBeforeVat(text)) && (text === title || !isPassingRemark(text)),
  );
  const beforeVat = saysBeforeVat(nearestOnVat ?? '') ? nearestOnVat : undefined;
  const isWholeCents = (micros + NOISE_MICROS) % MICROS_PER_CENT <= 2 * NOISE_MICROS;
  if (!layout.roundsToCents && (amount.isAmbiguous || !(isWholeCents || beforeVat)))
    return { column: role, cell, problem: { rule: 'too_many_decimals' } };
  const ownUnit = clueInUnit(amount.suffix);
  const columnUnit =
    line.headerAsHeading === 'ended'
      ? undefined
      : unitOfColumn(title, role, title === cellAt(layout.titles, column));
  return { role, cell, micros, beforeVat, ownUnit: ownUnit && { ...ownUnit, cell }, columnUnit };
}

export interface RowPrices {
  listed: [ListedPrice, ...ListedPrice[]];
  /** The loose columns whose amount is the same price again, with or without its VAT. */
  explained: number[];
  /** The rate that leads from the row's price before VAT to its price with it. */
  impliedRate: VatRate | undefined;
}

export function pricesOf(
  line: ProductLine,
  layout: Layout,
  listedRate: VatRate | undefined,
): RowPrices | CellProblem {
  const microsAt = (column: number | undefined): number => amountIn(cellAt(line.cells, column))?.micros ?? 0;
  const isNet = (column: number | undefined): boolean => saysBeforeVat(cellAt(line.titles, column));
  const amounts = layout.loose.map(({ column }) => column).filter(microsAt);
  const net = amounts.find(isNet);
  let sources = PRICE_ROLES.flatMap((role) => {
    const column = layout.columns[role];
    return column === undefined || isBlank(cellAt(line.cells, column)) ? [] : { role, column };
  });
  // Where the price with VAT was left empty, or its formula gives 0, the one before VAT stands in.
  const lacksPrice = !sources.some(({ column }) => microsAt(column));
  if (lacksPrice && net !== undefined && !PRICE_ROLES.some((role) => isNet(layout.columns[role])))
    sources = [{ role: priceRoleOf(cellAt(line.titles, net)), column: net }];

  const listed: ListedPrice[] = [];
  for (const { role, column } of sources) {
    const price = priceAt(line, column, role, layout);
    if ('problem' in price) return price;
    listed.push(price);
  }
  const [first, ...more] = listed;
  if (!first) return { column: 'price', cell: '', problem: { rule: 'required' } };

  const leadsToPrice = (column: number | undefined, rate: number): boolean =>
    listed.some(
      ({ micros }) => Math.abs(centsOf(microsAt(column), rate) - centsOf(micros)) <= Math.sign(rate),
    );
  const impliedRate = (listedRate ? [listedRate] : VAT_RATES).find(
    (rate) => net !== undefined && leadsToPrice(net, rate),
  );
  const explained = amounts.filter((column) => leadsToPrice(column, 0) || (column === net && impliedRate));
  return { listed: [first, ...more], explained, impliedRate };
}
