// The words of a price list, in French and English. Patterns apply to folded text.
import type { Section } from '../catalog.ts';
import { fold } from '../search.ts';

/** Folded, with "priceTTC" as two words. */
export const wordsOf = (text: string): string => fold(text.replace(/([a-z])([A-Z])/g, '$1 $2'));

export const saying =
  (pattern: RegExp) =>
  (text: string): boolean =>
    text !== '' && pattern.test(wordsOf(text));

export const saysWithVat = saying(
  /(?:\b|\bp[uv]|\bprix)(?:ttc|t t c|tvac|(?:tva|taxes?) (?:incluses?|comprises?)|(?:inc|incl|including|with) (?:vat|tax)|tax incl\w*)\b/,
);

export const saysBeforeVat = saying(
  /(?:\b|\bp[uv]|\bprix)(?:ht|h t|htva|(?:hors|sans) (?:taxes?|tva)|(?:tva|taxes?) (?:en sus|non \w+ses?)|(?:ex|excl|excluding|before|without) (?:vat|tax)|tax excl\w*)\b/,
);

export const saysCents = saying(/(?:\b|price|prix)cent(?:ime)?s\b/);

export const saysSelling = saying(/\b(?:vente|pv|p v|pvc|pvht|pvttc|public|selling|retail)\b/);

export const saysBuying = saying(
  /achat|\b(?:pa|p a|paht|pamp|pmp|revient|couts?|fournisseurs?|grossistes?|costs?|purchases?|buying|supplier|wholesale)\b/,
);

const saysPrice = saying(/\b(?:prix\w*|tarifs?|prices?|p ?[uv](?:c|ht|ttc)?|ttc|ht|eur|euros?)\b/);

export const mentionsPrice = (text: string): boolean => text.includes('€') || saysPrice(text);

export const isTotal = saying(
  /^(?:(?:sous |sub ?|grand )?total|totaux|somme|moyenne|average|nombre d|nombre de|nb)\b/,
);

const namesOtherBusiness = saying(
  /\b(?:demande|request|consult|contact|disponible|available|possib|factur|invoice|devis|livraison|deliver|franco|remise|discount|pour (?:les|nos)\b)|^(?!tarif|price list).*\b(?:pros?\b|professionnel|restaura|collectivite|trade)/,
);

export const mentionsAmount = (text: string): boolean => /(?:^|\D)\d{1,3} ?(?:€|eur|ht\b)|€\d/i.test(text);

/** "Livraison 5 € HT" and "Tarif HT sur demande" say nothing of the prices in the list. */
export const isPassingRemark = (text: string): boolean => mentionsAmount(text) || namesOtherBusiness(text);

export const ON_SALE =
  'acti(?:f|ve)|en vente|a la vente|a vendre|commercialise|vendable|(?:for|on) sale|publie|publish(?:ed)?|visible|en ligne|online|affiche|enabled';
export const OFF_SALE =
  '(?:in|des)acti(?:f|ve)|hors (?:vente|ligne|saison)|masque|cache|archived?|supprime|retire|arrete|suspendu|bloque|obsolete|(?:en )?sommeil|brouillon|indispo(?:nible)?|draft|hidden|private|disabled';

export const saysOnSale = saying(new RegExp(`^(?:${ON_SALE}|dispo(?:nible)?|available)e?$`));
export const saysOffSale = saying(new RegExp(`^(?:${OFF_SALE})e?$`));

const namesDrink = saying(
  /\d ?cl\b|^(?:vins?|bieres?|cidres?|champagne|cremant|whisky|rhum|pastis|liqueur|beaujolais|bordeaux|bourgogne|cotes? du rhone|wine|beer|cider)\b/,
);
const namesCellar = saying(
  /\b(?:vins|cave|bieres?|cidres?|alcools?|spiritueux|champagnes?|wines?|beers?)\b|^vin\b/,
);

/** Only ever a reason to ask. */
export const mayBeAlcohol = (name: string, family: string): boolean =>
  namesDrink(name) || namesCellar(family);

/** Too little to doubt a row that says "kilo" itself: red cabbage and this year's lamb are named so too. */
export const isNamedLikeWine = saying(
  /\b(?:bouteille|btl|bottle|magnum|cubi|cuvee|domaine|chateau|boissons?|20\d\d)\b|(?<!label|boudin|jambon|fromage) (?:rouge|blanc|rose|brut)$/,
);

const SECTION_WORDS: [Section, RegExp][] = [
  ['grill', /\b(?:barbecue|bbq|grill|brochette|plancha)/],
  ['gift', /\b(?:colis|cadeau|coffret|gift|box)/],
  ['family', /\b(?:en famille|familia|family|mijote|rotis\b)/],
  ['everyday', /\b(?:quotidien|everyday)/],
];

/** Most of a shop's own families ("Agneau") match no section. */
export function sectionIn(text: string): Section | undefined {
  const words = fold(text);
  return SECTION_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}
