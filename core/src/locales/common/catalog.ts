import type { Stock } from '../../contract/occasions.ts';
import type { Availability } from '../../rules/availability.ts';
import type { Allergen } from '../../rules/catalog.ts';
import type { Season } from '../../rules/special-days.ts';
import { isRunningOut } from '../../rules/stocks.ts';
import { formats, MONDAY_FIRST } from '../formats.ts';
import { countEn, countFr, defineText, type Language } from '../text.ts';
import { describeSeason, describeStock } from './special-days.ts';

/** People say "48 h", but not "120 h". */
const isSaidInDays = (hours: number): boolean => hours > 48 && hours % 24 === 0;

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
    pickOne: 'Au choix',
    ticks: 'Si vous le souhaitez',
    notice: (hours: number) =>
      `À commander ${isSaidInDays(hours) ? countFr(hours / 24, 'jour') : `${hours} h`} à l’avance`,
    onlyFromTo: (first: string, last: string) => `Seulement du ${first} au ${last}`,
    onlyOn: (days: string[]) => `Seulement le ${days.join(', le ').replace(/,([^,]*)$/, ' et$1')}`,
    alcohol: 'Alcool : 18 ans et plus',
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
    pickOne: 'Your choice',
    ticks: 'If you wish',
    notice: (hours) => `Order ${isSaidInDays(hours) ? countEn(hours / 24, 'day') : `${hours} h`} ahead`,
    onlyFromTo: (first, last) => `Only from ${first} to ${last}`,
    onlyOn: (days) => `Only on ${days.join('s, ').replace(/,([^,]*)$/, ' and$1')}s`,
    alcohol: 'Alcohol: 18 or over',
  },
});

export function listAllergens(allergens: readonly Allergen[] | null, language: Language): string {
  const say = catalogText[language];
  const listed = allergens?.map((allergen) => say.allergens[allergen]).join(', ') ?? say.allergensNotStated;
  return listed || say.noAllergens;
}

export const describeAllergens = (allergens: readonly Allergen[] | null, language: Language): string =>
  catalogText[language].containing(listAllergens(allergens, language));

export function describeWeekdays(weekdays: readonly number[], language: Language): string {
  const say = catalogText[language];
  const days = MONDAY_FIRST.filter((day) => weekdays.includes(day));
  const names = days.map(formats[language].weekday);
  const isRun = days.length > 2 && MONDAY_FIRST.join().includes(days.join());
  return isRun ? say.onlyFromTo(names[0] ?? '', names.at(-1) ?? '') : say.onlyOn(names);
}

/** When an item can be had, and by whom: a phrase for each condition that it has. */
export function describeConditions(
  item: Omit<Availability, 'soldOutOn'> & { alcohol: boolean } & Partial<Season & { stocks: Stock[] }>,
  language: Language,
): string[] {
  const { noticeHours, weekdays, alcohol, onlyFor = [], stocks = [] } = item;
  const say = catalogText[language];
  const isPastCutOff = onlyFor.length > 0 && onlyFor.every(({ isClosed }) => isClosed);
  return [
    describeSeason(item, language),
    ...stocks.filter(isRunningOut).map((stock) => describeStock(stock, language, onlyFor)),
    weekdays && onlyFor.length === 0 && describeWeekdays(weekdays, language),
    !isPastCutOff && noticeHours && say.notice(noticeHours),
    alcohol && say.alcohol,
  ].filter((phrase) => typeof phrase === 'string');
}
