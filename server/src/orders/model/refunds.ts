import { randomUUID } from 'node:crypto';
import { netShares, splitOverRates, topUp, totalOf, type VatShare } from '@butcher/core/rules/vat';
import { firstCents, lastCents, netParts, sharesIn } from '../../payments/grant-parts.ts';
import {
  chargedBackParts,
  refundedParts,
  refundedShares,
  takenShares,
  type LedgerEntry,
} from '../../payments/ledger.ts';
import type { GrantPart, RefundGrant } from '../../platform/db/columns.ts';
import type { OrderChange } from './order-change.ts';

/** What was taken and counts toward the price, by VAT rate. */
export const paidShares = ({ order, lock }: OrderChange): VatShare[] =>
  netShares(
    takenShares(lock.payments.ledger),
    order.refundGrants.flatMap(({ cause, vat }) => (cause === 'surplus' ? vat : [])),
  );

/** What the ledger names no refund and no lost dispute for, oldest first. */
export function unmetParts({ order, lock }: OrderChange): GrantPart[] {
  const { ledger } = lock.payments;
  const granted = order.refundGrants.map(({ id, vat }) => ({ grantId: id, vat }));
  return netParts(granted, [...refundedParts(ledger), ...chargedBackParts(ledger)]);
}

export const owedCentsOf = (order: OrderChange['order']): number =>
  order.refundDueCents - order.refundedCents;

/** Older entries name no grant, so what they met looks unmet. It comes first, and is left out. */
const owedParts = (change: OrderChange): GrantPart[] =>
  lastCents(owedCentsOf(change.order), unmetParts(change));

/** What has not been refunded and no grant claims, by VAT rate. */
export function refundableShares(change: OrderChange): VatShare[] {
  const { ledger } = change.lock.payments;
  const claimed = sharesIn([...owedParts(change), ...chargedBackParts(ledger)]);
  return netShares(takenShares(ledger), [...refundedShares(ledger), ...claimed]);
}

/** The next `cents` to go back meet the oldest grants. What none accounts for is split in proportion. */
export function nextRefund(change: OrderChange, cents: number): Pick<LedgerEntry, 'standsFor' | 'vat'> {
  const standsFor = firstCents(cents, owedParts(change));
  return { standsFor, vat: topUp(sharesIn(standsFor), cents, refundableShares(change)) };
}

/** Says that money is to go back, and what for. The reconciler sends it. */
export function grantRefund(
  change: OrderChange,
  grant: Pick<RefundGrant, 'cause' | 'vat'> & Partial<RefundGrant>,
): void {
  const { refundDueCents, surplusCents, refundGrants } = change.order;
  const cents = totalOf(grant.vat);
  change.revise({
    refundDueCents: refundDueCents + cents,
    surplusCents: surplusCents + (grant.cause === 'surplus' ? cents : 0),
    refundGrants: [...refundGrants, { id: randomUUID(), lines: [], ...grant }],
  });
}

/** Grants an amount that names no line. */
export function grantInProportion(change: OrderChange, cause: RefundGrant['cause'], cents: number): void {
  if (cents > 0) grantRefund(change, { cause, vat: splitOverRates(cents, refundableShares(change)) });
}

/** A cancelled order keeps nothing, whether its money was taken before or lands afterwards. */
export function grantForCancellation(change: OrderChange): void {
  grantInProportion(change, 'cancellation', change.order.takenCents - change.order.refundDueCents);
}

/** Gives back that much of `from`, which was taken but pays for nothing. */
export function returnSurplus(change: OrderChange, cents: number, from = paidShares(change)): void {
  if (cents <= 0) return;
  grantRefund(change, { cause: 'surplus', vat: splitOverRates(cents, from) });
  change.record('surplus_found', { amountCents: cents });
}
