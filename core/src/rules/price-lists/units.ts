// What a text says that a price is for. Titles, headings, names and remarks are all heard alike.
import type { Product } from '../../contract/catalog.ts';
import { fold } from '../search.ts';
import { weightsIn } from './amounts.ts';
import { mentionsPrice, MONTHS, saying } from './words.ts';

export type Mode = Product['pricingMode'];
export const MODES: readonly Mode[] = ['weight', 'unit'];

/** A clue that has only its cell was not understood, and puts any unit in doubt. */
export interface Clue {
  cell: string;
  mode?: Mode | undefined;
  /** Enough to doubt the other unit, and never enough to settle this one. */
  isHint?: boolean;
  /** "Les 100 g", "la douzaine": neither a kilo nor a piece. */
  otherQuantity?: string;
}

export const statedBy = (clue: Clue | undefined): Mode | undefined => (clue?.isHint ? undefined : clue?.mode);

export const hintAtPiece = (cell: string): Clue => ({ cell, mode: 'unit', isHint: true });

const KILO = 'kgs?|kilo|kilogram(?:me)?';
const PIECE = 'pi[eè]ce|pce|pc|unit[eé]|each';
const PACK =
  'barquette|bocal|bo[iî]te|bouteille|btle?|magnum|portion|part|pot(?!.au.feu)|sachet|verrine|ramequin|ballotin|lot|paquet|colis|carton|caisse(?:tte)?|coffret|panier|plateau|seau|pack|jar|box|bottle';

const UNITS: Record<Mode, RegExp> = {
  weight: new RegExp(`^(?:${KILO}|k|poids|pesee?|vrac|weight)s?$`),
  unit: new RegExp(`^(?:${PIECE}|${PACK}|u|un|unit?|ea|item|tranche)(?: ?s)?$`),
};

const FILLER = new RegExp(
  String.raw`\b(?:prix|px|prices?|tarifs?|vendue?s?|sold|vente|a|aux?|d[eu]|en|l(?= )|les?|la|par|per|pour|by|the|e|eur|euros?|ttc|t t c|ht|h t|tous|nos|sont|indiques|sauf (?:mention|indication)s? contraires?|all|our|are|${MONTHS}|20[2-9]\d)\b`,
  'g',
);

/** What is left once the words around a unit are gone: "kg" for "€ TTC le kg" and for "Tous nos prix sont au kg". */
const bareUnit = (text: string): string =>
  fold(text)
    .replace(FILLER, '')
    .trim()
    .replace(/^1 ?(?=[a-z])/, '');

/** For text that is a unit and nothing else. */
export const modeOf = (text: string): Mode | undefined =>
  MODES.find((mode) => UNITS[mode].test(bareUnit(text)));

/** For what must be a unit, such as its own cell or what follows an amount. */
export function clueInUnit(cell: string): Clue | undefined {
  const unit = bareUnit(cell);
  if (unit === '') return undefined;
  return /\d.|.\d|\b(?:g|gr|grammes?|grams?|livre|lbs?|douzaine|dz|dozen|paire|demi)\b/.test(unit)
    ? { cell, otherQuantity: cell.replace(/^[ €/]+/, '') }
    : { cell, mode: modeOf(unit) };
}

const PER = String.raw`(?:€ ?|(?<!\d))/ ?|(?<!\p{L})(?:[àa] )?(?:(?:aux?|du(?= k)|les?|la|par|per|pour|prix) |l['’ ])`;
/** "Pièce du boucher" is no unit, since a word follows. */
const LAST = String.raw`(?! (?!ttc|ht|o[ur] |sauf )\p{L})`;
const LED_UNIT = String.raw`(?:${PER})(?:${KILO}|poids|\d+ ?(?:kg|grs?|grammes|g)|(?:${PIECE}|${PACK})${LAST})`;
const BARE_UNIT = String.raw`(?<![\p{L}\d]|\d |demi.)(?:${KILO}|(?:${PIECE})${LAST})`;

/** A unit among other words: "vendu au kg", "la part", "/100 g". */
const UNIT_PHRASE = new RegExp(
  String.raw`(?:(?:prix|prices?|vendue?s?|vente|sold) )?(?:${LED_UNIT}|${BARE_UNIT})(?![\p{L}-])`,
  'giu',
);

export const withoutUnits = (text: string): string => text.replace(UNIT_PHRASE, '');

/** "RÔTISSERIE" for "— RÔTISSERIE (à la pièce, TTC) —", and nothing for "Au kilo". */
export const withoutTerms = (text: string): string =>
  withoutUnits(text)
    .replace(
      /(?:prix )?\b(?:ttc|ht)\b|\b(?:tva|vat) ?[\d.,]+ ?%|^(?:tarifs?|(?:famille|rayon|cat[ée]gorie) ?:) (?=\p{L})/giu,
      '',
    )
    .replace(/\((?:[^\p{L}\d)]|o[ur])*\)/gu, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d)%]+$/gu, '');

/** Nothing for a text that holds only terms: "Tous nos prix sont au kilo". */
export function familyIn(text: string): string {
  const rest = withoutTerms(text);
  return bareUnit(rest) ? rest : '';
}

/** A till's "unité" may be a kilo or a piece. */
const leavesAChoice = saying(/\b(?:ou|or|sauf(?! mention| indication)|u|un|(?<!\bl )unite?)\b/);

/** The unit that a text names. In "180 g la pièce", the piece may be that of the weight and not of the price. */
export function unitIn(cell: string): Clue | undefined {
  const [first, ...more] = (cell.match(UNIT_PHRASE) ?? []).map(clueInUnit);
  if (!first) return undefined;
  if (more.some((other) => other?.mode !== first.mode)) return { cell };
  const isOfWeight = first.mode === 'unit' && weightsIn(cell).length > 0;
  return { ...first, cell, isHint: isOfWeight || leavesAChoice(cell) };
}

export const isApproximate = (text: string): boolean =>
  /[±~≈]|\+ ?(?:\/|ou)? ?-|\b(?:env|environ|approx|about|moyen)\b|\d ?(?:k?g)? ?(?:[-–/à]|to) ?\d[\d.,]* ?k?g/i.test(
    text,
  );

export const namesPack = saying(new RegExp(String.raw`\b(?:${PACK})[sx]?\b`));

const COUNT =
  /\d ?(?:[cm]?l|x|pi[eè]ces?|pce?s?|tranches?|pers\w*)\b|(?:\bx ?|\dx|\bpar )\d|^\d+ \S+s\b|\b(?:\d\/\d|demie?|quart|paire|douzaine|litre)\b(?!.se[lc])|[¼½]/i;

/** Whatever its noun, "Huîtres la bourriche" says what is sold. After a preposition, as in "Jambon à l’os", it does not. */
const BARE_ARTICLE =
  /(?<!(?:^| )(?:[àa]|de|dans|sur|sous|avec|sans|pour|selon|et|ou))[ (](?:l[ae] |les |l['’]|par |per )/i;

/** For a name or a heading: the unit that it names, or else a hint from a count, an exact weight or a pack. */
export function clueIn(cell: string): Clue | undefined {
  const isCounted = COUNT.test(cell) || (weightsIn(cell).length > 0 && !isApproximate(cell));
  const saysWhatIsSold = BARE_ARTICLE.test(cell.replace(/^(?=\p{Ll})/u, ' ')) || namesPack(cell);
  return unitIn(cell) ?? (isCounted || saysWhatIsSold ? hintAtPiece(cell) : undefined);
}

/** A remark settles a unit only if it says nothing else. A long one is heard only for the units that it names. */
export function clueInRemark(cell: string): Clue | undefined {
  if (modeOf(cell)) return clueInUnit(cell);
  const isLong = cell.split(' ').length > 6;
  const clue = isLong ? unitIn(cell) : clueIn(cell);
  // In a long text, "pour 100 g" may be said of the salt.
  return clue && { ...(isLong && !mentionsPrice(cell) ? { cell, mode: clue.mode } : clue), isHint: true };
}

/** Brackets, a comma or figures that give no clue may still say what is sold, in words that are not understood. */
export const isUnclear = (text: string): boolean =>
  /[([,:/].|\d(?![\d ]*%)|\p{L} [-–—] /u.test(familyIn(text)) && !clueIn(text);
