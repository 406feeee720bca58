// A sheet laid out for printing holds several lists. They are cut apart, and lined up by what their columns hold.
import type { FileLine } from '@butcher/core/contract/price-lists';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { isBesideThePrice, namesPrice, namesRemark, namesRole } from '@butcher/core/rules/price-lists/titles';
import { columnsOf, guessColumns, holdsMostly, mayHoldNames, variety, type Column } from './guess-columns.ts';
import { isPriced, splitAtHeader, type Grid } from './header.ts';
import { HEADER_LINES, trimmed } from './sheet.ts';

const holdsPrices = (column: Column): boolean =>
  !isBesideThePrice(column) &&
  holdsMostly(column, namesPrice(column.title) || !column.title ? amountIn : isMoney);

const holdsNames = (column: Column): boolean =>
  mayHoldNames(column) &&
  !namesRemark(column.title) &&
  (namesRole(column.title, 'name') || variety(column) > 0.7 * column.cells.length);

const isGap = (column?: Column): boolean => column?.title === '' && column.cells.length === 0;

/** The column where names and prices come again: after a gap, or titled as the first ones are. */
function listBeside(grid: Grid): number {
  const columns = columnsOf(grid);
  const [names, prices] = [columns.filter(holdsNames), columns.filter(holdsPrices)];
  function listIn(start: number, end: number): { lead: string; isTitled: boolean } | undefined {
    const isWithin = ({ index }: Column): boolean => index >= start && index < end;
    const name = names.find(isWithin);
    if (!name || !prices.some(isWithin)) return undefined;
    const lead = columns.slice(start, name.index).map((column) => (isGap(column) ? '' : `${column.title};`));
    return { lead: lead.join(''), isTitled: namesRole(name.title, 'name') };
  }
  return columns.findIndex((_, at) => {
    const [left, right] = [listIn(0, at), listIn(at, Infinity)];
    if (!left || !right) return false;
    return (
      isGap(columns[at - 1]) || (left.isTitled === right.isTitled && ['', left.lead].includes(right.lead))
    );
  });
}

/** The line of a later header that has its prices in other columns. */
function listBelow({ titles, lines }: Grid): number {
  const placesOfPrices = (cells: string[]): number[] =>
    cells.flatMap((cell, at) => (namesPrice(cell) ? at : []));
  return lines.findIndex((line, at) => {
    const places = isPriced(line) ? [] : placesOfPrices(line.cells);
    const headsPrice = (place: number): unknown =>
      amountIn(lines.slice(at, at + HEADER_LINES).find(isPriced)?.cells[place] ?? '');
    return places.some(headsPrice) && places.join() !== placesOfPrices(titles).join();
  });
}

const withCells = (lines: FileLine[], pick: (cells: string[]) => string[]): FileLine[] =>
  lines
    .map(({ row, cells }) => ({ row, cells: trimmed(pick(cells)) }))
    .filter(({ cells }) => cells.length > 0);

export function listsIn(lines: FileLine[]): [Grid, ...Grid[]] {
  const grid = splitAtHeader(lines);
  const below = listBelow(grid) - grid.lines.length;
  if (below > -grid.lines.length) return [...listsIn(lines.slice(0, below)), ...listsIn(lines.slice(below))];
  const beside = listBeside(grid);
  const part = (start: number, end?: number): FileLine[] =>
    withCells(lines, (cells) => cells.slice(start, end));
  return beside > 0 ? [...listsIn(part(0, beside)), ...listsIn(part(beside))] : [grid];
}

/** Each column's role, or else its title, numbered where it comes again. A price is one role, whatever it is for. */
function keysOf(grid: Grid): string[] {
  const roles = Object.entries(guessColumns({ sheet: '', ...grid }));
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
export function stacked([first, ...others]: [Grid, ...Grid[]]): Grid {
  const titles = new Map(keysOf(first).map((key, at) => [key, cellAt(first.titles, at)]));
  const lines = others.flatMap((list) => {
    const keys = keysOf(list);
    for (const [at, key] of keys.entries()) titles.set(key, titles.get(key) ?? cellAt(list.titles, at));
    const order = [...titles.keys()].map((key) => keys.indexOf(key));
    const header = { row: (list.lines[0]?.row ?? 1) - 1, cells: list.titles };
    return withCells([...list.preamble, header, ...list.lines], (cells) =>
      order.map((at) => cellAt(cells, at)),
    );
  });
  return { ...first, titles: trimmed([...titles.values()]), lines: [...first.lines, ...lines] };
}
