import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type PriceRole,
  type PriceTable,
} from '@butcher/core/contract/price-lists';
import { nameKey } from '@butcher/core/rules/item-names';
import { isMoney, amountIn, vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { isZeroOrOne } from '@butcher/core/rules/price-lists/marks';
import {
  namesOffer,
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
  wordsOf,
  isPassingRemark,
  saysBeforeVat,
  saysBuying,
  saysSelling,
  saysWithVat,
  sectionIn,
} from '@butcher/core/rules/price-lists/words';

type Table = Omit<PriceTable, 'guessedColumns'>;

export interface Column {
  index: number;
  title: string;
  cells: string[];
}

/** The roles that a title is enough to give. */
const PLAIN_ROLES = [
  'id',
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

/** Headings, remarks, totals and later headers say nothing of what a column holds. */
const pricedRows = ({ lines }: Pick<Table, 'lines'>): string[][] =>
  lines
    .map(({ cells }) => cells)
    .filter(
      (cells) =>
        cells.some((cell) => /\p{L}/u.test(cell)) &&
        cells.filter(Boolean).length > 1 &&
        !isTotal(cells.find(Boolean) ?? '') &&
        cells.some(amountIn),
    );

export function columnsOf(table: Pick<Table, 'titles' | 'lines'>): Column[] {
  const rows = pricedRows(table);
  return Array.from(
    { length: Math.max(table.titles.length, ...rows.map(({ length }) => length)) },
    (_, index) => ({
      index,
      title: cellAt(table.titles, index),
      cells: rows.map((cells) => cellAt(cells, index)).filter(Boolean),
    }),
  );
}

/** Enough cells to tell what a column holds. */
const SAMPLE = 100;

export function holdsMostly({ cells }: Column, read: (cell: string) => unknown): boolean {
  const sample = cells.slice(0, SAMPLE);
  return sample.length > 0 && sample.filter((cell) => read(cell)).length >= sample.length / 2;
}

/** "CR-4", "ART 012" and "saucisson-sec". */
const isCode = (cell: string): boolean => /^\S*[\d_]\S*$|^[A-Z]{1,4}\.? \d+$|^[a-z]+(?:-[a-z]+)+$/.test(cell);

export const isWording = (cell: string): boolean =>
  /\p{L}{2}/u.test(cell) && !isCode(cell) && !amountIn(cell) && !modeOf(cell);

const isUnit = (cell: string): boolean => !amountIn(cell) && modeOf(cell) !== undefined;

const isOne = (cell: string): boolean => /^1(?:[.,]0+)?$/.test(cell);

const varietyOf = ({ cells }: Column): number => new Set(cells).size;

const allTitled = (columns: Column[], role: keyof typeof TITLES): Column[] =>
  TITLES[role].flatMap((pattern) => columns.filter(({ title }) => pattern.test(wordsOf(title))));

const titled = (columns: Column[], role: keyof typeof TITLES): Column | undefined =>
  allTitled(columns, role)[0];

/** The first of those that score highest. */
const best = (columns: Column[], score: (column: Column) => number): Column | undefined =>
  columns.toSorted((a, b) => score(b) - score(a))[0];

/** Names differ from row to row, where families and origins repeat. A column of codes is never the name. */
function guessName(columns: Column[]): Column | undefined {
  const worded = columns.filter(
    (column) =>
      holdsMostly(column, isWording) && !isBesideThePrice(column.title) && !namesRole(column.title, 'family'),
  );
  return (
    titled(worded, 'name') ??
    titled(
      columns.filter((column) => !holdsMostly(column, isCode)),
      'name',
    ) ??
    best(worded, varietyOf)
  );
}

/** Rates, or else a till's few codes for them, which the butcher is asked about. */
function guessVat(columns: Column[]): Column | undefined {
  const candidates = allTitled(columns, 'vatRate').filter(
    ({ title }) =>
      !saysBuying(title) &&
      (/^(?:taux|tva|vat)\b/.test(wordsOf(title)) || !(namesPrice(title) || saysBeforeVat(title))),
  );
  const holdsOnlyRates = ({ title, cells }: Column): boolean =>
    !namesPrice(title) &&
    !isBesideThePrice(title) &&
    cells.every(vatRateIn) &&
    cells.some((cell) => /^(?:5[.,]50? ?%|0[.,]055)/.test(cell));
  return (
    best(
      candidates.filter((column) => holdsMostly(column, vatRateIn)),
      ({ title }) => Number(/emporter|take/i.test(title)),
    ) ??
    columns.find(holdsOnlyRates) ??
    candidates.find((column) => varietyOf(column) <= 5 && holdsMostly(column, (cell) => !isMoney(cell)))
  );
}

/** A column that never says "piece" may be the unit of a column of weights, and not of the price. */
function guessUnit(columns: Column[]): Column | undefined {
  const tellsPieces = ({ cells }: Column): boolean => cells.some((cell) => modeOf(cell) === 'unit');
  const unit =
    titled(columns, 'unit') ??
    columns.find(
      (column) =>
        holdsMostly(column, isUnit) &&
        !isBesideThePrice(column.title) &&
        (tellsPieces(column) || /^$|vente|vendu|prix/i.test(column.title)),
    );
  if (!unit || tellsPieces(unit)) return unit;
  const isWeighedInIt = ({ index, title, cells }: Column): boolean =>
    namesWeight(title) &&
    (2 * cells.filter((cell) => !isOne(cell)).length >= unit.cells.length ||
      (index + 1 === unit.index && cells.length < unit.cells.length));
  return columns.some(isWeighedInIt) && !saysSelling(unit.title) ? undefined : unit;
}

/** The likelier selling price scores higher. The preview asks about every row on which the other disagrees. */
const sellingScore = ({ title, cells }: Column, rowCount: number): number =>
  2 * Number(cells.length > rowCount / 2) +
  3 * Number(saysWithVat(title)) +
  Number(saysSelling(title)) -
  4 * Number(namesOffer(title)) +
  cells.length / (rowCount + 1);

type Prices = Partial<Record<PriceRole, Column | undefined>>;

function titledPrices(candidates: Column[]): Prices {
  const withVat = candidates.filter(({ title }) => !saysBeforeVat(title));
  const eligible = withVat.some(({ title }) => !namesOffer(title)) ? withVat : candidates;
  const rowCount = Math.max(...eligible.map(({ cells }) => cells.length));
  const prices: Prices = {};
  for (const role of PRICE_ROLES) {
    const rivals = eligible.filter(({ title }) => priceRoleOf(title) === role);
    const top = Math.max(...rivals.map((column) => sellingScore(column, rowCount)));
    const [likeliest, tied] = rivals.filter((column) => sellingScore(column, rowCount) === top);
    if (tied && tied.cells.join() !== likeliest?.cells.join()) return {};
    prices[role] = likeliest;
  }
  return prices;
}

/** Without a title that says so, a column is the price only where no other could be. */
function untitledPrice(columns: Column[], name: number): Prices {
  const isNumbering = ({ index, cells }: Column): boolean =>
    index < name && cells.every((cell) => /^\d+$/.test(cell));
  const [only, rival] = columns.filter((column) => holdsMostly(column, amountIn) && !isNumbering(column));
  if (!only || rival) return {};
  return only.title === '' || holdsMostly(only, (cell) => cell.includes('€')) ? { price: only } : {};
}

function guessPrices(columns: Column[], name: number, { sheet, preamble }: Table): Prices {
  const isSuppliersList = [sheet, ...preamble.flatMap((line) => line.cells)].some(
    (text) => saysBuying(text) && !isPassingRemark(text),
  );
  const possible = columns.filter(
    ({ title }) => !isBesideThePrice(title) && (!isSuppliersList || saysSelling(title)),
  );
  const candidates = possible.filter(({ title }) => namesPrice(title));
  if (candidates.length === 0) return untitledPrice(possible, name);
  const filled = candidates.filter(({ cells }) => cells.some(amountIn));
  return titledPrices(filled.length > 0 ? filled : candidates);
}

function guessQuantity(columns: Column[]): Column | undefined {
  const possible = columns.filter(
    ({ title, cells }) =>
      ![isBesideThePrice, namesPrice, namesOffer].some((names) => names(title)) &&
      !namesRole(title, 'family') &&
      cells.some((cell) => /\d/.test(cell)),
  );
  return titled(possible, 'quantity');
}

function guessVisible(columns: Column[]): Column | undefined {
  const possible = columns.filter(
    ({ cells }) => !cells.some((cell) => /^[\d.,]+$/.test(cell) && !isZeroOrOne(cell)),
  );
  const candidates = allTitled(possible, 'visible').filter(
    ({ title, cells }) => !namesPrice(title) && !namesOffer(title) && cells.length > 0,
  );
  return candidates.find((column) => varietyOf(column) > 1) ?? candidates[0];
}

/** Whatever its title, the column that best tells rows of one name apart holds their families. */
function guessFamily(columns: Column[], name: number | undefined, table: Table): Column | undefined {
  const rows = pricedRows(table);
  const productsUnder = (column?: Column): number =>
    new Set(rows.map((cells) => `${cellAt(cells, column?.index)}\n${nameKey(cellAt(cells, name))}`)).size;
  const named = allTitled(columns, 'family').filter(
    (column) => !holdsMostly(column, (cell) => /^\d+$/.test(cell)),
  );
  const grouping = columns.filter(
    (column) =>
      column.cells.length === rows.length &&
      column.cells.every((cell) => cell.split(' ').length <= 4) &&
      holdsMostly(column, (cell) => isWording(cell) && !clueInText(cell)) &&
      !isBesideThePrice(column.title) &&
      (productsUnder(column) > productsUnder() || (column.title === '' && column.index < (name ?? 0))),
  );
  return best([...named, ...grouping], productsUnder);
}

/** By title first, then by what the cells hold. A price column that is a toss-up is left out, which makes it a question. */
export function guessColumns(table: Table): Columns {
  const guessed: Columns = {};
  let free = columnsOf(table);
  function give(role: ColumnRole, column: Column | undefined): void {
    if (column) guessed[role] = column.index;
    free = free.filter((other) => other !== column);
  }

  for (const role of PLAIN_ROLES) give(role, titled(free, role));
  give('name', guessName(free));
  give('vatRate', guessVat(free));
  give('unit', guessUnit(free));
  const prices = guessPrices(free, guessed.name ?? 0, table);
  for (const role of PRICE_ROLES) give(role, prices[role]);
  give('visible', guessVisible(free));
  give('code', titled(free, 'code'));
  give('quantity', guessQuantity(free));
  give('description', titled(free, 'description'));
  const isExport = guessed.id !== undefined;
  give(
    'family',
    isExport ? free.find(({ title }) => /^famil/i.test(title)) : guessFamily(free, guessed.name, table),
  );
  give(
    'section',
    titled(
      free.filter((column) => holdsMostly(column, sectionIn)),
      'section',
    ),
  );
  return guessed;
}
