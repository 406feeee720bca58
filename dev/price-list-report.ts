// The preview of a price list for an empty catalog, as plain data, with a command line's options for answers.
import { parseArgs } from 'node:util';
import type { FileReading, LayoutAnswer } from '@butcher/core/contract/price-lists';
import { describeRefusal, describeRowProblem } from '@butcher/core/locales/butcher/price-list-problems';
import { vatRateIn } from '@butcher/core/rules/price-lists/amounts';
import { NO_ANSWERS, withLayoutAnswer, withSheetLeftOut } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { modeAnswers, previewOf, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { modeOf, type Mode } from '@butcher/core/rules/price-lists/units';
import { sectionIn } from '@butcher/core/rules/price-lists/words';

const USAGE =
  'Usage: npm run -s price-list -- FILE [--sheet NAME] [--unit kg|piece] [--vat 5.5|10|20|included] [--round]';

const EMPTY_CATALOG = { products: [], boxes: [] };

interface Options extends Pick<LayoutAnswer, 'vat' | 'roundsToCents'> {
  sheet: string | undefined;
  mode: Mode | undefined;
}

export function parseCommand(args: string[]): { file: string; options: Options } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      unit: { type: 'string' },
      vat: { type: 'string' },
      round: { type: 'boolean' },
    },
  });
  const [file, extra] = positionals;
  const mode = modeOf(values.unit ?? '');
  const vat = values.vat === 'included' ? values.vat : vatRateIn(values.vat ?? '');
  if (!file || extra || (values.unit && !mode) || (values.vat && !vat)) throw new Error(USAGE);
  return { file, options: { sheet: values.sheet, mode, vat, roundsToCents: values.round } };
}

function plainRow({ listed, name, priceCents, pricingMode, details, terms, ...row }: PreviewRow): object {
  const given = Object.entries<unknown>(details).filter(([, value]) => value !== undefined);
  return {
    sheet: listed.sheet || undefined,
    row: listed.row,
    name,
    priceCents,
    pricingMode,
    centsByMode: terms?.mode ? null : row.centsByMode,
    isBeforeVat: row.beforeVat !== undefined,
    family: null,
    section: sectionIn(row.family ?? '') ?? null,
    vatRate: null,
    visible: true,
    origin: null,
    description: null,
    ...Object.fromEntries(given),
    pieceGrams: pricingMode === 'unit' ? null : (details.pieceGrams ?? null),
    questions: row.questions,
    doubts: [
      ...(terms?.doubt && !pricingMode ? [terms.doubt] : []),
      ...listed.marks.flatMap(({ cell }) => cell || []),
      ...listed.unread.map((cell) => describeRowProblem(cell, 'en')),
    ],
  };
}

export function reportOf(reading: FileReading, { sheet, mode, ...layout }: Options): object {
  if ('refusal' in reading) throw new Error(describeRefusal(reading.refusal, 'en'));
  const { tables } = reading;
  const names = tables.map((table) => table.sheet);
  const first = tables.find((table) => table.sheet === (sheet ?? table.sheet));
  if (!first) throw new Error(`No such sheet. This file has: ${names.join(', ')}`);

  let answers = withLayoutAnswer(NO_ANSWERS, tables, layout);
  for (const table of sheet === undefined ? [] : tables)
    answers = withSheetLeftOut(answers, table, table !== first);
  const sheets = readSheets(tables, answers);
  const modes = modeAnswers(previewOf(sheets, [], EMPTY_CATALOG), () => mode);
  const { rows, problems, questions, skipped } = previewOf(sheets, modes, EMPTY_CATALOG);
  return {
    rows: rows.map(plainRow),
    problemRows: problems.map(({ listed }) => listed.row),
    problems: problems.map(({ listed, name, problem }) => ({
      sheet: listed.sheet || undefined,
      row: listed.row,
      name,
      message: problem && describeRowProblem(problem, 'en'),
    })),
    columns: first.guessedColumns,
    questions,
    skipped: skipped.map((line) => ({ ...line, sheet: line.sheet || undefined })),
    titles: first.titles,
    ...(names.length > 1 && { sheet: first.sheet, sheets: names }),
  };
}
