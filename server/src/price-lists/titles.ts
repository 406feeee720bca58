import type { ColumnRole } from '@butcher/core/contract/price-lists';
import { amountIn } from '@butcher/core/rules/price-lists/amounts';
import {
  mentionsPrice,
  saysBeforeVat,
  saysBuying,
  saysSelling,
  saysWithVat,
} from '@butcher/core/rules/price-lists/words';
import { fold } from '@butcher/core/rules/search';

/** For each role, the folded titles that name it, the surest first. */
export const TITLES = {
  name: [
    /^(?:designations?|libelles?|noms?|denomination|intitule|(?:product |item )?name)(?: (?:du|de|des|l|produits?|articles?|long|court|commerciale?))*$/,
    /^(?:produits?|articles?|morceaux?|products?|items?)$/,
  ],
  unit: [
    /^(?:unites?|units?|u|uv|u v|uom|vendu (?:au|a|par|en)|sold by|par|per|(?:unite|mode|type) (?:de )?(?:vente|mesure|prix))$/,
  ],
  section: [
    /^(?:rayons?|sections?)$/,
    /^(?:libelle |nom )?(?:familles?|categories?|groupe|category|family)$/,
  ],
  vatRate: [/^(?:taux (?:de )?)?(?:tva|t v a|vat|taxe?)(?: rate)?$/],
  origin: [/^(?:origines?|provenance|origin)\b/],
  description: [/^(?:description|descriptif)\b/],
} satisfies Partial<Record<ColumnRole, RegExp[]>>;

export const namesRole = (title: string, role: keyof typeof TITLES): boolean =>
  TITLES[role].some((pattern) => pattern.test(fold(title)));

export const namesPrice = (title: string): boolean =>
  !amountIn(title) &&
  (mentionsPrice(title) ||
    /^(?:vente|(?:au|le|par|per) (?:kg|kilo)|(?:a la|la|par|per) piece)$/.test(fold(title)));

export const namesQuantity = (title: string): boolean =>
  /^(?:quantite|qte|poids(?: net)?|contenance|quantity|qty|weight)$/.test(fold(title));

/** Money, but not what a customer pays today. */
export const namesOtherMoney = (title: string): boolean =>
  saysBuying(title) ||
  /\b(?:marge|margin|total|valeur|value|stock|remise|discount|ancien|precedent|old|promo|gros|pro|ca|ecart|code|date)\b/.test(
    fold(title),
  );

/** Of two price columns, the one that scores higher is the selling price. A tie is for the butcher to settle. */
export const sellingScore = (title: string): number =>
  2 * Number(saysWithVat(title)) + Number(saysSelling(title)) - Number(saysBeforeVat(title));
