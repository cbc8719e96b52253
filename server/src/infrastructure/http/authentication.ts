import type { FastifyRequest } from 'fastify';
import type { AccessTokens } from './access-tokens.js';
import { ApiError } from './api-error.js';
import type { App } from './app.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty outside the authenticated scope. */
    userId: string;
    sessionId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Requires the access token of an active session on every route that `scope` registers from now on. */
export function requireAuthentication(
  scope: App,
  accessTokens: AccessTokens,
  isSessionActive: (sessionId: string) => Promise<boolean>,
): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const caller = await accessTokens.verify(getBearerToken(request));
    if (!caller || !(await isSessionActive(caller.sessionId))) {
      throw new ApiError(401, 'unauthenticated', 'access token is missing, invalid, expired or revoked');
    }
    request.userId = caller.userId;
    request.sessionId = caller.sessionId;
  });
}
