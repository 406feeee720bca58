// The words of a price list, in French and English. Patterns apply to folded text.
import type { Product } from '../../contract/catalog.ts';
import type { Section } from '../catalog.ts';
import { fold } from '../search.ts';
import { amountIn } from './amounts.ts';

export type Mode = Product['pricingMode'];
export const MODES: readonly Mode[] = ['weight', 'unit'];

const FILLER =
  /\b(?:prix|price|vendue?s?|vente|a|au|aux|du|de|en|l|le|la|les|par|per|by|the|e|eur|euros?|ttc|t t c|ht|h t)\b/g;
const UNITS: Record<Mode, RegExp> = {
  weight: /^(?:k|kgs?|kilos?|kilogram(?:me)?s?|poids|pesee?|vrac|weight)$/,
  unit: /^(?:u|un|uni|unites?|units?|pieces?|pces?|pcs?|each|ea|item|barquette|bocal|boite|bouteille|part|pot|sachet|tranche)$/,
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

/** "100 g", "lot de 6": whichever of kilo and piece were chosen, the price would be wrong. */
export const isOtherQuantity = (text: string): boolean =>
  /\d|\b(?:g|gr|grammes?|grams?|livre|lbs?|douzaine|dz|dozen|paire|demi)\b/.test(bareUnit(text));

/** For a column's title. "Prix unitaire" names no unit: tills use it for kilos too. */
export function modeInTitle(title: string): Mode | undefined {
  const words = fold(title);
  const byWeight = /\b(?:kgs?|kilos?|kilogram(?:me)?s?)\b/.test(words);
  const byPiece = /\b(?:pieces?|pces?|each|l unite)\b/.test(words);
  if (byWeight && /\b(?:u|unites?|units?)\b/.test(words)) return undefined;
  if (byWeight === byPiece) return undefined;
  return byWeight ? 'weight' : 'unit';
}

/** For a name or a heading that ends with its unit: "Poulet rôti (la pièce)", but not "Poulet 1,6 kg". */
export function modeAtEnd(text: string): Mode | undefined {
  const unit =
    /(?:[(/]|\b(?:le|la|au|par|per) |\bl['’]) ?(kg|kilo|poids|pi[èe]ce|pce|unit[ée])[ ):*=-]*$/i.exec(
      text,
    )?.[1];
  return unit === undefined ? undefined : modeOf(unit);
}

export const saysWithVat = (text: string): boolean =>
  /(?:\b|\bp[uv])(?:ttc|t t c|tvac|tva (?:incluse|comprise)|(?:inc|incl|including|with) (?:vat|tax))\b/.test(
    fold(text),
  );

export const saysBeforeVat = (text: string): boolean =>
  /(?:\b|\bp[uv]|\bprix)(?:ht|h t|htva|hors (?:taxes?|tva)|(?:ex|excl|excluding|before|without) (?:vat|tax))\b/.test(
    fold(text),
  );

export const saysCents = (text: string): boolean => /(?:\b|price|prix)cent(?:ime)?s\b/.test(fold(text));

export const saysSelling = (text: string): boolean =>
  /\b(?:vente|pv|p v|pvc|pvht|pvttc|public|selling|retail)\b/.test(fold(text));

export const saysBuying = (text: string): boolean =>
  /achat|\b(?:pa|p a|paht|pamp|pmp|revient|couts?|fournisseurs?|grossistes?|costs?|purchases?|buying|supplier|wholesale)\b/.test(
    fold(text),
  );

const PRICE_WORD = /\b(?:prix\w*|tarifs?|prices?|p ?[uv](?:c|ht|ttc)?|ttc|ht|eur|euros?)\b/;

export const mentionsPrice = (text: string): boolean => text.includes('€') || PRICE_WORD.test(fold(text));

/** "Prix à la pièce" is a title wherever it stands; "prix selon arrivage" is not. */
export function isPriceTitle(text: string): boolean {
  const rest = fold(text).replace(PRICE_WORD, '');
  const namesUnitOnly = /^(?:\d+ ?gr?)?$/.test(bareUnit(rest)) || modeOf(rest) !== undefined;
  return mentionsPrice(text) && !amountIn(text) && namesUnitOnly;
}

export const isTotal = (text: string): boolean =>
  /^(?:(?:sous |sub ?|grand )?total|totaux|somme|moyenne|average|nombre d|nombre de|nb)\b/.test(fold(text));

const FAMILY_WORD =
  /^(?:boeuf|veau|agneau|mouton|porc|cochon|cheval|volaille|gibier|abat|triperie|boucherie|charcuterie|traiteur|rotisserie|epicerie|cremerie|fromage|boisson|cave|viande|barbecue|grillade|preparation|specialite|plat|cuisine|diver|autre|produit|promotion|rayon|famille|quotidien|maison|beef|veal|lamb|pork|poultry|deli|le|la|l|no|notre|de|d|et|a|au|kg|kilo|piece|poid|unite)s?$/;

/** "BŒUF", "Nos volailles", "Pour les fêtes :". A lone "Chapon" is a product that lacks its price. */
export const isHeading = (text: string): boolean =>
  /^[-=*_#]{2}|:$/.test(text) ||
  fold(text)
    .split(' ')
    .every((word) => FAMILY_WORD.test(word));

export const isRemark = (text: string): boolean =>
  /^[*#]|[.!]$/.test(text) ||
  /\b(?:prix|tarifs?|tva|ttc|ht|page|tel|siret|merci|edite|imprime|exporte?|exported|genere|generated|a jour|source|notes?|prices?|vat|articles|lignes|rows)\b/.test(
    fold(text),
  );

const SECTION_WORDS: [Section, RegExp][] = [
  ['grill', /\b(?:barbecue|bbq|grill|brochette|plancha)/],
  ['gift', /\b(?:colis|cadeau|coffret|gift|box)/],
  ['family', /\b(?:en famille|familia|family|mijote|rotis\b)/],
  ['everyday', /\b(?:quotidien|everyday)/],
];

/** Most of a shop's own families ("Agneau") match no section. */
export function sectionIn(text: string): Section | null {
  const words = fold(text);
  return SECTION_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
