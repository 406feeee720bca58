import type { NotificationEvent } from '@butcher/core/contract/notifications';
import { describeAmountAsked } from '@butcher/core/locales/butcher/amount-asked';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { describeLateHold, lateHoldText } from '@butcher/core/locales/common/late-hold';
import { lineChangeText } from '@butcher/core/locales/common/line-changes';
import { orderText } from '@butcher/core/locales/common/order';
import { describePayment } from '@butcher/core/locales/common/payment';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import {
  describeDueAtTill,
  describeAmountDue,
  describeDeadline,
  describeStage,
} from '@butcher/core/locales/customer/standing';
import { formats } from '@butcher/core/locales/formats';
import { orderMailText } from '@butcher/core/locales/mails/order';
import type { MailBlock } from '../../platform/mail/compose.ts';
import { parisDate } from '../../platform/time/paris.ts';
import type { MailedOrder, MailFacts } from './facts.ts';
import {
  supplied,
  proposedChange,
  shopChanges,
  code,
  contract,
  estimate,
  lastWord,
  missing,
  momentIn,
  pickup,
} from './parts.ts';

type Body = (
  facts: MailFacts,
  say: (typeof orderMailText)['fr'],
  order: MailedOrder,
) => (MailBlock | undefined)[];

const proposal: Body = (facts, say, order) => [
  facts.event === 'proposal_revised' ? say.proposalRevised : say.proposal,
  ...lastWord(facts),
  estimate(order, facts.language),
  pickup(facts),
  describeDeadline(order, facts.language),
];

const amountDue: Body = (facts, say, order) => [
  describeAmountDue(order, facts.language),
  order.payment.status === 'held' ? say.supplementChoice : describeStage(order, facts.language).help,
  describeDueAtTill(order, facts.language),
  pickup(facts),
];

const collecting: Body = (facts, say, order) => [
  ...code(facts),
  ['paid', 'waived'].includes(order.payment.status)
    ? say.nothingToPay
    : describeDueAtTill(order, facts.language),
];

const reminder: Body = (facts, say, order) => [
  order.state === 'ready' ? say.reminder : say.reminderNotReady,
  ...collecting(facts, say, order),
  order.actions.includes('answer_change') ? say.changeAwaited : undefined,
  order.actions.includes('renew_hold') ? describeAmountDue(order, facts.language) : undefined,
  pickup(facts),
];

const cardNeeded: Body = (facts, _, { payment }) => {
  const say = lateHoldText[facts.language];
  if (facts.side === 'shop') return [say.shop.failed, pickup(facts)];
  return [describeLateHold(payment, facts.language), say.cardNeeded.help, pickup(facts)];
};

const uncollected: Body = (facts, say, order) => {
  const { language, slotStart } = facts;
  const { status, paidCents } = order.payment;
  const isKept = paidCents > 0 && ['paid', 'partly_refunded', 'due_at_till'].includes(status);
  return [
    say.uncollected(momentIn(language, slotStart)),
    isKept ? say.moneyKept(formats[language].euros(paidCents)) : undefined,
    myOrdersText[language].stages.uncollected.help,
    ...code(facts),
    describeDueAtTill(order, language),
  ];
};

const cancellation: Body = (facts, say, order) => {
  const { side, language, slotStart } = facts;
  const cause = facts.lastWord?.cause;
  const isGivenBack = side === 'customer' && ['released', 'refunded'].includes(order.payment.status);
  return [
    (cause ? say.cancelled : say.cancelledByOtherSide[side])(momentIn(language, slotStart)),
    ...(cause === 'nothing_to_charge' ? missing(order, language) : []),
    ...lastWord(facts),
    describePayment(order, language),
    isGivenBack ? say.bankDelay : undefined,
  ];
};

/** An event that is not here says it all in its subject, and only adds the pickup time. */
const BODIES: Partial<Record<NotificationEvent, Body>> = {
  order_confirmed: (facts, say, order) => [
    say.confirmed(formats[facts.language].date(parisDate(facts.createdAt))),
    pickup(facts),
    ...code(facts),
    ...contract(order, facts.language),
  ],
  hold_coming: (facts, _, { payment }) => [
    describeLateHold(payment, facts.language),
    lateHoldText[facts.language].comingSoon,
    pickup(facts),
  ],
  hold_failed: cardNeeded,
  card_needed: cardNeeded,
  proposal_sent: proposal,
  proposal_revised: proposal,
  payment_awaited: (facts, say, order) =>
    order.stage === 'awaiting_payment'
      ? [
          say.paymentMissing,
          estimate(order, facts.language),
          pickup(facts),
          describeDeadline(order, facts.language),
        ]
      : amountDue(facts, say, order),
  request_waiting: ({ side, language }, say, order) =>
    side === 'shop' && order.answerBy
      ? [
          say.requestWaiting.shop,
          counterText[language].deadlines.requested(formats[language].moment(order.answerBy)),
        ]
      : [say.requestWaiting.customer, describeDeadline(order, language)],
  request_rejected: (facts, say) => [say.rejected, ...lastWord(facts)],
  line_unavailable: (facts, _, order) => [...missing(order, facts.language), pickup(facts)],
  supplement_needed: amountDue,
  hold_lapsed: (facts, say, order) =>
    facts.side === 'shop' ? [say.holdLapsed, pickup(facts)] : amountDue(facts, say, order),
  change_proposed: (facts, say, order) => [
    say.changeProposed,
    ...proposedChange(facts, order),
    pickup(facts),
  ],
  lines_changed: (facts, say, order) => [
    lineChangeText[facts.language].made,
    ...shopChanges(facts),
    say.asItNowStands,
    supplied(order, facts.language),
    say.ifNotAgreed,
    pickup(facts),
  ],
  due_at_till: (facts, _, order) => [describeDueAtTill(order, facts.language), pickup(facts)],
  code_skipped: ({ createdAt, language }, say) => [say.codeSkipped(momentIn(language, createdAt))],
  order_ready: (facts, say, order) => [say.ready, ...collecting(facts, say, order), pickup(facts)],
  pickup_reminder: reminder,
  order_uncollected: uncollected,
  order_cancelled: cancellation,
  order_edited: (facts, say, order) => [
    say.edited,
    pickup(facts),
    order.lines.length > 0 ? estimate(order, facts.language) : undefined,
  ],
  order_unseen: (facts, say) => [say.unseen, pickup(facts)],
  hold_lapsing: (facts, say, order) => [
    facts.holdExpiresAt ? say.holdLapsing(momentIn(facts.language, facts.holdExpiresAt)) : undefined,
    describeAmountAsked(order, facts.language),
    pickup(facts),
  ],
  supplement_approved: (facts, say, order) => [
    say.supplementApproved,
    order.stage === 'packing'
      ? say.toMarkReady
      : (describeAmountAsked(order, facts.language) ?? describePayment(order, facts.language)),
    pickup(facts),
  ],
  supplement_refused: (facts, _, order) => [describeAmountAsked(order, facts.language), pickup(facts)],
  refund_failed: ({ side }, say) => [say.refundFailed[side]],
  refund_awaits_funds: (_, say) => [say.refundAwaitsFunds],
  payment_disputed: (_, say) => [say.disputed],
  dispute_won: (_, say) => [say.disputeWon],
  dispute_lost: (_, say) => [say.disputeLost],
  dispute_overturned: (_, say) => [say.disputeOverturned],
  new_message: ({ latestMessages, language }, say) =>
    latestMessages.toReversed().map((body) => (body ? orderText[language].quoted(body) : say.photo)),
};

export function bodyOf(facts: MailFacts, order: MailedOrder): MailBlock[] {
  const blocks = BODIES[facts.event]?.(facts, orderMailText[facts.language], order) ?? [pickup(facts)];
  return blocks.filter((block) => block !== undefined);
}
