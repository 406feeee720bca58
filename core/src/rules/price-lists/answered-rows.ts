// The listed rows as the butcher has corrected them, before they are held against the catalog's prices.
import type { Box, Product } from '../../contract/catalog.ts';
import { Name, Price } from '../../contract/fields.ts';
import {
  DETAILS,
  type Answers,
  type BoxParts,
  type Columns,
  type RowAnswer,
} from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey, productKey } from '../item-names.ts';
import { termsOfBottle } from './alcohol.ts';
import { centsOf } from './amounts.ts';
import { boxPartsIn, DETAILS_OF_ANY_BOX } from './box-rows.ts';
import { cellAt, checked, type CellProblem } from './cells.ts';
import type { Details } from './details.ts';
import type { ListedRow } from './listed-rows.ts';
import { listingKey } from './lists.ts';
import type { Terms } from './row-terms.ts';
import { withoutTerms, type Mode } from './units.ts';

export interface AnsweredRow {
  listed: ListedRow;
  answer: RowAnswer;
  id: string | undefined;
  name: string;
  family: string | null;
  /** Undefined where the file gives no price that can be read. */
  terms: Terms | undefined;
  pricingMode: Mode | null;
  details: Details;
  unread: CellProblem[];
  problem: CellProblem | undefined;
  /** Only for a box. Null where its own cells cannot be read. */
  box?: BoxParts | null;
  /** What next month's row will find its product by. */
  listedAs?: string;
  /** The product that it stood for last time, which may have become another. */
  renamed?: Product;
}

export const problemIn = (reading: object): CellProblem | undefined =>
  'problem' in reading ? (reading as CellProblem) : undefined;

function priceProblem({ terms, problem }: ListedRow, answer: RowAnswer): CellProblem | undefined {
  if (answer.price) return undefined;
  if (!terms) return problem;
  if (terms.otherQuantity && !terms.leaning && !answer.pricingMode)
    return { column: 'unit', cell: terms.doubt ?? '', problem: 'other_quantity' };
  const { role, cell, micros } = terms.prices[answer.pricingMode ?? terms.mode ?? 'unit'];
  return problemIn(checked(Price, role, cell, centsOf(micros)));
}

const problemOf = (name: string, listed: ListedRow, answer: RowAnswer): CellProblem | undefined =>
  problemIn(checked(Name, 'name', name, name)) ?? priceProblem(listed, answer);

/** "(les 100 g)" would mislead beside a kilo's price, and a dozen's must say so. A name that the catalog has stays. */
function nameOf({ name, terms }: ListedRow, { pricingMode }: RowAnswer, known: ReadonlySet<string>): string {
  const quantity = terms?.otherQuantity;
  if (!quantity || !pricingMode) return name;
  const ofPiece = name.includes(quantity) ? name : `${name} (${quantity})`;
  const clear = pricingMode === 'weight' ? withoutTerms(name) : ofPiece;
  return known.has(nameKey(name)) && !known.has(nameKey(clear)) ? name : clear;
}

export function answered(
  listed: ListedRow,
  knownNames: ReadonlySet<string>,
  given: RowAnswer = { key: listed.key, ...(listed.isDenied && { isLeftOut: true }) },
): AnsweredRow {
  const isOutdated = given.price && given.price.replaces !== listed.priceKey;
  const answer = isOutdated ? { ...given, price: undefined, pricingMode: undefined } : given;
  const corrected = Object.entries<unknown>(answer.details ?? {}).filter(([, value]) => value !== undefined);
  const details: Details = { ...listed.details, ...Object.fromEntries(corrected) };
  const name = answer.name ?? nameOf(listed, answer, knownNames);
  const terms = details.alcohol ? termsOfBottle(listed) : listed.terms;
  return {
    listed,
    answer,
    id: answer.productId ?? (listed.id.toLowerCase() || undefined),
    name,
    family: details.family ?? null,
    terms,
    pricingMode: answer.pricingMode ?? terms?.mode ?? null,
    details,
    unread: listed.unread,
    problem: problemOf(name, listed, answer),
  };
}

/** Undefined for a product's row, which has neither a box's id nor its cells. */
export function asBox(row: AnsweredRow, columns: Columns, boxes: readonly Box[]): AnsweredRow | undefined {
  const { listed, answer } = row;
  const at = (role: keyof Columns): string => cellAt(listed.cells, columns[role]);
  const stored = boxes.find(({ id }) => id === row.id);
  if (!stored && !at('guests') && !at('contents')) return undefined;
  const parts = boxPartsIn({ guests: at('guests'), contents: at('contents') }, stored);
  const misplaced = DETAILS.filter(
    (detail) => detail in DETAILS_OF_ANY_BOX && detail !== 'section' && at(detail),
  );
  return {
    ...row,
    family: null,
    pricingMode: 'unit',
    details: { ...row.details, ...DETAILS_OF_ANY_BOX },
    box: 'value' in parts ? parts.value : null,
    unread: [
      ...row.unread.filter(({ column }) => !(column in DETAILS_OF_ANY_BOX)),
      ...misplaced.map((column) => ({ column, cell: at(column), problem: 'not_understood' as const })),
    ],
    problem: problemIn(parts) ?? problemOf(row.name, listed, { ...answer, pricingMode: 'unit' }),
  };
}

const keepsWords = (name: string, former: string): boolean =>
  nameKey(former)
    .split(' ')
    .every((word) => nameKey(name).split(' ').includes(word));

/** A row finds the product that it made last time, under the name and family that the butcher has given it since. */
export function recognised(
  rows: AnsweredRow[],
  products: readonly Product[],
  { list, listings }: Pick<Answers, 'listings'> & { list: string },
): AnsweredRow[] {
  const byId = new Map(products.map((product) => [product.id, product]));
  const byListing = new Map(listings.map(({ key, productId }) => [key, byId.get(productId)]));
  const [inFile, inCatalog] = [new Set(rows.map(productKey)), new Set(products.map(productKey))];
  const listed = new Set(byListing.values());
  const unlistedKeys = new Set(products.filter((product) => !listed.has(product)).map(productKey));
  return rows.map((unlisted) => {
    if (unlisted.listed.id) return unlisted;
    const row = { ...unlisted, listedAs: listingKey(list, unlisted) };
    const product = byListing.get(row.listedAs);
    const { productId } = row.answer;
    if (!product || (productId && productId !== product.id)) return row;
    const { id, name, family } = product;
    if (productKey(product) === productKey(row)) return productId === null ? row : { ...row, id };
    // Its new name is another row's, or its old one another product's: today's names then decide.
    if (inFile.has(productKey(product)) || (row.family && inCatalog.has(productKey(row)))) return row;
    const isPlain =
      productId === undefined && keepsWords(name, row.name) && !unlistedKeys.has(productKey(row));
    return isPlain || productId
      ? { ...row, id, name, family, details: { ...row.details, family } }
      : { ...row, renamed: product };
  });
}

/** A product given twice counts once if its rows agree, or if only one is on sale. Otherwise none is believed. */
export function settleRepeats(rows: AnsweredRow[]): { repeats: Set<AnsweredRow>; clashes: Set<AnsweredRow> } {
  const [repeats, clashes] = [new Set<AnsweredRow>(), new Set<AnsweredRow>()];
  const centsIn = ({ answer, terms, pricingMode }: AnsweredRow): number | undefined =>
    answer.price?.cents ?? (terms && centsOf(terms.prices[pricingMode ?? 'unit'].micros));
  for (const group of groupsOf(rows, productKey).values()) {
    const onSale = group.filter(({ details }) => details.visible !== false);
    const believed = onSale.length > 0 ? onSale : group;
    const agreeOn = (valueOf: (row: AnsweredRow) => unknown): boolean =>
      new Set(believed.map(valueOf).filter(Boolean)).size <= 1;
    const agrees =
      agreeOn(centsIn) && agreeOn((row) => row.pricingMode) && agreeOn((row) => row.details.vatRate);
    const kept = believed.find((row) => row.pricingMode) ?? believed[0];
    for (const row of group) {
      if (!agrees) clashes.add(row);
      else if (row !== kept) repeats.add(row);
    }
  }
  return { repeats, clashes };
}
