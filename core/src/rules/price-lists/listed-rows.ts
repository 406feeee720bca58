// Reads each sheet into what its rows say, before any is corrected or held against the catalog.
import {
  DETAILS,
  PRICE_ROLES,
  type Answers,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey } from '../item-names.ts';
import { amountIn, vatRateIn } from './amounts.ts';
import { keyOf, layoutKey, sheetKey } from './answers.ts';
import { cellAt, type CellProblem } from './cells.ts';
import { readDetails, type DetailCell, type Details } from './details.ts';
import {
  beforeVatMention,
  clueInStatement,
  familyOfSheet,
  isRemark,
  namesMeat,
  vatRateInHeading,
} from './headings.ts';
import { markKey, marksIn, type Mark } from './marks.ts';
import { sortLines, type OtherLine, type ProductLine } from './product-lines.ts';
import { pricesOf, type Layout } from './row-prices.ts';
import { termsOf, type Terms } from './row-terms.ts';
import { isBesideThePrice } from './titles.ts';
import { bracketsIn, clueInText } from './units.ts';
import { isPassingRemark, saysOffSale, saysWithVat } from './words.ts';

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
  hasRival: boolean;
  details: Details;
  /** A cell of the VAT column that is a till's code for a rate, or else a rate that does not exist. */
  vatCode?: string;
  unknownRate?: string;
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

export function missingColumn(columns: Columns): 'name_column' | 'price_column' | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

/** The columns that hold something and have no role. */
export function unusedColumns({ lines }: PriceTable, columns: Columns): number[] {
  const filled = new Set(lines.flatMap(({ cells }) => [...cells.keys()].filter((column) => cells[column])));
  return [...filled].filter((column) => !Object.values(columns).includes(column)).sort((a, b) => a - b);
}

function layoutOf(
  { table, columns, answer }: Omit<ListedSheet, 'rows' | 'skipped'>,
  products: ProductLine[],
  others: OtherLine[],
): Layout {
  const lastRow = Math.max(...products.map(({ row }) => row));
  const isOnWholeList = (line: OtherLine): boolean =>
    line.row > lastRow || (line.cells.filter(Boolean).length === 1 && isRemark(line.cells.join('')));
  const remarks = [...table.preamble, ...others.filter(isOnWholeList)]
    .map(({ cells }) => cells.filter(Boolean).join(' '))
    .filter((text) => !isPassingRemark(text));
  const ofSheet = clueInText(table.sheet);
  const edges = [...table.preamble, ...others.filter(({ row }) => row > lastRow)].flatMap(
    ({ cells }) => cells,
  );
  const [unit, ...moreUnits] = edges
    .filter((cell) => /prix|tarif|price/i.test(cell))
    .flatMap((cell) => clueInStatement(cell) ?? []);
  const looseColumns = unusedColumns(table, columns).filter(
    (column) => !isBesideThePrice(cellAt(table.titles, column)),
  );
  return {
    titles: table.titles,
    columns,
    looseColumns,
    marks: new Map(
      looseColumns
        .flatMap((column) => marksIn(products, column, cellAt(table.titles, column), columns.name))
        .map((mark) => [markKey(mark.column, mark.cell), mark]),
    ),
    beforeVatRemark: beforeVatMention([table.sheet, ...remarks].filter((text) => !saysWithVat(text))),
    unitRemark:
      (ofSheet?.suggests ? undefined : ofSheet) ??
      (moreUnits.every(({ states }) => states === unit?.states) ? unit : undefined),
    roundsToCents: answer.roundsToCents ?? false,
  };
}

/** Writes out what a column leaves to be understood: a family given once for its rows, or a tick left off. */
function filledIn(
  lines: ProductLine[],
  { family, name = 0, visible }: Columns,
  titles: string[],
): ProductLine[] {
  const valuesAt = (column: number | undefined): string[] =>
    lines.map(({ cells }) => cellAt(cells, column)).filter(Boolean);
  const families = valuesAt(family);
  const distinct = [...new Set(families)];
  const isGivenOnce = family !== undefined && family < name && distinct.length === families.length;
  const isTicked = valuesAt(visible).length > 0 && valuesAt(visible).every((cell) => /^[x✓✔]$/i.test(cell));
  const listsSeveral = /^cat[ée]gories/i.test(cellAt(titles, family));
  // A web shop writes "Accueil, Viandes > Bœuf, Promotions". What every row is in sets none apart.
  const firstOwn = (cell: string): string => {
    const listed = cell.split(/, ?/);
    const own = listed.find((category) => !distinct.every((other) => other.includes(category)));
    return (own ?? listed[0] ?? '').replace(/.*> ?/, '');
  };
  let above = '';
  return lines.map((line) => {
    const cells = [...line.cells];
    const given = cellAt(cells, family);
    above = (listsSeveral ? firstOwn(given) : given) || (isGivenOnce ? above : '');
    if (family !== undefined) cells[family] = above;
    if (visible !== undefined && isTicked && !cells[visible]) cells[visible] = '0';
    return { ...line, cells: Array.from(cells.keys(), (column) => cellAt(cells, column)) };
  });
}

function readRow(line: ProductLine, layout: Layout, answer: LayoutAnswer, sheet: string): ListedRow {
  const { columns, titles } = layout;
  const [name, id, vatCell] = [
    cellAt(line.cells, columns.name),
    cellAt(line.cells, columns.id),
    cellAt(line.cells, columns.vatRate),
  ];
  const detailCells = DETAILS.flatMap((detail): DetailCell[] => {
    const cell = cellAt(line.cells, columns[detail]) || (detail === 'family' ? line.family : '');
    return detail !== 'vatRate' && (cell || columns[detail] !== undefined)
      ? [{ detail, cell, title: cellAt(titles, columns[detail]) }]
      : [];
  });
  const { details, unread } = readDetails(detailCells, id !== '');
  const markKeys = layout.looseColumns.map((column) => markKey(column, cellAt(line.cells, column)));
  const asides = [...bracketsIn(name), ...layout.looseColumns.map((column) => cellAt(line.cells, column))];
  if (
    asides.some(saysOffSale) ||
    answer.marks?.some(({ key, isOffSale }) => isOffSale && markKeys.includes(key))
  )
    details.visible = false;
  const listedRate = vatCell
    ? (vatRateIn(vatCell) ?? answer.vatCodes?.find(({ key }) => key === keyOf(vatCell))?.rate)
    : line.headings.map(vatRateInHeading).find(Boolean);
  const prices = pricesOf(line, layout, listedRate);
  const marks = markKeys
    .flatMap((key) => layout.marks.get(key) ?? [])
    .filter(({ cell }) => 'problem' in prices || amountIn(cell)?.micros !== prices.listed[0].micros)
    .map((mark) => ({ ...mark, isOffSale: answer.marks?.find(({ key }) => key === mark.key)?.isOffSale }));
  const row = {
    sheet,
    row: line.row,
    cells: line.cells,
    id,
    name,
    unit: cellAt(line.cells, columns.unit),
    ...(vatCell &&
      !vatRateIn(vatCell) &&
      (/\d[.,]\d|%/.test(vatCell) ? { unknownRate: vatCell } : { vatCode: vatCell })),
    unread,
    marks,
  };
  const identity = [details.family ?? '', name, id, vatCell];
  if ('problem' in prices)
    return {
      ...row,
      key: keyOf(...identity),
      priceKey: keyOf(prices.cell),
      terms: prices,
      hasRival: false,
      details: { ...details, vatRate: listedRate },
      vat: answer.vat,
    };

  const terms = termsOf(line, layout, prices);
  const isSurelyBeforeVat = prices.listed.every(({ beforeVat }) => titles.includes(beforeVat ?? '-'));
  return {
    ...row,
    key: keyOf(...identity, terms.mode ?? '', terms.doubt?.replace(/\d+[.,]\d\d\b/g, '') ?? ''),
    priceKey: keyOf(...prices.listed.map(({ micros }) => String(micros))),
    terms,
    hasRival: !answer.isPriceChosen && (prices.hasRival || terms.hasRival === true),
    details: { pieceGrams: terms.pieceGrams, ...details, vatRate: listedRate ?? prices.impliedRate },
    vat: answer.vat ?? (isSurelyBeforeVat ? listedRate : undefined),
  };
}

/** One article that a web shop shows in two categories is one product, of the first. */
function withoutCrossListings(rows: ListedRow[]): ListedRow[] {
  const articleOf = ({ details, name, priceKey, id }: ListedRow): string =>
    keyOf(details.code ?? '', name, priceKey, id);
  const articles = groupsOf(
    rows.filter(({ details }) => details.code),
    articleOf,
  );
  return rows.map((row) => {
    const [first = row] = articles.get(articleOf(row)) ?? [];
    return { ...row, details: { ...row.details, family: first.details.family } };
  });
}

/** Rows that differ only by their price must each have their own answer. */
function withDistinctKeys(sheets: ListedSheet[]): ListedSheet[] {
  const byKey = groupsOf(
    sheets.flatMap(({ rows }) => rows),
    ({ key }) => key,
  );
  const contested = new Set(
    [...byKey]
      .filter(([, [first, ...rest]]) => rest.some(({ priceKey }) => priceKey !== first.priceKey))
      .map(([key]) => key),
  );
  return sheets.map((sheet) => ({
    ...sheet,
    rows: sheet.rows.map((row) =>
      contested.has(row.key) ? { ...row, key: keyOf(row.priceKey, row.key) } : row,
    ),
  }));
}

export function readSheets(tables: readonly PriceTable[], answers: Omit<Answers, 'rows'>): ListedSheet[] {
  const hasAmounts = ({ lines }: PriceTable): boolean =>
    lines.some(({ cells }) => cells.length > 1 && cells.some(amountIn));
  const priced = tables.filter(hasAmounts);
  const sorted = tables.map((table) => {
    const answer = answers.layouts.find(({ key }) => key === layoutKey(table)) ?? { key: layoutKey(table) };
    const columns = answer.columns ?? table.guessedColumns;
    const isLeftOut =
      tables.length > 1 &&
      (answers.sheets.find(({ key }) => key === sheetKey(table))?.isLeftOut ?? !priced.includes(table));
    const lines =
      isLeftOut || missingColumn(columns)
        ? { products: [], others: [] }
        : sortLines(table, columns, answer.notHeadings);
    return { sheet: { table, answer, columns, isLeftOut }, ...lines };
  });
  const sheetsByHeading = groupsOf(
    sorted.flatMap(({ products }) => [...new Set(products.map(({ family }) => family))]),
    nameKey,
  );

  return withDistinctKeys(
    sorted.map(({ sheet, products, others }) => {
      const { table, answer, columns } = sheet;
      const named = familyOfSheet(table.sheet);
      const ofSheet = (priced.length > 1 && columns.family === undefined) || namesMeat(named) ? named : '';
      // "À rôtir" on the veal's sheet and on the pork's is not one family.
      const familyOf = ({ family }: ProductLine): string =>
        ofSheet &&
        !namesMeat(family) &&
        (!family || namesMeat(ofSheet) || sheetsByHeading.get(nameKey(family))?.[1])
          ? ofSheet
          : family;
      const layout = layoutOf(sheet, products, others);
      const rows = filledIn(products, columns, table.titles).map((line) =>
        readRow({ ...line, family: familyOf(line) }, layout, answer, table.sheet),
      );
      return {
        ...sheet,
        rows: withoutCrossListings(rows),
        skipped: rows.length > 0 ? [...table.preamble, ...others] : others,
      };
    }),
  );
}
