import type {
  Answers,
  KnownList,
  LayoutAnswer,
  PriceTable,
  RowAnswer,
} from '@butcher/core/contract/price-lists';
import {
  layoutKey,
  sheetKey,
  withLayoutAnswer,
  withoutAnswers,
  withRowAnswers,
  withSheetLeftOut,
} from '@butcher/core/rules/price-lists/answers';
import type { Line } from '@butcher/core/rules/price-lists/lines';
import { readSheets, type ListedSheet } from '@butcher/core/rules/price-lists/listed-rows';
import { inList, listOfFile, lacksFamilies } from '@butcher/core/rules/price-lists/lists';
import {
  previewOf,
  type Catalog,
  type Preview,
  type PreviewRow,
} from '@butcher/core/rules/price-lists/preview';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useAlcoholCheck, type AlcoholCheck } from './alcohol-check';

export interface OpenedFile {
  name: string;
  tables: PriceTable[];
}

/** An import that is being checked. */
export interface Draft {
  /** The file, if it is none of the earlier lists. */
  newList: KnownList;
  /** Which list a file without families is: null until that is said, and undefined for any other file. */
  list: KnownList | null | undefined;
  chooseList: (list: KnownList) => void;
  sheets: ListedSheet[];
  /** A row's number is then not enough to find it. */
  spansSheets: boolean;
  preview: Preview;
  /** No file settles these two, so the butcher confirms them once. */
  headings: Line[];
  alcohol: AlcoholCheck;
  /** Nothing is left to answer or to confirm. */
  isReady: boolean;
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

/** Another file's "Épaule" may be another animal's. */
const withoutMatches = (given: Answers, remembered: Answers): Answers => ({
  ...given,
  rows: given.rows.map((row) => (remembered.rows.includes(row) ? row : { ...row, productId: undefined })),
});

/** Most answers outlast a change of file, since it is often the same one, corrected. */
export function useDraft({ name, tables }: OpenedFile, catalog: Catalog, remembered: Answers): Draft {
  const [given, setGiven] = useState<Answers>();
  const [answeredFile, setAnsweredFile] = useState(tables);
  if (answeredFile !== tables) {
    setAnsweredFile(tables);
    setGiven(given && withoutMatches(given, remembered));
  }
  const [pinned, setPinned] = useState<string[]>([]);
  const [chosen, setChosen] = useState<{ tables: PriceTable[]; list: KnownList }>();
  const chosenList = chosen?.tables === tables ? chosen.list : undefined;
  // Not a count, which a colleague's import could reach first.
  const [newKey] = useState(randomUUID);
  const newList = useMemo(() => ({ key: newKey, fileName: name, family: null }), [newKey, name]);
  const answers = given ?? remembered;
  const { layouts, sheets: sheetAnswers, rows } = answers;
  const { listings } = remembered;
  const read = useMemo(
    () => readSheets(tables, { layouts, sheets: sheetAnswers }),
    [tables, layouts, sheetAnswers],
  );
  const list = useMemo(
    () => (lacksFamilies(read) ? (chosenList ?? listOfFile(newList, read, remembered) ?? null) : undefined),
    [newList, read, remembered, chosenList],
  );
  const sheets = useMemo(() => (list ? inList(read, list) : read), [read, list]);
  const preview = useMemo(
    () => previewOf(sheets, rows, catalog, { list, listings }),
    [sheets, rows, catalog, list, listings],
  );
  const headings = [
    ...new Map(sheets.flatMap((sheet) => sheet.headings).map((each) => [each.key, each])).values(),
  ];
  const answerRows: Draft['answerRows'] = (more) => setGiven(withRowAnswers(answers, more));
  const alcohol = useAlcoholCheck(preview, answerRows);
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
    newList,
    list,
    chooseList: (list) => setChosen({ tables, list }),
    sheets,
    preview,
    headings,
    alcohol,
    isReady: preview.questions.length === 0 && [alcohol, ...headings].every(({ isConfirmed }) => isConfirmed),
    answers: { ...answers, lists: remembered.lists, listings },
    spansSheets: sheets.filter(({ isLeftOut }) => !isLeftOut).length > 1,
    isAnswered: (given ?? chosenList) !== undefined,
    pinned,
    answerInList({ listed: { key }, answer: before, questions, problem }, answer) {
      if (questions.length > 0 || problem) setPinned([...pinned, key]);
      setGiven(withRowAnswers(answers, [{ ...before, ...answer }]));
    },
    answerRows,
    forgetRow: ({ listed }) => setGiven(withoutAnswers(answers, new Set([listed.key]))),
    answerLayout: (answer, sheet) =>
      setGiven(withLayoutAnswer(answers, sheet ? [sheet.table] : tables, answer)),
    setLeftOut: ({ table }, isLeftOut) => setGiven(withSheetLeftOut(answers, table, isLeftOut)),
    forgetAll: remembers ? () => setGiven(withoutAnswers(answers, keys)) : undefined,
  };
}
