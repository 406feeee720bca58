import type { Flow, Takings } from '@butcher/core/contract/receipts';
import { datesBetween } from '@butcher/core/rules/dates';
import { sum } from '@butcher/core/rules/money';
import { centsAt, VAT_RATES, type VatShare } from '@butcher/core/rules/vat';
import { requireRole } from '../../platform/db/access.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { isDispute, isTaking, readFirstTakingDate, readMovements, type Movement } from './movements.ts';
import { monthsBefore, spanOf } from './periods.ts';

const centsOf = (movements: readonly Movement[]): number => sum(movements.map(({ cents }) => cents));

function flowOf(movements: readonly Movement[], count: (movements: readonly Movement[]) => number): Flow {
  const takenCents = count(movements.filter(isTaking));
  const keptCents = count(movements.filter((movement) => !isDispute(movement)));
  return { takenCents, refundedCents: takenCents - keptCents, netCents: count(movements) };
}

const sharesOf = (movements: readonly Movement[]): VatShare[] => movements.flatMap(({ shares }) => shares);

function ratesOf(movements: readonly Movement[]): Takings['rates'] {
  const used = new Set(sharesOf(movements).map(({ rate }) => rate));
  const tax = movements.flatMap((movement) => movement.tax);
  return VAT_RATES.filter((rate) => used.has(rate)).map((rate) => ({
    rate,
    ...flowOf(movements, (counted) => centsAt(rate, sharesOf(counted))),
    vatCents: centsAt(rate, tax),
  }));
}

export const getTakings: Handler<'get_takings'> = async ({ shopId, period }, { db, caller, clock }) => {
  const today = parisDate(clock.now());
  const span = spanOf(period, today);
  const [movements, firstTakingDate] = await db.asUser(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'owner');
    return Promise.all([readMovements(tx, shopId, span), readFirstTakingDate(tx, shopId)]);
  });

  const byDate = Map.groupBy(movements, ({ at }) => at.date);
  return {
    ...span,
    today,
    ...flowOf(movements, centsOf),
    disputedCents: 0 - centsOf(movements.filter(isDispute)),
    rates: ratesOf(movements),
    days: datesBetween(span.firstDate, span.lastDate).map((date) => ({
      date,
      netCents: centsOf(byDate.get(date) ?? []),
    })),
    earlierMonths: monthsBefore(today, firstTakingDate ?? today),
  };
};
