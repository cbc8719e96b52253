import { describe, expect, it } from 'vitest';
import { addEmail, createEmailAddress, getEmailedCode, signInByEmail } from '../../../testing/account-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

const getProfile = async (user) => (await server.request(user, 'GET', '/me')).json();

describe('preferences', () => {
  it('change only in the fields that the request names', async () => {
    const user = await createUser(server, { language: 'sk' });

    await server.request(user, 'PATCH', '/me', { reminderNotificationsEnabled: false });

    expect(await getProfile(user)).toMatchObject({
      language: 'sk',
      invoiceNotificationsEnabled: true,
      reminderNotificationsEnabled: false,
    });
  });

  it('do not include the address', async () => {
    const user = await createUser(server);

    const response = await server.request(user, 'PATCH', '/me', { email: 'other@example.com' });

    expect(response.json().email).toBe(user.email);
  });
});

describe('the active company', () => {
  it('is remembered', async () => {
    const company = await createCompany(server);

    await server.request(company.owner, 'PUT', '/me/active-company', { companyId: company.id });

    expect((await getProfile(company.owner)).activeCompanyId).toBe(company.id);
  });

  it('is null after the membership ends', async () => {
    const company = await createCompany(server);
    const member = await addMember(server, company, 'operator');
    await server.request(member, 'PUT', '/me/active-company', { companyId: company.id });

    await server.request(company.owner, 'DELETE', `/companies/${company.id}/members/${member.id}`);

    expect((await getProfile(member)).activeCompanyId).toBeNull();
  });
});

describe('a second address', () => {
  it('replaces a relay address as the primary one', async () => {
    const user = await createUser(server, { email: createEmailAddress('privaterelay.appleid.com') });
    const email = createEmailAddress();
    server.clock.advance(1);

    const response = await addEmail(server, user, email);

    expect(response.json()).toMatchObject({ email, emails: [user.email, email], hasRelayEmail: true });
  });

  it('leaves an ordinary primary address', async () => {
    const user = await createUser(server);

    const response = await addEmail(server, user, createEmailAddress());

    expect(response.json()).toMatchObject({ email: user.email, hasRelayEmail: false });
  });

  it('signs in to the same account', async () => {
    const user = await createUser(server);
    const email = createEmailAddress();

    await addEmail(server, user, email);

    expect((await signInByEmail(server, email)).userId).toBe(user.id);
  });

  it('is refused when another user has it', async () => {
    const [user, otherUser] = [await createUser(server), await createUser(server)];

    expect((await addEmail(server, user, otherUser.email)).json().error.code).toBe('email_in_use');
  });

  it('is not added with the code that another user requested', async () => {
    const [user, otherUser, email] = [await createUser(server), await createUser(server), createEmailAddress()];
    await server.request(otherUser, 'POST', '/me/emails/start', { email });

    const response = await server.request(user, 'POST', '/me/emails/verify', {
      email,
      code: getEmailedCode(server, email),
    });

    expect(response.json().error.code).toBe('invalid_code');
  });

  it('gets at most 12 codes an hour, of which one user can request 8', async () => {
    const email = createEmailAddress();
    const emailCounts = [];

    for (const user of [await createUser(server), await createUser(server)]) {
      await Promise.all(Array.from({ length: 15 }, () => server.request(user, 'POST', '/me/emails/start', { email })));
      emailCounts.push(server.emails.length);
    }

    expect(emailCounts).toEqual([8, 12]);
  });

  it('has a code that does not sign in', async () => {
    const email = createEmailAddress();
    await server.request(await createUser(server), 'POST', '/me/emails/start', { email });

    const response = await server.request(null, 'POST', '/auth/email/verify', {
      email,
      code: getEmailedCode(server, email),
    });

    expect(response.json().error.code).toBe('invalid_code');
  });
});
