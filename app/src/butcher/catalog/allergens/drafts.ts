import { Allergens } from '@butcher/core/contract/catalog';
import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { isSameStatement, mergeStatements, type Statement } from '@butcher/core/rules/allergens';
import { use, useEffect } from 'react';
import * as v from 'valibot';
import { countAsUnsent } from '../../../api/outbox';
import { createStoredState, personalKey } from '../../../device/stored-state';
import type { Catalog } from '../entries';
import { useCatalog } from '../use-catalog';

const Draft = v.object({ seen: Allergens, typed: Allergens, isPartial: v.boolean() });
/** By product or box. */
const Drafts = v.record(v.string(), v.optional(Draft));
type Drafts = v.InferOutput<typeof Drafts>;

/** By shop. They are stored, since a phone may close the app without a question. */
const useStored = createStoredState(
  personalKey('allergen-drafts'),
  v.record(v.string(), v.optional(Drafts)),
  {},
);

countAsUnsent('outbox-allergens', useStored, (shops) =>
  Object.values(shops).some((drafts = {}) => Object.keys(drafts).length > 0),
);

interface Ticks {
  entry: CatalogEntry;
  typed: Statement;
  isPartial?: boolean;
}

/** Each call stores all the drafts again, so a family's ticks come in one. */
export function keepTicks(shopId: string, ticks: Ticks[]): void {
  const added = ticks.map(
    ({ entry, typed, isPartial = false }) => [entry.id, { seen: entry.allergens, typed, isPartial }] as const,
  );
  useStored.setState((shops) => ({ [shopId]: { ...shops[shopId], ...Object.fromEntries(added) } }));
}

export const discardDrafts = (shopId: string): void => useStored.setState({ [shopId]: undefined });

/** This person's ticks lie over a colleague's changes. */
export function draftedStatement({ id, allergens }: CatalogEntry, drafts: Drafts): Statement {
  const draft = drafts[id];
  if (!draft) return allergens;
  const { seen, typed } = draft;
  return isSameStatement(seen, allergens) ? typed : mergeStatements(seen, typed, allergens);
}

export const isChanged = (entry: CatalogEntry, drafts: Drafts): boolean =>
  entry.id in drafts && !isSameStatement(entry.allergens, draftedStatement(entry, drafts));

/**
 * A draft ends once the catalog says the same, whether or not its save was answered, or once its item is deleted.
 * A stale catalog may only be older than the item.
 */
function forgetEnded(shopId: string, { products, boxes }: Catalog, isStale: boolean): void {
  const drafts = useStored.getState()[shopId] ?? {};
  const entries = new Map([...products, ...boxes].map((entry) => [entry.id, entry]));
  const kept = Object.entries(drafts).filter(([id]) => {
    const entry = entries.get(id);
    return entry ? isChanged(entry, drafts) : isStale;
  });
  if (kept.length < Object.keys(drafts).length) useStored.setState({ [shopId]: Object.fromEntries(kept) });
}

export function useDrafts(shopId: string): Drafts {
  use(useStored.restored);
  const { data: catalog, isStale } = useCatalog(shopId);
  useEffect(() => catalog && forgetEnded(shopId, catalog, isStale), [shopId, catalog, isStale]);
  return useStored((shops) => shops[shopId]) ?? {};
}
