import { defineText } from '../text.ts';

export const posterText = defineText({
  fr: {
    title: 'QR code et affiche',
    code: 'QR code de la boutique',
    lead: 'Ce code ouvre votre boutique sur le téléphone du client. Il ne change jamais : une affiche imprimée reste valable.',
    notOpen: 'Ce code n’ouvre votre boutique que lorsqu’elle est validée.',
    print: 'Imprimer l’affiche',
    share: 'Partager le lien',
    copied: 'Lien copié',
    headline: 'Commandez à l’avance,',
    promise: 'retirez sans attendre.',
    steps: [
      'Visez ce code avec l’appareil photo de votre téléphone',
      'Choisissez vos morceaux et votre heure de retrait',
      'Passez à la boutique : tout est prêt',
    ],
    nothingToInstall: 'Rien à installer.',
  },
  en: {
    title: 'QR code and poster',
    code: 'The shop’s QR code',
    lead: 'This code opens your shop on the customer’s phone. It never changes: a printed poster stays good.',
    notOpen: 'This code opens your shop only while it is approved.',
    print: 'Print the poster',
    share: 'Share the link',
    copied: 'Link copied',
    headline: 'Order ahead,',
    promise: 'collect without queuing.',
    steps: [
      'Point your phone’s camera at this code',
      'Choose your cuts and your pickup time',
      'Come by the shop: it is all ready',
    ],
    nothingToInstall: 'Nothing to install.',
  },
});
