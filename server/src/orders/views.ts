import { ApiError } from '@butcher/core/contract/errors';
import type { Moment, Side } from '@butcher/core/contract/fields';
import type { Order, OrderSummary } from '@butcher/core/contract/orders';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { expressionBuilder, sql, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { onSide } from '../platform/db/access.ts';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import type { DB } from '../platform/db/schema.generated.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Context } from '../platform/http/handlers.ts';
import { parisDate, parisMoment } from '../platform/time/paris.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';
import { earliestSlot } from '../slots/calendar.ts';
import { allowedActions } from './model/allowed-actions.ts';
import { appliedCentsOf, liveHoldCents } from './model/record.ts';
import { paymentOf, stageOf, STANDING_COLUMNS, type UnsettledStep } from './model/standing.ts';
import { linesOfOrder, WHOLE_LINES } from './model/store.ts';
import { answerDeadlineOf } from './model/timers.ts';

const ofOrder = expressionBuilder<DB, 'orders'>();
const shopOfOrder = ofOrder.selectFrom('shops').whereRef('shops.id', '=', 'orders.shopId');

const SHOP_NAME = jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', 'name']))
  .$notNull()
  .as('shop');

const headlines = query
  .selectFrom('orders')
  .select([
    'orders.id',
    'number',
    'kind',
    'guests',
    'estimateCents',
    'supplementCents',
    'unseenSince',
    'stateSince',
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

/** The start of every list of orders: add a filter and an order, run it with `tx.rows`, map with `summaryOf`. */
export const orderSummaries = headlines.select([
  SHOP_NAME,
  jsonArrayFrom(
    linesOfOrder.select([
      'label',
      'pricingMode',
      'pieceGrams',
      'qty',
      'grams',
      'choices',
      'orderLines.estimateCents',
      'unavailable',
    ]),
  ).as('lines'),
]);

export const ordersWithWholeLines = headlines.select([SHOP_NAME, WHOLE_LINES]);

const momentOrNull = (instant: Date | null): Moment | null => instant && parisMoment(instant);

export const summaryOf = (
  row: InferResult<typeof orderSummaries>[number],
  side: Side,
  now: Date,
): OrderSummary => ({
  id: row.id,
  number: row.number,
  kind: row.kind,
  state: row.state,
  stage: stageOf(row),
  payment: paymentOf(row, row.unsettledSteps ?? [], now),
  shop: row.shop,
  customerName: row.customerName || null,
  slotStart: parisMoment(row.slotStart),
  guests: row.guests,
  estimateCents: row.estimateCents,
  finalCents: row.finalCents,
  supplementCents: row.supplementCents,
  supplementStatus: row.supplementStatus,
  lines: row.lines,
  answerBy: momentOrNull(answerDeadlineOf(row)),
  unreadMessages: row.unreadFrom.filter((sender) => sender !== side).length,
  seen: row.unseenSince === null,
  late: (row.state === 'paid' || row.state === 'preparing') && row.slotStart <= now,
  actions: allowedActions(row, side, now),
});

const selectOrder = precompile(({ orderId, side }: { orderId: string; side: Side }) =>
  headlines
    .select(['version', 'requestText', 'preferences', 'budgetCents', 'refundGrants'])
    .select([
      WHOLE_LINES,
      jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', ...SELLER_COLUMNS]))
        .$notNull()
        .as('shop'),
      jsonArrayFrom(
        query
          .selectFrom('orderEvents as event')
          .leftJoin('orderAmendments as amendment', (join) =>
            join.on('amendment.orderId', '=', orderId).onRef('amendment.id', '=', 'amendmentId'),
          )
          .select(['type', 'side', 'note', 'cause', 'amountCents', 'createdAt'])
          .select(['lineChanges', 'slotBefore', 'slotAfter'])
          .where('event.orderId', '=', orderId)
          .orderBy('event.id'),
      ).as('events'),
      jsonArrayFrom(
        query
          .selectFrom('receipts')
          .select(['id', 'kind', 'number', 'totalCents'])
          .where('orderId', '=', orderId)
          .orderBy('kind', 'desc')
          .orderBy('number'),
      ).as('receipts'),
      sql<string | null>`(select phone from profiles where id = orders.customer_id)`.as('customerPhone'),
      sql<string | null>`(select code from pickup_codes where order_id = orders.id)`.as('pickupCode'),
      sql<boolean>`exists (select from order_amendments where order_id = ${orderId} and decision is null)`.as(
        'isAmending',
      ),
    ])
    .where('orders.id', '=', orderId)
    .where(onSide('orders', side)),
);

export async function viewOrder({ db, caller, clock }: Context, orderId: string, side: Side): Promise<Order> {
  const [row] = await db.asUser(caller).run(selectOrder({ orderId, side }));
  if (!row) throw new ApiError('not_allowed');
  const now = clock.now();
  return {
    ...summaryOf(row, side, now),
    version: row.version,
    today: parisDate(now),
    shop: row.shop,
    customerPhone: row.customerPhone,
    requestText: row.requestText,
    preferences: row.preferences,
    budgetCents: row.budgetCents,
    proposalNote: row.events.findLast((event) => event.type === 'proposed')?.note ?? null,
    authorizedCents: row.authorizedCents,
    coveredCents: liveHoldCents(row, now) + appliedCentsOf(row),
    takenCents: row.takenCents,
    waivedCents: row.waivedCents,
    refundDueCents: row.refundDueCents,
    refundedCents: row.refundedCents,
    refunds: row.refundGrants.map(({ id, lines }) => ({ id, lines })),
    paymentInProgress: row.unsettledSteps?.some(({ status }) => status !== 'refused') ?? false,
    pendingAmendment:
      row.isAmending &&
      (row.unsettledSteps ?? []).some(({ kind, status }) => kind === 'hold' && status !== 'waiting'),
    needsNewSlot: isUnpaid(row.state) && row.slotStart < earliestSlot(now),
    lines: row.lines,
    events: row.events.map(({ createdAt, lineChanges, slotBefore, slotAfter, ...event }) => ({
      ...event,
      at: parisMoment(createdAt),
      ...(event.type === 'slot_changed'
        ? slotBefore &&
          slotAfter && { slotChange: { before: parisMoment(slotBefore), after: parisMoment(slotAfter) } }
        : lineChanges && { lineChanges }),
    })),
    receipts: row.receipts,
    pickupCode: side === 'customer' ? row.pickupCode : null,
  };
}
