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
  /** Its only ticks are its family's, which may not be all that it contains. It is not saved so. */
  isPartial: (entry: CatalogEntry) => boolean;
  isLeft: (entry: CatalogEntry) => boolean;
  unsaved: InputOf<'set_allergens'>['items'];
  state: StateAllergens;
  /** Changes what a whole family shares, and leaves each product its own ticks. */
  stateForFamily: (family: Group, shared: Statement) => void;
  /** Drops the ticks that are being saved, and leaves those that come later. */
  forget: () => void;
}

type Drafts = Partial<Record<string, { seen: Statement; typed: Statement; isPartial: boolean }>>;

/** Ticks wait for Save, so that customers never read half of a product's allergens. They lie over a colleague's changes. */
export function useStatements(entries: CatalogEntry[]): Statements {
  const [drafts, setDrafts] = useState<Drafts>({});
  // By family and allergen, so that taking back a slip leaves each product what it had.
  const [beforeTick, setBeforeTick] = useState<Partial<Record<string, Map<string, Statement>>>>({});

  function shownFor({ id, allergens }: CatalogEntry): Statement {
    const draft = drafts[id];
    if (!draft) return allergens;
    return draft.seen === allergens ? draft.typed : mergeStatements(draft.seen, draft.typed, allergens);
  }

  const isPartial = ({ id, allergens }: CatalogEntry): boolean => !allergens && !!drafts[id]?.isPartial;
  const isLeft = (entry: CatalogEntry): boolean => !shownFor(entry) || isPartial(entry);

  const state = useCallback((stated: CatalogEntry[], typed: Statement, isUnread = false) => {
    const draft = { typed, isPartial: isUnread && typed !== null };
    const added = stated.map(({ id, allergens }) => [id, { seen: allergens, ...draft }] as const);
    setDrafts((before) => ({ ...before, ...Object.fromEntries(added) }));
  }, []);

  function stateForFamily({ id: familyId, entries: members }: Group, shared: Statement): void {
    const unstated = members.filter((entry) => !shownFor(entry));
    if (shared?.length === 0) return state(unstated, []);
    const before = sharedStatement(members.map(shownFor));
    const allergen = ALLERGENS.find((each) => has(before, each) !== has(shared, each));
    if (!allergen) return state(members, null);

    const key = `${familyId} ${allergen}`;
    const earlier = has(shared, allergen) ? undefined : beforeTick[key];
    const now = new Map(members.map((entry) => [entry.id, shownFor(entry)]));
    setBeforeTick({ ...beforeTick, [key]: has(shared, allergen) ? now : undefined });
    for (const entry of members) {
      const [own, former = null] = [shownFor(entry), earlier?.get(entry.id)];
      if (has(own, allergen) === has(shared, allergen) || has(former, allergen)) continue;
      state([entry], toggleAllergen(own, allergen) ?? (former?.length === 0 ? [] : null), isLeft(entry));
    }
  }

  return {
    shownFor,
    isPartial,
    isLeft,
    unsaved: entries
      .filter((entry) => entry.id in drafts && !isPartial(entry))
      .filter((entry) => !isSameStatement(entry.allergens, shownFor(entry)))
      .map((entry) => ({ id: entry.id, seen: entry.allergens, allergens: shownFor(entry) })),
    state,
    stateForFamily,
    forget: () =>
      setDrafts((now) =>
        Object.fromEntries(
          Object.entries(now).filter(([id, draft]) => draft !== drafts[id] || draft?.isPartial),
        ),
      ),
  };
}
