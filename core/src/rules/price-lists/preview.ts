// What importing would do: the listed rows, with the butcher's answers, held against the catalog.
import type { Box, Product } from '../../contract/catalog.ts';
import { Name, Price } from '../../contract/fields.ts';
import type { RowAnswer } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey, productKey } from '../item-names.ts';
import { offerOfProduct } from '../offers.ts';
import { isSteepMove } from '../price-moves.ts';
import { ALCOHOL_VAT } from '../vat.ts';
import { checked, type CellProblem } from './cells.ts';
import type { Details } from './details.ts';
import { namesFood } from './foods.ts';
import { matchProducts } from './imported-products.ts';
import { missingColumn, type ListedRow, type ListedSheet } from './listed-rows.ts';
import type { OtherLine } from './product-lines.ts';
import { centsOf } from './row-prices.ts';
import type { Terms } from './row-terms.ts';
import { MODES, withoutTerms, type Mode } from './units.ts';
import { namesDrink } from './words.ts';

/** Each row has its own answer to these. */
export const ROW_QUESTIONS = [
  'same_product',
  'pricing_mode',
  'alcohol',
  'price_move',
  'unread_cell',
] as const;
export type RowQuestion = (typeof ROW_QUESTIONS)[number];

/** In the order in which they are best answered. */
const QUESTIONS = [
  'name_column',
  'price_column',
  'other_column',
  'vat_code',
  'vat',
  ...ROW_QUESTIONS,
] as const;
export type OpenQuestion = (typeof QUESTIONS)[number];

export const VAT_QUESTIONS: readonly OpenQuestion[] = ['vat_code', 'vat', 'alcohol'];

/** A row with its corrections. */
interface AnsweredRow {
  listed: ListedRow;
  answer: RowAnswer;
  id: string | undefined;
  name: string;
  family: string | null;
  /** Undefined where the file gives no price that can be read. */
  terms: Terms | undefined;
  pricingMode: Mode | null;
  details: Details;
  problem: CellProblem | undefined;
}

export interface PreviewRow extends AnsweredRow {
  /** Null while a question that it depends on is open. */
  priceCents: number | null;
  /** The file's price under each answer to "kilo or piece", once nothing else is in doubt. */
  centsByMode: Record<Mode, number> | undefined;
  /** The words that put its price before VAT. */
  beforeVat: string | undefined;
  /** The product that it updates, or else those of its name that it might be. */
  existing: Product | undefined;
  namesakes: Product[];
  questions: OpenQuestion[];
}

export interface SkippedLine extends OtherLine {
  sheet: string;
}

export interface Preview {
  /** Nothing may be saved until there are none. */
  questions: OpenQuestion[];
  rows: PreviewRow[];
  /** These are left out unless they are corrected. */
  problems: PreviewRow[];
  leftOut: PreviewRow[];
  /** Titles, headings, totals and repeats. */
  skipped: SkippedLine[];
}

const problemIn = (reading: object): CellProblem | undefined =>
  'problem' in reading ? (reading as CellProblem) : undefined;

function priceProblem({ terms }: ListedRow, answer: RowAnswer): CellProblem | undefined {
  if (answer.price) return undefined;
  if ('problem' in terms) return terms;
  if (terms.isOtherQuantity && !answer.pricingMode)
    return { column: 'unit', cell: terms.doubt ?? '', problem: 'other_quantity' };
  const { role, cell, micros } = terms.prices[answer.pricingMode ?? terms.mode ?? 'unit'];
  return problemIn(checked(Price, role, cell, centsOf(micros)));
}

/** "Foie gras (les 100 g)" would mislead beside the price of a kilo. A name that the catalog has must still find it. */
function nameOf({ name, terms }: ListedRow, { pricingMode }: RowAnswer, known: ReadonlySet<string>): string {
  const isConverted = !('problem' in terms) && terms.isOtherQuantity && pricingMode === 'weight';
  return isConverted && !known.has(nameKey(name)) ? withoutTerms(name) : name;
}

function answered(
  listed: ListedRow,
  knownNames: ReadonlySet<string>,
  given: RowAnswer = { key: listed.key },
): AnsweredRow {
  const isOutdated = given.price && given.price.replaces !== listed.priceKey;
  const answer = isOutdated ? { ...given, price: undefined, pricingMode: undefined } : given;
  const corrected = Object.entries<unknown>(answer.details ?? {}).filter(([, value]) => value !== undefined);
  const details: Details = { ...listed.details, ...Object.fromEntries(corrected) };
  const name = answer.name ?? nameOf(listed, answer, knownNames);
  const terms = 'problem' in listed.terms ? undefined : listed.terms;
  return {
    listed,
    answer,
    id: answer.productId ?? (listed.id.toLowerCase() || undefined),
    name,
    family: details.family ?? null,
    terms,
    pricingMode: answer.pricingMode ?? terms?.mode ?? null,
    details,
    problem: problemIn(checked(Name, 'name', name, name)) ?? priceProblem(listed, answer),
  };
}

/** A product given twice counts once if its rows agree, or if only one is on sale. Otherwise none is believed. */
function settleRepeats(rows: AnsweredRow[]): { repeats: Set<AnsweredRow>; clashes: Set<AnsweredRow> } {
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

/** What accepting a change of price is kept by, so that it stands for no other. */
export function moveKey(row: Pick<PreviewRow, 'existing' | 'pricingMode' | 'priceCents'>): string {
  const former = row.existing && offerOfProduct(row.existing);
  return [former?.pricingMode, former?.priceCents, row.pricingMode, row.priceCents].join('|');
}

/** Another unit, a steep move, or a price typed for an earlier file that the catalog no longer has. */
function queriesMove(row: Omit<PreviewRow, 'questions'>): boolean {
  const { existing, pricingMode, priceCents, answer } = row;
  if (!existing || !priceCents || answer.acceptedMove === moveKey(row)) return false;
  const former = offerOfProduct(existing).priceCents;
  return (
    existing.pricingMode !== pricingMode ||
    (answer.price ? former !== priceCents : isSteepMove(former, priceCents))
  );
}

export const isDrink = ({ name, family, listed }: AnsweredRow): boolean =>
  [name, family ?? '', listed.unit].some(namesDrink);

function againstCatalog(row: AnsweredRow, existing: Product | undefined, namesakes: Product[]): PreviewRow {
  const { listed, answer, terms, pricingMode } = row;
  const rateOfAlcohol = !existing && row.details.alcohol ? ALCOHOL_VAT : undefined;
  const details = { ...row.details, vatRate: row.details.vatRate ?? rateOfAlcohol };
  const prices =
    terms && !answer.price ? (pricingMode ? [pricingMode] : MODES).map((mode) => terms.prices[mode]) : [];
  const beforeVat = prices.find((price) => price.beforeVat)?.beforeVat;
  const addedRate =
    typeof listed.vat === 'number' ? (details.vatRate ?? existing?.vatRate ?? listed.vat) : undefined;
  const centsFor = ({ micros, beforeVat: isBefore }: Terms['prices'][Mode]): number =>
    centsOf(micros, isBefore ? addedRate : 0);
  const mayBeAlcohol = !existing && details.alcohol === undefined;
  const isNewDrink = mayBeAlcohol && isDrink(row);
  const isUnknownPiece = mayBeAlcohol && pricingMode === 'unit' && !namesFood(productKey(row));
  const openMarks = listed.marks.filter(({ isOffSale }) => isOffSale === undefined);
  const asks: Partial<Record<OpenQuestion, unknown>> = {
    other_column: openMarks.length > 0,
    vat_code: listed.vatCode && !details.vatRate,
    vat: beforeVat && !listed.vat,
    same_product: namesakes.length > 0 && answer.productId !== null,
    pricing_mode: !pricingMode,
    alcohol: (isNewDrink || isUnknownPiece) && !details.vatRate && !listed.vatCode,
    unread_cell: listed.unread.length > 0 && !answer.skipsUnreadCells,
  };
  const isInDoubt = [
    openMarks.some(({ isNumber }) => isNumber),
    asks.vat,
    beforeVat && asks.vat_code,
    beforeVat && asks.alcohol,
  ].some(Boolean);
  const centsByMode =
    terms && !isInDoubt
      ? { weight: centsFor(terms.prices.weight), unit: centsFor(terms.prices.unit) }
      : undefined;
  const listedCents = pricingMode && centsByMode ? centsByMode[pricingMode] : null;
  const priced = {
    ...row,
    priceCents: answer.price?.cents ?? listedCents,
    centsByMode,
    beforeVat,
    existing,
    namesakes,
    details: {
      ...details,
      vatRate: details.vatRate ?? (beforeVat && !isInDoubt ? addedRate : undefined),
      alcohol: isNewDrink && details.vatRate === ALCOHOL_VAT ? true : details.alcohol,
    },
  };
  asks.price_move = queriesMove(priced);
  const tooDear = problemIn(checked(Price, 'price', prices[0]?.cell ?? '', priced.priceCents ?? 1));
  return {
    ...priced,
    problem: row.problem ?? tooDear,
    questions: QUESTIONS.filter((question) => asks[question]),
  };
}

export interface Catalog {
  products: readonly Product[];
  boxes: readonly Pick<Box, 'name'>[];
}

/** Every line of the sheets is a row, a problem, left out or skipped. */
export function previewOf(
  sheets: readonly ListedSheet[],
  answers: readonly RowAnswer[],
  { products, boxes }: Catalog,
): Preview {
  const answersByKey = new Map(answers.map((answer) => [answer.key, answer]));
  const knownNames = new Set(products.map(({ name }) => nameKey(name)));
  const all = sheets.flatMap(({ rows }) =>
    rows.map((listed) => answered(listed, knownNames, answersByKey.get(listed.key))),
  );
  const readable = all.filter(({ answer, problem }) => !answer.isLeftOut && !problem);
  const { repeats, clashes } = settleRepeats(readable);
  const believed = readable.filter((row) => !repeats.has(row) && !clashes.has(row));
  const found = matchProducts(believed, products);
  // A file that is largely new may be the pork's list after the veal's, where the same name is another product.
  const isOtherList = found.size < products.length && 3 * found.size < 2 * believed.length;
  const matches = new Map([...found].filter(([row]) => row.id ?? !isOtherList));
  const matched = new Set(matches.values());
  const unmatched = products.filter((product) => !matched.has(product));
  const untouched = groupsOf(unmatched, ({ name }) => nameKey(name));
  const listedKeys = new Set(all.map(productKey));
  const boxNames = new Set(boxes.map(({ name }) => nameKey(name)));

  const previewed = all
    .filter((row) => !repeats.has(row))
    .map((row) => {
      const existing = matches.get(row);
      const sameName = untouched.get(nameKey(row.name)) ?? [];
      const isTaken = existing
        ? sameName.some((other) => productKey(other) === productKey(row))
        : found.has(row) && row.answer.productId === null;
      const conflicts = [
        clashes.has(row) && 'other_price',
        !existing && sameName.length === 0 && boxNames.has(nameKey(row.name)) && 'box_name',
        isTaken && 'taken_name',
      ] as const;
      const conflict = conflicts.find((each) => each !== false);
      const problem =
        row.problem ?? (conflict && { column: 'name' as const, cell: row.name, problem: conflict });
      const namesakes = existing
        ? []
        : sameName.filter((other) => other === found.get(row) || !listedKeys.has(productKey(other)));
      return againstCatalog({ ...row, problem }, existing, namesakes);
    });

  const wanted = previewed.filter(({ answer }) => !answer.isLeftOut);
  const rows = wanted.filter(({ problem }) => !problem);
  const repeated = new Set([...repeats].map(({ listed }) => listed));
  const open = new Set([
    ...sheets.map(({ isLeftOut, columns }) => (isLeftOut ? undefined : missingColumn(columns))),
    ...rows.flatMap(({ questions }) => questions),
  ]);
  return {
    questions: QUESTIONS.filter((question) => open.has(question)),
    rows,
    problems: wanted.filter(({ problem }) => problem),
    leftOut: previewed.filter(({ answer }) => answer.isLeftOut),
    skipped: sheets.flatMap(({ table: { sheet }, skipped, rows: listed }) =>
      [...skipped, ...listed.filter((row) => repeated.has(row)).map(({ row, cells }) => ({ row, cells }))]
        .map((line) => ({ ...line, sheet }))
        .sort((a, b) => a.row - b.row),
    ),
  };
}

/** The answers "by the kilo" or "by the piece" for all the rows that wait for one, and do not point the other way. */
export const modeAnswers = ({ rows }: Preview, modeFor: (row: PreviewRow) => Mode | undefined): RowAnswer[] =>
  rows.flatMap((row) => {
    const pricingMode = row.pricingMode ? undefined : modeFor(row);
    return pricingMode && (row.terms?.leaning ?? pricingMode) === pricingMode
      ? { key: row.listed.key, pricingMode, price: undefined }
      : [];
  });

export const alcoholAnswer = ({ answer }: PreviewRow, alcohol: boolean): Omit<RowAnswer, 'key'> => ({
  details: { ...answer.details, alcohol, vatRate: alcohol ? ALCOHOL_VAT : undefined },
});

/** The new products whose rate the file does not give, and that no open question will settle. */
export const rowsWithAssumedVat = ({ rows }: Preview): PreviewRow[] =>
  rows.filter(
    ({ existing, listed, questions }) =>
      !existing && !listed.details.vatRate && !questions.some((about) => VAT_QUESTIONS.includes(about)),
  );
