import { expect, it, onTestFinished } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { BAD_REQUEST_DETAIL, createFcmError, startMockFcmServer } from '../../../testing/mock-fcm-server.js';
import { createTestClock } from '../../../testing/test-clock.js';
import { loadConfig } from '../../infrastructure/config/config.js';
import { createFcmSender } from './fcm-sender.js';

const INVALID_TOKEN_MESSAGE = 'The registration token is not a valid FCM registration token';
const payload = { type: 'invoice', companyId: 'company-1', totalCents: 12_300 };
const message = { platform: 'android', pushToken: 'token-1', title: 'Pražiareň', body: 'Nová faktúra', payload };

async function startSender({ environment = {}, timeoutMs = 5_000 } = {}) {
  const clock = createTestClock();
  const fcm = await startMockFcmServer(clock);
  onTestFinished(fcm.close);
  const config = loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...fcm.environment, ...environment });
  return { fcm, clock, sender: createFcmSender(config, clock, timeoutMs) };
}

it('sends a high-priority data message with the payload as JSON text', async () => {
  const { fcm, sender } = await startSender();

  expect(await sender.send(message)).toEqual({ status: 'sent' });

  const data = { title: 'Pražiareň', message: 'Nová faktúra', channelId: 'default', body: JSON.stringify(payload) };
  expect(fcm.messages).toEqual([{ token: 'token-1', data, android: { priority: 'HIGH' } }]);
});

it('requests one access token for parallel pushes', async () => {
  const { fcm, sender } = await startSender();

  await Promise.all(Array.from({ length: 10 }, () => sender.send(message)));

  expect(fcm.validAccessTokens.size).toBe(1);
});

it('renews the access token before it expires', async () => {
  const { fcm, clock, sender } = await startSender();
  await sender.send(message);

  clock.advance(58 * 60_000);
  await sender.send(message);

  expect(fcm.validAccessTokens.size).toBe(2);
});

it('succeeds with a new access token after a 401', async () => {
  const { fcm, sender } = await startSender();
  await sender.send(message);
  fcm.validAccessTokens.clear();

  expect(await sender.send(message)).toMatchObject({ status: 'retryable', reason: 'UNAUTHENTICATED' });
  expect(await sender.send(message)).toEqual({ status: 'sent' });
});

it.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'Requested entity was not found.', 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', INVALID_TOKEN_MESSAGE, 'unregistered'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Android message is too big', 'rejected'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'SenderId mismatch', 'rejected'],
  [500, 'INTERNAL', 'INTERNAL', 'Internal error encountered.', 'retryable'],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', 'The service is currently unavailable.', 'retryable'],
])('classifies %i %s %s "%s" as %s', async (code, status, errorCode, errorMessage, expectedStatus) => {
  const { fcm, sender } = await startSender();
  fcm.failuresByToken.set('token-1', { error: createFcmError(code, status, errorCode, errorMessage) });

  expect(await sender.send(message)).toMatchObject({ status: expectedStatus, reason: errorCode });
});

it('keeps the token after an error with a BadRequest detail', async () => {
  const { fcm, sender } = await startSender();
  const error = {
    code: 400,
    status: 'INVALID_ARGUMENT',
    message: INVALID_TOKEN_MESSAGE,
    details: [BAD_REQUEST_DETAIL],
  };
  fcm.failuresByToken.set('token-1', { error });

  expect(await sender.send(message)).toMatchObject({ status: 'rejected' });
});

it('keeps the token after a 404 that is not UNREGISTERED', async () => {
  const { fcm, sender } = await startSender();
  fcm.failuresByToken.set('token-1', { error: { code: 404, status: 'NOT_FOUND', message: 'Project not found.' } });

  expect(await sender.send(message)).toMatchObject({ status: 'retryable' });
});

it.each([
  [{ 'retry-after': '120' }, 120_000],
  [{}, 60_000],
])('after a 429 with the headers %j asks for a delay of %i ms', async (headers, retryAfterMs) => {
  const { fcm, sender } = await startSender();
  fcm.failuresByToken.set('token-1', { error: createFcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), headers });

  expect(await sender.send(message)).toEqual({ status: 'retryable', reason: 'QUOTA_EXCEEDED', retryAfterMs });
});

it('names the setting when the service account is refused', async () => {
  const { sender } = await startSender({ environment: { FCM_CLIENT_EMAIL: 'unknown@prijato.example' } });

  await expect(sender.send(message)).rejects.toThrow(/FCM_TOKEN_URL answered 400.*invalid_grant/);
});

it('rejects after timeoutMs without a response', async () => {
  const { fcm, sender } = await startSender({ timeoutMs: 200 });
  fcm.failuresByToken.set('token-1', 'no_response');

  await expect(sender.send(message)).rejects.toThrow(/timeout/);
});
