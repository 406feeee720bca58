import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import type { InputOf } from '@butcher/core/contract/operations';
import { has, sharedStatement, toggleAllergen, type Statement } from '@butcher/core/rules/allergens';
import { ALLERGENS } from '@butcher/core/rules/catalog';
import { useCallback, useState } from 'react';
import type { Group } from '../entries';
import { draftedStatement, isChanged, keepTicks, useDrafts } from './drafts';

export type StateAllergens = (entries: CatalogEntry[], statement: Statement) => void;

export interface Statements {
  /** What the grid shows for an entry, and so what a save would store. */
  shownFor: (entry: CatalogEntry) => Statement;
  isUnsaved: (entry: CatalogEntry) => boolean;
  /** Its only ticks are its family's, which may not be all that it contains. It is not saved so. */
  isPartial: (entry: CatalogEntry) => boolean;
  isLeft: (entry: CatalogEntry) => boolean;
  toSave: InputOf<'set_allergens'>['items'];
  state: StateAllergens;
  /** Changes what a whole family shares, and leaves each product its own ticks. */
  stateForFamily: (family: Group, shared: Statement) => void;
  /** Says that they contain nothing but what is shown. */
  settle: (entries: CatalogEntry[]) => void;
}

/** Ticks wait for Save, so that customers never read half of a product's allergens. */
export function useStatements(shopId: string, entries: CatalogEntry[]): Statements {
  const drafts = useDrafts(shopId);
  // By family and allergen, so that taking back a slip leaves each product what it had.
  const [beforeTick, setBeforeTick] = useState<Partial<Record<string, Map<string, Statement>>>>({});

  const shownFor = (entry: CatalogEntry): Statement => draftedStatement(entry, drafts);
  const isUnsaved = (entry: CatalogEntry): boolean => isChanged(entry, drafts);
  const isPartial = ({ id, allergens }: CatalogEntry): boolean => !allergens && !!drafts[id]?.isPartial;
  const isLeft = (entry: CatalogEntry): boolean => !shownFor(entry) || isPartial(entry);

  const state = useCallback<StateAllergens>(
    (stated, typed) =>
      keepTicks(
        shopId,
        stated.map((entry) => ({ entry, typed })),
      ),
    [shopId],
  );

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
    const ticks = members.flatMap((entry) => {
      const [own, former = null] = [shownFor(entry), earlier?.get(entry.id)];
      if (has(own, allergen) === has(shared, allergen) || has(former, allergen)) return [];
      const typed = toggleAllergen(own, allergen) ?? (former?.length === 0 ? [] : null);
      return { entry, typed, isPartial: typed !== null && isLeft(entry) };
    });
    keepTicks(shopId, ticks);
  }

  return {
    shownFor,
    isUnsaved,
    isPartial,
    isLeft,
    toSave: entries
      .filter((entry) => isUnsaved(entry) && !isPartial(entry))
      .map((entry) => ({ id: entry.id, seen: entry.allergens, allergens: shownFor(entry) })),
    state,
    stateForFamily,
    settle: (left) =>
      keepTicks(
        shopId,
        left.map((entry) => ({ entry, typed: shownFor(entry) ?? [] })),
      ),
  };
}
