import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import type { InputOf } from '@butcher/core/contract/operations';
import { isSameStatement, mergeStatements, type Statement } from '@butcher/core/rules/allergens';
import { useCallback, useState } from 'react';

export type StateAllergens = (entries: CatalogEntry[], statement: Statement) => void;

export interface Statements {
  /** What the grid shows for an entry, and so what a save would store. */
  shownFor: (entry: CatalogEntry) => Statement;
  unsaved: InputOf<'set_allergens'>['items'];
  state: StateAllergens;
  /** Drops the ticks made so far, and leaves those that come later. */
  forget: () => void;
}

type Drafts = Partial<Record<string, { seen: Statement; typed: Statement }>>;

/** Ticks wait for Save, so that customers never read half of a product's allergens. They lie over a colleague's changes. */
export function useStatements(entries: CatalogEntry[]): Statements {
  const [drafts, setDrafts] = useState<Drafts>({});

  function shownFor({ id, allergens }: CatalogEntry): Statement {
    const draft = drafts[id];
    if (!draft) return allergens;
    return draft.seen === allergens ? draft.typed : mergeStatements(draft.seen, draft.typed, allergens);
  }

  return {
    shownFor,
    unsaved: entries
      .filter((entry) => entry.id in drafts && !isSameStatement(entry.allergens, shownFor(entry)))
      .map((entry) => ({ id: entry.id, seen: entry.allergens, allergens: shownFor(entry) })),
    state: useCallback((stated, typed) => {
      const added = stated.map(({ id, allergens }) => [id, { seen: allergens, typed }] as const);
      setDrafts((before) => ({ ...before, ...Object.fromEntries(added) }));
    }, []),
    forget: () =>
      setDrafts((now) =>
        Object.fromEntries(Object.entries(now).filter(([id, draft]) => draft !== drafts[id])),
      ),
  };
}
