import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import { sql, type AliasedRawBuilder, type InferResult } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Context } from '../platform/http/handlers.ts';
import {
  countUses,
  rateLimitKey,
  networkOf,
  waitUntil,
  type RateLimit,
} from '../platform/http/rate-limits.ts';
import { after, DAY } from '../platform/time/durations.ts';

const DECLINES_PER_CALLER: RateLimit = { name: 'declined cards', uses: 100, perMs: DAY };

interface Attempt {
  /** Without one, open orders are not counted. */
  orderId: string | null;
  shopId: string | null;
}

export interface Inquiry extends Attempt {
  networkKey: string;
  now: Date;
}

export const inquiryAbout = ({ callerAddress, clock }: Context, attempt: Attempt): Inquiry => ({
  ...attempt,
  networkKey: rateLimitKey(DECLINES_PER_CALLER, networkOf(callerAddress)),
  now: clock.now(),
});

/** What a person has done lately, under all their aliases. It is one row, and reading it takes the person's lock. */
export const conductTable = ({
  shopId,
  orderId,
  networkKey,
  now,
}: Inquiry): AliasedRawBuilder<object, 'conduct'> =>
  sql<object>`(
    select ${now}::timestamptz as now, *
    from app.conduct(${shopId}, ${orderId}, ${networkKey}, ${sql.lit(DECLINES_PER_CALLER.uses)}, ${now})
  )`.as('conduct');

/** Selected from `conductTable`. The lists cover a day, latest first. */
export const CONDUCT_COLUMNS = [
  sql<Date>`now`.as('now'),
  sql<boolean>`is_blocked`.as('isBlocked'),
  // In this shop, with the checkouts that the bank has yet to answer.
  sql<number>`open_orders`.as('openOrders'),
  sql<Date[]>`cancelled_since`.as('cancelledSince'),
  sql<Date[]>`declined_since`.as('declinedSince'),
  sql<Date | null>`network_barred_until`.as('networkBarredUntil'),
] as const;

const selectConduct = precompile((inquiry: Inquiry) =>
  query.selectFrom(conductTable(inquiry)).select(CONDUCT_COLUMNS),
);

export type Conduct = InferResult<ReturnType<typeof selectConduct>>[number];

/** Send it beside the transaction's other reads. */
export const readConduct = (tx: Transaction, context: Context, attempt: Attempt): Promise<Conduct> =>
  tx.run(selectConduct(inquiryAbout(context, attempt))).then(firstOrRefuse);

/** Keeps whoever is trying out stolen cards away from the shop's payment account. */
export function admitCard({ declinedSince, networkBarredUntil, now }: Conduct): void {
  const oldest = declinedSince[LIMITS.declinedCardsPerDay - 1];
  const barredUntil = oldest ? after(oldest, DAY) : networkBarredUntil;
  if (barredUntil) throw new ApiError('too_many_declines', waitUntil(barredUntil, now));
}

export async function countDecline(context: Context): Promise<void> {
  await countUses(
    context.db.asDatabaseOwner(),
    DECLINES_PER_CALLER,
    networkOf(context.callerAddress),
    context.clock.now(),
  );
}

export function admitNewTerms({ isBlocked }: Conduct): void {
  if (isBlocked) throw new ApiError('customer_blocked');
}

export function admitNewOrder(conduct: Conduct): void {
  const { openOrders, cancelledSince, now } = conduct;
  admitNewTerms(conduct);
  if (openOrders >= LIMITS.openOrders)
    throw new ApiError('too_many_orders_open', { limit: LIMITS.openOrders });
  const oldest = cancelledSince[LIMITS.cancelledOrdersPerDay - 1];
  if (oldest) throw new ApiError('rate_limited', waitUntil(after(oldest, DAY), now));
}

/** Selected from `orders`. */
export const BLOCK_ID = sql<string | null>`app.block_on(orders.id)`.as('blockId');

export async function requireNotBlocked(tx: Transaction, orderId: string): Promise<void> {
  const blocks = await tx.run(sql`select where app.block_on(${orderId}) is not null`);
  if (blocks.length > 0) throw new ApiError('customer_blocked');
}
