import { defineText } from '../text.ts';

export const takingsFileText = defineText({
  fr: {
    name: 'recettes',
    columns: ['Date', 'Heure', 'Mouvement', 'Commande', 'Pièce', 'Produits', 'Montant TTC'],
    rateColumns: (rate: string) => [`HT ${rate}`, `TVA ${rate}`, `TTC ${rate}`],
    movements: {
      capture: 'Encaissement',
      sale: 'Complément encaissé',
      refund: 'Remboursement',
      refund_failed: 'Remboursement rejeté par la banque',
      dispute_withdrawal: 'Retenu sur litige',
      dispute_return: 'Rendu après litige',
    },
  },
  en: {
    name: 'takings',
    columns: ['Date', 'Time', 'Movement', 'Order', 'Document', 'Products', 'Amount with VAT'],
    rateColumns: (rate) => [`Before VAT ${rate}`, `VAT ${rate}`, `With VAT ${rate}`],
    movements: {
      capture: 'Payment',
      sale: 'Supplement',
      refund: 'Refund',
      refund_failed: 'Refund rejected by the bank',
      dispute_withdrawal: 'Withheld over a dispute',
      dispute_return: 'Returned after a dispute',
    },
  },
});
