import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addEmail, createEmailAddress, createInvite } from '../../../testing/account-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { companies } from '../companies/tables.js';
import { generateInviteCode } from './invite-code.js';

const DAY_MS = 86_400_000;
const server = await startTestServer();

const listItems = async (user, url) => (await server.request(user, 'GET', url)).json().items;
const listSentInvites = (company) => listItems(company.owner, `/companies/${company.id}/invites`);
const sendInvite = (company, email, role = 'operator') =>
  server.request(company.owner, 'POST', `/companies/${company.id}/invites`, { email, role });
const acceptInvite = (user, code) => server.request(user, 'POST', '/invites/accept', { code });
const getAcceptanceError = async (user, code) => (await acceptInvite(user, code)).json().error?.code;
const revokeInvite = (company, invite) => server.request(company.owner, 'DELETE', `/invites/${invite.id}`);

async function inviteUser(role = 'operator') {
  const [company, invitee] = [await createCompany(server), await createUser(server)];
  const invite = await createInvite(server, company, invitee.email, role);
  return { company, invitee, invite, code: invite.code };
}

describe('inviting', () => {
  it('generates 8 characters without look-alikes', () => {
    const codes = Array.from({ length: 500 }, generateInviteCode);

    expect(codes.filter((code) => !/^[A-Z\d]{8}$/.test(code) || /[0OQ1IL2Z5S8BUV]/.test(code))).toEqual([]);
  });

  it('emails the code, the company and the inviter', async () => {
    const { company, invitee, code } = await inviteUser();

    await server.runJobs();

    expect(server.emails).toMatchObject([{ to: invitee.email, subject: 'Prijato: Invite to Kaviareň Lipka s.r.o.' }]);
    expect(server.emails[0].text).toContain(code);
    expect(server.emails[0].text).toContain(company.owner.email);
  });

  it('writes in the language of an invitee who has an account', async () => {
    const invitee = await createUser(server, { language: 'sk' });
    await sendInvite(await createCompany(server), invitee.email);

    await server.runJobs();

    expect(server.emails[0].text).toContain('vás pozýva');
  });

  it('sends no email for an invite that is already revoked', async () => {
    const { company, invite } = await inviteUser();

    await revokeInvite(company, invite);
    await server.runJobs();

    expect(server.emails).toEqual([]);
  });

  it('refuses the owner role', async () => {
    expect((await sendInvite(await createCompany(server), createEmailAddress(), 'owner')).statusCode).toBe(400);
  });

  it('refuses the address of a member, in any letter case', async () => {
    const company = await createCompany(server);

    expect((await sendInvite(company, ` ${company.owner.email.toUpperCase()}`)).json().error.code).toBe(
      'already_member',
    );
  });

  it('replaces the earlier invite to the same address', async () => {
    const { company, invitee } = await inviteUser('operator');

    await Promise.all([
      sendInvite(company, invitee.email, 'processor'),
      sendInvite(company, invitee.email, 'processor'),
    ]);

    expect(await listSentInvites(company)).toMatchObject([{ role: 'processor', status: 'pending' }]);
  });

  it('stops after 50 invites in a day', async () => {
    const company = await createCompany(server);
    await Promise.all(Array.from({ length: 50 }, () => sendInvite(company, createEmailAddress())));

    expect((await sendInvite(company, createEmailAddress())).statusCode).toBe(429);
  });
});

describe('accepting', () => {
  it.each(['operator', 'processor'])('adds the company to the picker with the role %s', async (role) => {
    const { company, invitee, code } = await inviteUser(role);

    expect((await acceptInvite(invitee, code)).json()).toEqual({ companyId: company.id });

    expect(await listItems(invitee, '/companies')).toMatchObject([{ id: company.id, role }]);
  });

  it('ignores letter case, spaces and a hyphen', async () => {
    const { invitee, code } = await inviteUser();

    expect((await acceptInvite(invitee, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase())).statusCode).toBe(200);
  });

  it('names the length for a code of 7 characters', async () => {
    const response = await acceptInvite(await createUser(server), 'ACDEFGH');

    expect(response.json().error.fieldErrors.code).toBe('An invite code has 8 characters.');
  });

  it('works with a second verified address', async () => {
    const [user, email] = [await createUser(server), createEmailAddress()];
    const { code } = await createInvite(server, await createCompany(server), email);

    await addEmail(server, user, email);

    expect((await acceptInvite(user, code)).statusCode).toBe(200);
  });

  it('is refused to another address', async () => {
    const { code } = await inviteUser();

    expect(await getAcceptanceError(await createUser(server), code)).toBe('invalid_invite_code');
  });

  it('works once, also in parallel requests', async () => {
    const { invitee, code } = await inviteUser();

    const responses = await Promise.all([acceptInvite(invitee, code), acceptInvite(invitee, code)]);

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 409]);
  });

  it.each([
    [7 * DAY_MS - 1, undefined],
    [7 * DAY_MS, 'invite_expired'],
  ])('after %i ms gives the error %s', async (elapsedMs, expectedErrorCode) => {
    const { invitee, code } = await inviteUser();

    server.clock.advance(elapsedMs);

    expect(await getAcceptanceError(invitee, code)).toBe(expectedErrorCode);
  });

  it('and a parallel revocation do not both succeed', async () => {
    const { company, invitee, invite, code } = await inviteUser();

    const responses = await Promise.all([acceptInvite(invitee, code), revokeInvite(company, invite)]);

    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(1);
  });

  it('is refused once the company is closed', async () => {
    const { company, invitee, code } = await inviteUser();

    await server.db
      .update(companies)
      .set({ status: 'closed', closedAt: server.clock.now() })
      .where(eq(companies.id, company.id));

    expect(await getAcceptanceError(invitee, code)).toBe('invite_revoked');
  });

  it('does not demote a user who is already an owner', async () => {
    const { company, invitee, code } = await inviteUser('processor');
    await addMember(server, company, 'owner', invitee);

    await acceptInvite(invitee, code);

    expect(await listItems(invitee, '/companies')).toMatchObject([{ role: 'owner' }]);
  });

  it('is refused after 5 wrong codes', async () => {
    const { invitee, code } = await inviteUser();

    await Promise.all(Array.from({ length: 5 }, () => acceptInvite(invitee, '00000000')));

    expect(await getAcceptanceError(invitee, code)).toBe('rate_limited');
  });

  it('has no limit for an accountant with many invites', async () => {
    const accountant = await createUser(server);

    for (let index = 0; index < 7; index++) {
      await acceptInvite(accountant, (await createInvite(server, await createCompany(server), accountant.email)).code);
    }

    expect(await listItems(accountant, '/companies')).toHaveLength(7);
  });
});

describe('the list', () => {
  it('of the invitee holds only their pending invites, with the codes', async () => {
    const { company, invitee, code } = await inviteUser();
    const otherCompany = await createCompany(server);
    await revokeInvite(otherCompany, await createInvite(server, otherCompany, invitee.email));
    await createInvite(server, company);

    expect(await listItems(invitee, '/invites')).toMatchObject([
      { companyId: company.id, companyName: company.name, code },
    ]);
  });

  it('of the invitee omits an expired invite', async () => {
    const { invitee } = await inviteUser();

    server.clock.advance(7 * DAY_MS);

    expect(await listItems(invitee, '/invites')).toEqual([]);
  });

  it('of the invitee omits the invite of a closed company', async () => {
    const { company, invitee } = await inviteUser();

    await server.request(company.owner, 'DELETE', `/companies/${company.id}`);

    expect(await listItems(invitee, '/invites')).toEqual([]);
  });

  it('of the owner shows an expired invite for 30 days', async () => {
    const { company } = await inviteUser();

    server.clock.advance(36 * DAY_MS);
    await server.runScheduledJob('delete_old_invites');
    expect(await listSentInvites(company)).toMatchObject([{ status: 'expired' }]);

    server.clock.advance(2 * DAY_MS);
    await server.runScheduledJob('delete_old_invites');
    expect(await listSentInvites(company)).toEqual([]);
  });
});
