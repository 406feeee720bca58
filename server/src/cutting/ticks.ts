import { hash } from 'node:crypto';
import type { OrderToCut } from '@butcher/core/contract/cutting';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { currentTermsOf } from '@butcher/core/rules/cutting';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { WHOLE_LINES } from '../orders/model/store.ts';
import { ordersOfOwnShops } from '../platform/db/access.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import type { CutPortions, DB } from '../platform/db/schema.generated.ts';
import { query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';

const digestOf = (terms = ''): string => hash('sha256', terms, 'base64url');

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
    isOutdated: terms !== digestOf(currentTermsOf(order.lines, { lineId, part })),
  }));

/** Once two people have ticked the same terms, neither takes the tick back by its id. */
const ID_IF_ALONE = sql<string | null>`case
  when cut_portions.terms <> excluded.terms or cut_portions.tick_id = excluded.tick_id then excluded.tick_id
end`;

/** It takes no lock: a tick that crosses a change is outdated from the start. */
export const tickPortion: Handler<'tick_portion'> = (
  { terms: seen, isCut, tickId, ...portion },
  { db, caller },
) =>
  db.asUser(caller).transaction(async (tx) => {
    const order = firstOrRefuse(
      await tx.run(ordersOfOwnShops.select(['shopId', WHOLE_LINES]).where('id', '=', portion.orderId)),
    );
    const tick = { ...portion, terms: digestOf(seen), ...(tickId && { tickId }) };
    if (!isCut) {
      void tx.run(query.deleteFrom('cutPortions').where((eb) => eb.and(tick)));
      return {};
    }
    // One that waited for the network through a change must not undo that of whoever cut the portion again.
    const isCurrent = seen === currentTermsOf(order.lines, portion);
    void tx.run(
      query
        .insertInto('cutPortions')
        .values({ ...tick, shopId: order.shopId })
        .onConflict((conflict) =>
          isCurrent
            ? conflict
                .columns(['orderId', 'lineId', 'part'])
                .doUpdateSet({ terms: tick.terms, tickId: ID_IF_ALONE })
            : conflict.doNothing(),
        ),
    );
    return {};
  });
