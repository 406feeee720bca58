import { allocate } from '@butcher/core/rules/money';
import {
  centsAt,
  netShares,
  splitOverRates,
  taxOf,
  topUp,
  totalOf,
  vatIncluded,
  type VatShare,
} from '@butcher/core/rules/vat';
import { sharesIn } from '../payments/grant-parts.ts';
import { refundedParts, refundedShares, type Entries } from '../payments/ledger.ts';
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

interface Refunds {
  entries: Entries;
  grants: readonly RefundGrant[];
  /** What the credit notes so far stand for. */
  credited: readonly StoredCredit[];
  isCancelled: boolean;
}

/** What was refunded of each grant and is on no credit note. A refund that bounced keeps its own, for its next try. */
function uncredited({ entries, grants, credited }: Refunds): Required<StoredCredit>[] {
  const refunded = refundedParts(entries);
  return grants.flatMap(({ id: grantId, cause, lines, vat: granted }) => {
    const isOwn = (each: Pick<StoredCredit, 'grantId'>): boolean => each.grantId === grantId;
    const vat = netShares(
      sharesIn(refunded.filter(isOwn)),
      credited.filter(isOwn).flatMap((credit) => credit.vat ?? splitOverRates(credit.cents, granted)),
    );
    const cents = totalOf(vat);
    if (cents <= 0) return [];
    const parts = allocate(
      cents,
      lines.map((line) => line.cents),
    );
    return [
      {
        cause,
        grantId,
        cents,
        vat,
        lines: lines.map((line, index) => ({ ...line, cents: parts[index] ?? 0 })),
      },
    ];
  });
}

/** The contents of an order's next credit note, which are empty if it needs none. */
export function nextCreditNote(order: Refunds, billed: Billed): { vat: VatShare[]; refunds: StoredCredit[] } {
  const refunds = uncredited(order);
  const named = sharesIn(refunds);
  const unbilled = netShares(refundedShares(order.entries), billed.returned);
  const vat = topUp(named, totalOf(unbilled), netShares(unbilled, named));
  const rest = netShares(vat, named);
  // An order that an earlier release cancelled may owe money without a grant.
  if (order.isCancelled && totalOf(rest) > 0)
    refunds.push({ cause: 'cancellation', grantId: null, cents: totalOf(rest), vat: rest, lines: [] });
  return { refunds, vat: vat.map((share) => withVat(share, billed)) };
}
