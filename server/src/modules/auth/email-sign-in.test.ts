import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createEmailAddress,
  getEmailedCode,
  getWrongCode,
  requestProfile,
  signInByEmail,
} from '../../../testing/account-factories.js';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { emailCodes } from '../users/tables.js';

const MINUTE_MS = 60_000;
const server = await startTestServer({ environment: { EMAIL_CODES_PER_CLIENT_PER_HOUR: '12' } });

const requestCode = (email, headers = {}) => server.request(null, 'POST', '/auth/email/start', { email }, headers);
const verifyCode = (email, code, headers = {}) =>
  server.request(null, 'POST', '/auth/email/verify', { email, code }, headers);

async function startSignIn(email = createEmailAddress()) {
  await requestCode(email);
  const code = getEmailedCode(server, email);
  return { email, code, wrongCode: getWrongCode(code) };
}

async function submitWrongCodes({ email, wrongCode }, attemptCount) {
  const responses = await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
  return responses.map(({ statusCode }) => statusCode).toSorted();
}

describe('signing in', () => {
  it('creates a user in the language of the request', async () => {
    const { email, code } = await startSignIn();

    const tokenPair = (await verifyCode(email, code, { 'accept-language': 'sk-SK' })).json();

    const profile = (await requestProfile(server, tokenPair)).json();
    expect(profile).toMatchObject({ id: tokenPair.userId, email, language: 'sk', authProvider: 'email' });
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const user = await createUser(server);
    await requestCode(`  ${user.email.toUpperCase()} `);

    const response = await verifyCode(`${user.email}\n`, getEmailedCode(server, user.email));

    expect(response.json().userId).toBe(user.id);
  });

  it('accepts a code that is pasted with spaces', async () => {
    const { email, code } = await startSignIn();

    expect((await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).statusCode).toBe(200);
  });

  it.each(['jana', 'jana@', 'a@example.com, b@example.com', `${'a'.repeat(250)}@example.com`])(
    'refuses the address %s',
    async (email) => {
      const response = await requestCode(email);

      expect(response.json().error.fieldErrors.email).toBe('Enter an email address, such as name@company.sk.');
    },
  );

  it('gives the same answer for an address with and without an account', async () => {
    const user = await createUser(server);

    const [known, unknown] = [await requestCode(user.email), await requestCode(createEmailAddress())];

    expect([known.statusCode, known.json()]).toEqual([unknown.statusCode, unknown.json()]);
  });

  it('answers 503 when the SMTP server refuses the email', async () => {
    vi.spyOn(server.dependencies.mailSender, 'send').mockRejectedValueOnce(new Error('451 try later'));

    const response = await requestCode(createEmailAddress());

    expect([response.statusCode, response.json().error.code]).toEqual([503, 'email_not_sent']);
  });

  it.each([
    ['sk', 'Prijato: Váš prihlasovací kód'],
    ['en', 'Prijato: Your sign-in code'],
  ])('sends the %s email with the code as its only 6-digit number', async (language, subject) => {
    await requestCode('user123456@example.com', { 'accept-language': language });

    expect(server.emails[0].subject).toBe(subject);
    expect(server.emails[0].text.match(/\d{6}/g)).toHaveLength(1);
  });

  it('logs neither the address nor a token', async () => {
    const email = createEmailAddress();

    const { accessToken, refreshToken } = await signInByEmail(server, email);

    expect([email, accessToken, refreshToken].filter((value) => server.logLines.join().includes(value))).toEqual([]);
  });
});

describe('a code', () => {
  it('is stored hashed', async () => {
    const { email, code } = await startSignIn();

    const [row] = await server.db.select().from(emailCodes).where(eq(emailCodes.email, email));

    expect(row.codeHash).not.toContain(code);
  });

  it('works once, also in parallel requests', async () => {
    const { email, code } = await startSignIn();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 400, 400]);
  });

  it('does not work for another address', async () => {
    const { code } = await startSignIn();

    expect((await verifyCode(createEmailAddress(), code)).json().error.code).toBe('invalid_code');
  });

  it.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms gives the error %s', async (elapsedMs, expectedErrorCode) => {
    const { email, code } = await startSignIn();

    server.clock.advance(elapsedMs);

    expect((await verifyCode(email, code)).json().error?.code).toBe(expectedErrorCode);
  });

  it('is deleted a day after its expiry', async () => {
    const { email } = await startSignIn();

    server.clock.advance(25 * 60 * MINUTE_MS);
    await server.runScheduledJob('delete_expired_email_codes');

    expect(await server.db.$count(emailCodes, eq(emailCodes.email, email))).toBe(0);
  });
});

describe('failed attempts', () => {
  it('leave the code valid after four', async () => {
    const signIn = await startSignIn();

    await submitWrongCodes(signIn, 4);

    expect((await verifyCode(signIn.email, signIn.code)).statusCode).toBe(200);
  });

  it('lock the address for 15 minutes after five, also against the correct code', async () => {
    const signIn = await startSignIn();
    await submitWrongCodes(signIn, 5);

    server.clock.advance(MINUTE_MS);
    const response = await verifyCode(signIn.email, signIn.code);

    expect([response.statusCode, response.json().error.retryAfterSeconds]).toEqual([429, 14 * 60]);
  });

  it('do not grow in number when they are parallel', async () => {
    const statuses = await submitWrongCodes(await startSignIn(), 20);

    expect(statuses).toEqual([...Array(4).fill(400), ...Array(16).fill(429)]);
  });

  it('still count after a new code is sent', async () => {
    const signIn = await startSignIn();
    await submitWrongCodes(signIn, 4);

    server.clock.advance(11 * MINUTE_MS);
    await server.runScheduledJob('delete_expired_email_codes');

    expect(await submitWrongCodes(await startSignIn(signIn.email), 1)).toEqual([429]);
  });

  it('do not include a code of the wrong length', async () => {
    const { email, code } = await startSignIn();

    await submitWrongCodes({ email, wrongCode: '12345' }, 5);

    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  it('stop new codes during the lock', async () => {
    const signIn = await startSignIn();
    await submitWrongCodes(signIn, 5);

    expect((await requestCode(signIn.email)).statusCode).toBe(429);
  });

  it('allow a new code after the lock', async () => {
    const signIn = await startSignIn();
    await submitWrongCodes(signIn, 5);

    server.clock.advance(15 * MINUTE_MS);

    expect(await signInByEmail(server, signIn.email)).toHaveProperty('accessToken');
  });
});

describe('the rate limit', () => {
  it('allows 8 unused codes an hour for one address', async () => {
    const email = createEmailAddress();

    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

    expect(server.emails).toHaveLength(8);
  });

  it('of an address restarts at each sign-in', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 8; index++) await signInByEmail(server, email);

    expect((await requestCode(email)).statusCode).toBe(200);
  });

  it('allows EMAIL_CODES_PER_CLIENT_PER_HOUR codes for one client', async () => {
    await Promise.all(Array.from({ length: 15 }, () => requestCode(createEmailAddress())));

    expect(server.emails).toHaveLength(12);
  });
});
