import { APP_NAME, defineText } from '../text.ts';

export const invitationMailText = defineText({
  fr: {
    subject: `Une boucherie vous invite dans son équipe sur ${APP_NAME}`,
    answer: 'Répondre à l’invitation',
    validity: (days: number) =>
      `Connectez-vous avec l’adresse qui a reçu ce message. L’invitation est valable ${days} jours. Si elle ne vous concerne pas, ignorez-la.`,
  },
  en: {
    subject: `A shop invites you to its team on ${APP_NAME}`,
    answer: 'Answer the invitation',
    validity: (days) =>
      `Sign in with the address that received this message. The invitation lasts ${days} days. If it is not meant for you, ignore it.`,
  },
});
