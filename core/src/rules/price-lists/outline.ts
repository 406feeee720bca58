// Structure decides what a line is: one that stands alone above priced rows is a heading, and ends the one before.
import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { amountIn, isMoney, pricesIn } from './amounts.ts';
import { keyOf } from './answers.ts';
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { familyIn, modeOf, unitIn, withoutUnits } from './units.ts';
import { isTotal, mentionsPrice } from './words.ts';

/** What stands above a line. */
interface Place {
  family: string;
  /** The line that names it. */
  heading: string;
  /** The other lines that have stood alone since, the nearest first. */
  remarks: string[];
  /** Those of the nearest header. */
  titles: string[];
}

export type ProductLine = FileLine & Place;

/** A line that names a family. A product that lacks its price stands just so, and only the butcher can tell. */
export interface Heading {
  key: string;
  family: string;
  isConfirmed: boolean;
  isDenied: boolean;
}

export interface Outline {
  products: ProductLine[];
  /** Titles, headings, totals and footers. */
  skipped: FileLine[];
  /** What is said of the whole list, above it or below. */
  notes: string[];
  headings: Heading[];
}

interface SortedLine extends Heading {
  line: FileLine;
  kind: 'product' | 'alone' | 'header' | 'noise';
  /** What it says as a heading. A header may be one too: "Rôtisserie; Prix à la pièce". */
  text: string;
}

const MOST_REMARKS = 50;

const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

const saysSomething = (cell: string): boolean => /[\p{L}1-9]/u.test(cell);

const isPriceTitle = (cell: string): boolean =>
  pricesIn(cell).length === 0 && (mentionsPrice(cell) || !!(modeOf(cell) ?? unitIn(cell)));

function kindOf({ cells }: FileLine, titles: string[], columns: Columns): SortedLine['kind'] {
  const at = (role: ColumnRole): string => cellAt(cells, columns[role]);
  const [first, ...rest] = new Set(cells.filter(saysSomething));
  const prices = PRICE_ROLES.map(at).filter(saysSomething);
  if (cells.join() === titles.join()) return 'header';
  if (at('id')) return 'product';
  if (!first || isTotal(first)) return 'noise';
  if (prices.some(amountIn) || [first, ...rest].some(isMoney)) return 'product';
  if (rest.length === 0) return 'alone';
  const unit = at('unit');
  if (prices.length > 0)
    return prices.every(isPriceTitle) && (!modeOf(unit) || namesRole(unit, 'unit')) ? 'header' : 'product';
  const mayHead = at('name') ? !at('family') : /\p{Lu}/u.test(first);
  return mayHead && !modeOf(unit) ? 'alone' : 'product';
}

function sorted(line: FileLine, titles: string[], columns: Columns, answer: LayoutAnswer): SortedLine {
  const { headings = [], notHeadings = [] } = answer;
  const [kind, key] = [kindOf(line, titles, columns), keyOf(textOf(line))];
  const name = cellAt(line.cells, columns.name);
  const ofHeader = namesRole(name, 'name') || namesRole(name, 'description') ? '' : name;
  const text = kind === 'header' ? ofHeader : textOf(line);
  const family = familyIn(text && (name || text));
  return {
    line,
    kind,
    text,
    key,
    family,
    isConfirmed: headings.includes(key),
    isDenied: notHeadings.includes(key),
  };
}

const isHeading = ({ kind }: SortedLine): boolean => kind === 'alone' || kind === 'header';

/** The first rows are headed as the next ones are, over a header or in it. What stands higher is the list's title. */
function firstHeadings({ preamble, titles, lines }: PriceTable, body: SortedLine[]): FileLine[] {
  const kinds = body.flatMap(({ kind }) => (kind === 'noise' ? [] : kind));
  const start = kinds.findIndex((kind) => kind !== 'product');
  const next = start > 0 ? kinds.slice(start, kinds.indexOf('product', start)) : [];
  if (next.length === 0) return [];
  if (titles.length === 0) return preamble.slice(-next.length);
  const header = { row: (lines[0]?.row ?? 0) - 1, cells: titles };
  return [...preamble, header].slice(-1 - Math.max(next.indexOf('header'), 0));
}

const readsAsRemark = ({ text, family }: SortedLine): boolean =>
  /^\*[^*]+$|^\(|\.$/.test(text) || mentionsPrice(family);

/** Of lines that stand together, the first names the family, unless only a later one reads as a name. */
function headingAmong(lines: SortedLine[]): SortedLine | undefined {
  const possible = lines.filter(({ family, isDenied }) => family && !isDenied);
  return possible.find((line) => !readsAsRemark(line)) ?? possible[0];
}

/** A heading ends all that the one before said, even as a header. A unit alone ends only the unit. */
function placeUnder(above: SortedLine[], heading: SortedLine | undefined, before: Place): Place {
  const remarks = above.flatMap((line) => (line === heading ? [] : line.text || [])).reverse();
  const endsHeader = heading && before.heading && before.titles.includes(before.heading);
  const header = above.find(({ kind }) => kind === 'header');
  const titles = header?.line.cells ?? (endsHeader ? before.titles.map(withoutUnits) : before.titles);
  if (heading) return { family: heading.family, heading: heading.text, remarks, titles };
  const kept = (text: string): string => (remarks.some(modeOf) ? withoutUnits(text) : text);
  const all = [...remarks, ...before.remarks.map(kept)].slice(0, MOST_REMARKS);
  return { family: before.family, heading: kept(before.heading), remarks: all, titles };
}

function placed(lines: SortedLine[], titles: string[]): Pick<Outline, 'products' | 'headings'> {
  const products: ProductLine[] = [];
  const headings: SortedLine[] = [];
  let above: SortedLine[] = [];
  let place: Place = { family: '', heading: '', remarks: [], titles };
  for (const each of lines) {
    if (isHeading(each)) above.push(each);
    if (each.kind !== 'product') continue;
    // Rows count from the top again where a list stood beside the one before.
    if (each.line.row <= (products.at(-1)?.row ?? 0))
      place = { ...place, family: '', heading: '', remarks: [] };
    const [heading, denied] = [headingAmong(above), above.filter(({ isDenied }) => isDenied)];
    place = placeUnder(above, heading, place);
    headings.push(...above.filter((line) => line === heading || line.isDenied));
    for (const { line } of [...denied, each]) products.push({ ...place, ...line });
    above = [];
  }
  return { products, headings };
}

export function outlineOf(table: PriceTable, columns: Columns, answer: LayoutAnswer): Outline {
  const sort = (line: FileLine): SortedLine => sorted(line, table.titles, columns, answer);
  const body = table.lines.map(sort);
  const kinds = body.map(({ kind }) => kind);
  const footer = body.filter(
    ({ line }, at) => line.row > (table.lines[kinds.indexOf('product', at)]?.row ?? 0),
  );
  // A plain name that heads nothing is a product that lacks its price.
  for (const last of footer)
    last.kind =
      last.kind === 'alone' && last.family === last.text && !/[\d:]/.test(last.text) ? 'product' : 'noise';

  const top = firstHeadings(table, body);
  const { products, headings } = placed([...top.map(sort), ...body], table.titles);
  const rows = new Set(products.map(({ cells }) => cells));
  const skipped = [...table.preamble, ...table.lines].filter(({ cells }) => !rows.has(cells));
  const title = table.preamble.filter((line) => !top.includes(line));
  return { products, headings, skipped, notes: [...title, ...footer.map(({ line }) => line)].map(textOf) };
}
