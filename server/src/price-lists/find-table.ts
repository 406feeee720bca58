import type { FileLine, PriceTable } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { isBesideThePrice, namesPrice, namesRole } from '@butcher/core/rules/price-lists/titles';
import { bareUnit, modeOf } from '@butcher/core/rules/price-lists/units';
import { saysBeforeVat, saysBuying } from '@butcher/core/rules/price-lists/words';
import { columnsOf, guessColumns, holdsMostly, isWording, type Column } from './guess-columns.ts';
import { FileRefused } from './refusal.ts';
import { HEADER_LINES, type Sheet } from './sheet.ts';

type Grid = Pick<PriceTable, 'preamble' | 'titles' | 'lines'>;

const filled = ({ cells }: FileLine): string[] => cells.filter(Boolean);

const namesMoney = ({ cells }: FileLine): boolean =>
  cells.some((cell) => namesPrice(cell) || saysBuying(cell));

const hasAmount = ({ cells }: FileLine): boolean => cells.some(amountIn);

const namesProducts = ({ cells }: FileLine): boolean => cells.some((cell) => namesRole(cell, 'name'));

/** By its titles or, whatever its words, as the line that has a title over every cell of the first priced row. */
function headerOf(top: FileLine[]): FileLine | undefined {
  const wide = top.filter((line) => new Set(filled(line)).size > 1);
  const isOverPrices = (line: FileLine, next?: FileLine): boolean =>
    !hasAmount(line) && !!next && hasAmount(next);
  const first = wide.findIndex(hasAmount);
  const above = wide[first - 1];
  const isTitle = (cell = ''): boolean => cell !== '' && !/^(?:kg|pi[èe]ce)$/i.test(cell);
  return (
    wide.find(
      (line, index) => namesMoney(line) && (namesProducts(line) || isOverPrices(line, wide[index + 1])),
    ) ??
    wide.find(namesProducts) ??
    (wide[first]?.cells.every((cell, column) => !cell || isTitle(above?.cells[column])) ? above : undefined)
  );
}

/** "HT" and "TTC" under a merged "Prix". */
const isSubheader = (line: FileLine): boolean =>
  filled(line).length > 1 &&
  filled(line).every((cell) => namesPrice(cell) || saysBuying(cell) || modeOf(cell));

const joinTitles = (upper: string[], lower: string[]): string[] =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) =>
    lower[index]
      ? `${upper.slice(0, index + 1).findLast(Boolean) ?? ''} ${lower[index]}`
      : (upper[index] ?? ''),
  );

function splitAtHeader(lines: FileLine[]): Grid {
  const top = lines.slice(0, HEADER_LINES);
  const header = headerOf(top);
  if (!header) {
    const start = Math.max(
      top.findIndex((line) => filled(line).length > 1 && hasAmount(line)),
      0,
    );
    return { preamble: lines.slice(0, start), titles: [], lines: lines.slice(start) };
  }
  const index = lines.indexOf(header);
  const next = lines[index + 1];
  const preamble = lines.slice(0, index);
  return next && isSubheader(next)
    ? { preamble, titles: joinTitles(header.cells, next.cells), lines: lines.slice(index + 2) }
    : { preamble, titles: header.cells, lines: lines.slice(index + 1) };
}

const holdsPrices = (column: Column): boolean =>
  !isBesideThePrice(column.title) &&
  holdsMostly(column, namesPrice(column.title) || !column.title ? amountIn : isMoney);

const holdsNames = (column: Column): boolean =>
  holdsMostly(column, isWording) &&
  (namesRole(column.title, 'name') || new Set(column.cells).size > 0.7 * column.cells.length) &&
  !(['family', 'origin', 'description', 'allergens'] as const).some((role) => namesRole(column.title, role));

/** Where each list begins. A list is names and then their prices, set apart from the first or titled like it. */
function listStarts(grid: Grid): number[] {
  const columns = columnsOf(grid);
  const lists: { name: Column; price: Column }[] = [];
  let name: Column | undefined;
  for (const column of columns) {
    if (holdsNames(column)) name ??= column;
    else if (name && holdsPrices(column)) {
      lists.push({ name, price: column });
      name = undefined;
    }
  }
  const [first, ...others] = lists;
  if (!first) return [0];
  const isGap = ({ title, cells }: Column): boolean => title === '' && cells.length === 0;
  const kindOf = ({ title }: Column): string =>
    `${modeOf(title) ? '' : bareUnit(title)} ${saysBeforeVat(title)}`;
  const starts = others.flatMap((list, index) => {
    const endOfLast = (lists[index]?.price.index ?? 0) + 1;
    const isAlike =
      namesRole(list.name.title, 'name') ||
      (!namesRole(first.name.title, 'name') && kindOf(list.price) === kindOf(first.price));
    const isApart = isAlike || columns.slice(endOfLast, list.name.index).some(isGap);
    return isApart ? list.name.index - first.name.index : [];
  });
  return [0, ...starts];
}

/** A list laid out for printing has several side by side. Each goes under the one before, with what is above it. */
function stacked(lines: FileLine[]): FileLine[] {
  const starts = listStarts(splitAtHeader(lines));
  return starts.flatMap((start, index) =>
    lines.flatMap(({ row, cells }) => {
      const cut = cells.slice(start, starts[index + 1]);
      const width = cut.findLastIndex(Boolean) + 1;
      return width > 0 ? { row, cells: cut.slice(0, width) } : [];
    }),
  );
}

const NAME_THEN_PRICE =
  /^([^€]*[^€\d .:…–-])[ .:…–-]* (\d+(?:[.,]\d+)? ?(?:€|eur).*|\d+[.,]\d\d(?: ?\/.*| l[ea] .*)?)$/i;

/** A list typed as plain text has one column: "Merguez : 14,90 €/kg". */
function withPricesApart(lines: FileLine[]): FileLine[] {
  if (lines.some(({ cells }) => cells.length > 1)) return lines;
  return lines.map(({ row, cells }) => ({
    row,
    cells: NAME_THEN_PRICE.exec(cells.join())?.slice(1) ?? cells,
  }));
}

export function findTable({ name, lines }: Sheet): PriceTable {
  const table = { sheet: name, ...splitAtHeader(stacked(withPricesApart(lines))) };
  if (table.lines.length > PRICE_LIST_LIMITS.rows) throw new FileRefused('too_many_rows');
  return { ...table, guessedColumns: guessColumns(table) };
}
