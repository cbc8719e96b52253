import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { isHostedByProvider } from './email-domains.js';
import { identityClaimsSchema } from './identity-claims.js';
import { createTokenVerifier, type Identity } from './token-verifier.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** `hd` is present for a Google Workspace account, whose domain Google hosts. */
const claimsSchema = identityClaimsSchema.extend({ hd: z.string().optional() });

export interface GoogleIdentityProvider {
  verifyIdentityToken(identityToken: string): Promise<Identity>;
}

export function createGoogleIdentityProvider(config: Config, clock: Clock): GoogleIdentityProvider {
  const options = { keySetUrl: config.GOOGLE_KEY_SET_URL, issuer: ISSUERS, audience: config.GOOGLE_CLIENT_IDS };
  const verifyToken = createTokenVerifier(options, clock);
  return {
    async verifyIdentityToken(identityToken) {
      const { sub, email, email_verified, hd } = await verifyToken(identityToken, claimsSchema);
      const isHosted = Boolean(hd) || isHostedByProvider(email ?? '', 'google');
      return { provider: 'google', subject: sub, email, isAuthoritativeForEmail: email_verified && isHosted };
    },
  };
}
