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
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { familyIn, modeOf, unitIn, withoutUnits } from './units.ts';
import { isTotal, mentionsPrice } from './words.ts';

/** What stands above a line. */
interface Place {
  family: string;
  /** The lines just above its block of rows, the nearest first. Only their terms are believed. */
  headings: string[];
  /** The lines that were denied, and those that headed the earlier blocks of its family. */
  remarks: string[];
  /** Those of the nearest header. */
  titles: string[];
  /** That header came in or under its heading, so its unit ends with the family. */
  hasOwnHeader?: boolean;
}

export interface ProductLine extends FileLine, Place {
  /** It stands as a heading does, and the butcher has said that it is none. */
  isDenied: boolean;
}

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
  /** A footnote holds only terms and has no row just under it, so it may speak of the rows on either side. */
  kind: 'product' | 'alone' | 'header' | 'footnote' | 'noise';
  /** What it says as a heading. A header may be one too: "Rôtisserie; Prix à la pièce". */
  text: string;
}

/** How many lines above it a row hears, so that a list of unpriced products stays quick to read. */
const MOST_HEARD = 50;

const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

/** It keeps its case, since "LAPIN" may head a "Lapin" that lacks its price. */
export const headingKey = (text: string): string => (text.match(/[\p{L}\d]/gu) ?? []).slice(0, 100).join('');

const saysSomething = (cell: string): boolean => /[\p{L}1-9]/u.test(cell);

const isPriceTitle = (cell: string): boolean =>
  pricesIn(cell).length === 0 && (mentionsPrice(cell) || !!(modeOf(cell) ?? unitIn(cell)));

function kindOf({ cells }: FileLine, titles: string[], columns: Columns): SortedLine['kind'] {
  const at = (role: ColumnRole): string => cellAt(cells, columns[role]);
  const [first, ...rest] = new Set(cells.filter(saysSomething));
  const prices = PRICE_ROLES.map(at).filter(saysSomething);
  if (cells.join() === titles.join()) return 'header';
  if (at('id')) return 'product';
  if (!first || (isTotal(first) && cells.some(amountIn))) return 'noise';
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
  const [kind, key] = [kindOf(line, titles, columns), headingKey(textOf(line))];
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
    isDenied: kind !== 'product' && notHeadings.includes(key),
  };
}

const isHeading = ({ kind }: SortedLine): boolean => kind === 'alone' || kind === 'header';

const isBelieved = (line: SortedLine): boolean => isHeading(line) && !line.isDenied;

/** What stands over the first rows is the list's title, unless later rows are headed in the same way. */
function firstHeadings(preamble: SortedLine[], header: SortedLine, body: SortedLine[]): SortedLine[] {
  const [first, ...later] = body.filter(({ kind }) => kind !== 'noise');
  if (first?.kind !== 'product' || !later.some((line) => isHeading(line) && line.family)) return [];
  if (header.family) return [header];
  const hasOneHeader = header.line.cells.length > 0 && !later.some(({ kind }) => kind === 'header');
  if (hasOneHeader) return [];
  const nearest = preamble.map(({ family, isDenied }) => family !== '' && !isDenied).lastIndexOf(true);
  return nearest < 0 ? preamble.filter(({ isDenied }) => isDenied) : preamble.slice(nearest);
}

/** These lines end the terms of those before, even of a header. They end the family if one of them names another. */
function placeUnder(above: SortedLine[], before: Place): Place {
  const textsOf = (lines: SortedLine[]): string[] => lines.flatMap(({ text }) => text || []);
  const believed = above.filter(isBelieved).slice(-MOST_HEARD).reverse();
  const [headings, others] = [textsOf(believed), textsOf(above.filter((line) => !isBelieved(line)))];
  const family = believed.find((line) => line.family)?.family;
  const endsHeader = family && before.hasOwnHeader;
  const header = believed.find(({ kind }) => kind === 'header');
  const titles = header?.line.cells ?? (endsHeader ? before.titles.map(withoutUnits) : before.titles);
  const hasOwnHeader =
    header === believed[0] && (header?.family !== '' || titles.join() !== before.titles.join());
  if (family) return { family, headings, remarks: others, titles, hasOwnHeader };
  if (textsOf(above).length === 0) return { ...before, titles };

  const earlier = [...before.headings, ...before.remarks].slice(0, MOST_HEARD);
  const remarks = [...others, ...(headings.some(unitIn) ? earlier.map(withoutUnits) : earlier)];
  return { ...before, headings, remarks, titles };
}

function placed(lines: SortedLine[], titles: string[]): ProductLine[] {
  const products: ProductLine[] = [];
  const above: SortedLine[] = [];
  let place: Place = { family: '', headings: [], remarks: [], titles };
  for (const each of lines) {
    const { line, kind, isDenied } = each;
    // Rows count from the top again where a list stood beside the one before.
    if (line.row <= (products.at(-1)?.row ?? 0)) place = { ...place, family: '', headings: [], remarks: [] };
    if (kind === 'footnote') place.remarks.push(each.text);
    if (kind === 'product') {
      place = placeUnder(above.splice(0), place);
      products.push({ ...place, ...line, isDenied });
      continue;
    }
    if (kind !== 'noise') above.push(each);
    if (isDenied) products.push({ ...placeUnder(above, place), ...line, isDenied });
  }
  return products;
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
  for (const [at, each] of body.entries())
    if (each.kind === 'alone' && !each.family && kinds[at + 1] !== 'product') each.kind = 'footnote';

  const preamble = table.preamble.map((line): SortedLine => ({ ...sort(line), kind: 'alone' }));
  const header = sort({ row: (table.lines[0]?.row ?? 0) - 1, cells: table.titles });
  const lines = [...firstHeadings(preamble, header, body), ...body];
  const products = placed(lines, table.titles);
  const rows = new Set(products.map(({ cells }) => cells));
  return {
    products,
    headings: lines.filter((line) => isHeading(line) && line.family),
    skipped: [...table.preamble, ...table.lines].filter(({ cells }) => !rows.has(cells)),
    notes: [...preamble.filter((line) => line.isDenied || !lines.includes(line)), ...footer].map(
      ({ text }) => text,
    ),
  };
}
