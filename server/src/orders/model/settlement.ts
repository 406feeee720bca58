import { shortfallOf } from '@butcher/core/rules/pricing';
import { netShares, type VatShare } from '@butcher/core/rules/vat';
import { takenShares } from '../../payments/ledger.ts';
import type { OrderChange } from './order-change.ts';
import { dueCentsOf, hasOpenSupplement, isPaidInFull, liveHoldCents } from './record.ts';

/** The final amount that is not yet taken, by VAT rate. */
export const unpaidShares = ({ lines, desk }: OrderChange): VatShare[] =>
  netShares(
    lines.map((line) => ({ rate: line.vatRate, cents: line.finalCents ?? 0 })),
    takenShares(desk.books.entries),
  );

export function loseHold(change: OrderChange): void {
  change.update({ holdExpiresAt: null });
  change.record('hold_lapsed');
}

function closeAccounts(change: OrderChange): void {
  const { waivedCents, takenCents } = change.order;
  if (waivedCents > 0) {
    const noPayment = { paymentRef: null, paymentAccount: null, operationId: null };
    const vat = unpaidShares(change);
    change.desk.books.append(change.parties, { kind: 'waiver', amountCents: waivedCents, vat, ...noPayment });
  }
  if (takenCents > 0) change.notify('customer', 'payment_captured');
}

/**
 * Decides how what is still due gets paid: by the hold, by a supplement, or by a waiver too small to ask for.
 * It runs whenever the final amount, the money taken or the hold has changed.
 */
export function settle(change: OrderChange): void {
  if (change.order.state !== 'preparing' || change.order.finalCents === null) return;
  const holdCents = liveHoldCents(change.order, change.desk.now);
  if (holdCents === 0 && change.order.holdExpiresAt) loseHold(change);

  const { supplementCents, waivedCents } = shortfallOf(dueCentsOf(change.order), holdCents);
  if (supplementCents > 0) {
    change.revise({ supplementCents, supplementStatus: 'pending' });
    change.record('supplement_needed', { amountCents: supplementCents });
    change.notify('customer', 'supplement_needed');
    return;
  }

  if (hasOpenSupplement(change.order)) change.update({ supplementCents: null, supplementStatus: null });
  if (waivedCents > 0) {
    change.update({ waivedCents: change.order.waivedCents + waivedCents });
    change.record('supplement_waived', { amountCents: waivedCents });
  }
  if (isPaidInFull(change.order)) closeAccounts(change);
}
