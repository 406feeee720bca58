import { defineText } from '../text.ts';

/** Giving money back, by a refund or by ending the order. */
export const refundText = defineText({
  fr: {
    refund: 'Rembourser le client',
    refundAmount: 'Montant à rembourser',
    refundUpTo: (amount: string) => `Vous pouvez rembourser jusqu’à ${amount}.`,
    confirmRefund: 'Rembourser',
    reason: 'Motif, que le client lira',
    reasonForTeam: 'Motif, pour l’équipe',
    whichLines: 'Sur quels articles\u00a0? (facultatif)',
    onCreditNote: 'Il figurera sur l’avoir.',
    granted: (amount: string) => `Remboursement de ${amount} accordé`,
    awaitsFunds:
      'Le remboursement attend\u00a0: votre solde chez le prestataire de paiement ne le couvre pas. Il partira dès que de nouveaux paiements le permettront, ou que vous y aurez ajouté des fonds.',
    answerDispute:
      'Répondez à ce litige dans le tableau de bord du prestataire de paiement, avant la date qu’il indique. Aucun remboursement n’est possible d’ici la décision de la banque.',
    chargedOutside:
      'La carte a été débitée dans votre tableau de bord. Validez la pesée ici\u00a0: le trop-perçu sera remboursé, ou le reste demandé au client.',
    reject: 'Décliner la demande',
    rejectHelp: 'Le client est prévenu et son créneau est libéré.',
    cancel: 'Annuler la commande',
    cancelHelp: 'Le client est prévenu et rien ne lui est débité.',
    cancelWhileCharging: 'Le client est prévenu. Si le débit en cours aboutit, il lui est remboursé.',
    cancelRefunds: (amount: string) => `Le client est prévenu et remboursé de ${amount}.`,
    cancelForContact: 'Le client n’est pas prévenu par l’application.',
    cancelOnceGivenBack: 'Le client est prévenu. Il n’y a rien de plus à lui rembourser.',
    cancelWhileDisputed:
      'Le client est prévenu. Ce que sa banque ne lui rend pas à l’issue du litige lui est remboursé.',
  },
  en: {
    refund: 'Make a refund',
    refundAmount: 'Amount to refund',
    refundUpTo: (amount) => `You can refund up to ${amount}.`,
    confirmRefund: 'Refund',
    reason: 'Reason, which the customer will read',
    reasonForTeam: 'Reason, for the team',
    whichLines: 'For which items? (optional)',
    onCreditNote: 'It goes on the credit note.',
    granted: (amount) => `Refund of ${amount} granted`,
    awaitsFunds:
      'The refund is waiting: your balance with the payment provider does not cover it. It goes out as soon as new payments allow it, or you add funds there.',
    answerDispute:
      'Answer this dispute in the payment provider’s dashboard, by the date that it gives. Nothing can be refunded until the bank has decided.',
    chargedOutside:
      'The card was charged in your dashboard. Confirm the weights here: any surplus is then refunded, or the customer is asked for the rest.',
    reject: 'Reject the request',
    rejectHelp: 'The customer is told and their slot is freed.',
    cancel: 'Cancel the order',
    cancelHelp: 'The customer is told and is charged nothing.',
    cancelWhileCharging: 'The customer is told. If the charge under way goes through, it is refunded.',
    cancelRefunds: (amount) => `The customer is told and refunded ${amount}.`,
    cancelForContact: 'The app does not tell the customer.',
    cancelOnceGivenBack: 'The customer is told. There is nothing more to refund.',
    cancelWhileDisputed:
      'The customer is told. Whatever their bank does not return when the dispute ends is refunded.',
  },
});
