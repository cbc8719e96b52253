import { describe, expect, it } from 'vitest';
import { getEmailedCode } from '../../../testing/account-factories.js';
import {
  addCompany,
  createDic,
  createReceivingCompany,
  deliverDocument,
  getCompany,
  listStoredInvoices,
  selectProvider,
} from '../../../testing/company-factories.js';
import { addMember, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';

const OFFICIAL_EMAIL = 'konatel@lipka.example';

const server = await startTestServer();

function postRegistration(company, action, body) {
  return server.request(company.owner, 'POST', `/companies/${company.id}/registration/${action}`, body);
}

async function addListedCompany(officialEmail) {
  const company = await addCompany(server);
  selectProvider(server, company, officialEmail);
  await server.runJobs();
  return company;
}

async function requestCode(company) {
  await postRegistration(company, 'code');
  return getEmailedCode(server, OFFICIAL_EMAIL);
}

describe('a company that has not selected the provider', () => {
  it('is asked to select it', async () => {
    const company = await addCompany(server);

    expect((await postRegistration(company, 'check')).json().registrationStep).toBe('select_provider');
  });

  it.each(['code', 'review'])('is refused a %s', async (action) => {
    const company = await addCompany(server);

    expect((await postRegistration(company, action)).json().error.code).toBe('provider_not_selected');
  });

  it('is told when the check cannot reach the access point', async () => {
    const company = await addCompany(server);
    server.accessPoint.addFault({ type: 'server_error' });

    expect((await postRegistration(company, 'check')).json().error.code).toBe('access_point_unavailable');
  });
});

describe('an owner who is signed in with the official address', () => {
  it('needs no step after adding the company', async () => {
    const [owner, dic] = [await createUser(server), createDic()];
    selectProvider(server, { dic }, ` ${owner.email.toUpperCase()} `);

    const company = await addCompany(server, { owner, dic });
    await server.runJobs();

    expect(await getCompany(server, company)).toMatchObject({ status: 'active', registrationStep: null });
  });

  it('is found by the periodic job after selecting the provider', async () => {
    const company = await addCompany(server);
    await server.runJobs();

    selectProvider(server, company, company.owner.email);
    await server.runScheduledJob('check_registrations');

    expect((await getCompany(server, company)).status).toBe('active');
  });

  it('is found by the check', async () => {
    const company = await addCompany(server);

    selectProvider(server, company, company.owner.email);

    expect((await postRegistration(company, 'check')).json().registrationStep).toBe('activating');
  });
});

describe('an owner with another address', () => {
  it('sees only the masked official address', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);

    expect(await getCompany(server, company)).toMatchObject({
      registrationStep: 'verify_email',
      maskedOfficialEmail: 'k•••@lipka.example',
    });
  });

  it('is named in the email with the code', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);

    await postRegistration(company, 'code');

    expect(server.emails).toMatchObject([{ to: OFFICIAL_EMAIL, text: expect.stringContaining(company.owner.email) }]);
  });

  it('activates the company with the code', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);

    await postRegistration(company, 'verify', { code: await requestCode(company) });
    await server.runJobs();

    expect((await getCompany(server, company)).status).toBe('active');
  });

  it('proves nothing with a wrong code', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);
    const wrongCode = (await requestCode(company)) === '000000' ? '000001' : '000000';

    await postRegistration(company, 'verify', { code: wrongCode });

    expect((await getCompany(server, company)).registrationStep).toBe('verify_email');
  });

  it('cannot use the code for another DIČ with the same official address', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);
    const code = await requestCode(company);
    const dic = createDic();
    selectProvider(server, { dic }, OFFICIAL_EMAIL);
    await server.request(company.owner, 'PATCH', `/companies/${company.id}`, {
      name: company.name,
      ico: company.ico,
      dic,
    });
    await server.runJobs();

    expect((await postRegistration(company, 'verify', { code })).json().error.code).toBe('invalid_code');
  });

  it('loses the proof by changing the DIČ', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);
    await postRegistration(company, 'verify', { code: await requestCode(company) });
    const dic = createDic();
    selectProvider(server, { dic }, 'other@example.com');

    await server.request(company.owner, 'PATCH', `/companies/${company.id}`, {
      name: company.name,
      ico: company.ico,
      dic,
    });
    await server.runJobs();

    expect((await getCompany(server, company)).registrationStep).toBe('verify_email');
  });
});

describe('a review', () => {
  it('is the next step when the tax portal has no address', async () => {
    const company = await addListedCompany(undefined);

    expect((await getCompany(server, company)).registrationStep).toBe('manual_review');
  });

  it('is reported to support once', async () => {
    const company = await addListedCompany(OFFICIAL_EMAIL);

    await postRegistration(company, 'review');
    await postRegistration(company, 'review');
    await server.runJobs();

    expect(server.emails).toMatchObject([{ to: 'podpora@prijato.example', text: expect.stringContaining(company.id) }]);
  });
});

describe("an unauthorized user with someone else's DIČ", () => {
  async function addBothCompanies() {
    const owner = await createUser(server);
    const unauthorizedCompany = await addListedCompany(owner.email);
    const realCompany = await addCompany(server, { owner, dic: unauthorizedCompany.dic });
    await server.runJobs();
    return { unauthorizedCompany, realCompany };
  }

  it('does not stop the real owner from registering', async () => {
    const { realCompany } = await addBothCompanies();

    expect((await getCompany(server, realCompany)).status).toBe('active');
  });

  it('gets none of its documents', async () => {
    const { unauthorizedCompany, realCompany } = await addBothCompanies();

    await deliverDocument(server, realCompany);

    expect(await listStoredInvoices(server, unauthorizedCompany)).toEqual([]);
    expect(await listStoredInvoices(server, realCompany)).toHaveLength(1);
  });

  it('is told that the company is registered, without its address', async () => {
    const { dic } = await createReceivingCompany(server);

    expect(await addCompany(server, { dic })).toMatchObject({
      registrationStep: 'already_registered',
      maskedOfficialEmail: null,
    });
  });

  it('proves nothing by making the real owner a member', async () => {
    const realOwner = await createUser(server);
    const company = await addListedCompany(realOwner.email);

    await addMember(server, company, 'owner', realOwner);
    await postRegistration({ ...company, owner: realOwner }, 'check');

    expect((await getCompany(server, company)).registrationStep).toBe('verify_email');
  });

  it("cannot use up the real owner's codes", async () => {
    const unauthorizedCompany = await addListedCompany(OFFICIAL_EMAIL);
    const realCompany = await addCompany(server, { dic: unauthorizedCompany.dic });

    for (let count = 0; count < 10; count++) await postRegistration(unauthorizedCompany, 'code');

    expect((await postRegistration(realCompany, 'code')).statusCode).toBe(200);
  });
});
