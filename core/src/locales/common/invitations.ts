import { defineText } from '../text.ts';

export const invitationText = defineText({
  fr: {
    title: 'Invitation',
    invites: (owner: string, shop: string) =>
      `${owner} vous invite à rejoindre ${shop ? `l’équipe «\u00a0${shop}\u00a0»` : 'son équipe'}.`,
    role: 'Vous pourrez préparer les commandes et tenir le catalogue à jour.',
    accept: 'Rejoindre l’équipe',
    decline: 'Refuser l’invitation',
    none: 'Aucune invitation en attente',
    noneFor: (email: string) =>
      `Votre compte utilise l’adresse ${email}. Demandez à la boucherie d’inviter cette adresse.`,
    goOn: 'Continuer',
  },
  en: {
    title: 'Invitation',
    invites: (owner, shop) => `${owner} invites you to join ${shop ? `the team at ${shop}` : 'their team'}.`,
    role: 'You will be able to prepare orders and keep the catalog up to date.',
    accept: 'Join the team',
    decline: 'Decline the invitation',
    none: 'No invitation is waiting',
    noneFor: (email) => `Your account uses the address ${email}. Ask the shop to invite that address.`,
    goOn: 'Continue',
  },
});
