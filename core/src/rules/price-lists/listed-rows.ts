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
import { nameKey } from '../item-names.ts';
import type { VatRate } from '../vat.ts';
import { amountIn, vatRateIn } from './amounts.ts';
import { keyOf, layoutKey, sheetKey } from './answers.ts';
import { cellAt, type CellProblem } from './cells.ts';
import { readDetails, type Details } from './details.ts';
import { marksOf, type Mark } from './marks.ts';
import { familyIn, outlineOf, textOf, type Outline, type ProductLine } from './product-lines.ts';
import { pricesOf, reconciled, type RowText } from './row-prices.ts';
import { termsOf, type Terms } from './row-terms.ts';
import { namesPrice } from './titles.ts';
import { clueInRemark } from './units.ts';
import { isPassingRemark, namesWholeList, saysBeforeVat } from './words.ts';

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

interface OutlinedSheet extends Outline {
  table: PriceTable;
  answer: LayoutAnswer;
  columns: Columns;
  isLeftOut: boolean;
}

export interface ListedSheet extends OutlinedSheet {
  rows: ListedRow[];
}

export function missingColumn(columns: Columns): 'name_column' | 'price_column' | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

/** A web shop writes "Accueil, Viandes > Bœuf, Promotions". */
const firstCategory = (cell: string): string =>
  cell.replace(/^(?:accueil|home), ?|,.*/gi, '').replace(/.*> ?/, '');

/** Writes out what a column leaves to be understood: a family given once for its rows, or a tick left off. */
function filledIn({ products, columns: { family, visible }, table }: OutlinedSheet): ProductLine[] {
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

function rowTextsOf(sheet: OutlinedSheet): RowText[] {
  const { table, columns, answer, products, skipped } = sheet;
  const remarks = [table.sheet, ...sheet.notes, ...skipped.map(textOf).filter((text) => !familyIn(text))];
  const notes = {
    beforeVat: remarks.find((text) => saysBeforeVat(text) && !isPassingRemark(text)),
    units: [...sheet.notes, table.sheet].flatMap((text) => clueInRemark(text) ?? []),
  };
  const shared = { columns, notes, firstTitles: table.titles, roundsToCents: answer.roundsToCents ?? false };
  const marks = marksOf({ titles: table.titles, lines: products }, columns);
  return filledIn(sheet).map((line, index) => ({
    ...line,
    ...shared,
    marks: marks[index] ?? [],
    at: (role) => cellAt(line.cells, columns[role]),
  }));
}

/** "Vins (TVA 20 %)". A remark on VAT never gives a rate. */
const vatRateInHeading = (text: string): VatRate | undefined =>
  vatRateIn((familyIn(text) && /\b(?:tva|vat) ?([\d.,]+ ?%)\W*$/i.exec(text)?.[1]) ?? '');

function readRow(text: RowText, { table, answer }: OutlinedSheet): ListedRow {
  const { row, cells, columns, at } = text;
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
  const { vatRate, unexplained } = reconciled(
    text,
    [...listed, ...Object.values(said?.prices ?? {})],
    listedRate,
  );
  const marks = unexplained
    .filter(({ title }) => !(answer.isPriceChosen && namesPrice(title)))
    .map((mark) => ({ ...mark, isOffSale: answer.marks?.find(({ key }) => key === mark.key)?.isOffSale }));
  if (marks.some(({ isOffSale }) => isOffSale)) details.visible = false;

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

/** Rows that differ only by their price must each have their own answer. */
function distinguishKeys(rows: ListedRow[]): void {
  for (const group of groupsOf(rows, ({ key }) => key).values())
    if (group.some(({ priceKey }) => priceKey !== group[0].priceKey))
      for (const row of group) row.key = keyOf(row.priceKey, row.key);
}

/** "À rôtir" under the veal and under the pork is not one family, so each gives way to the heading or sheet above it. */
function settleFamilies(lines: ProductLine[]): void {
  for (const [family, group] of groupsOf(lines, (line) => nameKey(line.family)))
    if (!family || group.some(({ parent }) => parent !== group[0].parent))
      for (const line of group) line.family = line.parent || line.family;
}

export function readSheets(
  tables: readonly PriceTable[],
  answers: Pick<Answers, 'sheets' | 'layouts'>,
): ListedSheet[] {
  const isPriced = ({ cells }: FileLine): boolean => cells.length > 1 && cells.some(amountIn);
  const priced = tables.filter(({ lines }) => lines.some(isPriced));
  const outlined = tables.map((table): OutlinedSheet => {
    const answer = answers.layouts.find(({ key }) => key === layoutKey(table)) ?? { key: layoutKey(table) };
    const columns = answer.columns ?? table.guessedColumns;
    const chosen = answers.sheets.find(({ key }) => key === sheetKey(table));
    const isLeftOut = tables.length > 1 && (chosen?.isLeftOut ?? !priced.includes(table));
    const read = isLeftOut || missingColumn(columns) ? { ...table, preamble: [], lines: [] } : table;
    const outline = outlineOf(read, columns, answer);
    const namesFamily = columns.family === undefined && (priced.length > 1 || !namesWholeList(table.sheet));
    const parent = namesFamily ? familyIn(table.sheet) : '';
    for (const line of outline.products) line.parent ||= parent;
    return { table, answer, columns, isLeftOut, ...outline };
  });
  settleFamilies(outlined.flatMap(({ products }) => products));
  const sheets = outlined.map((sheet) => ({
    ...sheet,
    rows: rowTextsOf(sheet).map((text) => readRow(text, sheet)),
  }));
  distinguishKeys(sheets.flatMap(({ rows }) => rows));
  return sheets;
}
