import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createInvite } from '../../../testing/account-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { memberships } from '../companies/tables.js';

const server = await startTestServer();

const changeRole = (caller, company, member, role) =>
  server.request(caller, 'PATCH', `/companies/${company.id}/members/${member.id}`, { role });
const removeMember = (caller, company, member) =>
  server.request(caller, 'DELETE', `/companies/${company.id}/members/${member.id}`);
const countOwners = (company) =>
  server.db.$count(memberships, and(eq(memberships.companyId, company.id), eq(memberships.role, 'owner')));

it('lists the members of one company, owners first', async () => {
  const company = await createCompany(server);
  const processor = await addMember(server, company, 'processor');
  await createCompany(server);

  const response = await server.request(company.owner, 'GET', `/companies/${company.id}/members`);

  expect(response.json().items).toMatchObject([
    { userId: company.owner.id, role: 'owner' },
    { userId: processor.id, email: processor.email, role: 'processor' },
  ]);
});

describe('a role change', () => {
  it('applies to the next request', async () => {
    const company = await createCompany(server);
    const member = await addMember(server, company, 'processor');

    await changeRole(company.owner, company, member, 'owner');

    expect((await server.request(member, 'GET', `/companies/${company.id}/members`)).statusCode).toBe(200);
  });

  it('is refused to a member who promotes themselves', async () => {
    const company = await createCompany(server);
    const operator = await addMember(server, company, 'operator');

    expect((await changeRole(operator, company, operator, 'owner')).statusCode).toBe(403);
  });

  it('answers 404 for a member of another company', async () => {
    const [company, otherCompany] = [await createCompany(server), await createCompany(server)];

    expect((await changeRole(company.owner, company, otherCompany.owner, 'processor')).statusCode).toBe(404);
  });
});

describe('a removed member', () => {
  it('loses access at once', async () => {
    const company = await createCompany(server);
    const member = await addMember(server, company, 'operator');

    await removeMember(company.owner, company, member);

    expect((await server.request(member, 'GET', `/companies/${company.id}/invoices`)).statusCode).toBe(404);
  });

  it('cannot return through an invite that they sent as an owner', async () => {
    const company = await createCompany(server);
    const secondAccount = await createUser(server);
    const { code } = await createInvite(server, company, secondAccount.email);

    await removeMember(await addMember(server, company, 'owner'), company, company.owner);

    expect((await server.request(secondAccount, 'POST', '/invites/accept', { code })).json().error.code).toBe(
      'invite_revoked',
    );
  });

  it('cannot return through an unused invite that they received', async () => {
    const company = await createCompany(server);
    const member = await createUser(server);
    const { code } = await createInvite(server, company, member.email);
    await addMember(server, company, 'operator', member);

    await removeMember(await addMember(server, company, 'owner'), company, member);

    expect((await server.request(member, 'POST', '/invites/accept', { code })).json().error.code).toBe(
      'invite_revoked',
    );
  });
});

describe('leaving', () => {
  it.each(['processor', 'operator', 'owner'])('is allowed to the %s of a company with another owner', async (role) => {
    const company = await createCompany(server);
    const member = await addMember(server, company, role);

    expect((await removeMember(member, company, member)).statusCode).toBe(204);
  });

  it('is allowed to the last owner of a closed company', async () => {
    const company = await createCompany(server, { status: 'closed', closedAt: server.clock.now() });

    expect((await removeMember(company.owner, company, company.owner)).statusCode).toBe(204);
  });
});

describe('the last owner', () => {
  it('cannot leave', async () => {
    const company = await createCompany(server);
    await addMember(server, company, 'operator');

    expect((await removeMember(company.owner, company, company.owner)).json().error.code).toBe('last_owner');
  });

  it('cannot be demoted', async () => {
    const company = await createCompany(server);

    expect((await changeRole(company.owner, company, company.owner, 'operator')).json().error.code).toBe('last_owner');
  });

  it.each([
    ['leave', (caller, company) => removeMember(caller, company, caller)],
    ['demote themselves', (caller, company) => changeRole(caller, company, caller, 'operator')],
    ['remove each other', (caller, company, other) => removeMember(caller, company, other)],
    ['demote each other', (caller, company, other) => changeRole(caller, company, other, 'operator')],
    ['delete their accounts', (caller) => server.request(caller, 'DELETE', '/me')],
  ])('remains when two owners %s at once', async (_description, sendRequest) => {
    const ownerCounts = [];
    for (let index = 0; index < 5; index++) {
      const company = await createCompany(server);
      const secondOwner = await addMember(server, company, 'owner');

      await Promise.all([
        sendRequest(company.owner, company, secondOwner),
        sendRequest(secondOwner, company, company.owner),
      ]);

      ownerCounts.push(await countOwners(company));
    }
    expect(ownerCounts).toEqual([1, 1, 1, 1, 1]);
  });
});
