import { describeReceipt, type ReceiptRow } from '@butcher/core/locales/common/receipt';
import { orderMailText } from '@butcher/core/locales/mails/order';
import type { Language } from '@butcher/core/locales/text';
import type { Transaction } from '../platform/db/database.ts';
import type { MailBlock } from '../platform/mail/compose.ts';
import { readReceipt } from './read.ts';

const tableOf = (rows: ReceiptRow[]): MailBlock => ({
  rows: rows.map(({ label, detail, amount }) => [label, amount, detail]),
});

/** The whole receipt, not a link to it: the mail must outlast the account. */
export async function receiptMail(
  tx: Transaction,
  receiptId: string,
  language: Language,
): Promise<{ subject: string; blocks: MailBlock[] }> {
  const voucher = await readReceipt(tx, receiptId);
  const receipt = describeReceipt(voucher, language);
  const say = orderMailText[language];
  return {
    subject: `${receipt.title} · ${receipt.shopName}`,
    blocks: [
      say.vouchers[voucher.kind](receipt.total.amount),
      ...(voucher.kind === 'credit_note' ? [say.bankDelay] : []),
      receipt.references.join('\n'),
      tableOf([...receipt.goods, receipt.total]),
      receipt.vatTitle,
      tableOf(receipt.vat),
      { smallPrint: receipt.seller.join('\n') },
    ],
  };
}
