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
    wentThrough: (moment: string) =>
      `Votre envoi précédent a abouti : la boucherie a déjà la demande ci-dessous, pour ${moment}.`,
    notSent: 'Votre première demande était bien partie, mais sans ce que vous avez changé depuis.',
    seeEarlier: 'Voir cette demande',
    keepEarlier: 'La garder, et en faire une autre',
    replace: {
      title: 'Remplacer la demande ?',
      text: 'La demande déjà envoyée sera annulée, et celle-ci envoyée à sa place.',
      confirm: 'Remplacer la demande envoyée',
    },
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
    wentThrough: (moment) =>
      `Your earlier try went through: the shop already has the request below, for ${moment}.`,
    notSent: 'Your first request did go through, without what you have changed since.',
    seeEarlier: 'See that request',
    keepEarlier: 'Keep it, and make another',
    replace: {
      title: 'Replace the request?',
      text: 'The request already sent will be cancelled, and this one sent in its place.',
      confirm: 'Replace the request that was sent',
    },
    send: 'Send the request',
  },
});
