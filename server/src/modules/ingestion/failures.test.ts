import { afterEach, describe, expect, it, vi } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import {
  createReceivingCompany,
  deliverDocument,
  listStoredInvoices,
  sendDocument,
} from '../../../testing/company-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { getWalletBalanceCents } from '../../../testing/wallet-factories.js';
import { DocumentProcessingError } from '../../adapters/document-processor/document-processor.js';
import { suspendCompany } from '../companies/company-status.js';
import { fetchDocuments } from './fetch-documents.js';

const server = await startTestServer();
const { accessPoint, dependencies } = server;

afterEach(() => vi.restoreAllMocks());

function createFundedCompany() {
  return createReceivingCompany(server, { walletBalanceCents: 100, feeCents: 10 });
}

async function runRetries(elapsedMs = 60_000) {
  server.clock.advance(elapsedMs);
  await server.runJobs({ includeDelayed: true });
}

async function listStoredIds(company) {
  return (await listStoredInvoices(server, company)).map(({ peppolMessageId }) => peppolMessageId);
}

function listWaitingIds({ peppolId }) {
  return accessPoint.state.inboxes[peppolId].map(({ documentId }) => documentId);
}

it.each([
  ['listDocuments', 'server_error'],
  ['listDocuments', 'rate_limit'],
  ['getDocument', 'server_error'],
  ['getDocument', 'rate_limit'],
  ['getDocument', 'lost_response'],
  ['acknowledgeDocument', 'server_error'],
  ['acknowledgeDocument', 'rate_limit'],
  ['acknowledgeDocument', 'lost_response'],
])('charges and acknowledges a document once after %s has the fault %s', async (operation, type) => {
  const company = await createFundedCompany();
  accessPoint.addFault({ type, operation, count: 1 });
  await deliverDocument(server, company);

  await runRetries();

  expect([await getWalletBalanceCents(server, company), listWaitingIds(company)]).toEqual([90, []]);
});

it('loses no document that reuses the documentId of one whose acknowledgement got no response', async () => {
  const company = await createFundedCompany();
  accessPoint.addFault({ type: 'lost_response', operation: 'acknowledgeDocument', count: 1 });
  await deliverDocument(server, company, { documentId: 'INV-1' });

  await deliverDocument(server, company, { documentId: 'INV-1', body: buildInvoiceXml({ number: 'FV-2' }) });
  await runRetries();

  expect(await listStoredIds(company)).toEqual(['INV-1', 'INV-1']);
});

it('does not acknowledge a document that the file store refused', async () => {
  const company = await createFundedCompany();
  vi.spyOn(dependencies.fileStore, 'create').mockRejectedValue(new Error('disk full'));

  await deliverDocument(server, company, { documentId: 'document-1' });

  expect([await listStoredIds(company), listWaitingIds(company)]).toEqual([[], ['document-1']]);
});

describe('a failing document', () => {
  async function deliverFailingDocument(company) {
    accessPoint.addFault({ type: 'server_error', documentId: 'failing' });
    await deliverDocument(server, company, { documentId: 'failing' });
    accessPoint.clearFaults();
  }

  it('blocks no later document', async () => {
    const company = await createFundedCompany();
    await deliverFailingDocument(company);

    await deliverDocument(server, company, { documentId: 'later' });

    expect(await listStoredIds(company)).toEqual(['later']);
  });

  it.each([
    [1_999, []],
    [2_000, ['failing']],
  ])('after %i ms gives the stored documents %j', async (elapsedMs, expectedIds) => {
    const company = await createFundedCompany();
    await deliverFailingDocument(company);

    await runRetries(elapsedMs);

    expect(await listStoredIds(company)).toEqual(expectedIds);
  });
});

describe('a document whose processing times out', () => {
  const timeoutError = new DocumentProcessingError('timeout', 'processResponse exceeded 30000 ms');

  it('is read normally if the retry succeeds', async () => {
    const company = await createFundedCompany();
    vi.spyOn(dependencies.documentProcessor, 'processResponse').mockRejectedValueOnce(timeoutError);
    await deliverDocument(server, company);

    await runRetries();

    expect(await listStoredInvoices(server, company)).toMatchObject([{ documentType: 'invoice' }]);
  });

  it('is stored as unparseable after the second timeout', async () => {
    const company = await createFundedCompany();
    vi.spyOn(dependencies.documentProcessor, 'processResponse').mockRejectedValue(timeoutError);
    await deliverDocument(server, company);

    await runRetries();
    await runRetries();

    expect(await listStoredInvoices(server, company)).toMatchObject([
      { unparseableReason: 'processing_failed', xmlPath: expect.any(String) },
    ]);
  });
});

describe('an oversized document', () => {
  async function deliverOversizedDocument() {
    const company = await createFundedCompany();
    await createDevice(server, company.owner);
    accessPoint.addFault({ type: 'oversized_response', documentId: 'oversized' });
    await deliverDocument(server, company, { documentId: 'oversized', sender: '0245:2020999999' });
    return company;
  }

  it('is listed with its sender, free of charge', async () => {
    const company = await deliverOversizedDocument();

    expect(await listStoredInvoices(server, company)).toMatchObject([
      { documentType: 'oversized', senderPeppolId: '0245:2020999999', feeCharged: true },
    ]);
    expect(await getWalletBalanceCents(server, company)).toBe(100);
  });

  it('is not acknowledged', async () => {
    expect(listWaitingIds(await deliverOversizedDocument())).toEqual(['oversized']);
  });

  it('is reported to support', async () => {
    await deliverOversizedDocument();

    expect(server.emails).toMatchObject([{ to: 'podpora@prijato.example', subject: 'Prijato: Oversized document' }]);
  });

  it('is not requested again with the next document', async () => {
    const company = await deliverOversizedDocument();
    accessPoint.traffic.requestCounts = {};

    await deliverDocument(server, company);

    expect(accessPoint.traffic.requestCounts.getDocument).toBe(1);
  });

  it('is also one whose XML exceeds 50 MB in a smaller response', async () => {
    const company = await createFundedCompany();
    vi.spyOn(dependencies.documentProcessor, 'processResponse').mockRejectedValue(
      new DocumentProcessingError('too_large', 'payload is too large'),
    );

    await deliverDocument(server, company);

    expect(await listStoredInvoices(server, company)).toMatchObject([{ documentType: 'oversized' }]);
  });
});

it('leaves a document at the access point when the company is suspended during its download', async () => {
  const company = await createFundedCompany();
  await sendDocument(server, company, { documentId: 'document-1' });
  const { create } = dependencies.fileStore;
  vi.spyOn(dependencies.fileStore, 'create').mockImplementation(async (content) => {
    await server.db.transaction((tx) => suspendCompany(tx, company.id));
    return create(content);
  });

  await fetchDocuments(dependencies, { companyId: company.id, peppolId: company.peppolId });
  await server.runJobs();

  expect([await listStoredIds(company), listWaitingIds(company)]).toEqual([[], ['document-1']]);
});
