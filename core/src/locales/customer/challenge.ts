import { defineText } from '../text.ts';

export const abandonChallengeText = defineText({
  fr: {
    question: 'Votre banque attend votre confirmation. Abandonner ce paiement ?',
    stay: 'Continuer le paiement',
    abandon: 'Abandonner le paiement',
  },
  en: {
    question: 'Your bank is waiting for your answer. Abandon this payment?',
    stay: 'Go on with the payment',
    abandon: 'Abandon the payment',
  },
});

export const interruptedPaymentText = defineText({
  fr: { finishFirst: 'Terminez ou fermez ce paiement avant d’ouvrir une autre page.' },
  en: { finishFirst: 'Finish or close this payment before you open another page.' },
});
