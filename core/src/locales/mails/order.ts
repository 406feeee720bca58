import { APP_NAME, defineText } from '../text.ts';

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
      'La réservation bancaire a expiré : ce qui reste à payer n’est plus couvert. Nous demandons au client de présenter sa carte à nouveau.',
    supplementChoice:
      'Vous pouvez le payer ou le refuser. Si vous le refusez, la boucherie réduira les quantités ou vous l’offrira.',
    edited: 'Le client a modifié sa commande. La voici à jour.',
    changeProposed:
      'Le boucher vous propose ce changement, et attend votre réponse pour finir votre commande.',
    asItNowStands: 'Voici ce que contient désormais votre commande.',
    ifNotAgreed: 'Si cela ne vous convient pas, écrivez à la boucherie ou appelez-la.',
    codeSkipped: (moment: string) =>
      `Votre commande a été remise le ${moment}, sans son code de retrait. Si ce n’était ni à vous ni à quelqu’un de votre part, contactez la boucherie.`,
    rejected: 'La boucherie ne peut pas donner suite à votre demande.',
    unavailable: 'La boucherie ne peut pas fournir ce qui suit, qui ne vous sera pas facturé\u00a0:',
    ready:
      'Votre commande vous attend. Donnez ce code au comptoir, ou transmettez-le à la personne qui passera.',
    nothingToPay: 'Vous n’avez rien à régler sur place.',
    reminder: 'C’est bientôt l’heure du retrait, et votre commande est prête. Donnez ce code au comptoir.',
    reminderNotReady:
      'C’est bientôt l’heure du retrait. Nous vous préviendrons dès que votre commande sera prête : vous donnerez alors ce code au comptoir.',
    changeAwaited:
      'Le boucher vous a proposé un changement, et attend votre réponse pour finir votre commande.',
    uncollected: (moment: string) => `Votre commande, prévue le ${moment}, n’a pas été retirée.`,
    moneyKept: (amount: string) => `La somme payée, ${amount}, reste acquise à la boucherie.`,
    cancelled: (moment: string) => `La commande prévue le ${moment} est annulée.`,
    cancelledByOtherSide: {
      customer: (moment: string) => `La boucherie a annulé votre commande, prévue le ${moment}.`,
      shop: (moment: string) => `Le client a annulé sa commande, prévue le ${moment}.`,
    },
    vouchers: {
      receipt: (amount: string) => `Voici le reçu de votre paiement par carte de ${amount}.`,
      credit_note: (amount: string) =>
        `Un remboursement de ${amount} a été émis vers votre carte. En voici le justificatif.`,
    },
    bankDelay: 'Votre banque peut mettre quelques jours à remettre cette somme à votre disposition.',
    unseen: 'Personne à la boucherie n’a ouvert cette commande depuis que le client l’a envoyée ou modifiée.',
    holdLapsing: (moment: string) =>
      `Débitez la carte avant le ${moment}. Ensuite, la somme ne sera plus réservée et le client devra présenter sa carte à nouveau.`,
    refundFailed: {
      customer:
        'Un remboursement vers votre carte a été rejeté. La somme vous reste due : contactez la boucherie si votre carte ou votre compte a changé.',
      shop: `Un remboursement a été rejeté : la somme reste due au client, qui en est prévenu. Pour que ce remboursement soit retenté, écrivez à l’équipe de ${APP_NAME} depuis votre compte.`,
    },
    refundAwaitsFunds:
      'Un remboursement est en attente, car votre solde chez le prestataire de paiement est insuffisant. Le client sera remboursé dès que vous aurez reçu de nouveaux paiements, ou ajouté des fonds dans le tableau de bord du prestataire.',
    disputed:
      'Le client conteste ce paiement auprès de sa banque, qui peut en retenir le montant. Répondez dans le tableau de bord de votre prestataire de paiement avant la date qu’il indique, en joignant le reçu.',
    disputeWon: 'La banque a clos le litige en votre faveur. Tout montant retenu vous est rendu.',
    disputeLost:
      'La banque a donné raison au client et lui a rendu le montant contesté. Il est déduit de vos recettes.',
    disputeOverturned:
      'La banque est revenue sur sa décision. Le montant qu’elle vous rend figure dans le suivi de la commande et dans vos recettes.',
    supplementApproved: 'Le client a payé la somme demandée.',
    toMarkReady: 'Il ne vous reste qu’à marquer la commande comme prête.',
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
      'The hold on the customer’s card has expired, so what is left to pay is no longer covered. We are asking them to enter their card again.',
    supplementChoice: 'You can pay it or refuse it. If you refuse, the shop will cut less or waive it.',
    edited: 'The customer has changed their order. Here it is as it now stands.',
    changeProposed: 'The butcher proposes this change, and needs your answer to finish your order.',
    asItNowStands: 'Here is what your order now contains.',
    ifNotAgreed: 'If this does not suit you, write to the shop or call it.',
    codeSkipped: (moment) =>
      `Your order was handed over on ${moment}, without its pickup code. If that was neither to you nor to somebody you sent, contact the shop.`,
    rejected: 'The shop cannot take on your request.',
    unavailable: 'The shop cannot supply the following, which you will not be charged for:',
    ready: 'Your order is waiting for you. Give this code at the counter, or pass it on to whoever collects.',
    nothingToPay: 'You have nothing to pay at the shop.',
    reminder: 'It is nearly pickup time, and your order is ready. Give this code at the counter.',
    reminderNotReady:
      'It is nearly pickup time. We will tell you as soon as your order is ready: then give this code at the counter.',
    changeAwaited: 'The butcher has proposed a change, and needs your answer to finish your order.',
    uncollected: (moment) => `Your order for ${moment} was not collected.`,
    moneyKept: (amount) => `The shop keeps the ${amount} that you paid.`,
    cancelled: (moment) => `The order for ${moment} is cancelled.`,
    cancelledByOtherSide: {
      customer: (moment) => `The shop has cancelled your order for ${moment}.`,
      shop: (moment) => `The customer has cancelled their order for ${moment}.`,
    },
    vouchers: {
      receipt: (amount) => `Here is the receipt for your card payment of ${amount}.`,
      credit_note: (amount) => `A refund of ${amount} was issued to your card. This is your record of it.`,
    },
    bankDelay: 'Your bank may take a few days to make that money available again.',
    unseen: 'Nobody at the shop has opened this order since the customer sent or changed it.',
    holdLapsing: (moment) =>
      `Charge the card before ${moment}. After that the amount is no longer held, and the customer has to enter their card again.`,
    refundFailed: {
      customer:
        'A refund to your card was rejected. The money is still owed to you: contact the shop if your card or account has changed.',
      shop: `A refund was rejected. The customer is still owed the money, and has been told. To have it tried again, write to the ${APP_NAME} team from your account.`,
    },
    refundAwaitsFunds:
      'A refund is waiting, because your balance with your payment provider does not cover it. The customer will be refunded as soon as new payments come in, or you add funds in the provider’s dashboard.',
    disputed:
      'The customer is disputing this payment with their bank, which may withhold the amount. Answer in your payment provider’s dashboard by the date that it gives, and attach the receipt.',
    disputeWon: 'The bank closed the dispute in your favour. Any amount withheld is returned to you.',
    disputeLost:
      'The bank found for the customer and gave them back the disputed amount. It is deducted from your takings.',
    disputeOverturned:
      'The bank has gone back on its decision. The amount that it returns to you is in the order’s timeline and in your takings.',
    supplementApproved: 'The customer has paid the amount asked for.',
    toMarkReady: 'All that is left is to mark the order ready.',
    photo: '(photo)',
    open: 'See the order',
    answer: 'Give my answer',
    enterCard: 'Enter my card',
    reply: 'Read and reply',
    noReply: 'This message is automatic: a reply by e-mail would not be read.',
  },
});
