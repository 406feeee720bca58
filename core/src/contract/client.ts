import {
  fillInParts,
  joinParts,
  KNOWN_PARTS_HEADER,
  nameParts,
  PARTS_TYPE,
  type KnownParts,
} from './answer-parts.ts';
import { ApiError, ERROR_STATUS, type ErrorBody } from './errors.ts';
import type { InputOf, OperationName, OutputOf } from './operations.ts';
import { APP_VERSION, VERSION_HEADER } from './version.ts';

const TIMEOUT_MS = 15_000;
/** A photo on a poor line needs time to leave, on top of the wait for its answer. */
const SLOWEST_BYTES_PER_MS = 25;

interface CallOptions {
  signal?: AbortSignal;
  /** Give the same one each time that a read is repeated, and a large answer costs only what changed. */
  known?: KnownParts;
}

export type Call = <Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  options?: CallOptions,
) => Promise<OutputOf<Name>>;

function failureOf(status: number, body: Partial<ErrorBody> | null): ApiError {
  // A proxy or a captive portal may answer in our server's place.
  if (typeof body?.error?.code !== 'string') return new ApiError('unreachable');
  const { code, ...details } = body.error;
  if (code in ERROR_STATUS) return new ApiError(code, details);
  return new ApiError(status < 500 ? 'refused' : 'server_error');
}

/** The typed client. It fails only with an `ApiError`. Without a token, the browser's cookie speaks. */
export function createClient(serverUrl: string, getToken: () => string | null): Call {
  return async <Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
    { signal, known }: CallOptions = {},
  ) => {
    const token = getToken();
    const body = JSON.stringify(input);
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS + body.length / SLOWEST_BYTES_PER_MS);
    if (signal?.aborted) deadline.abort();
    signal?.addEventListener('abort', () => deadline.abort());
    const named = known?.lines ?? [];
    try {
      const response = await fetch(`${serverUrl}/api/${name}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          [VERSION_HEADER]: APP_VERSION,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(known && { [KNOWN_PARTS_HEADER]: nameParts(named) }),
        },
        body,
        credentials: 'include',
        signal: deadline.signal,
      });
      if (known && response.headers.get('content-type')?.startsWith(PARTS_TYPE)) {
        const lines = fillInParts(await response.text(), named);
        const whole = joinParts(lines) as OutputOf<Name>;
        known.lines = lines;
        return whole;
      }
      const answer = await response.json();
      if (!response.ok) throw failureOf(response.status, answer as Partial<ErrorBody> | null);
      return answer as OutputOf<Name>;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  };
}
