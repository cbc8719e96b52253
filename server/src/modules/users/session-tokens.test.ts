import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEmailAddress, requestProfile, signInByEmail } from '../../../testing/account-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { devices } from '../notifications/tables.js';
import { refreshTokens, sessions } from './tables.js';

const DAY_MS = 86_400_000;
const server = await startTestServer();

const requestRefresh = ({ refreshToken }) => server.request(null, 'POST', '/auth/refresh', { refreshToken });
const refreshTokenPair = async (tokenPair) => (await requestRefresh(tokenPair)).json();
const getRefreshStatus = async (tokenPair) => (await requestRefresh(tokenPair)).statusCode;
const signOut = ({ refreshToken }) => server.request(null, 'POST', '/auth/sign-out', { refreshToken });

describe('refreshing', () => {
  it('replaces an access token that expired after 15 minutes', async () => {
    const first = await signInByEmail(server);
    server.clock.advance(15 * 60_000);

    const second = await refreshTokenPair(first);

    expect((await requestProfile(server, first)).statusCode).toBe(401);
    expect((await requestProfile(server, second)).statusCode).toBe(200);
  });

  it('stores no refresh token in plain text', async () => {
    const { refreshToken } = await signInByEmail(server);

    expect(JSON.stringify(await server.db.select().from(refreshTokens))).not.toContain(refreshToken);
  });

  it('accepts a token again after a lost response, even a month later', async () => {
    const first = await signInByEmail(server);
    await requestRefresh(first);

    server.clock.advance(30 * DAY_MS);

    expect(await getRefreshStatus(first)).toBe(200);
  });

  it.each([0, 1, 2])('accepts successor %i of three that were issued in parallel', async (index) => {
    const first = await signInByEmail(server);

    const successors = await Promise.all([first, first, first].map(refreshTokenPair));

    expect(await getRefreshStatus(successors[index])).toBe(200);
  });

  it('revokes the session for a token whose successor was used', async () => {
    const first = await signInByEmail(server);
    const third = await refreshTokenPair(await refreshTokenPair(first));

    expect(await getRefreshStatus(first)).toBe(401);

    expect(await getRefreshStatus(third)).toBe(401);
    expect((await requestProfile(server, third)).statusCode).toBe(401);
  });

  it('accepts only one of two successors that are used at once', async () => {
    const first = await signInByEmail(server);
    const successors = [await refreshTokenPair(first), await refreshTokenPair(first)];

    const statuses = await Promise.all(successors.map(getRefreshStatus));

    expect(statuses.toSorted()).toEqual([200, 401]);
  });

  it('refuses a token after 365 days', async () => {
    const tokenPair = await signInByEmail(server);

    server.clock.advance(365 * DAY_MS);

    expect(await getRefreshStatus(tokenPair)).toBe(401);
  });
});

describe('signing out', () => {
  it('ends the access token and the refresh token at once', async () => {
    const tokenPair = await signInByEmail(server);

    await signOut(tokenPair);

    expect([(await requestProfile(server, tokenPair)).statusCode, await getRefreshStatus(tokenPair)]).toEqual([
      401, 401,
    ]);
  });

  it('unregisters the device of the session', async () => {
    const tokenPair = await signInByEmail(server);
    const headers = { authorization: `Bearer ${tokenPair.accessToken}` };
    const device = (
      await server.request(null, 'PUT', '/devices', { pushToken: 'a1', platform: 'ios' }, headers)
    ).json();

    await signOut(tokenPair);

    expect(await server.db.$count(devices, eq(devices.id, device.id))).toBe(0);
  });

  it.each([undefined, {}])('revokes the session of the access token when the body is %j', async (body) => {
    const tokenPair = await signInByEmail(server);

    await server.request(null, 'POST', '/auth/sign-out', body, { authorization: `Bearer ${tokenPair.accessToken}` });

    expect(await getRefreshStatus(tokenPair)).toBe(401);
  });

  it('answers 401 without either token', async () => {
    expect((await server.request(null, 'POST', '/auth/sign-out')).statusCode).toBe(401);
  });

  it('keeps the other sessions of the user', async () => {
    const email = createEmailAddress();
    const [phone, tablet] = [await signInByEmail(server, email), await signInByEmail(server, email)];

    await signOut(phone);

    expect(await getRefreshStatus(tablet)).toBe(200);
  });
});

it('deletes a session that was idle for 365 days and keeps one that was refreshed', async () => {
  const [idle, active] = [await signInByEmail(server), await signInByEmail(server)];
  server.clock.advance(200 * DAY_MS);
  const refreshed = await refreshTokenPair(active);

  server.clock.advance(200 * DAY_MS);
  await server.runScheduledJob('delete_expired_sessions');

  expect(await server.db.$count(sessions, eq(sessions.userId, idle.userId))).toBe(0);
  expect(await getRefreshStatus(refreshed)).toBe(200);
});
