// A column that has no role may still take a row off sale, or change what its price is for. Only the butcher knows.
import { cellAt } from './cells.ts';
import type { ProductLine } from './product-lines.ts';
import { namesPrice, namesRole } from './titles.ts';
import { modeOf } from './units.ts';
import { saysOffSale, saysOnSale } from './words.ts';

/** A column with more different words than this is free text. */
const MOST_MARKS = 20;

export interface Mark {
  /** What its answer is kept by. The numbers of one column share theirs. */
  key: string;
  column: number;
  cell: string;
  isNumber: boolean;
}

/** Not folded, since a tick and a cross would both fold to nothing. */
export const markKey = (column: number, cell: string): string => `${column}|${cell.toLowerCase()}`;

export const isZeroOrOne = (cell: string): boolean => /^[01](?:[.,]0+)?$/.test(cell);

const isNumber = (cell: string): boolean => /^[+-]? ?\d[\d.,]* ?[%€]?$/.test(cell) && !isZeroOrOne(cell);

const isUnknownWord = (cell: string): boolean =>
  /^[^\d <]+(?: [^\d ]+){0,3}$/.test(cell) && !modeOf(cell) && !saysOnSale(cell) && !saysOffSale(cell);

/** The cells of a column that set some rows apart from the others. */
export function marksIn(lines: ProductLine[], column: number, title: string, nameColumn = 0): Mark[] {
  const cells = [...new Set(lines.map((line) => cellAt(line.cells, column)))];
  const isNumbering =
    column < nameColumn && cells.length === lines.length && cells.every((cell) => /^\d*$/.test(cell));
  if (isNumbering || namesPrice(title) || namesRole(title, 'family')) return [];
  if (cells.some(isNumber))
    return cells.filter(isNumber).map((cell) => ({ key: String(column), column, cell, isNumber: true }));

  const words = cells.filter((cell) => isZeroOrOne(cell) || (cell.length < 40 && isUnknownWord(cell)));
  if (words.length === 0 || words.length > MOST_MARKS || cells.length === 1) return [];
  return cells
    .filter((cell) => cell === '' || words.includes(cell))
    .map((cell) => ({ key: markKey(column, cell), column, cell, isNumber: false }));
}
