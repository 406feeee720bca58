import { netShares, splitOverRates, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { RefundGrant } from '../platform/db/columns.ts';

/**
 * Each grant, with the stretch of an order's refunded cents that it accounts for. Where a lost dispute
 * stood for the end of one, no refund was made, and the next grant begins that much sooner.
 */
export function withStretches(
  grants: readonly RefundGrant[],
): (RefundGrant & { from: number; to: number })[] {
  const startOf = ({ dueAfter, vat }: RefundGrant): number => totalOf(dueAfter) - totalOf(vat);
  return grants.map((grant, index) => ({
    ...grant,
    from: startOf(grant),
    to: Math.min(totalOf(grant.dueAfter), ...grants.slice(index + 1).map(startOf)),
  }));
}

/**
 * The VAT rates of the next `cents` to go back, once `returned` has. Grants are honoured oldest first, however
 * the refunds cut across them, and what none accounts for comes in proportion out of all that was `taken`.
 */
export function sharesToReturn(
  cents: number,
  grants: readonly RefundGrant[],
  { taken, returned }: Record<'taken' | 'returned', readonly VatShare[]>,
): VatShare[] {
  let shares: VatShare[] = [];
  for (const { dueAfter, to } of [...withStretches(grants), { dueAfter: taken, to: totalOf(taken) }]) {
    const owed = netShares(dueAfter, [...returned, ...shares]);
    const part = Math.min(cents, to - totalOf(returned)) - totalOf(shares);
    if (part > 0) shares = netShares([...shares, ...splitOverRates(part, owed)]);
  }
  return shares;
}
