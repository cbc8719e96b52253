import { addMinutes } from 'date-fns';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** `clientId` is APP_ID for the native flow and APPLE_SERVICES_ID for the web flow. */
export interface AppleTokenClient {
  exchangeAuthorizationCode(clientId: string, code: string): Promise<{ subject?: string; refreshToken: string }>;
  revokeRefreshToken(clientId: string, refreshToken: string): Promise<void>;
}

export function createAppleTokenClient(config: Config, clock: Clock): AppleTokenClient {
  function signClientSecret(clientId: string): Promise<string> {
    return new SignJWT({ iss: config.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuedAt(clock.now())
      .setExpirationTime(addMinutes(clock.now(), CLIENT_SECRET_LIFETIME_MINUTES))
      .sign(config.APPLE_PRIVATE_KEY);
  }

  async function postForm(path: string, clientId: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(`${config.APPLE_URL}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: await signClientSecret(clientId), ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple ${path} answered ${response.status}: ${await response.text()}`);
    return response;
  }

  return {
    async exchangeAuthorizationCode(clientId, code) {
      const fields: Record<string, string> = { grant_type: 'authorization_code', code };
      if (clientId === config.APPLE_SERVICES_ID) {
        fields.redirect_uri = config.PUBLIC_URL.replace(/\/$/, '') + APPLE_CALLBACK_PATH;
      }
      const response = await postForm('/auth/token', clientId, fields);
      const { refresh_token, id_token } = tokenResponseSchema.parse(await response.json());
      return { subject: decodeJwt(id_token).sub, refreshToken: refresh_token };
    },
    async revokeRefreshToken(clientId, refreshToken) {
      await postForm('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
