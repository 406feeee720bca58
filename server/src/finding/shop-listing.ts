import type { Position, ShopListing, shopOperations } from '@butcher/core/contract/shops';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { query } from '../platform/db/statements.ts';
import type { Handlers } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import { IS_APPROVED, OPENNESS_COLUMNS, STOREFRONT_COLUMNS, takesOrders } from '../shops/storefront.ts';
import { bookableDates, hoursOn, bookingDates, firstFreeSlot, reopeningDate } from '../slots/calendar.ts';
import { announcementsOf } from '../slots/occasions.ts';
import { placesTakenAhead, SCHEDULE_COLUMNS } from '../slots/schedule.ts';

const PAGE_SIZE = 20;
const USUAL_SHOPS = 3;
const ORDERS_THAT_MAKE_A_HABIT = 20;
const EARTH_DIAMETER_METERS = 12_742_018;

/** The straight line through the unit sphere, which the index on `position` sorts by. */
const chordTo = ({ lat, lng }: Position): RawBuilder<number> =>
  sql`position <-> cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;

const metersTo = (position: Position | undefined): RawBuilder<number | null> =>
  position
    ? sql`(${sql.lit(EARTH_DIAMETER_METERS)} * asin(least(1, (${chordTo(position)}) / 2)))::integer`
    : sql`null::integer`;

export const shopHandlers: Handlers<typeof shopOperations> = {
  list_shops: ({ near, page }, { db, caller, clock, gateway }) =>
    db.asUser(caller).transaction(async (tx) => {
      const now = clock.now();
      const today = parisDate(now);
      const week = bookingDates(now);
      const order = near ? chordTo(near) : sql`name collate french, id`;

      const listings = query
        .selectFrom('shops')
        .select([...STOREFRONT_COLUMNS, ...SCHEDULE_COLUMNS, ...OPENNESS_COLUMNS])
        .select([placesTakenAhead(now).as('taken'), metersTo(near).as('distanceMeters')])
        .where(IS_APPROVED);

      function listingOf(row: InferResult<typeof listings>[number]): ShopListing {
        const { hours, templates, closedDates, specialDays, taken, paused, paymentAccount, ...shop } = row;
        const schedule = { hours, templates, closedDates, specialDays, taken };
        const isTakingOrders = takesOrders({ paused, paymentAccount }, gateway);
        const next = firstFreeSlot(schedule, now, isTakingOrders ? bookableDates(schedule, now, week) : []);
        return {
          ...shop,
          todayHours: hoursOn(today, schedule),
          reopensOn: reopeningDate(schedule, today),
          announcements: announcementsOf(schedule, today),
          takesOrders: isTakingOrders,
          hasFreeSlot: next !== undefined,
          nextSlot: next?.moment ?? null,
        };
      }

      // Ids first, so that the shops on the pages before are skipped without reading their schedules.
      const pageIds = query
        .selectFrom('shops')
        .select('id')
        .where(IS_APPROVED)
        .orderBy(order)
        .offset(page * PAGE_SIZE)
        .limit(PAGE_SIZE + 1);
      const latestShopIds = sql`array(
        select shop_id from orders where customer_id = app.user_id()
        order by created_at desc limit ${sql.lit(ORDERS_THAT_MAKE_A_HABIT)}
      )`;
      const [shops, usualShops] = await Promise.all([
        tx.run(listings.where(sql<boolean>`id = any (array${pageIds})`).orderBy(order)),
        caller && page === 0
          ? tx.run(
              listings
                .where(sql<boolean>`id = any (${latestShopIds})`)
                .orderBy(sql`array_position(${latestShopIds}, id)`)
                .limit(USUAL_SHOPS),
            )
          : [],
      ]);
      return {
        today,
        usualShops: usualShops.map(listingOf),
        shops: shops.slice(0, PAGE_SIZE).map(listingOf),
        nextPage: shops.length > PAGE_SIZE ? page + 1 : null,
      };
    }),
};
