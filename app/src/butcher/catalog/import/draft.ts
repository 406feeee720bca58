import type { Answers, LayoutAnswer, PriceTable, RowAnswer } from '@butcher/core/contract/price-lists';
import {
  layoutKey,
  sheetKey,
  withLayoutAnswer,
  withoutAnswers,
  withRowAnswers,
  withSheetLeftOut,
} from '@butcher/core/rules/price-lists/answers';
import { readSheets, type ListedSheet } from '@butcher/core/rules/price-lists/listed-rows';
import {
  previewOf,
  type Catalog,
  type Preview,
  type PreviewRow,
} from '@butcher/core/rules/price-lists/preview';
import { useMemo, useState } from 'react';

/** An import that is being checked. */
export interface Draft {
  sheets: ListedSheet[];
  /** A row's number is then not enough to find it. */
  spansSheets: boolean;
  preview: Preview;
  answers: Answers;
  isAnswered: boolean;
  /** The rows that were answered in the list, which stay where they are so that nothing moves under a finger. */
  pinned: readonly string[];
  answerInList: (row: PreviewRow, answer: Omit<RowAnswer, 'key'>) => void;
  answerRows: (answers: RowAnswer[]) => void;
  forgetRow: (row: PreviewRow) => void;
  /** For that sheet and those like it, or else for the whole file. */
  answerLayout: (answer: Omit<LayoutAnswer, 'key'>, sheet?: ListedSheet) => void;
  setLeftOut: (sheet: ListedSheet, isLeftOut: boolean) => void;
  /** Undefined unless answers from earlier imports bear on this file. */
  forgetAll: (() => void) | undefined;
}

export function useDraft(tables: readonly PriceTable[], catalog: Catalog, remembered: Answers): Draft {
  const [given, setGiven] = useState<Answers>();
  const [pinned, setPinned] = useState<string[]>([]);
  const answers = given ?? remembered;
  const { layouts, sheets: sheetAnswers, rows } = answers;
  const sheets = useMemo(
    () => readSheets(tables, { layouts, sheets: sheetAnswers }),
    [tables, layouts, sheetAnswers],
  );
  const preview = useMemo(() => previewOf(sheets, rows, catalog), [sheets, rows, catalog]);
  const keys = new Set(
    sheets.flatMap((sheet) => [
      sheetKey(sheet.table),
      layoutKey(sheet.table),
      ...sheet.rows.map(({ key }) => key),
    ]),
  );
  const standing = new Set<object>([...layouts, ...sheetAnswers, ...rows]);
  const remembers = [...remembered.layouts, ...remembered.sheets, ...remembered.rows].some(
    (entry) => keys.has(entry.key) && standing.has(entry),
  );
  return {
    sheets,
    preview,
    answers,
    spansSheets: sheets.filter(({ isLeftOut }) => !isLeftOut).length > 1,
    isAnswered: given !== undefined,
    pinned,
    answerInList({ listed: { key }, answer: before, questions, problem }, answer) {
      if (questions.length > 0 || problem) setPinned([...pinned, key]);
      setGiven(withRowAnswers(answers, [{ ...before, ...answer }]));
    },
    answerRows: (more) => setGiven(withRowAnswers(answers, more)),
    forgetRow: ({ listed }) => setGiven(withoutAnswers(answers, new Set([listed.key]))),
    answerLayout: (answer, sheet) =>
      setGiven(withLayoutAnswer(answers, sheet ? [sheet.table] : tables, answer)),
    setLeftOut: ({ table }, isLeftOut) => setGiven(withSheetLeftOut(answers, table, isLeftOut)),
    forgetAll: remembers ? () => setGiven(withoutAnswers(answers, keys)) : undefined,
  };
}
