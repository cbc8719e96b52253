import { createPublicKey, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { APPLE_ISSUER } from '../src/adapters/identity/apple-token-client.js';
import type { Clock } from '../src/infrastructure/time.js';
import { ACCOUNT_ENVIRONMENT } from './account-environment.js';

const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_SERVICES_ID } = ACCOUNT_ENVIRONMENT;

interface AppleGrant {
  clientId: string;
  subject: string;
  identityToken: string;
}

interface MockAppleTokenService {
  issueAuthorizationCode(grant: AppleGrant): string;
  /** The subjects whose refresh token was revoked, oldest first. */
  revokedSubjects: string[];
}

type FormRoute = { Body: Record<string, string | undefined> };

async function isValidClient(
  { client_id = '', client_secret = '' }: FormRoute['Body'],
  clock: Clock,
): Promise<boolean> {
  const options = { issuer: APPLE_TEAM_ID, audience: APPLE_ISSUER, subject: client_id, requiredClaims: ['iat', 'exp'] };
  return jwtVerify(client_secret, createPublicKey(APPLE_PRIVATE_KEY), { ...options, currentDate: clock.now() }).then(
    ({ protectedHeader }) => protectedHeader.kid === APPLE_KEY_ID,
    () => false,
  );
}

/** Serves Apple's /auth/token and /auth/revoke on `app`. */
export function registerAppleTokenService(app: FastifyInstance, clock: Clock): MockAppleTokenService {
  const grantsByCode = new Map<string, AppleGrant>();
  const grantsByRefreshToken = new Map<string, AppleGrant>();
  const revokedSubjects: string[] = [];
  app.register(formbody);

  app.post<FormRoute>('/auth/token', async ({ body }, reply) => {
    if (!(await isValidClient(body, clock))) return reply.status(400).send({ error: 'invalid_client' });
    if (body.grant_type !== 'authorization_code') return reply.status(400).send({ error: 'unsupported_grant_type' });

    const { code = '' } = body;
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    const lacksRedirectUri = body.client_id === APPLE_SERVICES_ID && !body.redirect_uri;
    if (!grant || grant.clientId !== body.client_id || lacksRedirectUri) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    const refreshToken = `apple-refresh-${randomUUID()}`;
    grantsByRefreshToken.set(refreshToken, grant);
    const accessToken = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    return { ...accessToken, refresh_token: refreshToken, id_token: grant.identityToken };
  });

  app.post<FormRoute>('/auth/revoke', async ({ body }, reply) => {
    if (!(await isValidClient(body, clock))) return reply.status(400).send({ error: 'invalid_client' });

    // Apple answers 200 for an unknown token too.
    const grant = grantsByRefreshToken.get(body.token ?? '');
    if (grant && grant.clientId === body.client_id) revokedSubjects.push(grant.subject);
    return reply.send();
  });

  return {
    revokedSubjects,
    issueAuthorizationCode(grant) {
      const code = randomUUID();
      grantsByCode.set(code, grant);
      return code;
    },
  };
}
