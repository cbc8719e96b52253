import { expect, it, onTestFinished } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { startMockApnsServer } from '../../../testing/mock-apns-server.js';
import { createTestClock } from '../../../testing/test-clock.js';
import { loadConfig } from '../../infrastructure/config/config.js';
import { createApnsSender } from './apns-sender.js';

const MINUTE_MS = 60_000;
const payload = { type: 'invoice', companyId: 'company-1', totalCents: 12_300 };
const message = { platform: 'ios', pushToken: 'a1b2', title: 'Pražiareň', body: 'Nová faktúra', payload };
const otherMessage = { ...message, pushToken: 'c3d4' };

async function startSender({ environment = {}, timeoutMs = 5_000 } = {}) {
  const clock = createTestClock();
  const apns = await startMockApnsServer(clock);
  onTestFinished(apns.close);
  const config = loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...apns.environment, ...environment });
  const countProviderTokens = () => new Set(apns.requests.map(({ headers }) => headers.authorization)).size;
  return { apns, clock, countProviderTokens, sender: createApnsSender(config, clock, timeoutMs) };
}

it('sends an alert with the payload under the top-level body', async () => {
  const { apns, sender } = await startSender();

  expect(await sender.send(message)).toEqual({ status: 'sent' });

  expect(apns.requests).toMatchObject([
    {
      pushToken: 'a1b2',
      headers: { 'apns-priority': '10' },
      body: { aps: { alert: { title: 'Pražiareň', body: 'Nová faktúra' } }, body: payload },
    },
  ]);
});

it('keeps a token with path characters inside one path segment', async () => {
  const { apns, sender } = await startSender();

  await sender.send({ ...message, pushToken: '../a?b' });

  expect(apns.requests[0].pushToken).toBe('..%2Fa%3Fb');
});

it('shares one connection and one provider token among parallel pushes', async () => {
  const { apns, sender, countProviderTokens } = await startSender();

  await Promise.all(Array.from({ length: 20 }, () => sender.send(message)));

  expect([apns.sessions.length, countProviderTokens()]).toEqual([1, 1]);
});

it.each([
  [20, 1],
  [59, 2],
])('after %i minutes has signed %i provider tokens', async (elapsedMinutes, expectedCount) => {
  const { clock, sender, countProviderTokens } = await startSender();
  await sender.send(message);

  clock.advance(elapsedMinutes * MINUTE_MS);
  await sender.send(message);

  expect(countProviderTokens()).toBe(expectedCount);
});

it('signs a new provider token after ExpiredProviderToken', async () => {
  const { apns, sender, countProviderTokens } = await startSender();
  apns.failuresByToken.set('a1b2', { status: 403, reason: 'ExpiredProviderToken' });
  await sender.send(message);

  await sender.send(otherMessage);

  expect(countProviderTokens()).toBe(2);
});

it('reports since when a token is unregistered', async () => {
  const { apns, sender } = await startSender();
  apns.failuresByToken.set('a1b2', { status: 410, reason: 'Unregistered', timestamp: 1_800_000_000_000 });

  expect(await sender.send(message)).toMatchObject({
    status: 'unregistered',
    unregisteredAt: new Date(1_800_000_000_000),
  });
});

it.each([
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [400, 'IdleTimeout', 'retryable'],
  [429, 'TooManyRequests', 'retryable'],
  [500, 'InternalServerError', 'retryable'],
  [503, 'Shutdown', 'retryable'],
])('classifies %i %s as %s', async (status, reason, expectedStatus) => {
  const { apns, sender } = await startSender();
  apns.failuresByToken.set('a1b2', { status, reason });

  expect(await sender.send(message)).toEqual({ status: expectedStatus, reason });
});

it('treats a wrong APNS_KEY_ID as retryable, so that pushes survive its repair', async () => {
  const { sender } = await startSender({ environment: { APNS_KEY_ID: 'WRONGKEY12' } });

  expect(await sender.send(message)).toEqual({ status: 'retryable', reason: 'InvalidProviderToken' });
});

it('rejects after timeoutMs without a response', async () => {
  const { apns, sender } = await startSender({ timeoutMs: 50 });
  apns.failuresByToken.set('a1b2', 'no_response');

  await expect(sender.send(message)).rejects.toThrow(/aborted/);
});

it('opens a new connection after a reset', async () => {
  const { apns, sender } = await startSender();
  apns.failuresByToken.set('a1b2', 'connection_reset');
  await expect(sender.send(message)).rejects.toThrow(/without a response/);

  expect(await sender.send(otherMessage)).toEqual({ status: 'sent' });
});

it('rejects when the connection is refused', async () => {
  const { apns, sender } = await startSender();
  await apns.close();

  await expect(sender.send(message)).rejects.toThrow(/ECONNREFUSED/);
});
