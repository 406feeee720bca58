import { defineText } from './text.ts';

export const accountText = defineText({
  fr: {
    title: 'Compte',
    addPasskey: 'Ajouter une clé d’accès',
    passkeyAdded: 'Clé d’accès ajoutée',
    signOut: 'Me déconnecter',
  },
  en: { title: 'Account', addPasskey: 'Add a passkey', passkeyAdded: 'Passkey added', signOut: 'Sign out' },
});
