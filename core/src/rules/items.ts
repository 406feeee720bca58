import type { Box, Product } from '../contract/catalog.ts';
import type { Occasion, Stock } from '../contract/occasions.ts';
import type { Offer } from '../contract/order-lines.ts';
import type { Availability } from './availability.ts';
import { firstQuantityOf, offerOfBox, offerOfProduct, stepOf } from './offers.ts';
import { searchAmong, type Search } from './search.ts';
import { seasonOf, type Season } from './special-days.ts';

/** A product or a box, as anything that lists both sees it. */
export interface Item
  extends
    Offer,
    Availability,
    Season,
    Pick<Product, 'id' | 'section' | 'description' | 'origin' | 'photoUrl' | 'choices' | 'visible'> {
  /** What Add gives. */
  usualQuantity: number;
  /** What is left of it today, and for the special days in sight. */
  stocks: Stock[];
}

interface Catalog {
  products: Product[];
  boxes: Box[];
  occasions?: Occasion[];
  stocks?: Stock[];
}

const limitsOf = (id: string, { occasions = [], stocks = [] }: Catalog): Season & Pick<Item, 'stocks'> => ({
  ...seasonOf(id, occasions),
  stocks: stocks.filter(({ itemId }) => itemId === id),
});

/** The names that several products bear, each in its own family. */
export function sharedNamesOf(products: readonly Product[]): Set<string> {
  const [met, shared] = [new Set<string>(), new Set<string>()];
  for (const { name } of products) (met.has(name) ? shared : met).add(name);
  return shared;
}

export function itemsOf(catalog: Catalog): Item[] {
  const sharedNames = sharedNamesOf(catalog.products);
  return [
    ...catalog.boxes.map((box): Item => ({
      ...box,
      ...offerOfBox(box),
      ...limitsOf(box.id, catalog),
      section: 'gift',
      choices: [],
      usualQuantity: box.minGuests,
    })),
    ...catalog.products.map((product) => ({
      ...product,
      ...offerOfProduct({ ...product, hasNamesake: sharedNames.has(product.name) }),
      ...limitsOf(product.id, catalog),
      usualQuantity: firstQuantityOf(product),
    })),
  ];
}

export type SearchedItem = Pick<Item, 'label' | 'family' | 'description' | 'code'>;

/** Names outrank families, and families descriptions. */
export const searchAmongItems = <Found extends SearchedItem>(items: readonly Found[]): Search<Found> =>
  searchAmong(items, ({ label, family, description }) => [label, family, description]);

/** Where a stepper's two buttons lead. Below the least comes none, and from none an item's usual portion. */
export function stepsFrom(offer: Offer | Item, quantity: number): { less: number; more: number } {
  const first = 'usualQuantity' in offer ? offer.usualQuantity : offer.minQuantity;
  return {
    less: quantity <= offer.minQuantity ? 0 : quantity - stepOf(offer),
    more: quantity === 0 ? first : Math.max(offer.minQuantity, quantity + stepOf(offer)),
  };
}

/** Which buttons take a second quick tap: not "Add" nor the last "−", since another comes under the finger. */
export function repeatingSteps(offer: Offer | Item, quantity: number): { less: boolean; more: boolean } {
  return { less: stepsFrom(offer, quantity).less > offer.minQuantity, more: quantity > 0 };
}
