import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice, createInvoiceFromXml, DEFAULT_INSPECTION } from '../../../testing/invoice-factories.js';
import { getInvoiceDetail, listInvoiceIds, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { ObjectNotFoundError } from '../../adapters/file-store/object-store.js';
import { createUnparseableInspection } from '../../peppol/ubl/inspection.js';
import { readPdf } from './invoice-files.js';
import { purgeCompanyInvoices } from './purge-invoices.js';
import { insertInvoice, updateInvoiceDocument } from './store-invoice.js';
import { invoices } from './tables.js';
import { markOldestInvoicesCharged } from './uncharged-invoices.js';

const server = await startTestServer();
const { db } = server;

const CONTENT = {
  ruleRelease: '3.0.21',
  document: { contentSha256: 'same', inspection: { ...DEFAULT_INSPECTION, number: 'FV-1' } },
};

describe('insertInvoice', () => {
  function insertDelivery(company, values = {}) {
    const delivery = { companyId: company.id, peppolMessageId: '1', senderPeppolId: '0245:1', payloadSha256: 'a' };
    const invoice = { ...delivery, ...CONTENT, receivedAt: server.clock.now(), xmlPath: 'key', ...values };
    return db.transaction((tx) => insertInvoice(tx, invoice));
  }

  it('returns null for a redelivery', async () => {
    const company = await createCompany(server);
    await insertDelivery(company);

    expect(await insertDelivery(company)).toBeNull();
  });

  it.each(['peppolMessageId', 'senderPeppolId', 'payloadSha256'])('stores a delivery with another %s', async (name) => {
    const company = await createCompany(server);
    await insertDelivery(company);

    await insertDelivery(company, { [name]: 'other' });

    expect(await listInvoiceIds(server, company)).toHaveLength(2);
  });
});

describe('markOldestInvoicesCharged', () => {
  it.each([
    [0, 0],
    [2, 2],
    [Infinity, 3],
  ])('with maxInvoiceCount %d returns the oldest %d of 3, oldest first', async (maxInvoiceCount, expectedCount) => {
    const company = await createCompany(server);
    await createInvoice(server, company, { receivedAt: new Date('2026-12-01') });
    await createInvoice(server, await createCompany(server), { feeCharged: false });
    const unchargedIds = [];
    for (const date of ['2027-01-03', '2027-01-02', '2027-01-01']) {
      unchargedIds.unshift(
        (await createInvoice(server, company, { feeCharged: false, receivedAt: new Date(date) })).id,
      );
    }

    const chargedIds = await db.transaction((tx) =>
      markOldestInvoicesCharged(tx, { companyId: company.id, maxInvoiceCount }),
    );

    expect(chargedIds).toEqual(unchargedIds.slice(0, expectedCount));
  });
});

describe('updateInvoiceDocument', () => {
  const reprocessInvoice = (invoice) => db.transaction((tx) => updateInvoiceDocument(tx, invoice.id, CONTENT));

  it('makes an unparseable document a searchable unpaid invoice', async () => {
    const company = await createCompany(server);
    const invoice = await createInvoice(server, company, createUnparseableInspection('processing_failed'));

    await reprocessInvoice(invoice);

    expect(await listInvoiceIds(server, company, { filter: 'unpaid', search: 'FV-1' })).toEqual([invoice.id]);
  });

  it('keeps the paid status', async () => {
    const company = await createCompany(server);
    const invoice = await createInvoice(server, company);
    await markInvoice(server, company.owner, invoice, 'paid');

    await reprocessInvoice(invoice);

    expect((await getInvoiceDetail(server, company, invoice)).paymentStatus).toBe('paid');
  });

  it('takes the paid status of an identical copy that was readable all along', async () => {
    const company = await createCompany(server);
    const invoice = await createInvoice(server, company, createUnparseableInspection('processing_failed'));
    const copy = await createInvoice(server, company, { number: 'FV-1', contentSha256: 'same' });
    await markInvoice(server, company.owner, copy, 'paid');

    await reprocessInvoice(invoice);

    expect((await getInvoiceDetail(server, company, invoice)).paymentStatus).toBe('paid');
  });
});

describe('purgeCompanyInvoices', () => {
  it('deletes the XML and the PDF', async () => {
    const company = await createCompany(server);
    await readPdf(server.dependencies, await createInvoiceFromXml(server, company, buildInvoiceXml()));
    const [{ xmlPath, pdfPath }] = await db.select().from(invoices).where(eq(invoices.companyId, company.id));

    await purgeCompanyInvoices(server.dependencies, company.id);

    await expect(server.dependencies.fileStore.read(xmlPath)).rejects.toThrow(ObjectNotFoundError);
    await expect(server.dependencies.fileStore.read(pdfPath)).rejects.toThrow(ObjectNotFoundError);
  });

  it('deletes the rows of that company only', async () => {
    const [company, otherCompany] = [await createCompany(server), await createCompany(server)];
    await createInvoice(server, company);
    const otherInvoice = await createInvoice(server, otherCompany);

    await purgeCompanyInvoices(server.dependencies, company.id);

    expect(await listInvoiceIds(server, company)).toEqual([]);
    expect(await listInvoiceIds(server, otherCompany)).toEqual([otherInvoice.id]);
  });
});
