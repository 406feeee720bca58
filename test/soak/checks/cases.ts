import type { World } from '../../support/world.ts';
import type { Deal, Journal } from '../journal.ts';

type Rows = Awaited<ReturnType<World['sql']>>;

/** One deal by three accounts: the people's, the server's tables, and the gateway's own records. */
export interface Case {
  deal: Deal;
  order: Rows[number] | undefined;
  lines: Rows;
  events: Rows;
  ledger: Rows;
  receipts: Rows;
  messages: Rows;
  notifications: Rows;
  payments: Rows;
  steps: Rows;
}

export const total = (rows: Rows, column: string): number => rows.reduce((sum, row) => sum + row[column], 0);

/** Says so if two figures that must agree do not. */
export const differing = (what: string, found: unknown, expected: unknown) =>
  found === expected ? [] : [`${what}: ${found}, where ${expected} was due`];

export async function readCases(world: World, { deals }: Journal, now: Date) {
  async function byOrder(table: string) {
    const groups = Map.groupBy(await world.sql(`select * from ${table} order by id`), (row) => row.order_id);
    return ({ orderId }: Deal) => groups.get(orderId) ?? [];
  }
  const linesOf = await byOrder('order_lines');
  const eventsOf = await byOrder('order_events');
  const ledgerOf = await byOrder('ledger');
  const stepsOf = await byOrder('payment_steps');
  const receiptsOf = await byOrder('receipts');
  const messagesOf = await byOrder('messages');
  const notificationsOf = await byOrder('notifications');
  const orders = new Map((await world.sql('select * from orders')).map((order) => [order.id, order]));

  // A payment is traced to its deal by the card page that it came from, and by nothing that the server wrote.
  const payments = await world.sql(
    `select payments.*, sessions.id as session_id, expires_at <= $1 as has_lapsed
     from local_gateway.payments left join local_gateway.lasting_cards card on card.id = card_id
     left join local_gateway.sessions on sessions.method_token = coalesce(card.method_token, payments.method_token)`,
    [now],
  );
  const bySession = Map.groupBy(payments, (payment) => payment.session_id);
  const approved = new Set(deals.values().flatMap((deal) => deal.approvals.keys()));

  return {
    cases: [...deals.values()].map((deal): Case => ({
      deal,
      order: orders.get(deal.orderId),
      lines: linesOf(deal),
      events: eventsOf(deal),
      ledger: ledgerOf(deal),
      steps: stepsOf(deal),
      receipts: receiptsOf(deal),
      messages: messagesOf(deal),
      notifications: notificationsOf(deal),
      payments: [...deal.approvals.keys()].flatMap((sessionId) => bySession.get(sessionId) ?? []),
    })),
    unclaimed: [
      ...[...orders.keys()].filter((id) => !deals.has(id)).map((id) => `order ${id}`),
      ...payments.filter((payment) => !approved.has(payment.session_id)).map(({ id }) => `payment ${id}`),
    ],
  };
}
