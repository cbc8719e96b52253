import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { z } from 'zod';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';

const CLOCK_TOLERANCE_SECONDS = 30;

export interface Identity {
  provider: 'apple' | 'google';
  subject: string;
  /** In lower case. */
  email: string | undefined;
  /** True when the provider hosts the mailbox. Otherwise the address may have changed hands since it was verified. */
  isAuthoritativeForEmail: boolean;
}

interface VerifierOptions {
  keySetUrl: string;
  issuer: string[];
  audience: string[];
}

type VerifyToken = <Claims>(token: string, claimsSchema: z.ZodType<Claims>) => Promise<Claims>;

export class InvalidIdentityTokenError extends ApiError {
  constructor(reason: string) {
    super(401, 'invalid_identity_token', `identity token is invalid: ${reason}`);
  }
}

/** Tells an outage of the provider, which answers 503, from a token that names an unknown key. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError(503, 'identity_provider_unavailable', `key set ${keySetUrl} is unavailable: ${String(error)}`);
    });
}

/** The returned function checks signature, issuer, audience and expiry, then parses the claims. */
export function createTokenVerifier({ keySetUrl, issuer, audience }: VerifierOptions, clock: Clock): VerifyToken {
  const getKey = createKeyResolver(keySetUrl);

  async function verifyPayload(token: string): Promise<JWTPayload> {
    const options = { issuer, audience, algorithms: ['RS256'], clockTolerance: CLOCK_TOLERANCE_SECONDS };
    try {
      return (await jwtVerify(token, getKey, { ...options, currentDate: clock.now() })).payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? new InvalidIdentityTokenError(error.message) : error;
    }
  }

  return async (token, claimsSchema) => {
    const claims = claimsSchema.safeParse(await verifyPayload(token));
    if (claims.success) return claims.data;
    throw new InvalidIdentityTokenError(`malformed claims [${claims.error.issues.map(({ path }) => path).join(', ')}]`);
  };
}
