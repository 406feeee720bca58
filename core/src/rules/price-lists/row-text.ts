// Gathers all that bears on each row: its cells, what stands above it, and what is said of the whole list.
import type { ColumnRole, Columns, LayoutAnswer, PriceTable } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { cellAt } from './cells.ts';
import { yesOrNo } from './details.ts';
import { marksOf, type Mark } from './marks.ts';
import type { Outline, ProductLine } from './outline.ts';
import { clueInRemark, familyIn, unitIn, type Clue } from './units.ts';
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
  notes: { beforeVat: string | undefined; units: Clue[] };
}

/** A web shop writes "Accueil, Viandes > Bœuf, Promotions". */
const firstCategory = (cell: string): string =>
  cell.replace(/^(?:accueil|home), ?|,.*/gi, '').replace(/.*> ?/, '');

/** An empty cell takes a family that is given once for its rows, and means no where the others all say yes. */
function filledIn({ products, columns: { family, visible, id }, table }: OutlinedSheet): ProductLine[] {
  const filled = (column: number | undefined): string[] =>
    products.flatMap(({ cells }) => cellAt(cells, column) || []);
  const isGivenOnce = family === 0 && new Set(filled(family)).size === filled(family).length;
  const isTicked = visible !== undefined && id === undefined && filled(visible).every(yesOrNo);
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(table.titles, family));
  let above = '';
  return products.map((line) => {
    above = cellAt(line.cells, family) || (isGivenOnce ? above : '');
    const cells = [...line.cells];
    if (isTicked) cells[visible] = cellAt(cells, visible) || '0';
    return { ...line, cells, family: (listsSeveral ? firstCategory(above) : above) || line.family };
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
  const around = [...notes, table.sheet];
  const between = new Set(products.flatMap(({ headings, remarks }) => [...headings, ...remarks]));
  const families = new Set(products.map(({ family }) => family || undefined));
  const remarks = [...around, ...[...between].filter((text) => !families.has(familyIn(text)))];
  return {
    beforeVat: remarks.find((text) => saysBeforeVat(text) && !isPassingRemark(text)),
    units: around.filter(unitIn).flatMap((text) => clueInRemark(text) ?? []),
  };
}

export function rowTextsOf(sheet: OutlinedSheet): RowText[] {
  const { table, columns, products } = sheet;
  const notes = notesOf(sheet);
  const marks = marksOf({ titles: table.titles, lines: products }, columns);
  return inOneFamily(filledIn(sheet), columns).map((line, index) => {
    const at: RowText['at'] = (role) => (role === 'family' ? line.family : cellAt(line.cells, columns[role]));
    return { ...line, sheet, at, notes, marks: marks[index] ?? [] };
  });
}
