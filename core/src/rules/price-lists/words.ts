// The terms of a price list, in French and English. Patterns apply to folded text.
import type { Section } from '../catalog.ts';
import { fold } from '../search.ts';

/** Folded, with "priceTTC" as two words. */
export const wordsOf = (text: string): string => fold(text.replace(/([a-z])([A-Z])/g, '$1 $2'));

export const saying =
  (pattern: RegExp) =>
  (text: string): boolean =>
    text !== '' && pattern.test(wordsOf(text));

export const MONTHS = 'janvier|fevrier|mars|avril|mai|juin|juillet|aout|septembre|octobre|novembre|decembre';

export const isDatedOrNumbered = saying(new RegExp(String.raw`\d$|\b(?:${MONTHS})$`));

export const saysWithVat = saying(
  /(?:\b|\bp[uv]|\bprix)(?:ttc|t t c|tvac|(?:tva|taxes?) (?:incluses?|comprises?)|(?:inc|incl|including|with) (?:vat|tax)|tax incl\w*)\b/,
);

export const saysBeforeVat = saying(
  /(?:\b|\bp[uv]|\bprix)(?:ht|h t|htva|(?:hors|sans) (?:taxes?|tva)|(?:tva|taxes?) (?:en sus|non \w+ses?)|(?:ex|excl|excluding|before|without) (?:vat|tax)|tax excl\w*)\b/,
);

export const saysSelling = saying(/\b(?:vente|vendu|sold|pv|p v|pvc|pvht|pvttc|public|selling|retail)\b/);

export const saysBuying = saying(
  /achat|\b(?:pa|p a|paht|pamp|pmp|revient|couts?|fournisseurs?|grossistes?|costs?|purchases?|buying|supplier|wholesale)\b/,
);

const saysPrice = saying(/\b(?:prix\w*|px|tarifs?|prices?|p ?[uv](?:c|ht|ttc)?|eur|euros?)\b/);

export const mentionsPrice = (text: string): boolean =>
  text.includes('€') || saysPrice(text) || saysWithVat(text) || saysBeforeVat(text);

export const isTotal = saying(
  /^(?:(?:sous |sub ?|grand )?total|totaux|somme|moyenne|average|nombre de?|nb)\b/,
);

export const namesWholeList = saying(
  /feuil|sheet|export|list|catalog|article|produ|donnees|data|bouti|boucherie/,
);

const namesOtherBusiness = saying(
  /\b(?:demande|request|factur|devis|livraison|deliver|pour (?:les|nos)\b)|^(?:pros?\b|professionnel|restaura)/,
);

/** "Livraison 5 € HT" and "Tarif HT sur demande" say nothing of the prices in the list. */
export const isPassingRemark = (text: string): boolean =>
  /(?:^|\D)\d{1,3} ?(?:€|eur|ht\b)|€\d/i.test(text) || namesOtherBusiness(text);

export const ON_SALE =
  'acti(?:f|ve)|en vente|a la vente|a vendre|commercialise|vendable|(?:for|on) sale|publie|publish(?:ed)?|visible|en ligne|online|affiche|enabled';
export const OFF_SALE =
  '(?:in|des)acti(?:f|ve)|hors (?:vente|ligne|saison)|ne (?:pas|plus) vendre|masque|cache|archived?|supprime|retire|arrete|suspendu|bloque|obsolete|(?:en )?sommeil|brouillon|indispo(?:nible)?|draft|hidden|private|disabled';

const saysOnSale = saying(new RegExp(`^(?:${ON_SALE}|dispo(?:nible)?|available)e?$`));
export const saysOffSale = saying(new RegExp(`^(?:${OFF_SALE})e?$`));

export const isStatus = (cell: string): boolean => saysOnSale(cell) || saysOffSale(cell);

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
