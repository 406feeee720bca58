// What a column of families or ticks says of a row, beyond the letter of that row's cell.
import type { Columns, PriceTable } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { cellAt } from './cells.ts';
import { yesOrNo } from './details.ts';
import type { ProductLine } from './outline.ts';

/** A web shop writes "Accueil, Viandes > Bœuf, Promotions". The last level will do, unless two paths end alike. */
function familiesOfCategories(cells: string[]): string[] {
  const paths = cells.map(
    (cell) => /[^,]*>[^,]*/.exec(cell)?.[0].trim() ?? cell.replace(/^(?:accueil|home), ?|,.*/gi, ''),
  );
  const deep = paths.filter((path) => path.includes('>'));
  const lastLevel = (path: string): string => path.replace(/.*> ?/, '');
  return new Set(deep.map(lastLevel)).size === new Set(deep).size ? paths.map(lastLevel) : paths;
}

/** One article that a web shop shows in two categories is one product, of the first. */
function inOneFamily(lines: ProductLine[], { code, family }: Columns): ProductLine[] {
  const coded = lines.filter(({ cells }) => cellAt(cells, code));
  const articles = groupsOf(coded, ({ cells }) => cells.filter((_, column) => column !== family).join());
  for (const [first, ...again] of articles.values()) for (const line of again) line.family = first.family;
  return lines;
}

/** An empty cell takes a family that is given once for its rows, and means no where the others all say yes. */
export function withImpliedCells(
  products: ProductLine[],
  table: PriceTable,
  columns: Columns,
): ProductLine[] {
  const { family, visible, id } = columns;
  const cellsOf = (column: number | undefined): string[] =>
    products.map(({ cells }) => cellAt(cells, column));
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(table.titles, family));
  const families = listsSeveral ? familiesOfCategories(cellsOf(family)) : cellsOf(family);
  const isGivenOnce = family === 0 && families.every((cell, at) => !cell || families.indexOf(cell) === at);
  const isTicked =
    visible !== undefined && id === undefined && cellsOf(visible).filter(Boolean).every(yesOrNo);
  let above = '';
  const lines = products.map((line, at) => {
    above = cellAt(families, at) || (isGivenOnce && line.titles[0] === table.titles[0] ? above : '');
    const cells = [...line.cells];
    if (isTicked && line.titles[visible]) cells[visible] = cellAt(cells, visible) || '0';
    return { ...line, cells, family: above || line.family };
  });
  return inOneFamily(lines, columns);
}
