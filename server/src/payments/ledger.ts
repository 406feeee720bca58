import { netShares, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { Selectable } from 'kysely';
import type { Ledger } from '../platform/db/schema.generated.ts';
import type { PaymentOperation } from './operation.ts';

export const ENTRY_COLUMNS = [
  'kind',
  'amountCents',
  'vat',
  'paymentRef',
  'paymentAccount',
  'operationId',
] as const;

export type LedgerEntry = Pick<Selectable<Ledger>, (typeof ENTRY_COLUMNS)[number]>;
type Entries = readonly LedgerEntry[];

const ofKind = (entries: Entries, ...kinds: LedgerEntry['kind'][]): Entries =>
  entries.filter((entry) => kinds.includes(entry.kind));

const sharesOf = (entries: Entries, ...kinds: LedgerEntry['kind'][]): VatShare[] =>
  ofKind(entries, ...kinds).flatMap((entry) => entry.vat);

export const takenShares = (entries: Entries): VatShare[] => netShares(sharesOf(entries, 'capture', 'sale'));

export const refundedShares = (entries: Entries): VatShare[] =>
  netShares(sharesOf(entries, 'refund'), sharesOf(entries, 'refund_failed'));

/** Where an order wants its money to be. */
export interface MoneyGoal {
  /** The one hold worth keeping. */
  holdRef: string | null;
  captureCents: number;
  refundDueCents: number;
}

export const NO_MONEY: MoneyGoal = { holdRef: null, captureCents: 0, refundDueCents: 0 };

export type Step = Pick<PaymentOperation, 'kind' | 'amountCents' | 'paymentRef' | 'paymentAccount'>;

/**
 * The next call that brings the ledger nearer to the goal. Asking this after every change and every
 * answer is what makes the money follow the order, in whatever sequence things happened.
 */
export function nextStep(entries: Entries, goal: MoneyGoal): Step | undefined {
  const about = (payment: LedgerEntry): Entries =>
    entries.filter((entry) => entry.paymentRef === payment.paymentRef);
  const step = (
    kind: Step['kind'],
    { paymentRef, paymentAccount }: LedgerEntry,
    amountCents: number,
  ): Step => ({
    kind,
    amountCents,
    paymentRef,
    paymentAccount,
  });

  const openHolds = ofKind(entries, 'hold').filter((hold) => about(hold).length === 1);
  const kept = openHolds.find((hold) => hold.paymentRef === goal.holdRef);
  if (kept && goal.captureCents > 0) return step('capture', kept, goal.captureCents);
  const unwanted = openHolds.find((hold) => hold !== kept);
  if (unwanted) return step('void', unwanted, unwanted.amountCents);

  const owedCents = goal.refundDueCents - totalOf(refundedShares(entries));
  return ofKind(entries, 'capture', 'sale')
    .map((payment) => {
      const leftCents = payment.amountCents - totalOf(refundedShares(about(payment)));
      return step('refund', payment, Math.min(owedCents, leftCents));
    })
    .sort((a, b) => b.amountCents - a.amountCents)
    .find((refund) => refund.amountCents > 0);
}
