import { defineText } from '../text.ts';

export const signInMailText = defineText({
  fr: {
    subject: 'Votre code de connexion',
    lead: 'Voici le code à saisir pour vous connecter :',
    validity: (minutes: number) =>
      `Il est valable ${minutes} minutes et ne sert qu’une fois. Si vous n’avez rien demandé, ignorez ce message.`,
  },
  en: {
    subject: 'Your sign-in code',
    lead: 'Enter this code to sign in:',
    validity: (minutes) =>
      `It lasts ${minutes} minutes and works once. If you did not ask for it, ignore this message.`,
  },
});
