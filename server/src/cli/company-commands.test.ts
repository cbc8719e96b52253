import { describe, expect, it } from 'vitest';
import {
  addCompany,
  createReceivingCompany,
  deliverDocument,
  getCompany,
  listStoredInvoices,
  selectProvider,
} from '../../testing/company-factories.js';
import { startTestServer } from '../../testing/test-server.js';

const server = await startTestServer();
const { accessPoint } = server;

function runRecordedCommand(...commandArguments) {
  return server.runCommand(...commandArguments, '--reason', 'ticket 12');
}

async function addCompanyInReview() {
  const company = await addCompany(server);
  selectProvider(server, company, 'konatel@lipka.example');
  await server.runJobs();
  await server.request(company.owner, 'POST', `/companies/${company.id}/registration/review`);
  return company;
}

it('lists a registration in review first, with both addresses', async () => {
  const company = await addCompanyInReview();
  await addCompany(server);

  const [registration] = await server.runCommand('list-registrations');

  expect(registration).toMatchObject({
    companyId: company.id,
    registrationStep: 'manual_review',
    officialEmail: 'konatel@lipka.example',
    registrantEmail: company.owner.email,
  });
});

it('activates an approved registration', async () => {
  const company = await addCompanyInReview();

  await runRecordedCommand('approve-registration', company.id);
  await server.runJobs();

  expect((await getCompany(server, company)).status).toBe('active');
});

it('refuses to approve a company that has not selected the provider', async () => {
  const company = await addCompany(server);

  await expect(runRecordedCommand('approve-registration', company.id)).rejects.toThrow('received select_provider');
});

it("keeps a suspended company's documents waiting until it is reactivated", async () => {
  const company = await createReceivingCompany(server);
  await runRecordedCommand('suspend-company', company.id);
  await deliverDocument(server, company);
  const earlierInvoices = await listStoredInvoices(server, company);

  await runRecordedCommand('reactivate-company', company.id);
  await server.runJobs();

  expect([earlierInvoices.length, (await listStoredInvoices(server, company)).length]).toEqual([0, 1]);
});

it('refuses to reactivate a pending company', async () => {
  const company = await addCompany(server);

  await expect(runRecordedCommand('reactivate-company', company.id)).rejects.toThrow('must be suspended');
});

it('renews a webhook that the provider has lost', async () => {
  const company = await createReceivingCompany(server);
  accessPoint.state.webhooks = [];

  await runRecordedCommand('renew-webhooks');
  await server.runJobs();
  await deliverDocument(server, company);

  expect(await listStoredInvoices(server, company)).toHaveLength(1);
});

describe('list-participant-issues', () => {
  async function listIssues({ peppolId }) {
    await server.runScheduledJob('check_registrations');
    return (await server.runCommand('list-participant-issues'))
      .filter((row) => row.peppolId === peppolId)
      .map(({ issue }) => issue);
  }

  it('shows the participant of a closed company until the provider has deregistered it', async () => {
    const company = await createReceivingCompany(server);
    await server.request(company.owner, 'DELETE', `/companies/${company.id}`);
    const earlierIssues = await listIssues(company);

    accessPoint.removeParticipant(company.peppolId);

    expect([earlierIssues, await listIssues(company)]).toEqual([['deregister'], []]);
  });

  it('shows an active company that has moved to another provider', async () => {
    const company = await createReceivingCompany(server);

    accessPoint.removeParticipant(company.peppolId);

    expect(await listIssues(company)).toEqual(['not_receiving']);
  });
});
