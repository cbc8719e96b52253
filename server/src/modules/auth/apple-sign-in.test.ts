import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startMockIdentityProvider } from '../../../dev/mock-identity-provider.js';
import {
  createEmailAddress,
  getEmailedCode,
  requestProfile,
  signInByEmail,
} from '../../../testing/account-factories.js';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { appleTokens } from '../users/tables.js';
import { signInNonces } from './tables.js';

const provider = await startMockIdentityProvider({ now: () => server.clock.now() });
const server = await startTestServer({ environment: provider.environment });

afterAll(provider.close);

const requestNonce = async () => (await server.request(null, 'POST', '/auth/nonce')).json().nonce;
const signIn = (credentials) => server.request(null, 'POST', '/auth/apple', credentials);
const getProfileStatus = async (tokenPair) => (await requestProfile(server, tokenPair)).statusCode;

async function createCredentials({ email = createEmailAddress('icloud.com'), nonce = '', ...claims } = {}) {
  const tokenNonce = nonce || (await requestNonce());
  return {
    nonce: tokenNonce,
    ...(await provider.issueIdentityToken({ provider: 'apple', email, nonce: tokenNonce, claims })),
  };
}

const startSession = async (claims = {}) => (await signIn(await createCredentials(claims))).json();

async function deleteAccount({ accessToken }) {
  await server.request(null, 'DELETE', '/me', undefined, { authorization: `Bearer ${accessToken}` });
  await server.runJobs();
}

describe('the account', () => {
  it.each(['privaterelay.appleid.com', 'private.icloud.com'])(
    'is created for a relay address at %s',
    async (domain) => {
      const tokenPair = await startSession({ email: createEmailAddress(domain) });

      expect((await requestProfile(server, tokenPair)).json()).toMatchObject({
        authProvider: 'apple',
        hasRelayEmail: true,
      });
    },
  );

  it.each([
    [true, 200],
    ['true', 200],
    ['false', 409],
  ])('with an iCloud address and email_verified %j answers %i', async (isVerified, expectedStatus) => {
    expect((await signIn(await createCredentials({ email_verified: isVerified }))).statusCode).toBe(expectedStatus);
  });

  it('is linked by an address that Apple does not host once the emailed code is supplied', async () => {
    const user = await createUser(server);
    const credentials = await createCredentials({ email: user.email });
    expect((await signIn(credentials)).json().error.code).toBe('email_code_required');

    const response = await signIn({ ...credentials, emailCode: getEmailedCode(server, user.email) });

    expect(response.json().userId).toBe(user.id);
  });
});

describe('the nonce', () => {
  it('works once, also in parallel requests', async () => {
    const credentials = await createCredentials();

    const responses = await Promise.all([signIn(credentials), signIn(credentials), signIn(credentials)]);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 401, 401]);
  });

  it('must be the one in the token', async () => {
    expect((await signIn({ ...(await createCredentials()), nonce: await requestNonce() })).statusCode).toBe(401);
  });

  it('must come from this server', async () => {
    expect((await signIn(await createCredentials({ nonce: 'chosen-by-the-client' }))).statusCode).toBe(401);
  });

  it('expires after 30 minutes', async () => {
    const nonce = await requestNonce();

    server.clock.advance(30 * 60_000);

    expect((await signIn(await createCredentials({ nonce }))).statusCode).toBe(401);
  });

  it('is deleted after its expiry', async () => {
    const nonce = await requestNonce();

    server.clock.advance(30 * 60_000);
    await server.runScheduledJob('delete_expired_nonces');

    expect(await server.db.$count(signInNonces, eq(signInNonces.nonce, nonce))).toBe(0);
  });
});

describe('the refresh token of Apple', () => {
  it('is stored encrypted', async () => {
    await startSession();

    const rows = await server.db.select().from(appleTokens);

    expect(rows).not.toEqual([]);
    expect(rows.map((row) => atob(row.encryptedRefreshToken)).join()).not.toContain('apple-refresh');
  });

  it.each([
    ['native', 'sk.prijato.app'],
    ['web', 'sk.prijato.web'],
  ])('from the %s flow is revoked when the account is deleted', async (_flow, aud) => {
    const sub = randomUUID();

    await deleteAccount(await startSession({ sub, aud }));

    expect(provider.revokedAppleSubjects).toContain(sub);
  });

  it('is revoked by a retry when Apple is unavailable at the deletion', async () => {
    const sub = randomUUID();
    vi.spyOn(server.dependencies.appleIdentityProvider, 'revokeRefreshToken').mockRejectedValueOnce(new Error('503'));
    await deleteAccount(await startSession({ sub }));

    await server.runJobs({ includeDelayed: true });

    expect(provider.revokedAppleSubjects).toContain(sub);
  });

  it('is not kept after its revocation', async () => {
    const initialRowCount = await server.db.$count(appleTokens);
    const sub = randomUUID();
    await startSession({ sub });

    await deleteAccount(await startSession({ sub }));

    expect(await server.db.$count(appleTokens)).toBe(initialRowCount);
  });

  it('is not stored from the code of another Apple ID', async () => {
    const initialRowCount = await server.db.$count(appleTokens);
    const { authorizationCode } = await createCredentials();

    await signIn({ ...(await createCredentials()), authorizationCode });

    expect(await server.db.$count(appleTokens)).toBe(initialRowCount);
  });

  it('is not needed for the sign-in', async () => {
    expect((await signIn({ ...(await createCredentials()), authorizationCode: 'expired' })).statusCode).toBe(200);
  });
});

describe('a server notification', () => {
  const postNotification = (payload) => server.request(null, 'POST', '/webhooks/apple', { payload });

  it.each([
    ['consent-revoked', 401],
    ['account-deleted', 401],
    ['email-disabled', 200],
  ])('of type %s makes the Apple session answer %i', async (type, expectedStatus) => {
    const sub = randomUUID();
    const tokenPair = await startSession({ sub });

    await postNotification(await provider.signAppleNotification({ type, sub }));

    expect(await getProfileStatus(tokenPair)).toBe(expectedStatus);
  });

  it('keeps a session that an email code started', async () => {
    const [sub, email] = [randomUUID(), createEmailAddress('icloud.com')];
    await startSession({ sub, email });
    const tokenPair = await signInByEmail(server, email);

    await postNotification(await provider.signAppleNotification({ type: 'consent-revoked', sub }));

    expect(await getProfileStatus(tokenPair)).toBe(200);
  });

  it('keeps a session that started after it was issued', async () => {
    const sub = randomUUID();
    const payload = await provider.signAppleNotification({ type: 'consent-revoked', sub });
    server.clock.advance(60_000);
    const tokenPair = await startSession({ sub });

    await postNotification(payload);

    expect(await getProfileStatus(tokenPair)).toBe(200);
  });

  it('is refused when the payload is an identity token', async () => {
    expect((await postNotification((await createCredentials()).identityToken)).statusCode).toBe(401);
  });
});

describe('the web flow callback', () => {
  async function getRedirectUrl(fields) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const form = new URLSearchParams(fields).toString();
    return (await server.request(null, 'POST', '/auth/apple/callback', form, headers)).headers.location;
  }

  it('hands the token, code and state to the app alone', async () => {
    expect(await getRedirectUrl({ id_token: 'a.b.c', code: 'c1', state: 's1', user: '{"name":{}}' })).toBe(
      'intent://auth/apple?id_token=a.b.c&code=c1&state=s1#Intent;scheme=prijato;package=sk.prijato.app;end',
    );
  });

  it('keeps the syntax of an intent in a value as text', async () => {
    expect(await getRedirectUrl({ error: '#Intent;package=other;end' })).toContain(
      '?error=%23Intent%3Bpackage%3Dother%3Bend#',
    );
  });
});
