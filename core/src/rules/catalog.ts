export const SECTIONS = ['everyday', 'grill', 'family', 'gift'] as const;
export type Section = (typeof SECTIONS)[number];

/** The fourteen that the EU requires to be declared. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];
