import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import {
  createReceivingCompany,
  deliverDocument,
  listStoredInvoices,
  sendDocument,
} from '../../../testing/company-factories.js';
import { createCompany } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { companies } from '../companies/tables.js';
import { pollCompanies } from './poll.js';

const server = await startTestServer();
const { accessPoint, dependencies, db } = server;

beforeEach(() => db.update(companies).set({ status: 'closed' }));

async function takePolledIds() {
  const { rows } = await db.execute(
    sql`delete from graphile_worker._private_jobs returning payload ->> 'companyId' as id`,
  );
  return rows.map(({ id }) => id);
}

it('finds a document whose webhook was dropped', async () => {
  const company = await createReceivingCompany(server);
  accessPoint.addFault({ type: 'dropped_webhook' });
  await deliverDocument(server, company);
  const earlierInvoices = await listStoredInvoices(server, company);

  await server.runScheduledJob('poll_access_point');

  expect([earlierInvoices.length, (await listStoredInvoices(server, company)).length]).toEqual([0, 1]);
});

it('acknowledges a document again that the access point lists after its acknowledgement', async () => {
  const company = await createReceivingCompany(server);
  accessPoint.addFault({ type: 'repeated_document', count: 1 });
  await deliverDocument(server, company);

  await server.runScheduledJob('poll_access_point');

  expect([(await listStoredInvoices(server, company)).length, accessPoint.state.inboxes[company.peppolId]]).toEqual([
    1,
    [],
  ]);
});

it('lets a participant that a webhook names go first', async () => {
  const [polledCompany, namedCompany] = [await createReceivingCompany(server), await createReceivingCompany(server)];
  accessPoint.addFault({ type: 'dropped_webhook', count: 1 });
  await sendDocument(server, polledCompany);
  await pollCompanies(dependencies);

  await deliverDocument(server, namedCompany);

  expect(accessPoint.state.acknowledgedDocuments.slice(-2).map(({ receiver }) => receiver)).toEqual([
    namedCompany.peppolId,
    polledCompany.peppolId,
  ]);
});

it('takes 15 companies a minute under a limit of 60, and the others next', async () => {
  const limitedDependencies = {
    ...dependencies,
    config: { ...dependencies.config, ACCESS_POINT_REQUESTS_PER_MINUTE: 60 },
  };
  await Promise.all(Array.from({ length: 20 }, () => createCompany(server)));

  await pollCompanies(limitedDependencies);
  const firstIds = await takePolledIds();
  await pollCompanies(limitedDependencies);

  expect([firstIds.length, new Set([...firstIds, ...(await takePolledIds())]).size]).toEqual([15, 20]);
});

it('deletes a failed fetch that a newer one has superseded', async () => {
  await sendDocument(server, await createReceivingCompany(server));
  await db.execute(sql`update graphile_worker._private_jobs set key = null, attempts = max_attempts`);

  await pollCompanies(dependencies);

  expect(await takePolledIds()).toHaveLength(1);
});
