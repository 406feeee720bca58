import type { OrderPayment } from '../../contract/orders.ts';
import { HOLD_MARGIN_PERCENT } from '../../rules/pricing.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

/** What both sides read about a card that is saved now and held later. */
export const lateHoldText = defineText({
  // In French, a bare « réservé » would be read as being about the meat.
  fr: {
    toBeHeld: (day: string) => `Sera réservé sur votre carte le ${day}`,
    agreement: (amount: string, day: string) =>
      `Aucune somme n’est réservée aujourd’hui : votre carte sera enregistrée, et ${amount} au plus y seront réservés le ${day}, ou à la pesée si elle a lieu avant.`,
    margin: `C’est l’estimation plus ${HOLD_MARGIN_PERCENT} %. Vous ne payez que le prix réel, une fois la commande préparée.`,
    planned: (amount: string, day: string) =>
      `Aucune somme n’est réservée pour l’instant. ${amount} seront réservés sur la carte le ${day}, ou à la pesée si elle a lieu avant.`,
    asked: (amount: string) => `La réservation bancaire de ${amount} attend la réponse de la banque.`,
    failed: (amount: string) => `${amount} n’ont pas pu être réservés sur la carte. Rien n’a été débité.`,
    booked: {
      name: 'Commande confirmée',
      help: 'Vous paierez le poids réel, aux tarifs du jour de votre commande.',
    },
    cardNeeded: {
      name: 'Votre carte est attendue',
      help: 'La carte enregistrée n’a pas pu être utilisée. Présentez-la à nouveau, ou utilisez-en une autre : sans cela, la boucherie peut annuler la commande.',
    },
    held: 'Montant réservé sur la carte',
    changeCard: 'Changer de carte',
    cardChanged: 'Nouvelle carte enregistrée',
    askedAgain: 'Ce changement demande votre accord : votre carte est redemandée.',
    formerHoldReleased: 'La somme déjà réservée sera libérée.',
    comingSoon:
      'Votre retrait approche. Si votre carte a changé, ouvrez votre commande dès maintenant pour en enregistrer une autre.',
    shop: {
      failed:
        'La somme n’a pas pu être réservée sur la carte du client. Nous lui redemandons une carte chaque jour. Vous pouvez attendre, laisser la commande à régler en caisse, ou l’annuler.',
      missingUntold:
        'Le client ne saura qu’un article manque qu’à la validation de la pesée. Pour le prévenir dès maintenant, remplacez l’article ou écrivez-lui.',
      leaveAtTill: {
        title: 'Laisser à régler en caisse ?',
        text: 'La carte ne sera plus demandée : le client paiera toute la commande au retrait. Il en est prévenu.',
        confirm: 'Laisser à régler en caisse',
      },
    },
  },
  en: {
    toBeHeld: (day) => `To be held on ${day}`,
    agreement: (amount, day) =>
      `Nothing is held today: your card will be saved, and at most ${amount} will be held on it on ${day}, or when the order is weighed if that is sooner.`,
    margin: `That is the estimate plus ${HOLD_MARGIN_PERCENT}%. You pay only the real price once the order is prepared.`,
    planned: (amount, day) =>
      `Nothing is held yet. ${amount} will be held on the card on ${day}, or when the order is weighed if that is sooner.`,
    asked: (amount) => `The hold of ${amount} is waiting for the bank’s answer.`,
    failed: (amount) => `${amount} could not be held on the card. Nothing was charged.`,
    booked: {
      name: 'Order confirmed',
      help: 'You will pay for the real weight, at the prices of the day you ordered.',
    },
    cardNeeded: {
      name: 'Your card is needed',
      help: 'The hold did not go through. Enter your card again, or another one: without it, the shop may cancel the order.',
    },
    held: 'Amount held on the card',
    changeCard: 'Change the card',
    cardChanged: 'New card saved',
    askedAgain: 'This change needs your agreement, so your card is asked for again.',
    formerHoldReleased: 'The amount already held will be released.',
    comingSoon: 'Your pickup is coming up. If your card has changed, open your order now to replace it.',
    shop: {
      failed:
        'The amount could not be held on the customer’s card. We ask them for a card every day. You can wait, leave the order due at the till, or cancel it.',
      missingUntold:
        'The customer only learns that something is missing when the weights are confirmed. To tell them now, replace it or write to them.',
      leaveAtTill: {
        title: 'Leave it due at the till?',
        text: 'The card will no longer be asked for: the customer pays the whole order at pickup, and is told so.',
        confirm: 'Leave due at the till',
      },
    },
  },
});

/** Where the hold of a saved card stands. Nothing for any other order. */
export function describeLateHold({ status, lateHold }: OrderPayment, language: Language): string | undefined {
  if (!lateHold) return undefined;
  const say = lateHoldText[language];
  const format = formats[language];
  const amount = format.euros(lateHold.amountCents);
  if (status === 'hold_planned') return say.planned(amount, format.day(lateHold.on));
  return status === 'hold_asked' ? say.asked(amount) : say.failed(amount);
}
