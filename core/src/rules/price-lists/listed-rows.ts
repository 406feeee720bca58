// Reads each sheet into what its rows say, before any is corrected or held against the catalog. Three principles do it:
// - Structure decides what a line is (product-lines.ts).
// - A unit is settled only if some cell states it and none disagrees (row-terms.ts).
// - A cell that nothing explains is asked about (marks.ts).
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
import { looseColumnsOf, type Mark } from './marks.ts';
import { familyIn, sortLines, type OtherLine, type ProductLine } from './product-lines.ts';
import { pricesOf, type Layout } from './row-prices.ts';
import { clueInSentence, termsOf, type Terms } from './row-terms.ts';
import { namesPrice } from './titles.ts';
import {
  isPassingRemark,
  namesWholeList,
  saysBeforeVat,
  saysOffSale,
  saysOnSale,
  saysWithVat,
} from './words.ts';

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

type Sheet = Omit<ListedSheet, 'rows' | 'skipped'>;

export function missingColumn(columns: Columns): 'name_column' | 'price_column' | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

function layoutOf({ table, columns, answer }: Sheet, products: ProductLine[], others: OtherLine[]): Layout {
  const lastRow = Math.max(...products.map(({ row }) => row));
  const notes = [...table.preamble, ...others.filter(({ row }) => row > lastRow)]
    .map(({ cells }) => cells.filter(Boolean).join(' '))
    .concat(table.sheet)
    .filter((text) => !isPassingRemark(text));
  const remarks = products.flatMap(({ headings }) => headings);
  const beforeVat = [...notes, ...[...new Set(remarks)].filter((text) => !familyIn(text))].find(
    (text) => saysBeforeVat(text) && !saysWithVat(text) && !isPassingRemark(text),
  );
  return {
    titles: table.titles,
    columns,
    loose: looseColumnsOf(products, table.titles, columns),
    notes: { beforeVat, units: notes.flatMap((text) => clueInSentence(text) ?? []) },
    roundsToCents: answer.roundsToCents ?? false,
  };
}

/** Writes out what a column leaves to be understood: a family given once for its rows, or a tick left off. */
function filledIn(
  lines: ProductLine[],
  { columns: { family, name = 0, visible }, titles }: Layout,
): ProductLine[] {
  const valuesAt = (column: number | undefined): string[] =>
    lines.map(({ cells }) => cellAt(cells, column)).filter(Boolean);
  const families = [...new Set(valuesAt(family))];
  const isGivenOnce = (family ?? name) < name && families.length === valuesAt(family).length;
  const isTicked = /^[x✓✔]+$/i.test(valuesAt(visible).join(''));
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(titles, family));
  // A web shop writes "Accueil, Viandes > Bœuf, Promotions". What every row is in sets none apart.
  const isOwn = (category: string): boolean => !families.every((cell) => cell.includes(category));
  const firstOwn = (listed: string[]): string => (listed.find(isOwn) ?? listed[0] ?? '').replace(/.*> ?/, '');
  let above = '';
  return lines.map((line) => {
    const given = cellAt(line.cells, family);
    above = (listsSeveral ? firstOwn(given.split(/, ?/)) : given) || (isGivenOnce ? above : '');
    const ticked = titles.map((_, column) => cellAt(line.cells, column) || (column === visible ? '0' : ''));
    const cells = isTicked ? [...ticked, ...line.cells.slice(titles.length)] : line.cells;
    return { ...line, cells, family: above || line.family };
  });
}

/** "Vins (TVA 20 %)". A remark on VAT never gives a rate. */
const vatRateInHeading = (text: string): VatRate | undefined =>
  vatRateIn((familyIn(text) && /\b(?:tva|vat) ?([\d.,]+ ?%)\W*$/i.exec(text)?.[1]) ?? '');

function readRow(line: ProductLine, layout: Layout, { table, answer }: Sheet): ListedRow {
  const { columns, titles } = layout;
  const at = (column: number | undefined): string => cellAt(line.cells, column);
  const [name, id, vatCell] = [at(columns.name), at(columns.id), at(columns.vatRate)];
  const { details, unread } = readDetails((detail) => {
    const cell = detail === 'family' ? line.family : at(columns[detail]);
    return cell || columns[detail] !== undefined
      ? { cell, title: cellAt(titles, columns[detail]) }
      : undefined;
  }, id !== '');
  const listedRate = vatCell
    ? (vatRateIn(vatCell) ?? answer.vatCodes?.find(({ key }) => key === keyOf(vatCell))?.rate)
    : line.headings.map(vatRateInHeading).find(Boolean);
  const reading = pricesOf(line, layout, listedRate);
  const prices = 'problem' in reading ? undefined : reading;
  const terms = 'problem' in reading ? reading : termsOf(line, layout, reading);
  const said = 'problem' in terms ? undefined : terms;

  const marks = layout.loose
    .flatMap(({ column, markOf }) => (prices?.explained.includes(column) ? [] : (markOf(at(column)) ?? [])))
    .filter(({ column }) => !(answer.isPriceChosen && namesPrice(cellAt(titles, column))))
    .map((mark) => ({ ...mark, isOffSale: answer.marks?.find(({ key }) => key === mark.key)?.isOffSale }));
  const inBrackets = id ? [] : (name.match(/[([].+?[)\]]/g) ?? []);
  if (marks.some(({ cell, isOffSale }) => saysOffSale(cell) || isOffSale) || inBrackets.some(saysOffSale))
    details.visible = false;

  const unitKey = said ? [said.mode ?? '', said.doubt?.replace(/\d+[.,]\d\d\b/g, '') ?? ''] : [];
  const isSurelyBeforeVat = prices?.listed.every(({ beforeVat }) => titles.includes(beforeVat ?? '-'));
  return {
    sheet: table.sheet,
    row: line.row,
    cells: line.cells,
    key: keyOf(details.family ?? '', name, id, vatCell, ...unitKey),
    id,
    name,
    unit: at(columns.unit),
    priceKey:
      'problem' in reading ? keyOf(reading.cell) : keyOf(...reading.listed.map(({ micros }) => `${micros}`)),
    terms,
    details: { pieceGrams: said?.pieceGrams, ...details, vatRate: listedRate ?? prices?.impliedRate },
    vatCode: vatCell && !vatRateIn(vatCell) ? vatCell : undefined,
    vat: answer.vat ?? (isSurelyBeforeVat ? listedRate : undefined),
    unread,
    marks: marks.filter(({ cell }) => !saysOnSale(cell) && !saysOffSale(cell)),
  };
}

/** One article that a web shop shows in two categories is one product, of the first. */
function withoutCrossListings(rows: ListedRow[]): ListedRow[] {
  const articleOf = ({ details, name, priceKey, id }: ListedRow): string =>
    [details.code, name, priceKey, id].join();
  const articles = groupsOf(rows, articleOf);
  return rows.map((row) => {
    const family = articles.get(articleOf(row))?.[0].details.family;
    return row.details.code ? { ...row, details: { ...row.details, family } } : row;
  });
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
  const sorted = tables.map((table) => {
    const answer = answers.layouts.find(({ key }) => key === layoutKey(table)) ?? { key: layoutKey(table) };
    const columns = answer.columns ?? table.guessedColumns;
    const chosen = answers.sheets.find(({ key }) => key === sheetKey(table));
    const isLeftOut = tables.length > 1 && (chosen?.isLeftOut ?? !priced.includes(table));
    const lines = isLeftOut || missingColumn(columns) ? [] : table.lines;
    return {
      sheet: { table, answer, columns, isLeftOut },
      ...sortLines({ ...table, lines }, columns, answer.notHeadings),
    };
  });
  const headings = sorted.flatMap(({ products }) => [...new Set(products.map(({ family }) => family))]);
  const sheetsByHeading = groupsOf(headings, nameKey);

  const sheets = sorted.map(({ sheet, products, others }) => {
    const isPart = priced.length > 1 || !namesWholeList(sheet.table.sheet);
    const ofSheet = isPart && sheet.columns.family === undefined ? familyIn(sheet.table.sheet) : '';
    // "À rôtir" on the veal's sheet and on the pork's is not one family.
    const inFamily = (line: ProductLine): ProductLine =>
      ofSheet && (!line.family || sheetsByHeading.get(nameKey(line.family))?.[1])
        ? { ...line, family: ofSheet }
        : line;
    const layout = layoutOf(sheet, products, others);
    const rows = filledIn(products.map(inFamily), layout).map((line) => readRow(line, layout, sheet));
    const skipped = rows.length > 0 ? [...sheet.table.preamble, ...others] : others;
    return { ...sheet, rows: withoutCrossListings(rows), skipped };
  });
  distinguishKeys(sheets.flatMap(({ rows }) => rows));
  return sheets;
}
