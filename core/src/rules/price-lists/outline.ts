// Structure decides what a line is: one that stands alone above priced rows is a heading, and ends the one before.
import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey } from '../item-names.ts';
import { amountIn, isMoney, pricesIn } from './amounts.ts';
import { keyOf } from './answers.ts';
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { modeOf, unitIn, withoutTerms, withoutUnits } from './units.ts';
import { isDatedOrNumbered, isTotal, mentionsPrice } from './words.ts';

/** What stands above a line. */
interface Place {
  headings: string[];
  family: string;
  /** The heading over its family, where they stand on two levels. */
  parent: string;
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

interface SortedLine {
  line: FileLine;
  kind: 'product' | 'alone' | 'header' | 'noise';
  /** What it says as a heading. A header may be one too: "Rôtisserie; Prix à la pièce". */
  label: string;
}

export const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

/** Nothing for a sentence, a footnote, a word on prices, "Janvier" or "Page 2". */
export function familyIn(text: string): string {
  const rest = withoutTerms(text);
  return /^\*[^*]+$|^\(.*\)$|[^.][.!]$/.test(text) || mentionsPrice(rest) || isDatedOrNumbered(rest)
    ? ''
    : rest;
}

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
  if (modeOf(at('unit')) && !namesRole(at('unit'), 'unit')) return 'product';
  if (prices.length > 0) return prices.every(isPriceTitle) ? 'header' : 'product';
  const mayHead = at('name') ? !at('family') : /\p{Lu}/u.test(first);
  return mayHead ? 'alone' : 'product';
}

function sorted(line: FileLine, titles: string[], columns: Columns): SortedLine {
  const [kind, name] = [kindOf(line, titles, columns), cellAt(line.cells, columns.name)];
  if (kind !== 'header') return { line, kind, label: name || (line.cells.find(Boolean) ?? '') };
  return { line, kind, label: namesRole(name, 'name') || namesRole(name, 'description') ? '' : name };
}

const isHeading = ({ kind }: SortedLine): boolean => kind === 'alone' || kind === 'header';

/** The first rows are headed by as many lines as the next ones. Whatever stands above those is the list's title. */
function firstHeadings({ preamble, titles }: PriceTable, all: SortedLine[]): FileLine[] {
  const lines = all.filter(({ kind }) => kind !== 'noise');
  const next = lines.findIndex(isHeading);
  const depth = next > 0 ? lines.slice(next).findIndex(({ kind }) => kind === 'product') : 0;
  const header = titles.length > 0 ? [{ row: (lines[0]?.line.row ?? 0) - 1, cells: titles }] : [];
  return depth > 0 ? [...preamble, ...header].slice(-depth) : [];
}

/** The nearest heading that names a family gives it. The unit of the one before ends, even if that was a header. */
function placeUnder(above: SortedLine[], before: Place): Place {
  const named = above.flatMap(({ label }) => familyIn(label) || []);
  const wasHeader = before.family !== '' && before.titles.map(familyIn).includes(before.family);
  const titles = wasHeader ? before.titles.map(withoutUnits) : before.titles;
  return {
    headings: above.map(({ line, kind, label }) => (kind === 'header' ? label : textOf(line))),
    family: named.at(-1) ?? before.family,
    parent: named.at(-2) ?? before.parent,
    titles: above.find(({ kind }) => kind === 'header')?.line.cells ?? titles,
  };
}

function placed(lines: SortedLine[], titles: string[]): ProductLine[] {
  const products: ProductLine[] = [];
  const above: SortedLine[] = [];
  let place: Place = { headings: [], family: '', parent: '', titles };
  for (const each of lines) {
    if (isHeading(each)) above.push(each);
    if (each.kind !== 'product') continue;
    // Rows count from the top again where a list stood beside the one before.
    if (each.line.row <= (products.at(-1)?.row ?? 0))
      place = { ...place, headings: [], family: '', parent: '' };
    if (above.length > 0) place = placeUnder(above.splice(0), place);
    products.push({ ...place, ...each.line });
  }
  return products;
}

function headingOf({ line, label }: SortedLine, { headings = [], notHeadings = [] }: LayoutAnswer): Heading {
  const key = keyOf(textOf(line));
  return {
    key,
    family: familyIn(label),
    isConfirmed: headings.includes(key),
    isDenied: notHeadings.includes(key),
  };
}

export function outlineOf(table: PriceTable, columns: Columns, answer: LayoutAnswer): Outline {
  const body = table.lines.map((line) => sorted(line, table.titles, columns));
  const top = firstHeadings(table, body);
  const title = table.preamble.filter((line) => !top.includes(line));
  const lines = [...top.map((line) => sorted(line, table.titles, columns)), ...body];
  const kinds = lines.map(({ kind }) => kind);
  const footer = lines.filter(
    ({ line }, at) => line.row > (lines[kinds.indexOf('product', at)]?.line.row ?? 0),
  );
  // A plain name that heads nothing is a product that lacks its price.
  for (const last of footer)
    last.kind = last.kind === 'alone' && familyIn(last.label) === last.label ? 'product' : 'noise';

  const headings = lines.filter((each) => isHeading(each) && familyIn(each.label));
  const denied = headings.filter((each) => headingOf(each, answer).isDenied);
  for (const heading of denied) heading.kind = 'product';
  return {
    products: placed(lines, table.titles),
    headings: headings.map((each) => headingOf(each, answer)),
    skipped: [...title, ...lines.flatMap(({ line, kind }) => (kind === 'product' ? [] : line))],
    notes: [...title, ...[...footer, ...denied].map(({ line }) => line)].map(textOf),
  };
}

/** "À rôtir" under the veal and under the pork is not one family, so each gives way to the heading or sheet above it. */
export function settleFamilies(lines: ProductLine[]): void {
  for (const [family, group] of groupsOf(lines, (line) => nameKey(line.family)))
    if (!family || group.some(({ parent }) => parent !== group[0].parent))
      for (const line of group) line.family = line.parent || line.family;
}
