// What a row's price is for. Every cell is heard, and the unit is settled only if one states it and none disagrees.
import { CATALOG_LIMITS } from '../catalog-limits.ts';
import { LIMITS } from '../limits.ts';
import { amountIn, numbersIn, pricesIn, weightsIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { isWeighedFood } from './foods.ts';
import { familyIn, type ProductLine } from './product-lines.ts';
import { centsOf, type Layout, type ListedPrice, type RowPrices } from './row-prices.ts';
import {
  clueInText,
  clueInUnit,
  isApproximate,
  modeOf,
  namesPack,
  withoutTerms,
  type Clue,
  type Mode,
} from './units.ts';
import { mentionsPrice } from './words.ts';

/** How far a piece's price may be from its weight at the price of a kilo, since shops round it. */
const ROUNDING = 0.04;

/** Little but bones costs less than this for a kilo, where many a pot or a slice does. */
const CHEAP_KILO_CENTS = 800;

export interface Terms {
  /** Undefined where the butcher must say. */
  mode: Mode | undefined;
  /** The price under each answer. */
  prices: Record<Mode, ListedPrice>;
  /** The cell that raised the doubt, if it was not silence. */
  doubt?: string | undefined;
  /** What the row's words, or its heading's, point to. An answer for many rows at once never overrules it. */
  leaning?: Mode | undefined;
  /** The price is for something else, such as 100 g, so only an answer for this very row will do. */
  isOtherQuantity?: boolean;
  pieceGrams?: number | undefined;
}

const modeOfPrice = ({ ownUnit, columnUnit }: ListedPrice): Mode | undefined =>
  (ownUnit ?? columnUnit)?.states;

/** A sentence settles a unit only if it says nothing else: "Tous nos prix sont au kilo". */
export function clueInSentence(cell: string): Clue | undefined {
  const clue = clueInText(cell);
  if (!clue || clue.suggests) return undefined;
  return modeOf(cell) || (clue.otherQuantity && mentionsPrice(cell)) ? clue : { cell, suggests: clue.states };
}

const clueInHeading = (text: string): Clue | undefined =>
  (modeOf(text) && clueInUnit(text)) ?? (familyIn(text) ? clueInText(text) : clueInSentence(text));

/** A description or a remark settles nothing. A few words are heard as a name is, and more as a sentence. */
function clueInAside(cell: string): Clue | undefined {
  const clue = cell.split(' ').length > 4 ? clueInSentence(cell) : clueInText(cell);
  return clue?.states ? { cell, suggests: clue.states } : clue;
}

/** In "Colis; 5; kg; 60 €", the kilo is the unit of the quantity and not of the price. */
function clueInUnitColumn({ cells }: ProductLine, { columns, titles }: Layout): Clue | undefined {
  const [unit, quantity] = [cellAt(cells, columns.unit), cellAt(cells, columns.quantity)];
  const [count = 1] = numbersIn(quantity);
  if (count === 1) return clueInUnit(unit) ?? clueInUnit(quantity.replace(/.*\d.*/, ''));
  return { cell: `${cellAt(titles, columns.quantity)} ${quantity} ${unit}`.trim(), suggests: 'unit' };
}

/** A row that states its own unit is an exception to its heading, and either is one to a note on the whole list. */
function cluesAround(line: ProductLine, { columns, notes }: Layout, price: ListedPrice, own: Clue[]): Clue[] {
  const clues = price.columnUnit && !price.ownUnit?.states ? [price.columnUnit] : [];
  if (own.some(({ states }) => states)) return clues;
  const [name, headings] = [cellAt(line.cells, columns.name), [...line.headings, line.family]];
  clues.push(...headings.flatMap((text) => clueInHeading(text) ?? []));
  const isStated = clues.some(({ states }) => states);
  clues.push(...notes.units.filter(({ suggests }) => suggests ?? !isStated));
  if (!clues.some(({ states }) => states === 'weight')) return clues;
  // A kilo that the row only inherits is believed if every word is understood, and if the price could be a kilo's.
  const isPlain = isWeighedFood(withoutTerms(name)) && centsOf(price.micros) >= CHEAP_KILO_CENTS;
  const cell = isPlain ? headings.find((text) => /[([,:/\d]| [-–—] /.test(familyIn(text))) : name;
  return cell ? [...clues, { cell }] : clues;
}

function termsFromClues(own: Clue[], around: Clue[], prices: Terms['prices']): Terms {
  const clues = [...own, ...around];
  const other = clues.find((clue) => clue.otherQuantity);
  if (other) {
    const grams = Math.max(other.otherQuantity?.grams ?? 1000, 1);
    const weight = { ...prices.weight, micros: Math.round((prices.weight.micros * 1000) / grams) };
    return { mode: undefined, prices: { ...prices, weight }, doubt: other.cell, isOtherQuantity: true };
  }
  const stated = clues.find((clue) => clue.states)?.states;
  const objection = clues.find((clue) => !stated || (clue.states ?? clue.suggests) !== stated);
  if (!objection) return { mode: stated, prices };
  const [leaning, otherLeaning] = new Set(own.flatMap((clue) => clue.states ?? clue.suggests ?? []));
  const doubt = (around.includes(objection) && objection.states ? own[0] : undefined) ?? objection;
  const pointedTo = otherLeaning ? 'unit' : (leaning ?? around.find((clue) => clue.suggests)?.suggests);
  return { mode: undefined, prices, doubt: doubt.cell, leaning: pointedTo ?? stated };
}

/** The weight that the cells give, if it is about the implied one: in figures, as a range, or as "2 x 150 g". */
function weightThatFits(cells: string[], implied: number): number | undefined {
  const counts = [
    1,
    ...cells.flatMap(numbersIn).filter((count) => Number.isInteger(count) && count <= LIMITS.pieces),
  ];
  return cells
    .map((cell) => weightsIn(cell.replace(/^\d{2,}$/, '$& g').replace(/^[\d.,]+$/, '$& kg')))
    .flatMap(([from = 0, to = from]) =>
      counts.map((count) => Math.min(Math.max(implied, count * from), count * to)),
    )
    .find((grams) => Math.abs(grams - implied) <= ROUNDING * grams);
}

/** "Pavé ±150 g; 42 €/kg; 6,30 €" is sold by the piece and priced by weight. A jar gives its price per kilo by law. */
function termsOfPiece(cells: string[], unit: string, prices: Terms['prices']): Terms {
  const fitting = weightThatFits(cells, Math.round((1000 * prices.unit.micros) / prices.weight.micros));
  const grams = fitting ?? cells.flatMap(weightsIn)[0] ?? 0;
  const pieceGrams = grams >= CATALOG_LIMITS.minPieceGrams && grams <= LIMITS.grams ? grams : undefined;
  const mayBeFixed = (modeOf(unit) === 'unit' || cells.some(namesPack)) && !cells.some(isApproximate);
  if (fitting && pieceGrams && !mayBeFixed) return { mode: 'weight', prices, pieceGrams };
  if (prices.weight.role !== prices.unit.role)
    return { mode: undefined, prices, pieceGrams, leaning: modeOf(unit) };
  const leaning = mayBeFixed && fitting ? undefined : 'weight';
  return { mode: undefined, prices, pieceGrams, doubt: prices.weight.cell, leaning };
}

export function termsOf(line: ProductLine, layout: Layout, { listed }: RowPrices): Terms {
  const { columns, loose } = layout;
  const at = (column: number | undefined): string => cellAt(line.cells, column);
  const [first] = listed;
  // In the catalog's own export, a name or a description is only text.
  if (at(columns.id) && modeOf(at(columns.unit)) && !first.ownUnit)
    return { mode: modeOf(at(columns.unit)), prices: { weight: first, unit: first } };

  // A cell that is only an amount is a matter for its whole column.
  const asides = [columns.description, ...loose.map(({ column }) => column)]
    .map(at)
    .filter((cell) => clueInUnit(amountIn(cell)?.suffix ?? cell));
  const texts = [at(columns.name), ...asides];
  const mentioned = texts.flatMap((cell) => pricesIn(cell).map((price) => ({ ...price, cell })));
  const ofKilo = mentioned.find(({ isPerKilo }) => isPerKilo);
  const kilo = listed.find((price) => modeOfPrice(price) === 'weight') ?? (ofKilo && { ...first, ...ofKilo });
  const piece =
    listed.find((price) => modeOfPrice(price) === 'unit') ?? listed.find((price) => !modeOfPrice(price));
  const prices = { weight: kilo ?? first, unit: piece ?? first };
  const isTaken = (micros: number): boolean =>
    [kilo, piece].some((price) => price && centsOf(price.micros) === centsOf(micros));
  const third = [...listed, ...mentioned].find(({ micros }) => !isTaken(micros));
  if (third) return { mode: undefined, prices, doubt: third.cell };
  const weighsAKilo = texts.flatMap(weightsIn).includes(1000);
  if (kilo && piece && (weighsAKilo || centsOf(kilo.micros) !== centsOf(piece.micros)))
    return termsOfPiece([...texts, at(columns.quantity), at(columns.pieceGrams)], at(columns.unit), prices);

  const price = listed.find(modeOfPrice) ?? first;
  const own = [
    ofKilo && { cell: ofKilo.cell, states: 'weight' as const },
    clueInUnitColumn(line, layout),
    price.ownUnit,
    clueInText(at(columns.name)),
    ...asides.map(clueInAside),
  ].filter((clue) => clue !== undefined);
  return termsFromClues(own, cluesAround(line, layout, price, own), prices);
}
