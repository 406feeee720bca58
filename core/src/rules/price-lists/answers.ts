// Answers are kept by what they are about, never by a row's number, so that they fit next month's file too.
import {
  ANSWER_LIMITS,
  type Answers,
  type LayoutAnswer,
  type PriceTable,
  type RowAnswer,
} from '../../contract/price-lists.ts';
import { fold } from '../search.ts';

export const NO_ANSWERS: Answers = { sheets: [], layouts: [], rows: [], lists: [], listings: [] };

export const keyOf = (...texts: string[]): string =>
  texts
    .map(fold)
    .join('|')
    .slice(0, ANSWER_LIMITS.keyLength)
    .replace(/ ?\p{Cs}?$/u, '');

/** Nothing tells that two lists without a header are laid out alike, so each is known by its first line. */
export const layoutKey = ({ titles, lines, guessedColumns }: PriceTable): string =>
  keyOf(JSON.stringify(guessedColumns), ...(titles.length > 0 ? titles : (lines[0]?.cells ?? [])));

export const sheetKey = ({ sheet, titles }: PriceTable): string => keyOf(sheet, ...titles);

/** Adds to the entries that have these keys, and moves them to the end. */
export function withEntries<Entry extends { key: string }>(
  entries: readonly Entry[],
  more: readonly Entry[],
): Entry[] {
  const byKey = new Map(entries.map((entry) => [entry.key, entry]));
  for (const entry of more) {
    const merged = { ...byKey.get(entry.key), ...entry };
    byKey.delete(entry.key);
    byKey.set(entry.key, merged);
  }
  return [...byKey.values()];
}

export const withLayoutAnswer = (
  answers: Answers,
  tables: readonly PriceTable[],
  answer: Omit<LayoutAnswer, 'key'>,
): Answers => ({
  ...answers,
  layouts: withEntries(
    answers.layouts,
    tables.map((table) => ({ ...answer, key: layoutKey(table) })),
  ),
});

export const withSheetLeftOut = (answers: Answers, table: PriceTable, isLeftOut: boolean): Answers => ({
  ...answers,
  sheets: withEntries(answers.sheets, [{ key: sheetKey(table), isLeftOut }]),
});

export const withRowAnswers = (answers: Answers, rows: readonly RowAnswer[]): Answers => ({
  ...answers,
  rows: withEntries(answers.rows, rows),
});

export const withoutAnswers = (
  { sheets, layouts, rows, ...kept }: Answers,
  keys: ReadonlySet<string>,
): Answers => ({
  ...kept,
  sheets: sheets.filter(({ key }) => !keys.has(key)),
  layouts: layouts.filter(({ key }) => !keys.has(key)),
  rows: rows.filter(({ key }) => !keys.has(key)),
});
