import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../time.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const AUDIENCE = 'prijato-api';
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(caller: Caller): Promise<string>;
  /** Resolves to null for a malformed, forged or expired token. */
  verify(accessToken: string): Promise<Caller | null>;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const key = subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // A token is sent with many requests, and its signature needs checking only once.
  const claimsByToken = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT });

  async function verifyClaims(accessToken: string): Promise<Claims | null> {
    try {
      const options = { algorithms: ['HS256'], audience: AUDIENCE, currentDate: clock.now() };
      const { payload } = await jwtVerify<Claims>(accessToken, await key, options);
      claimsByToken.set(accessToken, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    async sign({ userId, sessionId }) {
      return new SignJWT({ sub: userId, sid: sessionId, aud: AUDIENCE })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS)
        .sign(await key);
    },
    async verify(accessToken) {
      const claims = claimsByToken.get(accessToken) ?? (await verifyClaims(accessToken));
      if (!claims || claims.exp * 1000 <= clock.now().getTime()) return null;
      return { userId: claims.sub, sessionId: claims.sid };
    },
  };
}
