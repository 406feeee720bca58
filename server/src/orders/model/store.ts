import type { Side } from '@butcher/core/contract/fields';
import { OrderLine } from '@butcher/core/contract/order-lines';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { keyof } from 'valibot';
import type { Parties } from '../../payments/operation.ts';
import { onSide } from '../../platform/db/access.ts';
import type { DB } from '../../platform/db/schema.generated.ts';
import { precompile } from '../../platform/db/statements.ts';
import type { Transaction } from '../../platform/db/transaction.ts';
import { insertion, updateById } from '../../platform/db/writes.ts';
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

const selectOrder = precompile((db, { orderId, side }: { orderId: string; side: Side | null }) =>
  db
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
  const [row] = await tx.rows(selectOrder({ orderId, side }));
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
      tx.queue(updateById('orders', parties.orderId, Object.fromEntries(changes)));
    }
  } else {
    tx.queue(insertion('orders', current.order));
  }

  if (current.lines === stored?.lines || current.lines.length === 0) return;
  if (stored) tx.queue(tx.deleteFrom('orderLines').where('orderId', '=', parties.orderId));
  const rows = current.lines.map((line, position) => ({
    ...line,
    ...parties,
    position,
    contents: line.contents && JSON.stringify(line.contents),
  }));
  tx.queue(insertion('orderLines', ...rows));
}
