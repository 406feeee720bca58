import { defineText } from './text.ts';

export const shopsText = defineText({
  fr: {
    title: 'Boucheries',
    nextSlot: (moment: string) => `Retrait dès ${moment}`,
    noSlot: 'Aucun créneau libre pour le moment',
    empty: 'Aucune boucherie pour l’instant',
    emptyHelp: 'Les boucheries partenaires apparaîtront ici dès leur ouverture.',
  },
  en: {
    title: 'Shops',
    nextSlot: (moment) => `Next pickup ${moment}`,
    noSlot: 'No free slot at the moment',
    empty: 'No shops yet',
    emptyHelp: 'Partner shops will show here as soon as they open.',
  },
});
