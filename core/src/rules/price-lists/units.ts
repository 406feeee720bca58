// What a piece of text says that a price is for. A word that is not known states nothing, and so leads to a question.
import type { Product } from '../../contract/catalog.ts';
import { fold } from '../search.ts';
import { weightsIn } from './amounts.ts';
import { MONTHS, namesDrink, saying, wordsOf } from './words.ts';

export type Mode = Product['pricingMode'];
export const MODES: readonly Mode[] = ['weight', 'unit'];

/** A clue that has only its cell was not understood, and puts any unit in doubt. */
export interface Clue {
  cell: string;
  states?: Mode | undefined;
  /** Enough to doubt the other unit, and never enough to settle this one. */
  suggests?: Mode | undefined;
  /** "Les 100 g", "la douzaine": neither a kilo nor a piece. */
  otherQuantity?: { grams: number | undefined };
}

const KILO = 'kg|kilo|kilogram(?:me)?';
const PIECE = 'pi[eè]ce|pce|pc|unit[eé]?|each';
const PACK = 'barquette|bocal|bo[iî]te|bouteille|portion|part|pot(?!.au.feu)|sachet';

const UNITS: Record<Mode, RegExp> = {
  weight: new RegExp(`^(?:${KILO}|k|poids|pesee?|vrac|weight)s?$`),
  unit: new RegExp(`^(?:${PIECE}|${PACK}|u|un|uni|ea|item|tranche)(?: ?s)?$`),
};

const FILLER = new RegExp(
  String.raw`\b(?:prix|prices?|tarifs?|vendue?s?|sold|vente|a|aux?|d[eu]|en|l|les?|la|par|per|pour|by|the|e|eur|euros?|ttc|t t c|ht|h t|tous|nos|sont|indiques|sauf (?:mention|indication)s? contraires?|all|our|are|${MONTHS}|20[2-9]\d)\b`,
  'g',
);

/** What is left once the words around a unit are gone: "kg" for "€ TTC le kg" and for "Tous nos prix sont au kg". */
export const bareUnit = (text: string): string =>
  fold(text)
    .replace(FILLER, '')
    .trim()
    .replace(/^1 ?(?=[a-z])/, '');

/** For text that is a unit and nothing else. */
export function modeOf(text: string): Mode | undefined {
  const unit = bareUnit(text);
  return MODES.find((mode) => UNITS[mode].test(unit));
}

/** For a unit's own cell, or what follows an amount. */
export function clueInUnit(cell: string): Clue | undefined {
  const unit = bareUnit(cell);
  if (unit === '') return /^l$/i.test(cell) ? { cell } : undefined;
  return /\d|\b(?:g|gr|grammes?|grams?|livre|lbs?|douzaine|dz|dozen|paire|demi)\b/.test(unit)
    ? { cell, otherQuantity: { grams: weightsIn(cell)[0] } }
    : { cell, states: modeOf(unit) };
}

/** For a column's title. "Prix unitaire" and "Unit price" name no unit: tills use them for kilos too. */
export function modeInTitle(title: string): Mode | undefined {
  const words = wordsOf(title);
  const [mode, other] = new Set(words.match(/\b(?:kgs?|kilo\w*|pieces?|pces?|each|l unite)\b/g)?.map(modeOf));
  const isOpen = mode !== 'unit' && /\b(?:u|un|unit|unites?|ou|or)\b/.test(words);
  return other || isOpen ? undefined : (mode ?? modeOf(title));
}

const PER = String.raw`(?:€ ?|(?<!\d))/ ?|(?<!\p{L})(?:[àa] )?(?:(?:aux?|les?|la|par|per|pour|prix) |l['’])`;

/** A unit among other words: "vendu au kg", "la part", "/100 g", or a bare "pièce" at the end. */
const UNIT_PHRASE = new RegExp(
  String.raw`(?:(?:prix|prices?|vendue?s?|vente|sold) )?(?:${PER})(?:${KILO}|poids|${PIECE}|${PACK}|\d+ ?(?:kg|grs?|grammes|g))(?![\p{L}-]| (?:d[eu'’]|à |noire))` +
    String.raw`|(?<=\D |\()(?<!demi )(?:${KILO}|${PIECE})(?=\)|$)`,
  'giu',
);

/** "RÔTISSERIE" for "— RÔTISSERIE (à la pièce, TTC) —", and nothing for "Au kilo". */
export const withoutTerms = (text: string): string =>
  text
    .replace(UNIT_PHRASE, '')
    .replace(/(?:prix )?\b(?:ttc|ht)\b|\b(?:tva|vat) ?[\d.,]+ ?%|^tarifs? (?=\p{L})/giu, '')
    .replace(/\(\P{L}*\)/gu, '')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, '');

export const isApproximate = (text: string): boolean =>
  /[±~≈]|\+ ?(?:\/|ou)? ?-|\b(?:env|environ|approx|about|moyen)\b|\d ?(?:k?g)? ?(?:[-–/à]|to) ?\d[\d.,]* ?k?g/i.test(
    text,
  );

export const namesPack = saying(
  new RegExp(
    String.raw`\b(?:${PACK}|lot|paquet|pack|colis|caisse(?:tte)?|coffret|carton|panier|seau|bac|ramequin|flacon|conserve|plateau|verrine|litre|personne|paire|douzaine|quart|demie?(?! se[lc])|jar|box)[sx]?\b`,
  ),
);

const COUNT =
  /\d ?(?:[cm]?l|x|pi[eè]ces?|pce?s?|tranches?|pers)\b|(?:\bx ?|\dx|\bpar )\d|^\d+ \S+s\b|\b\d\/\d\b(?! se[lc])|[¼½]/i;

/** Whatever its noun, "Huîtres, la bourriche" says what is sold. After a preposition, as in "Jambon à l’os", it does not. */
const BARE_ARTICLE =
  /(?<!(?:^| )(?:[àa]|de|dans|sur|sous|avec|sans|pour|selon|et|ou))[ (](?:l[ae] |les |l['’]|par |per )/i;

/** For a name, a heading or a remark, where a unit may stand among other words. */
export function clueInText(cell: string): Clue | undefined {
  const [first, ...more] = (cell.match(UNIT_PHRASE) ?? []).map(clueInUnit);
  if (first) return more.every((clue) => clue?.states === first.states) ? { ...first, cell } : { cell };
  const isCounted = COUNT.test(cell) || (weightsIn(cell).length > 0 && !isApproximate(cell));
  const saysWhatIsSold = BARE_ARTICLE.test(cell.replace(/^(?=\p{Ll})/u, ' ')) || namesPack(cell);
  return isCounted || saysWhatIsSold || namesDrink(cell) ? { cell, suggests: 'unit' } : undefined;
}
