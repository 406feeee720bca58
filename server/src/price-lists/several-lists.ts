// A sheet laid out for printing holds several lists. They are cut apart, and lined up by what their columns hold.
import type { FileLine } from '@butcher/core/contract/price-lists';
import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import { isBesideThePrice, namesPrice, namesRemark, namesRole } from '@butcher/core/rules/price-lists/titles';
import { fold } from '@butcher/core/rules/search';
import {
  columnsOf,
  guessColumns,
  holdsMostly,
  mayHoldNames,
  SAMPLE,
  variety,
  type Column,
} from './guess-columns.ts';
import { isPriced, splitAtHeader, type Grid } from './header.ts';
import { FileRefused } from './refusal.ts';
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
function listBeside({ titles, lines }: Grid): number {
  const columns = columnsOf({ titles, lines: lines.slice(0, SAMPLE) });
  const [names, prices] = [columns.filter(holdsNames), columns.filter(holdsPrices)];
  function listIn(start: number, end: number): { lead: string; title: string } | undefined {
    const isWithin = ({ index }: Column): boolean => index >= start && index < end;
    const name = names.find(isWithin);
    if (!name || !prices.some(isWithin)) return undefined;
    const lead = columns.slice(start, name.index).map((column) => (isGap(column) ? '' : `${column.title};`));
    return { lead: lead.join(''), title: namesRole(name.title, 'name') ? fold(name.title) : '' };
  }
  return columns.findIndex((_, at) => {
    const [left, right] = [listIn(0, at), listIn(at, Infinity)];
    if (!left || !right) return false;
    return isGap(columns[at - 1]) || (left.title === right.title && ['', left.lead].includes(right.lead));
  });
}

/** A later header that has its prices in another column. */
const headerBelow = ({ titles, lines }: Grid): FileLine | undefined =>
  lines.find((line, at) => {
    // Just under the header, it may be the header's second row.
    const mayBeHeader =
      at > 0 ? line.cells.filter(Boolean).length > 1 : line.cells.some((cell) => namesRole(cell, 'name'));
    if (!mayBeHeader || isPriced(line)) return false;
    const priced = lines.slice(at, at + HEADER_LINES).find(isPriced)?.cells ?? [];
    return line.cells.some(
      (cell, column) =>
        namesPrice(cell) && !namesPrice(cellAt(titles, column)) && amountIn(cellAt(priced, column)),
    );
  });

const filled = (lines: FileLine[]): FileLine[] =>
  lines.map(({ row, cells }) => ({ row, cells: trimmed(cells) })).filter(({ cells }) => cells.length > 0);

/** A heading that has nothing beside it runs across both lists, if the second goes on just under it. */
function cutAt(column: number, lines: FileLine[]): FileLine[][] {
  const left = lines.map(({ row, cells }) => ({ row, cells: cells.slice(0, column) }));
  const right = lines.map(({ row, cells }, at) => {
    const runsAcross =
      cells.length <= column &&
      cells.filter(Boolean).length === 1 &&
      lines[at + 1]?.cells.slice(column).some(amountIn);
    return { row, cells: runsAcross ? cells : cells.slice(column) };
  });
  return [left, right].map(filled);
}

function listsIn(lines: FileLine[]): Grid[] {
  const grid = splitAtHeader(lines);
  const beside = listBeside(grid);
  if (beside > 0) return cutAt(beside, lines).flatMap(listsIn);
  const header = headerBelow(grid);
  const below = header ? lines.indexOf(header) : 0;
  return below > 0 ? [lines.slice(0, below), lines.slice(below)].flatMap(listsIn) : [grid];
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
export function stacked(sheet: FileLine[]): Grid {
  const titles = new Map<string, string>();
  const lists = listsIn(sheet);
  const lines = lists.flatMap((list, index) => {
    const keys = keysOf(list);
    for (const [at, key] of keys.entries()) titles.set(key, titles.get(key) ?? cellAt(list.titles, at));
    if (titles.size > PRICE_LIST_LIMITS.columns) throw new FileRefused('too_complex');
    if (index === 0) return list.lines;
    const order = [...titles.keys()].map((key) => keys.indexOf(key));
    const header = { row: (list.lines[0]?.row ?? 1) - 1, cells: list.titles };
    return [...list.preamble, header, ...list.lines].map(({ row, cells }) => ({
      row,
      cells: order.map((at) => cellAt(cells, at)),
    }));
  });
  return { preamble: lists[0]?.preamble ?? [], titles: trimmed([...titles.values()]), lines: filled(lines) };
}
