import type { ColumnRole, PriceRole } from '../../contract/price-lists.ts';
import { amountIn } from './amounts.ts';
import { statedBy, unitIn } from './units.ts';
import { OFF_SALE, ON_SALE, wordsOf, mentionsPrice, saying, saysBuying } from './words.ts';

const WEIGHT = /\b(?:poids|pds|pese|masse|grammage|weight|grams)\b/;

/** For each role, the folded titles that name it, the surest first. The roles choose their columns in this order. */
export const TITLES = {
  name: [
    /^(?:designations?|libelles?|noms?|denomination|intitule|titre|(?:product |item )?(?:name|title))(?: (?:du|de|des|l|produits?|articles?|long|court|commerciale?))*$/,
    /^(?:produits?|articles?|morceaux?|products?|items?)$/,
  ],
  unit: [
    /^(?:uv|u v|vendu (?:au|a|par|en)|sold by|(?:unite|mode|type) (?:de )?(?:vente|prix|facturation))$/,
    /^(?:u|uom|par|per|pesee?)$|^unite?s?\b(?!.*(?:poids|achat|stock))/,
  ],
  family: [
    /^(?:libelle |nom |product )?(?:de la )?(?:familles?|categories?|groupe|gamme|category|family)\b/,
    /^(?:sous (?:famille|categorie)|especes?|animal|collections?)$/,
    /^(?:rayons?|sections?)$/,
  ],
  section: [/^(?:rayons?|sections?)$/],
  vatRate: [
    /\btva\b.*emporter/,
    /^(?:taux|tx)(?: (?:de )?tva)?$/,
    /(?<!etat de la )\b(?:tva|t v a|vat|taxes?|tax)\b(?! status)/,
  ],
  visible: [
    new RegExp(String.raw`\b(?:${ON_SALE}|${OFF_SALE})r?\b`),
    /^(?:product )?(?:statut|status|etat|dispo\w*|availab\w*)(?: \w{1,3})*$|^visibilit[ey]/,
  ],
  origin: [/^(?:origines?|provenance|origin)\b/],
  description: [/^(?:short description|description courte)/, /^(?:description|descriptif)\b/],
  allergens: [/^allergene?s?\b/],
  pieceGrams: [/^(?:poids (?:moyen|unitaire|(?:d une |de la |par )?piece)|piece weight|weight of a piece)\b/],
  minGrams: [/^(?:commande minimale|poids minimum|minimum order)\b/],
  usualQuantity: [/^(?:portion habituelle|usual portion)\b/],
  choices: [/^(?:choix proposes|choices)$/],
  noticeHours: [/^(?:delai de commande|preavis|notice h)\b/],
  weekdays: [/^(?:jours de (?:retrait|vente)|pickup days)$/],
  alcohol: [/^(?:alcool|alcohol)$/],
  quantity: [
    /\b(?:(?:quantit[ey]|qt[ey]|nombre|nb) (?:p[ae]r|vendue)|contenance|contenu|colisage)\b/,
    WEIGHT,
  ],
  code: [/^(?:(?:code |n )?plu|code balance)$/, /^(?:code|ref|reference|sku|ugs)(?: article| produit)?$/],
  guests: [/^(?:convives du colis|guests of a box)$/],
  contents: [/^composition (?:du colis|of a box)\b/],
  id: [/^(?:identifiant ne pas modifier|identifier do not change)$/],
} satisfies Record<Exclude<ColumnRole, PriceRole>, RegExp[]>;

export type TitledRole = keyof typeof TITLES;

export const namesRole = (title: string, role: TitledRole): boolean =>
  TITLES[role].some((pattern) => pattern.test(wordsOf(title)));

const impliesPrice = saying(/^(?:vente|soit\b.*|(?:au|le|par|per) (?:kg|kilo)|(?:a la|la|par|per) piece)$/);

export const namesPrice = (title: string): boolean =>
  !amountIn(title) && (mentionsPrice(title) || impliesPrice(title));

export function priceRoleOf(title: string): PriceRole {
  const mode = statedBy(unitIn(title));
  if (!mode) return 'price';
  return mode === 'weight' ? 'kiloPrice' : 'piecePrice';
}

export const namesWeight = saying(WEIGHT);

export const namesSize = (title: string): boolean => namesWeight(title) || /contenance/i.test(title);

export const namesRemark = saying(/\b(?:descripti|remar[qk]|comment|observation|conseil|motif|notes?\b)/);

/** Under such a title, "oui" takes a product off sale. */
export const namesHiding = saying(new RegExp(String.raw`\b(?:${OFF_SALE})|^(?:non|pas|plus|not) `));

const namesCode = saying(
  /\b(?:codes?|id|identifiant|ref|reference|sku|ugs|plu|ean\d*|gtin|barcode|handle|slug|url|numero)\b|^n\b/,
);

const namesBookkeeping = saying(
  /\b(?:marges?|margin|coeff?|coefficient|stock|inventory|total|gros|pro|ancien|precedent|old|compare at|ecart|compte|position|dlc|tare|[cm]m|shipping|expedition|images?|photos?)\b/,
);

/** A code that many rows share is no identifier, and may mean anything. */
const identifies = (title: string, cells: string[]): boolean =>
  namesCode(title) && new Set(cells).size > 0.75 * cells.length;

/** A column that is known not to bear on what a customer pays today. Any other may. */
export const isBesideThePrice = ({ title, cells }: { title: string; cells: string[] }): boolean =>
  saysBuying(title) ||
  namesBookkeeping(title) ||
  (!mentionsPrice(title.replace('€', '')) && (identifies(title, cells) || namesRole(title, 'vatRate')));
