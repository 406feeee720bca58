import type { FileLine, PriceTable } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { isBesideThePrice, namesPrice, namesRole } from '@butcher/core/rules/price-lists/titles';
import { modeOf } from '@butcher/core/rules/price-lists/units';
import { saysBeforeVat } from '@butcher/core/rules/price-lists/words';
import { columnsOf, guessColumns, holdsMostly, mayHoldNames, variety, type Column } from './guess-columns.ts';
import { FileRefused } from './refusal.ts';
import { HEADER_LINES, type Sheet } from './sheet.ts';

type Grid = Pick<PriceTable, 'preamble' | 'titles' | 'lines'>;

/** The header is known by its titles or, whatever its words, as the line over the first priced row. */
function splitAtHeader(lines: FileLine[]): Grid {
  const wide = lines.slice(0, HEADER_LINES).filter(({ cells }) => new Set(cells.filter(Boolean)).size > 1);
  const naming = wide.filter(({ cells }) => cells.some((cell) => namesRole(cell, 'name')));
  const isPriced = (line?: FileLine): boolean => line?.cells.some(amountIn) ?? false;
  const overPrices = wide.filter((line, index) => !isPriced(line) && isPriced(wide[index + 1]));
  const header =
    wide.find((line) => [...naming, ...overPrices].includes(line) && line.cells.some(namesPrice)) ??
    naming[0] ??
    wide[wide.findIndex(isPriced) - 1];
  const first = header ?? wide.find(isPriced);
  const top = first ? lines.indexOf(first) : 0;
  return {
    preamble: lines.slice(0, top),
    titles: header?.cells ?? [],
    lines: lines.slice(header ? top + 1 : top),
  };
}

/** "HT" and "TTC" under a merged "Prix" are part of the header. */
function withSubtitles(grid: Grid): Grid {
  const lower = grid.lines[0]?.cells ?? [];
  const subtitles = lower.filter(Boolean);
  if (subtitles.length < 2 || !subtitles.every((cell) => namesPrice(cell) || modeOf(cell))) return grid;
  const titles = Array.from({ length: Math.max(grid.titles.length, lower.length) }, (_, at) =>
    lower[at]
      ? `${grid.titles.slice(0, at + 1).findLast(Boolean) ?? ''} ${lower[at]}`
      : (grid.titles[at] ?? ''),
  );
  return { ...grid, titles, lines: grid.lines.slice(1) };
}

const holdsPrices = (column: Column): boolean =>
  !isBesideThePrice(column) &&
  holdsMostly(column, namesPrice(column.title) || !column.title ? amountIn : isMoney);

const holdsNames = (column: Column): boolean =>
  mayHoldNames(column) &&
  !namesRole(column.title, 'description') &&
  (namesRole(column.title, 'name') || variety(column) > 0.7 * column.cells.length);

/** Where each list begins: wherever names and prices come again, after a gap or titled as the first ones are. */
function listStarts(grid: Grid): number[] {
  const columns = columnsOf(grid);
  const first = columns.find(holdsNames);
  const firstPrice = first && columns.slice(first.index).find(holdsPrices);
  if (!firstPrice) return [0];
  const kindOf = (name: Column, price: Column): string =>
    [namesRole(name.title, 'name'), saysBeforeVat(price.title)].join();
  return [...columns.keys()].filter((start) => {
    const [before, name, price] = [-1, first.index, firstPrice.index].map((at) => columns[start + at]);
    if (!before || !name || !price || name.index < firstPrice.index) return start === 0;
    const isAfterGap = before.title === '' && before.cells.length === 0;
    return (
      holdsNames(name) &&
      holdsPrices(price) &&
      (isAfterGap || kindOf(name, price) === kindOf(first, firstPrice))
    );
  });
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
  /^(?:[-–•*] )?([^€]*[^€\d .:…–-])[ .:…–-]* (\d+(?:[.,]\d+)? ?(?:€|eur).*|\d+[.,]\d\d(?: ?\/.*| l[ea] .*)?)$/i;

/** A list typed as plain text has one column: "Merguez : 14,90 €/kg". */
function withPricesApart(lines: FileLine[]): FileLine[] {
  if (lines.some(({ cells }) => cells.length > 1)) return lines;
  return lines.map(({ row, cells }) => ({
    row,
    cells: NAME_THEN_PRICE.exec(cells.join())?.slice(1) ?? cells,
  }));
}

export function findTable({ name, lines }: Sheet): PriceTable {
  const table = { sheet: name, ...withSubtitles(splitAtHeader(stacked(withPricesApart(lines)))) };
  if (table.lines.length > PRICE_LIST_LIMITS.rows) throw new FileRefused('too_many_rows');
  return { ...table, guessedColumns: guessColumns(table) };
}
