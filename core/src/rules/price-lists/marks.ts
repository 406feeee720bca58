// No cell is ignored. A column that has no role may hold a newer price, a pack's size or an end of sale: the butcher knows.
import type { Columns, PriceTable } from '../../contract/price-lists.ts';
import { amountIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { isBesideThePrice } from './titles.ts';
import { modeOf } from './units.ts';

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

/** Not 0 or 1, which may be no and yes, nor "1 kg". */
export const isNumber = (cell: string): boolean =>
  !/^[01](?:[.,]0+)?$/.test(cell) && !modeOf(cell) && amountIn(cell.replace(/^[+-] ?|%$/g, '')) !== undefined;

/** For each line, its cells in the columns that have no role and are not known to be beside the price. */
export function marksOf({ lines, titles }: Pick<PriceTable, 'lines' | 'titles'>, columns: Columns): Mark[][] {
  const marks = lines.map((): Mark[] => []);
  for (const column of unusedColumns({ lines }, columns)) {
    const cells = lines.map((line) => cellAt(line.cells, column));
    const [title, filled] = [cellAt(titles, column), cells.filter(Boolean)];
    if (isBesideThePrice({ title, cells: filled })) continue;
    const hasOneAnswer = new Set(filled).size > MOST_MARKS || filled.some(isNumber);
    for (const [index, cell] of cells.entries()) {
      // Not folded, since a tick and a cross would both fold to nothing.
      const key = hasOneAnswer ? String(column) : `${column}|${cell.toLowerCase().slice(0, 100).trim()}`;
      if (cell || !hasOneAnswer) marks[index]?.push({ key, column, title, cell, isNumber: isNumber(cell) });
    }
  }
  return marks;
}
