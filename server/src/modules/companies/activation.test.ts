import { eq } from 'drizzle-orm';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import {
  addCompany,
  createDic,
  createReceivingCompany,
  deliverDocument,
  getCompany,
  listStoredInvoices,
  selectProvider,
  sendDocument,
} from '../../../testing/company-factories.js';
import { addMember } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { startJobRunner } from '../../infrastructure/jobs/job-runner.js';
import { createJobHandlers } from '../../job-handlers.js';
import { participants } from './tables.js';

const server = await startTestServer();
const { accessPoint, dependencies } = server;

afterEach(() => {
  accessPoint.settings.activationDelayMs = 0;
});

async function addProvenCompany() {
  const company = await addCompany(server);
  selectProvider(server, company, company.owner.email);
  return company;
}

async function getStatus(company) {
  return (await getCompany(server, company)).status;
}

it('pushes the activation to the owner only', async () => {
  const company = await addProvenCompany();
  const { pushToken } = await createDevice(server, company.owner);
  await createDevice(server, await addMember(server, company, 'operator'));

  await server.runJobs();

  expect(server.pushes).toMatchObject([{ pushToken, payload: { type: 'company_activated', companyId: company.id } }]);
});

it('fetches the documents that waited for the activation', async () => {
  const company = await addProvenCompany();
  await sendDocument(server, company);

  await server.runJobs();

  expect(await listStoredInvoices(server, company)).toHaveLength(1);
});

it('keeps the company pending until the provider reports SEND_AND_RECEIVE', async () => {
  accessPoint.settings.activationDelayMs = 5_000;
  const company = await addProvenCompany();
  await server.runJobs();
  const earlierStatus = await getStatus(company);

  server.clock.advance(5_000);
  await server.runJobs({ includeDelayed: true });

  expect([earlierStatus, await getStatus(company)]).toEqual(['pending_registration', 'active']);
});

it('stores the webhook secret encrypted', async () => {
  const { peppolId } = await createReceivingCompany(server);

  const [{ encryptedWebhookSecret }] = await server.db
    .select()
    .from(participants)
    .where(eq(participants.peppolId, peppolId));

  expect(encryptedWebhookSecret + Buffer.from(encryptedWebhookSecret, 'base64')).not.toContain('whsec_');
});

it.each(['listParticipants', 'activateParticipant', 'replaceParticipantAccess', 'createWebhook'])(
  'resumes after the response to %s is lost, with one activation and one webhook',
  async (operation) => {
    accessPoint.addFault({ type: 'lost_response', operation, count: 1 });
    const company = await addProvenCompany();
    await server.runJobs();

    await server.runJobs({ includeDelayed: true });

    expect(await getStatus(company)).toBe('active');
    expect(
      Object.values(accessPoint.state.activations).filter((peppolId) => peppolId === company.peppolId),
    ).toHaveLength(1);
    expect(accessPoint.state.webhooks.filter(({ peppolId }) => peppolId === company.peppolId)).toHaveLength(1);
  },
);

it('lets two companies receive that activate at the same moment on concurrent workers', async () => {
  const addedCompanies = [await addProvenCompany(), await addProvenCompany()];
  const runner = startJobRunner(
    createJobHandlers(dependencies).map((handler) => ({ ...handler, schedule: undefined })),
    dependencies.config,
    dependencies.logger,
  );
  onTestFinished(() => runner.stop());
  await expect
    .poll(() => Promise.all(addedCompanies.map(getStatus)), { timeout: 20_000 })
    .toEqual(['active', 'active']);

  for (const company of addedCompanies) await sendDocument(server, company);

  const countInvoices = async (company) => (await listStoredInvoices(server, company)).length;
  await expect.poll(() => Promise.all(addedCompanies.map(countInvoices)), { timeout: 20_000 }).toEqual([1, 1]);
});

it('activates only one of two proven companies with the same DIČ', async () => {
  const firstCompany = await addProvenCompany();
  const secondCompany = await addCompany(server, { dic: firstCompany.dic });
  await server.request(firstCompany.owner, 'POST', `/companies/${firstCompany.id}/registration/check`);
  await server.runCommand('approve-registration', secondCompany.id, '--reason', 'extract from the register');

  await server.runJobs();

  expect([await getStatus(firstCompany), await getStatus(secondCompany)].toSorted()).toEqual([
    'active',
    'pending_registration',
  ]);
});

it('does not activate a company whose DIČ is changed during the calls to the access point', async () => {
  const company = await addProvenCompany();
  vi.spyOn(dependencies.accessPoint.registry, 'replaceWebhook').mockImplementationOnce(async () => {
    await server.request(company.owner, 'PATCH', `/companies/${company.id}`, {
      name: company.name,
      ico: company.ico,
      dic: createDic(),
    });
    return 'whsec_secret';
  });

  await server.runJobs();

  expect((await getCompany(server, company)).registrationStep).toBe('select_provider');
});

it('activates a company after another participant has left the provider', async () => {
  accessPoint.removeParticipant((await createReceivingCompany(server)).peppolId);
  const company = await addProvenCompany();

  await server.runJobs();
  await deliverDocument(server, company);

  expect(await listStoredInvoices(server, company)).toHaveLength(1);
});

it('finds a participant on the second page of the list', async () => {
  for (let count = 0; count < 100; count++) selectProvider(server, { dic: createDic() });
  const company = await addProvenCompany();

  await server.runJobs();

  expect(await getStatus(company)).toBe('active');
});
