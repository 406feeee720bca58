import { Description, Origin } from '../../contract/catalog-fields.ts';
import type { Product } from '../../contract/catalog.ts';
import { Name } from '../../contract/fields.ts';
import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type FileLine,
  type ImportedProduct,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { nameKey } from '../item-names.ts';
import type { VatRate } from '../vat.ts';
import { vatRateIn } from './amounts.ts';
import { cellAt, sortLines, type ProductLine } from './product-lines.ts';
import { centsOf, pricesOf, type Layout, type ListedPrice } from './row-prices.ts';
import { checked, RowRefused, type CellProblem } from './row-problem.ts';
import { MODES, saysBeforeVat, sectionIn, type Mode } from './words.ts';

/** What the butcher has corrected or answered. */
export interface Answers {
  columns?: Columns;
  /** Kilo or piece, by line index, for the rows that do not say. */
  modes?: Record<number, Mode | undefined>;
  /** For prices marked as before VAT: the rate to add where neither the row nor the catalog has one. */
  vat?: VatRate | 'included';
  roundsToCents?: boolean;
}

export interface PreviewRow extends Omit<ImportedProduct, 'pricingMode' | 'priceCents'> {
  row: number;
  index: number;
  /** Both are null while a question that they depend on is open. */
  pricingMode: Mode | null;
  priceCents: number | null;
  /** The price under each answer, for a row that does not say kilo or piece. */
  centsByMode: Record<Mode, number> | null;
  isBeforeVat: boolean;
  /** The product that this row updates. */
  existing: Product | undefined;
}

export interface RowProblem extends CellProblem {
  row: number;
  index: number;
  name: string;
}

export type OpenQuestion = 'name_column' | 'price_column' | 'vat' | 'pricing_mode';

export interface Preview {
  columns: Columns;
  /** Nothing may be saved until there are none. */
  questions: OpenQuestion[];
  rows: PreviewRow[];
  problems: RowProblem[];
  /** Titles, headings, totals and exact repeats. */
  skipped: FileLine[];
}

function readRow(
  line: ProductLine,
  layout: Layout,
  answers: Answers,
  catalog: Map<string, Product>,
): PreviewRow {
  const cell = (role: ColumnRole): string => cellAt(line.cells, layout.columns[role]);
  const name = checked(Name, 'name', cell('name'));
  const existing = catalog.get(nameKey(name));
  const { mode, prices } = pricesOf(line, layout);
  const listedRate = vatRateIn(cell('vatRate'));
  if (cell('vatRate') && !listedRate) throw new RowRefused('vatRate', cell('vatRate'), 'unknown_vat');

  const pricingMode = mode ?? answers.modes?.[line.index] ?? null;
  const isBeforeVat = (pricingMode ? [pricingMode] : MODES).some((each) => prices[each].isBeforeVat);
  const addedRate =
    isBeforeVat && typeof answers.vat === 'number'
      ? (listedRate ?? existing?.vatRate ?? answers.vat)
      : undefined;
  const cents = (price: ListedPrice): number => centsOf(price, price.isBeforeVat ? addedRate : undefined);
  const priceCents = pricingMode && cents(prices[pricingMode]);
  return {
    row: line.row,
    index: line.index,
    name,
    priceCents: isBeforeVat && !answers.vat ? null : priceCents,
    pricingMode,
    centsByMode: mode ? null : { weight: cents(prices.weight), unit: cents(prices.unit) },
    isBeforeVat,
    vatRate: listedRate ?? addedRate ?? null,
    section: sectionIn(cell('section') || line.heading),
    origin: checked(Origin, 'origin', cell('origin')),
    description: checked(Description, 'description', cell('description')),
    existing,
  };
}

/** A name given twice counts once if both rows agree on the price. If they do not, neither is believed. */
function settleRepeats(rows: PreviewRow[]): {
  kept: PreviewRow[];
  repeats: PreviewRow[];
  clashes: PreviewRow[];
} {
  const byName = new Map<string, PreviewRow[]>();
  for (const row of rows) {
    const key = nameKey(row.name);
    byName.set(key, [...(byName.get(key) ?? []), row]);
  }
  const termsOf = (row: PreviewRow): string =>
    JSON.stringify([row.pricingMode, row.priceCents ?? row.centsByMode, row.vatRate]);
  const agrees = (group: PreviewRow[]): boolean => new Set(group.map(termsOf)).size === 1;
  const groups = [...byName.values()];
  const agreed = groups.filter(agrees);
  return {
    kept: agreed.flatMap((group) => group.slice(0, 1)),
    repeats: agreed.flatMap((group) => group.slice(1)),
    clashes: groups.filter((group) => !agrees(group)).flat(),
  };
}

export function missingColumn(columns: Columns): OpenQuestion | undefined {
  if (columns.name === undefined) return 'name_column';
  return PRICE_ROLES.every((role) => columns[role] === undefined) ? 'price_column' : undefined;
}

const byRow = (a: { row: number }, b: { row: number }): number => a.row - b.row;

/** What importing `table` into a shop that sells `products` would do. Every line is a row, a problem or skipped. */
export function previewOf(
  table: PriceTable,
  answers: Answers = {},
  products: readonly Product[] = [],
): Preview {
  const columns = answers.columns ?? table.guessedColumns;
  const missing = missingColumn(columns);
  if (missing) return { columns, questions: [missing], rows: [], problems: [], skipped: [] };

  const lines = sortLines(table, columns);
  const remarks = [...table.preamble, ...lines.others];
  const isBeforeVat = [table.sheet, ...remarks.flatMap((line) => line.cells)].some(saysBeforeVat);
  const layout = {
    titles: table.titles,
    columns,
    isBeforeVat,
    roundsToCents: answers.roundsToCents ?? false,
  };
  const catalog = new Map(products.map((product) => [nameKey(product.name), product]));
  const read: PreviewRow[] = [];
  const problems: RowProblem[] = [];
  for (const line of lines.products) {
    try {
      read.push(readRow(line, layout, answers, catalog));
    } catch (error) {
      if (!(error instanceof RowRefused)) throw error;
      problems.push({
        row: line.row,
        index: line.index,
        name: cellAt(line.cells, columns.name),
        ...error.reason,
      });
    }
  }

  const { kept: rows, repeats, clashes } = settleRepeats(read);
  for (const { row, index, name } of clashes)
    problems.push({ row, index, name, column: 'name', cell: name, problem: 'other_price' });
  const questions: OpenQuestion[] = [];
  if (!answers.vat && rows.some((row) => row.isBeforeVat)) questions.push('vat');
  if (rows.some((row) => !row.pricingMode)) questions.push('pricing_mode');
  const skipped = [...remarks, ...repeats.flatMap(({ index }) => table.lines[index] ?? [])];
  return { columns, questions, rows, problems: problems.sort(byRow), skipped: skipped.sort(byRow) };
}

/** The input of `import_products`, once no question is open. */
export const productsOf = ({ rows }: Preview): ImportedProduct[] =>
  rows.flatMap(({ name, pricingMode, priceCents, section, vatRate, origin, description }) =>
    pricingMode && priceCents ? { name, pricingMode, priceCents, section, vatRate, origin, description } : [],
  );
