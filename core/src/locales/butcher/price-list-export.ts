import type { Product } from '../../contract/catalog.ts';
import type { BoxParts, BoxRole, Detail } from '../../contract/price-lists.ts';
import { contentsCell } from '../../rules/price-lists/box-rows.ts';
import { choicesCell } from '../../rules/price-lists/details.ts';
import { catalogText } from '../common/catalog.ts';
import { formats, MONDAY_FIRST } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

/** The reader must know each of these words: see rules/price-lists/titles.ts and details.ts. */
export const exportText = defineText({
  fr: {
    fileName: 'catalogue',
    titles: {
      name: 'Nom',
      price: 'Prix TTC',
      unit: 'Unité',
      family: 'Famille',
      section: 'Rayon',
      vatRate: 'TVA',
      visible: 'En vente',
      origin: 'Origine',
      description: 'Description',
      allergens: 'Allergènes',
      pieceGrams: 'Poids d’une pièce (g)',
      minGrams: 'Commande minimale (g)',
      usualQuantity: 'Portion habituelle (g ou pièces)',
      choices: 'Choix proposés',
      noticeHours: 'Délai de commande (h)',
      weekdays: 'Jours de retrait',
      alcohol: 'Alcool',
      code: 'Code',
      guests: 'Convives du colis',
      contents: 'Composition du colis, par personne',
      id: 'Identifiant (ne pas modifier)',
    },
    units: { weight: 'kg', unit: 'pièce', guest: 'personne' },
    to: 'à',
    yes: 'oui',
    no: 'non',
  },
  en: {
    fileName: 'catalog',
    titles: {
      name: 'Name',
      price: 'Price with VAT',
      unit: 'Unit',
      family: 'Family',
      section: 'Section',
      vatRate: 'VAT',
      visible: 'On sale',
      origin: 'Origin',
      description: 'Description',
      allergens: 'Allergens',
      pieceGrams: 'Weight of a piece (g)',
      minGrams: 'Minimum order (g)',
      usualQuantity: 'Usual portion (g or pieces)',
      choices: 'Choices',
      noticeHours: 'Notice (h)',
      weekdays: 'Pickup days',
      alcohol: 'Alcohol',
      code: 'Code',
      guests: 'Guests of a box',
      contents: 'Composition of a box, per guest',
      id: 'Identifier (do not change)',
    },
    units: { weight: 'kg', unit: 'piece', guest: 'guest' },
    to: 'to',
    yes: 'yes',
    no: 'no',
  },
});

/** A spreadsheet would take "2-12" for a date. */
export const boxCell = (box: BoxParts, role: BoxRole, language: Language): string =>
  role === 'guests'
    ? `${box.minGuests} ${exportText[language].to} ${box.maxGuests}`
    : contentsCell(box.contents);

/** A detail as the export writes it, and as the preview shows it. Empty where the product has none. */
export function detailCell(product: Pick<Product, Detail>, detail: Detail, language: Language): string {
  const [say, catalog, format] = [exportText[language], catalogText[language], formats[language]];
  const { allergens, weekdays } = product;
  switch (detail) {
    case 'section':
      return catalog.sections[product.section];
    case 'vatRate':
      return format.vatRate(product.vatRate);
    case 'visible':
    case 'alcohol':
      return product[detail] ? say.yes : say.no;
    case 'allergens':
      return allergens
        ? allergens.map((each) => catalog.allergens[each]).join(', ') || catalog.noAllergens
        : '';
    case 'choices':
      return choicesCell(product.choices);
    case 'weekdays':
      return MONDAY_FIRST.filter((day) => weekdays?.includes(day))
        .map(format.weekday)
        .join(', ');
    default:
      return String(product[detail] ?? '');
  }
}
