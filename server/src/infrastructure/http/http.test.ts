import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createSessionCheck } from '../../modules/users/sessions.js';
import { sessions } from '../../modules/users/tables.js';

const server = await startTestServer({ environment: { REQUESTS_PER_MINUTE: '3', TRUSTED_PROXIES: '127.0.0.2' } });
const { app, dependencies } = server;

async function getStatusCodes(count, send) {
  const statusCodes = [];
  for (let index = 0; index < count; index++) statusCodes.push((await send(index)).statusCode);
  return statusCodes;
}

describe('errors', () => {
  it.each([
    ['sk-SK,sk;q=0.9,en;q=0.8', 'Prihláste sa znova.'],
    ['en-GB', 'Please sign in again.'],
    ['de', 'Please sign in again.'],
  ])('answers Accept-Language %s with "%s"', async (language, message) => {
    const response = await server.request(null, 'GET', '/me', undefined, { 'accept-language': language });

    expect(response.json()).toEqual({
      error: { code: 'unauthenticated', message, requestId: response.headers['x-request-id'] },
    });
  });

  it.each([
    ['an unknown route', 404, 'GET', '/unknown', undefined],
    ['a malformed URL', 400, 'GET', '/companies/%zz', undefined],
    ['malformed JSON', 400, 'POST', '/companies', '{'],
    ['a body over 1 MB', 413, 'POST', '/companies', JSON.stringify({ name: 'a'.repeat(1_100_000) })],
    [
      'NUL in text',
      400,
      'POST',
      '/companies',
      '{"name":"a\\u0000","ico":"52104873","dic":"2120000014","peppolId":"0245:2120000014"}',
    ],
  ])('refuses %s with %i in the error envelope', async (_title, statusCode, method, url, body) => {
    const response = await server.request(await createUser(server), method, url, body, {
      'content-type': 'application/json',
    });

    expect([response.statusCode, Object.keys(response.json())]).toEqual([statusCode, ['error']]);
  });

  it.each(['limit=101', 'limit=0', 'cursor=abc'])('refuses a page request with %s', async (query) => {
    const company = await createCompany(server);

    const response = await server.request(
      company.owner,
      'GET',
      `/companies/${company.id}/wallet/transactions?${query}`,
    );

    expect(Object.keys(response.json().error.fieldErrors)).toEqual([query.split('=')[0]]);
  });
});

describe('access tokens', () => {
  it('refuses a token after 15 minutes', async () => {
    const user = await createUser(server);
    const accessToken = await dependencies.accessTokens.sign({ userId: user.id, sessionId: user.sessionId });

    server.clock.advance(15 * 60_000);

    expect((await app.inject({ url: '/me', headers: { authorization: `Bearer ${accessToken}` } })).statusCode).toBe(
      401,
    );
  });

  it('tells concurrent requests of a revoked and an active session apart', async () => {
    const [revokedUser, user] = [await createUser(server), await createUser(server)];
    await server.db.delete(sessions).where(eq(sessions.id, revokedUser.sessionId));
    const isSessionActive = createSessionCheck(server.db);

    const results = await Promise.all(
      [revokedUser, user, revokedUser].map(({ sessionId }) => isSessionActive(sessionId)),
    );

    expect(results).toEqual([false, true, false]);
  });

  it('refuses the token of a revoked session', async () => {
    const user = await createUser(server);

    await server.db.delete(sessions);

    expect((await server.request(user, 'GET', '/me')).statusCode).toBe(401);
  });
});

describe('rate limit', () => {
  const getServiceInfo = (remoteAddress, index) =>
    app.inject({ url: '/service-info', remoteAddress, headers: { 'x-forwarded-for': `127.0.1.${index}` } });

  it('counts per user', async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];

    const statusCodes = await getStatusCodes(5, (index) => server.request(index < 4 ? user : otherUser, 'GET', '/me'));

    expect(statusCodes).toEqual([200, 200, 200, 429, 200]);
  });

  it('allows exactly the limit of concurrent requests', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(Array.from({ length: 20 }, () => server.request(user, 'GET', '/me')));

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(3);
  });

  it('allows requests again after retryAfterSeconds', async () => {
    const user = await createUser(server);
    await getStatusCodes(3, () => server.request(user, 'GET', '/me'));
    const { retryAfterSeconds } = (await server.request(user, 'GET', '/me')).json().error;

    server.clock.advance(retryAfterSeconds * 1000);

    expect((await server.request(user, 'GET', '/me')).statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For from a client', async () => {
    expect(await getStatusCodes(4, (index) => getServiceInfo('127.0.0.1', index))).toEqual([200, 200, 200, 429]);
  });

  it('uses X-Forwarded-For from a trusted proxy', async () => {
    expect(await getStatusCodes(4, (index) => getServiceInfo('127.0.0.2', index))).toEqual([200, 200, 200, 200]);
  });
});

it('accepts the JSON content type without a body', async () => {
  const company = await createCompany(server);

  const response = await server.request(company.owner, 'DELETE', `/companies/${company.id}`, '', {
    'content-type': 'application/json',
  });

  expect(response.statusCode).toBe(204);
});

it('treats empty query values as absent', async () => {
  const company = await createCompany(server);

  const response = await server.request(
    company.owner,
    'GET',
    `/companies/${company.id}/invoices?cursor=&filter=&limit=`,
  );

  expect(response.json()).toEqual({ items: [], nextCursor: null });
});

it('forbids caching and content sniffing', async () => {
  const { headers } = await server.request(await createUser(server), 'GET', '/me');

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
});

it('logs the route pattern without the search text', async () => {
  const company = await createCompany(server);

  await server.request(company.owner, 'GET', `/companies/${company.id}/invoices?search=praziaren`);

  expect(server.logLines.join('')).toContain('/companies/:companyId/invoices');
  expect(server.logLines.join('')).not.toContain('praziaren');
});

it('serves the metrics to the holder of METRICS_TOKEN', async () => {
  await app.inject('/health');

  const response = await app.inject({
    url: '/metrics',
    headers: { authorization: `Bearer ${dependencies.config.METRICS_TOKEN}` },
  });

  expect(response.body).toMatch(
    /prijato_http_request_duration_seconds_count\{method="GET",route="\/health",status="200"\} 1/,
  );
});
