import { ApiError } from '@butcher/core/contract/errors';
import type { Moment, Side } from '@butcher/core/contract/fields';
import type { Order, OrderSummary } from '@butcher/core/contract/orders';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { expressionBuilder, sql, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { onSide } from '../platform/db/access.ts';
import { CUSTOMER_NAME, CUSTOMER_PHONE } from '../platform/db/fragments.ts';
import { jsonTextFrom, withMember } from '../platform/db/json-text.ts';
import type { DB } from '../platform/db/schema.generated.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { EncodedJson } from '../platform/http/encoded-json.ts';
import type { Context } from '../platform/http/handlers.ts';
import { parisDate, parisMoment } from '../platform/time/paris.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';
import { earliestSlot } from '../slots/calendar.ts';
import { allowedActions } from './model/allowed-actions.ts';
import { awaitsLateHold, lateHoldCentsOf, appliedCentsOf, liveHoldCents } from './model/record.ts';
import { paymentOf, stageOf, STANDING_COLUMNS, type UnsettledStep } from './model/standing.ts';
import { linesOfOrder, WHOLE_LINES } from './model/store.ts';
import { lateFrom, answerDeadlineOf } from './model/timers.ts';

const ofOrder = expressionBuilder<DB, 'orders'>();
const shopOfOrder = ofOrder.selectFrom('shops').whereRef('shops.id', '=', 'orders.shopId');

const headlines = query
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

const LINE_SUMMARY_COLUMNS = [
  'label',
  'pricingMode',
  'pieceGrams',
  'qty',
  'grams',
  'choices',
  'estimateCents',
  'unavailable',
] as const;

const SHOP_NAME = jsonObjectFrom(shopOfOrder.select(['shops.id', 'qrSlug', 'name']))
  .$notNull()
  .as('shop');

/** The start of every list of orders: add a filter and an order, run it, and answer with `encodeSummaries`. */
export const orderSummaries = headlines.select([
  SHOP_NAME,
  jsonTextFrom(linesOfOrder.select(LINE_SUMMARY_COLUMNS), LINE_SUMMARY_COLUMNS).as('lines'),
]);

type SummaryRow = InferResult<typeof orderSummaries>[number];

export const ordersWithWholeLines = headlines.select([SHOP_NAME, WHOLE_LINES]);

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
  const orders = rows.map((row) => withMember(JSON.stringify(summaryOf(row, side, now)), 'lines', row.lines));
  return new EncodedJson(`[${orders.join()}]`);
}

const selectOrder = precompile(({ orderId, side }: { orderId: string; side: Side }) =>
  headlines
    .select([
      'contactId',
      'teamNote',
      'ifMissing',
      'agreedLines',
      'requestText',
      'preferences',
      'budgetCents',
      'refundGrants',
    ])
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
          .select(['lineChanges', 'slotBefore', 'slotAfter', 'consent'])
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
      CUSTOMER_PHONE,
      sql<Order['codeRule']>`case
        when orders.customer_id is null then 'none'
        when (select hands_over_without_code from shops where id = orders.shop_id) then 'optional'
        else 'required'
      end`.as('codeRule'),
      jsonObjectFrom(
        ofOrder
          .selectFrom('orderAmendments as amendment')
          .select(['amendment.id', 'lineChanges', 'lines'])
          .where('orderId', '=', orderId)
          .whereRef('amendment.id', '=', 'proposedAmendmentId'),
      )
        .$castTo<Order['proposedChange']>()
        .as('proposedChange'),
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
    contactId: row.contactId,
    teamNote: row.teamNote,
    ifMissing: row.ifMissing,
    agreedLines: row.agreedLines,
    proposedChange: row.proposedChange,
    codeRule: row.codeRule,
    today: parisDate(now),
    shop: row.shop,
    customerPhone: row.customerPhone,
    requestText: row.requestText,
    preferences: row.preferences,
    budgetCents: row.budgetCents,
    proposalNote: row.events.findLast((event) => event.type === 'proposed')?.note ?? null,
    authorizedCents: row.authorizedCents,
    coveredCents: awaitsLateHold(row) ? lateHoldCentsOf(row) : liveHoldCents(row, now) + appliedCentsOf(row),
    takenCents: row.takenCents,
    waivedCents: row.waivedCents,
    refundDueCents: row.refundDueCents,
    refundedCents: row.refundedCents,
    refunds: row.refundGrants.map(({ id, lines }) => ({ id, lines })),
    paymentInProgress: row.unsettledSteps?.some(({ status }) => status !== 'refused') ?? false,
    pendingAmendment:
      row.isAmending &&
      (row.unsettledSteps ?? []).some(
        ({ kind, status }) => (kind === 'hold' || kind === 'save') && status !== 'waiting',
      ),
    needsNewSlot: isUnpaid(row.state) && row.slotStart < earliestSlot(now),
    lines: row.lines,
    events: row.events.map(({ createdAt, lineChanges, slotBefore, slotAfter, consent, ...event }) => ({
      ...event,
      at: parisMoment(createdAt),
      ...(event.type === 'edited' && consent && { consent }),
      ...(event.type === 'slot_changed'
        ? slotBefore &&
          slotAfter && { slotChange: { before: parisMoment(slotBefore), after: parisMoment(slotAfter) } }
        : lineChanges && { lineChanges }),
    })),
    receipts: row.receipts,
    pickupCode: side === 'customer' ? row.pickupCode : null,
  };
}
