// A guess need not be clever: a column that gets no role here is asked about in the preview.
import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type PriceTable,
} from '@butcher/core/contract/price-lists';
import { nameKey } from '@butcher/core/rules/item-names';
import { amountIn, isMoney, vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { isZeroOrOne } from '@butcher/core/rules/price-lists/marks';
import {
  isBesideThePrice,
  namesPrice,
  namesRole,
  namesWeight,
  priceRoleOf,
  TITLES,
} from '@butcher/core/rules/price-lists/titles';
import { clueInText, modeOf } from '@butcher/core/rules/price-lists/units';
import {
  isTotal,
  saysBeforeVat,
  saysBuying,
  saysSelling,
  saysWithVat,
  sectionIn,
  wordsOf,
  isPassingRemark,
} from '@butcher/core/rules/price-lists/words';

type Table = Omit<PriceTable, 'guessedColumns'>;

export interface Column {
  index: number;
  title: string;
  /** Those of the priced rows that are not empty. */
  cells: string[];
}

/** The roles that a title is enough to give. */
const PLAIN_ROLES = [
  'id',
  'guests',
  'contents',
  'origin',
  'allergens',
  'pieceGrams',
  'minGrams',
  'usualQuantity',
  'choices',
  'noticeHours',
  'weekdays',
  'alcohol',
] as const;

/** Enough cells to tell what a column holds. */
const SAMPLE = 100;

/** Headings, remarks, totals and later headers say nothing of what a column holds. */
const pricedRows = ({ lines }: Pick<Table, 'lines'>): string[][] =>
  lines
    .map(({ cells }) => cells)
    .filter((cells) => cells.filter(Boolean).length > 1 && /\p{L}/u.test(cells.join()))
    .filter((cells) => cells.some(amountIn) && !isTotal(cells.find(Boolean) ?? ''));

export function columnsOf(table: Pick<Table, 'titles' | 'lines'>): Column[] {
  const rows = pricedRows(table);
  const length = Math.max(table.titles.length, ...rows.map((cells) => cells.length));
  return Array.from({ length }, (_, index) => ({
    index,
    title: cellAt(table.titles, index),
    cells: rows.map((cells) => cellAt(cells, index)).filter(Boolean),
  }));
}

export function holdsMostly({ cells }: Column, read: (cell: string) => unknown): boolean {
  const sample = cells.slice(0, SAMPLE);
  return sample.length > 0 && sample.filter((cell) => read(cell)).length >= sample.length / 2;
}

const holding = (columns: Column[], read: (cell: string) => unknown): Column[] =>
  columns.filter((column) => holdsMostly(column, read));

/** The surest title first. */
const titled = (columns: Column[], role: keyof typeof TITLES): Column[] =>
  TITLES[role].flatMap((pattern) => columns.filter(({ title }) => pattern.test(wordsOf(title))));

const bearing = (columns: Column[]): Column[] => columns.filter(({ title }) => !isBesideThePrice(title));

/** The first of those that score highest. */
const best = (columns: Column[], score: (column: Column) => number): Column | undefined =>
  columns.toSorted((a, b) => score(b) - score(a))[0];

/** "CR-4", "ART 012" and "saucisson-sec". */
const isCode = (cell: string): boolean => /^\S*[\d_]\S*$|^[A-Z]{1,4}\.? \d+$|^[a-z]+(?:-[a-z]+)+$/.test(cell);

export const isWording = (cell: string): boolean =>
  /\p{L}{2}/u.test(cell) && !isCode(cell) && !amountIn(cell) && !modeOf(cell);

/** Names differ from row to row, where families and origins repeat. A column of codes is never the name. */
function guessName(columns: Column[]): Column | undefined {
  const worded = holding(bearing(columns), isWording).filter(({ title }) => !namesRole(title, 'family'));
  const named = titled(columns, 'name').find((column) => !holdsMostly(column, isCode));
  return titled(worded, 'name')[0] ?? named ?? best(worded, ({ cells }) => new Set(cells).size);
}

/** Rates, or else a till's codes for them, which the butcher is asked about. */
function guessVat(columns: Column[]): Column | undefined {
  const named = titled(columns, 'vatRate').filter(
    ({ title }) =>
      !saysBuying(title) &&
      (/^(?:taux|tva|vat)\b/i.test(title) || !(namesPrice(title) || saysBeforeVat(title))),
  );
  const holdsRates = ({ cells }: Column): boolean =>
    cells.every(vatRateIn) && /5[.,]50? ?%|0[.,]055/.test(cells.join());
  return (
    holding(named, vatRateIn)[0] ??
    bearing(columns).find(holdsRates) ??
    holding(named, (cell) => !isMoney(cell))[0]
  );
}

/** Beside a column of weights, one that never says "piece" may be their unit, and not that of the price. */
function guessUnit(columns: Column[]): Column | undefined {
  const isOfPrice = ({ title, cells }: Column): boolean =>
    saysSelling(title) || cells.some((cell) => modeOf(cell) === 'unit');
  const ofUnits = holding(bearing(columns), (cell) => !amountIn(cell) && modeOf(cell));
  const unit =
    titled(columns, 'unit')[0] ??
    ofUnits.find((column) => isOfPrice(column) || /^$|prix/i.test(column.title));
  return unit && (isOfPrice(unit) || !columns.some(({ title, cells }) => namesWeight(title) && cells[0]))
    ? unit
    : undefined;
}

/** Without a title that says so, a column is the price only where no other could be. A supplier's list has none. */
function priceColumns(columns: Column[], { name = -1 }: Columns, { sheet, preamble }: Table): Column[] {
  const notes = [sheet, ...preamble.flatMap(({ cells }) => cells)];
  const isSuppliers = notes.some((text) => saysBuying(text) && !isPassingRemark(text));
  const possible = bearing(columns).filter(({ title }) => !isSuppliers || saysSelling(title));
  const named = possible.filter(({ title }) => namesPrice(title));
  const filled = named.filter(({ cells }) => cells.some(amountIn));
  const withVat = filled.filter(({ title }) => !saysBeforeVat(title));
  const amounts = holding(possible, amountIn).filter(({ index }) => index > name);
  const lone = amounts.filter(
    ({ title, cells }) => amounts.length === 1 && (!title || cells[0]?.includes('€')),
  );
  return [withVat, filled, named].find(({ length }) => length > 0) ?? lone;
}

/** Whatever its title, the column that best tells rows of one name apart holds their families. */
function guessFamily(columns: Column[], { name = 0, id }: Columns, table: Table): Column | undefined {
  const rows = pricedRows(table);
  const productsUnder = (column?: Column): number =>
    new Set(rows.map((cells) => `${cellAt(cells, column?.index)}\n${nameKey(cellAt(cells, name))}`)).size;
  const named = titled(columns, 'family');
  if (id !== undefined) return named[0];
  const grouping = holding(bearing(columns), (cell) => isWording(cell) && !clueInText(cell)).filter(
    (column) =>
      column.cells.length === rows.length &&
      (productsUnder(column) > productsUnder() || (!column.title && column.index < name)),
  );
  return best([...holding(named, (cell) => /\D/.test(cell)), ...grouping], productsUnder);
}

/** By title first, then by what the cells hold. */
export function guessColumns(table: Table): Columns {
  const guessed: Columns = {};
  let free = columnsOf(table);
  function give(role: ColumnRole, column: Column | undefined): void {
    if (column) guessed[role] = column.index;
    free = free.filter((other) => other !== column);
  }
  const likelihood = ({ title, cells }: Column): number =>
    Number(saysWithVat(title)) + cells.length / table.lines.length;

  for (const role of PLAIN_ROLES) give(role, titled(free, role)[0]);
  give('name', guessName(free));
  give('vatRate', guessVat(free));
  give('unit', guessUnit(free));
  const prices = Map.groupBy(priceColumns(free, guessed, table), ({ title }) => priceRoleOf(title));
  for (const role of PRICE_ROLES) give(role, best(prices.get(role) ?? [], likelihood));
  free = free.filter(({ title }) => !namesPrice(title));
  give('visible', holding(titled(free, 'visible'), (cell) => isZeroOrOne(cell) || !amountIn(cell))[0]);
  const leading = free.filter(({ title, index }) => !title && index === 0);
  give('code', titled(free, 'code')[0] ?? holding(leading, (cell) => /^\d{2,}[1-9]$/.test(cell))[0]);
  give('quantity', holding(titled(bearing(free), 'quantity'), (cell) => /\d/.test(cell))[0]);
  give('description', titled(free, 'description')[0]);
  give('family', guessFamily(free, guessed, table));
  give('section', holding(titled(free, 'section'), sectionIn)[0]);
  return guessed;
}
