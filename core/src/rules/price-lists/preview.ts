// What importing would do: the listed rows, with the butcher's answers, held against the catalog.
import type { Box, Product } from '../../contract/catalog.ts';
import { Price } from '../../contract/fields.ts';
import type { Answers, FileLine, KnownList, RowAnswer } from '../../contract/price-lists.ts';
import { groupsOf } from '../groups.ts';
import { nameKey, productKey } from '../item-names.ts';
import { offerOfProduct } from '../offers.ts';
import { isSteepMove } from '../price-moves.ts';
import { rateOf } from './alcohol.ts';
import { centsOf } from './amounts.ts';
import { answered, asBox, problemIn, recognised, settleRepeats, type AnsweredRow } from './answered-rows.ts';
import { itemOfBox, type ListedItem } from './box-rows.ts';
import { checked } from './cells.ts';
import { matchProducts } from './imported-products.ts';
import { missingColumn, type ListedSheet } from './listed-rows.ts';
import type { Terms } from './row-terms.ts';
import { MODES, type Mode } from './units.ts';

/** Each row has its own answer to these. */
export const ROW_QUESTIONS = ['unread_cell', 'same_product', 'pricing_mode', 'price_move'] as const;
export type RowQuestion = (typeof ROW_QUESTIONS)[number];

/** In the order in which they are best answered. */
const QUESTIONS = [
  'name_column',
  'price_column',
  'same_list',
  'other_column',
  'vat_code',
  'vat',
  ...ROW_QUESTIONS,
] as const;
export type OpenQuestion = (typeof QUESTIONS)[number];

export const VAT_QUESTIONS: readonly OpenQuestion[] = ['vat_code', 'vat'];

export interface PreviewRow extends AnsweredRow {
  /** Null while a question that it depends on is open. */
  priceCents: number | null;
  /** The file's price under each answer to "kilo or piece", once nothing else is in doubt. */
  centsByMode: Record<Mode, number> | undefined;
  /** The words that put its price before VAT. */
  beforeVat: string | undefined;
  /** The product that it updates, or else those that have or had its name. */
  existing: ListedItem | undefined;
  namesakes: Product[];
  questions: OpenQuestion[];
}

export interface SkippedLine extends FileLine {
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

function againstCatalog(
  row: AnsweredRow,
  existing: ListedItem | undefined,
  namesakes: Product[],
): PreviewRow {
  const { listed, answer, terms, pricingMode } = row;
  const details = { ...row.details, vatRate: rateOf(row, existing) };
  const prices =
    terms && !answer.price ? (pricingMode ? [pricingMode] : MODES).map((mode) => terms.prices[mode]) : [];
  const beforeVat = prices.find((price) => price.beforeVat)?.beforeVat;
  const addedRate =
    typeof listed.vat === 'number' ? (details.vatRate ?? existing?.vatRate ?? listed.vat) : undefined;
  const centsFor = ({ micros, beforeVat: isBefore }: Terms['prices'][Mode]): number =>
    centsOf(micros, isBefore ? addedRate : 0);
  const openMarks = listed.marks.filter(({ isOffSale }) => isOffSale === undefined);
  const asks: Partial<Record<OpenQuestion, unknown>> = {
    other_column: openMarks.length > 0,
    vat_code: listed.vatCode && !details.vatRate,
    vat: beforeVat && !listed.vat,
    same_product: namesakes.length > 0 && answer.productId !== null,
    pricing_mode: !pricingMode,
    unread_cell: row.unread.length > 0 && !answer.skipsUnreadCells,
  };
  const isInDoubt = [openMarks.some(({ isNumber }) => isNumber), asks.vat, beforeVat && asks.vat_code].some(
    Boolean,
  );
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
    details: { ...details, vatRate: details.vatRate ?? (beforeVat && !isInDoubt ? addedRate : undefined) },
  };
  asks.price_move = queriesMove(priced);
  const tooDear = problemIn(checked(Price, 'price', prices[0]?.cell ?? '', priced.priceCents ?? 1));
  return {
    ...priced,
    problem: row.problem ?? tooDear,
    questions: QUESTIONS.filter((question) => asks[question]),
  };
}

/** Holds rows against the products, or against the boxes. It leaves out those that only repeat another. */
function againstItems(
  all: AnsweredRow[],
  items: readonly ListedItem[],
  boxes: readonly Box[] = [],
): PreviewRow[] {
  const readable = all.filter(({ answer, problem }) => !answer.isLeftOut && !problem);
  const { repeats, clashes } = settleRepeats(readable);
  const believed = readable.filter((row) => !repeats.has(row) && !clashes.has(row));
  const found = matchProducts(believed, items);
  // A name alone may be the pork's shoulder where the catalog has the veal's.
  const matches = new Map([...found].filter(([row]) => row.id ?? row.family ?? row.box));
  const matched = new Set(matches.values());
  const unmatched = items.filter((item) => !matched.has(item));
  const untouched = groupsOf(unmatched, ({ name }) => nameKey(name));
  const listedKeys = new Set(all.map(productKey));
  const boxNames = new Set(boxes.map(({ name }) => nameKey(name)));

  return all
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
      const namesakes = new Set(
        sameName.filter((other) => other === found.get(row) || !listedKeys.has(productKey(other))),
      );
      if (row.renamed && !matched.has(row.renamed)) namesakes.add(row.renamed);
      return againstCatalog({ ...row, problem }, existing, existing ? [] : [...namesakes]);
    });
}

export interface Catalog {
  products: readonly Product[];
  boxes: readonly Box[];
}

/** Every line of the sheets is a row, a problem, left out or skipped. `list` is null until the butcher has said which it is. */
export function previewOf(
  sheets: readonly ListedSheet[],
  answers: readonly RowAnswer[],
  { products, boxes }: Catalog,
  { list, listings = [] }: { list?: KnownList | null; listings?: Answers['listings'] } = {},
): Preview {
  const answersByKey = new Map(answers.map((answer) => [answer.key, answer]));
  const knownNames = new Set(products.map(({ name }) => nameKey(name)));
  const all = sheets.flatMap(({ rows, columns }) =>
    rows
      .map((listed) => answered(listed, knownNames, answersByKey.get(listed.key)))
      .map((row) => asBox(row, columns, boxes) ?? row),
  );
  const ofProducts = all.filter(({ box }) => box === undefined);
  const ofBoxes = all.filter(({ box }) => box !== undefined);
  const previewed = [
    ...againstItems(recognised(ofProducts, products, { list: list?.key ?? '', listings }), products, boxes),
    ...againstItems(ofBoxes, boxes.map(itemOfBox)),
  ];

  const wanted = previewed.filter(({ answer }) => !answer.isLeftOut);
  const rows = wanted.filter(({ problem }) => !problem);
  const shown = new Set(previewed.map(({ listed }) => listed));
  const open = new Set([
    list === null && 'same_list',
    ...sheets.map(({ isLeftOut, columns }) => (isLeftOut ? undefined : missingColumn(columns))),
    ...rows.flatMap(({ questions }) => questions),
  ]);
  return {
    questions: QUESTIONS.filter((question) => open.has(question)),
    rows,
    problems: wanted.filter(({ problem }) => problem),
    leftOut: previewed.filter(({ answer }) => answer.isLeftOut),
    skipped: sheets.flatMap(({ table: { sheet }, skipped, rows: listed }) =>
      [...skipped, ...listed.filter((row) => !shown.has(row))]
        .map(({ row, cells }) => ({ row, cells, sheet }))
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

/** A group's unit is not for a bottle, nor for a row whose own prices lean one way or contradict each other. */
export const mayFollowGroup = ({ pricingMode, terms, details }: PreviewRow): boolean =>
  !pricingMode && !details.alcohol && (terms?.doubt ? terms.leaning !== 'neither' : !terms?.leaning);

/** The new products that get their rate neither from the file nor by being alcohol. */
export const rowsWithAssumedVat = ({ rows }: Preview): PreviewRow[] =>
  rows.filter(({ existing, listed, details }) => !existing && !listed.details.vatRate && !details.alcohol);
