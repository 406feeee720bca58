import type { Receipt } from '@butcher/core/contract/receipts';
import { sum } from '@butcher/core/rules/money';
import { netShares, taxOf, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { LedgerEntry } from '../../payments/ledger.ts';
import type { StoredCredit } from '../../platform/db/columns.ts';

export type Voucher = Pick<Receipt, 'kind' | 'number' | 'vat'> & { refunds: StoredCredit[] };

type Entry = Pick<LedgerEntry, 'stepId' | 'vat' | 'standsFor'>;

export interface Matched {
  /** The amount by rate, VAT included. Negative for an entry that undoes another. */
  shares: VatShare[];
  /** The VAT within it, by rate. */
  tax: VatShare[];
  /** Empty for a supplement whose order is not yet paid in full. */
  vouchers: Voucher[];
}

/** The cents that a voucher still awaits for one grant, or for none. */
interface Claim {
  voucher: Voucher;
  grantId: string | null;
  cents: number;
}

const claimsOf = (voucher: Voucher): Claim[] => [
  ...voucher.refunds.map(({ grantId, cents }) => ({ voucher, grantId, cents })),
  { voucher, grantId: null, cents: totalOf(voucher.vat) - sum(voucher.refunds.map(({ cents }) => cents)) },
];

/** Takes an entry off the claims of the grants that it names, and the rest of it off the oldest. Gives what each got. */
function meetClaims({ vat, standsFor }: Entry, claims: readonly Claim[]): [Claim, number][] {
  const met: [Claim, number][] = [];
  function spread(cents: number, over: readonly Claim[]): void {
    let left = cents;
    for (const claim of over) {
      const part = Math.min(left, claim.cents);
      if (part > 0) met.push([claim, part]);
      claim.cents -= part;
      left -= part;
    }
  }
  for (const part of standsFor)
    spread(
      totalOf(part.vat),
      claims.filter(({ grantId }) => grantId === part.grantId),
    );
  spread(totalOf(vat) - sum(met.map(([, cents]) => cents)), claims);
  return met;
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
  const claims = vouchers.flatMap(claimsOf);
  const metByStep = new Map<string | null, [Claim, number][]>();
  const isSettled = (voucher: Voucher): boolean =>
    claims.every((claim) => claim.voucher !== voucher || claim.cents === 0);
  let moved: VatShare[] = [];
  let taxed: VatShare[] = [];

  return entries.map((entry) => {
    const undone = metByStep.get(entry.stepId);
    for (const [claim, cents] of undone ?? []) claim.cents += cents;
    const met = undone ?? meetClaims(entry, claims);
    metByStep.set(entry.stepId, met);

    const shares = undone ? netShares([], entry.vat) : entry.vat;
    moved = netShares([...moved, ...shares]);
    const settled = vouchers.filter(isSettled).flatMap(({ vat }) => vat);
    const taxSoFar = taxOf([...settled, ...netShares(moved, settled)]);
    const tax = netShares(taxSoFar, taxed);
    taxed = taxSoFar;
    const own = vouchers.filter((voucher) => met.some(([claim]) => claim.voucher === voucher));
    return { ...entry, shares, tax, vouchers: own };
  });
}
