import type { Call } from '@butcher/core/contract/client';
import { ApiError, type ErrorBody } from '@butcher/core/contract/errors';
import type { World } from './world.ts';

/** Calls that the server takes for this address's. They are handed to it directly, and no packet leaves. */
export const callFrom = (world: World, remoteAddress: string, token?: string) =>
  (async (name, payload) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const answer = await world.server.http.inject({
      method: 'POST',
      url: `/api/${name}`,
      payload,
      headers,
      remoteAddress,
    });
    if (answer.statusCode === 200) return answer.json();
    const { code, ...details } = answer.json<ErrorBody>().error;
    throw new ApiError(code, details);
  }) as Call;

/** The code that a call fails with, and the whole minutes that it says to wait. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    ({ code, details }: ApiError) => [code, Math.round((details.retryAfterSeconds ?? NaN) / 60)],
  );

/** How many of these calls, all sent at once, end with each code. */
export async function tally(count: number, call: (index: number) => Promise<unknown>) {
  const codes: Record<string, number> = {};
  for (const outcome of await Promise.allSettled(Array.from({ length: count }, (_, index) => call(index)))) {
    const code = outcome.status === 'fulfilled' ? 'ok' : (outcome.reason as ApiError).code;
    codes[code] = (codes[code] ?? 0) + 1;
  }
  return codes;
}
