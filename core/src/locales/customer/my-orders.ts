import { orElse, defineText } from '../text.ts';

/** What a customer reads about their orders. */
export const myOrdersText = defineText({
  fr: {
    title: 'Commandes',
    current: 'En cours',
    past: 'Terminées',
    empty: 'Aucune commande pour l’instant',
    emptyHelp: 'Choisissez une boucherie, et retrouvez ici vos commandes et leur code de retrait.',
    stages: orElse(
      { name: 'En cours', help: 'Mettez l’application à jour pour en savoir plus.' },
      {
        requested: {
          name: 'Demande en attente',
          help: 'Nous vous préviendrons dès que la boucherie aura répondu.',
        },
        proposed: { name: 'Proposition reçue', help: 'Vous pouvez l’accepter ou la refuser.' },
        awaiting_payment: {
          name: 'À régler',
          help: 'Il reste à présenter votre carte pour confirmer la commande.',
        },
        paid: { name: 'Confirmée', help: 'Nous vous préviendrons dès qu’elle sera prête.' },
        weighing: {
          name: 'En préparation',
          help: 'Le boucher a commencé : vous ne pouvez plus la modifier ni l’annuler.',
        },
        charging: {
          name: 'En préparation',
          help: 'Elle est pesée. Nous attendons la réponse de votre banque.',
        },
        packing: { name: 'En préparation', help: 'Elle est pesée, et le boucher l’emballe.' },
        supplement_pending: { name: 'Complément à valider', help: 'Votre commande attend votre réponse.' },
        supplement_refused: {
          name: 'Complément refusé',
          help: 'La boucherie va réduire les quantités, ou vous offrir le complément. Vous pouvez encore le payer.',
        },
        ready: { name: 'Prête', help: 'Elle vous attend à la boucherie.' },
        collected: { name: 'Retirée', help: 'Merci, et bon appétit !' },
        uncollected: { name: 'Non retirée', help: 'Contactez la boucherie : votre code reste valable.' },
        cancelled: { name: 'Annulée', help: 'Cette commande est close.' },
        booked: { name: 'Réservée', help: 'Nous vous préviendrons dès qu’elle sera prête.' },
        change_proposed: { name: 'Changement à valider', help: 'Le boucher attend votre réponse.' },
        declined: { name: 'Sans suite', help: 'Cette demande est close.' },
      },
    ),
    awaitingBank: { name: 'Paiement en cours', help: 'Nous attendons la réponse de votre banque.' },
    editAwaitsBank:
      'Votre modification attend la réponse de la banque. D’ici là, la commande reste telle que ci-dessous.',
    cardNeeded: { name: 'Carte à présenter', help: 'Votre commande attend votre carte.' },
    paymentRefused: { name: 'Paiement refusé', help: 'La boucherie est prévenue. Vous pouvez encore payer.' },
    deadlines: {
      requested: (moment: string) =>
        `La boucherie doit répondre au plus tard ${moment}, sans quoi la demande sera annulée.`,
      proposed: (moment: string) => `Répondez au plus tard ${moment}, sans quoi la demande sera annulée.`,
      awaiting_payment: (moment: string) =>
        `Réglez au plus tard ${moment}, sans quoi la commande sera annulée.`,
    },
    keepSlot: (hours: number) =>
      `Pour garder votre heure de retrait, réglez au moins ${hours} heures avant celle-ci.`,
    slotLost: 'L’heure de retrait prévue ne peut plus être tenue : vous en choisirez une autre pour régler.',
    steps: {
      request: 'Demande',
      proposal: 'Proposition',
      payment: 'Paiement',
      order: 'Commande',
      preparation: 'Préparation',
      pickup: 'Retrait',
    },
    pickupCode: 'Code de retrait',
    pickupCodeHelp: 'À donner au comptoir.',
    pickupQrCode: 'QR code à montrer au comptoir',
    shareCode: 'Envoyer à un proche',
    sharedCode: (order: string, place: string, moment: string, code: string) =>
      `${order} à retirer ${moment} : ${place}. Code de retrait : ${code}`,
    copied: 'Copié. Collez-le dans un message.',
    supplement: (final: string, covered: string, supplement: string) =>
      `Après pesée, la commande revient à ${final}. Votre carte couvre ${covered} : il reste un complément de ${supplement}.`,
    holdLapsed: (amount: string) =>
      `La réservation sur votre carte a expiré et rien n’a été débité : il reste ${amount} à régler.`,
    restToPay: (paid: string, due: string) =>
      `Plus rien n’est réservé sur votre carte. Vous avez déjà payé ${paid} : il reste ${due} à régler.`,
    holdToRenew: (amount: string) =>
      `La réservation sur votre carte a expiré. Présentez-la à nouveau : ${amount} seront réservés, et vous ne paierez que le prix réel.`,
    allAtTill: (amount: string) =>
      `Vous réglerez ${amount} en caisse, au retrait. Rien n’est débité en ligne.`,
    restAtTill: (final: string, covered: string, due: string) =>
      `Après pesée, la commande revient à ${final}. Votre carte couvre ${covered} : il reste ${due} à régler en caisse, au retrait. Vous pourrez encore y refuser ce complément.`,
    alsoAtTill: (due: string) =>
      `En plus du paiement par carte, vous aurez ${due} à régler en caisse, au retrait.`,
    acceptChange: 'Accepter le changement',
    declineChange: {
      title: 'Refuser le changement ?',
      text: 'Votre commande reste telle quelle. Ce qui manque ne vous sera pas facturé.',
      confirm: 'Refuser le changement',
    },
    supplementWithdrawn: 'Le boucher reprend la pesée : vous n’avez rien à régler pour l’instant.',
    approveSupplement: (amount: string) => `Accepter et payer ${amount}`,
    refuseSupplement: {
      title: 'Refuser le complément ?',
      text: 'La boucherie réduira les quantités ou vous l’offrira.',
      confirm: 'Refuser le complément',
    },
    refusePayment: {
      title: 'Refuser de payer ?',
      text: 'La boucherie sera prévenue, et pourra annuler la commande.',
      confirm: 'Refuser de payer',
    },
    renewHold: 'Présenter ma carte à nouveau',
    accept: (amount: string) => `Accepter · ${amount}`,
    decline: {
      title: 'Refuser la proposition ?',
      text: 'Votre demande sera close. Pour un simple changement, écrivez plutôt au boucher.',
      confirm: 'Refuser la proposition',
    },
    cancel: {
      title: 'Annuler la commande ?',
      text: 'Vous ne paierez rien : toute somme réservée ou débitée vous sera rendue.',
      confirm: 'Annuler la commande',
    },
    edit: 'Modifier la commande',
    quantities: 'Quantités',
    addProduct: 'Ajouter un produit',
    newHold: 'Votre carte vous sera redemandée. L’ancienne réservation sera libérée aussitôt après.',
    payEdit: 'Modifier avec obligation de paiement',
    preparationStarted: 'Le boucher a commencé à préparer votre commande',
    tooLateToEdit: 'Cette commande ne peut plus être modifiée',
    tooLateToEditHelp: 'Écrivez à la boucherie depuis la commande.',
    orderAgain: 'Commander à nouveau',
    requestAgain: 'Faire une autre demande',
    replaceBasket: {
      title: 'Remplacer le panier ?',
      text: 'Votre panier contient déjà des articles.',
      confirm: 'Remplacer le panier',
    },
  },
  en: {
    title: 'Orders',
    current: 'Current',
    past: 'Past',
    empty: 'No orders yet',
    emptyHelp: 'Choose a shop, and find your orders and their pickup codes here.',
    stages: orElse(
      { name: 'In progress', help: 'Update the app to see more.' },
      {
        requested: { name: 'Requested', help: 'We will let you know as soon as the shop answers.' },
        proposed: { name: 'Proposed', help: 'You can accept or decline it.' },
        awaiting_payment: { name: 'Awaiting payment', help: 'Enter your card to confirm the order.' },
        paid: { name: 'Confirmed', help: 'We will let you know as soon as it is ready.' },
        weighing: {
          name: 'Preparing',
          help: 'The butcher has started, so you can no longer change or cancel it.',
        },
        charging: { name: 'Preparing', help: 'It is weighed. We are waiting for your bank’s answer.' },
        packing: { name: 'Preparing', help: 'It is weighed, and the butcher is wrapping it.' },
        supplement_pending: { name: 'Supplement to approve', help: 'Your order is waiting for your answer.' },
        supplement_refused: {
          name: 'Supplement refused',
          help: 'The shop will cut less or waive it. You can still pay it.',
        },
        ready: { name: 'Ready', help: 'It is waiting for you at the shop.' },
        collected: { name: 'Collected', help: 'Thank you, and enjoy your meal!' },
        uncollected: { name: 'Not collected', help: 'Contact the shop: your code still works.' },
        cancelled: { name: 'Cancelled', help: 'This order is closed.' },
        booked: { name: 'Booked', help: 'We will let you know as soon as it is ready.' },
        change_proposed: { name: 'Change to approve', help: 'The butcher is waiting for your answer.' },
        declined: { name: 'Declined', help: 'This request is closed.' },
      },
    ),
    awaitingBank: { name: 'Payment under way', help: 'We are waiting for your bank’s answer.' },
    editAwaitsBank:
      'Your change is waiting for the bank’s answer. Until then, the order stays as shown below.',
    cardNeeded: { name: 'Card needed', help: 'Your order is waiting for your card.' },
    paymentRefused: { name: 'Payment refused', help: 'The shop has been told. You can still pay.' },
    deadlines: {
      requested: (moment) => `If the shop does not answer by ${moment}, the request will be cancelled.`,
      proposed: (moment) => `If you do not answer by ${moment}, the request will be cancelled.`,
      awaiting_payment: (moment) => `If it is not paid by ${moment}, the order will be cancelled.`,
    },
    keepSlot: (hours) => `To keep your pickup time, pay at least ${hours} hours before it.`,
    slotLost: 'The planned pickup time can no longer be kept: you will choose another when you pay.',
    steps: {
      request: 'Request',
      proposal: 'Proposal',
      payment: 'Payment',
      order: 'Order',
      preparation: 'Preparation',
      pickup: 'Pickup',
    },
    pickupCode: 'Pickup code',
    pickupCodeHelp: 'Give it at the counter.',
    pickupQrCode: 'QR code to show at the counter',
    shareCode: 'Send the code to someone',
    sharedCode: (order, place, moment, code) =>
      `${order} to collect ${moment}: ${place}. Pickup code: ${code}`,
    copied: 'Copied. Paste it into a message.',
    supplement: (final, covered, supplement) =>
      `Once weighed, the order comes to ${final}. Your card covers ${covered}, which leaves a supplement of ${supplement}.`,
    holdLapsed: (amount) =>
      `The hold on your card has expired and nothing was charged, which leaves ${amount} to pay.`,
    restToPay: (paid, due) =>
      `Nothing is held on your card any more. You have already paid ${paid}, which leaves ${due} to pay.`,
    holdToRenew: (amount) =>
      `The hold on your card has expired. Enter your card again: ${amount} will be held, and you will pay only the real price.`,
    allAtTill: (amount) => `You will pay ${amount} at the till when you collect. Nothing is charged online.`,
    restAtTill: (final, covered, due) =>
      `Once weighed, the order comes to ${final}. Your card covers ${covered}, which leaves ${due} to pay at the till when you collect. You can still refuse this supplement there.`,
    alsoAtTill: (due) =>
      `Besides the card payment, you will have ${due} to pay at the till when you collect.`,
    acceptChange: 'Accept the change',
    declineChange: {
      title: 'Decline the change?',
      text: 'Your order stays as it is. You will not be charged for anything that is missing.',
      confirm: 'Decline the change',
    },
    supplementWithdrawn: 'The butcher is weighing it again: there is nothing to pay for now.',
    approveSupplement: (amount) => `Approve and pay ${amount}`,
    refuseSupplement: {
      title: 'Refuse the supplement?',
      text: 'The shop will cut less or waive it.',
      confirm: 'Refuse the supplement',
    },
    refusePayment: {
      title: 'Refuse to pay?',
      text: 'The shop will be told, and may cancel the order.',
      confirm: 'Refuse to pay',
    },
    renewHold: 'Enter my card again',
    accept: (amount) => `Accept · ${amount}`,
    decline: {
      title: 'Decline the proposal?',
      text: 'Your request will be closed. For a small change, write to the butcher instead.',
      confirm: 'Decline the proposal',
    },
    cancel: {
      title: 'Cancel the order?',
      text: 'You will pay nothing: anything held or charged goes back to you.',
      confirm: 'Cancel the order',
    },
    edit: 'Change the order',
    quantities: 'Quantities',
    addProduct: 'Add a product',
    newHold: 'Your card will be asked for again. The old hold is released right after.',
    payEdit: 'Change with obligation to pay',
    preparationStarted: 'The butcher has started preparing your order',
    tooLateToEdit: 'This order can no longer be changed',
    tooLateToEditHelp: 'Write to the shop from the order.',
    orderAgain: 'Order again',
    requestAgain: 'Make another request',
    replaceBasket: {
      title: 'Replace the basket?',
      text: 'Your basket already holds items.',
      confirm: 'Replace the basket',
    },
  },
});
