import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { getBearerToken } from '../../infrastructure/http/authentication.js';
import { getRequestLanguage } from '../../infrastructure/http/language.js';
import { noContentSchema } from '../../infrastructure/http/schemas.js';
import { codeSentSchema, emailCodeAttemptSchema, emailCodeRequestSchema } from '../users/schemas.js';
import { refreshSession, revokeSessionByAccessToken, revokeSessionByRefreshToken } from '../users/session-tokens.js';
import { signInWithApple } from './apple-sign-in.js';
import { sendSignInCode, signInWithVerifiedEmail, verifySignInCode, type SignInClient } from './email-sign-in.js';
import { signInWithGoogle } from './google-sign-in.js';
import { createNonce } from './nonces.js';
import {
  appleSignInSchema,
  googleSignInSchema,
  refreshTokenBodySchema,
  signOutBodySchema,
  tokenPairSchema,
} from './schemas.js';

function getSignInClient(request: FastifyRequest): SignInClient {
  return { language: getRequestLanguage(request), clientAddress: request.ip };
}

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const { db, clock } = dependencies;
  const response = { 200: tokenPairSchema };

  app.post(
    '/auth/email/start',
    { schema: { body: emailCodeRequestSchema, response: { 200: codeSentSchema } } },
    (request) => sendSignInCode(dependencies, request.body.email, getSignInClient(request)),
  );

  app.post('/auth/email/verify', { schema: { body: emailCodeAttemptSchema, response } }, async (request) => {
    const { email, code } = request.body;
    await verifySignInCode(dependencies, email, code);
    return signInWithVerifiedEmail(dependencies, email, getRequestLanguage(request));
  });

  app.post('/auth/nonce', { schema: { response: { 200: z.object({ nonce: z.string() }) } } }, async () => ({
    nonce: await createNonce(db, clock),
  }));

  app.post('/auth/apple', { schema: { body: appleSignInSchema, response } }, (request) =>
    signInWithApple(dependencies, { ...request.body, ...getSignInClient(request) }),
  );

  app.post('/auth/google', { schema: { body: googleSignInSchema, response } }, (request) =>
    signInWithGoogle(dependencies, { ...request.body, ...getSignInClient(request) }),
  );

  app.post('/auth/refresh', { schema: { body: refreshTokenBodySchema, response } }, ({ body }) =>
    refreshSession(dependencies, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { schema: { body: signOutBodySchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      const refreshToken = request.body?.refreshToken;
      if (refreshToken === undefined) await revokeSessionByAccessToken(dependencies, getBearerToken(request));
      else await revokeSessionByRefreshToken(db, refreshToken);
      return reply.status(204).send();
    },
  );
}
