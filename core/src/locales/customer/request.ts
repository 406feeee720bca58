import { defineText } from '../text.ts';

export const requestText = defineText({
  fr: {
    title: 'Demander une proposition',
    lead: (shop: string) =>
      `Décrivez votre repas : ${shop} vous répond avec une proposition chiffrée. Vous ne payez que si vous l’acceptez.`,
    meal: 'Votre repas',
    mealExample: 'Un déjeuner d’anniversaire, plutôt une pièce à rôtir…',
    guests: 'Nombre de personnes',
    budget: 'Budget (facultatif)',
    preferences: 'Préférences et exclusions (facultatif)',
    preferencesExample: 'Sans porc, allergie aux noix…',
    slot: 'Retrait souhaité',
    slotMissing: 'Choisissez une heure de retrait.',
    send: 'Envoyer la demande',
  },
  en: {
    title: 'Request a proposal',
    lead: (shop) =>
      `Describe your meal, and ${shop} will answer with a priced proposal. You pay only if you accept it.`,
    meal: 'Your meal',
    mealExample: 'A birthday lunch, ideally something to roast…',
    guests: 'Number of guests',
    budget: 'Budget (optional)',
    preferences: 'Preferences and exclusions (optional)',
    preferencesExample: 'No pork, nut allergy…',
    slot: 'Preferred pickup time',
    slotMissing: 'Choose a pickup time.',
    send: 'Send the request',
  },
});
