import { isDeepStrictEqual } from 'node:util';
import type { Side } from '@butcher/core/contract/fields';
import { OrderLine } from '@butcher/core/contract/order-lines';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { keyof } from 'valibot';
import { OrderPayments } from '../../payments/order-payments.ts';
import { onSide, type OrderScope } from '../../platform/db/access.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { DB } from '../../platform/db/schema.generated.ts';
import {
  insertRows,
  insertRow,
  takeLock,
  precompile,
  query,
  updateRow,
} from '../../platform/db/statements.ts';
import { ORDER_COLUMNS, type OrderRecord } from './record.ts';

export interface StoredOrder {
  order: OrderRecord;
  lines: readonly OrderLine[];
}

export interface Actor {
  side: Side;
  profileId: string;
}

/** A transaction that holds one order's lock, and what it found. */
export interface OrderLock {
  tx: Transaction;
  now: Date;
  /** Null when a timer or the gateway's answer is at work. */
  actor: Actor | null;
  payments: OrderPayments;
  /** Missing if the order does not exist yet, or is not the actor's. */
  stored: StoredOrder | undefined;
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
    .select([...ORDER_COLUMNS, WHOLE_LINES])
    .where('id', '=', orderId)
    .where(onSide('orders', side)),
);

export async function lockOrder(
  tx: Transaction,
  orderId: string,
  actor: Actor | null,
  now: Date,
): Promise<OrderLock> {
  void tx.run(takeLock(`order ${orderId}`));
  const [rows, payments] = await Promise.all([
    tx.run(selectOrder({ orderId, side: actor?.side ?? null })),
    OrderPayments.read(tx, orderId, now),
  ]);
  const [stored] = rows.map(({ lines, ...order }) => ({ order, lines }));
  return { tx, now, actor, payments, stored };
}

/** Null if nothing differs. */
function differences<Row extends object>(before: Row, now: Row): Partial<Row> | null {
  const changed = Object.entries(now).filter(
    ([column, value]) => !isDeepStrictEqual(value, before[column as keyof Row]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Row>) : null;
}

function writeLines(
  tx: Transaction,
  scope: OrderScope,
  lines: readonly OrderLine[],
  stored: readonly OrderLine[],
): void {
  const { orderId } = scope;
  const left = new Map(stored.map((line, position) => [line.id, { ...line, position }]));
  const added: (OrderLine & OrderScope & { position: number })[] = [];
  for (const row of lines.map((line, position) => ({ ...line, position }))) {
    const before = left.get(row.id);
    const changes = before && differences(before, row);
    if (changes) void tx.run(updateRow('orderLines', { orderId, id: row.id }, changes));
    if (!left.delete(row.id)) added.push({ ...row, ...scope });
  }
  if (added.length > 0) void tx.run(insertRows('orderLines', added));
  for (const id of left.keys())
    void tx.run(query.deleteFrom('orderLines').where((eb) => eb.and({ orderId, id })));
}

/** Writes what differs from `stored`, or everything for a new order. */
export function writeOrder(
  tx: Transaction,
  scope: OrderScope,
  current: StoredOrder,
  stored?: StoredOrder,
): void {
  const changes = stored && differences(stored.order, current.order);
  if (changes) void tx.run(updateRow('orders', { id: scope.orderId }, changes));
  if (!stored) void tx.run(insertRow('orders', current.order));
  writeLines(tx, scope, current.lines, stored?.lines ?? []);
}
