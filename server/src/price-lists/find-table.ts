import type { FileLine, PriceTable } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { guessColumns } from './guess-columns.ts';
import { FileRefused } from './refusal.ts';
import { listsIn } from './several-lists.ts';
import type { Sheet } from './sheet.ts';
import { stacked } from './stack-lists.ts';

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
  const table = { sheet: name, ...stacked(listsIn(withPricesApart(lines))) };
  if (table.lines.length > PRICE_LIST_LIMITS.rows) throw new FileRefused('too_many_rows');
  return { ...table, guessedColumns: guessColumns(table) };
}
