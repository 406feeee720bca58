// Gathers all that bears on each row: its cells, what stands above it, and what is said of the whole list.
import type { ColumnRole, Columns, LayoutAnswer, PriceTable } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { cellAt } from './cells.ts';
import { yesOrNo } from './details.ts';
import type { Line } from './lines.ts';
import { marksOf, type Mark } from './marks.ts';
import { calledBy, isBelieved, type Outline, type ProductLine } from './outline.ts';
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
  /** What it says in passing: in its description, its marks and the notes that it calls. */
  asides: string[];
  /** The lines above it that are believed, the nearest first, and those that can only raise a doubt. */
  headings: string[];
  remarks: string[];
  notes: { beforeVat: string | undefined; units: Clue[] };
}

const textsOf = (lines: Line[]): string[] => lines.flatMap(({ text }) => text || []);

/** An empty cell takes a family that is given once for its rows, and means no where the others all say yes. */
function filledIn({ products, columns: { family, visible, id } }: OutlinedSheet): ProductLine[] {
  const filled = (column: number | undefined): string[] =>
    products.flatMap(({ cells }) => cellAt(cells, column) || []);
  const isGivenOnce = family === 0 && new Set(filled(family)).size === filled(family).length;
  const isTicked = visible !== undefined && id === undefined && filled(visible).every(yesOrNo);
  let above = '';
  return products.map((line) => {
    above = cellAt(line.cells, family) || (isGivenOnce ? above : '');
    const cells = [...line.cells];
    if (isTicked) cells[visible] = cellAt(cells, visible) || '0';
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
    beforeVat: [...around, ...textsOf(between)].find((text) => saysBeforeVat(text) && !isPassingRemark(text)),
    units: around.filter(unitIn).flatMap((text) => clueInRemark(text) ?? []),
  };
}

export function rowTextsOf(sheet: OutlinedSheet): RowText[] {
  const { table, columns, products, starred } = sheet;
  const notes = notesOf(sheet);
  const allMarks = marksOf({ titles: table.titles, lines: products }, columns);
  return inOneFamily(filledIn(sheet), columns).map((line, index) => {
    const { cells, titles, above, family } = line;
    const at: RowText['at'] = (role) => (role === 'family' ? family : cellAt(cells, columns[role]));
    const marks = allMarks[index] ?? [];
    const called = calledBy([...cells, ...titles, ...textsOf(above)], starred);
    const asides = [at('description'), ...marks.map(({ cell }) => cell), ...textsOf(called)];
    // A line that was denied may still have ended the terms of those above it.
    const denied = above.findIndex(({ isDenied }) => isDenied);
    const believed = (denied < 0 ? above : above.slice(0, denied)).filter(isBelieved);
    const [headings, remarks] = [
      textsOf(believed),
      textsOf(above.filter((each) => !believed.includes(each))),
    ];
    return { ...line, sheet, at, notes, marks, asides, headings, remarks };
  });
}
