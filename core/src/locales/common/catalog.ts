import type { Allergen } from '../../rules/catalog.ts';
import { defineText, type Language } from '../text.ts';

export const catalogText = defineText({
  fr: {
    sections: { everyday: 'Quotidien', grill: 'Grillades', family: 'En famille', gift: 'Colis' },
    allergens: {
      gluten: 'gluten',
      crustaceans: 'crustacés',
      eggs: 'œufs',
      fish: 'poisson',
      peanuts: 'arachides',
      soy: 'soja',
      milk: 'lait',
      nuts: 'fruits à coque',
      celery: 'céleri',
      mustard: 'moutarde',
      sesame: 'sésame',
      sulphites: 'sulfites',
      lupin: 'lupin',
      molluscs: 'mollusques',
    },
    containing: (allergens: string) => `Allergènes : ${allergens}`,
    allergensLabel: 'Allergènes',
    vat: 'TVA',
    vatUses: { 550: 'Alimentaire', 1000: 'Plat chaud', 2000: 'Alcool' },
    noAllergens: 'aucun',
    allergensNotStated: 'non précisés',
    pieceOf: (weight: string) => `env. ${weight} la pièce`,
    measures: { pieces: 'Nombre de pièces', grams: 'Poids', guests: 'Nombre de personnes' },
    removeLine: 'Enlever',
    add: 'Ajouter',
    addNamed: (label: string) => `Ajouter ${label}`,
    more: (label: string) => `Plus : ${label}`,
    less: (label: string) => `Moins : ${label}`,
    remove: (label: string) => `Enlever ${label}`,
    soldOut: 'Épuisé aujourd’hui',
  },
  en: {
    sections: { everyday: 'Everyday', grill: 'Grill', family: 'Family meals', gift: 'Boxes' },
    allergens: {
      gluten: 'gluten',
      crustaceans: 'crustaceans',
      eggs: 'eggs',
      fish: 'fish',
      peanuts: 'peanuts',
      soy: 'soy',
      milk: 'milk',
      nuts: 'nuts',
      celery: 'celery',
      mustard: 'mustard',
      sesame: 'sesame',
      sulphites: 'sulphites',
      lupin: 'lupin',
      molluscs: 'molluscs',
    },
    containing: (allergens) => `Allergens: ${allergens}`,
    allergensLabel: 'Allergens',
    vat: 'VAT',
    vatUses: { 550: 'Food', 1000: 'Hot food', 2000: 'Alcohol' },
    noAllergens: 'none',
    allergensNotStated: 'not stated',
    pieceOf: (weight) => `about ${weight} each`,
    measures: { pieces: 'Number of pieces', grams: 'Weight', guests: 'Number of guests' },
    removeLine: 'Remove',
    add: 'Add',
    addNamed: (label) => `Add ${label}`,
    more: (label) => `More: ${label}`,
    less: (label) => `Less: ${label}`,
    remove: (label) => `Remove ${label}`,
    soldOut: 'Sold out today',
  },
});

export function describeAllergens(allergens: readonly Allergen[] | null, language: Language): string {
  const say = catalogText[language];
  const listed = allergens?.map((allergen) => say.allergens[allergen]).join(', ') ?? say.allergensNotStated;
  return say.containing(listed || say.noAllergens);
}
