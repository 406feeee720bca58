import { Allergens } from '@butcher/core/contract/catalog';
import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { isSameStatement, mergeStatements, type Statement } from '@butcher/core/rules/allergens';
import { use, useEffect } from 'react';
import * as v from 'valibot';
import { countAsUnsent } from '../../../api/outbox';
import { createStoredState, personalKey } from '../../../device/stored-state';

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

/** A draft ends once the catalog says the same, whether or not its save was answered. */
function forgetSaved(shopId: string, entries: CatalogEntry[]): void {
  const drafts = useStored.getState()[shopId] ?? {};
  const saved = new Set(entries.filter((entry) => !isChanged(entry, drafts)).map(({ id }) => id));
  const kept = Object.entries(drafts).filter(([id]) => !saved.has(id));
  if (kept.length < Object.keys(drafts).length) useStored.setState({ [shopId]: Object.fromEntries(kept) });
}

export function useDrafts(shopId: string, entries: CatalogEntry[]): Drafts {
  use(useStored.restored);
  useEffect(() => forgetSaved(shopId, entries), [shopId, entries]);
  return useStored((shops) => shops[shopId]) ?? {};
}
