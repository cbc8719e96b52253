import { describe, expect, it } from 'vitest';
import { addCompany, createDic, getCompany } from '../../../testing/company-factories.js';
import { addMember, createCompany, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createTopUp } from '../../../testing/wallet-factories.js';

const server = await startTestServer();

const DETAILS = { name: 'Lipka s.r.o.', ico: '52 104 873', dic: 'SK2120000014' };

it('tells the fee, the support address and the tax portal before sign-in', async () => {
  const response = await server.request(null, 'GET', '/service-info');

  expect(response.json()).toEqual({
    feeCents: 10,
    supportEmail: 'podpora@prijato.example',
    taxPortalUrl: server.dependencies.config.TAX_PORTAL_URL,
  });
});

describe('adding a company', () => {
  it('lists it as pending, with the caller as owner and a balance of 0', async () => {
    const user = await createUser(server);

    await server.request(user, 'POST', '/companies', DETAILS);

    expect((await server.request(user, 'GET', '/companies')).json().items).toMatchObject([
      {
        ico: '52104873',
        peppolId: '0245:2120000014',
        status: 'pending_registration',
        role: 'owner',
        walletBalanceCents: 0,
        feeCents: 10,
      },
    ]);
  });

  it('names each faulty field in the language of the request', async () => {
    const body = { ...DETAILS, name: '', dic: '212' };

    const response = await server.request(await createUser(server), 'POST', '/companies', body, {
      'accept-language': 'sk',
    });

    expect(response.json().error.fieldErrors).toEqual({ name: 'Zadajte názov firmy.', dic: 'DIČ má 10 číslic.' });
  });

  it('ignores a status and a balance in the request', async () => {
    const body = { ...DETAILS, status: 'active', walletBalanceCents: 500 };

    const response = await server.request(await createUser(server), 'POST', '/companies', body);

    expect(response.json()).toMatchObject({ status: 'pending_registration', walletBalanceCents: 0 });
  });

  it('creates one company when the request is sent twice at once', async () => {
    const user = await createUser(server);

    const responses = await Promise.all([1, 2].map(() => server.request(user, 'POST', '/companies', DETAILS)));

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([201, 409]);
  });
});

describe('correcting a company', () => {
  it('derives the Peppol ID from the new DIČ', async () => {
    const company = await addCompany(server);
    const dic = createDic();

    const response = await server.request(company.owner, 'PATCH', `/companies/${company.id}`, { ...DETAILS, dic });

    expect(response.json().peppolId).toBe(`0245:${dic}`);
  });

  it('is refused once the company is active', async () => {
    const company = await createCompany(server);

    const response = await server.request(company.owner, 'PATCH', `/companies/${company.id}`, DETAILS);

    expect(response.json().error.code).toBe('company_not_pending');
  });
});

describe('the list', () => {
  it('is in Slovak alphabetical order', async () => {
    const user = await createUser(server);
    for (const name of ['Chata', 'Hora', 'Čaj'])
      await addMember(server, await createCompany(server, { name }), 'processor', user);

    const { items } = (await server.request(user, 'GET', '/companies')).json();

    expect(items.map(({ name }) => name)).toEqual(['Čaj', 'Hora', 'Chata']);
  });

  it.each([
    ['owner', 'active', { canPay: true, canTopUp: true, canManage: true, canRemove: false }],
    ['owner', 'pending_registration', { canPay: true, canTopUp: true, canManage: true, canRemove: true }],
    ['owner', 'suspended', { canPay: false, canTopUp: false, canManage: true, canRemove: false }],
    ['operator', 'pending_registration', { canPay: true, canTopUp: true, canManage: false, canRemove: false }],
    ['processor', 'active', { canPay: false, canTopUp: false, canManage: false, canRemove: false }],
  ])('gives the permissions of the %s of a company that is %s', async (role, status, permissions) => {
    const member = await addMember(server, await createCompany(server, { status }), role);

    expect((await server.request(member, 'GET', '/companies')).json().items[0].permissions).toEqual(permissions);
  });

  it('allows no removal after a top-up', async () => {
    const company = await addCompany(server);

    await createTopUp(server, company);

    expect((await getCompany(server, company)).permissions.canRemove).toBe(false);
  });

  it.each([
    ['operator', true],
    ['owner', false],
  ])('with another %s, gives isSoleOwner %s', async (role, isSoleOwner) => {
    const company = await createCompany(server);

    await addMember(server, company, role);

    expect(await getCompany(server, company)).toMatchObject({ isSoleOwner });
  });
});

it("turns off only the caller's notifications", async () => {
  const company = await createCompany(server);
  const operator = await addMember(server, company, 'operator');

  const response = await server.request(operator, 'PUT', `/companies/${company.id}/notifications`, { enabled: false });

  expect([response.json().notificationsEnabled, (await getCompany(server, company)).notificationsEnabled]).toEqual([
    false,
    true,
  ]);
});
