import { defineText } from '../text.ts';

/** What only the mails say. The rest of their wording is the screens' own. */
export const orderMailText = defineText({
  fr: {
    greeting: (name: string) => `Bonjour ${name},`,
    confirmed: (date: string) =>
      `Merci\u00a0! Voici votre commande, telle que confirmée le ${date}. Conservez ce message.`,
    pickup: (moment: string) => `Retrait le ${moment}`,
    vatIncluded: 'Les prix sont TTC.',
    proposal: 'Voici ce que la boucherie vous propose. Vous ne payez que si vous acceptez.',
    answerBy: (moment: string) => `Sans suite de votre part avant le ${moment}, la demande sera annulée.`,
    rejected: 'La boucherie ne peut pas donner suite à votre demande.',
    unavailable: 'La boucherie ne peut pas fournir ce qui suit, qui ne vous sera pas facturé\u00a0:',
    ready:
      'Votre commande vous attend. Donnez ce code au comptoir, ou transmettez-le à la personne qui passera.',
    reminder: 'C’est bientôt l’heure de retirer votre commande. Donnez ce code au comptoir.',
    cancelled: (moment: string) => `La commande prévue le ${moment} est annulée.`,
    unseen: 'Personne à la boucherie n’a ouvert cette commande depuis que le client l’a envoyée ou modifiée.',
    holdLapsing: (moment: string) =>
      `Encaissez cette commande avant le ${moment}. Ensuite, la somme ne sera plus réservée et le client devra présenter sa carte à nouveau.`,
    refundFailed:
      'La banque a rejeté un remboursement. La somme reste due au client, et l’exploitant du service la voit dans ses paiements à reprendre.',
    supplementApproved: 'Le client a payé le complément. Il reste à marquer la commande comme prête.',
    supplementRefused: 'Le client refuse le complément. Réduisez les quantités, ou offrez-le-lui.',
    photo: '(photo)',
    open: 'Voir la commande',
    answer: 'Donner ma réponse',
    reply: 'Lire et répondre',
    noReply: 'Ce message est automatique\u00a0: une réponse par e-mail ne serait pas lue.',
  },
  en: {
    greeting: (name) => `Hello ${name},`,
    confirmed: (date) => `Thank you! Here is your order, as confirmed on ${date}. Please keep this message.`,
    pickup: (moment) => `Pickup on ${moment}`,
    vatIncluded: 'Prices include VAT.',
    proposal: 'Here is what the shop proposes. You pay only if you accept.',
    answerBy: (moment) => `If you do nothing by ${moment}, the request will be cancelled.`,
    rejected: 'The shop cannot take on your request.',
    unavailable: 'The shop cannot supply the following, which you will not be charged for:',
    ready: 'Your order is waiting for you. Give this code at the counter, or pass it on to whoever collects.',
    reminder: 'It is nearly time to collect your order. Give this code at the counter.',
    cancelled: (moment) => `The order for ${moment} is cancelled.`,
    unseen: 'Nobody at the shop has opened this order since the customer sent or changed it.',
    holdLapsing: (moment) =>
      `Charge this order before ${moment}. After that the amount is no longer held, and the customer has to enter their card again.`,
    refundFailed:
      'The bank rejected a refund. The customer is still owed the money, and the service’s operator sees it among the payments to put right.',
    supplementApproved: 'The customer has paid the supplement. The order still has to be marked ready.',
    supplementRefused: 'The customer refuses the supplement. Cut less, or waive it.',
    photo: '(photo)',
    open: 'See the order',
    answer: 'Give my answer',
    reply: 'Read and reply',
    noReply: 'This message is automatic: a reply by e-mail would not be read.',
  },
});
