import { familiesOf } from '@butcher/core/rules/families';
import { sql } from 'kysely';
import { ordersWithWholeLines, summaryOf } from '../orders/views.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate, parisDay } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

const IS_IN_SHOP = sql<boolean>`closed_at is null and state in ('booked', 'paid', 'preparing', 'ready')`;

const selectDay = precompile(({ shopId, since, until }: { shopId: string; since: Date; until: Date }) =>
  ordersWithWholeLines
    .where('shopId', '=', shopId)
    .where('slotStart', '>=', since)
    .where('slotStart', '<', until)
    .where(IS_IN_SHOP)
    .orderBy('slotStart')
    .orderBy('number'),
);

export const getCuttingList: Handler<'get_cutting_list'> = ({ shopId, ...asked }, context) =>
  asStaff(context, shopId, async (tx) => {
    const now = context.clock.now();
    const today = parisDate(now);
    const pickups = await tx.run(
      query
        .selectFrom('orders')
        .select('slotStart')
        .where('shopId', '=', shopId)
        .where(IS_IN_SHOP)
        .orderBy('slotStart'),
    );
    const days = [...Map.groupBy(pickups, ({ slotStart }) => parisDate(slotStart))].map(
      ([date, { length }]) => ({ date, orderCount: length }),
    );
    const date = asked.date ?? days.find((day) => day.date >= today)?.date ?? today;
    const [rows, [shop]] = await Promise.all([
      tx.run(selectDay({ shopId, ...parisDay(date) })),
      tx.run(query.selectFrom('shops').select('familyOrder').where('id', '=', shopId)),
    ]);
    return {
      today,
      date,
      days,
      orders: rows.map((row) => ({ ...summaryOf(row, 'shop', now), lines: row.lines })),
      families: familiesOf(
        rows.flatMap(({ lines }) => lines),
        shop?.familyOrder ?? [],
      ),
    };
  });
