import { defineText } from '../text.ts';

export const savedCardsText = defineText({
  fr: {
    title: 'Cartes enregistrées',
    expires: (expiry: string) => `Expire fin ${expiry}`,
    remove: 'Retirer',
    question: (card: string, shop: string) => ({
      title: 'Retirer cette carte\u00a0?',
      text: `${card} ne vous sera plus proposée chez ${shop}. Vos commandes déjà passées sont maintenues.`,
      confirm: 'Retirer la carte',
    }),
    removed: 'Carte retirée',
    notListed: 'Vos cartes enregistrées n’ont pas pu être affichées.',
  },
  en: {
    title: 'Saved cards',
    expires: (expiry) => `Expires ${expiry}`,
    remove: 'Remove',
    question: (card, shop) => ({
      title: 'Remove this card?',
      text: `${card} will no longer be offered at ${shop}. Orders already placed stand.`,
      confirm: 'Remove the card',
    }),
    removed: 'Card removed',
    notListed: 'Your saved cards could not be shown.',
  },
});
