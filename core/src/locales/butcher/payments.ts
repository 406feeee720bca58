import { defineText, orElse } from '../text.ts';

const LABELS_LISTED = 4;

/** What a shop reads in its provider's dashboard, which is French as its bank statements are. */
export const providerText = {
  payment: (number: number, labels: readonly string[]): string =>
    `Commande n°\u00a0${number} · ${labels.slice(0, LABELS_LISTED).join(', ')}${labels.length > LABELS_LISTED ? '…' : ''}`,
};

export const paymentsText = defineText({
  fr: {
    title: 'Paiements',
    statuses: orElse(
      { title: 'Compte d’encaissement', text: 'Son état est indiqué dans votre tableau de bord.' },
      {
        none: {
          title: 'Recevez l’argent de vos ventes',
          text: 'Notre prestataire de paiement vous ouvre un compte à votre nom, et vire vos ventes à votre banque. Ayez sous la main votre SIRET, votre pièce d’identité et l’IBAN de la boutique.',
        },
        incomplete: {
          title: 'Dossier à compléter',
          text: 'Vos clients ne peuvent pas commander tant que le prestataire de paiement n’a pas tout reçu.',
        },
        in_review: {
          title: 'Vérification en cours',
          text: 'Le prestataire de paiement examine votre dossier. Les paiements par carte s’ouvriront d’eux-mêmes dès qu’il aura terminé.',
        },
        active: {
          title: 'Vous pouvez encaisser par carte',
          text: 'Vos virements, les frais du prestataire et les litiges se trouvent dans votre tableau de bord.',
        },
        closed: {
          title: 'Compte d’encaissement fermé',
          text: 'Ce compte ne peut plus encaisser, et vos clients ne peuvent pas commander. Écrivez-nous.',
        },
      },
    ),
    missingTitle: 'Le prestataire vous demande',
    missing: orElse('D’autres renseignements', {
      business: 'Les renseignements sur l’entreprise',
      people: 'L’identité des dirigeants',
      documents: 'Un justificatif',
      bank_account: 'L’IBAN de la boutique',
      terms: 'L’acceptation de ses conditions',
      other: 'D’autres renseignements',
    }),
    begin: 'Configurer les paiements',
    resume: 'Compléter mon dossier',
    checkAgain: 'Actualiser',
    dashboard: 'Ouvrir mon tableau de bord',
    notOpened: 'La page n’a pas pu s’ouvrir. Réessayez.',
    done: {
      title: 'Revenez à l’application',
      text: 'Fermez cette page\u00a0: l’application vous dira où en est votre dossier.',
    },
  },
  en: {
    title: 'Payments',
    statuses: orElse(
      { title: 'Payment account', text: 'Your dashboard says where it stands.' },
      {
        none: {
          title: 'Get paid for your sales',
          text: 'Our payment provider opens an account in your name, and pays your sales into your bank. Have your SIRET, your identity document and the shop’s IBAN at hand.',
        },
        incomplete: {
          title: 'Details missing',
          text: 'Customers cannot order until the payment provider has everything.',
        },
        in_review: {
          title: 'Being checked',
          text: 'The payment provider is checking your details. Card payments open by themselves once it has finished.',
        },
        active: {
          title: 'You can take cards',
          text: 'Your payouts, the provider’s fees and any disputes are in your dashboard.',
        },
        closed: {
          title: 'Payment account closed',
          text: 'This account can no longer take cards, and customers cannot order. Write to us.',
        },
      },
    ),
    missingTitle: 'The provider asks you for',
    missing: orElse('Other details', {
      business: 'Details of the business',
      people: 'The identity of those who run it',
      documents: 'A supporting document',
      bank_account: 'The shop’s IBAN',
      terms: 'Your acceptance of its terms',
      other: 'Other details',
    }),
    begin: 'Set up payments',
    resume: 'Give the missing details',
    checkAgain: 'Check again',
    dashboard: 'Open my dashboard',
    notOpened: 'The page could not be opened. Try again.',
    done: {
      title: 'Go back to the app',
      text: 'Close this page: the app will tell you where your account stands.',
    },
  },
});
