import type { Clock } from '../../infrastructure/time.js';

export interface IssuedToken {
  token: string;
  lifetimeMs: number;
}

interface TokenCache {
  /** Concurrent callers share one call of `issueToken`. */
  getToken(): Promise<string>;
  /** Discards `token` after the platform has refused it, unless a newer one has replaced it. */
  invalidateToken(token: string): void;
}

export function createTokenCache(clock: Clock, issueToken: () => Promise<IssuedToken>): TokenCache {
  let cached: { token: string; expiresAtMs: number } | undefined;
  let pendingToken: Promise<string> | undefined;

  async function renewToken(): Promise<string> {
    const { token, lifetimeMs } = await issueToken();
    cached = { token, expiresAtMs: clock.now().getTime() + lifetimeMs };
    return token;
  }

  return {
    async getToken() {
      if (cached && cached.expiresAtMs > clock.now().getTime()) return cached.token;
      pendingToken ??= renewToken().finally(() => (pendingToken = undefined));
      return pendingToken;
    },
    invalidateToken(token) {
      if (cached?.token === token) cached = undefined;
    },
  };
}
