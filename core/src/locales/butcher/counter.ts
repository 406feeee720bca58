import type { OrderSummary } from '../../contract/orders.ts';
import { orderText } from '../common/order.ts';
import { orElse, defineText, type Language } from '../text.ts';

/** What a shop reads about its orders. */
export const counterText = defineText({
  fr: {
    stages: orElse('En cours', {
      requested: 'Demande à traiter',
      proposed: 'Proposition en attente',
      awaiting_payment: 'Paiement attendu',
      booked: 'À préparer',
      paid: 'À préparer',
      change_proposed: 'Accord attendu',
      weighing: 'En préparation',
      charging: 'Pesée validée',
      packing: 'À emballer',
      supplement_pending: 'Complément attendu',
      supplement_refused: 'Complément refusé',
      ready: 'Prête',
      collected: 'Retirée',
      uncollected: 'Non retirée',
      cancelled: 'Annulée',
      declined: 'Sans suite',
    }),
    isNew: 'Nouveau',
    hasNews: 'Le client vient de modifier ou de régler cette commande.',
    hasAnswered: 'Le client vient de vous répondre.',
    seen: 'C’est vu',
    late: 'En retard',
    deletedCustomer: 'Compte supprimé',
    erasedContact: 'Contact effacé',
    changeTakenOrder: 'Modifier la commande',
    weighingIsOptional: 'La pesée est facultative : elle donne le montant exact à régler.',
    enterWeights: 'Saisir les poids',
    nothingLeft: 'Il ne reste rien à préparer : modifiez ou annulez la commande.',
    checkWeights: 'Vérifiez la pesée',
    partOffline: 'Les consignes de découpe, la pesée et la remise attendent le retour de la connexion.',
    compose: 'Faire une proposition',
    revise: 'Modifier la proposition',
    startPreparing: 'Commencer la préparation',
    unsavedWeights: 'Pesée non enregistrée',
    holdFailed: 'Réservation en échec',
    holdLapsed: 'Réservation expirée',
    cardAwaited:
      'La réservation sur sa carte a expiré, et le client est invité à la présenter à nouveau. Sinon, il devra régler après la pesée.',
    weighBy: (moment: string) => `À peser au plus tard ${moment}`,
    holdEnds: (moment: string) =>
      `Pesez et débitez au plus tard ${moment} : ensuite, la somme ne sera plus réservée.`,
    deadlines: {
      requested: (moment: string) => `Répondez au plus tard ${moment}, sans quoi la demande sera annulée.`,
      proposed: (moment: string) => `Le client doit répondre au plus tard ${moment}.`,
      awaiting_payment: (moment: string) => `Le client a accepté, et doit régler au plus tard ${moment}.`,
    },
    waitingForBank: 'En attente de la banque. Cette page se mettra à jour toute seule.',
    markReady: 'Marquer prête',
    pickupCode: 'Code de retrait du client',
    handOver: 'Remettre la commande',
    backToBoard: 'Retour aux commandes',
    remind: 'Relancer le client',
    reminded: 'Le client a été relancé.',
    uncollected: {
      title: 'Classer comme non retirée ?',
      text: 'Ce que le client a payé vous reste acquis. Le code de retrait reste valable.',
      confirm: 'Classer non retirée',
    },
    uncollectedAtTill: 'Vous pourrez toujours la remettre si le client passe.',
  },
  en: {
    stages: orElse('In progress', {
      requested: 'Request to answer',
      proposed: 'Proposal pending',
      awaiting_payment: 'Awaiting payment',
      booked: 'To prepare',
      paid: 'To prepare',
      change_proposed: 'Awaiting consent',
      weighing: 'Preparing',
      charging: 'Weighed',
      packing: 'To wrap',
      supplement_pending: 'Awaiting supplement',
      supplement_refused: 'Supplement refused',
      ready: 'Ready',
      collected: 'Collected',
      uncollected: 'Not collected',
      cancelled: 'Cancelled',
      declined: 'Declined',
    }),
    isNew: 'New',
    hasNews: 'The customer has just changed or paid for this order.',
    hasAnswered: 'The customer has just answered you.',
    seen: 'Seen',
    late: 'Late',
    deletedCustomer: 'Deleted account',
    erasedContact: 'Erased contact',
    changeTakenOrder: 'Change the order',
    weighingIsOptional: 'Weighing is optional: it gives the exact amount to pay.',
    enterWeights: 'Enter the weights',
    nothingLeft: 'Nothing is left to prepare: change or cancel the order.',
    checkWeights: 'Check the weights',
    partOffline: 'Cutting notes, weighing and handing over wait for the connection.',
    compose: 'Make a proposal',
    revise: 'Revise the proposal',
    startPreparing: 'Start preparing',
    unsavedWeights: 'Weights not saved',
    holdFailed: 'Card hold failed',
    holdLapsed: 'Hold expired',
    cardAwaited:
      'The hold on their card has expired, and the customer is asked to enter it again. Otherwise they will have to pay once it is weighed.',
    weighBy: (moment) => `Weigh by ${moment}`,
    holdEnds: (moment) => `Weigh and charge by ${moment}: after that, the amount is no longer held.`,
    deadlines: {
      requested: (moment) => `If you do not answer by ${moment}, the request will be cancelled.`,
      proposed: (moment) => `The customer has until ${moment} to answer.`,
      awaiting_payment: (moment) => `The customer has accepted, and has until ${moment} to pay.`,
    },
    waitingForBank: 'Waiting for the bank. This page will update by itself.',
    markReady: 'Mark ready',
    pickupCode: 'Customer’s pickup code',
    handOver: 'Hand over the order',
    backToBoard: 'Back to the orders',
    remind: 'Remind the customer',
    reminded: 'The customer has been reminded.',
    uncollected: {
      title: 'Close as not collected?',
      text: 'You keep whatever the customer has paid. The pickup code still works.',
      confirm: 'Close as not collected',
    },
    uncollectedAtTill: 'You can still hand it over if the customer comes.',
  },
});

type Named = Pick<OrderSummary, 'number' | 'customerKind' | 'customerName'>;

export const customerNameOf = ({ customerKind, customerName }: Named, language: Language): string =>
  customerName ?? counterText[language][customerKind === 'contact' ? 'erasedContact' : 'deletedCustomer'];

/** "No. 12 · Mme Roche" */
export const headlineOf = (order: Named, language: Language): string =>
  `${orderText[language].number(order.number)} · ${customerNameOf(order, language)}`;
