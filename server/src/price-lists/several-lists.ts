// A sheet laid out for printing holds several lists, side by side or one under another. This cuts them apart.
import type { FileLine } from '@butcher/core/contract/price-lists';
import { amountIn, isMoney } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import {
  isBesideThePrice,
  namesPrice,
  namesRemark,
  namesRole,
  TITLES,
  type TitledRole,
} from '@butcher/core/rules/price-lists/titles';
import { modeOf } from '@butcher/core/rules/price-lists/units';
import { mentionsPrice } from '@butcher/core/rules/price-lists/words';
import { fold } from '@butcher/core/rules/search';
import { columnsOf, holdsMostly, mayHoldNames, SAMPLE, variety, type Column } from './guess-columns.ts';
import { isPriced, splitAtHeader, type Grid } from './header.ts';
import { HEADER_LINES, withoutBlanks } from './sheet.ts';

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
  const starts = [...columns.keys()].filter((at) => {
    const [left, right] = [listIn(0, at), listIn(at, Infinity)];
    if (!left || !right || isGap(columns[at])) return false;
    return isGap(columns[at - 1]) || (left.title === right.title && ['', left.lead].includes(right.lead));
  });
  return starts.find((at) => isGap(columns[at - 1])) ?? starts[0] ?? 0;
}

/** A title of names is left out, since a later header may have its family there. */
function roleOfTitle(title: string): string | undefined {
  if (isBesideThePrice({ title, cells: [] })) return 'none';
  const roles = Object.keys(TITLES) as TitledRole[];
  return namesPrice(title) ? 'price' : roles.find((role) => role !== 'name' && namesRole(title, role));
}

/** A later header that gives a column another role. */
const headerBelow = ({ titles, lines }: Grid): FileLine | undefined =>
  lines.find((line, at) => {
    // Just under the header, it may be the header's second row.
    const mayBeHeader =
      at > 0 ? line.cells.filter(Boolean).length > 1 : line.cells.some((cell) => namesRole(cell, 'name'));
    if (!mayBeHeader || isPriced(line)) return false;
    const priced = lines.slice(at, at + HEADER_LINES).find(isPriced)?.cells ?? [];
    return (
      line.cells.some((cell, column) => namesPrice(cell) && amountIn(cellAt(priced, column))) &&
      line.cells.some(
        (cell, column) => ![undefined, roleOfTitle(cellAt(titles, column))].includes(roleOfTitle(cell)),
      )
    );
  });

/** A heading that has nothing beside it runs across both lists, if the second goes on in the next priced row. */
function cutAt(column: number, lines: FileLine[]): FileLine[][] {
  const left = lines.map(({ row, cells }) => ({ row, cells: cells.slice(0, column) }));
  const firstPriced = lines.findIndex(isPriced);
  const right = lines.map(({ row, cells }, at) => {
    const [, ...more] = cells.filter(Boolean);
    const standsAlone = cells.length <= column && more.every((cell) => modeOf(cell) && !mentionsPrice(cell));
    // Further above the first row, it is the sheet's title.
    const next = standsAlone && lines.slice(at, at + (at < firstPriced ? 2 : HEADER_LINES)).find(isPriced);
    return { row, cells: next && next.cells.length > column ? cells : cells.slice(column) };
  });
  return [left, right].map(withoutBlanks);
}

export function listsIn(lines: FileLine[]): Grid[] {
  const grid = splitAtHeader(lines);
  const beside = listBeside(grid);
  if (beside > 0) return cutAt(beside, lines).flatMap(listsIn);
  const header = headerBelow(grid);
  const below = header ? lines.indexOf(header) : 0;
  return below > 0 ? [lines.slice(0, below), lines.slice(below)].flatMap(listsIn) : [grid];
}
