// Structure decides what a line is: one that stands alone above priced rows is a heading, and ends the one before.
import { PRICE_ROLES, type Columns, type FileLine, type PriceTable } from '../../contract/price-lists.ts';
import { amountIn, isMoney } from './amounts.ts';
import { keyOf } from './answers.ts';
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { clueInText, modeOf, withoutTerms } from './units.ts';
import { isTotal, mentionsPrice, MONTHS, saying } from './words.ts';

/** What stands above a line. */
interface Place {
  /** The lines that stand alone just above its block of rows. */
  headings: string[];
  family: string;
  /** Those of the nearest header. */
  titles: string[];
  /** Its header named a family, as in "Broche; Prix à la pièce", so the next heading ends the header's unit too. */
  headerAsHeading?: 'current' | 'ended' | undefined;
  /** Its heading had a lesser one just under it, so only capitals begin the next family. */
  hasSubheadings?: boolean;
}

export type ProductLine = FileLine & Place;

export interface OtherLine extends FileLine {
  /** For a heading: the family that it begins, which is empty if it names none. */
  family?: string | undefined;
}

/** `unpriced` is listed as a product that lacks its price, and might be a heading. */
type Kind = 'product' | 'unpriced' | 'header' | 'alone' | 'noise';

const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

/** What the answer "this is no heading" is remembered by. */
export const headingKey = (line: FileLine): string => keyOf(textOf(line));

const isDatedOrNumbered = saying(new RegExp(String.raw`\d$|\b(?:${MONTHS})$`));

/** Nothing for a sentence, a footnote, a word on prices, "Janvier" or "Page 2". */
export function familyIn(text: string): string {
  const rest = withoutTerms(text);
  return /^\*[^*]+$|^\(.*\)$|[^.][.!]$/.test(text) || mentionsPrice(rest) || isDatedOrNumbered(rest)
    ? ''
    : rest;
}

export const isInCapitals = (text: string): boolean =>
  /^\P{Ll}*\p{Lu}{3}\P{Ll}*(?:\(|$)/u.test(withoutTerms(text));

const isPriceTitle = (cell: string): boolean =>
  !amountIn(cell) &&
  !/^\P{L}*$|\d[.,]\d|\d ?€|selon|demande|cours|jour/iu.test(cell) &&
  (mentionsPrice(cell) || (modeOf(cell) ?? clueInText(cell)) !== undefined);

function kindOf({ cells }: FileLine, next: FileLine | undefined, titles: string[], columns: Columns): Kind {
  const [first = '', ...rest] = new Set(cells.filter(Boolean));
  const prices = PRICE_ROLES.map((role) => cellAt(cells, columns[role])).filter(Boolean);
  const unit = cellAt(cells, columns.unit);
  if (cells.join() === titles.join()) return 'header';
  if (cellAt(cells, columns.id)) return 'product';
  if (!/[\p{L}1-9]/u.test(cells.join()) || isTotal(first)) return 'noise';
  if (rest.length === 0 && !prices.some(amountIn)) return 'alone';
  if (modeOf(unit) && !namesRole(unit, 'unit')) return 'product';
  if (prices.length > 0 && prices.every(isPriceTitle)) return 'header';
  if ([...prices, ...cells.filter(isMoney)].some((cell) => /[\p{L}1-9]/u.test(cell))) return 'product';
  const standsOut =
    isInCapitals(cellAt(cells, columns.name) || first) &&
    !isInCapitals(cellAt(next?.cells ?? cells, columns.name));
  return standsOut || rest.every(modeOf) ? 'alone' : 'unpriced';
}

/** Of several lines that stand alone together, the nearest names the family, unless capitals single one out. */
function headingAmong(alone: FileLine[]): FileLine | undefined {
  const naming = alone.filter((line) => familyIn(textOf(line))).reverse();
  return naming.find((line) => isInCapitals(textOf(line))) ?? naming[0] ?? alone.at(-1);
}

function placeUnder(alone: FileLine[], header: string[] | undefined, before: Place, columns: Columns): Place {
  const headings = alone.map(textOf);
  const heading = headingAmong(alone);
  const named = familyIn(heading?.cells.find((cell) => /\p{L}{3}/u.test(cell)) ?? '');
  const title = cellAt(header ?? [], columns.name);
  const inHeader = namesRole(title, 'name') || namesRole(title, 'description') ? '' : familyIn(title);
  const staysInFamily = before.hasSubheadings
    ? !isInCapitals(named || inHeader)
    : !inHeader && !headings.some(withoutTerms);
  const ofHeader = inHeader && alone.length === 0 ? 'current' : undefined;
  return {
    headings: [...headings, title],
    titles: header ?? before.titles,
    headerAsHeading: header ? ofHeader : before.headerAsHeading && 'ended',
    family: staysInFamily ? before.family : named || inHeader,
    hasSubheadings: staysInFamily
      ? before.hasSubheadings === true
      : heading !== alone.at(-1) && familyIn(headings.at(-1) ?? '') !== '',
  };
}

/** What is over the first rows is the list's title, unless the same shape comes again further down. */
function firstPlace({ preamble, titles }: PriceTable, columns: Columns, kinds: Kind[]): Place {
  const nowhere = { headings: [], family: '', titles };
  if (kinds[0] === 'alone') return nowhere;
  const ofHeader = placeUnder([], titles, nowhere, columns);
  const { headings, family } = placeUnder(preamble.slice(-1), titles, nowhere, columns);
  const comesAgain =
    kinds.includes('header') ||
    ((ofHeader.family !== '' || titles.length === 0) &&
      kinds.lastIndexOf('alone', kinds.lastIndexOf('product')) > 0);
  const stating = headings.filter((text) => clueInText(text)?.states ?? clueInText(text)?.otherQuantity);
  return { ...ofHeader, headings: stating, family: comesAgain ? ofHeader.family || family : '' };
}

/** Tells the products from the headings, repeated headers, totals and footers between them. */
export function sortLines(
  table: PriceTable,
  columns: Columns,
  notHeadings: readonly string[] = [],
): { products: ProductLine[]; others: OtherLine[] } {
  const { titles, lines } = table;
  const kinds = lines.map((line, index) =>
    notHeadings.some((key) => key === headingKey(line))
      ? 'product'
      : kindOf(line, lines[index + 1], titles, columns),
  );
  const products: ProductLine[] = [];
  const others: OtherLine[] = [];
  let place = firstPlace(table, columns, kinds);
  let alone: FileLine[] = [];
  let header: string[] | undefined;

  /** A plain name that heads nothing is a product that lacks its price. */
  function settleAlone(heading?: FileLine): void {
    for (const line of alone) {
      const name = cellAt(line.cells, columns.name);
      const isName =
        name !== '' && name === familyIn(textOf(line)) && !isInCapitals(name) && !name.includes(':');
      if (isName && line.row < (heading?.row ?? Infinity))
        products.push({ ...(products.at(-1) ?? place), ...line });
      else others.push(line === heading ? { ...line, family: place.family } : line);
    }
    [alone, header] = [[], undefined];
  }

  for (const [index, line] of lines.entries()) {
    const kind = kinds[index];
    // Rows count from the top again where a list stood beside the one before.
    if (line.row <= (lines[index - 1]?.row ?? 0)) {
      settleAlone();
      place = { ...place, headings: [], family: '', hasSubheadings: false };
    }
    if (kind === 'header') header = line.cells;
    if (kind !== 'product' && kind !== 'unpriced') {
      (kind === 'alone' ? alone : others).push(line);
      continue;
    }
    if (header ?? alone[0]) place = placeUnder(alone, header, place, columns);
    settleAlone(headingAmong(alone));
    products.push({ ...place, ...line });
    if (kind === 'unpriced') place = { ...place, headings: [] };
  }
  settleAlone();
  return { products, others };
}
