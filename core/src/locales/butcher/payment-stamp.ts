import type { OrderSummary } from '../../contract/orders.ts';
import { isOpen } from '../../rules/order-states.ts';
import { goesThroughTill } from '../../rules/till.ts';
import { hasLostHold, type ByStatus } from '../common/payment.ts';
import { describeTillAmount, tillText, type TillOrder } from '../common/till.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

const words = defineText({
  fr: {
    due: 'À RÉGLER',
    leftToTill: 'EN CAISSE',
    paid: 'PAYÉ',
    held: 'CARTE À DÉBITER',
    card: 'CARTE',
    charging: 'DÉBIT EN COURS',
    unpaid: 'NON PAYÉ',
    partPaid: 'SOLDE NON PAYÉ',
    chargedEarly: 'DÉBITÉ, À PESER',
    waived: 'OFFERT',
    nothingCharged: 'AUCUN DÉBIT',
    refunding: 'REMBOURSEMENT EN COURS',
    refundFailed: 'À REMBOURSER',
    partlyRefunded: 'PAYÉ, REMBOURSÉ EN PARTIE',
    refunded: 'REMBOURSÉ',
    disputed: 'CONTESTÉ',
    chargedBack: 'LITIGE PERDU',
    supplementUnpaid: (amount: string) => `Complément de ${amount} non payé`,
  },
  en: {
    due: 'TO PAY',
    leftToTill: 'AT THE TILL',
    paid: 'PAID',
    held: 'CARD TO CHARGE',
    card: 'CARD',
    charging: 'CHARGING',
    unpaid: 'UNPAID',
    partPaid: 'BALANCE UNPAID',
    chargedEarly: 'CHARGED, TO WEIGH',
    waived: 'WAIVED',
    nothingCharged: 'NO CHARGE',
    refunding: 'REFUNDING',
    refundFailed: 'TO REFUND',
    partlyRefunded: 'PAID, PARTLY REFUNDED',
    refunded: 'REFUNDED',
    disputed: 'DISPUTED',
    chargedBack: 'DISPUTE LOST',
    supplementUnpaid: (amount) => `Supplement of ${amount} unpaid`,
  },
});

export type StampedOrder = Pick<OrderSummary, 'state' | 'payment' | 'finalCents'> & Pick<TillOrder, 'lines'>;

interface Stamp {
  word: string;
  /** For a crowded board, where the word would take a line of its own. */
  briefWord?: string;
  /** What the till is to take. */
  amount?: string;
  tone: 'neutral' | 'good' | 'warn' | 'bad';
}

/** Whether whoever hands the order over has money to ask for: the same on the board, the order and its ticket. */
export function paymentStampOf(order: StampedOrder, language: Language): Stamp | undefined {
  const say = words[language];
  const { state, payment } = order;
  if (goesThroughTill(payment) && !hasLostHold(payment)) {
    const amount = describeTillAmount(order, language);
    // Whether it was then paid is for the till to say.
    return state === 'collected'
      ? { word: say.leftToTill, amount, tone: 'neutral' }
      : { word: say.due, amount, tone: 'warn' };
  }
  const nothingCharged: Stamp = { word: say.nothingCharged, tone: 'neutral' };
  const toCharge: Stamp = { word: say.held, briefWord: say.card, tone: 'neutral' };
  const stamps: ByStatus<Stamp> = {
    unpaid: isOpen(state) ? { word: say.unpaid, tone: 'neutral' } : nothingCharged,
    hold_planned: toCharge,
    hold_asked: toCharge,
    hold_failed: { word: say.unpaid, tone: 'bad' },
    held: toCharge,
    hold_lapsed: { word: say.unpaid, tone: 'bad' },
    charging: { word: say.charging, tone: 'neutral' },
    part_paid:
      order.finalCents === null
        ? { word: say.chargedEarly, tone: 'warn' }
        : { word: say.partPaid, tone: 'bad' },
    paid: { word: say.paid, tone: 'good' },
    waived: { word: say.waived, tone: 'good' },
    releasing: nothingCharged,
    released: nothingCharged,
    refunding: { word: say.refunding, tone: 'neutral' },
    refund_failed: { word: say.refundFailed, tone: 'bad' },
    partly_refunded: { word: say.partlyRefunded, tone: 'good' },
    refunded: { word: say.refunded, tone: 'neutral' },
    disputed: { word: say.disputed, tone: 'bad' },
    charged_back: { word: say.chargedBack, tone: 'bad' },
  };
  return stamps[payment.status];
}

/** What no card covers and no till expects. On paper, there is no order to open for it. */
export function describeUncovered(
  order: Pick<OrderSummary, 'stage' | 'payment' | 'estimateCents' | 'finalCents' | 'supplementCents'>,
  language: Language,
): string | undefined {
  const { stage, payment, estimateCents, finalCents, supplementCents } = order;
  const { euros } = formats[language];
  if (payment.status === 'hold_failed' || hasLostHold(payment)) {
    const cents = (finalCents ?? estimateCents) - payment.paidCents;
    if (cents <= 0) return undefined;
    return finalCents === null ? tillText[language].about(euros(cents)) : euros(cents);
  }
  const isAsked =
    payment.status === 'held' && (stage === 'supplement_pending' || stage === 'supplement_refused');
  return isAsked ? words[language].supplementUnpaid(euros(supplementCents ?? 0)) : undefined;
}
