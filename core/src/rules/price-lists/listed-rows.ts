// Reads each sheet into what its rows say, before any is corrected or held against the catalog.
import {
  PRICE_ROLES,
  type Answers,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { amountIn, vatRateIn } from './amounts.ts';
import { keyOf, layoutKey, sheetKey } from './answers.ts';
import { cellAt, type CellProblem } from './cells.ts';
import { readDetails, type Details } from './details.ts';
import type { Mark } from './marks.ts';
import { outlineOf } from './outline.ts';
import { pricesOf } from './row-prices.ts';
import { termsOf, type Terms } from './row-terms.ts';
import { rowTextsOf, type OutlinedSheet, type RowText } from './row-text.ts';
import { vatOf } from './row-vat.ts';
import { namesPrice, namesRole } from './titles.ts';
import { familyIn } from './units.ts';
import { isDatedOrNumbered, isStatus, mentionsPrice, namesWholeList, saysOffSale } from './words.ts';

export interface ListedRow extends FileLine {
  sheet: string;
  /** What its answers are kept by. */
  key: string;
  /** From the catalog's own export. */
  id: string;
  name: string;
  /** A heading that was denied, which is left out unless the butcher asks for it. */
  isDenied: boolean;
  /** Its amounts as the file gives them, to tell whether a correction still stands. */
  priceKey: string;
  /** Undefined where its price has a problem. */
  terms: Terms | undefined;
  problem: CellProblem | undefined;
  details: Details;
  /** A cell of the VAT column that is no rate, such as a till's code for one. */
  vatCode: string | undefined;
  /** The answer on prices before VAT, which is the row's own rate where its column leaves no doubt. */
  vat: LayoutAnswer['vat'];
  unread: CellProblem[];
  /** `isOffSale` is undefined until the butcher has said. */
  marks: (Mark & { isOffSale: boolean | undefined })[];
}

export interface ListedSheet extends OutlinedSheet {
  isLeftOut: boolean;
  rows: ListedRow[];
}

export function missingColumn(columns: Columns): 'name_column' | 'price_column' | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

function readRow(text: RowText): ListedRow {
  const { row, cells, at, isDenied } = text;
  const { table, columns, answer } = text.sheet;
  const [name, id, vatCell] = [at('name'), at('id'), at('vatRate')];
  const { details, unread } = readDetails((detail) => {
    const [cell, column] = [at(detail), columns[detail]];
    return cell || column !== undefined
      ? { cell, title: cellAt(text.titles, column) || cellAt(table.titles, column) }
      : undefined;
  }, id !== '');

  const read = pricesOf(text);
  const [prices, terms, problem] = 'problem' in read ? [[], undefined, read] : [read, termsOf(text, read)];
  const { vatRate, unexplained } = vatOf(text, [...prices, ...Object.values(terms?.prices ?? {})]);
  const marks = unexplained
    .filter(({ title }) => !(answer.isPriceChosen && namesPrice(title)))
    .map((mark) => ({
      ...mark,
      isOffSale:
        answer.marks?.find(({ key }) => key === mark.key)?.isOffSale ??
        (isStatus(mark.cell) && namesRole(mark.title, 'visible') ? saysOffSale(mark.cell) : undefined),
    }));
  // A status that is not understood must not put a product on sale.
  if (marks.some(({ isOffSale }) => isOffSale) || unread.some(({ column }) => column === 'visible'))
    details.visible = false;

  const unitKey = terms ? [terms.mode ?? '', terms.doubt?.replace(/\d+[.,]\d\d\b/g, '') ?? ''] : [];
  const isSurelyBeforeVat = prices.every(({ beforeVat = '-' }) => text.titles.includes(beforeVat));
  return {
    sheet: table.sheet,
    row,
    cells,
    key: keyOf(details.family ?? '', name, id, vatCell, ...unitKey),
    id,
    name,
    isDenied,
    priceKey: problem ? keyOf(problem.cell) : keyOf(...prices.map(({ micros }) => `${micros}`)),
    terms,
    problem,
    details: { pieceGrams: terms?.pieceGrams, ...details, vatRate },
    vatCode: vatCell && !vatRateIn(vatCell) ? vatCell : undefined,
    vat: answer.vat ?? (isSurelyBeforeVat ? vatRate : undefined),
    unread,
    marks,
  };
}

/** Rows that differ only by their price must each have their own answer. */
function distinguishKeys(rows: ListedRow[]): void {
  for (const group of groupsOf(rows, ({ key }) => key).values())
    if (group.some(({ priceKey }) => priceKey !== group[0].priceKey))
      for (const row of group) row.key = keyOf(row.priceKey, row.key);
}

/** "Veau", but not "Feuil2", "Janvier", or an only sheet's "Export". */
function familyOfSheet(sheet: string, isOneOfMany: boolean): string {
  const name = familyIn(sheet);
  return isDatedOrNumbered(name) || mentionsPrice(name) || (!isOneOfMany && namesWholeList(name)) ? '' : name;
}

export function readSheets(
  tables: readonly PriceTable[],
  answers: Pick<Answers, 'sheets' | 'layouts'>,
): ListedSheet[] {
  const isPriced = ({ cells }: FileLine): boolean => cells.length > 1 && cells.some(amountIn);
  const priced = tables.filter(({ lines }) => lines.some(isPriced));
  const sheets = tables.map((table): ListedSheet => {
    const answer = answers.layouts.find(({ key }) => key === layoutKey(table)) ?? { key: layoutKey(table) };
    const columns = answer.columns ?? table.guessedColumns;
    const chosen = answers.sheets.find(({ key }) => key === sheetKey(table));
    const isLeftOut = tables.length > 1 && (chosen?.isLeftOut ?? !priced.includes(table));
    const read = isLeftOut || missingColumn(columns) ? { ...table, preamble: [], lines: [] } : table;
    const sheet = { table, answer, columns, isLeftOut, ...outlineOf(read, columns, answer) };
    const family = columns.family === undefined ? familyOfSheet(table.sheet, priced.length > 1) : '';
    for (const line of sheet.products) line.family ||= family;
    return { ...sheet, rows: rowTextsOf(sheet).map(readRow) };
  });
  distinguishKeys(sheets.flatMap(({ rows }) => rows));
  return sheets;
}
