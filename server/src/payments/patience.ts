import { ApiError } from '@butcher/core/contract/errors';
import pTimeout from 'p-timeout';
import type { Context } from '../platform/http/handlers.ts';
import type { RateLimit } from '../platform/http/rate-limits.ts';
import type { Services } from '../platform/services.ts';
import { MINUTE, SECOND } from '../platform/time/durations.ts';
import { LONGEST_CALL } from '../ports/payment-gateway.ts';

/** Two calls in a row still fit in the 15 seconds that the app waits. */
const IN_A_REQUEST = 6 * SECOND;

const TOO_SLOW = new Error('The gateway did not answer in time');

/** For what only reads the provider, whose own limit every shop shares. */
export const PROVIDER_READS: RateLimit = { name: 'reads of the card provider', uses: 60, perMs: 5 * MINUTE };

/** Nobody waits for a job, so a gateway that is too slow for requests still gets its work done. */
export const patienceOf = (services: Services | Context): number =>
  'caller' in services ? IN_A_REQUEST : LONGEST_CALL;

export const withDeadline = <Answer>(call: Promise<Answer>, milliseconds = LONGEST_CALL): Promise<Answer> =>
  pTimeout(call, { milliseconds, message: TOO_SLOW });

/** For a request that moves no money, and asks the gateway for nothing else. */
export const orUnavailable = <Answer>({ log }: Services, call: Promise<Answer>): Promise<Answer> =>
  withDeadline(call, 2 * IN_A_REQUEST).catch((err: unknown) => {
    log.warn({ err }, 'the gateway gave no answer');
    throw new ApiError('gateway_unavailable');
  });
