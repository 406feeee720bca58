import type { QuantityLimit, Stock } from '@butcher/core/contract/occasions';
import type { SpecialDays } from '@butcher/core/contract/special-days';
import { sum } from '@butcher/core/rules/money';
import { amountIn } from '@butcher/core/rules/stocks';
import { sql, type AliasedRawBuilder, type Expression } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { datesOf } from './calendar.ts';

interface Limits {
  daily: QuantityLimit[];
  special: Pick<SpecialDays, 'name' | 'days' | 'limits'>[];
  taken: { itemId: string; date: string; qty: number; grams: number }[];
}

/** Selected from `shops`: its limits, and what is taken of them from `date` on by all orders but those left out. */
export const limitsFrom = (
  date: string,
  leftOut: Expression<unknown> = sql`'{}'`,
): AliasedRawBuilder<Limits, 'limits'> =>
  sql<Limits>`(
    select json_build_object('daily', shops.daily_limits, 'special', coalesce(special, '[]'), 'taken', array(
      select to_json(taken) from app.quantities_taken(shops.id, ${date}, ${leftOut}) taken
      where shops.daily_limits <> '[]' or special is not null
    ))
    from (
      select json_agg(json_build_object('name', name, 'days', days, 'limits', limits)) as special
      from special_days where shop_id = shops.id and limits <> '[]'
    ) limited
  )`.as('limits');

/** Every stock that a pickup on one of these dates draws on. */
export function stocksOn(dates: readonly string[], { daily, special, taken }: Limits): Stock[] {
  function stockOf(
    { itemId, measure, quantity }: QuantityLimit,
    on: string[],
    occasion: string | null,
  ): Stock {
    const own = taken.filter((each) => each.itemId === itemId && on.includes(each.date));
    return {
      itemId,
      measure,
      dates: on,
      occasion,
      left: quantity - sum(own.map((each) => amountIn(measure, each))),
    };
  }
  const ofOccasions = special
    .flatMap((each) => each.limits.map((limit) => stockOf(limit, datesOf(each), each.name)))
    .filter((stock) => dates.some((date) => stock.dates.includes(date)));
  const ofDays = dates.flatMap((date) =>
    daily
      .filter(
        ({ itemId }) => !ofOccasions.some((stock) => stock.itemId === itemId && stock.dates.includes(date)),
      )
      .map((limit) => stockOf(limit, [date], null)),
  );
  return [...ofOccasions, ...ofDays];
}

interface PickupDay {
  shopId: string;
  date: string;
  /** What this order takes is not counted. */
  orderId: string | null;
}

const selectLimits = precompile(({ shopId, date, orderId }: PickupDay) =>
  query
    .selectFrom('shops')
    .select(limitsFrom(date, sql`array[${orderId}::uuid]`))
    .where('id', '=', shopId),
);

export async function readStocks(tx: Transaction, day: PickupDay): Promise<Stock[]> {
  const { limits } = await tx.run(selectLimits(day)).then(firstOrRefuse);
  return stocksOn([day.date], limits);
}
