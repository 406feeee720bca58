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
    proposalRevised:
      'La boucherie a modifié sa proposition : celle-ci remplace la précédente. Vous ne payez que si vous acceptez.',
    paymentMissing:
      'Vous avez accepté la proposition. Il ne manque que votre paiement pour confirmer la commande.',
    requestWaiting: {
      customer: 'La boucherie n’a pas encore répondu à votre demande. Vous pouvez lui écrire ou l’appeler.',
      shop: 'Ce client attend toujours votre proposition. Faites-en une, ou déclinez sa demande.',
    },
    holdLapsed:
      'La réservation sur la carte du client a expiré : cette commande n’est plus couverte. Nous lui demandons de présenter sa carte à nouveau.',
    changeProposed:
      'Le boucher vous propose ce changement, et attend votre réponse pour finir votre commande.',
    asItNowStands: 'Voici ce qu’elle contient désormais.',
    ifNotAgreed: 'Si cela ne vous convient pas, écrivez à la boucherie ou appelez-la.',
    codeSkipped: (moment: string) =>
      `Votre commande a été remise le ${moment}, sans son code de retrait. Si ce n’était ni à vous ni à quelqu’un de votre part, contactez la boucherie.`,
    rejected: 'La boucherie ne peut pas donner suite à votre demande.',
    unavailable: 'La boucherie ne peut pas fournir ce qui suit, qui ne vous sera pas facturé\u00a0:',
    ready:
      'Votre commande vous attend. Donnez ce code au comptoir, ou transmettez-le à la personne qui passera.',
    reminder: 'C’est bientôt l’heure de retirer votre commande. Donnez ce code au comptoir.',
    cancelled: (moment: string) => `La commande prévue le ${moment} est annulée.`,
    unseen: 'Personne à la boucherie n’a ouvert cette commande depuis que le client l’a envoyée ou modifiée.',
    holdLapsing: (moment: string) =>
      `Encaissez cette commande avant le ${moment}. Ensuite, la somme ne sera plus réservée et le client devra présenter sa carte à nouveau.`,
    refundFailed: {
      customer:
        'Votre banque a rejeté un remboursement. La somme vous reste due : contactez la boucherie si votre carte ou votre compte a changé.',
      shop: 'La banque a rejeté un remboursement. La somme reste due au client, et l’exploitant du service la voit dans ses paiements à reprendre.',
    },
    refundAwaitsFunds:
      'Votre solde chez votre prestataire de paiement ne couvre pas ce remboursement. Il partira dès que de nouveaux paiements le permettront, ou que vous aurez ajouté des fonds dans son tableau de bord.',
    disputed:
      'Le client conteste ce paiement auprès de sa banque, qui peut en retenir le montant. Répondez dans le tableau de bord de votre prestataire de paiement avant la date qu’il indique, en joignant le reçu.',
    disputeWon: 'La banque a clos le litige en votre faveur. Tout montant retenu vous est rendu.',
    disputeLost:
      'La banque a donné raison au client et lui a rendu le montant contesté. Il est déduit de vos recettes.',
    supplementApproved: 'Le client a payé ce qui restait dû. Il reste à marquer la commande comme prête.',
    supplementRefused: 'Le client refuse le complément. Réduisez les quantités, ou offrez-le-lui.',
    paymentRefused:
      'Le client refuse de payer, et sa carte ne couvre plus rien. Vous pouvez annuler la commande.',
    photo: '(photo)',
    open: 'Voir la commande',
    answer: 'Donner ma réponse',
    enterCard: 'Présenter ma carte',
    reply: 'Lire et répondre',
    noReply: 'Ce message est automatique\u00a0: une réponse par e-mail ne serait pas lue.',
  },
  en: {
    greeting: (name) => `Hello ${name},`,
    confirmed: (date) => `Thank you! Here is your order, as confirmed on ${date}. Please keep this message.`,
    pickup: (moment) => `Pickup on ${moment}`,
    vatIncluded: 'Prices include VAT.',
    proposal: 'Here is what the shop proposes. You pay only if you accept.',
    proposalRevised:
      'The shop has revised its proposal: this one replaces the last. You pay only if you accept.',
    paymentMissing: 'You have accepted the proposal. Only your payment is missing to confirm the order.',
    requestWaiting: {
      customer: 'The shop has not answered your request yet. You can write to it or call it.',
      shop: 'This customer is still waiting for your proposal. Make one, or reject the request.',
    },
    holdLapsed:
      'The hold on the customer’s card has expired, so this order is no longer covered. We are asking them to enter their card again.',
    changeProposed: 'The butcher proposes this change, and needs your answer to finish your order.',
    asItNowStands: 'Here is what it now holds.',
    ifNotAgreed: 'If this does not suit you, write to the shop or call it.',
    codeSkipped: (moment) =>
      `Your order was handed over on ${moment}, without its pickup code. If that was neither to you nor to somebody you sent, contact the shop.`,
    rejected: 'The shop cannot take on your request.',
    unavailable: 'The shop cannot supply the following, which you will not be charged for:',
    ready: 'Your order is waiting for you. Give this code at the counter, or pass it on to whoever collects.',
    reminder: 'It is nearly time to collect your order. Give this code at the counter.',
    cancelled: (moment) => `The order for ${moment} is cancelled.`,
    unseen: 'Nobody at the shop has opened this order since the customer sent or changed it.',
    holdLapsing: (moment) =>
      `Charge this order before ${moment}. After that the amount is no longer held, and the customer has to enter their card again.`,
    refundFailed: {
      customer:
        'Your bank rejected a refund. The money is still owed to you: contact the shop if your card or account has changed.',
      shop: 'The bank rejected a refund. The customer is still owed the money, and the service’s operator sees it among the payments to put right.',
    },
    refundAwaitsFunds:
      'Your balance with your payment provider does not cover this refund. It will go out as soon as new payments allow it, or you add funds in its dashboard.',
    disputed:
      'The customer is disputing this payment with their bank, which may withhold the amount. Answer in your payment provider’s dashboard by the date that it gives, and attach the receipt.',
    disputeWon: 'The bank closed the dispute in your favour. Any amount withheld is returned to you.',
    disputeLost:
      'The bank found for the customer and gave them back the disputed amount. It is deducted from your takings.',
    supplementApproved: 'The customer has paid what was still due. The order still has to be marked ready.',
    supplementRefused: 'The customer refuses the supplement. Cut less, or waive it.',
    paymentRefused:
      'The customer refuses to pay, and their card no longer covers anything. You can cancel the order.',
    photo: '(photo)',
    open: 'See the order',
    answer: 'Give my answer',
    enterCard: 'Enter my card',
    reply: 'Read and reply',
    noReply: 'This message is automatic: a reply by e-mail would not be read.',
  },
});
