import { defineText } from '../text.ts';

export const staffText = defineText({
  fr: {
    title: 'Équipe',
    lead: 'Vos collègues s’occupent des commandes, des remboursements et du catalogue, chacun avec son compte. Les recettes et les réglages vous sont réservés.',
    email: 'E-mail de la personne à inviter',
    invite: 'Envoyer l’invitation',
    alreadyMember: 'Cette personne fait déjà partie de l’équipe.',
    full: (limit: number) => `Une équipe compte au plus ${limit} personnes, invitations comprises.`,
    mailed: 'Invitation envoyée',
    notMailed:
      'L’invitation est enregistrée, mais l’e-mail n’a pas pu partir. La personne la trouvera dans son compte en se connectant avec cette adresse.',
    you: 'Vous',
    invited: 'Invitation en attente',
    remove: 'Retirer',
    removeQuestion: (name: string) => ({
      title: `Retirer ${name}\u00a0?`,
      text: 'Cette personne n’aura plus accès aux commandes ni au catalogue de la boutique.',
      confirm: 'Retirer de l’équipe',
    }),
    withdrawQuestion: (email: string) => ({
      title: 'Retirer l’invitation ?',
      text: `${email} ne pourra plus rejoindre l’équipe.`,
      confirm: 'Retirer l’invitation',
    }),
  },
  en: {
    title: 'Staff',
    lead: 'Your colleagues handle orders, refunds and the catalog, each with their own account. Takings and settings are yours alone.',
    email: 'E-mail of the person to invite',
    invite: 'Send the invitation',
    alreadyMember: 'This person is already in the team.',
    full: (limit) => `A team has at most ${limit} people, invitations included.`,
    mailed: 'Invitation sent',
    notMailed:
      'The invitation is saved, but its e-mail could not be sent. The person will find it in their account on signing in with that address.',
    you: 'You',
    invited: 'Invitation pending',
    remove: 'Remove',
    removeQuestion: (name) => ({
      title: `Remove ${name}?`,
      text: 'This person will no longer have access to the shop’s orders or catalog.',
      confirm: 'Remove from the team',
    }),
    withdrawQuestion: (email) => ({
      title: 'Withdraw the invitation?',
      text: `${email} will no longer be able to join the team.`,
      confirm: 'Withdraw the invitation',
    }),
  },
});
