import { MOST_DAYS_SEARCHED } from '@butcher/core/contract/board';
import { ApiError } from '@butcher/core/contract/errors';
import { addDays } from '@butcher/core/rules/dates';
import { matcherFor } from '@butcher/core/rules/search';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { linesOfOrder } from '../orders/model/store.ts';
import { CUSTOMER_NAME, CUSTOMER_PHONE } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate, parisDays, type ShopDays } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const WAS_HANDED_OVER = sql<boolean>`(state = 'collected' or exists (
  select from order_events where order_id = orders.id and type = 'collected' offset 0
))`;

/** A line's own name, and for a box those of its contents. */
const NAMES_OF_LINE = sql`(jsonb_path_query_array(coalesce(contents, '[]'), '$[*].label') || to_jsonb(label))`;

const isWithin = ({ shopId, since, until }: ShopDays): RawBuilder<boolean> =>
  sql`orders.shop_id = ${shopId} and slot_start >= ${since} and slot_start < ${until}
    and (state not in ('cancelled', 'declined') or ${WAS_HANDED_OVER})`;

const selectNames = precompile(
  (period: ShopDays) =>
    sql<{ name: string }>`
      select distinct name from orders, lateral (
        select jsonb_array_elements_text(${NAMES_OF_LINE}) as name from order_lines where order_id = orders.id
      ) names
      where ${isWithin(period)}`,
);

const selectOrders = precompile((sought: ShopDays & { names: string[]; productIds: string[] }) => {
  const lines = linesOfOrder.select(['label', 'pricingMode', 'pieceGrams', 'qty', 'grams']).where(
    sql<boolean>`not unavailable
        and (${NAMES_OF_LINE} ?| ${sought.names}::text[] or product_id = any (${sought.productIds})) is true`,
  );
  return query
    .selectFrom('orders')
    .select([
      'id',
      'number',
      'slotStart',
      'customerId',
      CUSTOMER_NAME,
      CUSTOMER_PHONE,
      WAS_HANDED_OVER.as('handedOver'),
      jsonArrayFrom(lines).as('lines'),
    ])
    .where(isWithin(sought))
    .where((eb) => eb.exists(lines.offset(sql.lit(0))))
    .orderBy('slotStart', 'desc')
    .orderBy('number', 'desc');
});

export const findOrdersByProduct: Handler<'find_orders_by_product'> = (
  { shopId, query: typed, from, to },
  context,
) =>
  asStaff(context, shopId, async (tx) => {
    if (to < from || to >= addDays(from, MOST_DAYS_SEARCHED)) throw new ApiError('invalid_input');
    const period = { shopId, ...parisDays(from, to) };
    const [sold, products] = await Promise.all([
      tx.run(selectNames(period)),
      // A product may have been renamed since it was ordered.
      tx.run(query.selectFrom('products').select(['id', 'name']).where('shopId', '=', shopId)),
    ]);
    const matches = matcherFor(typed);
    const rows = await tx.run(
      selectOrders({
        ...period,
        names: sold.map(({ name }) => name).filter(matches),
        productIds: products.filter(({ name }) => matches(name)).map(({ id }) => id),
      }),
    );
    return {
      orders: rows.map(({ slotStart, customerId, ...order }) => ({
        ...order,
        customerKind: customerId ? ('account' as const) : ('contact' as const),
        date: parisDate(slotStart),
      })),
    };
  });
