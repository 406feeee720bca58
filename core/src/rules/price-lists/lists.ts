// Where a file names no family, "Épaule" may be the veal's or the pork's. Its names then count only within their own list.
import type { Answers, KnownList } from '../../contract/price-lists.ts';
import { productKey } from '../item-names.ts';
import { fold } from '../search.ts';
import { keyOf } from './answers.ts';
import type { ListedRow, ListedSheet } from './listed-rows.ts';
import { MONTHS } from './words.ts';

/** A family and a name mean the same in every list. */
export const listingKey = (list: string, row: Parameters<typeof productKey>[0]): string =>
  `${row.family ? '' : list}|${productKey(row)}`;

/** The catalog's own export is no list, and needs no family. */
export function lacksFamilies(sheets: readonly ListedSheet[]): boolean {
  const rows = sheets.flatMap((sheet) => sheet.rows);
  return rows.some(({ details }) => !details.family) && !rows.some(({ id }) => id);
}

const rowInList = (row: ListedRow, { key, family }: KnownList): ListedRow => ({
  ...row,
  key: keyOf(key, row.key),
  details: { ...row.details, family: family ?? undefined },
});

/** The rows without a family take the list's, and have answers of their own. */
export const inList = (sheets: readonly ListedSheet[], list: KnownList): ListedSheet[] =>
  sheets.map((sheet) => ({
    ...sheet,
    rows: sheet.rows.map((row) => (row.details.family ? row : rowInList(row, list))),
  }));

const DATES = new RegExp(String.raw`\b(?:${MONTHS})\b|(?:\d\d? ?){0,2}20\d\d(?: ?\d\d?){0,2}`, 'g');
const undated = (fileName: string): string => fold(fold(fileName).replace(DATES, ''));

/** Undefined where the butcher must say: only a list's own file name, with no row that it lacked, leaves no doubt. */
export function listOfFile(
  asNew: KnownList,
  sheets: readonly ListedSheet[],
  { lists, listings, rows }: Answers,
): KnownList | undefined {
  if (lists.length === 0) return asNew;
  const { fileName } = asNew;
  const [list, other] = lists.filter((known) => undated(known.fileName) === undated(fileName));
  if (!list || other) return undefined;
  const met = new Set([...listings, ...rows].map(({ key }) => key));
  const hasNothingNew = sheets
    .flatMap((sheet) => sheet.rows.filter(({ details }) => !details.family))
    .map((row) => rowInList(row, list))
    .every(({ key, name }) => met.has(key) || met.has(listingKey(list.key, { name, family: list.family })));
  return hasNothingNew ? { ...list, fileName } : undefined;
}
