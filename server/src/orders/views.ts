import { ApiError } from '@butcher/core/contract/errors';
import type { Side } from '@butcher/core/contract/fields';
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
import { liveHoldCents } from './model/record.ts';
import { linesOfOrder, WHOLE_LINES } from './model/store.ts';

const ofOrder = expressionBuilder<DB, 'orders'>();
const shopOfOrder = ofOrder.selectFrom('shops').whereRef('shops.id', '=', 'orders.shopId');

const SHOP_NAME = jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', 'name']))
  .$notNull()
  .as('shop');

const headlines = query
  .selectFrom('orders')
  .select(['orders.id', 'number', 'kind', 'state', 'slotStart', 'guests', 'estimateCents', 'finalCents'])
  .select([
    'supplementCents',
    'supplementStatus',
    'takenCents',
    'waivedCents',
    'refundDueCents',
    'unseenSince',
  ])
  .select([
    CUSTOMER_NAME,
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
      'orderLines.estimateCents',
      'unavailable',
    ]),
  ).as('lines'),
]);

export const ordersWithWholeLines = headlines.select([SHOP_NAME, WHOLE_LINES]);

export const summaryOf = (
  row: InferResult<typeof orderSummaries>[number],
  side: Side,
  now: Date,
): OrderSummary => ({
  id: row.id,
  number: row.number,
  kind: row.kind,
  state: row.state,
  shop: row.shop,
  customerName: row.customerName || null,
  slotStart: parisMoment(row.slotStart),
  guests: row.guests,
  estimateCents: row.estimateCents,
  finalCents: row.finalCents,
  supplementCents: row.supplementCents,
  supplementStatus: row.supplementStatus,
  lines: row.lines,
  unreadMessages: row.unreadFrom.filter((sender) => sender !== side).length,
  seen: row.unseenSince === null,
  late: (row.state === 'paid' || row.state === 'preparing') && row.slotStart <= now,
  actions: allowedActions(row, side, now),
});

const selectOrder = precompile(({ orderId, side }: { orderId: string; side: Side }) =>
  headlines
    .select([
      'version',
      'requestText',
      'preferences',
      'budgetCents',
      'authorizedCents',
      'refundedCents',
      'holdExpiresAt',
    ])
    .select([
      WHOLE_LINES,
      jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', ...SELLER_COLUMNS]))
        .$notNull()
        .as('shop'),
      jsonArrayFrom(
        query
          .selectFrom('orderEvents')
          .select(['type', 'side', 'note', 'cause', 'amountCents', 'createdAt'])
          .where('orderId', '=', orderId)
          .orderBy('id'),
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
      sql<boolean>`exists (
        select from payment_operations where order_id = ${orderId} and ended_at is null
      )`.as('paymentInProgress'),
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
    coveredCents: liveHoldCents(row, now) + row.takenCents,
    takenCents: row.takenCents,
    waivedCents: row.waivedCents,
    refundDueCents: row.refundDueCents,
    refundedCents: row.refundedCents,
    paymentInProgress: row.paymentInProgress,
    needsNewSlot: isUnpaid(row.state) && row.slotStart < earliestSlot(now),
    lines: row.lines,
    events: row.events.map(({ createdAt, ...event }) => ({ ...event, at: parisMoment(createdAt) })),
    receipts: row.receipts,
    pickupCode: side === 'customer' ? row.pickupCode : null,
  };
}
