import { ApiError } from '@butcher/core/contract/errors';
import { shortagesOf } from '@butcher/core/rules/stocks';
import type { OrderScope } from '../../platform/db/access.ts';
import { takeLock } from '../../platform/db/statements.ts';
import { parisDate } from '../../platform/time/paris.ts';
import { readStocks } from '../../slots/quantities.ts';
import type { Terms } from './amendments.ts';
import type { OrderLock } from './store.ts';

type Taker = Pick<OrderScope, 'orderId' | 'shopId'>;

/**
 * Refuses terms that want more of a limited item than is left. They take it by being stored as an amendment
 * in this transaction, and keep it until that is declined or the order no longer has it.
 */
export async function takeQuantities({ tx, stored }: OrderLock, taker: Taker, terms: Terms): Promise<void> {
  const date = parisDate(terms.slotStart);
  void tx.run(takeLock(`quantities ${taker.shopId}`));
  const stocks = await readStocks(tx, { ...taker, date });
  const had = stored && { date: parisDate(stored.order.slotStart), lines: stored.lines };
  const short = shortagesOf(stocks, { date, lines: terms.lines }, had);
  if (short.length > 0) throw new ApiError('not_enough_left', { itemIds: short.map(({ itemId }) => itemId) });
}
