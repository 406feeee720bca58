import { HOUR } from '../time/durations.ts';
import type { Handler } from './handlers.ts';
import { networkOf, spend, type RateLimit } from './rate-limits.ts';

const REPORTS: RateLimit = { name: 'crash reports', uses: 30, perMs: HOUR };

/** The line names neither the caller nor their address. */
export const reportCrash: Handler<'report_crash'> = async (crash, context) => {
  await spend(context, REPORTS, networkOf(context.callerAddress));
  context.log.warn({ crash }, 'the app crashed');
  return {};
};
