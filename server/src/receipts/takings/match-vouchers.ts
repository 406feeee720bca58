import type { Receipt } from '@butcher/core/contract/receipts';
import { netShares, taxOf, totalOf, type VatShare } from '@butcher/core/rules/vat';

export type Voucher = Pick<Receipt, 'kind' | 'number' | 'vat'>;

interface Entry {
  stepId: string | null;
  vat: VatShare[];
}

export interface Matched {
  /** The amount by rate, VAT included. Negative for an entry that undoes another. */
  shares: VatShare[];
  /** The VAT within it, by rate. */
  tax: VatShare[];
  /** Empty for a supplement whose order is not yet paid in full. */
  vouchers: Voucher[];
}

/** Spreads an amount over what each voucher still awaits, oldest first. */
function spread(cents: number, awaited: ReadonlyMap<Voucher, number>): Map<Voucher, number> {
  const parts = new Map<Voucher, number>();
  let left = cents;
  for (const [voucher, room] of awaited) {
    const part = Math.min(left, room);
    if (part > 0) parts.set(voucher, part);
    left -= part;
  }
  return parts;
}

/**
 * Matches one order's takings to its receipts, or its refunds to its credit notes. A second entry of the
 * same step undoes the first: that is a refund which the bank sent back.
 *
 * One voucher can cover several entries, and rounding each entry's VAT alone could miss the voucher's by
 * a cent. So an entry bears whatever VAT brings the running total to what the vouchers say.
 */
export function matchVouchers<Each extends Entry>(
  entries: readonly Each[],
  vouchers: readonly Voucher[],
): (Each & Matched)[] {
  const awaited = new Map(vouchers.map((voucher) => [voucher, totalOf(voucher.vat)]));
  const partsByStep = new Map<string | null, Map<Voucher, number>>();
  let moved: VatShare[] = [];
  let taxed: VatShare[] = [];

  return entries.map((entry) => {
    const undone = partsByStep.get(entry.stepId);
    const parts = undone ?? spread(totalOf(entry.vat), awaited);
    partsByStep.set(entry.stepId, parts);
    for (const [voucher, part] of parts) {
      awaited.set(voucher, (awaited.get(voucher) ?? 0) + (undone ? part : -part));
    }

    const shares = undone ? netShares([], entry.vat) : entry.vat;
    moved = netShares([...moved, ...shares]);
    const settled = vouchers.filter((voucher) => awaited.get(voucher) === 0).flatMap(({ vat }) => vat);
    const taxSoFar = taxOf([...settled, ...netShares(moved, settled)]);
    const tax = netShares(taxSoFar, taxed);
    taxed = taxSoFar;
    return { ...entry, shares, tax, vouchers: [...parts.keys()] };
  });
}
