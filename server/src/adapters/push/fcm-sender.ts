import { addHours } from 'date-fns';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { PUSH_REQUEST_TIMEOUT_MS, type PushMessage, type PushResult, type PushSender } from './push-sender.js';
import { createTokenCache, type IssuedToken } from './token-cache.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TOKEN_RENEWAL_MARGIN_SECONDS = 300;
/** FCM asks for this delay after a 429 without Retry-After. */
const DEFAULT_QUOTA_DELAY_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function requestAccessToken(config: Config, clock: Clock, timeoutMs: number): Promise<IssuedToken> {
  const assertion = await new SignJWT({
    iss: config.FCM_CLIENT_EMAIL,
    aud: config.FCM_TOKEN_URL,
    scope: MESSAGING_SCOPE,
  })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt(clock.now())
    .setExpirationTime(addHours(clock.now(), 1))
    .sign(config.FCM_PRIVATE_KEY);
  const response = await fetch(config.FCM_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`FCM_TOKEN_URL answered ${response.status}: ${await response.text()}`);

  const { access_token, expires_in } = tokenResponseSchema.parse(await response.json());
  return { token: access_token, lifetimeMs: (expires_in - TOKEN_RENEWAL_MARGIN_SECONDS) * 1000 };
}

/** A data message in the form that expo-notifications displays. Data values must be strings. */
function serializeMessage({ pushToken, title, body, payload }: PushMessage): string {
  const data = { title, message: body, channelId: 'default', body: JSON.stringify(payload) };
  return JSON.stringify({ message: { token: pushToken, data, android: { priority: 'HIGH' } } });
}

/** INVALID_ARGUMENT also reports a faulty message, which must not delete the token. */
function isInvalidTokenError({ message, details }: z.infer<typeof errorBodySchema>['error']): boolean {
  return message.includes('registration token') && details.every((detail) => detail.errorCode === 'INVALID_ARGUMENT');
}

async function classifyFailure(response: Response): Promise<PushResult> {
  const { error } = errorBodySchema.parse(await response.json());
  const reason = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  if (reason === 'UNREGISTERED' || (reason === 'INVALID_ARGUMENT' && isInvalidTokenError(error)))
    return { status: 'unregistered', reason };
  // Both keep the device: a faulty message or a wrong FCM_PROJECT_ID gives the same answers for every token.
  if (reason === 'INVALID_ARGUMENT' || reason === 'SENDER_ID_MISMATCH') return { status: 'rejected', reason };

  const defaultDelaySeconds = response.status === 429 ? DEFAULT_QUOTA_DELAY_SECONDS : 0;
  const delaySeconds = Number(response.headers.get('retry-after')) || defaultDelaySeconds;
  return { status: 'retryable', reason, retryAfterMs: delaySeconds * 1000 };
}

export function createFcmSender(config: Config, clock: Clock, timeoutMs = PUSH_REQUEST_TIMEOUT_MS): PushSender {
  const accessTokens = createTokenCache(clock, () => requestAccessToken(config, clock, timeoutMs));
  return {
    async send(message) {
      const accessToken = await accessTokens.getToken();
      const response = await fetch(`${config.FCM_URL}/v1/projects/${config.FCM_PROJECT_ID}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: serializeMessage(message),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401) accessTokens.invalidateToken(accessToken);
      if (!response.ok) return classifyFailure(response);

      // Reading the body frees the connection for the next request.
      await response.arrayBuffer();
      return { status: 'sent' };
    },
  };
}
