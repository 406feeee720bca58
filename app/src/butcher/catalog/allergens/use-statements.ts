import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import type { InputOf } from '@butcher/core/contract/operations';
import {
  has,
  isSameStatement,
  mergeStatements,
  sharedStatement,
  toggleAllergen,
  type Statement,
} from '@butcher/core/rules/allergens';
import { ALLERGENS } from '@butcher/core/rules/catalog';
import { useCallback, useState } from 'react';
import type { Group } from '../entries';

export type StateAllergens = (entries: CatalogEntry[], statement: Statement) => void;

export interface Statements {
  /** What the grid shows for an entry, and so what a save would store. */
  shownFor: (entry: CatalogEntry) => Statement;
  unsaved: InputOf<'set_allergens'>['items'];
  state: StateAllergens;
  /** Changes what a whole family shares, and leaves each product its own ticks. */
  stateForFamily: (family: Group, shared: Statement) => void;
  /** Drops the ticks made so far, and leaves those that come later. */
  forget: () => void;
}

type Drafts = Partial<Record<string, { seen: Statement; typed: Statement }>>;

/** Ticks wait for Save, so that customers never read half of a product's allergens. They lie over a colleague's changes. */
export function useStatements(entries: CatalogEntry[]): Statements {
  const [drafts, setDrafts] = useState<Drafts>({});
  // By family and allergen, so that taking back a slip spares the products that had it before.
  const [tickedBefore, setTickedBefore] = useState<Partial<Record<string, string[]>>>({});

  function shownFor({ id, allergens }: CatalogEntry): Statement {
    const draft = drafts[id];
    if (!draft) return allergens;
    return draft.seen === allergens ? draft.typed : mergeStatements(draft.seen, draft.typed, allergens);
  }

  const state = useCallback<StateAllergens>((stated, typed) => {
    const added = stated.map(({ id, allergens }) => [id, { seen: allergens, typed }] as const);
    setDrafts((before) => ({ ...before, ...Object.fromEntries(added) }));
  }, []);

  function stateForFamily({ id: familyId, entries: members }: Group, shared: Statement): void {
    const unstated = members.filter((entry) => !shownFor(entry));
    if (shared?.length === 0) return state(unstated, []);
    const before = sharedStatement(members.map(shownFor));
    const allergen = ALLERGENS.find((each) => has(before, each) !== has(shared, each));
    if (!allergen) return state(members, null);

    const key = `${familyId} ${allergen}`;
    const isTicking = has(shared, allergen);
    const ticked = members.filter((entry) => has(shownFor(entry), allergen)).map(({ id }) => id);
    const spared = isTicking ? ticked : (tickedBefore[key] ?? []);
    setTickedBefore({ ...tickedBefore, [key]: isTicking ? ticked : [] });
    for (const entry of members)
      if (!spared.includes(entry.id)) state([entry], toggleAllergen(shownFor(entry), allergen));
  }

  return {
    shownFor,
    unsaved: entries
      .filter((entry) => entry.id in drafts && !isSameStatement(entry.allergens, shownFor(entry)))
      .map((entry) => ({ id: entry.id, seen: entry.allergens, allergens: shownFor(entry) })),
    state,
    stateForFamily,
    forget: () =>
      setDrafts((now) =>
        Object.fromEntries(Object.entries(now).filter(([id, draft]) => draft !== drafts[id])),
      ),
  };
}
