import { sql, type RawBuilder } from 'kysely';
import type { DB } from '../db/schema.generated.ts';

/** For the `where` of an update: those of `table`'s rows that no other server is claiming at this moment. */
export const unclaimed = (table: keyof DB, which: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`id = any (array(select id from ${sql.table(table)} where ${which} for no key update skip locked))`;

export const longestDue = (table: keyof DB, now: Date, batch: number): RawBuilder<boolean> =>
  unclaimed(table, sql`due_at <= ${now} order by due_at limit ${sql.lit(batch)}`);

/**
 * The new `due_at` of a row that is being claimed: half its age from now, between 15 seconds and an hour.
 * It is both the lease and the back-off, so a failed try has nothing to write.
 */
export const nextTry = (now: Date): RawBuilder<Date> =>
  sql`${now}::timestamptz + least(greatest((${now}::timestamptz - created_at) / 2, '15 seconds'), '1 hour')`;
