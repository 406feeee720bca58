// A guess need not be clever: a column that gets no role here is asked about in the preview.
import type { ColumnRole, Columns, PriceTable } from '@butcher/core/contract/price-lists';
import { nameKey } from '@butcher/core/rules/item-names';
import { amountIn, isMoney, vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { isOnSale } from '@butcher/core/rules/price-lists/details';
import { isNumber } from '@butcher/core/rules/price-lists/marks';
import {
  isBesideThePrice,
  namesPrice,
  namesRole,
  namesWeight,
  priceRoleOf,
  TITLES,
  type TitledRole,
} from '@butcher/core/rules/price-lists/titles';
import { clueIn, modeOf, unitIn } from '@butcher/core/rules/price-lists/units';
import {
  isPassingRemark,
  isStatus,
  isTotal,
  saysBeforeVat,
  saysBuying,
  saysSelling,
  saysWithVat,
  sectionIn,
  wordsOf,
} from '@butcher/core/rules/price-lists/words';

type Table = Omit<PriceTable, 'guessedColumns'>;

export interface Column {
  index: number;
  title: string;
  /** Those of the priced rows that are not empty. */
  cells: string[];
}

type Test = (column: Column, all: Column[]) => boolean;

/** Enough cells to tell what a column holds. */
export const SAMPLE = 100;

/** Headings, remarks, totals and later headers say nothing of what a column holds. */
export function columnsOf({ titles, lines }: Pick<Table, 'titles' | 'lines'>): Column[] {
  const rows = lines
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter(Boolean).length > 1 && /\p{L}/u.test(cells.join()))
    .filter((cells) => cells.some(amountIn) && !isTotal(cells.find(Boolean) ?? ''));
  const length = Math.max(titles.length, ...rows.map((cells) => cells.length));
  return Array.from({ length }, (_, index) => ({
    index,
    title: cellAt(titles, index),
    cells: rows.map((cells) => cellAt(cells, index)).filter(Boolean),
  }));
}

function shareOf({ cells }: Column, read: (cell: string) => unknown): number {
  const sample = cells.slice(0, SAMPLE);
  return sample.filter((cell) => read(cell)).length / Math.max(sample.length, 1);
}

export const holdsMostly = (column: Column, read: (cell: string) => unknown): boolean =>
  shareOf(column, read) >= 0.5;

/** "CR-4", "ART 012" and "saucisson-sec". */
const isCode = (cell: string): boolean => /^\S*[\d_]\S*$|^[A-Z]{1,4}\.? \d+$|^[a-z]+(?:-[a-z]+)+$/.test(cell);

const isUnit = (cell: string): boolean => !amountIn(cell) && modeOf(cell) !== undefined;

const isWording = (cell: string): boolean =>
  /\p{L}{2}/u.test(cell) && !isCode(cell) && !amountIn(cell) && !modeOf(cell);

export const variety = ({ cells }: Column): number => new Set(cells).size;

export const mayHoldNames = (column: Column): boolean =>
  holdsMostly(column, isWording) &&
  !isBesideThePrice(column) &&
  !(['family', 'origin', 'allergens'] as const).some((role) => namesRole(column.title, role));

/** Beside a column of weights, one that never says "piece" may be their unit, and not that of the price. */
const isUnitOfPrice: Test = ({ title, cells }, all) =>
  saysSelling(title) ||
  cells.some((cell) => modeOf(cell) === 'unit') ||
  !all.some((other) => namesWeight(other.title) && other.cells.length > 0);

/** How well a column's cells fit a role whose titles can mislead, from 0 to 1. */
const FITS: Partial<Record<TitledRole, (column: Column, all: Column[]) => number>> = {
  name: (column) => 1 - shareOf(column, isCode),
  unit: (column, all) => Number(isUnitOfPrice(column, all) && !isBesideThePrice(column)),
  family: (column) => shareOf(column, (cell) => /\D/.test(cell)),
  section: (column) => shareOf(column, sectionIn),
  vatRate: (column) =>
    saysBuying(column.title) ? 0 : Math.max(shareOf(column, vatRateIn), (1 - shareOf(column, isMoney)) / 2),
  visible: (column) =>
    shareOf(column, (cell) => !isNumber(cell) && isOnSale(cell, column.title) !== undefined),
  quantity: (column) => (isBesideThePrice(column) ? 0 : shareOf(column, (cell) => /\d/.test(cell))),
};

/** The roles that need no title. */
const KNOWN_BY_CELLS: [ColumnRole, Test][] = [
  ['vatRate', ({ cells }) => cells.every(vatRateIn) && /5[.,]50? ?%|0[.,]055/.test(cells.join())],
  [
    'unit',
    (column, all) => holdsMostly(column, isUnit) && column.cells.some(unitIn) && isUnitOfPrice(column, all),
  ],
  ['visible', (column) => holdsMostly(column, isStatus)],
];

/** Words on every row are families if they tell rows of one name apart. */
function holdsFamilies(column: Column, names: Column, titled: Column | undefined): boolean {
  const productsUnder = (families?: Column): number =>
    new Set(names.cells.map((name, row) => [families?.cells[row], nameKey(name)].join())).size;
  return (
    column.cells.length === names.cells.length &&
    holdsMostly(column, (cell) => isWording(cell) && !clueIn(cell)) &&
    productsUnder(column) > productsUnder(titled)
  );
}

/** A title's first word tells "Prix TVA incluse" from "TVA sur le prix" and "Unité de prix". */
const isTitledAsPrice = ({ title }: Column): boolean =>
  namesPrice(title) && !/^(?:taux|tva|vat|unit[eé]|mode|type) /i.test(title);

/** Without a title that says so, a column is the price only where no other could be. A supplier's list has none. */
function priceColumns(columns: Column[], name: number, { sheet, preamble }: Table): Column[] {
  const notes = [sheet, ...preamble.flatMap(({ cells }) => cells)];
  const isSuppliers = notes.some((text) => saysBuying(text) && !isPassingRemark(text));
  const possible = columns.filter(({ title }) => !isSuppliers || saysSelling(title));
  const named = possible
    .filter(({ title }) => namesPrice(title))
    .sort(
      (a, b) =>
        Number(saysWithVat(b.title)) - Number(saysWithVat(a.title)) || b.cells.length - a.cells.length,
    );
  const filled = named.filter(({ cells }) => cells.some(amountIn));
  const withVat = filled.filter(({ title }) => !saysBeforeVat(title));
  const [lone, other] = possible.filter((column) => column.index > name && holdsMostly(column, amountIn));
  const isPlain = lone && !other && (!lone.title || lone.cells[0]?.includes('€'));
  return [withVat, filled, named].find(({ length }) => length > 0) ?? (isPlain ? [lone] : []);
}

/** Each role goes to the first free column that has its title and fits it, or else that plainly holds it. */
export function guessColumns(table: Table): Columns {
  const all = columnsOf(table);
  const isExport = all.some(({ title }) => namesRole(title, 'id'));
  const guessed: Columns = {};
  const isFree = ({ index }: Column): boolean => !Object.values(guessed).includes(index);
  function give(role: ColumnRole, column: Column | undefined): void {
    if (column) guessed[role] ??= column.index;
  }

  const unpriced = all.filter((column) => !isTitledAsPrice(column));
  for (const role of Object.keys(TITLES) as TitledRole[]) {
    const fit = (column: Column): number => (isExport ? 1 : (FITS[role]?.(column, all) ?? 1));
    const fitting = TITLES[role].flatMap((pattern) =>
      unpriced
        .filter((column) => pattern.test(wordsOf(column.title)) && fit(column) >= 0.5)
        .sort((a, b) => fit(b) - fit(a)),
    );
    const mostVaried =
      role === 'name' ? all.filter(mayHoldNames).sort((a, b) => variety(b) - variety(a)) : [];
    give(role, [...fitting, ...mostVaried].find(isFree));
  }

  const rest = (): Column[] => all.filter((column) => isFree(column) && !isBesideThePrice(column));
  for (const [role, holds] of KNOWN_BY_CELLS)
    give(
      role,
      rest().find((column) => holds(column, all)),
    );
  for (const column of priceColumns(rest(), guessed.name ?? -1, table))
    give(priceRoleOf(column.title), column);
  const [name, family] = [all[guessed.name ?? -1], all[guessed.family ?? -1]];
  const grouping = name && rest().find((column) => holdsFamilies(column, name, family));
  return grouping ? { ...guessed, family: grouping.index } : guessed;
}
