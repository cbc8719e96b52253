import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { createHttp2Client } from './http2-client.js';
import { PUSH_REQUEST_TIMEOUT_MS, type PushMessage, type PushResult, type PushSender } from './push-sender.js';
import { createTokenCache } from './token-cache.js';

/** APNs refuses a provider token that is renewed within 20 minutes or is older than 60. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;
/** How long APNs keeps a push for a phone that is offline. */
const STORAGE_SECONDS = 7 * 24 * 3600;

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

/** expo-notifications reads the payload from the top-level `body`. */
function serializeMessage({ title, body, payload }: PushMessage): string {
  const aps = { alert: { title, body }, sound: 'default', 'thread-id': payload.companyId };
  return JSON.stringify({ aps, body: payload });
}

function classifyFailure(status: number, { reason, timestamp }: z.infer<typeof errorBodySchema>): PushResult {
  if (status === 410) {
    return {
      status: 'unregistered',
      reason,
      unregisteredAt: timestamp === undefined ? undefined : new Date(timestamp),
    };
  }
  // BadDeviceToken keeps the device: a wrong APNS_URL gives the same answer, and would delete every token.
  const isRetryable = status === 403 || status === 429 || status >= 500 || reason === 'IdleTimeout';
  return { status: isRetryable ? 'retryable' : 'rejected', reason };
}

export function createApnsSender(config: Config, clock: Clock, timeoutMs = PUSH_REQUEST_TIMEOUT_MS): PushSender {
  const client = createHttp2Client(config.APNS_URL, timeoutMs);
  const providerTokens = createTokenCache(clock, async () => ({
    token: await new SignJWT({ iss: config.APPLE_TEAM_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APNS_KEY_ID })
      .setIssuedAt(clock.now())
      .sign(config.APNS_PRIVATE_KEY),
    lifetimeMs: PROVIDER_TOKEN_LIFETIME_MS,
  }));

  return {
    async send(message) {
      const providerToken = await providerTokens.getToken();
      const headers = {
        authorization: `bearer ${providerToken}`,
        'apns-topic': config.APP_ID,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-expiration': Math.floor(clock.now().getTime() / 1000) + STORAGE_SECONDS,
      };
      const path = `/3/device/${encodeURIComponent(message.pushToken)}`;
      const response = await client.post(path, headers, serializeMessage(message));
      if (response.status === 200) return { status: 'sent' };

      const errorBody = errorBodySchema.parse(JSON.parse(response.body));
      if (errorBody.reason === 'ExpiredProviderToken') providerTokens.invalidateToken(providerToken);
      return classifyFailure(response.status, errorBody);
    },
  };
}
