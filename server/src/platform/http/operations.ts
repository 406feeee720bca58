import { KNOWN_PARTS_HEADER, PARTS_TYPE } from '@butcher/core/contract/answer-parts';
import { ApiError } from '@butcher/core/contract/errors';
import type { Operation } from '@butcher/core/contract/operation';
import { operations, type OperationName, type Operations } from '@butcher/core/contract/operations';
import { problemsOf } from '@butcher/core/contract/problems';
import { VERSION_HEADER } from '@butcher/core/contract/version';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Caller } from '../db/database.ts';
import type { Services } from '../services.ts';
import { encodeParts, SMALLEST_IN_PARTS } from './answer-parts.ts';
import { encodeAnswer } from './encode-answer.ts';
import type { Handlers, PublicContext } from './handlers.ts';

type AnyHandler = (input: unknown, context: PublicContext) => Promise<object>;

const byVersion = new Intl.Collator('en', { numeric: true });

export function parseInput<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const parsed = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!parsed.success)
    throw new ApiError('invalid_input', { fields: problemsOf(parsed.issues.slice(0, 100)) });
  return parsed.output;
}

/** Also runs before the body is read, so that a visitor cannot make the server take in a large one. */
async function requireToken(request: FastifyRequest): Promise<Caller> {
  const caller = await request.identify();
  if (!caller) throw new ApiError('signed_out');
  return caller;
}

/** A caller that names no version is not the app. */
function requireRecentApp({ headers }: FastifyRequest, oldestServed: string): void {
  const version = String(headers[VERSION_HEADER] ?? oldestServed);
  if (byVersion.compare(version, oldestServed) < 0) throw new ApiError('update_required');
}

function bodyOf(answer: object, reply: FastifyReply): Buffer | string {
  const json = encodeAnswer(answer);
  const knownParts = reply.request.headers[KNOWN_PARTS_HEADER];
  const isInParts = typeof knownParts === 'string' && json.length >= SMALLEST_IN_PARTS;
  reply.type(`${isInParts ? PARTS_TYPE : 'application/json'}; charset=utf-8`);
  return isInParts ? encodeParts(json, knownParts) : json;
}

function addRoutes(http: FastifyInstance, services: Services, handlers: Handlers<Operations>): void {
  for (const [name, operation] of Object.entries<Operation>(operations)) {
    const handler = handlers[name as OperationName] as AnyHandler;
    const isPublic = operation.access === 'public';
    const awaitTurn = (_: FastifyRequest, reply: FastifyReply): Promise<void> =>
      reply.awaitTurn({ hasLargeBody: operation.bodyBytes !== undefined });

    http.post(
      `/api/${name}`,
      { bodyLimit: operation.bodyBytes, onRequest: isPublic ? [awaitTurn] : [requireToken, awaitTurn] },
      async (request, reply) => {
        requireRecentApp(request, services.settings.minAppVersion);
        const caller = await (isPublic ? request.identify() : requireToken(request));
        const input = parseInput(operation.input, request.body);
        const context = { ...services, log: request.log, caller, callerAddress: request.ip, reply };
        const answer = await handler(input, context).catch((error: unknown) => {
          const isNowVisitor = isPublic && error instanceof ApiError && error.code === 'signed_out';
          if (!isNowVisitor) throw error;
          return handler(input, { ...context, caller: null });
        });
        return bodyOf(answer, reply);
      },
    );
  }
}

export function serveOperations(
  http: FastifyInstance,
  services: Services,
  handlers: Handlers<Operations>,
): void {
  http.register(async (api) => {
    await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    addRoutes(api, services, handlers);
  });
}
