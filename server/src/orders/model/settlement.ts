import type { OrderEvent } from '@butcher/core/contract/orders';
import { shortfallOf } from '@butcher/core/rules/pricing';
import { splitOverRates, netShares, type VatShare } from '@butcher/core/rules/vat';
import type { OrderChange } from './order-change.ts';
import { appliedCentsOf, dueCentsOf, hasOpenSupplement, isPaidInFull, liveHoldCents } from './record.ts';
import { grantForCancellation, paidShares, returnSurplus } from './refunds.ts';

/** The final amount that is not yet taken, by VAT rate. */
const unpaidShares = (change: OrderChange): VatShare[] =>
  netShares(
    change.lines.map((line) => ({ rate: line.vatRate, cents: line.finalCents ?? 0 })),
    paidShares(change),
  );

export function loseHold(change: OrderChange): void {
  change.update({ holdExpiresAt: null });
  change.record('hold_lapsed');
  change.notify('hold_lapsed');
}

/** A hold that has only just lapsed counts: the butcher has not seen that, and `settle` asks for its amount. */
const excessOf = ({ order }: OrderChange): number =>
  shortfallOf(dueCentsOf(order), order.holdExpiresAt ? order.authorizedCents : 0).supplementCents;

export function waiveExcess(change: OrderChange): void {
  const supplementCents = excessOf(change);
  if (supplementCents === 0) return;
  change.revise({
    supplementCents,
    supplementStatus: 'waived',
    waivedCents: change.order.waivedCents + supplementCents,
  });
  change.record('supplement_waived', { amountCents: supplementCents });
}

export function leaveExcessAtTill(change: OrderChange): void {
  const supplementCents = excessOf(change);
  if (supplementCents === 0) return;
  change.revise({
    supplementCents,
    supplementStatus: 'at_till',
    tillCents: change.order.tillCents + supplementCents,
  });
  change.record('left_at_till', { amountCents: supplementCents });
  change.notify('due_at_till');
}

/** An order that is left to the till has no weighing to confirm, which is when others say this. */
function announceMissing(change: OrderChange): void {
  const missing = change.lines.filter(({ unavailable }) => unavailable);
  for (const { label } of missing) change.record('line_unavailable', { note: label });
  if (missing.length > 0) change.notify('line_unavailable');
}

export function announceReady(change: OrderChange): void {
  if (change.order.state === 'booked') change.moveTo('preparing');
  if (change.order.paymentMethod === 'till' && change.order.customerId) announceMissing(change);
  change.moveTo('ready');
  change.notify('order_ready');
}

function closeAccounts(change: OrderChange): void {
  const { waivedCents } = change.order;
  if (waivedCents > 0) {
    const noPayment = { paymentRef: null, paymentAccount: null, stepId: null };
    const vat = splitOverRates(waivedCents, unpaidShares(change));
    change.lock.payments.addEntry(change.parties, {
      kind: 'waiver',
      amountCents: waivedCents,
      vat,
      standsFor: [],
      ...noPayment,
    });
  }
  if (appliedCentsOf(change.order) > 0) change.notify('payment_captured');
  if (change.order.readyOncePaid) announceReady(change);
}

/**
 * Decides how what is still due gets paid: by the hold, by a supplement, or by a waiver too small to ask for.
 * It runs whenever the final amount, the money taken or the hold has changed.
 */
export function settle(change: OrderChange): void {
  if (change.order.state !== 'preparing' || change.order.finalCents === null) return;
  const holdCents = liveHoldCents(change.order, change.lock.now);
  if (holdCents === 0 && change.order.holdExpiresAt) loseHold(change);
  returnSurplus(change, -dueCentsOf(change.order), netShares([], unpaidShares(change)));

  const { supplementCents, waivedCents } = shortfallOf(dueCentsOf(change.order), holdCents);
  if (supplementCents > 0) {
    change.revise({ supplementCents, supplementStatus: 'pending' });
    change.record('supplement_needed', { amountCents: supplementCents });
    change.notify(holdCents > 0 ? 'supplement_needed' : 'payment_awaited');
    return;
  }

  if (hasOpenSupplement(change.order)) change.update({ supplementCents: null, supplementStatus: null });
  if (waivedCents > 0) {
    change.update({ waivedCents: change.order.waivedCents + waivedCents });
    change.record('supplement_waived', { amountCents: waivedCents });
  }
  if (isPaidInFull(change.order)) closeAccounts(change);
}

/** Never waits for the gateway: it only says where the money should be, and the money follows. */
export function cancel(change: OrderChange, why: Partial<Pick<OrderEvent, 'note' | 'cause'>>): void {
  change.moveTo('cancelled', why);
  change.update({ holdExpiresAt: null, unseenSince: null });
  grantForCancellation(change);
  if (!isPaidInFull(change.order)) change.update({ waivedCents: 0, tillCents: 0 });
  if (hasOpenSupplement(change.order)) change.update({ supplementCents: null, supplementStatus: null });
  change.notify('order_cancelled');
}
