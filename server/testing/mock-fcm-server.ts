import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { ACCOUNT_ENVIRONMENT } from '../dev/account-environment.js';
import type { Clock } from '../src/infrastructure/time.js';

const { FCM_PROJECT_ID, FCM_CLIENT_EMAIL } = ACCOUNT_ENVIRONMENT;
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const BAD_REQUEST_DETAIL = { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [] };

interface FcmError {
  code: number;
  status: string;
  message: string;
  details?: object[];
}

export function createFcmError(code: number, status: string, errorCode: string, message = 'Request failed.'): FcmError {
  return {
    code,
    status,
    message,
    details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
  };
}

function validateData(data: Record<string, unknown>): FcmError | undefined {
  if (Object.values(data).some((value) => typeof value !== 'string')) {
    return { code: 400, status: 'INVALID_ARGUMENT', message: 'Invalid value', details: [BAD_REQUEST_DETAIL] };
  }
  if (Buffer.byteLength(JSON.stringify(data)) > 4096) {
    return createFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Android message is too big');
  }
}

/** Answers as Google's token endpoint and FCM HTTP v1 do. `failuresByToken` makes a registration token fail. */
export async function startMockFcmServer(clock: Clock) {
  const failuresByToken = new Map<string, { error: FcmError; headers?: Record<string, string> } | 'no_response'>();
  const validAccessTokens = new Set<string>();
  const messages: { token: string; data: Record<string, string>; android: object }[] = [];
  const app = Fastify({ forceCloseConnections: true }).register(formbody);

  app.post('/token', async ({ body }, reply) => {
    const options = { issuer: FCM_CLIENT_EMAIL, audience: `${url}/token`, requiredClaims: ['iat', 'exp'] };
    const result = await jwtVerify(body.assertion, publicKey, { ...options, currentDate: clock.now() }).catch(
      () => null,
    );
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      result?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isGranted) return reply.status(400).send({ error: 'invalid_grant' });

    const accessToken = randomUUID();
    validAccessTokens.add(accessToken);
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });

  app.post(`/v1/projects/${FCM_PROJECT_ID}/messages::send`, async ({ headers, body: { message } }, reply) => {
    if (!validAccessTokens.has(headers.authorization!.replace('Bearer ', ''))) {
      return reply
        .status(401)
        .send({ error: { code: 401, status: 'UNAUTHENTICATED', message: 'Invalid credentials.' } });
    }
    const failure = failuresByToken.get(message.token);
    if (failure === 'no_response') return reply.hijack();
    const error = validateData(message.data) ?? failure?.error;
    if (error)
      return reply
        .status(error.code)
        .headers(failure?.headers ?? {})
        .send({ error });

    messages.push(message);
    return { name: `projects/${FCM_PROJECT_ID}/messages/${randomUUID()}` };
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const FCM_PRIVATE_KEY = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return {
    environment: { FCM_URL: url, FCM_TOKEN_URL: `${url}/token`, FCM_PRIVATE_KEY },
    failuresByToken,
    validAccessTokens,
    messages,
    close: () => app.close(),
  };
}
