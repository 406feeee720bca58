import type { NotificationEvent } from '@butcher/core/contract/notifications';
import { describeNotification } from '@butcher/core/locales/common/notifications';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { orderMailText } from '@butcher/core/locales/mails/order';
import { identityOf } from '@butcher/core/rules/seller';
import type { Transaction } from '../../platform/db/database.ts';
import { composeMail, type MailBlock } from '../../platform/mail/compose.ts';
import type { Mail } from '../../ports/mailer.ts';
import { receiptMail } from '../../receipts/mail.ts';
import { bodyOf } from './bodies.ts';
import type { MailedOrder, MailFacts } from './facts.ts';

function linkOf({ event, side, orderId, language }: MailFacts, publicUrl: string): MailBlock {
  const say = orderMailText[language];
  const link = `${publicUrl}${side === 'shop' ? '/counter' : ''}/orders/${orderId}`;
  if (event === 'new_message') return { link: `${link}/chat`, label: say.reply };
  const labels: Partial<Record<NotificationEvent, string>> = {
    proposal_sent: say.answer,
    proposal_revised: say.answer,
    supplement_needed: say.answer,
    change_proposed: say.answer,
    payment_awaited: say.enterCard,
    hold_lapsed: say.enterCard,
    hold_failed: say.enterCard,
    card_needed: say.enterCard,
  };
  return { link, label: (side === 'customer' ? labels[event] : undefined) ?? say.open };
}

export async function writeMail(
  tx: Transaction,
  facts: MailFacts,
  order: MailedOrder,
  publicUrl: string,
): Promise<Mail> {
  const { email, language, receiptId } = facts;
  const say = orderMailText[language];
  if (receiptId) {
    const { subject, blocks } = await receiptMail(tx, receiptId, language);
    return composeMail(email, language, subject, [say.greeting(facts.readerName), ...blocks]);
  }
  const { title, body } = describeNotification(facts, language);
  const seller = storefrontText[language].soldBy(identityOf(facts.seller).join(' · '));
  return composeMail(
    email,
    language,
    [title, body],
    [
      say.greeting(facts.readerName),
      ...bodyOf(facts, order),
      linkOf(facts, publicUrl),
      ...(facts.side === 'customer' ? [{ smallPrint: seller }] : []),
      { smallPrint: say.noReply },
    ],
  );
}
