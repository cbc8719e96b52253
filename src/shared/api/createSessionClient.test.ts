import { createTokenPair } from '../../testing/factories';
import { API_URL, createErrorReply, failConnection, fakeApi, hangRequest } from '../../testing/fakeApi';
import { createAccessTokenManager } from './accessTokenManager';
import { isPermanentError } from './apiError';
import { createHttpClient } from './createHttpClient';
import { createSessionClient } from './createSessionClient';

const REFRESH_ROUTE = 'POST /auth/refresh';

function createSession() {
  const onSessionRejected = jest.fn();
  const saveRefreshToken = jest.fn(async () => {});
  const httpClient = createHttpClient({ apiUrl: API_URL, getLanguage: () => 'sk', onReachabilityChange: () => {} });
  const tokens = createAccessTokenManager({
    httpClient,
    accessToken: 'expired',
    refreshToken: 'first',
    saveRefreshToken,
    onSessionRejected,
  });
  return { api: createSessionClient(httpClient, tokens), tokens, onSessionRejected, saveRefreshToken };
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.setRoute(REFRESH_ROUTE, createTokenPair({ accessToken: 'valid', refreshToken: 'second' }));
  fakeApi.setRoute('GET /me', ({ headers }) =>
    headers.Authorization === 'Bearer valid' ? { id: 'user-1' } : createErrorReply(401, 'unauthorized'),
  );
});

it('shares one refresh among concurrent requests with an expired token', async () => {
  const { api } = createSession();

  const responses = await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(fakeApi.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('saves the rotated refresh token', async () => {
  const { api, saveRefreshToken } = createSession();

  await api.get('/me');

  expect(saveRefreshToken).toHaveBeenCalledWith('second');
});

it('sends the language of the app', async () => {
  await createSession().api.get('/me');

  expect(fakeApi.getRequests('GET /me')[0].headers).toMatchObject({ 'Accept-Language': 'sk' });
});

it.each([401, 403])('ends the session when the refresh answers %i', async (status) => {
  fakeApi.setRoute(REFRESH_ROUTE, createErrorReply(status, 'invalid_refresh_token'));
  const { api, onSessionRejected } = createSession();

  await expect(api.get('/me')).rejects.toThrow();

  expect(onSessionRejected).toHaveBeenCalledTimes(1);
});

it.each([
  ['a lost connection', failConnection],
  ['a timeout', hangRequest],
  ['status 400', createErrorReply(400, 'invalid_request')],
  ['status 413', createErrorReply(413, 'payload_too_large')],
  ['status 429', createErrorReply(429, 'rate_limited')],
  ['status 500', createErrorReply(500, 'internal_error')],
])('keeps the session and reports a temporary error when the refresh meets %s', async (_name, response) => {
  fakeApi.setRoute(REFRESH_ROUTE, response);
  const { api, onSessionRejected } = createSession();

  const failure = api.get('/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await failure).toBeInstanceOf(Error);
  expect(isPermanentError(await failure)).toBe(false);
  expect(onSessionRejected).not.toHaveBeenCalled();
});

it('sends nothing after the session is closed', async () => {
  const { api, tokens } = createSession();

  tokens.close();

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(fakeApi.getRequests('GET /me')).toEqual([]);
});

it('rejects with the fields of the error envelope', async () => {
  const details = { message: 'Check the form.', fieldErrors: { ico: 'Enter 8 digits.' } };
  fakeApi.setRoute('POST /companies', createErrorReply(400, 'invalid_request', details));

  await expect(createSession().api.post('/companies', {})).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    userMessage: 'Check the form.',
    fieldErrors: { ico: 'Enter 8 digits.' },
  });
});
