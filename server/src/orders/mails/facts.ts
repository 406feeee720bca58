import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { OrderEvent, Order, OrderSummary } from '@butcher/core/contract/orders';
import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { outgoingNotifications, UNREAD_MESSAGES } from '../../notifications/outgoing.ts';
import { IS_ADDRESSEE } from '../../notifications/readers.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { idAmong } from '../../platform/db/fragments.ts';
import { precompile } from '../../platform/db/statements.ts';
import { SELLER_COLUMNS } from '../../shops/storefront.ts';
import { needsNewSlot } from '../model/standing.ts';
import { ordersWithWholeLines, summaryOf } from '../summaries.ts';

const MESSAGES_QUOTED = 10;

const mailFacts = outgoingNotifications
  .innerJoin('private.pendingMails as pending', 'pending.notificationId', 'notifications.id')
  .innerJoin('identities', 'identities.profileId', 'pending.profileId')
  .innerJoin('profiles as reader', 'reader.id', 'pending.profileId')
  .select([
    'pending.id as pendingId',
    'identities.email',
    'reader.language',
    'reader.displayName as readerName',
  ])
  .select('receiptId')
  .select((eb) => [
    jsonObjectFrom(eb.selectFrom('shops').select(SELLER_COLUMNS).whereRef('shops.id', '=', 'orders.shopId'))
      .$notNull()
      .as('seller'),
    // No row rule applies in a job, so this is what keeps the code from the shop.
    eb
      .selectFrom('pickupCodes')
      .select('code')
      .whereRef('pickupCodes.orderId', '=', 'orders.id')
      .whereRef('pickupCodes.customerId', '=', 'reader.id')
      .as('pickupCode'),
    sql<Pick<OrderEvent, 'note' | 'cause'> | null>`(
      select json_build_object('note', note, 'cause', cause) from order_events
      where order_id = orders.id and type in ('proposed', 'declined', 'cancelled') order by id desc limit 1
    )`.as('lastWord'),
    jsonArrayFrom(
      eb
        .selectFrom('orderAmendments as amendment')
        .select(['lineChanges', 'consent'])
        .where('event', '=', 'lines_changed')
        .whereRef('amendment.orderId', '=', 'orders.id')
        .where('proposedBy', '=', 'shop')
        .where('decision', '=', 'accepted')
        .orderBy('orderVersion'),
    ).as('shopChanges'),
    jsonObjectFrom(
      eb
        .selectFrom('orderAmendments as amendment')
        .select('lines')
        .whereRef('amendment.orderId', '=', 'orders.id')
        .whereRef('amendment.id', '=', 'proposedAmendmentId'),
    )
      .$castTo<{ lines: OrderLine[] } | null>()
      .as('proposedChange'),
    sql<string[]>`array(
      select body from ${UNREAD_MESSAGES} order by messages.created_at desc limit ${sql.lit(MESSAGES_QUOTED)}
    )`.as('latestMessages'),
  ]);

/** All that a mail to one person can draw on. */
export type MailFacts = InferResult<typeof mailFacts>[number];

/** Leaves out a person who has since deleted their account or left the shop. */
export const selectMailFacts = precompile(({ ids }: { ids: number[] }) =>
  mailFacts.where(idAmong(ids, 'pending.id')).where(IS_ADDRESSEE).orderBy('pending.id'),
);

export type MailedOrder = Omit<OrderSummary, 'lines'> & Pick<Order, 'lines' | 'needsNewSlot'>;

const selectOrders = precompile(({ ids }: { ids: string[] }) => ordersWithWholeLines.where(idAmong(ids)));

/** These orders as their customers' screens show them, so that a mail never says otherwise. */
export async function readMailedOrders(
  tx: Transaction,
  ids: string[],
  now: Date,
): Promise<Map<string, MailedOrder>> {
  const rows = await tx.run(selectOrders({ ids }));
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...summaryOf(row, 'customer', now),
        lines: row.lines,
        needsNewSlot: needsNewSlot(row, now),
      },
    ]),
  );
}
