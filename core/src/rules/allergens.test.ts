import { expect, test } from 'vitest';
import { mergeStatements, toggleAllergen } from './allergens.ts';

test.for([
  { seen: null, typed: ['milk'], stored: ['eggs'], merged: ['eggs', 'milk'] },
  { seen: null, typed: [], stored: ['eggs'], merged: ['eggs'] },
  { seen: null, typed: [], stored: null, merged: [] },
  { seen: null, typed: null, stored: [], merged: [] },
  { seen: ['milk'], typed: [], stored: ['eggs', 'milk'], merged: ['eggs'] },
  { seen: ['eggs', 'milk'], typed: ['eggs'], stored: ['milk'], merged: null },
])(
  '$seen, changed to $typed here and to $stored elsewhere, gives $merged',
  ({ seen, typed, stored, merged }) => {
    expect(mergeStatements(seen, typed, stored)).toEqual(merged);
  },
);

test('unticking the last allergen promises nothing', () => {
  expect(toggleAllergen(['milk'], 'milk')).toBeNull();
});
