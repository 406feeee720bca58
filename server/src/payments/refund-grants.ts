import { netShares, splitOverRates, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { RefundGrant } from '../platform/db/columns.ts';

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
  for (const due of [...grants.map((grant) => grant.dueAfter), taken]) {
    const owed = netShares(due, [...returned, ...shares]);
    const part = Math.min(cents - totalOf(shares), totalOf(owed));
    if (part > 0) shares = netShares([...shares, ...splitOverRates(part, owed)]);
  }
  return shares;
}
