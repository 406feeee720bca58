// Which lines speak of which rows: a heading of those under it, until the next, and a note of them all.
import type { Columns, FileLine, LayoutAnswer, PriceTable } from '../../contract/price-lists.ts';
import { lineOf, type Line } from './lines.ts';
import { modeOf, unitIn, withoutUnits } from './units.ts';
import { mentionsPrice } from './words.ts';

interface Place {
  family: string;
  /** The lines since its family began, the nearest first. */
  above: Line[];
  /** Those of the nearest header. */
  titles: string[];
}

export type ProductLine = Line & Place;

export interface Outline {
  products: ProductLine[];
  /** Titles, headings, totals and footers. */
  skipped: Line[];
  /** What is said of the whole list, above it or below. */
  notes: Line[];
  /** The lines that name a family. */
  headings: Line[];
}

/** How many lines a row hears, above it or by a star, so that a list of unpriced lines stays quick to read. */
export const MOST_HEARD = 50;

const standsOver = ({ kind }: Line): boolean => kind === 'heading' || kind === 'header';

const namesFamily = (line: Line): boolean => standsOver(line) && line.family !== '';

export const isBelieved = (line: Line): boolean => standsOver(line) && !line.isDenied;

/** "* à la pièce", but not "*** VEAU ***". */
export const isStarred = (text: string): boolean => /^(?:\(?\*|\(\d\)).*[^*]$/.test(text);

/** What stands over the first rows is the list's title, unless later rows are headed in the same way. */
function firstHeadings(preamble: Line[], header: Line, body: Line[]): Line[] {
  if (body[0]?.kind !== 'product' || !body.some(namesFamily)) return [];
  const hasOneHeader = header.cells.length > 0 && !body.some(({ kind }) => kind === 'header');
  const top = hasOneHeader ? [header] : [...preamble, header];
  const nearest = top.findLastIndex((line) => namesFamily(line) && !line.isDenied);
  return nearest < 0 ? top.filter(({ isDenied }) => isDenied) : top.slice(nearest);
}

/** A new family ends all that the one before was told, even by a header in or under its heading. */
function placeUnder(top: Line[], { family: former, above, titles }: Place, ofSheet: string[]): Place {
  const believed = top.filter(isBelieved);
  const family = believed.find(namesFamily)?.family;
  const last = above.find((line) => line.kind === 'header' || isBelieved(line));
  const isOwn = last?.kind === 'header' && (last.family || last.cells.join() !== ofSheet.join());
  const endsHeader = family && isOwn && last.cells.some(unitIn);
  return {
    family: family ?? former,
    above: [...top, ...(family ? [] : above)].slice(0, MOST_HEARD),
    titles:
      believed.find(({ kind }) => kind === 'header')?.cells ??
      (endsHeader ? titles.map(withoutUnits) : titles),
  };
}

function placed(lines: Line[], titles: string[]): ProductLine[] {
  const [products, top]: [ProductLine[], Line[]] = [[], []];
  let place: Place = { family: '', above: [], titles };
  for (const line of lines) {
    // Rows count from the top again where a list stood beside the one before.
    if (line.row <= (products.at(-1)?.row ?? 0))
      place = { family: '', above: [], titles: titles.map(withoutUnits) };
    if (line.kind === 'footnote') place.above.push(line);
    if (line.kind !== 'product') top.unshift(line);
    else if (top.length > 0) place = placeUnder(top.splice(0), place, titles);
    if (line.kind === 'product') products.push({ ...line, ...place });
    else if (line.isDenied) products.push({ ...line, ...placeUnder(top, place, titles) });
  }
  return products;
}

/** The lines that have no row under them. Terms under a list that stands beside the first are that list's alone. */
function footerOf(lines: Line[]): Line[] {
  const kinds = lines.map(({ kind }) => kind);
  const beside = lines.findIndex(({ row }, at) => row <= (lines[at - 1]?.row ?? 0));
  return lines.filter(({ row, kind, family }, at) => {
    const isOfOneList = beside > 0 && at > beside && kind === 'heading' && !family;
    return !isOfOneList && row > (lines[kinds.indexOf('product', at)]?.row ?? 0);
  });
}

export function outlineOf(table: PriceTable, columns: Columns, answer: LayoutAnswer): Outline {
  const read = (line: FileLine): Line => lineOf(line, table.titles, columns, answer);
  const preamble = table.preamble.map((line): Line => ({ ...read(line), kind: 'heading' }));
  const header = read({ row: (table.lines[0]?.row ?? 0) - 1, cells: table.titles });
  const all = table.lines.map(read);
  const footer = footerOf(all);
  // A plain name that heads nothing is a product that lacks its price.
  for (const line of footer)
    line.kind =
      line.kind === 'heading' && line.family === line.text && !/[\d:]/.test(line.text) ? 'product' : 'noise';
  // Terms with no row just under them may be meant for the rows on either side.
  for (const [at, line] of all.entries())
    if (line.kind === 'heading' && !line.family && (all[at + 1]?.kind !== 'product' || isStarred(line.text)))
      line.kind = 'footnote';

  const body = all.filter(({ kind }) => kind !== 'noise');
  // "Prix au kilo" speaks of the whole list, but "Au kilo" only of what follows.
  const units = preamble.filter(({ text }) => modeOf(text) && !mentionsPrice(text));
  const first = [...new Set([...units, ...firstHeadings(preamble, header, body)])];
  const products = placed([...first, ...body], table.titles);
  const rows = new Set(products.map(({ cells }) => cells));
  return {
    products,
    headings: [...first, ...body].filter(namesFamily),
    skipped: [...preamble, ...all].filter(({ cells }) => !rows.has(cells)),
    notes: [...preamble.filter((line) => line.isDenied || !first.includes(line)), ...footer],
  };
}
