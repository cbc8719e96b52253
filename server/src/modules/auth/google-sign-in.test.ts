import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { startMockIdentityProvider } from '../../../dev/mock-identity-provider.js';
import {
  createEmailAddress,
  getEmailedCode,
  getWrongCode,
  requestProfile,
} from '../../../testing/account-factories.js';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createGoogleIdentityProvider } from '../../adapters/identity/google-identity.js';

const provider = await startMockIdentityProvider({ now: () => server.clock.now() });
const server = await startTestServer({ environment: provider.environment });

afterAll(provider.close);

async function issueToken(email = createEmailAddress('gmail.com'), claims = {}) {
  return (await provider.issueIdentityToken({ provider: 'google', email, claims })).identityToken;
}

const signIn = (identityToken, emailCode?) =>
  server.request(null, 'POST', '/auth/google', { identityToken, emailCode });

describe('the account', () => {
  it('is created for a new Gmail address', async () => {
    const email = createEmailAddress('gmail.com');

    const tokenPair = (await signIn(await issueToken(email.toUpperCase()))).json();

    expect((await requestProfile(server, tokenPair)).json()).toMatchObject({ email, authProvider: 'google' });
  });

  it('is created once by parallel sign-ins', async () => {
    const identityToken = await issueToken();

    const responses = await Promise.all(Array.from({ length: 5 }, () => signIn(identityToken)));

    expect([...new Set(responses.map((response) => response.json().userId))]).toEqual([expect.any(String)]);
  });

  it('is found by subject after the address changes', async () => {
    const sub = randomUUID();
    const { userId } = (await signIn(await issueToken(createEmailAddress('gmail.com'), { sub }))).json();

    const response = await signIn(await issueToken(createEmailAddress('firma.example'), { sub }));

    expect(response.json().userId).toBe(userId);
  });

  it.each([
    ['a Gmail address', 'gmail.com', {}],
    ['a Workspace address', 'firma.example', { hd: 'firma.example' }],
  ])('is linked by %s', async (_description, domain, claims) => {
    const user = await createUser(server, { email: createEmailAddress(domain) });

    expect((await signIn(await issueToken(user.email, claims))).json().userId).toBe(user.id);
  });

  it.each([
    ['an address that Google does not host', 'firma.example', {}],
    ['a domain that only ends like Gmail', 'notgmail.com', {}],
    ['an unverified Workspace address', 'firma.example', { hd: 'firma.example', email_verified: false }],
  ])('is not linked by %s alone', async (_description, domain, claims) => {
    const user = await createUser(server, { email: createEmailAddress(domain) });

    const response = await signIn(await issueToken(user.email, claims));

    expect([response.statusCode, response.json().error.code]).toEqual([409, 'email_code_required']);
  });

  it('is linked once the emailed code is supplied', async () => {
    const user = await createUser(server);
    const identityToken = await issueToken(user.email);
    await signIn(identityToken);

    expect((await signIn(identityToken, getEmailedCode(server, user.email))).json().userId).toBe(user.id);
  });

  it('is not linked with a wrong code', async () => {
    const user = await createUser(server);
    const identityToken = await issueToken(user.email);
    await signIn(identityToken);

    const response = await signIn(identityToken, getWrongCode(getEmailedCode(server, user.email)));

    expect(response.json().error.code).toBe('invalid_code');
  });

  it('is not created without an address', async () => {
    const response = await signIn(await issueToken(undefined, { email: undefined }));

    expect(response.json().error.code).toBe('identity_email_missing');
  });
});

describe('the identity token', () => {
  it('may have the issuer without a scheme', async () => {
    expect((await signIn(await issueToken(undefined, { iss: 'accounts.google.com' }))).statusCode).toBe(200);
  });

  it.each([
    ['another issuer', { iss: 'https://appleid.apple.com' }],
    ['another audience', { aud: 'other.apps.googleusercontent.com' }],
    ['a past expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['an empty subject', { sub: '' }],
  ])('is refused with %s', async (_description, claims) => {
    expect((await signIn(await issueToken(undefined, claims))).statusCode).toBe(401);
  });

  it.each([{}, { kid: 'unknown' }])(
    'is refused when another key signed it, with the header values %j',
    async (header) => {
      const identityToken = await issueToken();
      const { privateKey } = await generateKeyPair('RS256');
      const jwt = new SignJWT(decodeJwt(identityToken)).setProtectedHeader({
        ...decodeProtectedHeader(identityToken),
        ...header,
      });

      expect((await signIn(await jwt.sign(privateKey))).statusCode).toBe(401);
    },
  );

  it('is refused without a signature', async () => {
    expect((await signIn(new UnsecuredJWT(decodeJwt(await issueToken())).encode())).statusCode).toBe(401);
  });

  it('gives 503 while the key set is unavailable', async () => {
    const config = { ...server.dependencies.config, GOOGLE_KEY_SET_URL: `${provider.environment.APPLE_URL}/missing` };

    const verification = createGoogleIdentityProvider(config, server.clock).verifyIdentityToken(await issueToken());

    await expect(verification).rejects.toMatchObject({ statusCode: 503, code: 'identity_provider_unavailable' });
  });
});
