import * as v from 'valibot';
import type { ColumnRole } from '../../contract/price-lists.ts';
import { problemsOf, type FieldProblem } from '../../contract/problems.ts';

type ListRule = 'other_quantity' | 'unknown_vat' | 'split_price' | 'other_price';

export interface CellProblem {
  column: ColumnRole;
  cell: string;
  /** A rule of the product editor, or one that only a list can break. */
  problem: FieldProblem | ListRule;
}

/** Ends the reading of one row. */
export class RowRefused extends Error {
  readonly reason: CellProblem;

  constructor(column: ColumnRole, cell: string, problem: CellProblem['problem']) {
    super(`unreadable ${column}`);
    this.reason = { column, cell, problem };
  }
}

/** Holds a cell, or the `value` read from it, to the contract's own rule. */
export function checked<Valid>(
  schema: v.GenericSchema<unknown, Valid>,
  column: ColumnRole,
  cell: string,
  value: unknown = cell,
): Valid {
  if (cell.includes('\ufffd')) throw new RowRefused(column, cell, { rule: 'bad_characters' });
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  if (parsed.success) return parsed.output;
  throw new RowRefused(column, cell, problemsOf(parsed.issues)[''] ?? { rule: 'invalid' });
}
