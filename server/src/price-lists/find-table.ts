import type { FileLine, PriceTable } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { amountIn } from '@butcher/core/rules/price-lists/amounts';
import { isHeading, modeOf, saysBuying } from '@butcher/core/rules/price-lists/words';
import { guessColumns } from './guess-columns.ts';
import { FileRefused } from './refusal.ts';
import { HEADER_LINES, type Sheet } from './sheet.ts';
import { namesPrice, namesRole } from './titles.ts';

type Grid = Pick<PriceTable, 'preamble' | 'titles' | 'lines'>;

const filled = ({ cells }: FileLine): string[] => cells.filter(Boolean);

const namesMoney = ({ cells }: FileLine): boolean =>
  cells.some((cell) => namesPrice(cell) || saysBuying(cell));

function headerOf(top: FileLine[]): FileLine | undefined {
  const wide = top.filter((line) => filled(line).length > 1);
  const named = wide.filter(({ cells }) => cells.some((cell) => namesRole(cell, 'name')));
  const firstAmount = wide.findIndex(({ cells }) => cells.some(amountIn));
  return named.find(namesMoney) ?? named[0] ?? wide.slice(0, Math.max(firstAmount, 0)).findLast(namesMoney);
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
      top.findIndex((line) => filled(line).length > 1 || filled(line).some(isHeading)),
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

/** A list laid out for printing has several side by side. Each goes under the one before, with its own header. */
function stacked(grid: Grid): Grid {
  const { titles, lines } = grid;
  const starts = [...titles.keys()].filter((index) => titles[index] === titles.find(Boolean));
  const blocks = starts.map((start, block) => (cells: string[]) => cells.slice(start, starts[block + 1]));
  const [first] = blocks;
  if (!first || blocks.length === 1 || !blocks.every((cut) => cut(titles).some(namesPrice))) return grid;

  const header = { row: (lines[0]?.row ?? 1) - 1, cells: titles };
  const wording = (cut: typeof first): string => cut(titles).filter(Boolean).join();
  const sameTitles = blocks.every((cut) => wording(cut) === wording(first));
  return {
    ...grid,
    titles: first(titles),
    lines: blocks
      .flatMap((cut) =>
        (sameTitles || cut === first ? lines : [header, ...lines]).map(({ row, cells }) => ({
          row,
          cells: cut(cells),
        })),
      )
      .filter((line) => filled(line).length > 0),
  };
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
  const table = { sheet: name, ...stacked(splitAtHeader(withPricesApart(lines))) };
  if (table.lines.length > PRICE_LIST_LIMITS.rows) throw new FileRefused('too_many_rows');
  return { ...table, guessedColumns: guessColumns(table) };
}
