import type { Box, Product } from '../contract/catalog.ts';
import type { Offer } from '../contract/order-lines.ts';
import type { Availability } from './availability.ts';
import { firstQuantityOf, offerOfBox, offerOfProduct, stepOf } from './offers.ts';
import { searchAmong } from './search.ts';

/** A product or a box, as anything that lists both sees it. */
export interface Item
  extends
    Offer,
    Availability,
    Pick<Product, 'id' | 'section' | 'description' | 'origin' | 'photoUrl' | 'choices' | 'visible'> {
  /** What Add gives. */
  usualQuantity: number;
}

export const itemsOf = ({ products, boxes }: { products: Product[]; boxes: Box[] }): Item[] => [
  ...boxes.map((box): Item => ({
    ...box,
    ...offerOfBox(box),
    section: 'gift',
    choices: [],
    usualQuantity: box.minGuests,
  })),
  ...products.map((product) => ({
    ...product,
    ...offerOfProduct(product),
    usualQuantity: firstQuantityOf(product),
  })),
];

/** Names outrank families, and families descriptions. */
export const searchAmongItems = (items: readonly Item[]): ((query: string) => Item[]) =>
  searchAmong(items, ({ label, family, description }) => [label, family, description]);

/** Where a stepper's two buttons lead. Below the least comes none, and from none an item's usual portion. */
export function stepsFrom(offer: Offer | Item, quantity: number): { less: number; more: number } {
  const first = 'usualQuantity' in offer ? offer.usualQuantity : offer.minQuantity;
  return {
    less: quantity <= offer.minQuantity ? 0 : quantity - stepOf(offer),
    more: quantity === 0 ? first : Math.max(offer.minQuantity, quantity + stepOf(offer)),
  };
}
