import { defineText } from '../text.ts';

export const gettingThereText = defineText({
  fr: {
    directions: 'Itinéraire',
    addToCalendar: 'Ajouter à l’agenda',
    appointment: (shop: string) => `Retrait · ${shop}`,
    noMaps: 'Aucune application de cartes n’a pu s’ouvrir.',
    noCalendar: 'L’agenda n’a pas pu s’ouvrir. Vérifiez son autorisation dans les réglages.',
  },
  en: {
    directions: 'Directions',
    addToCalendar: 'Add to calendar',
    appointment: (shop) => `Pickup · ${shop}`,
    noMaps: 'No map app could be opened.',
    noCalendar: 'The calendar could not be opened. Check its permission in the settings.',
  },
});
