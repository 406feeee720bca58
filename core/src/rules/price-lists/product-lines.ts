// Structure decides what a line is: one that stands alone above priced rows is a heading, and ends the one before.
import {
  PRICE_ROLES,
  type Columns,
  type FileLine,
  type LayoutAnswer,
  type PriceTable,
} from '../../contract/price-lists.ts';
import { amountIn, isMoney, pricesIn } from './amounts.ts';
import { keyOf } from './answers.ts';
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { modeOf, unitIn, withoutTerms, withoutUnits } from './units.ts';
import { isTotal, mentionsPrice, MONTHS, saying } from './words.ts';

/** What stands above a line. */
interface Place {
  /** The lines that stand alone just above its block of rows. */
  headings: string[];
  family: string;
  /** Those of the nearest header. */
  titles: string[];
  /** Its heading in capitals had a lesser one just under it, so only capitals begin the next family. */
  hasLevels?: boolean | undefined;
}

export type ProductLine = FileLine & Place;

export interface OtherLine extends FileLine {
  /** For a heading: the family that it begins, which is empty if it names none. */
  family?: string;
  /** It is written as the products are, and the butcher has yet to say whether it is one that lacks its price. */
  mayBeProduct?: boolean;
}

type Kind = 'product' | 'alone' | 'header' | 'noise';

const isHeading = (kind: Kind): boolean => kind === 'alone' || kind === 'header';

interface SortedLine {
  line: FileLine;
  kind: Kind;
  /** What it would say as a heading. */
  label: string;
}

export const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

/** What the answer on a heading is remembered by. */
export const headingKey = (line: FileLine): string => keyOf(textOf(line));

const isDatedOrNumbered = saying(new RegExp(String.raw`\d$|\b(?:${MONTHS})$`));

/** Nothing for a sentence, a footnote, a word on prices, "Janvier" or "Page 2". */
export function familyIn(text: string): string {
  const rest = withoutTerms(text);
  const isRemark = /^\*[^*]+$|^\(.*\)$|[^.][.!]$/.test(text) || mentionsPrice(rest);
  return isRemark || isDatedOrNumbered(rest) ? '' : rest;
}

const isInCapitals = (text: string): boolean => /^\P{Ll}*\p{Lu}{3}\P{Ll}*(?:\(|$)/u.test(withoutTerms(text));

const isPlainName = (text: string): boolean =>
  familyIn(text) === text && !isInCapitals(text) && !text.includes(':');

const saysSomething = (cell: string): boolean => /[\p{L}1-9]/u.test(cell);

const isPriceTitle = (cell: string): boolean =>
  !amountIn(cell) && pricesIn(cell).length === 0 && (mentionsPrice(cell) || !!(modeOf(cell) ?? unitIn(cell)));

function kindOf({ cells }: FileLine, titles: string[], columns: Columns): Kind {
  const [first = '', ...rest] = new Set(cells.filter(Boolean));
  const prices = PRICE_ROLES.map((role) => cellAt(cells, columns[role])).filter(saysSomething);
  const unit = cellAt(cells, columns.unit);
  if (cells.join() === titles.join()) return 'header';
  if (cellAt(cells, columns.id)) return 'product';
  if (!cells.some(saysSomething) || isTotal(first)) return 'noise';
  if (rest.length === 0 && !prices.some(amountIn)) return 'alone';
  if (modeOf(unit) && !namesRole(unit, 'unit')) return 'product';
  if (prices.length > 0) return prices.every(isPriceTitle) ? 'header' : 'product';
  const mayHead = cellAt(cells, columns.name) ? !cellAt(cells, columns.family) : isInCapitals(first);
  return mayHead && !cells.filter(isMoney).some(saysSomething) ? 'alone' : 'product';
}

/** A header is also a heading where it has a family for a title: "Broche; Prix à la pièce". */
function labelOfHeader(titles: string[], columns: Columns): string {
  const title = cellAt(titles, columns.name);
  return namesRole(title, 'name') || namesRole(title, 'description') ? '' : title;
}

function sorted(line: FileLine, kind: Kind, columns: Columns): SortedLine {
  const label = cellAt(line.cells, columns.name) || (line.cells.find(Boolean) ?? '');
  return { line, kind, label: kind === 'header' ? labelOfHeader(line.cells, columns) : label };
}

/** The would-be headings that lack what sets most of them apart from every product: capitals, an ornament or a gap. */
function likeProducts(lines: SortedLine[], columns: Columns): SortedLine[] {
  const rows = new Set(lines.map(({ line }) => line.row));
  const products = lines.filter(({ kind }) => kind === 'product');
  const headings = lines.filter(({ kind, label }) => isHeading(kind) && withoutTerms(label));
  const styles: ((sorted: SortedLine) => boolean)[] = [
    ({ label }) => isInCapitals(label),
    ({ label }) => /^[^\p{L}\d]/u.test(label),
    ({ line }) => headings.length > 1 && !rows.has(line.row - 1),
  ];
  const style = styles.find(
    (has) => headings.filter(has).length > headings.length / 2 && !products.some(has),
  );
  return headings.filter((heading) => cellAt(heading.line.cells, columns.name) && !style?.(heading));
}

const repeats = (preamble: FileLine[], { kind, line, label }: SortedLine): boolean =>
  kind === 'alone' && withoutUnits(label) === label && preamble.map(textOf).includes(textOf(line));

/** What is over the first rows is the list's title, unless other words come in the same shape, as a heading. */
function firstPlace({ preamble, titles }: PriceTable, lines: SortedLine[], columns: Columns): Place {
  const kinds = lines.map(({ kind }) => kind);
  const next = lines.findIndex((each) => isHeading(each.kind) && each.label && !repeats(preamble, each));
  if (next <= kinds.indexOf('product') || !kinds.includes('product', next))
    return { headings: [], family: '', titles };
  const isAbove = titles.length === 0 || kinds[kinds.indexOf('header') - 1] === 'alone';
  const headings = isAbove ? preamble.slice(-1).map(textOf) : [labelOfHeader(titles, columns)];
  return { headings, family: familyIn(headings.join()), titles };
}

/** Of several lines that stand together, the nearest names the family, unless capitals single one out. */
function placeUnder(above: SortedLine[], before: Place, columns: Columns): Place {
  const headings = above.flatMap(({ line, kind, label }) => (kind === 'header' ? label : textOf(line)));
  const named = above.flatMap(({ label }) => familyIn(label) || []).reverse();
  const inCapitals = named.find(isInCapitals);
  const staysInFamily = before.hasLevels ? !inCapitals : !headings.some(withoutTerms);
  const endsHeader = before.family && before.family === familyIn(labelOfHeader(before.titles, columns));
  const header = above.find(({ kind }) => kind === 'header');
  return {
    headings,
    family: staysInFamily ? before.family : (inCapitals ?? named[0] ?? ''),
    titles: header?.line.cells ?? (endsHeader ? before.titles.map(withoutUnits) : before.titles),
    hasLevels: inCapitals ? inCapitals !== named[0] : before.hasLevels,
  };
}

/** Tells the products from the headings, repeated headers, totals and footers between them. */
export function sortLines(
  table: PriceTable,
  columns: Columns,
  { headings = [], notHeadings = [] }: LayoutAnswer,
): { products: ProductLine[]; others: OtherLine[]; footer: FileLine[] } {
  const isAmong = (keys: string[], line: FileLine): boolean =>
    keys.length > 0 && keys.includes(headingKey(line));
  const lines = table.lines.map((line) =>
    sorted(line, isAmong(notHeadings, line) ? 'product' : kindOf(line, table.titles, columns), columns),
  );
  const kinds = lines.map(({ kind }) => kind);
  // Rows count from the top again where a list stood beside the one before.
  const footer = lines.filter(
    ({ line }, at) => line.row > (table.lines[kinds.indexOf('product', at)]?.row ?? 0),
  );
  // A plain name that heads nothing is a product that lacks its price.
  for (const last of footer)
    last.kind = last.kind === 'alone' && isPlainName(last.label) ? 'product' : 'noise';

  let place = firstPlace(table, lines, columns);
  const title = table.preamble.filter((line) => !place.headings.includes(textOf(line)));
  for (const each of lines) if (repeats(title, each)) each.kind = 'noise';

  const doubtful = new Set(likeProducts(lines, columns).filter(({ line }) => !isAmong(headings, line)));
  const products: ProductLine[] = [];
  const others: OtherLine[] = lines.flatMap(({ line, kind }) => (kind === 'noise' ? line : []));
  const above: SortedLine[] = [];
  for (const each of lines) {
    if (isHeading(each.kind)) above.push(each);
    if (each.kind !== 'product') continue;
    if (each.line.row <= (products.at(-1)?.row ?? 0))
      place = { titles: place.titles, headings: [], family: '' };
    if (above.length > 0) place = placeUnder(above, place, columns);
    products.push({ ...place, ...each.line });
    for (const heading of above.splice(0)) {
      const family = familyIn(heading.label) === place.family ? place.family : '';
      others.push({ ...heading.line, family, mayBeProduct: doubtful.has(heading) });
    }
  }
  return { products, others, footer: footer.map(({ line }) => line) };
}
