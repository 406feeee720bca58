import { Price } from '../../contract/fields.ts';
import { PRICE_ROLES, type Columns, type PriceRole } from '../../contract/price-lists.ts';
import { divideHalfUp } from '../money.ts';
import type { VatRate } from '../vat.ts';
import { amountIn, MICROS_PER_CENT } from './amounts.ts';
import { cellAt, type ProductLine } from './product-lines.ts';
import { checked, RowRefused } from './row-problem.ts';
import {
  bareUnit,
  isOtherQuantity,
  modeAtEnd,
  modeInTitle,
  modeOf,
  saysBeforeVat,
  saysCents,
  saysWithVat,
  type Mode,
} from './words.ts';

/** A formula, or a till that stores floats, gives 14.899999 for 14.90. */
const NOISE_MICROS = 50;
const WHOLE_RATE = 10_000;

export interface Layout {
  titles: string[];
  columns: Columns;
  /** A title or a footer says so of the whole list. */
  isBeforeVat: boolean;
  roundsToCents: boolean;
}

export interface ListedPrice {
  cell: string;
  micros: number;
  isBeforeVat: boolean;
  mode: Mode | undefined;
}

/** In a file separated by commas, an unquoted 14,90 arrives as 14 and 90. */
function isSplit({ cells }: ProductLine, column: number, { titles, columns }: Layout): boolean {
  const next = column + 1;
  const spills = titles.length > 0 ? cells.length > titles.length : !Object.values(columns).includes(next);
  const expectsText = [
    columns.name,
    columns.unit,
    columns.section,
    columns.origin,
    columns.description,
  ].includes(next);
  return (
    (spills || expectsText) &&
    /^\d+$/.test(cellAt(cells, column)) &&
    /^\d\d?(?:$| ?[€/])/.test(cellAt(cells, next))
  );
}

function listedPrice(line: ProductLine, role: PriceRole, layout: Layout): ListedPrice | undefined {
  const column = layout.columns[role];
  const cell = cellAt(line.cells, column);
  if (column === undefined || /^[-–—/ €]*$/.test(cell)) return undefined;
  if (isSplit(line, column, layout))
    throw new RowRefused(role, `${cell},${cellAt(line.cells, column + 1)}`, 'split_price');

  const amount = amountIn(cell);
  const title = cellAt(line.laterTitles ?? layout.titles, column);
  if (amount && (isOtherQuantity(amount.suffix) || /\d ?(?:g|gr|grammes)\b/i.test(title)))
    throw new RowRefused(role, cell, 'other_quantity');
  if (!amount || (bareUnit(amount.suffix) && !modeOf(amount.suffix)))
    throw new RowRefused(role, cell, { rule: 'not_a_number' });

  const { suffix } = amount;
  const micros = saysCents(title) ? divideHalfUp(amount.micros, 100) : amount.micros;
  const vatMention = [suffix, title].find((text) => saysWithVat(text) || saysBeforeVat(text));
  const isBeforeVat = vatMention === undefined ? layout.isBeforeVat : saysBeforeVat(vatMention);
  const isWholeCents = (micros + NOISE_MICROS) % MICROS_PER_CENT <= 2 * NOISE_MICROS;
  if (!layout.roundsToCents && (amount.isAmbiguous || !(isWholeCents || isBeforeVat)))
    throw new RowRefused(role, cell, { rule: 'too_many_decimals' });

  const modeOfRole = ({ price: undefined, kiloPrice: 'weight', piecePrice: 'unit' } as const)[role];
  const modeOfColumn = (line.laterTitles ? undefined : modeOfRole) ?? modeInTitle(title);
  return { cell, micros, isBeforeVat, mode: modeOf(suffix) ?? modeOfColumn };
}

export interface RowPrices {
  /** Undefined where the row names no unit, or two. */
  mode: Mode | undefined;
  prices: Record<Mode, ListedPrice>;
}

export function pricesOf(line: ProductLine, layout: Layout): RowPrices {
  const listed = PRICE_ROLES.flatMap((role) => listedPrice(line, role, layout) ?? []);
  const [first] = listed;
  if (!first) throw new RowRefused('price', '', { rule: 'required' });
  const unit = cellAt(line.cells, layout.columns.unit);
  if (!modeOf(unit) && isOtherQuantity(unit)) throw new RowRefused('unit', unit, 'other_quantity');

  const priceFor = (mode: Mode): ListedPrice => listed.find((price) => price.mode === mode) ?? first;
  const prices = { weight: priceFor('weight'), unit: priceFor('unit') };
  const stated =
    modeOf(unit) ?? modeAtEnd(cellAt(line.cells, layout.columns.name)) ?? modeAtEnd(line.heading);
  if (stated) return { prices, mode: (prices[stated].mode ?? stated) === stated ? stated : undefined };
  return { prices, mode: listed.length === 1 && bareUnit(unit) === '' ? first.mode : undefined };
}

export const centsOf = ({ cell, micros }: ListedPrice, addedVat: VatRate | undefined): number =>
  checked(
    Price,
    'price',
    cell,
    divideHalfUp(micros * (WHOLE_RATE + (addedVat ?? 0)), MICROS_PER_CENT * WHOLE_RATE),
  );
