import type { Side } from '@butcher/core/contract/fields';
import { OrderLine } from '@butcher/core/contract/order-lines';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { keyof } from 'valibot';
import type { Parties } from '../../payments/operation.ts';
import { onSide } from '../../platform/db/access.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { DB } from '../../platform/db/schema.generated.ts';
import { insertRow, precompile, query, updateRow } from '../../platform/db/statements.ts';
import type { OrderRecord } from './record.ts';

export interface StoredOrder {
  order: OrderRecord;
  lines: OrderLine[];
}

export const linesOfOrder = expressionBuilder<DB, 'orders'>()
  .selectFrom('orderLines')
  .whereRef('orderLines.orderId', '=', 'orders.id')
  .orderBy('position');

export const WHOLE_LINES = jsonArrayFrom(linesOfOrder.select(keyof(OrderLine).options))
  .$castTo<OrderLine[]>()
  .as('lines');

const selectOrder = precompile(({ orderId, side }: { orderId: string; side: Side | null }) =>
  query
    .selectFrom('orders')
    .selectAll()
    .select(WHOLE_LINES)
    .where('id', '=', orderId)
    .where(onSide('orders', side)),
);

export async function readOrder(
  tx: Transaction,
  orderId: string,
  side: Side | null,
): Promise<StoredOrder | undefined> {
  const [row] = await tx.run(selectOrder({ orderId, side }));
  if (!row) return undefined;
  const { lines, ...order } = row;
  return { order, lines };
}

/** Writes what differs from `stored`, or everything for a new order. */
export function writeOrder(
  tx: Transaction,
  parties: Parties,
  current: StoredOrder,
  stored?: StoredOrder,
): void {
  if (stored) {
    const changes = Object.entries(current.order).filter(
      ([column, value]) => value !== stored.order[column as keyof OrderRecord],
    );
    if (changes.length > 0) {
      void tx.run(updateRow('orders', { id: parties.orderId }, Object.fromEntries(changes)));
    }
  } else {
    void tx.run(insertRow('orders', current.order));
  }

  if (current.lines === stored?.lines || current.lines.length === 0) return;
  if (stored) void tx.run(query.deleteFrom('orderLines').where('orderId', '=', parties.orderId));
  const rows = current.lines.map((line, position) => ({
    ...line,
    ...parties,
    position,
  }));
  for (const row of rows) void tx.run(insertRow('orderLines', row));
}
