import { randomUUID } from 'node:crypto';
import { netShares, splitOverRates, totalOf, type VatShare } from '@butcher/core/rules/vat';
import { refundedShares, takenShares } from '../../payments/ledger.ts';
import { sharesToReturn } from '../../payments/refund-grants.ts';
import type { RefundGrant } from '../../platform/db/columns.ts';
import type { OrderChange } from './order-change.ts';

/** What was taken and counts toward the price, by VAT rate. */
export const paidShares = ({ order, lock }: OrderChange): VatShare[] =>
  netShares(
    takenShares(lock.payments.ledger),
    order.refundGrants.flatMap(({ cause, vat }) => (cause === 'surplus' ? vat : [])),
  );

export const nextRefundShares = ({ order, lock }: OrderChange, cents: number): VatShare[] =>
  sharesToReturn(cents, order.refundGrants, {
    taken: takenShares(lock.payments.ledger),
    returned: refundedShares(lock.payments.ledger),
  });

/** What has gone back or is to, by VAT rate. */
function dueShares(change: OrderChange): VatShare[] {
  const { order, lock } = change;
  const owed = nextRefundShares(change, order.refundDueCents - order.refundedCents);
  return netShares([...refundedShares(lock.payments.ledger), ...owed]);
}

export const refundableShares = (change: OrderChange): VatShare[] =>
  netShares(takenShares(change.lock.payments.ledger), dueShares(change));

/** Says that money is to go back, and what for. The reconciler sends it. */
export function grantRefund(
  change: OrderChange,
  grant: Pick<RefundGrant, 'cause' | 'vat'> & Partial<RefundGrant>,
): void {
  const { refundDueCents, surplusCents, refundGrants } = change.order;
  const cents = totalOf(grant.vat);
  const dueAfter = netShares([...dueShares(change), ...grant.vat]);
  change.revise({
    refundDueCents: refundDueCents + cents,
    surplusCents: surplusCents + (grant.cause === 'surplus' ? cents : 0),
    refundGrants: [...refundGrants, { id: randomUUID(), lines: [], ...grant, dueAfter }],
  });
}

/** Gives back that much of `from`, which was taken but pays for nothing. */
export function returnSurplus(change: OrderChange, cents: number, from = paidShares(change)): void {
  if (cents <= 0) return;
  grantRefund(change, { cause: 'surplus', vat: splitOverRates(cents, from) });
  change.record('surplus_found', { amountCents: cents });
}
