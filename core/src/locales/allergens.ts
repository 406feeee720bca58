import type { Allergen } from '../rules/catalog.ts';
import { catalogText } from './catalog.ts';
import type { Language } from './text.ts';

/** An empty list says "none", and null "not stated". */
export function describeAllergens(allergens: readonly Allergen[] | null, language: Language): string {
  const say = catalogText[language];
  const listed = allergens?.map((allergen) => say.allergens[allergen]).join(', ') ?? say.allergensNotStated;
  return say.containing(listed || say.noAllergens);
}
