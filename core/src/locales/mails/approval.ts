import { defineText } from '../text.ts';

export const approvalMailText = defineText({
  fr: {
    ready: {
      subject: 'Boutique à valider',
      text: 'Cette boutique a terminé sa mise en place et attend votre validation.',
      owner: (name: string, email: string) => `Responsable\u00a0: ${name}, ${email}`,
      slug: (slug: string) => `Identifiant (slug)\u00a0: ${slug}`,
    },
    approved: {
      subject: 'Votre boutique est validée',
      text: 'Les clients voient votre boutique dès maintenant. Dans l’onglet Boutique, vous trouverez l’affiche avec votre QR code et, s’il en reste, les étapes à terminer.',
      open: 'Ouvrir ma boutique',
    },
  },
  en: {
    ready: {
      subject: 'Shop to approve',
      text: 'This shop has finished its set-up and awaits your approval.',
      owner: (name, email) => `Owner: ${name}, ${email}`,
      slug: (slug) => `Slug: ${slug}`,
    },
    approved: {
      subject: 'Your shop is approved',
      text: 'Customers see your shop from now on. The Shop tab has the poster with your QR code, and anything that is left to set up.',
      open: 'Open my shop',
    },
  },
});
