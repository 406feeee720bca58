import { defineText } from '../text.ts';

export const abandonChallengeText = defineText({
  fr: {
    title: 'Abandonner ce paiement ?',
    text: 'Votre banque attend votre confirmation, ici ou dans son application.',
    confirm: 'Abandonner le paiement',
  },
  en: {
    title: 'Abandon this payment?',
    text: 'Your bank is waiting for you to confirm it, here or in its app.',
    confirm: 'Abandon the payment',
  },
});
