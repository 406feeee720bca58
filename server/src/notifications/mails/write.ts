import type { NotificationEvent } from '@butcher/core/contract/notifications';
import { describeNotification } from '@butcher/core/locales/common/notifications';
import { orderText } from '@butcher/core/locales/common/order';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { formats } from '@butcher/core/locales/formats';
import { orderMailText } from '@butcher/core/locales/mails/order';
import { HOURS_TO_ANSWER } from '@butcher/core/rules/proposals';
import { identityOf } from '@butcher/core/rules/seller';
import type { Transaction } from '../../platform/db/database.ts';
import { composeMail, type MailBlock } from '../../platform/mail/compose.ts';
import { after, HOUR } from '../../platform/time/durations.ts';
import { parisDate } from '../../platform/time/paris.ts';
import type { Mail } from '../../ports/mailer.ts';
import { receiptMail } from '../../receipts/mail.ts';
import type { Letter } from './facts.ts';
import { code, contract, estimate, lastWord, momentIn, pickup } from './parts.ts';

type Body = (letter: Letter, say: (typeof orderMailText)['fr']) => MailBlock[];

/** An event that is not here says it all in its subject, and only adds the pickup time. */
const BODIES: Partial<Record<NotificationEvent, Body>> = {
  order_confirmed: (letter, say) => [
    say.confirmed(formats[letter.language].date(parisDate(letter.createdAt))),
    pickup(letter),
    ...code(letter),
    ...contract(letter),
  ],
  proposal_sent: (letter, say) => [
    say.proposal,
    ...lastWord(letter),
    estimate(letter),
    pickup(letter),
    say.answerBy(momentIn(letter.language, after(letter.stateSince, HOURS_TO_ANSWER * HOUR))),
  ],
  request_rejected: (letter, say) => [say.rejected, ...lastWord(letter)],
  line_unavailable: ({ lines }, say) => [
    say.unavailable,
    lines.flatMap(({ label, unavailable }) => (unavailable ? [label] : [])).join('\n'),
  ],
  supplement_needed: ({ language, finalCents, supplementCents }) => {
    const { supplement, holdLapsed, statuses } = myOrdersText[language];
    const { euros } = formats[language];
    const [final, due] = [finalCents ?? 0, supplementCents ?? 0];
    const reason =
      due === final ? holdLapsed(euros(due)) : supplement(euros(final), euros(final - due), euros(due));
    return [reason, statuses.supplement_pending.help];
  },
  order_ready: (letter, say) => [say.ready, ...code(letter), pickup(letter)],
  pickup_reminder: (letter, say) => [say.reminder, ...code(letter), pickup(letter)],
  order_uncollected: (letter) => [myOrdersText[letter.language].statuses.uncollected.help, ...code(letter)],
  order_cancelled: (letter, say) => [
    say.cancelled(momentIn(letter.language, letter.slotStart)),
    ...lastWord(letter),
    ...(letter.side === 'customer' ? [myOrdersText[letter.language].statuses.cancelled.help] : []),
  ],
  order_unseen: (letter, say) => [say.unseen, pickup(letter)],
  hold_lapsing: ({ holdExpiresAt, language }, say) =>
    holdExpiresAt ? [say.holdLapsing(momentIn(language, holdExpiresAt))] : [],
  supplement_approved: (letter, say) => [say.supplementApproved, pickup(letter)],
  supplement_refused: (letter, say) => [say.supplementRefused, pickup(letter)],
  refund_failed: (_, say) => [say.refundFailed],
  new_message: ({ latestMessages, language }, say) =>
    latestMessages.toReversed().map((body) => (body ? orderText[language].quoted(body) : say.photo)),
};

function linkOf({ event, side, orderId, language }: Letter, publicUrl: string): MailBlock {
  const say = orderMailText[language];
  const link = `${publicUrl}${side === 'shop' ? '/counter' : ''}/orders/${orderId}`;
  if (event === 'new_message') return { link: `${link}/chat`, label: say.reply };
  return { link, label: event === 'proposal_sent' || event === 'supplement_needed' ? say.answer : say.open };
}

export async function writeMail(tx: Transaction, letter: Letter, publicUrl: string): Promise<Mail> {
  const { email, language, receiptId } = letter;
  if (receiptId) {
    const { subject, blocks } = await receiptMail(tx, receiptId, language);
    return composeMail(email, language, subject, blocks);
  }
  const say = orderMailText[language];
  const { title, body } = describeNotification(letter, language);
  const seller = storefrontText[language].soldBy(identityOf(letter.seller).join(' · '));
  return composeMail(
    email,
    language,
    [title, body],
    [
      say.greeting(letter.readerName),
      ...(BODIES[letter.event]?.(letter, say) ?? [pickup(letter)]),
      linkOf(letter, publicUrl),
      ...(letter.side === 'customer' ? [{ smallPrint: seller }] : []),
      { smallPrint: say.noReply },
    ],
  );
}
