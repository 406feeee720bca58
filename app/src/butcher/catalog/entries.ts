import type { Box } from '@butcher/core/contract/catalog';
import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import type { Language } from '@butcher/core/locales/text';
import type { Section } from '@butcher/core/rules/catalog';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { queryClient } from '../../api/cache';
import { catalogQuery } from './use-catalog';

export type Catalog = OutputOf<'get_catalog'>;

export const isBox = (entry: CatalogEntry): entry is Box => 'contents' in entry;

export const sectionOf = (entry: CatalogEntry): Section => (isBox(entry) ? 'gift' : entry.section);

export const offerOf = (entry: CatalogEntry): Offer =>
  isBox(entry) ? offerOfBox(entry) : offerOfProduct(entry);

/** Shows what the server has just accepted at once, ahead of the refresh that follows every write. */
export function amendCatalog(shopId: string, amend: (catalog: Catalog) => Partial<Catalog>): void {
  queryClient.setQueryData<Catalog>(
    catalogQuery(shopId).queryKey,
    (catalog) => catalog && { ...catalog, ...amend(catalog) },
  );
}

export function showChanged(shopId: string, changes: (Partial<CatalogEntry> & { id: string })[]): void {
  const byId = new Map(changes.map((change) => [change.id, change]));
  const amend = <Entry extends CatalogEntry>(entry: Entry): Entry => ({ ...entry, ...byId.get(entry.id) });
  amendCatalog(shopId, ({ products, boxes }) => ({ products: products.map(amend), boxes: boxes.map(amend) }));
}

/** Boxes have none. */
export const familyOf = (entry: CatalogEntry): string | null => (isBox(entry) ? null : entry.family);

export const countUnstated = (entries: CatalogEntry[]): number =>
  entries.filter(({ allergens }) => !allergens).length;

export interface Group {
  /** Also its key in a list, beside its entries' own ids. */
  id: string;
  title: string;
  entries: CatalogEntry[];
}

/** The boxes, then each family in the shop's order, then the products that have none. No group is empty. */
export function groupsOf(entries: CatalogEntry[], families: string[], language: Language): Group[] {
  const say = catalogListText[language];
  const named = (family: string | null): CatalogEntry[] =>
    entries.filter((entry) => !isBox(entry) && entry.family === family);
  return [
    { id: 'boxes', title: say.boxes, entries: entries.filter(isBox) },
    ...families.map((family) => ({ id: `family ${family}`, title: family, entries: named(family) })),
    { id: 'others', title: families.length > 0 ? say.noFamily : say.products, entries: named(null) },
  ].filter((group) => group.entries.length > 0);
}
