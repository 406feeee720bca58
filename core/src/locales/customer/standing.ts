import type { OrderSummary } from '../../contract/orders.ts';
import { UNPAID_STATES } from '../../rules/order-states.ts';
import { holdFor } from '../../rules/pricing.ts';
import { HOURS_OF_NOTICE } from '../../rules/proposals.ts';
import { goesThroughTill } from '../../rules/till.ts';
import { describeLateHold, lateHoldText } from '../common/late-hold.ts';
import { describePayment, hasLostHold, type ByStatus } from '../common/payment.ts';
import { describeTillAmount } from '../common/till.ts';
import { formats } from '../formats.ts';
import type { Language } from '../text.ts';
import { myOrdersText } from './my-orders.ts';

// What a customer reads about where their order stands, the same on screen and in a mail.

export function describeStage(order: OrderSummary, language: Language): { name: string; help: string } {
  const { stages, cardNeeded, paymentRefused } = myOrdersText[language];
  const { stage, payment, actions } = order;
  if (stage === 'booked' && payment.lateHold)
    return lateHoldText[language][payment.status === 'hold_failed' ? 'cardNeeded' : 'booked'];
  if (actions.includes('renew_hold')) return cardNeeded;
  if (hasLostHold(payment) && stage === 'supplement_pending') return cardNeeded;
  if (hasLostHold(payment) && stage === 'supplement_refused') return paymentRefused;
  if (payment.status === 'charging' && actions.includes('approve_supplement')) return stages.charging;
  const { name, help } = stages[stage];
  return { name, help: (stage === 'cancelled' ? describePayment(order, language) : undefined) ?? help };
}

/** Why the card is asked for again, if it is. */
export function describeAmountDue(order: OrderSummary, language: Language): string | undefined {
  const say = myOrdersText[language];
  const { euros } = formats[language];
  const { status, heldCents, paidCents } = order.payment;
  const due = euros(order.supplementCents ?? 0);
  if (status === 'hold_failed') return describeLateHold(order.payment, language);
  if (order.actions.includes('renew_hold')) return say.holdToRenew(euros(holdFor(order.estimateCents)));
  if (!order.actions.includes('approve_supplement')) return undefined;
  const sentences: ByStatus<string> = {
    held: say.supplement(euros(order.finalCents ?? 0), euros(heldCents + paidCents), due),
    hold_lapsed: say.holdLapsed(due),
    part_paid: say.restToPay(euros(paidCents), due),
  };
  return sentences[status];
}

/** What the customer is to pay on collecting, if anything. */
export function describeDueAtTill(order: OrderSummary, language: Language): string | undefined {
  const say = myOrdersText[language];
  const { state, payment, finalCents } = order;
  const due = describeTillAmount(order, language);
  if (!goesThroughTill(payment) || state === 'collected' || due === undefined) return undefined;
  if (finalCents === null || finalCents === payment.tillCents) return say.allAtTill(due);
  if (hasLostHold(payment)) return say.alsoAtTill(due);
  const { euros } = formats[language];
  return say.restAtTill(euros(finalCents), euros(finalCents - payment.tillCents), due);
}

/** By when somebody must act. A mail gives no `today`, since it may be read on any day. */
export function describeDeadline(
  order: OrderSummary & { needsNewSlot: boolean; today?: string },
  language: Language,
): string | undefined {
  const say = myOrdersText[language];
  const { state, answerBy, slotStart } = order;
  const waitingIn = UNPAID_STATES.find((unpaid) => unpaid === state);
  if (!answerBy || !waitingIn) return undefined;
  const deadline = say.deadlines[waitingIn](formats[language].moment(answerBy, order.today));
  const hoursToSlot = (Date.parse(slotStart.at) - Date.parse(answerBy.at)) / 3_600_000;
  if (state === 'requested' || hoursToSlot >= HOURS_OF_NOTICE) return deadline;
  return `${order.needsNewSlot ? say.slotLost : say.keepSlot(HOURS_OF_NOTICE)} ${deadline}`;
}
