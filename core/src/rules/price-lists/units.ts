// What a piece of text says that a price is for.
import type { Product } from '../../contract/catalog.ts';
import { fold } from '../search.ts';
import { weightsIn } from './amounts.ts';
import { saying, wordsOf } from './words.ts';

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

const FILLER =
  /\b(?:prix|prices?|tarifs?|vendue?s?|sold|vente|a|au|aux|du|de|en|l|le|la|les|par|per|pour|by|the|e|eur|euros?|ttc|t t c|ht|h t)\b/g;

/** What one piece may be called. */
export const PIECE_NOUNS = 'barquette|bocal|boite|bouteille|portion|part|pot(?! au feu)|sachet';

const UNITS: Record<Mode, RegExp> = {
  weight: /^(?:k|kgs?|kilos?|kilogram(?:me)?s?|poids|pesee?|vrac|weight)$/,
  unit: new RegExp(`^(?:u|un|uni|unites?|units?|pieces?|pces?|pcs?|each|ea|item|tranche|${PIECE_NOUNS})$`),
};

/** What is left of a cell once the words around a unit are gone: "kg" for "€ TTC le kg". */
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

/** For a column's title. "Prix unitaire" names no unit: tills use it for kilos too. */
export function modeInTitle(title: string): Mode | undefined {
  const words = wordsOf(title);
  const byWeight = /\b(?:kgs?|kilos?|kilogram(?:me)?s?)\b/.test(words);
  const byPiece = /\b(?:pieces?|pces?|each|l unite)\b/.test(words);
  if (byWeight && /\b(?:u|unites?|units?|ou|or)\b/.test(words)) return undefined;
  if (byWeight === byPiece) return modeOf(title);
  return byWeight ? 'weight' : 'unit';
}

export const isApproximate = (text: string): boolean =>
  /[±~≈]|\+ ?(?:\/|ou)? ?-|\b(?:env|environ|approx|about|ca|moyen|variable)\b|\d ?(?:k?g)? ?(?:[-–/à]|to) ?\d[\d.,]* ?k?g/i.test(
    text,
  );

export const namesPack = saying(
  new RegExp(
    String.raw`\b(?:${PIECE_NOUNS}|bocaux|lot|paquet|pack|colis|caisse(?:tte)?|coffret|carton|panier|seau|bac|ramequin|flacon|plateaux?|verrine|conserve|magnum|litre|personne|pers|paire|douzaine|demie?(?! se[lc])|quart|individuel(?:le)?|jar|bottle|box|slice)s?\b`,
  ),
);

const namesCount = saying(
  /\d ?(?:cl|ml|l|pieces?|pces?|pcs?|unites?|tranches?|x)\b|\b(?:x ?|par )\d|\dx\d|^\d+ [a-z]+s\b/,
);
const saysPerKilo = saying(/\bau poids\b|\b(?:le|au|du|par|per|en|prix) (?:kg|kilo)\b|[a-z] (?:kg|kilo)$/);
const saysPerPiece = saying(
  new RegExp(
    String.raw`\b(?:la|l|par|per|prix) (?:piece|pce|unite)\b(?! (?:du|de [a-z]|d|a|noire))|[a-z] (?:piece|pce|pc|unite|each)$|\S (?:la|le|par|per) (?:${PIECE_NOUNS})$`,
  ),
);

/** "Les 100 g" and "/100g", but not the range "150/180 g". */
const PER_WEIGHT = /(?:(?:^|\D)\/ ?|\b(?:les?|aux?|par|per|pour) )(\d[\d.,]* ?(?:kg|g|grs?|grammes))\b/i;

/** Whatever its noun, "Terrine, le ramequin" says what is sold. "Jambon à l’os" and "Veau sous la mère" do not. */
function endsWithWhatIsSold(text: string): boolean {
  const before = /(\S+) (?:le|la|les|l|par|per) \S+(?: \S+)?$/.exec(fold(text))?.[1];
  return (
    before !== undefined &&
    (!/^(?:a|de|dans|sur|sous|avec|sans|pour|et|ou)$/.test(before) || /\(à l/i.test(text))
  );
}

/** For a name, a heading or a remark, where a unit may stand among other words. */
export function clueInText(cell: string): Clue | undefined {
  const [grams] = weightsIn(PER_WEIGHT.exec(cell)?.[1] ?? '');
  if (grams) return grams === 1000 ? { cell, states: 'weight' } : { cell, otherQuantity: { grams } };
  const [perKilo, perPiece] = [saysPerKilo(cell), saysPerPiece(cell)];
  if (perKilo && perPiece) return { cell };
  if (perKilo || perPiece) return { cell, states: perKilo ? 'weight' : 'unit' };
  const hasFixedWeight = weightsIn(cell).length > 0 && !isApproximate(cell);
  return hasFixedWeight ||
    namesPack(cell) ||
    namesCount(cell) ||
    /(?<!de|la) tranche$|\b\d\/\d\b(?! se[lc])|[¼½]/i.test(cell) ||
    endsWithWhatIsSold(cell)
    ? { cell, suggests: 'unit' }
    : undefined;
}

const describesMeat = saying(
  /^(?:sans|avec|a|au|aux|en|origine|race|label|bio|aop|aoc|igp|maison|nature|frais|fraiche|cru|cuit|fermier|entier|ttc|ht|tva)e?s?\b|\d+ (?:jours|mois|semaines)/,
);

export const bracketsIn = (text: string): string[] =>
  [...text.matchAll(/[([]([^()[\]]+)[)\]]/g)].map(([, aside = '']) => aside);

/** What is added to a name is often a unit, unless it is a proper name, a participle, a rough weight or a word for meat. */
export const isUnknownAside = (aside: string): boolean =>
  !/^\p{Lu}\p{Ll}|ée?s?$|%/u.test(aside) &&
  !isApproximate(aside) &&
  !describesMeat(aside) &&
  modeInTitle(aside) !== 'weight';
