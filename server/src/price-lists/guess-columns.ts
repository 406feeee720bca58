import {
  PRICE_ROLES,
  type Columns,
  type PriceRole,
  type PriceTable,
} from '@butcher/core/contract/price-lists';
import { amountIn, vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import {
  modeInTitle,
  modeOf,
  saysBeforeVat,
  saysBuying,
  saysSelling,
  saysWithVat,
} from '@butcher/core/rules/price-lists/words';
import { fold } from '@butcher/core/rules/search';
import { namesOtherMoney, namesPrice, namesQuantity, sellingScore, TITLES } from './titles.ts';

type Table = Omit<PriceTable, 'guessedColumns'>;

interface Column {
  index: number;
  title: string;
  cells: string[];
}

function columnsOf({ titles, lines }: Table): Column[] {
  const width = Math.max(titles.length, ...lines.map((line) => line.cells.length));
  // A cell that is alone on its row is a heading or a remark, and says nothing of its column.
  const fullLines = lines.filter((line) => line.cells.filter(Boolean).length > 1);
  return Array.from({ length: width }, (_, index) => ({
    index,
    title: titles[index] ?? '',
    cells: fullLines.map((line) => line.cells[index] ?? '').filter(Boolean),
  }));
}

const holdsMostly = ({ cells }: Column, read: (cell: string) => unknown): boolean =>
  cells.length > 0 && cells.filter(read).length >= cells.length / 2;

const titled = (columns: Column[], role: keyof typeof TITLES): Column | undefined =>
  TITLES[role].flatMap((pattern) => columns.filter(({ title }) => pattern.test(fold(title))))[0];

const isWording = (cell: string): boolean =>
  /\p{L}{3}/u.test(cell) && !/^\S*\d\S*$/.test(cell) && !amountIn(cell) && !modeOf(cell);

/** Names differ from row to row, where families and origins repeat. */
function mostVaried(columns: Column[]): Column | undefined {
  const variety = ({ cells }: Column): number => new Set(cells).size;
  return columns.toSorted((a, b) => variety(b) - variety(a))[0];
}

function guessUnit(columns: Column[]): Column | undefined {
  const unit =
    titled(columns, 'unit') ??
    columns.find((column) => holdsMostly(column, (cell) => !amountIn(cell) && modeOf(cell)));
  const before = unit && columns[unit.index - 1];
  // In "Colis; 5; kg; 60 €", the kilo is the unit of the quantity and not of the price.
  const measuresQuantity = before && namesQuantity(before.title) && before.cells.some((cell) => cell !== '1');
  return measuresQuantity ? undefined : unit;
}

function priceRoleOf({ title }: Column): PriceRole {
  const mode = modeInTitle(title);
  if (!mode) return 'price';
  return mode === 'weight' ? 'kiloPrice' : 'piecePrice';
}

function titledPrices(candidates: Column[]): Columns {
  const hasVatIncluded = candidates.some(({ title }) => saysWithVat(title));
  const prices: Columns = {};
  for (const role of PRICE_ROLES) {
    const rivals = candidates.filter(
      (column) => priceRoleOf(column) === role && !(hasVatIncluded && saysBeforeVat(column.title)),
    );
    const top = Math.max(...rivals.map(({ title }) => sellingScore(title)));
    const [best, tied] = rivals.filter(({ title }) => sellingScore(title) === top);
    if (tied) return {};
    prices[role] = best?.index;
  }
  return prices;
}

/** Without a title that says so, a column is the price only where no other could be. */
function untitledPrice(columns: Column[], name: Column | undefined): Columns {
  const isCode = ({ index, cells }: Column): boolean =>
    index < (name?.index ?? 0) && cells.every((cell) => /^\d+$/.test(cell));
  const [only, rival] = columns.filter((column) => holdsMostly(column, amountIn) && !isCode(column));
  if (!only || rival) return {};
  return only.title === '' || holdsMostly(only, (cell) => cell.includes('€')) ? { price: only.index } : {};
}

function guessPrices(columns: Column[], name: Column | undefined, { sheet, preamble }: Table): Columns {
  const isSuppliersList = [sheet, ...preamble.flatMap((line) => line.cells)].some(saysBuying);
  const possible = columns.filter(
    ({ title }) => !namesOtherMoney(title) && (!isSuppliersList || saysSelling(title)),
  );
  const candidates = possible.filter(({ title }) => namesPrice(title));
  if (candidates.length === 0) return untitledPrice(possible, name);
  const filled = candidates.filter(({ cells }) => cells.length > 0);
  return titledPrices(filled.length > 0 ? filled : candidates);
}

/** By title first, then by what the cells hold. A doubtful price column is left out, which makes it a question. */
export function guessColumns(table: Table): Columns {
  const all = columnsOf(table);
  const section = titled(all, 'section');
  const origin = titled(all, 'origin');
  const vatRate = titled(
    all.filter((column) => holdsMostly(column, vatRateIn)),
    'vatRate',
  );
  const unit = guessUnit(all);
  const rest = all.filter((column) => ![section, origin, vatRate, unit].includes(column));
  const worded = rest.filter((column) => holdsMostly(column, isWording));
  const name = titled(worded, 'name') ?? mostVaried(worded) ?? titled(rest, 'name');
  const unnamed = rest.filter((column) => column !== name);
  return {
    name: name?.index,
    ...guessPrices(unnamed, name, table),
    unit: unit?.index,
    section: section?.index,
    vatRate: vatRate?.index,
    origin: origin?.index,
    description: titled(unnamed, 'description')?.index,
  };
}
