import { SIMILAR_MARGIN_PERCENT } from '../../rules/consent.ts';
import { defineText } from '../text.ts';

export const ifMissingText = defineText({
  fr: {
    question: 'S’il manque un article',
    answers: { ask: 'Me demander', similar: 'Un produit proche', leave_out: 'M’en passer' },
    meanings: {
      similar: `Le boucher peut le remplacer sans vous demander, pour ${SIMILAR_MARGIN_PERCENT} % de plus au maximum et sans allergène en plus.`,
      leave_out: 'Le boucher l’enlève de la commande sans vous demander, et vous ne le payez pas.',
    },
  },
  en: {
    question: 'If something is missing',
    answers: { ask: 'Ask me', similar: 'A similar product', leave_out: 'Leave it out' },
    meanings: {
      similar: `The butcher may replace it without asking, for at most ${SIMILAR_MARGIN_PERCENT}% more and with no added allergen.`,
      leave_out: 'The butcher takes it off the order without asking, and you do not pay for it.',
    },
  },
});
