// Structure decides what a line is: one with a price is a product, and one that stands alone is a heading.
import {
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type FileLine,
  type LayoutAnswer,
} from '../../contract/price-lists.ts';
import { amountIn, isMoney, microsIn, pricesIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { namesRole } from './titles.ts';
import { familyIn, modeOf, unitIn } from './units.ts';
import { isTotal, mentionsPrice } from './words.ts';

export interface Line extends FileLine {
  /** A footnote is told from a heading by the lines around it. */
  kind: 'product' | 'heading' | 'header' | 'footnote' | 'noise';
  /** What it says to other rows. A header may name a family too: "Rôtisserie; Prix à la pièce". */
  text: string;
  family: string;
  /** A remark, or a product that lacks its price, stands just as a heading does. Only the butcher can tell. */
  key: string;
  isConfirmed: boolean;
  isDenied: boolean;
}

/** It keeps its case, since "LAPIN" may head a "Lapin" that lacks its price. */
export const headingKey = (text: string): string => (text.match(/[\p{L}\d]/gu) ?? []).slice(0, 100).join('');

const saysSomething = (cell: string): boolean => /[\p{L}1-9]/u.test(cell);

const isPriceTitle = (cell: string): boolean =>
  pricesIn(cell).length === 0 && (mentionsPrice(cell) || !!(modeOf(cell) ?? unitIn(cell)));

function kindOf({ cells }: FileLine, titles: string[], columns: Columns): Line['kind'] {
  const at = (role: ColumnRole): string => cellAt(cells, columns[role]);
  const [first, ...rest] = new Set(cells.filter(saysSomething));
  const [prices, unit] = [PRICE_ROLES.map(at).filter(saysSomething), at('unit')];
  if (cells.join() === titles.join()) return 'header';
  if (at('id')) return 'product';
  if (!first || (isTotal(first) && /\d/.test(cells.join()))) return 'noise';
  const isPrice = (cell: string, column: number): boolean =>
    microsIn(cell) > 0 && (isMoney(cell) || mentionsPrice(cellAt(titles, column)));
  if (prices.some(amountIn) || cells.some(isPrice)) return 'product';
  if (rest.length === 0) return 'heading';
  if (prices.length > 0)
    return prices.every(isPriceTitle) && (!modeOf(unit) || namesRole(unit, 'unit')) ? 'header' : 'product';
  const mayHead = at('name') ? !at('family') : /\p{Lu}/u.test(first);
  return mayHead && !modeOf(unit) ? 'heading' : 'product';
}

export function lineOf(line: FileLine, titles: string[], columns: Columns, answer: LayoutAnswer): Line {
  const kind = kindOf(line, titles, columns);
  if (kind === 'product')
    return { ...line, kind, text: '', family: '', key: '', isConfirmed: false, isDenied: false };
  const words = [...new Set(line.cells.filter((cell) => /\p{L}/u.test(cell)))].join(' ');
  const key = headingKey(words);
  const isConfirmed = answer.headings?.includes(key) ?? false;
  const isDenied = answer.notHeadings?.includes(key) ?? false;
  const name = cellAt(line.cells, columns.name);
  const ofHeader = namesRole(name, 'name') || namesRole(name, 'description') ? '' : name;
  const text = key && (kind === 'header' && !isDenied ? ofHeader : words);
  return { ...line, kind, text, family: familyIn(text && (name || text)), key, isConfirmed, isDenied };
}
