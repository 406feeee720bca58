import { defineText } from '../text.ts';

export const otherAppsText = defineText({
  fr: {
    notPrinted: 'L’impression n’a pas pu démarrer. Réessayez.',
    cannotOpen: (address: string) => `Aucune application de cet appareil n’ouvre ${address}`,
  },
  en: {
    notPrinted: 'Printing could not start. Try again.',
    cannotOpen: (address) => `No app on this device opens ${address}`,
  },
});
