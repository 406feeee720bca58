// No cell is ignored. A column that has no role may hold a newer price, a pack's size or an end of sale: the butcher knows.
import type { Columns, FileLine, PriceTable } from '../../contract/price-lists.ts';
import { amountIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { isBesideThePrice, namesCode } from './titles.ts';

/** A column with more different cells than this gets one answer for them all. */
const MOST_MARKS = 20;

/** A cell that nothing explains. */
export interface Mark {
  /** What its answer is kept by. */
  key: string;
  column: number;
  title: string;
  cell: string;
  /** It may be the price, or what the price is for, so the row's price waits for the answer. */
  isNumber: boolean;
}

/** The columns that hold something and have no role. */
export function unusedColumns({ lines }: Pick<PriceTable, 'lines'>, columns: Columns): number[] {
  const filled = new Set(lines.flatMap(({ cells }) => [...cells.keys()].filter((column) => cells[column])));
  return [...filled].filter((column) => !Object.values(columns).includes(column)).sort((a, b) => a - b);
}

export const isZeroOrOne = (cell: string): boolean => /^[01](?:[.,]0+)?$/.test(cell);

/** A column that has no role, and is not known to be beside the price. */
export interface LooseColumn {
  column: number;
  markOf: (cell: string) => Mark | undefined;
}

export function looseColumnsOf(lines: FileLine[], titles: string[], columns: Columns): LooseColumn[] {
  return unusedColumns({ lines }, columns).flatMap((column) => {
    const cells = lines.map((line) => cellAt(line.cells, column)).filter(Boolean);
    const [title, variety] = [cellAt(titles, column), new Set(cells).size];
    // A code that rows share is no identifier, and may mean anything.
    if (isBesideThePrice(title) && (!namesCode(title) || variety === cells.length)) return [];
    const isNumber = (cell: string): boolean =>
      !isZeroOrOne(cell) && !!amountIn(cell.replace(/^[+-] ?|%$/g, ''));
    const hasOneAnswer = variety > MOST_MARKS || cells.some(isNumber);
    function markOf(cell: string): Mark | undefined {
      // Not folded, since a tick and a cross would both fold to nothing.
      const key = hasOneAnswer ? String(column) : `${column}|${cell.toLowerCase().slice(0, 100).trim()}`;
      return hasOneAnswer && !cell ? undefined : { key, column, title, cell, isNumber: isNumber(cell) };
    }
    return { column, markOf };
  });
}
