// What a row's price is for. Every cell is heard, and the unit is settled only if one states it and none disagrees.
import * as v from 'valibot';
import { PieceGrams } from '../../contract/catalog-fields.ts';
import { amountIn, centsOf, pricesIn, weightsIn } from './amounts.ts';
import { cellAt, isBlank } from './cells.ts';
import { gramsIn } from './details.ts';
import type { ListedPrice, ListedPrices } from './row-prices.ts';
import type { RowText } from './row-text.ts';
import { namesSize, namesWeight } from './titles.ts';
import {
  clueIn,
  clueInRemark,
  clueInUnit,
  hintAtPiece,
  isApproximate,
  isUnclear,
  modeOf,
  MODES,
  namesPack,
  statedBy,
  type Clue,
  type Mode,
} from './units.ts';

/** How far a piece's price may be from its weight at the price of a kilo, since shops round it. */
const ROUNDING = 0.04;

/** Little but bones costs less than this for a kilo, where many a pot or a slice does. */
const CHEAP_KILO_CENTS = 500;

export interface Terms {
  /** Undefined where the butcher must say. */
  mode?: Mode | undefined;
  /** The price under each answer. */
  prices: Record<Mode, ListedPrice>;
  /** The cell that raised the doubt, if it was not silence. */
  doubt?: string | undefined;
  /** What the nearest clue points to. An answer for many rows at once never overrules it. */
  leaning?: Mode | 'neither' | undefined;
  /** The price is for something else, such as 100 g. Without a leaning, only an answer for this very row will do. */
  otherQuantity?: string | undefined;
  pieceGrams?: number | undefined;
}

/** The price of a dozen says nothing of a kilo's. */
export const possibleModes = (terms: Terms | undefined): readonly Mode[] =>
  terms?.otherQuantity && weightsIn(terms.otherQuantity).length === 0 ? ['unit'] : MODES;

/** The doubt that a quantity other than one raises. In "Colis; 5; kg; 60 €" the price is for all five. */
function clueInPack({ at, titles, sheet, marks }: RowText, price: ListedPrice): Clue | undefined {
  const [unit, quantity, title] = [at('unit'), at('quantity'), cellAt(titles, sheet.columns.quantity)];
  const hint = hintAtPiece(`${title} ${quantity}`);
  if (modeOf(unit) === 'unit') {
    const isCount = /^\d+$/.test(quantity) && !namesSize(title) && !price.unit;
    return isCount ? { ...hint, otherQuantity: `lot de ${quantity}` } : undefined;
  }
  // A parcel's weight that has a column for its own unit says nothing against the unit of sale.
  if (unit && namesWeight(title) && marks.some(({ cell }) => /^k?g$/i.test(cell))) return undefined;
  const pack = `${quantity} ${unit}`.trim();
  const isPricedWhole = /^[\d.,]+ ?\p{L}+$/u.test(pack) && !namesWeight(title) && !price.unit;
  return isPricedWhole ? { ...hint, cell: `${title} ${pack}`, otherQuantity: pack } : hint;
}

function clueInColumns(row: RowText, price: ListedPrice): Clue | undefined {
  const besidesOne = row.at('quantity').replace(/^1(?:[.,]0+)? ?(?:k\w+)?/i, '');
  const cell = row.at('unit') || (besidesOne && row.at('quantity'));
  const pack = /\d/.test(besidesOne) ? clueInPack(row, price) : undefined;
  return pack ?? (isBlank(cell) ? undefined : (clueInUnit(cell) ?? { cell }));
}

/** Of the units that a row inherits, the nearest counts, and no note is nearer than another. Any doubt is heard. */
function inherited({ family, headings, remarks, notes }: RowText, price: ListedPrice): (Clue | undefined)[] {
  const hints = remarks.map(clueInRemark).map((clue) => clue && { ...clue, isHint: true });
  const above = [...[family, ...headings].map(clueIn), ...hints, price.unit];
  const nearest = above.find(statedBy);
  return [...above, ...notes.units].filter((clue) => !nearest || clue === nearest || !statedBy(clue));
}

/** A unit that the row only inherits is doubted by any unclear words, and a kilo by a very low price. */
function doubtOnInherited({ at, headings }: RowText, price: ListedPrice, mode: Mode): string | undefined {
  const isCheap = mode === 'weight' && centsOf(price.micros) < CHEAP_KILO_CENTS;
  return isCheap ? at('name') : [at('name'), ...headings, price.title].find(isUnclear);
}

/** A row that states its own unit is an exception to all but the title of its column. */
function termsOfOnePrice(row: RowText, asides: string[], price: ListedPrice): Terms {
  const own = [clueIn(row.at('name')), clueInColumns(row, price)];
  const inherits = !own.some(statedBy) && price.unit?.cell !== price.cell;
  const clues = [
    ...own,
    ...asides.map(clueInRemark),
    ...(inherits ? inherited(row, price) : []),
    price.unit,
  ].filter((clue) => clue !== undefined);

  const other = clues.find((clue) => clue.otherQuantity);
  const [grams = 1000] = weightsIn(other?.otherQuantity ?? '').filter(Boolean);
  const prices = { weight: { ...price, micros: Math.round((price.micros * 1000) / grams) }, unit: price };
  if (other) return { prices, doubt: other.cell, leaning: other.mode, otherQuantity: other.otherQuantity };

  const mode = clues.find(statedBy)?.mode;
  const objection = clues.find((clue) => !mode || clue.mode !== mode);
  const doubt = objection?.cell ?? (inherits && mode ? doubtOnInherited(row, price, mode) : undefined);
  const leaning = clues.find((clue) => clue.mode && !row.notes.units.includes(clue))?.mode ?? mode;
  return doubt === undefined ? { mode, prices } : { prices, doubt, leaning };
}

/** "Pavé ±150 g; 42 €/kg; 6,30 €" is sold by the piece and priced by weight. A jar gives its price per kilo by law. */
function termsOfTwoPrices({ at }: RowText, texts: string[], prices: Terms['prices']): Terms {
  const inColumns = [at('quantity'), at('pieceGrams')].flatMap((cell) => gramsIn(cell, '') ?? []);
  const implied = (1000 * prices.unit.micros) / prices.weight.micros;
  const weights = [...texts.flatMap(weightsIn), ...inColumns];
  const pieceGrams = weights.find(
    (grams) => v.is(PieceGrams, grams) && Math.abs(grams - implied) <= ROUNDING * grams,
  );
  if (weights.length > 0 && !pieceGrams) return { prices, leaning: 'neither' };
  const isPacked = (modeOf(at('unit')) === 'unit' && !at('pieceGrams')) || texts.some(namesPack);
  const leaning = isPacked && !texts.some(isApproximate) ? 'unit' : 'weight';
  return { mode: pieceGrams && leaning === 'weight' ? leaning : undefined, prices, pieceGrams, leaning };
}

export function termsOf(row: RowText, listed: ListedPrices): Terms {
  const { at, marks } = row;
  const [first] = listed;
  // In the catalog's own export, a name or a description is only text.
  if (at('id') && !first.unit) return { mode: modeOf(at('unit')), prices: { weight: first, unit: first } };

  // A bare amount, or the "kg" of a parcel's weight, is a matter for its whole column.
  const asides = [at('description'), ...marks.map(({ cell }) => cell)].filter(
    (cell) => clueInUnit(amountIn(cell)?.suffix ?? cell) && cell.toLowerCase() !== 'kg',
  );
  const texts = [at('name'), ...asides];
  const mentioned = texts.flatMap((cell) =>
    pricesIn(cell).map(({ micros, mode }) => ({ ...first, cell, micros, unit: { cell, mode } })),
  );
  const all = [...listed, ...mentioned];
  const weight = all.find(({ unit }) => statedBy(unit) === 'weight') ?? first;
  const unit = listed.find((price) => statedBy(price.unit) !== 'weight') ?? first;
  const third = all.find((price) =>
    [weight, unit].every(({ micros }) => centsOf(micros) !== centsOf(price.micros)),
  );
  if (third) return { prices: { weight, unit }, doubt: third.cell, leaning: 'neither' };
  return weight === unit
    ? termsOfOnePrice(row, asides, first)
    : termsOfTwoPrices(row, texts, { weight, unit });
}
