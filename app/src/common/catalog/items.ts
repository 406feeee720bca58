import type { Box, Product } from '@butcher/core/contract/catalog';
import type { Offer } from '@butcher/core/contract/order-lines';
import type { Section } from '@butcher/core/rules/catalog';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { fold } from '@butcher/core/rules/search';
import type { Drawing } from '../../ui/Picture';

/** A product or a box, as anything that lists both sees it. */
export interface Item
  extends
    Offer,
    Pick<Product, 'id' | 'section' | 'description' | 'origin' | 'photoUrl' | 'soldOutOn' | 'visible'> {}

export const itemsOf = ({ products, boxes }: { products: Product[]; boxes: Box[] }): Item[] => [
  ...boxes.map((box): Item => ({ ...box, ...offerOfBox(box), section: 'gift', origin: null })),
  ...products.map((product) => ({ ...product, ...offerOfProduct(product) })),
];

const DRAWINGS_BY_NAME: [RegExp, Drawing][] = [
  [/\b(cl|vin|cidre|biere)\b|cotes du/, 'wine-bottle'],
  [/barbecue|brochette/, 'barbecue'],
  [/saucisson|rosette|terrine|pate|rillette|foie gras|chorizo/, 'sliced-sausage'],
  [/saucisse|merguez|chipo|boudin|andouill|quenelle/, 'sausage'],
  [/cuisse|pilon|blanc de|magret|dinde|cordon/, 'chicken-leg'],
  [/poulet|pintade|chapon|canard|volaille|caille/, 'roast-chicken'],
  [/jambon|gigot|epaule|jarret/, 'ham-shank'],
  [/lard|poitrine|bacon|travers/, 'bacon'],
  [/bourguignon|blanquette|pot au feu|saute|osso|lasagne|farci/, 'cooking-pot'],
  [/\boeufs?\b/, 'raw-egg'],
  [/cote|steak|filet|bavette|onglet/, 'steak'],
];

const DRAWINGS_BY_SECTION: Record<Section, Drawing> = {
  everyday: 'steak',
  grill: 'barbecue',
  family: 'meat',
  gift: 'basket',
};

export function drawingOf({ label, section }: Pick<Item, 'label' | 'section'>): Drawing {
  const name = fold(label);
  return DRAWINGS_BY_NAME.find(([words]) => words.test(name))?.[1] ?? DRAWINGS_BY_SECTION[section];
}
