import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../time.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const AUDIENCE = 'prijato-api';

export interface Caller {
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
  return {
    async sign({ userId, sessionId }) {
      return new SignJWT({ sub: userId, sid: sessionId, aud: AUDIENCE })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS)
        .sign(await key);
    },
    async verify(accessToken) {
      try {
        const options = { algorithms: ['HS256'], audience: AUDIENCE, currentDate: clock.now() };
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(accessToken, await key, options);
        return { userId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
