// Reads each sheet into what its rows say, before any is corrected or held against the catalog. Three principles do it:
// - Structure decides what a line is (product-lines.ts).
// - A unit is settled only if some cell states it and none disagrees (row-terms.ts).
// - A cell that nothing explains is asked about (marks.ts).
import {
  PRICE_ROLES,
  type Answers,
  type ColumnRole,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey } from '../item-names.ts';
import type { VatRate } from '../vat.ts';
import { amountIn, vatRateIn } from './amounts.ts';
import { keyOf, layoutKey, sheetKey } from './answers.ts';
import { cellAt, type CellProblem } from './cells.ts';
import { readDetails, type Details } from './details.ts';
import { marksOf, type Mark } from './marks.ts';
import { familyIn, sortLines, textOf, type OtherLine, type ProductLine } from './product-lines.ts';
import { pricesOf, reconciled, type RowText } from './row-prices.ts';
import { clueInRemark, termsOf, type Terms } from './row-terms.ts';
import { namesPrice } from './titles.ts';
import { isPassingRemark, namesWholeList, saysBeforeVat, saysOffSale } from './words.ts';

export interface ListedRow extends FileLine {
  sheet: string;
  /** What its answers are kept by. */
  key: string;
  /** From the catalog's own export. */
  id: string;
  name: string;
  /** The cell of its unit column. */
  unit: string;
  /** Its amounts as the file gives them, to tell whether a correction still stands. */
  priceKey: string;
  terms: Terms | CellProblem;
  details: Details;
  /** A cell of the VAT column that is no rate, such as a till's code for one. */
  vatCode: string | undefined;
  /** The answer on prices before VAT, which is the row's own rate where its column leaves no doubt. */
  vat: LayoutAnswer['vat'];
  unread: CellProblem[];
  /** `isOffSale` is undefined until the butcher has said. */
  marks: (Mark & { isOffSale: boolean | undefined })[];
}

export interface ListedSheet {
  table: PriceTable;
  answer: LayoutAnswer;
  columns: Columns;
  isLeftOut: boolean;
  rows: ListedRow[];
  /** Titles, headings and totals. */
  skipped: OtherLine[];
}

type SortedSheet = Omit<ListedSheet, 'rows' | 'skipped'> & ReturnType<typeof sortLines>;

export function missingColumn(columns: Columns): 'name_column' | 'price_column' | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

/** A web shop writes "Accueil, Viandes > Bœuf, Promotions". */
const firstCategory = (cell: string): string =>
  cell.replace(/^(?:accueil|home), ?|,.*/gi, '').replace(/.*> ?/, '');

/** Writes out what a column leaves to be understood: a family given once for its rows, or a tick left off. */
function filledIn({ products, columns: { family, visible }, table }: SortedSheet): ProductLine[] {
  const filled = (column: number | undefined): string[] =>
    products.flatMap(({ cells }) => cellAt(cells, column) || []);
  const isGivenOnce = family === 0 && new Set(filled(family)).size === filled(family).length;
  const isTicked = visible !== undefined && /^[x✓✔]+$/i.test(filled(visible).join(''));
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(table.titles, family));
  let above = '';
  return products.map((line) => {
    above = cellAt(line.cells, family) || (isGivenOnce ? above : '');
    const cells = [...line.cells];
    if (isTicked) cells[visible] = cellAt(cells, visible) || '0';
    return { ...line, cells, family: (listsSeveral ? firstCategory(above) : above) || line.family };
  });
}

function rowTextsOf(sheet: SortedSheet): RowText[] {
  const { table, columns, answer, products, others, footer } = sheet;
  const around = [...table.preamble, ...footer].map(textOf).concat(table.sheet);
  const remarks = [...around, ...others.filter(({ family }) => !family).map(textOf)];
  const notes = {
    beforeVat: remarks.find((text) => saysBeforeVat(text) && !isPassingRemark(text)),
    units: around.flatMap((text) => clueInRemark(text) ?? []),
  };
  const shared = { columns, notes, firstTitles: table.titles, roundsToCents: answer.roundsToCents ?? false };
  const marks = marksOf({ titles: table.titles, lines: products }, columns);
  return filledIn(sheet).map((line, index) => ({ ...line, ...shared, marks: marks[index] ?? [] }));
}

/** "Vins (TVA 20 %)". A remark on VAT never gives a rate. */
const vatRateInHeading = (text: string): VatRate | undefined =>
  vatRateIn((familyIn(text) && /\b(?:tva|vat) ?([\d.,]+ ?%)\W*$/i.exec(text)?.[1]) ?? '');

function readRow(text: RowText, { table, answer }: SortedSheet): ListedRow {
  const { row, cells, columns } = text;
  const at = (role: ColumnRole): string => cellAt(cells, columns[role]);
  const [name, id, vatCell] = [at('name'), at('id'), at('vatRate')];
  const { details, unread } = readDetails((detail) => {
    const [cell, column] = [detail === 'family' ? text.family : at(detail), columns[detail]];
    return cell || column !== undefined ? { cell, title: cellAt(table.titles, column) } : undefined;
  }, id !== '');

  const prices = pricesOf(text);
  const terms = 'problem' in prices ? prices : termsOf(text, prices);
  const said = 'problem' in terms ? undefined : terms;
  const listedRate = vatCell
    ? (vatRateIn(vatCell) ?? answer.vatCodes?.find(({ key }) => key === keyOf(vatCell))?.rate)
    : text.headings.map(vatRateInHeading).find(Boolean);
  const listed = 'problem' in prices ? [] : prices;
  const { vatRate, unexplained } = reconciled(text, listed, listedRate);
  const marks = unexplained
    .filter(({ title }) => !(answer.isPriceChosen && namesPrice(title)))
    .map((mark) => ({ ...mark, isOffSale: answer.marks?.find(({ key }) => key === mark.key)?.isOffSale }));
  const inBrackets = id ? [] : name.split(/[([]/).slice(1);
  if (marks.some(({ isOffSale }) => isOffSale) || inBrackets.some(saysOffSale)) details.visible = false;

  const unitKey = said ? [said.mode ?? '', said.doubt?.replace(/\d+[.,]\d\d\b/g, '') ?? ''] : [];
  const isSurelyBeforeVat = listed.every(({ beforeVat = '-' }) => table.titles.includes(beforeVat));
  return {
    sheet: table.sheet,
    row,
    cells,
    key: keyOf(details.family ?? '', name, id, vatCell, ...unitKey),
    id,
    name,
    unit: at('unit'),
    priceKey: 'problem' in prices ? keyOf(prices.cell) : keyOf(...prices.map(({ micros }) => `${micros}`)),
    terms,
    details: { pieceGrams: said?.pieceGrams, ...details, vatRate },
    vatCode: vatCell && !vatRateIn(vatCell) ? vatCell : undefined,
    vat: answer.vat ?? (isSurelyBeforeVat ? listedRate : undefined),
    unread,
    marks,
  };
}

function readRows(sheet: SortedSheet): ListedRow[] {
  const rows = rowTextsOf(sheet).map((text) => readRow(text, sheet));
  // One article that a web shop shows in two categories is one product, of the first.
  const articles = groupsOf(rows, ({ details, name, priceKey, id }) =>
    [details.code, name, priceKey, id].join(),
  );
  for (const [first, ...again] of articles.values())
    if (first.details.code) for (const { details } of again) details.family = first.details.family;
  return rows;
}

/** Rows that differ only by their price must each have their own answer. */
function distinguishKeys(rows: ListedRow[]): void {
  for (const group of groupsOf(rows, ({ key }) => key).values())
    if (group.some(({ priceKey }) => priceKey !== group[0].priceKey))
      for (const row of group) row.key = keyOf(row.priceKey, row.key);
}

export function readSheets(
  tables: readonly PriceTable[],
  answers: Pick<Answers, 'sheets' | 'layouts'>,
): ListedSheet[] {
  const isPriced = ({ cells }: FileLine): boolean => cells.length > 1 && cells.some(amountIn);
  const priced = tables.filter(({ lines }) => lines.some(isPriced));
  const sorted = tables.map((table): SortedSheet => {
    const answer = answers.layouts.find(({ key }) => key === layoutKey(table)) ?? { key: layoutKey(table) };
    const columns = answer.columns ?? table.guessedColumns;
    const chosen = answers.sheets.find(({ key }) => key === sheetKey(table));
    const isLeftOut = tables.length > 1 && (chosen?.isLeftOut ?? !priced.includes(table));
    const lines = isLeftOut || missingColumn(columns) ? [] : table.lines;
    return { table, answer, columns, isLeftOut, ...sortLines({ ...table, lines }, columns, answer) };
  });
  const headings = sorted.flatMap(({ products }) => [...new Set(products.map(({ family }) => family))]);
  const sheetsByHeading = groupsOf(headings, nameKey);

  const sheets = sorted.map((sheet) => {
    const { table, answer, columns, isLeftOut, products, others } = sheet;
    const isPart = priced.length > 1 || !namesWholeList(table.sheet);
    const ofSheet = isPart && columns.family === undefined ? familyIn(table.sheet) : '';
    // "À rôtir" on the veal's sheet and on the pork's is not one family.
    for (const line of products)
      if (ofSheet && (!line.family || sheetsByHeading.get(nameKey(line.family))?.[1])) line.family = ofSheet;
    const skipped = products.length > 0 ? [...table.preamble, ...others] : others;
    return { table, answer, columns, isLeftOut, rows: readRows(sheet), skipped };
  });
  distinguishKeys(sheets.flatMap(({ rows }) => rows));
  return sheets;
}
