import { hash } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { ApiError, type ErrorDetails } from '@butcher/core/contract/errors';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Transaction } from '../db/database.ts';
import { firstOrRefuse } from '../db/rows.ts';
import { query } from '../db/statements.ts';
import type { Services } from '../services.ts';
import { after, SECOND } from '../time/durations.ts';

export interface RateLimit {
  name: string;
  uses: number;
  perMs: number;
}

/** One IPv6 household has every address of its /64, so that is what counts as one caller, unless told otherwise. */
export function networkOf(address: string, prefixBits: 48 | 64 = 64): string {
  if (isIPv4(address) || !ipaddr.isValid(address)) return address;
  const ip = ipaddr.process(address);
  return 'parts' in ip ? ip.parts.slice(0, prefixBits / 16).join(':') : ip.toString();
}

export const waitUntil = (end: Date, now: Date): ErrorDetails => ({
  retryAfterSeconds: Math.max(1, Math.ceil((end.getTime() - now.getTime()) / SECOND)),
});

export const rateLimitKey = (limit: RateLimit, subject: string): string =>
  `${limit.name} ${hash('sha256', subject)}`;

/** Adds to `subject`'s uses, in the database so that the limit holds across servers. */
export function countUses(
  asDatabaseOwner: Transaction,
  limit: RateLimit,
  subject: string,
  now: Date,
  uses = 1,
): Promise<{ uses: number; expiresAt: Date }> {
  const isRunning = sql`rate_limits.expires_at > ${now} and rate_limits.uses > 0`;
  return asDatabaseOwner
    .run(
      query
        .insertInto('private.rateLimits')
        .values({ key: rateLimitKey(limit, subject), uses, expiresAt: after(now, limit.perMs) })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            uses: sql`excluded.uses + case when ${isRunning} then rate_limits.uses else 0 end`,
            expiresAt: sql`case when ${isRunning} then rate_limits.expires_at else excluded.expires_at end`,
          }),
        )
        .returning(['uses', 'expiresAt']),
    )
    .then(firstOrRefuse);
}

/** Counts one use by `subject`, and refuses it if that is one too many. */
export async function spend({ db, clock }: Services, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.now();
  const { uses, expiresAt } = await countUses(db.asDatabaseOwner(), limit, subject, now);
  if (uses > limit.uses) throw new ApiError('rate_limited', waitUntil(expiresAt, now));
}
