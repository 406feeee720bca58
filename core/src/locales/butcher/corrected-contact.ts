import { defineText } from '../text.ts';

export const correctedContactText = defineText({
  fr: {
    corrected: 'Un collègue a corrigé la fiche de ce client entre-temps. Touchez celle à garder.',
    theirs: 'Sa correction',
    own: 'La vôtre',
    chooseFirst: 'Choisissez d’abord la fiche, en haut de la page.',
  },
  en: {
    corrected: 'A colleague has corrected this customer’s details meanwhile. Tap those to keep.',
    theirs: 'Their correction',
    own: 'Yours',
    chooseFirst: 'First choose the details, at the top of the page.',
  },
});
