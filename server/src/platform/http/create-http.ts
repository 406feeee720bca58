import { randomUUID } from 'node:crypto';
import { ApiError } from '@butcher/core/contract/errors';
import { LIMITS } from '@butcher/core/rules/limits';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Dependencies } from '../services.ts';
import { MINUTE } from '../time/durations.ts';
import { readCredentials } from './credentials.ts';
import { answerBadAddress, answerError, loggableError } from './errors.ts';
import { shareTurns } from './turns.ts';

/** Parsing costs by the value and not by the byte: 7 MB of brackets would take a second, and 300 MB. */
const MOST_IN_A_BODY = Object.entries({ '[': 30_000, '{': 100_000, ',': 300_000 });

function refuseIntricateBodies(http: FastifyInstance): void {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.bodyLength = text.length;
    const isTooIntricate = MOST_IN_A_BODY.some(
      ([mark, most]) => text.length > most && text.split(mark, most + 2).length > most + 1,
    );
    if (isTooIntricate) done(new ApiError('invalid_input'));
    else void parse(request, text, done);
  });
}

/** An operation's answer is no page, and a page's headers would outweigh most answers. */
const setOperationHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginResourcePolicy: { policy: 'same-site' },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export async function createHttp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { settings, gateway } = dependencies;
  const http = Fastify({
    logger: { level: settings.logLevel, serializers: { err: loggableError } },
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: MINUTE,
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerBadAddress,
  });
  http.setErrorHandler(answerError);
  refuseIntricateBodies(http);
  shareTurns(http);

  await readCredentials(http, dependencies);
  await http.register(cors, { origin: settings.webOrigins, credentials: true, maxAge: 7200 });
  // Fastify's own plugin for helmet works the headers out again on every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    // Google Pay's window must be able to answer the card page.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', new URL(settings.mapTiles.url).origin],
        frameSrc: [gateway.pageOrigin],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  http.addHook('onRequest', ({ method, url, raw }, reply, done) => {
    const setHeaders =
      method === 'POST' && url.startsWith('/api/') ? setOperationHeaders : setSecurityHeaders;
    setHeaders(raw, reply.raw, () => done());
  });
  return http;
}
