import { createHash, randomUUID } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER } from '../src/adapters/identity/apple-token-client.js';
import { systemClock, type Clock } from '../src/infrastructure/time.js';
import { ACCOUNT_ENVIRONMENT } from './account-environment.js';
import { registerAppleTokenService } from './mock-apple-token-service.js';

const PROVIDER_CLAIMS = {
  apple: { iss: APPLE_ISSUER, aud: ACCOUNT_ENVIRONMENT.APP_ID, email_verified: 'true' },
  google: { iss: 'https://accounts.google.com', aud: ACCOUNT_ENVIRONMENT.GOOGLE_CLIENT_IDS, email_verified: true },
};

interface IdentityTokenRequest {
  provider: 'apple' | 'google';
  email: string;
  nonce?: string;
  /** Replace the defaults. The default `sub` follows from provider and email. */
  claims?: JWTPayload;
}

export interface MockIdentityProvider {
  /** The settings that point the server at this mock. */
  environment: { APPLE_URL: string; GOOGLE_KEY_SET_URL: string };
  revokedAppleSubjects: string[];
  issueIdentityToken(request: IdentityTokenRequest): Promise<{ identityToken: string; authorizationCode: string }>;
  /** Returns the `payload` of a server-to-server notification. */
  signAppleNotification(event: { type: string; sub: string }): Promise<string>;
  close(): Promise<void>;
}

/** Mocks Apple and Google on a free loopback port, with a new signing key. */
export async function startMockIdentityProvider(clock: Clock = systemClock): Promise<MockIdentityProvider> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keyHeader = { alg: 'RS256', kid: randomUUID() };
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...keyHeader, use: 'sig' }] };

  const app = Fastify();
  app.get('/auth/keys', () => keySet);
  app.get('/oauth2/v3/certs', () => keySet);
  const appleTokenService = registerAppleTokenService(app, clock);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  function signToken(claims: JWTPayload): Promise<string> {
    const times = { iat: getUnixTime(clock.now()), exp: getUnixTime(addMinutes(clock.now(), 10)) };
    return new SignJWT({ ...times, ...claims }).setProtectedHeader(keyHeader).sign(privateKey);
  }

  return {
    environment: { APPLE_URL: url, GOOGLE_KEY_SET_URL: `${url}/oauth2/v3/certs` },
    revokedAppleSubjects: appleTokenService.revokedSubjects,
    async issueIdentityToken({ provider, email, nonce, claims }) {
      const sub = createHash('sha256').update(`${provider}:${email}`).digest('hex');
      const payload = { ...PROVIDER_CLAIMS[provider], sub, email, nonce, ...claims };
      const identityToken = await signToken(payload);
      const grant = { clientId: String(payload.aud), subject: payload.sub, identityToken };
      return { identityToken, authorizationCode: appleTokenService.issueAuthorizationCode(grant) };
    },
    signAppleNotification(event) {
      const events = JSON.stringify({ ...event, event_time: clock.now().getTime() });
      return signToken({ iss: APPLE_ISSUER, aud: ACCOUNT_ENVIRONMENT.APP_ID, jti: randomUUID(), events });
    },
    close: () => app.close(),
  };
}
