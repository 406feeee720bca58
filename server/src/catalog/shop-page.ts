import { ApiError } from '@butcher/core/contract/errors';
import type { Stock } from '@butcher/core/contract/occasions';
import { seasonOf } from '@butcher/core/rules/special-days';
import { sql } from 'kysely';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { parisDate } from '../platform/time/paris.ts';
import {
  IS_APPROVED,
  OPENNESS_COLUMNS,
  SELLER_COLUMNS,
  STOREFRONT_COLUMNS,
  takesOrders,
} from '../shops/storefront.ts';
import { hoursOn, reopeningDate } from '../slots/calendar.ts';
import { announcementsOf, isInSight, occasionOf, OCCASION_COLUMNS } from '../slots/occasions.ts';
import { limitsFrom, stocksOn } from '../slots/quantities.ts';
import { specialDaysWith } from '../slots/schedule.ts';
import { periodWithRoomOn, readSlotSupply, sampleDateFrom } from '../slots/supply.ts';
import { readItemsOnSale } from './items-on-sale.ts';

const selectShop = precompile(
  ({ qrSlug, today, sampleDate }: Record<'qrSlug' | 'today' | 'sampleDate', string>) =>
    query
      .selectFrom('shops')
      .select([
        ...new Set([...STOREFRONT_COLUMNS, ...SELLER_COLUMNS]),
        'hours',
        ...OPENNESS_COLUMNS,
        'catalogStamp',
        periodWithRoomOn(sampleDate).as('periodWithRoom'),
      ])
      .select(
        sql<string[]>`array(
        select date::text from slot_closures where shop_id = shops.id and date >= ${today} order by date
      )`.as('closedDates'),
      )
      .select([specialDaysWith(...OCCASION_COLUMNS, 'ordering'), limitsFrom(today)])
      .where('qrSlug', '=', qrSlug)
      .where(IS_APPROVED),
);

/** Reads as a visitor, since everybody is shown the same. */
export const getShop: Handler<'get_shop'> = async ({ qrSlug }, context) => {
  const { db, clock, gateway } = context;
  const today = parisDate(clock.now());
  const sampleDate = sampleDateFrom(today);
  const [row] = await db.asUser(null).run(selectShop({ qrSlug, today, sampleDate }));
  if (!row) throw new ApiError('shop_unavailable');
  const { closedDates, specialDays, limits, paused, paymentAccount, catalogStamp, periodWithRoom, ...shop } =
    row;
  const schedule = { hours: shop.hours, closedDates, specialDays };
  const occasions = specialDays
    .filter((special) => isInSight(special, today))
    .map((special) => ({ ...occasionOf(special), isClosed: (special.ordering?.until ?? today) < today }));
  const { offersSlots, hasFreeSlot } = await readSlotSupply(context, {
    shopId: shop.id,
    date: sampleDate,
    periodWithRoom,
    schedule,
  });
  const closed = occasions.filter(({ isClosed }) => isClosed).flatMap(({ dates }) => dates);
  const outOfSeason = specialDays
    .flatMap(({ onlyItemIds }) => onlyItemIds)
    .filter((itemId) => seasonOf(itemId, occasions).onlyFor.length === 0);
  const { families, products, boxes } = await readItemsOnSale(context, shop.id, catalogStamp, outOfSeason);
  // A daily limit says nothing of a day on which nobody has had the item.
  const isWorthShowing = ({ occasion, dates, itemId }: Stock): boolean =>
    occasion !== null ||
    (dates.includes(today) && limits.taken.some((each) => each.date === today && each.itemId === itemId));
  return {
    today,
    shop: {
      ...shop,
      todayHours: hoursOn(today, schedule),
      reopensOn: reopeningDate(schedule, today),
      announcements: announcementsOf(schedule, today),
      takesOrders: offersSlots && takesOrders({ paused, paymentAccount }, gateway),
      hasFreeSlot,
    },
    families,
    products,
    boxes,
    occasions,
    stocks: stocksOn(
      [today, ...occasions.flatMap(({ dates }) => dates.filter((date) => date > today))].filter(
        (date) => !closed.includes(date),
      ),
      limits,
    ).filter(isWorthShowing),
  };
};
