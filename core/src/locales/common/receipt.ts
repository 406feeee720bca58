import type { Receipt } from '../../contract/receipts.ts';
import { sum } from '../../rules/money.ts';
import { identityOf } from '../../rules/seller.ts';
import { vatIncluded, type VatShare } from '../../rules/vat.ts';
import { formats } from '../formats.ts';
import { orElse, defineText, type Language } from '../text.ts';
import { orderText } from './order.ts';

export const receiptText = defineText({
  fr: {
    untitled: 'Reçu',
    print: 'Imprimer',
    issued: (date: string, time: string) => `Le ${date} à ${time}`,
    corrects: (number: number) => `Remboursement sur le reçu n°\u00a0${number}`,
    totals: { receipt: 'Payé par carte, TTC', credit_note: 'Remboursé sur la carte, TTC' },
    leftAtTill: 'Reste à régler en caisse',
    overpaid: 'Trop-perçu, rendu par un avoir',
    causes: orElse('Remboursement', {
      shop: 'Remboursement',
      dashboard: 'Remboursement',
      surplus: 'Trop-perçu',
      cancellation: 'Commande annulée',
    }),
    reason: (reason: string) => `Motif\u00a0: ${reason}`,
    vatTitle: 'Dont TVA',
    vatAt: (rate: string) => `TVA\u00a0${rate}`,
    vatBase: (before: string, total: string) => `${before}\u00a0HT, soit ${total}\u00a0TTC`,
  },
  en: {
    untitled: 'Receipt',
    print: 'Print',
    issued: (date, time) => `${date} at ${time}`,
    corrects: (number) => `Refund on receipt no.\u00a0${number}`,
    totals: { receipt: 'Paid by card, with VAT', credit_note: 'Refunded to the card, with VAT' },
    leftAtTill: 'Left to pay at the till',
    overpaid: 'Overpaid, returned by a credit note',
    causes: orElse('Refund', {
      shop: 'Refund',
      dashboard: 'Refund',
      surplus: 'Overpayment',
      cancellation: 'Order cancelled',
    }),
    reason: (reason) => `Reason: ${reason}`,
    vatTitle: 'VAT included',
    vatAt: (rate) => `VAT\u00a0${rate}`,
    vatBase: (before, total) => `${before} before VAT, ${total} with VAT`,
  },
});

export interface ReceiptRow {
  label: string;
  detail?: string;
  amount: string;
}

/** Every word and figure of a receipt. The screen, the paper and the mail only lay it out. */
export interface WordedReceipt {
  title: string;
  shopName: string;
  seller: string[];
  references: string[];
  goods: ReceiptRow[];
  total: ReceiptRow;
  vatTitle: string;
  vat: ReceiptRow[];
}

export function describeReceipt(receipt: Receipt, language: Language): WordedReceipt {
  const { kind, seller, issuedAt, waivedCents, tillCents } = receipt;
  const [say, order, format] = [receiptText[language], orderText[language], formats[language]];

  function describeLine(line: Receipt['lines'][number]): ReceiptRow {
    const quantity =
      line.finalGrams === null
        ? format.quantity(line.pricingMode === 'guest' ? 'guests' : 'pieces', line.qty)
        : format.weight(line.finalGrams);
    return {
      label: line.label,
      detail: `${quantity} × ${format.unitPrice(line)} · ${say.vatAt(format.vatRate(line.vatRate))}`,
      amount: format.euros(line.finalCents ?? 0),
    };
  }

  function describeRefund({ cause, reason, cents, lines }: Receipt['refunds'][number]): ReceiptRow[] {
    const why = reason === null ? [] : [say.reason(reason)];
    if (lines.length === 0)
      return [{ label: say.causes[cause], detail: why[0], amount: format.euros(cents) }];
    return lines.map((line) => ({
      label: line.label,
      detail: [...why, say.vatAt(format.vatRate(line.vatRate))].join(' · '),
      amount: format.euros(line.cents),
    }));
  }

  const cardCents = sum(receipt.lines.map((line) => line.finalCents ?? 0)) - waivedCents - tillCents;
  const adjustments = [
    { label: order.waived, cents: -waivedCents },
    { label: say.leftAtTill, cents: -tillCents },
    { label: say.overpaid, cents: receipt.lines.length > 0 ? receipt.totalCents - cardCents : 0 },
  ].filter(({ cents }) => cents !== 0);

  const describeShare = (share: VatShare): ReceiptRow => ({
    label: say.vatAt(format.vatRate(share.rate)),
    detail: say.vatBase(format.euros(share.cents - vatIncluded(share)), format.euros(share.cents)),
    amount: format.euros(vatIncluded(share)),
  });

  return {
    title: order.receipts[kind](receipt.number),
    shopName: seller.name,
    seller: identityOf(seller),
    references: [
      order.title(receipt.orderNumber),
      say.issued(format.date(issuedAt.date), format.time(issuedAt.time)),
      ...receipt.corrects.map(say.corrects),
    ],
    goods: [
      ...receipt.lines.map(describeLine),
      ...adjustments.map(({ label, cents }) => ({ label, amount: format.euros(cents) })),
      ...receipt.refunds.flatMap(describeRefund),
    ],
    total: { label: say.totals[kind], amount: format.euros(receipt.totalCents) },
    vatTitle: say.vatTitle,
    vat: receipt.vat.map(describeShare),
  };
}
