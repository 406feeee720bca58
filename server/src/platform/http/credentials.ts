import { ApiError } from '@butcher/core/contract/errors';
import { SOCKET_PROTOCOL } from '@butcher/core/contract/realtime';
import { SESSION_LIFETIME_MS } from '@butcher/core/contract/sign-in';
import cookie from '@fastify/cookie';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../db/database.ts';
import type { Dependencies } from '../services.ts';
import type { Settings } from '../settings.ts';
import { SECOND } from '../time/durations.ts';
import { createTokenVerifier } from './tokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who the request's token names, or null without a valid one. */
    identify: () => Promise<Caller | null>;
  }
}

const SESSION_COOKIE = 'session';
const OFFERED_TOKEN = new RegExp(`^${SOCKET_PROTOCOL}[, ]+(\\S+)$`, 'i');

function tokenOf({ headers, cookies, method }: FastifyRequest, settings: Settings): string | undefined {
  const offered = OFFERED_TOKEN.exec(headers.authorization ?? headers['sec-websocket-protocol'] ?? '')?.[1];
  if (offered) return offered;

  // A browser attaches its cookie whichever page asks, so anything but a plain read must come from ours.
  const stored = cookies[SESSION_COOKIE];
  const isPlainRead = method === 'GET' && !headers.upgrade;
  if (stored && !isPlainRead && !settings.webOrigins.includes(headers.origin ?? '')) {
    throw new ApiError('not_allowed');
  }
  return stored;
}

export async function readCredentials(http: FastifyInstance, dependencies: Dependencies): Promise<void> {
  const verify = createTokenVerifier(dependencies);
  await http.register(cookie);
  http.decorateRequest('identify', async function identify(this: FastifyRequest) {
    const token = tokenOf(this, dependencies.settings);
    return token ? verify(token) : null;
  });
}

export function setSessionCookie(reply: FastifyReply, settings: Settings, token: string): void {
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / SECOND,
  });
}

export function prolongSessionCookie(reply: FastifyReply, settings: Settings): void {
  const token = reply.request.cookies[SESSION_COOKIE];
  if (token) setSessionCookie(reply, settings, token);
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, { path: '/' });
}
