import type { SpecialDays } from '@butcher/core/contract/special-days';
import { UNPAID_STATES } from '@butcher/core/rules/order-states';
import {
  expressionBuilder,
  sql,
  type AliasedExpression,
  type AliasedRawBuilder,
  type Expression,
  type RawBuilder,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../platform/db/schema.generated.ts';
import type { PlacesTaken } from './calendar.ts';

const ofShop = expressionBuilder<DB, 'shops'>();

/** Selected from `shops`: its special days, soonest first. */
export const specialDaysWith = <Column extends keyof SpecialDays>(
  ...columns: Column[]
): AliasedRawBuilder<Pick<SpecialDays, Column>[], 'specialDays'> =>
  jsonArrayFrom(
    ofShop
      .selectFrom('specialDays')
      .select(columns.map((column: keyof SpecialDays) => `specialDays.${column}` as const))
      .whereRef('shopId', '=', 'shops.id')
      .orderBy(sql`days -> 0 ->> 'date'`),
  )
    .$castTo<Pick<SpecialDays, Column>[]>()
    .as('specialDays');

export const WEEK_COLUMNS = [
  'shops.hours',
  jsonArrayFrom(
    ofShop
      .selectFrom('slotTemplates')
      .select(['weekday', 'lengthMin', 'capacity'])
      .select([sql<string>`left(start::text, 5)`.as('start'), sql<string>`left("end"::text, 5)`.as('end')])
      .whereRef('shopId', '=', 'shops.id')
      .orderBy('start'),
  ).as('templates'),
  sql<string[]>`array(
    select date::text from slot_closures where shop_id = shops.id order by date
  )`.as('closedDates'),
] as const;

/** Selected from `shops`, these make a `Schedule`. */
export const SCHEDULE_COLUMNS = [...WEEK_COLUMNS, specialDaysWith('name', 'days', 'ordering')] as const;

/** Counts every customer's bookings, which the row rules would hide. */
export const placesTaken = (
  shopId: string | Expression<unknown>,
  since: Date,
  until: Date | Expression<unknown>,
): RawBuilder<PlacesTaken[]> =>
  sql`(select coalesce(json_agg(taken), '[]') from app.places_taken(${shopId}, ${since}, ${until}) taken)`;

/** Selected from `shops`: the places taken in every slot that can be booked now. */
export const placesTakenAhead = (now: Date): RawBuilder<PlacesTaken[]> =>
  placesTaken(sql`shops.id`, now, sql`'infinity'`);

/** The slot of this order, while it is a request or a proposal. */
export const requestedFor = (orderId: string | null): AliasedExpression<Date | null, 'requestedFor'> =>
  ofShop
    .selectFrom('orders')
    .select('slotStart')
    .where('orders.id', '=', orderId)
    .where('state', 'in', UNPAID_STATES)
    .$asScalar()
    .as('requestedFor');
