// Structure decides what a line is: one that stands alone above priced rows is a heading, and ends the one before.
import { PRICE_ROLES, type Columns, type FileLine, type PriceTable } from '../../contract/price-lists.ts';
import { amountIn, isMoney } from './amounts.ts';
import { keyOf } from './answers.ts';
import { cellAt } from './cells.ts';
import { familyIn, isInCapitals, namesMeat } from './headings.ts';
import { namesRole } from './titles.ts';
import { clueInText, modeInTitle, modeOf } from './units.ts';
import { isTotal, mentionsPrice, saying } from './words.ts';

/** What stands above a line. */
interface Place {
  /** The lines that stand alone just above its block of rows. */
  headings: string[];
  family: string;
  /** Its heading, in capitals, had a lesser one under it. So a later one in small letters is no new family. */
  hasSubheadings?: boolean;
  /** From a header further down the file, which may name another unit than the first. */
  laterTitles?: string[] | undefined;
  /** The header's unit may not reach this far, as when it was a heading too and another has followed. */
  mayHaveLeftTitles?: boolean;
}

export type ProductLine = FileLine & Place;

export interface OtherLine extends FileLine {
  /** The family that it begins, if any. */
  family?: string | undefined;
}

/** `unpriced` is listed as a product that lacks its price, and might be a heading. */
type Kind = 'product' | 'unpriced' | 'header' | 'alone' | 'noise';

const textOf = ({ cells }: FileLine): string =>
  [...new Set(cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');

/** What the answer "this is a product" is remembered by. */
export const headingKey = (line: FileLine): string => keyOf(textOf(line));

const priceCells = (cells: string[], columns: Columns): string[] =>
  PRICE_ROLES.map((role) => cellAt(cells, columns[role])).filter(Boolean);

const putsOffThePrice = saying(
  /\b(?:selon|suivant|demande|cours|consulter|marche|jour|venir|definir|request|market)\b/,
);

const isPriceTitle = (cell: string): boolean =>
  /\p{L}/u.test(cell) &&
  !amountIn(cell) &&
  !/\d[.,]\d|\d ?€/.test(cell) &&
  !putsOffThePrice(cell) &&
  (mentionsPrice(cell) || (modeOf(cell) ?? clueInText(cell)) !== undefined);

const holdsMoney = ({ cells }: FileLine): boolean =>
  cells.some((cell) => isMoney(cell) && /[1-9]/.test(cell));

function kindOf(line: FileLine, titles: string[], columns: Columns, capitalsStandOut: boolean): Kind {
  const { cells } = line;
  const [first = '', ...rest] = new Set(cells.filter(Boolean));
  const prices = priceCells(cells, columns);
  const unit = cellAt(cells, columns.unit);
  const hasUnit = modeOf(unit) !== undefined && !namesRole(unit, 'unit');
  if (
    cells.join() === titles.join() ||
    (!hasUnit && prices.length > 0 && prices.every(isPriceTitle) && rest.length > 0)
  )
    return 'header';
  if (cellAt(cells, columns.id)) return 'product';
  if (!/[\p{L}1-9]/u.test(cells.join()) || isTotal(first)) return 'noise';
  if (prices.some((cell) => /[1-9]/.test(cell) && (rest.length > 0 || amountIn(cell))) || holdsMoney(line))
    return 'product';
  if (hasUnit && rest.some((cell) => amountIn(cell)?.micros)) return 'product';
  const addsOnlyItsUnit = (unit === '' || unit === first) && rest.every(modeOf);
  if (addsOnlyItsUnit || (capitalsStandOut && isInCapitals(cellAt(cells, columns.name) || first)))
    return 'alone';
  return hasUnit || prices.some((cell) => /\p{L}/u.test(cell)) ? 'product' : 'unpriced';
}

const familyInHeader = (cells: string[], columns: Columns): string => {
  const title = cellAt(cells, columns.name);
  return namesRole(title, 'name') || namesRole(title, 'description') ? '' : familyIn(title);
};

/** What is over the first rows is the list's title, unless the same shape comes again further down. */
function firstPlace({ preamble, titles }: PriceTable, columns: Columns, kinds: Kind[]): Place {
  const above = preamble.slice(-1).map(textOf).join();
  const inHeader = familyInHeader(titles, columns);
  const family = inHeader || familyIn(above);
  const comesAgain =
    kinds.includes('header') ||
    ((inHeader !== '' || titles.length === 0) &&
      kinds.slice(0, kinds.lastIndexOf('product')).includes('alone'));
  const isHeading = comesAgain || namesMeat(family);
  return {
    headings: [above, cellAt(titles, columns.name)].filter(
      (text) => clueInText(text)?.states ?? clueInText(text)?.otherQuantity,
    ),
    family: isHeading ? family : '',
  };
}

/** Of several lines that stand alone together, the nearest names the family, unless capitals single one out. */
function namingLine(alone: FileLine[]): FileLine | undefined {
  const naming = alone.filter((line) => familyIn(textOf(line))).reverse();
  return naming.find((line) => isInCapitals(textOf(line))) ?? naming[0];
}

function nextPlace(
  before: Place,
  alone: FileLine[],
  header: string[] | undefined,
  table: PriceTable,
  columns: Columns,
): Place {
  const naming = namingLine(alone);
  const headings = alone.map(textOf);
  const named = naming && familyIn(textOf(naming));
  if (header) {
    const isRepeat = header.join() === table.titles.join();
    return {
      headings: [...headings, cellAt(header, columns.name)],
      family: named ?? (familyInHeader(header, columns) || before.family),
      laterTitles: isRepeat ? undefined : header,
    };
  }
  const { laterTitles } = before;
  const unitsOf = (titles: string[]): string => priceCells(titles, columns).map(modeInTitle).join();
  const titles = laterTitles ?? table.titles;
  const isForOneFamily = unitsOf(titles) === 'unit' || unitsOf(titles) !== unitsOf(table.titles);
  const mayHaveLeftTitles = isForOneFamily && familyInHeader(titles, columns) !== '';
  const isMain = named !== undefined && (isInCapitals(named) || namesMeat(named));
  const hasSubheadings = naming !== alone.at(-1) && familyIn(headings.at(-1) ?? '') !== '';
  const place = { headings, laterTitles, mayHaveLeftTitles };
  return before.hasSubheadings && !isMain
    ? { ...before, ...place }
    : { ...place, family: named ?? before.family, hasSubheadings };
}

const pastDoubtfulHeading = (before: Place, line: FileLine): Place => ({
  ...before,
  headings: [],
  ...(clueInText(textOf(line)) && { mayHaveLeftTitles: true }),
});

/** Tells the products from the headings, repeated headers, totals and footers between them. */
export function sortLines(
  table: PriceTable,
  columns: Columns,
  notHeadings: readonly string[] = [],
): { products: ProductLine[]; others: OtherLine[] } {
  const { titles, lines } = table;
  const priced = lines.filter(({ cells }) => priceCells(cells, columns).some(amountIn));
  const capitalsStandOut =
    2 * priced.filter(({ cells }) => isInCapitals(cells.find(Boolean) ?? '')).length < priced.length;
  const kinds = lines.map((line) =>
    notHeadings.some((key) => key === headingKey(line))
      ? 'product'
      : kindOf(line, titles, columns, capitalsStandOut),
  );
  const products: ProductLine[] = [];
  const others: OtherLine[] = [];
  let place = firstPlace(table, columns, kinds);
  let alone: FileLine[] = [];
  let header: string[] | undefined;

  /** A name that heads nothing is a product that lacks its price. */
  function settleAlone(heading: FileLine | undefined): void {
    for (const line of alone) {
      const text = textOf(line);
      const isName = cellAt(line.cells, columns.name) === familyIn(text) && familyIn(text) !== '';
      if (line === heading) others.push({ ...line, family: place.family });
      else if (isName && !(capitalsStandOut && isInCapitals(text)) && line.row < (heading?.row ?? Infinity))
        products.push({ ...(products.at(-1) ?? place), ...line });
      else others.push(line);
    }
    alone = [];
  }

  for (const [index, line] of lines.entries()) {
    const kind = kinds[index];
    if (kind === 'header') header = line.cells;
    if (kind !== 'product' && kind !== 'unpriced') {
      (kind === 'alone' ? alone : others).push(line);
      continue;
    }
    if (header ?? alone[0]) place = nextPlace(place, alone, header, table, columns);
    settleAlone(namingLine(alone));
    header = undefined;
    products.push({ ...place, ...line });
    if (kind === 'unpriced') place = pastDoubtfulHeading(place, line);
  }
  settleAlone(undefined);
  return { products, others };
}
