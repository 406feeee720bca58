import { defineText } from '../text.ts';

export const paymentAccountMailText = defineText({
  fr: {
    blocked: {
      subject: 'Vos paiements par carte sont suspendus',
      text: 'Le prestataire de paiement ne laisse plus votre boutique encaisser par carte\u00a0: vos clients ne peuvent plus commander en ligne. La page Paiements dit où en est votre compte, et ce qu’il vous demande.',
    },
    active: {
      subject: 'Vous pouvez encaisser par carte',
      text: 'Votre compte chez le prestataire de paiement est en règle\u00a0: votre boutique peut encaisser par carte dès maintenant.',
    },
    open: 'Ouvrir la page Paiements',
  },
  en: {
    blocked: {
      subject: 'Your card payments are stopped',
      text: 'The payment provider no longer lets your shop take cards, so customers cannot order online. The Payments page says where your account stands, and what the provider asks for.',
    },
    active: {
      subject: 'You can take cards',
      text: 'Your account with the payment provider is in order: your shop can take cards from now on.',
    },
    open: 'Open Payments',
  },
});
