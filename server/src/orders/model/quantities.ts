import { ApiError } from '@butcher/core/contract/errors';
import { shortagesOf } from '@butcher/core/rules/stocks';
import { sql } from 'kysely';
import type { OrderScope } from '../../platform/db/access.ts';
import { firstOrRefuse } from '../../platform/db/rows.ts';
import { precompile, query, takeLock } from '../../platform/db/statements.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { limitsFrom, stocksOn } from '../../slots/quantities.ts';
import type { Terms } from './amendments.ts';
import type { OrderLock } from './store.ts';

type Taker = Pick<OrderScope, 'orderId' | 'shopId'>;

const selectLimits = precompile(({ orderId, shopId, date }: Taker & { date: string }) =>
  query
    .selectFrom('shops')
    .select(limitsFrom(date, sql`array[${orderId}::uuid]`))
    .where('id', '=', shopId),
);

/**
 * Refuses terms that want more of a limited item than is left. They take it by being stored as an amendment
 * in this transaction, and keep it until that is declined or the order no longer has it.
 */
export async function takeQuantities({ tx, stored }: OrderLock, taker: Taker, terms: Terms): Promise<void> {
  const date = parisDate(terms.slotStart);
  void tx.run(takeLock(`quantities ${taker.shopId}`));
  const { limits } = firstOrRefuse(await tx.run(selectLimits({ ...taker, date })));
  const had = stored && { date: parisDate(stored.order.slotStart), lines: stored.lines };
  const short = shortagesOf(stocksOn([date], limits), { date, lines: terms.lines }, had);
  if (short.length > 0) throw new ApiError('not_enough_left', { itemIds: short.map(({ itemId }) => itemId) });
}
