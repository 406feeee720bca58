import { hash } from 'node:crypto';
import type { OrderToCut } from '@butcher/core/contract/cutting';
import { ApiError } from '@butcher/core/contract/errors';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { termsOf } from '@butcher/core/rules/cutting';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { WHOLE_LINES } from '../orders/model/store.ts';
import { onSide } from '../platform/db/access.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import type { CutPortions, DB } from '../platform/db/schema.generated.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';

function digestOf(lines: readonly OrderLine[], lineId: string, part: number): string | undefined {
  const line = lines.find(({ id }) => id === lineId);
  const terms = line && termsOf(line, part);
  return terms && hash('sha256', terms, 'base64url');
}

export const STORED_TICKS = jsonArrayFrom(
  expressionBuilder<DB, 'orders'>()
    .selectFrom('cutPortions')
    .select(['lineId', 'part', 'terms'])
    .whereRef('orderId', '=', 'orders.id')
    .orderBy('lineId')
    .orderBy('part'),
).as('storedTicks');

export const ticksOf = (order: {
  lines: OrderLine[];
  storedTicks: Pick<CutPortions, 'lineId' | 'part' | 'terms'>[];
}): OrderToCut['ticks'] =>
  order.storedTicks.map(({ lineId, part, terms }) => ({
    lineId,
    part,
    isOutdated: terms !== digestOf(order.lines, lineId, part),
  }));

/** It takes no lock: a tick that crosses a change is outdated from the start. */
export const tickPortion: Handler<'tick_portion'> = ({ version, isCut, ...portion }, { db, caller }) =>
  db.asUser(caller).transaction(async (tx) => {
    const order = firstOrRefuse(
      await tx.run(
        query
          .selectFrom('orders')
          .select(['shopId', 'version', WHOLE_LINES])
          .where('id', '=', portion.orderId)
          .where(onSide('orders', 'shop')),
      ),
    );
    if (!isCut) {
      void tx.run(query.deleteFrom('cutPortions').where((eb) => eb.and(portion)));
      return {};
    }
    const terms = digestOf(order.lines, portion.lineId, portion.part);
    if (order.version !== version || !terms) throw new ApiError('order_changed');
    void tx.run(
      query
        .insertInto('cutPortions')
        .values({ ...portion, shopId: order.shopId, terms })
        .onConflict((conflict) => conflict.columns(['orderId', 'lineId', 'part']).doUpdateSet({ terms })),
    );
    return {};
  });
