import { hash } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { firstOrRefuse } from '../db/rows.ts';
import { query } from '../db/statements.ts';
import type { Services } from '../services.ts';
import { after } from '../time/durations.ts';

export interface RateLimit {
  name: string;
  uses: number;
  perMs: number;
}

/** One IPv6 household has every address of its /64, so that is what counts as one caller. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const ip = ipaddr.process(address);
  return 'parts' in ip ? ip.parts.slice(0, 4).join(':') : ip.toString();
}

/** Counts one use by `subject`, in the database so that the limit holds across servers. */
export async function spend({ db, clock }: Services, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.now();
  const expiresAt = after(now, limit.perMs);
  const isRunning = sql`rate_limits.expires_at > ${now}`;
  const { uses } = await db
    .asOwner()
    .run(
      query
        .insertInto('private.rateLimits')
        .values({ key: `${limit.name} ${hash('sha256', subject)}`, uses: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            uses: sql`case when ${isRunning} then rate_limits.uses + 1 else 1 end`,
            expiresAt: sql`case when ${isRunning} then rate_limits.expires_at else excluded.expires_at end`,
          }),
        )
        .returning('uses'),
    )
    .then(firstOrRefuse);
  if (uses > limit.uses) throw new ApiError('rate_limited');
}
