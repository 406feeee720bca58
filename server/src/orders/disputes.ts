// What a lost dispute gave the customer counts as refunded, so that nobody pays it to them twice.
import { sum } from '@butcher/core/rules/money';
import { totalOf } from '@butcher/core/rules/vat';
import { firstCents, lastCents, sharesIn } from '../payments/grant-parts.ts';
import { centsOf, chargedBackCents, chargedBackParts, ofPayment } from '../payments/ledger.ts';
import type { OnPayment } from '../payments/order-payments.ts';
import type { GrantPart } from '../platform/db/columns.ts';
import { insertRow, query, updateRow } from '../platform/db/statements.ts';
import type { Dispute, PaymentHistory } from '../ports/payment-gateway.ts';
import type { OrderChange } from './model/order-change.ts';
import { owedCentsOf, unmetParts } from './model/refunds.ts';
import { acceptReturnedMoney, catchUpOnRefunds, type Books } from './refund-answers.ts';

/** A dispute that is won in part counts as lost, with that part returned. */
const lostCentsOf = ({ status, amountCents, returnedCents }: Dispute): number =>
  status === 'lost' ? Math.max(0, amountCents - returnedCents) : 0;

/** Tells the shop once when a dispute opens, once when it closes, and whenever the bank changes its mind. */
async function announce(
  { tx, payments, change }: Books,
  { orderId }: OnPayment,
  disputes: readonly Dispute[],
): Promise<void> {
  const told = await tx.run(
    query
      .selectFrom('private.disputes')
      .select(['disputeRef', 'isOpen', 'amountCents', 'lostCents'])
      .where('orderId', '=', orderId),
  );
  function tell(verdict: 'won' | 'lost' | 'overturned', amountCents: number): void {
    change?.record(`dispute_${verdict}`, { amountCents });
    change?.notify(`dispute_${verdict}`);
  }

  for (const dispute of disputes) {
    const disputeRef = dispute.id;
    const known = told.find((each) => each.disputeRef === disputeRef);
    const { amountCents } = known ?? dispute;
    if (!known) {
      void tx.run(insertRow('private.disputes', { orderId, disputeRef, amountCents, isOpen: true }));
      change?.revise({ disputedCents: change.order.disputedCents + amountCents });
      change?.record('disputed', { amountCents });
      change?.notify('payment_disputed');
    }
    const wasOpen = known?.isOpen ?? true;
    const lostCents = lostCentsOf(dispute);
    const newlyLostCents = lostCents - (known?.lostCents ?? 0);
    if (dispute.status === 'open' || (!wasOpen && newlyLostCents === 0)) continue;

    void tx.run(updateRow('private.disputes', { orderId, disputeRef }, { isOpen: false, lostCents }));
    change?.revise({ disputedCents: change.order.disputedCents - (wasOpen ? amountCents : 0) });
    if (newlyLostCents === 0) tell('won', amountCents);
    else tell(newlyLostCents > 0 ? 'lost' : 'overturned', Math.abs(newlyLostCents));
    // A refund that the dispute stood in the way of can be tried again.
    payments.dismissRefusals();
  }
}

/** Gives the grants that no refund has to meet any more: the latest, since one may be on its way for the oldest. */
function chargeBack(change: OrderChange, amountCents: number): GrantPart[] {
  const { order } = change;
  change.update({
    refundedCents: order.refundedCents + amountCents,
    chargedBackCents: order.chargedBackCents + amountCents,
  });
  acceptReturnedMoney(change, 'bank');
  const unmet = unmetParts(change);
  return lastCents(Math.min(amountCents, totalOf(sharesIn(unmet)) - owedCentsOf(change.order)), unmet);
}

/** The money is the shop's again, except where it stood for a grant. Gives those, which are owed afresh. */
function overturn(change: OrderChange, amountCents: number): GrantPart[] {
  const { order, lock } = change;
  const grantedCents = order.state === 'cancelled' ? order.takenCents : totalOf(sharesIn(order.refundGrants));
  change.update({
    refundedCents: order.refundedCents - amountCents,
    chargedBackCents: order.chargedBackCents - amountCents,
    refundDueCents: Math.max(grantedCents, order.refundDueCents - amountCents),
  });
  return firstCents(owedCentsOf(change.order) - owedCentsOf(order), chargedBackParts(lock.payments.ledger));
}

const VERDICTS = { dispute_lost: chargeBack, dispute_overturned: overturn };

function enterVerdict(
  { payments, change }: Books,
  payment: OnPayment,
  kind: keyof typeof VERDICTS,
  amountCents: number,
): void {
  if (amountCents <= 0) return;
  const standsFor = change && VERDICTS[kind](change, amountCents);
  payments.enter({ ...payment, id: null, amountCents }, kind, { standsFor });
}

/** Learns from the provider's account of a disputed payment, its refunds included. */
export async function catchUpOnDisputes(
  books: Books,
  payment: OnPayment,
  { disputes, refunds }: PaymentHistory,
): Promise<void> {
  const { payments } = books;
  const entries = ofPayment(payments.ledger, payment);
  const moves = (
    [
      ['dispute_withdrawal', sum(disputes.map((each) => each.withdrawnCents))],
      ['dispute_return', sum(disputes.map((each) => each.returnedCents))],
    ] as const
  ).map(([kind, totalCents]) => ({ kind, amountCents: totalCents - centsOf(entries, kind) }));
  // These totals only grow, so a later answer has been recorded already.
  if (moves.some(({ amountCents }) => amountCents < 0)) return catchUpOnRefunds(books, payment, refunds);

  await announce(books, payment, disputes);
  for (const { kind, amountCents } of moves)
    if (amountCents > 0) payments.enter({ ...payment, id: null, amountCents }, kind);

  const lostCents = sum(disputes.map(lostCentsOf));
  const undecidedCents = sum(disputes.map((each) => (each.status === 'open' ? each.amountCents : 0)));
  const keptCents =
    centsOf(entries, 'capture', 'sale') -
    sum(refunds.map((refund) => (refund.status === 'failed' ? 0 : refund.amountCents)));
  // In this order: a refund may be of money that has come back, and a loss may stand for one that bounced.
  enterVerdict(books, payment, 'dispute_overturned', chargedBackCents(entries) - lostCents - undecidedCents);
  catchUpOnRefunds(books, payment, refunds);
  enterVerdict(books, payment, 'dispute_lost', Math.min(lostCents, keptCents) - chargedBackCents(entries));
}
