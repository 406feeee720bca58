import { sql, type RawBuilder } from 'kysely';

/**
 * The new `due_at` of a row that is being claimed: half its age from now, between 15 seconds and an hour.
 * It is both the lease and the back-off, so a failed try has nothing to write.
 */
export const nextTry = (now: Date): RawBuilder<Date> =>
  sql`${now}::timestamptz + least(greatest((${now}::timestamptz - created_at) / 2, '15 seconds'), '1 hour')`;
