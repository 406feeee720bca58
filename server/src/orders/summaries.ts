import type { Moment, Side } from '@butcher/core/contract/fields';
import { OrderSummary } from '@butcher/core/contract/orders';
import { expressionBuilder, sql, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { keyof } from 'valibot';
import { bytesOf, selectEncoded, type EncodedJson } from '../platform/db/encoded-json.ts';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import type { DB } from '../platform/db/schema.generated.ts';
import { query } from '../platform/db/statements.ts';
import { parisMoment } from '../platform/time/paris.ts';
import { allowedActions } from './model/allowed-actions.ts';
import { paymentOf, stageOf, STANDING_COLUMNS, type UnsettledStep } from './model/standing.ts';
import { linesOfOrder, WHOLE_LINES } from './model/store.ts';
import { lateFrom, answerDeadlineOf } from './model/timers.ts';

export const shopOfOrder = expressionBuilder<DB, 'orders'>()
  .selectFrom('shops')
  .whereRef('shops.id', '=', 'orders.shopId');

/** All that `summaryOf` reads, but for the shop. */
export const orderHeadlines = query
  .selectFrom('orders')
  .select([
    'orders.id',
    'number',
    'kind',
    'guests',
    'supplementCents',
    'unseenSince',
    'stateSince',
    'version',
    'halfDay',
    'bagPlace',
  ])
  .select(STANDING_COLUMNS)
  .select([
    CUSTOMER_NAME,
    sql<UnsettledStep[] | null>`(
      select json_agg(json_build_object('kind', step.kind, 'status', status)) from payment_steps step
      where order_id = orders.id and (ended_at is null or status = 'refused')
    )`.as('unsettledSteps'),
    sql<Side[]>`array(select side from messages where order_id = orders.id and read_at is null)`.as(
      'unreadFrom',
    ),
  ]);

const LINE_SUMMARY_COLUMNS = keyof(OrderSummary.entries.lines.item).options;

const SHOP_NAME = jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', 'name']))
  .$notNull()
  .as('shop');

/** The start of every list of orders: add a filter and an order, run it, and answer with `encodeSummaries`. */
export const orderSummaries = orderHeadlines.select([
  SHOP_NAME,
  selectEncoded(linesOfOrder.select(LINE_SUMMARY_COLUMNS), LINE_SUMMARY_COLUMNS)
    .$asScalar()
    .$notNull()
    .as('lines'),
]);

type SummaryRow = InferResult<typeof orderSummaries>[number];

export const ordersWithWholeLines = orderHeadlines.select([SHOP_NAME, WHOLE_LINES]);

const momentOrNull = (instant: Date | null): Moment | null => instant && parisMoment(instant);

export const summaryOf = (
  row: Omit<SummaryRow, 'lines'>,
  side: Side,
  now: Date,
): Omit<OrderSummary, 'lines'> => ({
  id: row.id,
  number: row.number,
  kind: row.kind,
  state: row.state,
  stage: stageOf(row),
  payment: paymentOf(row, row.unsettledSteps ?? [], now),
  shop: row.shop,
  version: row.version,
  customerKind: row.customerId ? 'account' : 'contact',
  customerName: row.customerName || null,
  slotStart: parisMoment(row.slotStart),
  halfDay: row.halfDay,
  bagPlace: side === 'shop' ? row.bagPlace : null,
  guests: row.guests,
  estimateCents: row.estimateCents,
  finalCents: row.finalCents,
  supplementCents: row.supplementCents,
  supplementStatus: row.supplementStatus,
  answerBy: momentOrNull(answerDeadlineOf(row)),
  unreadMessages: row.unreadFrom.filter((sender) => sender !== side).length,
  seen: row.unseenSince === null,
  late: (lateFrom(row)?.getTime() ?? Infinity) <= now.getTime(),
  actions: allowedActions(row, side, now),
});

export function encodeSummaries(rows: SummaryRow[], side: Side, now: Date): EncodedJson<OrderSummary[]> {
  const orders = rows.map(
    (row) => `${JSON.stringify(summaryOf(row, side, now)).slice(0, -1)},"lines":${row.lines}}`,
  );
  return bytesOf(`[${orders.join()}]`);
}
