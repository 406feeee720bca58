// What a row's price is for. Every cell is heard, and the unit is settled only if one states it and none disagrees.
import { CATALOG_LIMITS } from '../catalog-limits.ts';
import { LIMITS } from '../limits.ts';
import { isSteepMove } from '../price-moves.ts';
import { amountIn, numbersIn, pricesIn, weightsIn } from './amounts.ts';
import { cellAt } from './cells.ts';
import { clueInStatement, isRemark } from './headings.ts';
import type { ProductLine } from './product-lines.ts';
import { centsOf, type Layout, type ListedPrice, type RowPrices } from './row-prices.ts';
import { namesWeight } from './titles.ts';
import {
  clueInText,
  clueInUnit,
  bracketsIn,
  isUnknownAside,
  isApproximate,
  modeOf,
  namesPack,
  type Clue,
  type Mode,
} from './units.ts';
import { isNamedLikeWine, mayBeAlcohol, saying } from './words.ts';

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
  /** What the row's own words point to. An answer for many rows at once never overrules it. */
  leaning?: Mode | undefined;
  /** The price is for something else, such as 100 g, so only an answer for this very row will do. */
  isOtherQuantity?: boolean;
  pieceGrams?: number | undefined;
  /** Two of its price columns give what looks like the price of one same thing. */
  hasRival?: boolean;
}

const modeOfPrice = ({ ownUnit, columnUnit }: ListedPrice): Mode | undefined =>
  (ownUnit ?? columnUnit)?.states;

/** The cells that may speak of the price in passing. */
const asidesOf = ({ cells }: ProductLine, { columns, looseColumns }: Layout): string[] =>
  [columns.description, ...looseColumns].map((column) => cellAt(cells, column)).filter(Boolean);

/** In "Colis; 5; kg; 60 €", the kilo is the unit of the quantity and not of the price. */
function clueInUnitColumn(
  { cells }: ProductLine,
  { columns, titles }: Layout,
  price: ListedPrice,
): Clue | undefined {
  const [unit, quantity] = [cellAt(cells, columns.unit), cellAt(cells, columns.quantity)];
  const clue = clueInUnit(unit);
  const [count = 1] = numbersIn(quantity);
  if (count === 1) return clue ?? (/\d/.test(quantity) ? undefined : clueInUnit(quantity));
  const isWeight =
    weightsIn(`${quantity} ${unit}`).length > 0 ||
    (namesWeight(cellAt(titles, columns.quantity)) && !/l\b/i.test(quantity));
  if (isWeight && modeOfPrice(price) === 'weight') return undefined;
  const sizesThePiece = clue?.states === 'unit' && (isWeight || /l\b/i.test(quantity));
  return sizesThePiece
    ? clue
    : { cell: `${cellAt(titles, columns.quantity)} ${quantity} ${unit}`.trim(), suggests: 'unit' };
}

const speaksOfSelling = saying(/\b(?:prix|tarif|vendue?s?|vente|price|sold)\b|^(?:\S+ ?){1,4}$/);

function clueInAside(cell: string): Clue | undefined {
  const states = modeOf(cell);
  // A bare "kg" in a column of its own is as likely the unit of a parcel's weight.
  if (states) return states === 'weight' && /^(?:1 ?)?\p{L}+$/u.test(cell) ? undefined : { cell, states };
  const clue = clueInText(cell);
  if (!clue || !speaksOfSelling(cell)) return undefined;
  return clue.states ? { cell, suggests: clue.states } : clue;
}

function clueInHeading(text: string): Clue | undefined {
  return isRemark(text) ? clueInStatement(text) : (clueInText(text) ?? (modeOf(text) && clueInUnit(text)));
}

/** From the row's own cells. */
function ownClues(line: ProductLine, layout: Layout, price: ListedPrice): Clue[] {
  const name = cellAt(line.cells, layout.columns.name);
  const family = cellAt(line.cells, layout.columns.family) || line.family;
  const drink: Clue | undefined = mayBeAlcohol(name, family) ? { cell: name, suggests: 'unit' } : undefined;
  return [
    clueInUnitColumn(line, layout, price),
    price.ownUnit,
    clueInText(name) ?? drink,
    ...asidesOf(line, layout).map(clueInAside),
  ].filter((clue) => clue !== undefined);
}

/** "Boudin (cercle)" and "Choucroute, cuvette" may name what is sold. So may "Rillettes godet", at a low price. */
function mayNameAUnit(name: string, { micros }: ListedPrice): boolean {
  const ending =
    centsOf(micros) < CHEAP_KILO_CENTS ? /(?:\p{L}{4}|[,:–—/-]) (\p{L}+)$/u : /(?:,| [:–—/-]) (\p{L}+)$/u;
  return (
    isNamedLikeWine(name) ||
    [...bracketsIn(name), ...(ending.exec(name)?.slice(1) ?? [])].some(isUnknownAside)
  );
}

/** A row that states its own unit is an exception to its heading, and either is one to a remark on the whole list. */
function cluesAround(line: ProductLine, layout: Layout, price: ListedPrice, own: Clue[]): Clue[] {
  const ofColumn = price.columnUnit && !price.ownUnit?.states ? [price.columnUnit] : [];
  if (own.some((clue) => clue.states)) return ofColumn;
  const headings = [...line.headings, cellAt(line.cells, layout.columns.family)];
  const clues = [...ofColumn, ...headings.flatMap((text) => clueInHeading(text) ?? [])];
  if (layout.unitRemark && !clues.some((clue) => clue.states)) clues.push(layout.unitRemark);
  const unknown = [
    ...[cellAt(line.cells, layout.columns.name)].filter((name) => mayNameAUnit(name, price)),
    ...headings.filter((text) => bracketsIn(text).some(isUnknownAside)),
  ];
  return clues.some((clue) => clue.states === 'weight')
    ? [...clues, ...unknown.map((cell) => ({ cell }))]
    : clues;
}

function termsFromClues(own: Clue[], around: Clue[], prices: Terms['prices']): Terms {
  const clues = [...own, ...around];
  const other = clues.find((clue) => clue.otherQuantity);
  if (other) {
    const micros = Math.round(
      (prices.weight.micros * 1000) / Math.max(other.otherQuantity?.grams ?? 1000, 1),
    );
    return {
      mode: undefined,
      prices: { ...prices, weight: { ...prices.weight, micros } },
      doubt: other.cell,
      isOtherQuantity: true,
    };
  }
  const stated = clues.find((clue) => clue.states)?.states;
  const objection = clues.find((clue) => !stated || (clue.states ?? clue.suggests) !== stated);
  if (!objection) return { mode: stated, prices };
  const [leaning, otherLeaning] = new Set(own.flatMap((clue) => clue.states ?? clue.suggests ?? []));
  const doubt = (around.includes(objection) && objection.states ? own[0] : undefined) ?? objection;
  return { mode: undefined, prices, doubt: doubt.cell, leaning: otherLeaning ? 'unit' : leaning };
}

/** The weight, among those that the row gives, at which a piece costs what the row says. */
function weightThatFits(impliedGrams: number, cells: string[]): number | undefined {
  const weights = cells.flatMap((cell) =>
    /^[\d.,]+$/.test(cell) ? numbersIn(cell).flatMap((each) => [each, each * 1000]) : weightsIn(cell),
  );
  const counts = [
    1,
    ...cells.flatMap(numbersIn).filter((count) => Number.isInteger(count) && count <= LIMITS.pieces),
  ];
  const fitting = [...new Set(counts)]
    .flatMap((count) => weights.map((grams) => count * grams))
    .find((grams) => Math.abs(grams - impliedGrams) <= ROUNDING * grams);
  const isInRange = cells
    .map(weightsIn)
    .some(([from = 0, to = 0]) => from < impliedGrams && impliedGrams < to);
  const isRound = weights.length === 0 && Math.round(impliedGrams) % 50 === 0;
  return fitting ?? (isInRange || isRound ? impliedGrams : undefined);
}

const asPieceWeight = (grams = 0): number | undefined =>
  grams >= CATALOG_LIMITS.minPieceGrams && grams <= LIMITS.grams ? Math.round(grams) : undefined;

/** "Pavé ±150 g; 42 €/kg; 6,30 €" is sold by the piece and priced by weight. A jar gives its price per kilo by law. */
function termsOfPiece(line: ProductLine, layout: Layout, prices: Terms['prices']): Terms {
  const { name, quantity, pieceGrams: typical, unit } = layout.columns;
  const cells = [
    ...[name, quantity, typical].map((column) => cellAt(line.cells, column)),
    ...asidesOf(line, layout).filter((cell) => /\p{L}/u.test(cell)),
  ];
  const unitCell = cellAt(line.cells, unit);
  const stated = modeOf(unitCell);
  const areInColumns = prices.weight.role !== prices.unit.role;
  const givesWeight = cells.some((cell) => /^[\d.,]+$/.test(cell) || weightsIn(cell).length > 0);
  const implied = (1000 * prices.unit.micros) / prices.weight.micros;
  const givesOnlyKiloPrice =
    !areInColumns && stated !== 'weight' && amountIn(prices.weight.cell) !== undefined;
  const pieceGrams =
    givesWeight || givesOnlyKiloPrice ? asPieceWeight(weightThatFits(implied, cells)) : undefined;
  const mayBeFixed =
    (stated === 'unit' || [unitCell, ...cells].some(namesPack)) &&
    !cells.some(isApproximate) &&
    !cellAt(line.cells, typical);
  if (pieceGrams && !mayBeFixed) return { mode: 'weight', prices, pieceGrams };
  if (!areInColumns) {
    const statedGrams = pieceGrams ?? asPieceWeight(cells.flatMap(weightsIn)[0]);
    return {
      mode: undefined,
      prices,
      pieceGrams: statedGrams,
      doubt: prices.weight.cell,
      leaning: mayBeFixed && pieceGrams ? undefined : 'weight',
    };
  }
  const isAlike = stated ? stated === 'weight' : !isSteepMove(prices.weight.micros, prices.unit.micros);
  return { mode: stated, prices, pieceGrams, hasRival: !pieceGrams && !modeOfPrice(prices.unit) && isAlike };
}

export function termsOf(line: ProductLine, layout: Layout, { listed }: RowPrices): Terms {
  const [first] = listed;
  // In the catalog's own export, a name or a description is only text.
  const exported = cellAt(line.cells, layout.columns.id)
    ? modeOf(cellAt(line.cells, layout.columns.unit))
    : undefined;
  if (exported && !first.ownUnit) return { mode: exported, prices: { weight: first, unit: first } };

  const isListed = (micros: number): boolean =>
    listed.some((price) => centsOf(price.micros) === centsOf(micros));
  const mentioned = [cellAt(line.cells, layout.columns.name), ...asidesOf(line, layout)].flatMap((cell) =>
    // A cell that is only an amount is a matter for its whole column.
    pricesIn(cell).flatMap((price) =>
      price.isPerKilo || clueInUnit(amountIn(cell)?.suffix ?? cell) ? { ...price, cell } : [],
    ),
  );
  const ofKilo = mentioned.find((price) => price.isPerKilo);
  const kilo = listed.find((price) => modeOfPrice(price) === 'weight') ?? (ofKilo && { ...first, ...ofKilo });
  const piece =
    listed.find((price) => modeOfPrice(price) === 'unit') ?? listed.find((price) => !modeOfPrice(price));
  const prices = { weight: kilo ?? first, unit: piece ?? first };
  if (kilo && piece && centsOf(kilo.micros) !== centsOf(piece.micros))
    return termsOfPiece(line, layout, prices);

  const price = listed.find(modeOfPrice) ?? first;
  const own = [
    ...mentioned.flatMap(({ cell, micros, isPerKilo }): Clue[] => {
      if (!isListed(micros)) return [{ cell }];
      return isPerKilo ? [{ cell, states: 'weight' }] : [];
    }),
    ...ownClues(line, layout, price),
  ];
  const terms = termsFromClues(own, cluesAround(line, layout, price, own), prices);
  const weighsAKilo =
    ofKilo && line.cells.some((cell) => isApproximate(cell) && weightsIn(cell).includes(1000));
  return {
    ...terms,
    pieceGrams: weighsAKilo ? 1000 : undefined,
    hasRival: listed.some(({ micros }) => centsOf(micros) !== centsOf(first.micros)),
  };
}
