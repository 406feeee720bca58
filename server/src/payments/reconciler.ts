import { sum } from '@butcher/core/rules/money';
import type { Selectable } from 'kysely';
import type { PaymentSteps } from '../platform/db/schema.generated.ts';
import {
  givenBackCents,
  isOpenHold,
  refundableCents,
  ofKind,
  type Entries,
  type LedgerEntry,
} from './ledger.ts';

/** Where an order wants its money to be. */
export interface MoneyGoal {
  /** The one hold worth keeping. */
  holdRef: string | null;
  captureCents: number;
  refundDueCents: number;
}

/** For a checkout that never became an order. */
export const NO_MONEY: MoneyGoal = { holdRef: null, captureCents: 0, refundDueCents: Infinity };

export type PlannedStep = Pick<
  Selectable<PaymentSteps>,
  'kind' | 'amountCents' | 'paymentRef' | 'paymentAccount'
>;

export const centsBeingRefunded = (unsettled: readonly PlannedStep[]): number =>
  sum(unsettled.map((step) => (step.kind === 'refund' ? step.amountCents : 0)));

const stepOn = (
  { paymentRef, paymentAccount }: LedgerEntry,
  kind: PlannedStep['kind'],
  amountCents: number,
): PlannedStep => ({ kind, amountCents, paymentRef, paymentAccount });

/**
 * The next step that brings the ledger nearer to the goal, on a payment that has none unsettled. Asking
 * this after every change and every answer makes the money follow the order, whatever happened first.
 */
export function nextStep(
  entries: Entries,
  unsettled: readonly PlannedStep[],
  goal: MoneyGoal,
): PlannedStep | undefined {
  const idle = entries.filter((entry) => !unsettled.some((step) => step.paymentRef === entry.paymentRef));

  const openHolds = ofKind(idle, 'hold').filter((hold) => isOpenHold(entries, hold));
  const kept = openHolds.find((hold) => hold.paymentRef === goal.holdRef);
  if (kept && goal.captureCents > 0) return stepOn(kept, 'capture', goal.captureCents);
  const unwanted = openHolds.find((hold) => hold !== kept);
  if (unwanted) return stepOn(unwanted, 'void', unwanted.amountCents);

  const owedCents = goal.refundDueCents - givenBackCents(entries) - centsBeingRefunded(unsettled);
  return ofKind(idle, 'capture', 'sale')
    .map((payment) => stepOn(payment, 'refund', Math.min(owedCents, refundableCents(entries, payment))))
    .sort((a, b) => b.amountCents - a.amountCents)
    .find((refund) => refund.amountCents > 0);
}
