// What a text says that a price is for. Titles, headings, names and remarks are all heard alike.
import type { Product } from '../../contract/catalog.ts';
import { fold } from '../search.ts';
import { weightsIn } from './amounts.ts';
import { MONTHS, namesDrink, saying } from './words.ts';

export type Mode = Product['pricingMode'];
export const MODES: readonly Mode[] = ['weight', 'unit'];

/** A clue that has only its cell was not understood, and puts any unit in doubt. */
export interface Clue {
  cell: string;
  mode?: Mode | undefined;
  /** Enough to doubt the other unit, and never enough to settle this one. */
  isHint?: boolean;
  /** "Les 100 g", "la douzaine": neither a kilo nor a piece. */
  otherQuantity?: { grams: number | undefined };
}

export const statedBy = (clue: Clue | undefined): Mode | undefined => (clue?.isHint ? undefined : clue?.mode);

const KILO = 'kgs?|kilo|kilogram(?:me)?';
const PIECE = 'pi[eè]ce|pce|pc|unit[eé]|each';
const PACK = 'barquette|bocal|bo[iî]te|bouteille|portion|part|pot(?!.au.feu)|sachet';

const UNITS: Record<Mode, RegExp> = {
  weight: new RegExp(`^(?:${KILO}|k|poids|pesee?|vrac|weight)s?$`),
  unit: new RegExp(`^(?:${PIECE}|${PACK}|u|un|unit?|ea|item|tranche)(?: ?s)?$`),
};

const FILLER = new RegExp(
  String.raw`\b(?:prix|prices?|tarifs?|vendue?s?|sold|vente|a|aux?|d[eu]|en|l(?= )|les?|la|par|per|pour|by|the|e|eur|euros?|ttc|t t c|ht|h t|tous|nos|sont|indiques|sauf (?:mention|indication)s? contraires?|all|our|are|${MONTHS}|20[2-9]\d)\b`,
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
  return /\d|\b(?:g|gr|grammes?|grams?|livre|lbs?|douzaine|dz|dozen|paire|demi)\b/.test(unit)
    ? { cell, otherQuantity: { grams: weightsIn(cell)[0] } }
    : { cell, mode: modeOf(unit) };
}

const PER = String.raw`(?:€ ?|(?<!\d))/ ?|(?<!\p{L})(?:[àa] )?(?:(?:aux?|les?|la|par|per|pour|prix) |l['’])`;
const LED_UNIT = String.raw`(?:${PER})(?:${KILO}|poids|(?:${PIECE}|${PACK})(?! d[eu'’]| à | noire)|\d+ ?(?:kg|grs?|grammes|g))`;
const BARE_UNIT = String.raw`(?<![\p{L}\d]|\d |demi.)(?:${KILO}|(?:${PIECE})(?! (?!ttc|ht|o[ur] )\p{L}))`;

/** A unit among other words: "vendu au kg", "la part", "/100 g", or a bare "pièce" that no word follows. */
const UNIT_PHRASE = new RegExp(
  String.raw`(?:(?:prix|prices?|vendue?s?|vente|sold) )?(?:${LED_UNIT}|${BARE_UNIT})(?![\p{L}-])`,
  'giu',
);

export const withoutUnits = (text: string): string => text.replace(UNIT_PHRASE, '');

/** "RÔTISSERIE" for "— RÔTISSERIE (à la pièce, TTC) —", and nothing for "Au kilo". */
export const withoutTerms = (text: string): string =>
  withoutUnits(text)
    .replace(/(?:prix )?\b(?:ttc|ht)\b|\b(?:tva|vat) ?[\d.,]+ ?%|^tarifs? (?=\p{L})/giu, '')
    .replace(/\(\P{L}*\)/gu, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, '');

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

export const namesPack = saying(
  new RegExp(
    String.raw`\b(?:${PACK}|lot|ballotin|paquet|pack|colis|caisse(?:tte)?|coffret|carton|panier|seau|bac|ramequin|godet|cassolette|flacon|conserve|plateau|verrine|litre|personne|paire|douzaine|quart|demie?(?! se[lc])|jar|box)[sx]?\b`,
  ),
);

const COUNT =
  /\d ?(?:[cm]?l|x|pi[eè]ces?|pce?s?|tranches?|pers)\b|(?:\bx ?|\dx|\bpar )\d|^\d+ \S+s\b|\b\d\/\d\b(?! se[lc])|[¼½]/i;

/** Whatever its noun, "Huîtres, la bourriche" says what is sold. After a preposition, as in "Jambon à l’os", it does not. */
const BARE_ARTICLE =
  /(?<!(?:^| )(?:[àa]|de|dans|sur|sous|avec|sans|pour|selon|et|ou))[ (](?:l[ae] |les |l['’]|par |per )/i;

/** The unit that a few words name, or else hint at by a count, an exact weight, a pack or a drink. */
export function clueIn(cell: string): Clue | undefined {
  const isCounted = COUNT.test(cell) || (weightsIn(cell).length > 0 && !isApproximate(cell));
  const saysWhatIsSold = BARE_ARTICLE.test(cell.replace(/^(?=\p{Ll})/u, ' ')) || namesPack(cell);
  const hintsAtPiece = isCounted || saysWhatIsSold || namesDrink(cell);
  return unitIn(cell) ?? (hintsAtPiece ? { cell, mode: 'unit', isHint: true } : undefined);
}
