import type { Flow, Takings } from '@butcher/core/contract/receipts';
import { totalOf, VAT_RATES, type VatShare } from '@butcher/core/rules/vat';
import { requireRole } from '../../platform/db/access.ts';
import type { Handler } from '../../platform/http/handlers.ts';
import { datesBetween, parisDate } from '../../platform/time/paris.ts';
import { centsAt, isTaking, readFirstTakingDate, readMovements, type Movement } from './movements.ts';
import { monthsBefore, spanOf } from './periods.ts';

const sharesOf = (movements: readonly Movement[]): VatShare[] => movements.flatMap(({ shares }) => shares);

function flowOf(movements: readonly Movement[], count: (shares: VatShare[]) => number): Flow {
  const takenCents = count(sharesOf(movements.filter(isTaking)));
  const netCents = count(sharesOf(movements));
  return { takenCents, refundedCents: takenCents - netCents, netCents };
}

function ratesOf(movements: readonly Movement[]): Takings['rates'] {
  const used = new Set(sharesOf(movements).map(({ rate }) => rate));
  const tax = movements.flatMap((movement) => movement.tax);
  return VAT_RATES.filter((rate) => used.has(rate)).map((rate) => ({
    rate,
    ...flowOf(movements, (shares) => centsAt(rate, shares)),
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
    ...flowOf(movements, totalOf),
    rates: ratesOf(movements),
    days: datesBetween(span.firstDate, span.lastDate).map((date) => ({
      date,
      netCents: totalOf(sharesOf(byDate.get(date) ?? [])),
    })),
    earlierMonths: monthsBefore(today, firstTakingDate ?? today),
  };
};
