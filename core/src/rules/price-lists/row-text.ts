// Gathers all that bears on each row: its cells, what stands above it, and what is said of the whole list.
import type { ColumnRole, Columns, LayoutAnswer, PriceTable } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { cellAt } from './cells.ts';
import { yesOrNo } from './details.ts';
import type { Line } from './lines.ts';
import { marksOf, type Mark } from './marks.ts';
import { isBelieved, MOST_HEARD, type Outline, type ProductLine } from './outline.ts';
import { clueInRemark, unitIn, type Clue } from './units.ts';
import { isPassingRemark, saysBeforeVat } from './words.ts';

export interface OutlinedSheet extends Outline {
  table: PriceTable;
  answer: LayoutAnswer;
  columns: Columns;
}

export interface RowText extends ProductLine {
  sheet: OutlinedSheet;
  at: (role: ColumnRole) => string;
  marks: Mark[];
  /** The lines above it that are believed, the nearest first, and those that can only raise a doubt. */
  headings: string[];
  remarks: string[];
  notes: { beforeVat: string | undefined; units: Clue[] };
}

const textsOf = (lines: Line[]): string[] => lines.flatMap(({ text }) => text || []);

/** A web shop writes "Accueil, Viandes > Bœuf, Promotions". The last level will do, unless two paths end alike. */
function familiesOfCategories(cells: string[]): string[] {
  const paths = cells.map(
    (cell) => /[^,]*>[^,]*/.exec(cell)?.[0].trim() ?? cell.replace(/^(?:accueil|home), ?|,.*/gi, ''),
  );
  const deep = paths.filter((path) => path.includes('>'));
  const lastLevel = (path: string): string => path.replace(/.*> ?/, '');
  return new Set(deep.map(lastLevel)).size === new Set(deep).size ? paths.map(lastLevel) : paths;
}

/** An empty cell takes a family that is given once for its rows, and means no where the others all say yes. */
function filledIn({ products, columns: { family, visible, id }, table }: OutlinedSheet): ProductLine[] {
  const cellsOf = (column: number | undefined): string[] =>
    products.map(({ cells }) => cellAt(cells, column));
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(table.titles, family));
  const families = listsSeveral ? familiesOfCategories(cellsOf(family)) : cellsOf(family);
  const isGivenOnce = family === 0 && families.every((cell, at) => !cell || families.indexOf(cell) === at);
  const isTicked =
    visible !== undefined && id === undefined && cellsOf(visible).filter(Boolean).every(yesOrNo);
  let above = '';
  return products.map((line, at) => {
    above = cellAt(families, at) || (isGivenOnce && line.titles[0] === table.titles[0] ? above : '');
    const cells = [...line.cells];
    if (isTicked && line.titles[visible]) cells[visible] = cellAt(cells, visible) || '0';
    return { ...line, cells, family: above || line.family };
  });
}

/** One article that a web shop shows in two categories is one product, of the first. */
function inOneFamily(lines: ProductLine[], { code, family }: Columns): ProductLine[] {
  const coded = lines.filter(({ cells }) => cellAt(cells, code));
  const articles = groupsOf(coded, ({ cells }) => cells.filter((_, column) => column !== family).join());
  for (const [first, ...again] of articles.values()) for (const line of again) line.family = first.family;
  return lines;
}

/** "HT" counts for the whole list wherever it stands, except in a family's own heading. */
function notesOf({ table, notes, products }: OutlinedSheet): RowText['notes'] {
  const around = [...textsOf(notes), table.sheet];
  const families = new Set(products.map(({ family }) => family || undefined));
  const between = [...new Set(products.flatMap(({ above }) => above))].filter(
    ({ family }) => !families.has(family),
  );
  return {
    beforeVat: [...around, ...table.preamble.map(({ cells }) => cells.join(' ')), ...textsOf(between)].find(
      (text) => saysBeforeVat(text) && !isPassingRemark(text),
    ),
    units: around.filter(unitIn).flatMap((text) => clueInRemark(text) ?? []),
  };
}

const starsIn = (texts: string[]): string[] => texts.join().match(/\*+|\(\d\)/g) ?? [];

export function rowTextsOf(sheet: OutlinedSheet): RowText[] {
  const { table, columns, products } = sheet;
  const { beforeVat, units } = notesOf(sheet);
  const marks = marksOf({ titles: table.titles, lines: products }, columns);
  const stars = new Set(products.flatMap(({ cells }) => starsIn(cells)));
  // A note that begins with a star is a remark for the rows that have the same.
  const starOf = (text: string): string | undefined =>
    starsIn([text]).find((star) => text.startsWith(star) && stars.has(star));
  const starred = new Set(
    units
      .map(({ cell }) => cell)
      .filter(starOf)
      .slice(0, MOST_HEARD),
  );
  const notes = { beforeVat, units: units.filter(({ cell }) => !starred.has(cell)) };
  return inOneFamily(filledIn(sheet), columns).map((line, index) => {
    const { cells, titles, above, family } = line;
    const at: RowText['at'] = (role) => (role === 'family' ? family : cellAt(cells, columns[role]));
    // A line that was denied may still have ended the terms of those above it.
    const denied = above.findIndex(({ isDenied }) => isDenied);
    const headings = textsOf((denied < 0 ? above : above.slice(0, denied)).filter(isBelieved));
    const own = [undefined, ...starsIn([...cells, ...titles, ...headings])];
    const remarks = [...textsOf(above), ...starred].filter(
      (text) => !headings.includes(text) && own.includes(starOf(text)),
    );
    return { ...line, sheet, at, marks: marks[index] ?? [], headings, remarks, notes };
  });
}
