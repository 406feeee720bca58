import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../db/database.ts';
import type { Dependencies } from '../services.ts';

const ALGORITHM = 'HS256';

export const signToken = (secret: string, caller: Caller): Promise<string> =>
  new SignJWT({ sid: caller.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(caller.profileId)
    .setExpirationTime(caller.expiresAt)
    .sign(Buffer.from(secret));

export type VerifyToken = (token: string) => Promise<Caller | null>;

export function createTokenVerifier({ settings, clock }: Dependencies): VerifyToken {
  // Only the signature's verdict is remembered. The session itself is looked up on every request.
  const verified = new LRUCache<string, Caller>({ max: 10_000 });
  return async (token) => {
    const known = verified.get(token);
    if (known) return known.expiresAt > clock.now() ? known : null;
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
        token,
        Buffer.from(settings.secret),
        { algorithms: [ALGORITHM], requiredClaims: ['sub', 'sid', 'exp'], currentDate: clock.now() },
      );
      const caller = {
        profileId: payload.sub,
        sessionId: payload.sid,
        expiresAt: new Date(payload.exp * 1000),
      };
      verified.set(token, caller);
      return caller;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
