import type { FileLine } from '@butcher/core/contract/price-lists';
import { CATALOG_LIMITS, PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { tidyCell, unescapeCell } from '@butcher/core/rules/price-lists/cells';
import { FileRefused } from './refusal.ts';

/** How far down the header may stand. */
export const HEADER_LINES = 30;

/** Still too long for any field, so that a cut cell is refused and never saved. */
const CELL_LENGTH = 2 * CATALOG_LIMITS.descriptionLength;

export const trimmed = (cells: string[]): string[] => cells.slice(0, cells.findLastIndex(Boolean) + 1);

export const withoutBlanks = (lines: FileLine[]): FileLine[] =>
  lines.map(({ row, cells }) => ({ row, cells: trimmed(cells) })).filter(({ cells }) => cells.length > 0);

/** Gathers the rows that hold something, and stops at the first that is past a limit. */
export class Sheet {
  readonly name: string;
  readonly lines: FileLine[] = [];
  rowCount = 0;

  constructor(name: string) {
    this.name = name;
  }

  addRow(rawCells: string[]): void {
    this.rowCount += 1;
    const cells = trimmed(rawCells.map((cell) => cell && unescapeCell(tidyCell(cell).slice(0, CELL_LENGTH))));
    if (cells.length > PRICE_LIST_LIMITS.columns) throw new FileRefused('too_many_columns', this.rowCount);
    if (cells.length > 0) this.lines.push({ row: this.rowCount, cells });
    if (this.lines.length > HEADER_LINES + PRICE_LIST_LIMITS.rows) throw new FileRefused('too_many_rows');
  }
}
