import { sum } from '@butcher/core/rules/money';
import { centsOf, ofPayment } from '../payments/ledger.ts';
import type { OnPayment } from '../payments/order-payments.ts';
import { insertRow, query, updateRow } from '../platform/db/statements.ts';
import type { Dispute, PaymentHistory } from '../ports/payment-gateway.ts';
import { acceptReturnedMoney, type Books } from './refund-answers.ts';

type DisputeEntry = 'dispute_withdrawal' | 'dispute_return' | 'dispute_lost';

/** Tells the shop once when a dispute opens, and once when it closes. */
async function announce(
  { tx, change }: Books,
  { orderId }: OnPayment,
  disputes: readonly Dispute[],
): Promise<void> {
  const told = await tx.run(
    query
      .selectFrom('private.disputes')
      .select(['disputeRef', 'isOpen', 'amountCents'])
      .where('orderId', '=', orderId),
  );
  for (const dispute of disputes) {
    const { id: disputeRef, status } = dispute;
    const known = told.find((each) => each.disputeRef === disputeRef);
    const { amountCents } = known ?? dispute;
    if (!known) {
      void tx.run(insertRow('private.disputes', { orderId, disputeRef, amountCents, isOpen: true }));
      change?.revise({ disputedCents: change.order.disputedCents + amountCents });
      change?.record('disputed', { amountCents });
      change?.notify('payment_disputed');
    }
    if (status !== 'open' && known?.isOpen !== false) {
      void tx.run(updateRow('private.disputes', { orderId, disputeRef }, { isOpen: false }));
      change?.revise({ disputedCents: change.order.disputedCents - amountCents });
      change?.record(`dispute_${status}`, { amountCents });
      change?.notify(`dispute_${status}`);
      // A refund that the dispute stood in the way of can be tried again.
      change?.lock.payments.dismissRefusals();
    }
  }
}

/** What a lost dispute gave the customer counts as refunded, so that nobody pays it to them twice. */
export async function catchUpOnDisputes(
  books: Books,
  payment: OnPayment,
  { disputes, refunds }: PaymentHistory,
): Promise<void> {
  if (disputes.length === 0) return;
  await announce(books, payment, disputes);

  const { payments, change } = books;
  const entries = ofPayment(payments.ledger, payment);
  /** These totals only grow, so an answer that comes late adds nothing. */
  function raiseTo(totalCents: number, kind: DisputeEntry): number {
    const amountCents = Math.max(0, totalCents - centsOf(entries, kind));
    if (amountCents > 0) payments.enter({ ...payment, id: null, amountCents }, kind);
    return amountCents;
  }

  const keptCents =
    centsOf(entries, 'capture', 'sale') -
    sum(refunds.map((refund) => (refund.status === 'failed' ? 0 : refund.amountCents)));
  const claimedCents = sum(disputes.map((each) => (each.status === 'lost' ? each.amountCents : 0)));
  raiseTo(sum(disputes.map((each) => each.withdrawnCents)), 'dispute_withdrawal');
  raiseTo(sum(disputes.map((each) => each.returnedCents)), 'dispute_return');
  const lostCents = raiseTo(Math.min(claimedCents, keptCents), 'dispute_lost');
  if (!change) return;
  change.update({ refundedCents: change.order.refundedCents + lostCents });
  acceptReturnedMoney(change, 'bank');
}
