import type { BoxedProduct, OrderToCut } from '@butcher/core/contract/cutting';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { cutsOf } from '@butcher/core/rules/cutting';
import { addDays } from '@butcher/core/rules/dates';
import { familiesOf } from '@butcher/core/rules/families';
import { nameKey } from '@butcher/core/rules/item-names';
import { sql } from 'kysely';
import { readFamilyOrder } from '../catalog/families.ts';
import { ordersWithWholeLines, summaryOf } from '../orders/summaries.ts';
import type { Transaction } from '../platform/db/database.ts';
import { CUSTOMER_PHONE } from '../platform/db/fragments.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate, parisDays, type ShopDays } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';
import { STORED_TICKS, ticksOf } from './ticks.ts';

const IS_IN_SHOP = sql<boolean>`closed_at is null and state in ('booked', 'paid', 'preparing', 'ready')`;

const selectOrders = precompile(({ shopId, since, until }: ShopDays) =>
  ordersWithWholeLines
    .select(['teamNote', STORED_TICKS, CUSTOMER_PHONE])
    .where('shopId', '=', shopId)
    .where('slotStart', '>=', since)
    .where('slotStart', '<', until)
    .where(IS_IN_SHOP)
    .orderBy('slotStart')
    .orderBy('number'),
);

async function readBoxedProducts(
  tx: Transaction,
  shopId: string,
  lines: OrderLine[],
): Promise<BoxedProduct[]> {
  const labels = new Set(lines.flatMap(({ contents }) => contents ?? []).map(({ label }) => label));
  if (labels.size === 0) return [];
  const products = await tx.run(
    query
      .selectFrom('products')
      .select(['name as label', 'family', 'pieceGrams'])
      .where('shopId', '=', shopId),
  );
  const byName = Map.groupBy(products, ({ label }) => nameKey(label));
  return [...labels].sort().flatMap((label) => {
    const named = byName.get(nameKey(label));
    return named?.length === 1 ? named : [];
  });
}

async function readPeriod(
  tx: Transaction,
  period: ShopDays,
  now: Date,
): Promise<{ orders: OrderToCut[]; boxedProducts: BoxedProduct[]; families: string[] }> {
  const [rows, familyOrder] = await Promise.all([
    tx.run(selectOrders(period)),
    readFamilyOrder(tx, period.shopId),
  ]);
  const lines = rows.flatMap((row) => row.lines);
  const boxedProducts = await readBoxedProducts(tx, period.shopId, lines);
  return {
    orders: rows.map((row) => ({
      ...summaryOf(row, 'shop', now),
      lines: row.lines,
      teamNote: row.teamNote,
      customerPhone: row.customerPhone,
      ticks: ticksOf(row),
    })),
    boxedProducts,
    families: familiesOf([...lines, ...boxedProducts], familyOrder),
  };
}

export const getCuttingList: Handler<'get_cutting_list'> = ({ shopId, ...asked }, context) =>
  asStaff(context, shopId, async (tx) => {
    const now = context.clock.now();
    const today = parisDate(now);
    const days = await tx.run(
      query
        .selectFrom('orders')
        .select([
          sql<string>`to_char(slot_start at time zone 'Europe/Paris', 'YYYY-MM-DD')`.as('date'),
          sql<number>`count(*)::integer`.as('orderCount'),
        ])
        .where('shopId', '=', shopId)
        .where(IS_IN_SHOP)
        .groupBy('date')
        .orderBy('date'),
    );
    const date = asked.date ?? days.find((day) => day.date >= today)?.date ?? today;
    return { today, date, days, ...(await readPeriod(tx, { shopId, ...parisDays(date) }, now)) };
  });

export const getProductTotals: Handler<'get_product_totals'> = ({ shopId, ...asked }, context) =>
  asStaff(context, shopId, async (tx) => {
    const now = context.clock.now();
    const today = parisDate(now);
    const { from: one = today, to: other = addDays(one, 6) } = asked;
    const [from, to] = one <= other ? [one, other] : [other, one];
    const period = { shopId, ...parisDays(from, to) };
    const { orders, boxedProducts, families } = await readPeriod(tx, period, now);
    const products = cutsOf(orders, boxedProducts).map(({ id, label, family, totals, orderCount }) => ({
      id,
      label,
      family,
      totals,
      orderCount,
    }));
    return { today, from, to, products, families };
  });
