// The amounts in a row's price columns, and whether they are before VAT.
import { PRICE_ROLES, type Columns, type PriceRole } from '../../contract/price-lists.ts';
import { divideHalfUp } from '../money.ts';
import { amountIn, MICROS_PER_CENT, microsIn, weightsIn } from './amounts.ts';
import { cellAt, isBlank, type CellProblem } from './cells.ts';
import type { Mark } from './marks.ts';
import type { RowText } from './row-text.ts';
import { clueIn, clueInUnit, type Clue } from './units.ts';
import { isPassingRemark, saying, saysBeforeVat, saysWithVat } from './words.ts';

/** A formula, or a till that stores floats, gives 14.899999 for 14.90. */
const NOISE_MICROS = 50;
const MODE_OF_ROLE = { price: undefined, kiloPrice: 'weight', piecePrice: 'unit' } as const;

export interface ListedPrice {
  role: PriceRole;
  column: number;
  title: string;
  cell: string;
  micros: number;
  /** The words that say that it is before VAT. */
  beforeVat: string | undefined;
  /** What follows the amount, or else what its column says. */
  unit: Clue | undefined;
}

const saysCents = saying(/(?:\b|price|prix)cent(?:ime)?s\b/);

function unitOfColumn({ titles, sheet }: RowText, column: number, role: PriceRole): Clue | undefined {
  const [title, mode] = [cellAt(titles, column), MODE_OF_ROLE[role]];
  if (mode && title === cellAt(sheet.table.titles, column)) return { cell: title, mode };
  return weightsIn(title).length > 0 ? clueInUnit(title) : clueIn(title);
}

/** The nearest words on VAT decide. */
function beforeVatAt(row: RowText, column: number, suffix: string): string | undefined {
  const remarks = [row.at('name'), ...row.marks.map(({ cell }) => cell), ...row.headings, ...row.remarks];
  const nearest = [
    suffix,
    cellAt(row.titles, column),
    ...remarks.filter((text) => !isPassingRemark(text)),
    cellAt(row.sheet.table.titles, column),
  ].find((text) => saysWithVat(text) || saysBeforeVat(text));
  if (nearest === undefined) return row.notes.beforeVat;
  return saysBeforeVat(nearest) ? nearest : undefined;
}

function priceAt(row: RowText, column: number, role: PriceRole): ListedPrice | CellProblem {
  const [cell, next] = [cellAt(row.cells, column), cellAt(row.cells, column + 1)];
  // In a file separated by commas, an unquoted 14,90 arrives as 14 and 90.
  if (row.cells.length > row.titles.length && /^\d+$/.test(cell) && /^\d\d?(?:$| ?[€/])/.test(next))
    return { column: role, cell: `${cell},${next}`, problem: 'split_price' };
  const amount = amountIn(cell);
  if (!amount) return { column: role, cell, problem: { rule: 'not_a_number' } };

  const title = cellAt(row.titles, column);
  const micros = saysCents(title) ? divideHalfUp(amount.micros, 100) : amount.micros;
  const beforeVat = beforeVatAt(row, column, amount.suffix);
  const isWholeCents = (micros + NOISE_MICROS) % MICROS_PER_CENT <= 2 * NOISE_MICROS;
  if (!row.sheet.answer.roundsToCents && (amount.isAmbiguous || !(isWholeCents || beforeVat)))
    return { column: role, cell, problem: { rule: 'too_many_decimals' } };
  const ownUnit = clueInUnit(amount.suffix);
  const unit = ownUnit ? { ...ownUnit, cell } : unitOfColumn(row, column, role);
  return { role, column, title, cell, micros, beforeVat, unit };
}

export type ListedPrices = [ListedPrice, ...ListedPrice[]];

export const netPriceOf = ({ marks }: RowText): Mark | undefined =>
  marks.find(({ title, cell }) => saysBeforeVat(title) && microsIn(cell));

export function pricesOf(row: RowText): ListedPrices | CellProblem {
  const { cells, titles } = row;
  const { columns } = row.sheet;
  const net = netPriceOf(row);
  // Where the price with VAT was left empty, or its formula gives 0, the one before VAT stands in.
  const lacksPrice = PRICE_ROLES.every(
    (role) => !microsIn(row.at(role)) && !saysBeforeVat(cellAt(titles, columns[role])),
  );
  const sources: Columns = net && lacksPrice ? { price: net.column } : columns;
  const listed: ListedPrice[] = [];
  for (const role of PRICE_ROLES) {
    const column = sources[role];
    if (column === undefined || isBlank(cellAt(cells, column))) continue;
    const price = priceAt(row, column, role);
    if ('problem' in price) return price;
    listed.push(price);
  }
  const [first, ...more] = listed;
  return first ? [first, ...more] : { column: 'price', cell: '', problem: { rule: 'required' } };
}
