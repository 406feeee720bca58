import { defineText } from '../text.ts';

export const refundText = defineText({
  fr: {
    whichLines: 'Sur quels articles\u00a0? (facultatif)',
    onCreditNote: 'Il figurera sur l’avoir.',
    granted: (amount: string) => `Remboursement de ${amount} accordé`,
    awaitsFunds:
      'Le remboursement attend\u00a0: votre solde chez le prestataire de paiement ne le couvre pas. Il partira dès que de nouveaux paiements le permettront, ou que vous y aurez ajouté des fonds.',
    cancelWhileDisputed:
      'Le client est prévenu. Ce que sa banque ne lui rend pas à l’issue du litige lui est remboursé.',
  },
  en: {
    whichLines: 'For which items? (optional)',
    onCreditNote: 'It goes on the credit note.',
    granted: (amount) => `Refund of ${amount} granted`,
    awaitsFunds:
      'The refund is waiting: your balance with the payment provider does not cover it. It goes out as soon as new payments allow it, or you add funds there.',
    cancelWhileDisputed:
      'The customer is told. Whatever their bank does not return when the dispute ends is refunded.',
  },
});
