import { query } from '../db/statements.ts';
import { MINUTE } from '../time/durations.ts';
import type { Job } from './runner.ts';

const EXPIRING_TABLES = [
  'private.sessions',
  'private.signInCodes',
  'private.passkeyChallenges',
  'private.rateLimits',
  'paymentSessions',
  'shopInvitations',
] as const;

export const deleteExpiredRows: Job = {
  name: 'delete expired rows',
  everyMs: 10 * MINUTE,
  async run({ db, clock }) {
    for (const table of EXPIRING_TABLES) {
      await db.asOwner().run(query.deleteFrom(table).where('expiresAt', '<=', clock.now()));
    }
    return false;
  },
};
