import * as v from 'valibot';
import type { ColumnRole } from '../../contract/price-lists.ts';
import { problemsOf, type FieldProblem } from '../../contract/problems.ts';

/** A spreadsheet runs `=1+1`, turns `1/2` into a date and drops the zeros of `007`, unless an apostrophe comes first. */
export const escapeCell = (text: string): string => text.replace(/^(?=[\d=+@(.,'-])(?![1-9]\d{0,8}$)/, "'");

export const unescapeCell = (cell: string): string => cell.replace(/^="(.*)"$|^'(?=[\d=+@(.,'-])/, '$1');

/** On one line, and without the characters that do not show. */
export const tidyCell = (cell: string): string =>
  cell
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .normalize();

export const cellAt = (cells: readonly string[], column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '');

export const isBlank = (cell: string): boolean => /^[-–—/ €]*$/.test(cell);

type ListRule =
  'other_quantity' | 'split_price' | 'other_price' | 'box_name' | 'taken_name' | 'not_understood';

export interface CellProblem {
  column: ColumnRole;
  cell: string;
  /** A rule of the product editor, or one that only a list can break. */
  problem: FieldProblem | ListRule;
}

/** Holds a cell, or the `value` read from it, to the contract's own rule. */
export function checked<Valid>(
  schema: v.GenericSchema<unknown, Valid>,
  column: ColumnRole,
  cell: string,
  value: unknown,
): { value: Valid } | CellProblem {
  if (value === undefined) return { column, cell, problem: 'not_understood' };
  if (cell.includes('\ufffd')) return { column, cell, problem: { rule: 'bad_characters' } };
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  if (parsed.success) return { value: parsed.output };
  return { column, cell, problem: Object.values(problemsOf(parsed.issues))[0] ?? { rule: 'invalid' } };
}
