import type { Board } from '@butcher/core/contract/board';
import { hasCardTrouble } from '@butcher/core/rules/board';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { sql, type RawBuilder } from 'kysely';
import { paymentOf, STANDING_COLUMNS } from '../orders/model/standing.ts';
import { encodeSummaries, orderSummaries } from '../orders/summaries.ts';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Answer, Handler } from '../platform/http/handlers.ts';
import { before, DAY } from '../platform/time/durations.ts';
import { parisDate, parisDays, type ShopDays } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

/** Most shops get all their days in one answer, and so have them offline too. */
const NEAREST_ORDERS = 300;
const UNCOLLECTED_IN_SIGHT = 7 * DAY;

/** Each source is one index range, so that a shop's past orders are never read. */
const summariesFrom = (...sources: RawBuilder<unknown>[]): typeof orderSummaries =>
  orderSummaries
    .where(sql<boolean>`id = any (array(${sql.join(sources, sql` union all `)}))`)
    .orderBy('slotStart')
    .orderBy('number');

const ofDay = ({ shopId, since, until }: ShopDays): RawBuilder<unknown> =>
  sql`select id from orders where shop_id = ${shopId} and slot_start >= ${since} and slot_start < ${until}
    and (closed_at is null or state = 'collected')`;

const selectDay = precompile((day: ShopDays) => summariesFrom(ofDay(day)));

const selectAll = precompile((today: ShopDays) =>
  summariesFrom(
    ofDay(today),
    sql`select id from orders where shop_id = ${today.shopId} and closed_at is null`,
  ),
);

const selectNearest = precompile((today: ShopDays & { openIds: string[]; closedSince: Date }) =>
  summariesFrom(
    ofDay(today),
    sql`select unnest(${today.openIds}::uuid[])`,
    sql`select id from orders
      where shop_id = ${today.shopId} and state = 'uncollected' and closed_at > ${today.closedSince}`,
    sql`select order_id from messages where shop_id = ${today.shopId} and read_at is null and side = 'customer'`,
  ),
);

const selectStandings = precompile(({ shopId }: { shopId: string }) =>
  query
    .selectFrom('orders')
    .select(['id', 'unseenSince', ...STANDING_COLUMNS])
    .where('shopId', '=', shopId)
    .where('closedAt', 'is', null)
    // As an expression, so that the planner reads the open orders and not the shop's whole past in order.
    .orderBy(sql`slot_start + interval '0'`),
);

/** Which open orders to give, and the days that this leaves out. */
async function chooseNearest(
  tx: Transaction,
  shopId: string,
  now: Date,
): Promise<{ openIds: string[]; laterDays: Board['laterDays'] }> {
  const today = parisDate(now);
  const open = await tx.run(selectStandings({ shopId }));
  const confirmed = open.filter(({ state }) => !isUnpaid(state));
  const laterDays = [];
  let countSoFar = 0;
  for (const [date, { length }] of Map.groupBy(confirmed, ({ slotStart }) => parisDate(slotStart))) {
    countSoFar += length;
    if (date > today && countSoFar > NEAREST_ORDERS) laterDays.push({ date, orderCount: length });
  }
  const firstLeftOut = laterDays[0]?.date;
  const given = open.filter(
    (order) =>
      firstLeftOut === undefined ||
      parisDate(order.slotStart) < firstLeftOut ||
      isUnpaid(order.state) ||
      order.unseenSince !== null ||
      hasCardTrouble({ state: order.state, payment: paymentOf(order, [], now) }, today),
  );
  return { openIds: given.map(({ id }) => id), laterDays };
}

export const getBoard: Handler<'get_board'> = ({ shopId, day }, context) =>
  asStaff(context, shopId, async (tx) => {
    const now = context.clock.now();
    const today = parisDate(now);
    const read = async (statement: ReturnType<typeof selectDay>): Promise<Answer<Board>> => ({
      today,
      orders: encodeSummaries(await tx.run(statement), 'shop', now),
    });
    if (day === undefined) return read(selectAll({ shopId, ...parisDays(today) }));
    if (day !== 'nearest') return read(selectDay({ shopId, ...parisDays(day) }));

    const { openIds, laterDays } = await chooseNearest(tx, shopId, now);
    const closedSince = before(now, UNCOLLECTED_IN_SIGHT);
    return {
      ...(await read(selectNearest({ shopId, ...parisDays(today), openIds, closedSince }))),
      laterDays,
    };
  });
