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
import type { MailFacts } from './facts.ts';
import { code, contract, estimate, lastWord, momentIn, pickup } from './parts.ts';

type Body = (facts: MailFacts, say: (typeof orderMailText)['fr']) => MailBlock[];

/** An event that is not here says it all in its subject, and only adds the pickup time. */
const BODIES: Partial<Record<NotificationEvent, Body>> = {
  order_confirmed: (facts, say) => [
    say.confirmed(formats[facts.language].date(parisDate(facts.createdAt))),
    pickup(facts),
    ...code(facts),
    ...contract(facts),
  ],
  proposal_sent: (facts, say) => [
    say.proposal,
    ...lastWord(facts),
    estimate(facts),
    pickup(facts),
    say.answerBy(momentIn(facts.language, after(facts.stateSince, HOURS_TO_ANSWER * HOUR))),
  ],
  request_rejected: (facts, say) => [say.rejected, ...lastWord(facts)],
  line_unavailable: ({ lines }, say) => [
    say.unavailable,
    lines.flatMap(({ label, unavailable }) => (unavailable ? [label] : [])).join('\n'),
  ],
  supplement_needed: ({ language, finalCents, supplementCents }) => {
    const { supplement, holdLapsed, stages } = myOrdersText[language];
    const { euros } = formats[language];
    const [final, due] = [finalCents ?? 0, supplementCents ?? 0];
    const reason =
      due === final ? holdLapsed(euros(due)) : supplement(euros(final), euros(final - due), euros(due));
    return [reason, stages.supplement_pending.help];
  },
  order_ready: (facts, say) => [say.ready, ...code(facts), pickup(facts)],
  pickup_reminder: (facts, say) => [say.reminder, ...code(facts), pickup(facts)],
  order_uncollected: (facts) => [myOrdersText[facts.language].stages.uncollected.help, ...code(facts)],
  order_cancelled: (facts, say) => [
    say.cancelled(momentIn(facts.language, facts.slotStart)),
    ...lastWord(facts),
    ...(facts.side === 'customer' ? [myOrdersText[facts.language].stages.cancelled.help] : []),
  ],
  order_unseen: (facts, say) => [say.unseen, pickup(facts)],
  hold_lapsing: ({ holdExpiresAt, language }, say) =>
    holdExpiresAt ? [say.holdLapsing(momentIn(language, holdExpiresAt))] : [],
  supplement_approved: (facts, say) => [say.supplementApproved, pickup(facts)],
  supplement_refused: (facts, say) => [say.supplementRefused, pickup(facts)],
  refund_failed: (_, say) => [say.refundFailed],
  new_message: ({ latestMessages, language }, say) =>
    latestMessages.toReversed().map((body) => (body ? orderText[language].quoted(body) : say.photo)),
};

function linkOf({ event, side, orderId, language }: MailFacts, publicUrl: string): MailBlock {
  const say = orderMailText[language];
  const link = `${publicUrl}${side === 'shop' ? '/counter' : ''}/orders/${orderId}`;
  if (event === 'new_message') return { link: `${link}/chat`, label: say.reply };
  return { link, label: event === 'proposal_sent' || event === 'supplement_needed' ? say.answer : say.open };
}

export async function writeMail(tx: Transaction, facts: MailFacts, publicUrl: string): Promise<Mail> {
  const { email, language, receiptId } = facts;
  if (receiptId) {
    const { subject, blocks } = await receiptMail(tx, receiptId, language);
    return composeMail(email, language, subject, blocks);
  }
  const say = orderMailText[language];
  const { title, body } = describeNotification(facts, language);
  const seller = storefrontText[language].soldBy(identityOf(facts.seller).join(' · '));
  return composeMail(
    email,
    language,
    [title, body],
    [
      say.greeting(facts.readerName),
      ...(BODIES[facts.event]?.(facts, say) ?? [pickup(facts)]),
      linkOf(facts, publicUrl),
      ...(facts.side === 'customer' ? [{ smallPrint: seller }] : []),
      { smallPrint: say.noReply },
    ],
  );
}
