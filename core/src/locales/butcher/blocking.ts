import { defineText } from '../text.ts';

export const blockingText = defineText({
  fr: {
    title: 'Clients bloqués',
    lead: 'Ces personnes ne peuvent ni commander chez vous ni vous écrire.',
    nobody: 'Aucun client n’est bloqué',
    how: 'Pour bloquer un client, ouvrez l’une de ses commandes.',
    since: (date: string) => `Depuis le ${date}`,
    question: (name: string) => ({
      title: `Bloquer ${name}\u00a0?`,
      text: 'Cette personne ne pourra plus commander chez vous, et vos conversations seront fermées. Ses commandes en cours restent à préparer ou à annuler. Vous pourrez la débloquer à tout moment.',
      confirm: 'Bloquer ce client',
    }),
    isBlocked: 'Ce client est bloqué\u00a0: il ne peut ni commander ni vous écrire.',
    unblock: 'Débloquer',
    unblocked: 'Client débloqué',
  },
  en: {
    title: 'Blocked customers',
    lead: 'These people can neither order from you nor write to you.',
    nobody: 'No customer is blocked',
    how: 'To block a customer, open one of their orders.',
    since: (date) => `Since ${date}`,
    question: (name) => ({
      title: `Block ${name}?`,
      text: 'This person will no longer be able to order from you, and your conversations will be closed. Their open orders are still yours to prepare or cancel. You can unblock them at any time.',
      confirm: 'Block this customer',
    }),
    isBlocked: 'This customer is blocked, and can neither order nor write to you.',
    unblock: 'Unblock',
    unblocked: 'Customer unblocked',
  },
});
