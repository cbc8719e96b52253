import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { AccessPointError } from './access-point.js';
import { parseResponse, type HttpRequest, type SendRequest } from './http-client.js';
import type { RequestLimiter } from './request-limiter.js';

const TOKEN_LIFETIME_SHARE = 0.8;
const REFUSED_CREDENTIALS_STATUS_CODES = [401, 403, 423];
const REFUSED_CREDENTIALS_PAUSE_MS = 60_000;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number().positive() });

interface Token {
  value: string;
  renewAtMs: number;
}

/** Sends `request` with the client's access token, on behalf of the participant `peppolId`. */
export type SendAsParticipant = (peppolId: string, request: HttpRequest) => Promise<Uint8Array>;

function hasStatusCode(error: unknown, statusCodes: number[]): boolean {
  return error instanceof AccessPointError && statusCodes.includes(error.statusCode ?? 0);
}

export function createSapiSession(
  config: Config,
  clock: Clock,
  limiter: RequestLimiter,
  send: SendRequest,
): SendAsParticipant {
  let cachedToken: Token | undefined;
  let pendingToken: Promise<Token> | undefined;

  async function requestToken(): Promise<Token> {
    const requestedAtMs = clock.now().getTime();
    const body = {
      grant_type: 'client_credentials',
      client_id: config.ACCESS_POINT_CLIENT_ID,
      client_secret: config.ACCESS_POINT_CLIENT_SECRET,
    };
    try {
      const response = await send({ method: 'POST', baseUrl: config.ACCESS_POINT_SAPI_URL, path: '/auth/token', body });
      const { access_token: value, expires_in: lifetimeSeconds } = parseResponse(tokenResponseSchema, response);
      cachedToken = { value, renewAtMs: requestedAtMs + lifetimeSeconds * 1000 * TOKEN_LIFETIME_SHARE };
      return cachedToken;
    } catch (error) {
      if (!hasStatusCode(error, REFUSED_CREDENTIALS_STATUS_CODES)) throw error;
      // Providers lock a client after repeated failed attempts.
      await limiter.pause(REFUSED_CREDENTIALS_PAUSE_MS);
      const message = 'access point refused ACCESS_POINT_CLIENT_ID and ACCESS_POINT_CLIENT_SECRET';
      throw new AccessPointError(message, undefined, { cause: error });
    }
  }

  /** Concurrent callers share one token request. */
  async function getToken(rejectedToken?: Token): Promise<Token> {
    if (cachedToken === rejectedToken) cachedToken = undefined;
    if (cachedToken && clock.now().getTime() < cachedToken.renewAtMs) return cachedToken;
    pendingToken ??= requestToken().finally(() => (pendingToken = undefined));
    return pendingToken;
  }

  return async (peppolId, request) => {
    const sendWithToken = ({ value }: Token): Promise<Uint8Array> =>
      send({ ...request, headers: { authorization: `Bearer ${value}`, 'x-peppol-participant-id': peppolId } });

    const token = await getToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!hasStatusCode(error, [401])) throw error;
      return sendWithToken(await getToken(token));
    }
  };
}
