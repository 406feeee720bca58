// The amounts of one row: those in its price columns, and any other that might be its price instead.
import { PRICE_ROLES, type Columns, type PriceRole } from '../../contract/price-lists.ts';
import { divideHalfUp } from '../money.ts';
import { isSteepMove } from '../price-moves.ts';
import { VAT_RATES, type VatRate } from '../vat.ts';
import { amountIn, MICROS_PER_CENT, weightsIn } from './amounts.ts';
import { cellAt, type CellProblem } from './cells.ts';
import { isRemark, beforeVatMention } from './headings.ts';
import type { Mark } from './marks.ts';
import type { ProductLine } from './product-lines.ts';
import { namesWeight, namesPrice, priceRoleOf } from './titles.ts';
import { clueInText, clueInUnit, modeInTitle, type Clue } from './units.ts';
import { isPassingRemark, saysBeforeVat, saysCents, saysWithVat } from './words.ts';

/** A formula, or a till that stores floats, gives 14.899999 for 14.90. */
const NOISE_MICROS = 50;
const WHOLE_RATE = 10_000;

/** What holds for every row of a sheet. */
export interface Layout {
  titles: string[];
  columns: Columns;
  /** The columns that have no role, and are not known to be beside the price. */
  looseColumns: number[];
  /** What to ask about in those columns, by `markKey`. */
  marks: Map<string, Mark>;
  /** What a title or a footer says of the whole list. */
  beforeVatRemark: string | undefined;
  unitRemark: Clue | undefined;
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

/** In a file separated by commas, an unquoted 14,90 arrives as 14 and 90. */
function isSplit({ cells }: ProductLine, column: number, { titles, columns }: Layout): boolean {
  const next = column + 1;
  const spills = titles.length > 0 ? cells.length > titles.length : next !== columns.vatRate;
  const expectsText = [
    columns.name,
    columns.unit,
    columns.family,
    columns.origin,
    columns.description,
  ].includes(next);
  return (
    (spills || expectsText) &&
    /^\d+$/.test(cellAt(cells, column)) &&
    /^\d\d?(?:$| ?[€/])/.test(cellAt(cells, next))
  );
}

function unitOfColumn(title: string, role: PriceRole, line: ProductLine): Clue | undefined {
  const [grams] = weightsIn(title);
  if (line.mayHaveLeftTitles) return undefined;
  if (grams && grams !== 1000) return { cell: title, otherQuantity: { grams } };
  const modeOfRole = ({ price: undefined, kiloPrice: 'weight', piecePrice: 'unit' } as const)[role];
  const states =
    (line.laterTitles ? undefined : modeOfRole) ?? modeInTitle(title) ?? clueInText(title)?.states;
  return states && { cell: title, states };
}

function priceAt(
  line: ProductLine,
  column: number,
  role: PriceRole,
  layout: Layout,
): ListedPrice | CellProblem {
  const cell = cellAt(line.cells, column);
  if (isSplit(line, column, layout))
    return { column: role, cell: `${cell},${cellAt(line.cells, column + 1)}`, problem: 'split_price' };
  const amount = amountIn(cell);
  if (!amount) return { column: role, cell, problem: { rule: 'not_a_number' } };

  const title = cellAt(line.laterTitles ?? layout.titles, column);
  const micros = saysCents(title) ? divideHalfUp(amount.micros, 100) : amount.micros;
  const marks = layout.looseColumns
    .map((each) => cellAt(line.cells, each))
    .filter((mark) => mark.split(' ').length < 3);
  const beforeVat = beforeVatMention([
    amount.suffix,
    ...[cellAt(line.cells, layout.columns.name), ...marks].filter(
      (text) => !saysWithVat(title) && !isPassingRemark(text),
    ),
    title,
    ...line.headings.filter((text) => !(isRemark(text) && isPassingRemark(text))),
    layout.beforeVatRemark ?? '',
  ]);
  const isWholeCents = (micros + NOISE_MICROS) % MICROS_PER_CENT <= 2 * NOISE_MICROS;
  if (!layout.roundsToCents && (amount.isAmbiguous || !(isWholeCents || beforeVat)))
    return { column: role, cell, problem: { rule: 'too_many_decimals' } };
  const ownUnit = clueInUnit(amount.suffix);
  return {
    role,
    cell,
    micros,
    beforeVat,
    ownUnit: ownUnit && { ...ownUnit, cell },
    columnUnit: unitOfColumn(title, role, line),
  };
}

export interface RowPrices {
  listed: [ListedPrice, ...ListedPrice[]];
  /** Another column holds an amount that may be the price. */
  hasRival: boolean;
  /** The rate that leads from the row's price before VAT to its price with it. */
  impliedRate: VatRate | undefined;
}

export function pricesOf(
  line: ProductLine,
  layout: Layout,
  listedRate: VatRate | undefined,
): RowPrices | CellProblem {
  const loose = layout.looseColumns.flatMap((column) => {
    const cell = cellAt(line.cells, column);
    const { micros = 0, suffix = '' } = amountIn(cell) ?? {};
    const title = cellAt(line.laterTitles ?? layout.titles, column);
    return micros > 0 && (namesPrice(title) || !clueInUnit(suffix)) ? { column, cell, micros, title } : [];
  });
  const filled = PRICE_ROLES.flatMap((role) => {
    const column = layout.columns[role];
    return column === undefined || /^[-–—/ €]*$/.test(cellAt(line.cells, column)) ? [] : { role, column };
  });
  // Where the price with VAT was left empty, or its formula gives 0, the one before VAT stands in.
  const [net, otherNet] = loose.filter(({ title }) => saysBeforeVat(title));
  const standsIn =
    net &&
    !otherNet &&
    filled.every(({ column }) => amountIn(cellAt(line.cells, column))?.micros === 0) &&
    !PRICE_ROLES.some((role) => saysBeforeVat(cellAt(layout.titles, layout.columns[role])));

  const listed: ListedPrice[] = [];
  for (const { role, column } of standsIn ? [{ role: priceRoleOf(net.title), column: net.column }] : filled) {
    const price = priceAt(line, column, role, layout);
    if ('problem' in price) return price;
    listed.push(price);
  }
  const [first, ...more] = listed;
  if (!first) return { column: 'price', cell: '', problem: { rule: 'required' } };

  const leadsToPrice = (micros: number, rate: number): boolean =>
    listed.some((price) => Math.abs(centsOf(micros, rate) - centsOf(price.micros)) <= Math.sign(rate));
  const rateFrom = ({ title, micros }: (typeof loose)[number]): VatRate | undefined =>
    (listedRate ? [listedRate] : VAT_RATES).find(
      (rate) => saysBeforeVat(title) && leadsToPrice(micros, rate),
    );
  const looksLikePrice = ({ title, cell, micros }: (typeof loose)[number]): boolean =>
    namesPrice(title) ||
    (!namesWeight(title) && (/€|[.,]\d\d$/.test(cell) || !isSteepMove(first.micros, micros)));
  return {
    listed: [first, ...more],
    hasRival: loose.some(
      (other) => looksLikePrice(other) && !leadsToPrice(other.micros, 0) && !rateFrom(other),
    ),
    impliedRate: net && rateFrom(net),
  };
}
