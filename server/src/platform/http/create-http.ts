import { randomUUID } from 'node:crypto';
import { LIMITS } from '@butcher/core/rules/limits';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Dependencies } from '../services.ts';
import { MINUTE } from '../time/durations.ts';
import { readCredentials } from './credentials.ts';
import { answerError, loggableError } from './errors.ts';

export async function createHttp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { settings, gateway } = dependencies;
  const http = Fastify({
    logger: { level: settings.logLevel, serializers: { err: loggableError } },
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: MINUTE,
    trustProxy: settings.trustedProxies,
  });
  http.setErrorHandler(answerError);

  await readCredentials(http, dependencies);
  await http.register(cors, { origin: settings.webOrigins, credentials: true, maxAge: 7200 });
  // Fastify's own plugin for helmet works the headers out again on every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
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
  http.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  return http;
}
