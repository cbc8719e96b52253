import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createReceivingCompany, deliverDocument, listStoredInvoices } from '../../testing/company-factories.js';
import { startTestServer } from '../../testing/test-server.js';
import { getWalletBalanceCents } from '../../testing/wallet-factories.js';
import { invoices } from '../modules/invoices/tables.js';

const server = await startTestServer();
const { accessPoint } = server;

async function listStalledDocuments(company) {
  return (await server.runCommand('list-stalled-documents')).filter(({ companyId }) => companyId === company.id);
}

it.each([
  ['oversized_response', { status: 'oversized' }],
  ['server_error', { status: 'failed', failureCount: 1, lastError: expect.stringContaining('status 500') }],
])('lists a document with the fault %s as stalled', async (type, expected) => {
  const company = await createReceivingCompany(server);
  accessPoint.addFault({ type, operation: 'getDocument' });

  await deliverDocument(server, company, { documentId: 'document-1' });

  expect(await listStalledDocuments(company)).toMatchObject([
    { documentId: 'document-1', peppolId: company.peppolId, ...expected },
  ]);
});

it('stops listing an oversized document that the provider no longer holds', async () => {
  const company = await createReceivingCompany(server);
  accessPoint.addFault({ type: 'oversized_response', operation: 'getDocument', count: 1 });
  await deliverDocument(server, company);

  accessPoint.state.inboxes[company.peppolId] = [];
  await deliverDocument(server, company);

  expect(await listStalledDocuments(company)).toEqual([]);
});

it('stops listing the documents of a purged company', async () => {
  const company = await createReceivingCompany(server);
  accessPoint.addFault({ type: 'oversized_response', operation: 'getDocument' });
  await deliverDocument(server, company);
  await server.request(company.owner, 'DELETE', `/companies/${company.id}`);

  server.clock.advance(30 * 24 * 60 * 60_000);
  await server.runScheduledJob('purge_closed_companies');
  await server.runScheduledJob('delete_purged_deliveries');

  expect(await listStalledDocuments(company)).toEqual([]);
});

it('reprocesses a document without a second fee', async () => {
  const company = await createReceivingCompany(server, { walletBalanceCents: 100, feeCents: 10 });
  await deliverDocument(server, company);
  const [{ id }] = await listStoredInvoices(server, company);
  await server.db.update(invoices).set({ supplierName: null, totalCents: null }).where(eq(invoices.id, id));

  await server.runCommand('reprocess-document', id, '--reason', 'reader corrected');

  expect(await listStoredInvoices(server, company)).toMatchObject([{ id, totalCents: 12_300 }]);
  expect(await getWalletBalanceCents(server, company)).toBe(90);
});
