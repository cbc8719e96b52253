import { fromUnixTime } from 'date-fns';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { APPLE_ISSUER, createAppleTokenClient, type AppleTokenClient } from './apple-token-client.js';
import { isHostedByProvider } from './email-domains.js';
import { identityClaimsSchema } from './identity-claims.js';
import { createTokenVerifier, InvalidIdentityTokenError, type Identity } from './token-verifier.js';

const claimsSchema = identityClaimsSchema.extend({ aud: z.string(), nonce: z.string() });

const eventSchema = z.object({ type: z.string(), sub: z.string() });

/** `events` is one event, as an object or as JSON text. */
const notificationClaimsSchema = z.object({
  iat: z.number(),
  events: z.preprocess((events) => (typeof events === 'string' ? JSON.parse(events) : events), eventSchema),
});

interface AppleNotification {
  type: string;
  subject: string;
  issuedAt: Date;
}

export interface AppleIdentityProvider extends AppleTokenClient {
  verifyIdentityToken(identityToken: string, nonce: string): Promise<Identity & { clientId: string }>;
  verifyNotification(payload: string): Promise<AppleNotification>;
}

export function createAppleIdentityProvider(config: Config, clock: Clock): AppleIdentityProvider {
  const audience = [config.APP_ID, config.APPLE_SERVICES_ID];
  const keySetUrl = `${config.APPLE_URL}/auth/keys`;
  const verifyToken = createTokenVerifier({ keySetUrl, issuer: [APPLE_ISSUER], audience }, clock);
  return {
    ...createAppleTokenClient(config, clock),
    async verifyIdentityToken(identityToken, nonce) {
      const claims = await verifyToken(identityToken, claimsSchema);
      if (claims.nonce !== nonce) throw new InvalidIdentityTokenError('nonce claim does not equal nonce');

      const { sub, aud, email, email_verified } = claims;
      const isAuthoritativeForEmail = email_verified && isHostedByProvider(email ?? '', 'apple');
      return { provider: 'apple', subject: sub, email, isAuthoritativeForEmail, clientId: aud };
    },
    async verifyNotification(payload) {
      const { iat, events } = await verifyToken(payload, notificationClaimsSchema);
      return { type: events.type, subject: events.sub, issuedAt: fromUnixTime(iat) };
    },
  };
}
