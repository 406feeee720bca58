import { sql } from 'kysely';
import { CUSTOMER_NAME } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate, parisDays, parisMoment } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const selectLines = precompile(
  ({ shopId, today, midnight }: { shopId: string; today: string; midnight: Date }) =>
    query
      .selectFrom('orders')
      .innerJoin('orderLines as line', 'line.orderId', 'orders.id')
      .select([
        'line.id',
        'pricingMode',
        'pieceGrams',
        'qty',
        'grams',
        'orderId',
        'number as orderNumber',
        'slotStart',
      ])
      .select([sql<string>`coalesce(product_id, box_id)`.as('itemId'), CUSTOMER_NAME])
      .where('orders.shopId', '=', shopId)
      .where('closedAt', 'is', null)
      .where('orders.finalCents', 'is', null)
      // As an expression, so that the planner reads the open orders and not all the shop's past slots.
      .where(sql<boolean>`(slot_start < ${midnight}) is true`)
      .where(
        sql<boolean>`not unavailable and ${today}::date = coalesce(
        (select sold_out_on from products where id = product_id),
        (select sold_out_on from boxes where id = box_id)
      )`,
      )
      .orderBy('slotStart')
      .orderBy('number'),
);

export const listSoldOutLines: Handler<'list_sold_out_lines'> = async ({ shopId }, context) => {
  const today = parisDate(context.clock.now());
  const midnight = parisDays(today).until;
  const rows = await asStaff(context, shopId, (tx) => tx.run(selectLines({ shopId, today, midnight })));
  return { lines: rows.map(({ slotStart, ...line }) => ({ ...line, slot: parisMoment(slotStart) })) };
};
