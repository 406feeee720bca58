import { allocate, sum } from '@butcher/core/rules/money';
import { centsAt, taxOf, totalOf, vatIncluded, type VatShare } from '@butcher/core/rules/vat';
import { sharesToReturn, withStretches } from '../payments/refund-grants.ts';
import type { StoredCredit, RefundGrant } from '../platform/db/columns.ts';

/** The shares of an order's receipts, and of its credit notes so far. */
type Billed = Record<'taken' | 'returned', readonly VatShare[]>;

/** Rounded alone, two halves could return a cent more or less than was charged. So the last takes what is left. */
function withVat(share: VatShare, { taken, returned }: Billed): VatShare {
  const { rate, cents } = share;
  const left = centsAt(rate, taxOf(taken)) - centsAt(rate, taxOf(returned));
  const isLast = centsAt(rate, returned) + cents === centsAt(rate, taken);
  const vatCents = isLast ? left : Math.min(left, vatIncluded(share));
  return vatCents === vatIncluded(share) ? share : { ...share, vatCents };
}

/** What an order's refunds from the `from`th cent to the `to`th were for. */
function refundsBetween(from: number, to: number, grants: readonly RefundGrant[]): StoredCredit[] {
  return withStretches(grants).flatMap(({ cause, id: grantId, lines, ...stretch }) => {
    const cents = Math.min(to, stretch.to) - Math.max(from, stretch.from);
    if (cents <= 0) return [];
    const parts = allocate(
      cents,
      lines.map((line) => line.cents),
    );
    return [
      { cause, grantId, cents, lines: lines.map((line, index) => ({ ...line, cents: parts[index] ?? 0 })) },
    ];
  });
}

/** The contents of an order's next credit note. */
export function creditNoteFor(
  cents: number,
  billed: Billed,
  { grants, isCancelled }: { grants: readonly RefundGrant[]; isCancelled: boolean },
): { vat: VatShare[]; refunds: StoredCredit[] } {
  const from = totalOf(billed.returned);
  const refunds = refundsBetween(from, from + cents, grants);
  const restCents = cents - sum(refunds.map((refund) => refund.cents));
  if (isCancelled && restCents > 0)
    refunds.push({ cause: 'cancellation', grantId: null, cents: restCents, lines: [] });
  return { refunds, vat: sharesToReturn(cents, grants, billed).map((share) => withVat(share, billed)) };
}
