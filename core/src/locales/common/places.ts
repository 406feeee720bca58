import { defineText } from '../text.ts';

export const placesText = defineText({
  fr: {
    example: 'Lyon, 69003…',
    suggestions: 'Communes',
    nothingFound: 'Aucune commune ne correspond. Vérifiez l’orthographe, ou essayez le code postal.',
  },
  en: {
    example: 'Lyon, 69003…',
    suggestions: 'Towns',
    nothingFound: 'No town matches. Check the spelling, or try the postcode.',
  },
});
