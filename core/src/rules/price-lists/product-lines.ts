import { PRICE_ROLES, type Columns, type FileLine, type PriceTable } from '../../contract/price-lists.ts';
import { isHeading, isPriceTitle, isRemark, isTotal } from './words.ts';

export interface ProductLine extends FileLine {
  /** Its place among the table's lines. Two lists side by side share their row numbers. */
  index: number;
  /** The family heading that it stands under, or nothing. */
  heading: string;
  /** From a header further down the file, which may name another unit than the first. */
  laterTitles: string[] | undefined;
}

export const cellAt = (cells: readonly string[], column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '');

/** Tells the products from the headings, repeated headers, totals and footers between them. */
export function sortLines(
  { titles, lines }: PriceTable,
  columns: Columns,
): { products: ProductLine[]; others: FileLine[] } {
  const products: ProductLine[] = [];
  const others: FileLine[] = [];
  let heading = '';
  let laterTitles: string[] | undefined;

  for (const [index, line] of lines.entries()) {
    const [first = '', ...rest] = line.cells.filter(Boolean);
    const prices = PRICE_ROLES.map((role) => cellAt(line.cells, columns[role])).filter(Boolean);
    const standsAlone = rest.length === 0 && prices.length === 0;
    const isUnnamed = cellAt(line.cells, columns.name) === '';

    if (line.cells.join() === titles.join()) laterTitles = undefined;
    else if (prices.length > 0 && prices.every(isPriceTitle)) laterTitles = line.cells;
    else if (standsAlone && (isUnnamed || isHeading(first) || isRemark(first))) heading = first;
    else if (!isTotal(first) && /[\p{L}\d]/u.test(line.cells.join(''))) {
      products.push({ ...line, index, heading, laterTitles });
      continue;
    }
    others.push(line);
  }
  return { products, others };
}
