import { ALLERGENS, type Allergen } from './catalog.ts';

/** An empty list says "none"; null says "not stated". */
export type Statement = Allergen[] | null;

export const has = (statement: Statement, allergen: Allergen): boolean =>
  statement?.includes(allergen) ?? false;

export const isSameStatement = (one: Statement, other: Statement): boolean =>
  !one === !other && ALLERGENS.every((allergen) => has(one, allergen) === has(other, allergen));

/** "None" is a promise to the customer, so unticking the last allergen does not make it. */
export function toggleAllergen(statement: Statement, toggled: Allergen): Statement {
  const next = ALLERGENS.filter((allergen) => has(statement, allergen) !== (allergen === toggled));
  return next.length > 0 ? next : null;
}

/** What holds for all of them. */
export function sharedStatement(statements: readonly Statement[]): Statement {
  const shared = ALLERGENS.filter((allergen) => statements.every((statement) => has(statement, allergen)));
  return shared.length > 0 || statements.every((statement) => statement?.length === 0) ? shared : null;
}

/** Applies what one person ticked and unticked since `seen` to what is `stored` now. Their "none" wipes no colleague's tick. */
export function mergeStatements(seen: Statement, typed: Statement, stored: Statement): Statement {
  if (isSameStatement(seen, typed)) return stored;
  const merged = ALLERGENS.filter((each) => has(has(seen, each) === has(typed, each) ? stored : typed, each));
  return merged.length > 0 || typed?.length === 0 ? merged : null;
}
