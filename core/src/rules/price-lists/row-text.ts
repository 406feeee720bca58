// Gathers all that bears on each row: its cells, what stands above it, and what is said of the whole list.
import type { ColumnRole, Columns, LayoutAnswer, PriceTable } from '../../contract/price-lists.ts';
import { cellAt } from './cells.ts';
import { withImpliedCells } from './implied-cells.ts';
import type { Line } from './lines.ts';
import { marksOf, type Mark } from './marks.ts';
import { isBelieved, isStarred, MOST_HEARD, type Outline, type ProductLine } from './outline.ts';
import { clueInRemark, unitIn, type Clue } from './units.ts';
import { isPassingRemark, mentionsPrice, saysBeforeVat } from './words.ts';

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

const starsIn = (text: string): string[] => text.match(/\*+|\(\d\)/g) ?? [];

/** The notes that these cells call, by having the same star. No other row hears them. */
function starredNotes(notes: string[], cells: string[]): string[] {
  const stars = new Set(cells.flatMap(starsIn));
  return notes
    .filter((note) => isStarred(note) && starsIn(note).some((star) => stars.has(star)))
    .slice(0, MOST_HEARD);
}

/** "HT" counts for the whole list wherever it stands, except in a family's own heading. */
function notesOf({ table, notes, products }: OutlinedSheet, starred: string[]): RowText['notes'] {
  const around = [...textsOf(notes), table.sheet];
  const families = new Set(products.map(({ family }) => family || undefined));
  const between = [...new Set(products.flatMap(({ above }) => above))].filter(
    ({ family }) => !families.has(family),
  );
  return {
    beforeVat: [...around, ...table.preamble.map(({ cells }) => cells.join(' ')), ...textsOf(between)].find(
      (text) => saysBeforeVat(text) && !isPassingRemark(text),
    ),
    // A footer that is only a unit may be meant for the last rows alone.
    units: around
      .filter((text) => unitIn(text) && !starred.includes(text))
      .flatMap((text) => clueInRemark(text) ?? [])
      .map((clue) =>
        mentionsPrice(clue.cell) || clue.cell === table.sheet ? clue : { ...clue, isHint: true },
      ),
  };
}

export function rowTextsOf(sheet: OutlinedSheet): RowText[] {
  const { table, columns, products, skipped } = sheet;
  const starred = starredNotes(
    textsOf(skipped),
    products.flatMap(({ cells }) => cells),
  );
  const notes = notesOf(sheet, starred);
  const marks = marksOf({ titles: table.titles, lines: products }, columns);
  return withImpliedCells(products, table, columns).map((line, index) => {
    const { cells, titles, above, family } = line;
    const at: RowText['at'] = (role) => (role === 'family' ? family : cellAt(cells, columns[role]));
    // A line that was denied may still have ended the terms of those above it.
    const denied = above.findIndex(({ isDenied }) => isDenied);
    const headings = textsOf((denied < 0 ? above : above.slice(0, denied)).filter(isBelieved));
    const remarks = [
      ...textsOf(above).filter((text) => !headings.includes(text) && !starred.includes(text)),
      ...starredNotes(starred, [...cells, ...titles, ...headings, family]),
    ];
    return { ...line, sheet, at, marks: marks[index] ?? [], headings, remarks, notes };
  });
}
