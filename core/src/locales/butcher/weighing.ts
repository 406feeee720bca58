import { defineText } from '../text.ts';

/** Entering an order's weights, and settling what they come to. */
export const weighingText = defineText({
  fr: {
    weightOf: (label: string) => `Poids : ${label}`,
    weight: 'Poids',
    markUnavailable: 'Indisponible',
    markUnavailableNamed: (label: string) => `Indisponible : ${label}`,
    total: 'Total',
    totalSoFar: 'Total provisoire',
    covered: (covered: string) => `Réservé\u00a0: ${covered}`,
    overBy: (covered: string, over: string) => `Dépasse de ${over} les ${covered} réservés`,
    holdToCome: {
      covered: (covered: string) => `À réserver : ${covered}`,
      overBy: (covered: string, over: string) => `Dépasse de ${over} les ${covered} à réserver`,
    },
    confirmWeights: 'Valider la pesée',
    unsaved: 'Non enregistré',
    charge: (amount: string) => ({
      title: 'Valider la pesée ?',
      text: `La carte du client sera débitée de ${amount}.`,
      confirm: `Débiter ${amount}`,
    }),
    chargeAndMarkReady: (amount: string) => `Débiter ${amount} et marquer prête`,
    withoutAsking: 'Ou sans attendre le client',
    alsoMarkReady: 'Marquer prête en même temps',
    atTill: (due: string) => `Laisser ${due} à régler en caisse`,
    leaveAtTill: (due: string, charged: string) => ({
      title: 'À régler en caisse ?',
      text: `La carte du client sera débitée de ${charged}. Il est prévenu qu’il reste ${due} à régler au retrait, et pourra encore le refuser.`,
      confirm: `Débiter ${charged}, et ${due} à régler en caisse`,
    }),
    leaveAllAtTill: (due: string) => ({
      title: 'À régler en caisse ?',
      text: `La carte ne couvre plus rien : elle ne sera pas débitée. Le client est prévenu qu’il a ${due} à régler au retrait.`,
      confirm: `${due} à régler en caisse, sans rien débiter`,
    }),
    willWaive: (amount: string) =>
      `Les ${amount} restants sont offerts : une carte ne peut pas être débitée de si peu.`,
    ask: (amount: string) => ({
      title: 'Valider la pesée ?',
      text: `Le client devra accepter un complément de ${amount}. Rien n’est débité d’ici là.`,
      confirm: 'Demander le complément',
    }),
    askPayment: (amount: string) => ({
      title: 'Valider la pesée ?',
      text: `Plus rien n’est réservé sur sa carte : le client devra régler ${amount}.`,
      confirm: 'Demander le paiement',
    }),
    refundSurplus: (amount: string) => ({
      title: 'Valider la pesée ?',
      text: `Le client a déjà payé plus que ce total : il sera remboursé de ${amount}.`,
      confirm: `Valider et rembourser ${amount}`,
    }),
    alreadyPaid: {
      title: 'Valider la pesée ?',
      text: 'Le client a déjà payé : sa carte ne sera pas débitée de nouveau.',
      confirm: 'Valider sans débiter',
    },
    cancelEmpty: {
      title: 'Annuler la commande ?',
      text: 'Il ne reste rien à facturer : la commande sera annulée.',
      confirm: 'Annuler la commande',
    },
    changedMeanwhile: {
      title: 'La commande a changé',
      text: 'Cette commande vient d’être modifiée. Vous n’avez rien validé : vérifiez la pesée.',
      confirm: 'Revoir la pesée',
    },
    surprising: (label: string, weighed: string, ordered: string) =>
      `${label} : ${weighed} pour ${ordered} commandés. Êtes-vous sûr ?`,
    overtaken: (count: number): string =>
      `Un collègue vient de modifier ${count > 1 ? 'ces lignes' : 'cette ligne'}.`,
    insteadOf: (theirs: string, yours: string) => `${theirs} au lieu de ${yours}`,
    entries: { unavailable: '« indisponible »', none: 'aucun poids' },
    tooLate: 'La pesée a été close sans votre saisie.',
    understood: 'J’ai compris',
    supplementAsked: {
      pending: (amount: string) =>
        `Le client doit accepter un complément de ${amount}. Vous pouvez aussi réduire les poids, ou l’offrir.`,
      refused: (amount: string) =>
        `Le client a refusé le complément de ${amount}. Réduisez les poids, ou offrez-le.`,
    },
    paymentAsked: {
      pending: (amount: string) => `Plus rien n’est réservé sur sa carte : le client doit régler ${amount}.`,
      refused: (amount: string) =>
        `Le client refuse de régler ${amount}, et sa carte ne couvre plus rien. Vous pouvez annuler la commande.`,
    },
    alsoAtTill: (due: string) => `S’y ajoutent ${due} à régler en caisse.`,
    waiveAmount: (amount: string) => `Offrir ${amount}`,
    waiveAndCharge: (waived: string, charged: string) => `Offrir ${waived} et débiter ${charged}`,
    waive: (waived: string, charged: string) => ({
      title: 'Offrir le complément ?',
      text: `Vous renoncez à ${waived}. La carte du client sera débitée de ${charged}.`,
      confirm: `Offrir ${waived}`,
    }),
    waiveAll: (amount: string) => ({
      title: 'Renoncer au paiement ?',
      text: `La carte ne couvre plus rien : elle ne sera pas débitée, et vous perdez ${amount}.`,
      confirm: `Offrir ${amount}, sans rien débiter`,
    }),
  },
  en: {
    weightOf: (label) => `Weight: ${label}`,
    weight: 'Weight',
    markUnavailable: 'Unavailable',
    markUnavailableNamed: (label) => `Unavailable: ${label}`,
    total: 'Total',
    totalSoFar: 'Total so far',
    covered: (covered) => `Covered: ${covered}`,
    overBy: (covered, over) => `${over} over the ${covered} covered`,
    holdToCome: {
      covered: (covered) => `To be held: ${covered}`,
      overBy: (covered, over) => `${over} over the ${covered} to be held`,
    },
    confirmWeights: 'Confirm the weights',
    unsaved: 'Not saved',
    charge: (amount) => ({
      title: 'Confirm the weights?',
      text: `The customer’s card will be charged ${amount}.`,
      confirm: `Charge ${amount}`,
    }),
    chargeAndMarkReady: (amount) => `Charge ${amount} and mark ready`,
    withoutAsking: 'Or without waiting for the customer',
    alsoMarkReady: 'Mark ready at the same time',
    atTill: (due) => `Leave ${due} due at the till`,
    leaveAtTill: (due, charged) => ({
      title: 'Leave it due at the till?',
      text: `The customer’s card will be charged ${charged}. They are told that ${due} is left to pay when they collect, and can still refuse it.`,
      confirm: `Charge ${charged}, with ${due} due at the till`,
    }),
    leaveAllAtTill: (due) => ({
      title: 'Leave it due at the till?',
      text: `The card no longer covers anything, and will not be charged. The customer is told that they have ${due} to pay when they collect.`,
      confirm: `Charge nothing, with ${due} due at the till`,
    }),
    willWaive: (amount) => `The other ${amount} is waived: a card cannot be charged so little.`,
    ask: (amount) => ({
      title: 'Confirm the weights?',
      text: `The customer will have to approve a supplement of ${amount}. Nothing is charged until then.`,
      confirm: 'Ask for the supplement',
    }),
    askPayment: (amount) => ({
      title: 'Confirm the weights?',
      text: `Nothing is held on their card any more: the customer will have to pay ${amount}.`,
      confirm: 'Ask for payment',
    }),
    refundSurplus: (amount) => ({
      title: 'Confirm the weights?',
      text: `The customer has already paid more than this total, and will be refunded ${amount}.`,
      confirm: `Confirm and refund ${amount}`,
    }),
    alreadyPaid: {
      title: 'Confirm the weights?',
      text: 'The customer has already paid: their card will not be charged again.',
      confirm: 'Confirm without charging',
    },
    cancelEmpty: {
      title: 'Cancel the order?',
      text: 'Nothing is left to charge for: the order will be cancelled.',
      confirm: 'Cancel the order',
    },
    changedMeanwhile: {
      title: 'The order has changed',
      text: 'This order has just been changed. You have confirmed nothing: check the weights.',
      confirm: 'Review the weights',
    },
    surprising: (label, weighed, ordered) => `${label}: ${weighed} for ${ordered} ordered. Are you sure?`,
    overtaken: (count) => `A colleague has just changed ${count > 1 ? 'these lines' : 'this line'}.`,
    insteadOf: (theirs, yours) => `${theirs} instead of ${yours}`,
    entries: { unavailable: '“unavailable”', none: 'no weight' },
    tooLate: 'The weighing was closed without your entry.',
    understood: 'Understood',
    supplementAsked: {
      pending: (amount) =>
        `A supplement of ${amount} awaits the customer’s approval. You can also lower the weights, or waive it.`,
      refused: (amount) =>
        `The customer refused the supplement of ${amount}. Lower the weights, or waive it.`,
    },
    paymentAsked: {
      pending: (amount) => `Nothing is held on their card any more: the customer has ${amount} to pay.`,
      refused: (amount) =>
        `The customer refuses to pay ${amount}, and their card no longer covers anything. You can cancel the order.`,
    },
    alsoAtTill: (due) => `Another ${due} is due at the till.`,
    waiveAmount: (amount) => `Waive ${amount}`,
    waiveAndCharge: (waived, charged) => `Waive ${waived} and charge ${charged}`,
    waive: (waived, charged) => ({
      title: 'Waive the supplement?',
      text: `You give up ${waived}. The customer’s card will be charged ${charged}.`,
      confirm: `Waive ${waived}`,
    }),
    waiveAll: (amount) => ({
      title: 'Give up the payment?',
      text: `The card no longer covers anything: it will not be charged, and you lose ${amount}.`,
      confirm: `Waive ${amount} and charge nothing`,
    }),
  },
});
