import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../db/database.ts';
import type { Dependencies } from '../services.ts';

const ALGORITHM = 'HS256';

/** Only a session's row says when it ends. Tokens kept since release 1.0.0 name a date, which this overrides. */
const LONG_AGO = new Date(0);

export const signToken = (secret: string, caller: Caller): Promise<string> =>
  new SignJWT({ sid: caller.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(caller.profileId)
    .sign(Buffer.from(secret));

export type VerifyToken = (token: string) => Promise<Caller | null>;

export function createTokenVerifier({ settings }: Dependencies): VerifyToken {
  // Only the signature's verdict is remembered. The session itself is looked up on every request.
  const verified = new LRUCache<string, Caller>({ max: 10_000 });
  return async (token) => {
    const known = verified.get(token);
    if (known) return known;
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, Buffer.from(settings.secret), {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'sid'],
        currentDate: LONG_AGO,
      });
      const caller = { profileId: payload.sub, sessionId: payload.sid };
      verified.set(token, caller);
      return caller;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
