// What a row's price is for. Every cell is heard, and the unit is settled only if one states it and none disagrees.
import { CATALOG_LIMITS } from '../catalog-limits.ts';
import { LIMITS } from '../limits.ts';
import { amountIn, numberOf, pricesIn, weightsIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { gramsIn } from './details.ts';
import { namesWeighedFood } from './foods.ts';
import { familyIn } from './product-lines.ts';
import { centsOf, type ListedPrice, type ListedPrices, type RowText } from './row-prices.ts';
import {
  clueIn,
  clueInUnit,
  isApproximate,
  modeOf,
  namesPack,
  statedBy,
  unitIn,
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
  /** What the nearest clue points to. An answer for many rows at once never overrules it. */
  leaning?: Mode | undefined;
  /** The price is for something else, such as 100 g, so only an answer for this very row will do. */
  isOtherQuantity?: boolean;
  pieceGrams?: number | undefined;
}

/** A remark settles a unit only if it says nothing else: "Tous nos prix sont au kilo". */
export function clueInRemark(cell: string): Clue | undefined {
  const clue = unitIn(cell);
  if (modeOf(cell)) return clueInUnit(cell);
  return clue?.otherQuantity && mentionsPrice(cell) ? clue : clue && { cell, mode: clue.mode, isHint: true };
}

/** What the row's own cells say. A description or a mark never settles a unit. */
function ownClues({ cells, columns, titles }: RowText, asides: string[]): (Clue | undefined)[] {
  const [unit, quantity] = [cellAt(cells, columns.unit), cellAt(cells, columns.quantity)];
  const hints = asides.flatMap(
    (cell) => (cell.split(' ').length > 4 ? clueInRemark(cell) : clueIn(cell)) ?? [],
  );
  // In "Colis; 5; kg; 60 €", the kilo is the unit of the quantity and not of the price.
  const ofUnit: Clue | undefined =
    /\d/.test(quantity) && numberOf(quantity) !== 1
      ? { cell: `${cellAt(titles, columns.quantity)} ${quantity} ${unit}`.trim(), mode: 'unit', isHint: true }
      : clueInUnit(unit || quantity.replace(/.*\d.*/, ''));
  return [clueIn(cellAt(cells, columns.name)), ...hints.map((clue) => ({ ...clue, isHint: true })), ofUnit];
}

/** What is in brackets, after a comma or in figures may say what is sold, whatever its words. */
const setsWordsApart = (text: string): boolean => /[([,:/]|\d(?![\d ]*%)| [-–—] /.test(text);

/** A kilo that the row only inherits is doubted by words set apart, a low price, or a name that may be no food. */
function doubtOnKilo(
  { cells, columns, headings, family }: RowText,
  { micros }: ListedPrice,
): string | undefined {
  const name = cellAt(cells, columns.name);
  const isVouchedFor = [...headings, family].some(unitIn) || namesWeighedFood(`${name} ${family}`);
  if (!isVouchedFor || centsOf(micros) < CHEAP_KILO_CENTS || setsWordsApart(name)) return name;
  return [...headings, family].find((text) => setsWordsApart(familyIn(text)));
}

/** A row that states its own unit is an exception to its heading, and either is one to a note on the whole list. */
function termsOfOnePrice(row: RowText, asides: string[], price: ListedPrice): Terms {
  const isInCell = price.unit?.cell === price.cell;
  const own = [...ownClues(row, asides), isInCell ? price.unit : undefined];
  const inherits = !own.some(statedBy);
  const headings = inherits ? [...row.headings, row.family] : [];
  const near = [
    ...own,
    ...headings.map((text) => (familyIn(text) ? clueIn(text) : clueInRemark(text))),
    price.unit,
  ];
  const notes = row.notes.units.filter((note) => (statedBy(note) ? !near.some(statedBy) : inherits));
  const clues = [...near, ...notes].filter((clue) => clue !== undefined);

  const other = clues.find((clue) => clue.otherQuantity);
  const micros = Math.round((price.micros * 1000) / Math.max(other?.otherQuantity?.grams ?? 1000, 1));
  const prices = { weight: { ...price, micros }, unit: price };
  if (other) return { mode: undefined, prices, doubt: other.cell, isOtherQuantity: true };

  const stated = clues.find(statedBy)?.mode;
  const objection = clues.find(({ mode }) => !stated || mode !== stated);
  const doubt = objection?.cell ?? (inherits && stated === 'weight' ? doubtOnKilo(row, price) : undefined);
  const leaning = near.find((clue) => clue?.mode)?.mode ?? stated;
  return doubt === undefined ? { mode: stated, prices } : { mode: undefined, prices, doubt, leaning };
}

/** "Pavé ±150 g; 42 €/kg; 6,30 €" is sold by the piece and priced by weight. A jar gives its price per kilo by law. */
function termsOfTwoPrices({ cells, columns }: RowText, texts: string[], prices: Terms['prices']): Terms {
  const inColumns = [columns.quantity, columns.pieceGrams].flatMap(
    (at) => gramsIn(cellAt(cells, at), '') ?? [],
  );
  const weights = [...texts.flatMap(weightsIn), ...inColumns].filter(
    (grams) => grams >= CATALOG_LIMITS.minPieceGrams && grams <= LIMITS.grams,
  );
  const implied = (1000 * prices.unit.micros) / prices.weight.micros;
  const pieceGrams = weights.find((grams) => Math.abs(grams - implied) <= ROUNDING * grams);
  const isPacked = modeOf(cellAt(cells, columns.unit)) === 'unit' || texts.some(namesPack);
  const leaning = isPacked && !texts.some(isApproximate) ? 'unit' : 'weight';
  return { mode: pieceGrams && leaning === 'weight' ? leaning : undefined, prices, pieceGrams, leaning };
}

export function termsOf(row: RowText, listed: ListedPrices): Terms {
  const { cells, columns, marks } = row;
  const [first] = listed;
  // In the catalog's own export, a name or a description is only text.
  if (cellAt(cells, columns.id) && !first.unit)
    return { mode: modeOf(cellAt(cells, columns.unit)), prices: { weight: first, unit: first } };

  // A bare amount, or the "kg" of a parcel's weight, is a matter for its whole column.
  const asides = [cellAt(cells, columns.description), ...marks.map(({ cell }) => cell)].filter(
    (cell) => clueInUnit(amountIn(cell)?.suffix ?? cell) && cell.toLowerCase() !== 'kg',
  );
  const texts = [cellAt(cells, columns.name), ...asides];
  const mentioned = texts.flatMap((cell) =>
    pricesIn(cell).map(({ micros, mode }) => ({ ...first, cell, micros, unit: { cell, mode } })),
  );
  const all = [...listed, ...mentioned];
  const weight = all.find(({ unit }) => statedBy(unit) === 'weight') ?? first;
  const unit = listed.find((price) => statedBy(price.unit) !== 'weight') ?? first;
  const third = all.find((price) =>
    [weight, unit].every(({ micros }) => centsOf(micros) !== centsOf(price.micros)),
  );
  if (third) return { mode: undefined, prices: { weight, unit }, doubt: third.cell };
  return weight === unit
    ? termsOfOnePrice(row, asides, first)
    : termsOfTwoPrices(row, texts, { weight, unit });
}
