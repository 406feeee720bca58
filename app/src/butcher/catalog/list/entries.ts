import type { Box } from '@butcher/core/contract/catalog';
import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { Offer } from '@butcher/core/contract/order-lines';
import type { Section } from '@butcher/core/rules/catalog';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { queryClient } from '../../../api/cache';
import { operationQuery } from '../../../api/hooks';

export type Catalog = OutputOf<'get_catalog'>;

export const isBox = (entry: CatalogEntry): entry is Box => 'contents' in entry;

export const sectionOf = (entry: CatalogEntry): Section => (isBox(entry) ? 'gift' : entry.section);

export const offerOf = (entry: CatalogEntry): Offer =>
  isBox(entry) ? offerOfBox(entry) : offerOfProduct(entry);

/** Shows the server's answer in the list at once, ahead of the refresh that follows every write. */
export function showChanged(changed: CatalogEntry, { shopId }: { shopId: string }): void {
  const replace = <Entry extends CatalogEntry>(entries: Entry[]): Entry[] =>
    entries.map((entry) => (entry.id === changed.id ? { ...entry, ...changed } : entry));
  queryClient.setQueryData<Catalog>(
    operationQuery('get_catalog', { shopId }).queryKey,
    (catalog) =>
      catalog && { ...catalog, products: replace(catalog.products), boxes: replace(catalog.boxes) },
  );
}
