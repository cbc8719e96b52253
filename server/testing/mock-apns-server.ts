import { createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2ServerRequest, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { errors, jwtVerify } from 'jose';
import { ACCOUNT_ENVIRONMENT } from '../dev/account-environment.js';
import type { Clock } from '../src/infrastructure/time.js';

const { APP_ID, APPLE_TEAM_ID, APNS_KEY_ID, APNS_PRIVATE_KEY } = ACCOUNT_ENVIRONMENT;

type Failure = { status: number; reason: string; timestamp?: number } | 'no_response' | 'connection_reset';

async function validateRequest(
  { method, headers }: Http2ServerRequest,
  body: string,
  clock: Clock,
): Promise<Failure | undefined> {
  if (method !== 'POST') return { status: 405, reason: 'MethodNotAllowed' };
  try {
    const providerToken = headers.authorization!.replace(/^bearer /, '');
    const options = { algorithms: ['ES256'], issuer: APPLE_TEAM_ID, maxTokenAge: '1h', currentDate: clock.now() };
    const { protectedHeader } = await jwtVerify(providerToken, createPublicKey(APNS_PRIVATE_KEY), options);
    if (protectedHeader.kid !== APNS_KEY_ID) return { status: 403, reason: 'InvalidProviderToken' };
  } catch (error) {
    return {
      status: 403,
      reason: error instanceof errors.JWTExpired ? 'ExpiredProviderToken' : 'InvalidProviderToken',
    };
  }
  if (headers['apns-topic'] !== APP_ID) return { status: 400, reason: 'TopicDisallowed' };
  if (headers['apns-push-type'] !== 'alert') return { status: 400, reason: 'InvalidPushType' };
  if (Buffer.byteLength(body) > 4096) return { status: 413, reason: 'PayloadTooLarge' };
}

/** Answers as APNs does, over HTTP/2 without TLS. `failuresByToken` makes a device token fail. */
export async function startMockApnsServer(clock: Clock) {
  const failuresByToken = new Map<string, Failure>();
  const requests: { pushToken: string; headers: IncomingHttpHeaders; body: unknown }[] = [];
  const acceptedRequests: typeof requests = [];
  const sessions: Http2Session[] = [];

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    if (request.aborted) return;
    const pushToken = request.url.replace('/3/device/', '');
    const recordedRequest = { pushToken, headers: request.headers, body: JSON.parse(body) };
    requests.push(recordedRequest);
    const failure = (await validateRequest(request, body, clock)) ?? failuresByToken.get(pushToken);
    // A reset of the shared connection, or a killed client, can end the stream during the validation.
    const { session, closed } = request.stream;
    if (!session || closed || failure === 'no_response') return;
    if (failure === 'connection_reset') return session.destroy();
    if (!failure) {
      acceptedRequests.push(recordedRequest);
      return response.end();
    }

    const { status, ...errorBody } = failure;
    response.writeHead(status).end(JSON.stringify(errorBody));
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: { APNS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}` },
    failuresByToken,
    requests,
    acceptedRequests,
    sessions,
    async close() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
