import { describe, expect, it, vi } from 'vitest';
import { createDevice } from '../../../testing/account-factories.js';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import {
  createReceivingCompany,
  deliverDocument,
  listStoredInvoices,
  sendDocument,
} from '../../../testing/company-factories.js';
import { addMember } from '../../../testing/factories.js';
import { readFieldInvoice } from '../../../testing/invoice-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { getWalletBalanceCents } from '../../../testing/wallet-factories.js';
import { fetchDocuments } from './fetch-documents.js';

const server = await startTestServer();
const { accessPoint, dependencies } = server;

async function createFundedCompany(walletBalanceCents = 100) {
  const company = await createReceivingCompany(server, { walletBalanceCents, feeCents: 10 });
  await createDevice(server, company.owner);
  return company;
}

describe('a new document', () => {
  it('is stored with the values of its XML', async () => {
    const company = await createFundedCompany();

    await deliverDocument(server, company, { documentId: 'document-1', body: buildInvoiceXml({ number: 'FV-7' }) });

    expect(await listStoredInvoices(server, company)).toMatchObject([
      {
        peppolMessageId: 'document-1',
        number: 'FV-7',
        totalCents: 12_300,
        validation: 'valid',
        paymentStatus: 'unpaid',
      },
    ]);
  });

  it('costs one fee', async () => {
    const company = await createFundedCompany(100);

    await deliverDocument(server, company);

    expect(await getWalletBalanceCents(server, company)).toBe(90);
  });

  it('is pushed with its supplier and total', async () => {
    const company = await createFundedCompany();

    await deliverDocument(server, company);

    const [{ id: invoiceId }] = await listStoredInvoices(server, company);
    expect(server.pushes.map(({ payload }) => payload)).toEqual([
      {
        type: 'invoice',
        companyId: company.id,
        invoiceId,
        supplierName: 'Pražiareň Tri Zrnká s.r.o.',
        totalCents: 12_300,
        currency: 'EUR',
      },
    ]);
  });

  it('is pushed to a processor too', async () => {
    const company = await createFundedCompany();
    const { pushToken } = await createDevice(server, await addMember(server, company, 'processor'));

    await deliverDocument(server, company);

    expect(server.pushes.map((push) => push.pushToken)).toContain(pushToken);
  });

  it('is pushed without its content when the balance is 0', async () => {
    const company = await createFundedCompany(0);

    await deliverDocument(server, company);

    expect(server.pushes).toMatchObject([
      { payload: { type: 'invoice', supplierName: null, totalCents: null, currency: null } },
    ]);
  });

  it('is acknowledged', async () => {
    const company = await createFundedCompany();

    await deliverDocument(server, company);

    expect(accessPoint.state.inboxes[company.peppolId]).toEqual([]);
  });

  it('takes its sender from the access point and not from the XML', async () => {
    const company = await createFundedCompany();

    await deliverDocument(server, company, { sender: 'iso6523-actorid-upis::9950:SK2020999999' });

    expect(await listStoredInvoices(server, company)).toMatchObject([{ senderPeppolId: '9950:sk2020999999' }]);
  });

  it('keeps its exact bytes', async () => {
    const company = await createFundedCompany();
    const body = readFieldInvoice('utf-8-bom.xml');

    await deliverDocument(server, company, { body });

    const [{ xmlPath }] = await listStoredInvoices(server, company);
    expect(await dependencies.fileStore.read(xmlPath)).toEqual(body);
  });

  it.each([
    [
      'windows-1250',
      Buffer.from(
        buildInvoiceXml({ supplier: { name: 'X' } })
          .replaceAll(/[^\0-~]/g, 'a')
          .replace('UTF-8', 'windows-1250')
          .replace('>X<', '>\xBCubo\x9A<'),
        'latin1',
      ),
    ],
    [
      'UTF-16',
      Buffer.from(`\uFEFF${buildInvoiceXml({ supplier: { name: 'Ľuboš' } }).replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    ],
  ])('keeps its diacritics when it was sent in %s', async (_encoding, body) => {
    const company = await createFundedCompany();

    await deliverDocument(server, company, { body });

    expect(await listStoredInvoices(server, company)).toMatchObject([{ supplierName: 'Ľuboš' }]);
  });

  it('is stored and charged as unparseable when it is not XML', async () => {
    const company = await createFundedCompany();

    await deliverDocument(server, company, { body: 'not XML' });

    expect(await listStoredInvoices(server, company)).toMatchObject([
      { documentType: 'unparseable', feeCharged: true },
    ]);
  });

  it.each(['FV/2027/001', 'a b?c#d%20', 'číslo-1', '..', 'x'.repeat(255)])(
    'can have the documentId %s',
    async (documentId) => {
      const company = await createFundedCompany();

      await deliverDocument(server, company, { documentId });

      expect(accessPoint.state.acknowledgedDocuments.at(-1)).toMatchObject({ documentId, receiver: company.peppolId });
    },
  );
});

describe('a redelivery', () => {
  it('gives one invoice, one fee and one push when 20 are fetched at once', async () => {
    const company = await createFundedCompany(100);
    await Promise.all(Array.from({ length: 20 }, () => sendDocument(server, company, { documentId: 'document-1' })));

    await Promise.all(
      Array.from({ length: 20 }, () =>
        fetchDocuments(dependencies, { companyId: company.id, peppolId: company.peppolId }),
      ),
    );
    await server.runJobs();

    expect(await listStoredInvoices(server, company)).toHaveLength(1);
    expect(await getWalletBalanceCents(server, company)).toBe(90);
    expect(server.pushes).toHaveLength(1);
  });

  it('is only acknowledged again', async () => {
    const company = await createFundedCompany();
    await deliverDocument(server, company, { documentId: 'document-1' });

    await deliverDocument(server, company, { documentId: 'document-1' });

    expect(await listStoredInvoices(server, company)).toHaveLength(1);
    expect(accessPoint.state.inboxes[company.peppolId]).toEqual([]);
  });

  it('leaves no file', async () => {
    const company = await createFundedCompany();
    await deliverDocument(server, company, { documentId: 'document-1' });
    const createFile = vi.spyOn(dependencies.fileStore, 'create');

    await deliverDocument(server, company, { documentId: 'document-1' });

    await expect(dependencies.fileStore.read(await createFile.mock.results[0].value)).rejects.toThrow();
  });
});

describe('a repeated documentId', () => {
  it.each([
    ['another payload', { body: buildInvoiceXml({ number: 'FV-2' }) }],
    ['another sender', { sender: '0245:2020999999' }],
  ])('is a new document with %s, while the first still waits', async (_difference, document) => {
    const company = await createFundedCompany();
    await sendDocument(server, company, { documentId: 'INV-1' });

    await deliverDocument(server, company, { documentId: 'INV-1', ...document });

    expect(await listStoredInvoices(server, company)).toHaveLength(2);
  });

  it('is a new document for another company', async () => {
    const [company, otherCompany] = [await createFundedCompany(), await createFundedCompany()];
    await deliverDocument(server, company, { documentId: 'INV-1' });

    await deliverDocument(server, otherCompany, { documentId: 'INV-1' });

    expect(await listStoredInvoices(server, otherCompany)).toHaveLength(1);
  });
});

describe('a burst of 45 documents', () => {
  const documentIds = Array.from({ length: 45 }, (_, index) => `document-${index}`);

  async function sendBurst(company) {
    for (const documentId of documentIds) await sendDocument(server, company, { documentId });
  }

  it('is stored in the order of arrival', async () => {
    const company = await createFundedCompany();
    await sendBurst(company);

    await server.runJobs();

    expect((await listStoredInvoices(server, company)).map(({ peppolMessageId }) => peppolMessageId)).toEqual(
      documentIds,
    );
  });

  it("lets another company's document through after 20", async () => {
    const [company, otherCompany] = [await createFundedCompany(0), await createFundedCompany(0)];
    await sendBurst(company);

    await deliverDocument(server, otherCompany);

    expect(server.pushes.findIndex(({ payload }) => payload.companyId === otherCompany.id)).toBe(20);
  });
});
