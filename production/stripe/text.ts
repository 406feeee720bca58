import { defineText } from '@butcher/core/locales/text';

/** `reasons` are by Stripe's decline code or, failing that, its error code. */
export const stripeText = defineText({
  fr: {
    title: 'Paiement par carte',
    hold: (amount: string) => `Autoriser ${amount}`,
    sale: (amount: string) => `Payer ${amount}`,
    save: () => 'Enregistrer ma carte',
    nothingToday: 'Aucune somme n’est débitée ni réservée aujourd’hui.',
    loading: 'Chargement du formulaire…',
    assurance: 'Votre numéro de carte n’est transmis qu’à Stripe, notre prestataire de paiement.',
    challenge: 'Votre banque demande une confirmation. Suivez ses instructions sans fermer cette fenêtre.',
    unavailable: 'Le service de paiement ne répond pas. Vérifiez votre connexion, puis réessayez.',
    retry: 'Réessayer',
    reasons: {
      card_declined: 'Votre banque a refusé le paiement. Essayez une autre carte.',
      insufficient_funds: 'Votre carte a été refusée\u00a0: provision insuffisante.',
      card_velocity_exceeded: 'Votre carte a atteint son plafond. Essayez une autre carte.',
      expired_card: 'Votre carte a expiré. Essayez une autre carte.',
      authentication_required: 'Votre banque demande que vous confirmiez vous-même ce paiement.',
      setup_intent_authentication_failure:
        'Votre banque n’a pas pu confirmer la carte. Réessayez, ou utilisez-en une autre.',
      incorrect_number: 'Le numéro de la carte est incorrect.',
      incorrect_cvc: 'Le cryptogramme de la carte est incorrect.',
      payment_intent_authentication_failure:
        'Votre banque n’a pas pu confirmer le paiement. Réessayez, ou utilisez une autre carte.',
    },
    otherReason: 'Le paiement n’a pas abouti. Réessayez ou, si cela se reproduit, contactez la boucherie.',
  },
  en: {
    title: 'Card payment',
    hold: (amount) => `Authorize ${amount}`,
    sale: (amount) => `Pay ${amount}`,
    save: () => 'Save my card',
    nothingToday: 'Nothing is charged or held today.',
    loading: 'Loading the form…',
    assurance: 'Your card number goes only to Stripe, our payment provider.',
    challenge: 'Your bank asks you to confirm. Follow its instructions and keep this window open.',
    unavailable: 'The payment service is not answering. Check your connection, then try again.',
    retry: 'Try again',
    reasons: {
      card_declined: 'Your bank declined the payment. Try another card.',
      insufficient_funds: 'Your card was declined: insufficient funds.',
      card_velocity_exceeded: 'Your card has reached its limit. Try another card.',
      expired_card: 'Your card has expired. Try another card.',
      authentication_required: 'Your bank wants you to confirm this payment yourself.',
      setup_intent_authentication_failure: 'Your bank could not confirm the card. Try again, or use another.',
      incorrect_number: 'The card number is incorrect.',
      incorrect_cvc: 'The card’s security code is incorrect.',
      payment_intent_authentication_failure:
        'Your bank could not confirm the payment. Try again, or use another card.',
    },
    otherReason: 'The payment did not go through. Try again or, if it happens again, contact the shop.',
  },
});
