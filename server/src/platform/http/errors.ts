import { ApiError, ERROR_STATUS, type ErrorBody } from '@butcher/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { clearSessionCookie } from './credentials.ts';

function apiErrorOf(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500 } = error;
  if (error instanceof ApiError) return error;
  if (statusCode === 413) return new ApiError('too_large', { limit: request.routeOptions.bodyLimit });
  if (statusCode < 500) return new ApiError('invalid_input');
  const callerHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed;
  if (!callerHungUp) request.log.error({ err: error }, 'request failed');
  return new ApiError('server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): ErrorBody {
  const { code, details } = apiErrorOf(error, request);
  if (code === 'signed_out') clearSessionCookie(reply);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  // An answer that broke off has left its own type behind.
  reply.status(ERROR_STATUS[code]).type('application/json');
  return { error: { code, ...details } };
}

/** For an address that cannot be decoded. A link cut within an escape leads a browser to what comes before it. */
export function answerBadAddress(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
  if (isPage) void reply.redirect(/^(\/[\w-]+)+/.exec(request.url)?.[0] ?? '/');
  else void reply.send(answerError(error, request, reply));
}

/** What a provider's support asks for. */
type ProviderDetails = Partial<Record<'param' | 'requestId', string>>;

/** Errors from PostgreSQL and from providers carry rows and request bodies, which must stay out of the logs. */
export const loggableError = (
  error: FastifyError & ProviderDetails,
): ProviderDetails & { type: string; code: string; message: string; stack: string } => ({
  type: error.name,
  code: error.code,
  param: error.param,
  requestId: error.requestId,
  message: error.message,
  stack: error.stack ?? '',
});
