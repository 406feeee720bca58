import type { Side } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { onSide } from '../platform/db/access.ts';
import { CUSTOMER_PHONE } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import type { DB } from '../platform/db/schema.generated.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Context } from '../platform/http/handlers.ts';
import { parisDate, parisMoment } from '../platform/time/paris.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';
import { awaitsLateHold, lateHoldCentsOf, appliedCentsOf, liveHoldCents } from './model/record.ts';
import { needsNewSlot } from './model/standing.ts';
import { WHOLE_LINES } from './model/store.ts';
import { orderHeadlines, shopOfOrder, summaryOf } from './summaries.ts';

const selectOrder = precompile(({ orderId, side }: { orderId: string; side: Side }) =>
  orderHeadlines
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
        expressionBuilder<DB, 'orders'>()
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
  const row = await db.asUser(caller).run(selectOrder({ orderId, side })).then(firstOrRefuse);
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
    needsNewSlot: needsNewSlot(row, now),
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
