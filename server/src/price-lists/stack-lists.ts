// Makes one table of a sheet's lists, lined up by what their columns hold.
import type { Columns } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { guessColumns } from './guess-columns.ts';
import type { Grid } from './header.ts';
import { FileRefused } from './refusal.ts';
import { trimmed, withoutBlanks } from './sheet.ts';

/** Each column's role, or else its title, numbered where it comes again. A price is one role, whatever it is for. */
function keysOf(grid: Grid, columns: Columns): string[] {
  const roles = Object.entries(columns);
  const length = Math.max(
    grid.titles.length,
    ...[...grid.preamble, ...grid.lines].map(({ cells }) => cells.length),
  );
  const kinds = Array.from({ length }, (_, at) => {
    const [role] = roles.find(([, column]) => column === at) ?? [];
    return role?.replace(/.*Price/, 'price') ?? `"${cellAt(grid.titles, at)}"`;
  });
  return kinds.map((kind, at) => `${kind} ${kinds.slice(0, at).filter((other) => other === kind).length}`);
}

/** Each list goes under the one before, with its header and what stands above that. */
export function stacked(lists: Grid[]): Grid {
  const [first, second] = lists;
  if (first && !second) return first;
  const titles = new Map<string, string>();
  const guessed = new Map<string, Columns>();
  const lines = lists.flatMap((list, index) => {
    // Lists with the same header have the same columns.
    const wording = list.titles.join();
    const columns = guessed.get(wording) ?? guessColumns({ sheet: '', ...list });
    if (wording) guessed.set(wording, columns);
    const keys = keysOf(list, columns);
    for (const [at, key] of keys.entries()) {
      // Over a first list that has no ticks, their title would hide every row. Untitled, they are asked about.
      const title = index > 0 && key.startsWith('visible') ? '' : cellAt(list.titles, at);
      titles.set(key, titles.get(key) ?? title);
    }
    if (titles.size > PRICE_LIST_LIMITS.columns) throw new FileRefused('too_complex');
    if (index === 0) return list.lines;
    const order = [...titles.keys()].map((key) => keys.indexOf(key));
    const header = { row: (list.lines[0]?.row ?? 1) - 1, cells: list.titles };
    return [...list.preamble, header, ...list.lines].map(({ row, cells }) => ({
      row,
      cells: order.map((at) => cellAt(cells, at)),
    }));
  });
  return {
    preamble: first?.preamble ?? [],
    titles: trimmed([...titles.values()]),
    lines: withoutBlanks(lines),
  };
}
