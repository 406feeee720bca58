import type { PaymentOutcome } from '@butcher/core/contract/ordering';
import type { CardPayment } from '@butcher/core/contract/payments';
import { isFarAhead } from '@butcher/core/rules/late-hold';
import type { CardBehaviour } from '@butcher/dev/stand-ins/test-cards';
import { answerChallenge, enterCard } from '../../support/ordering.ts';
import type { Deal } from '../journal.ts';
import { clientOf, shrugOffRefusal } from './requests.ts';
import type { Town } from './town.ts';

const CARDS = { approve: 80, decline: 6, challenge: 10, lose_reply: 4 };
const FAILING_LATER = { later_decline: 15, later_expire: 10, later_challenge: 10, later_lose_reply: 15 };

/** The customer reads the amount on the card page, and enters whichever card comes to hand. */
export async function approve(town: Town, deal: Deal, kind: 'hold' | 'save' | 'sale', amountCents: number) {
  const card = town.dice.weighted<CardBehaviour>({ ...CARDS, ...(kind === 'save' && FAILING_LATER) });
  const payment = await enterCard({ call: clientOf(town, deal.customer) }, deal.shop, amountCents, {
    card,
    kind,
  });
  if (card === 'decline') town.journal.countFault('card declined');
  if (card === 'lose_reply') town.journal.countFault('gateway reply lost');
  deal.approvals.set(payment.sessionId, amountCents);
  return payment;
}

export const coverFor = (town: Town, deal: Deal, slotStart: string, amountCents: number) =>
  approve(town, deal, isFarAhead(new Date(slotStart), town.fleet.now()) ? 'save' : 'hold', amountCents);

/** Sends a payment and meets any 3-D Secure challenge in one of the ways that people do. */
export async function pay(
  town: Town,
  deal: Deal,
  payment: CardPayment,
  send: (payment: CardPayment) => Promise<PaymentOutcome>,
) {
  let outcome = await send(payment);
  if (outcome.status === 'done') return outcome.order;

  const conduct = town.dice.weighted({
    confirm: 55,
    refuse: 10,
    close: 10,
    confirmAndClose: 10,
    confirmAndLeave: 8,
    leave: 7,
  });
  const call = clientOf(town, deal.customer);
  const closing = /close/i.test(conduct) && call('abandon_payment', payment).catch(shrugOffRefusal);
  if (conduct.startsWith('confirm')) await answerChallenge(outcome, 'confirm');
  if (conduct === 'refuse') await answerChallenge(outcome, 'refuse');
  try {
    if (!/leave/i.test(conduct)) outcome = await send(payment);
  } finally {
    await closing;
  }
  return outcome.status === 'done' ? outcome.order : undefined;
}
