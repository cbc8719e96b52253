import { afterEach, expect, it, vi } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { downloadExport } from '../../../testing/export-requests.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoiceFromXml, createOversizedInvoice, readFieldInvoice } from '../../../testing/invoice-factories.js';
import { parseCsv } from '../../../testing/read-archive.js';
import { startTestServer } from '../../../testing/test-server.js';
import { DocumentProcessingError } from '../../adapters/document-processor/document-processor.js';

const server = await startTestServer();

const SUPPLIER = { name: 'Zrnká' };

afterEach(() => vi.restoreAllMocks());

async function exportDocuments(xmlDocuments, headers = {}) {
  const company = await createCompany(server);
  for (const xml of xmlDocuments) await createInvoiceFromXml(server, company, xml);
  return downloadExport(server, company, {}, headers);
}

function listFiles(archive, extension) {
  return [...archive].filter(([path]) => path.endsWith(extension)).map(([, content]) => content);
}

it('holds both CSV files, and the XML, PDF and attachments of each invoice', async () => {
  const attachments = [{ fileName: 'rozpis.csv', mimeType: 'text/csv', content: 'a;b' }];

  const archive = await exportDocuments([buildInvoiceXml({ supplier: SUPPLIER, number: 'FV/1', attachments })], {
    'accept-language': 'sk',
  });

  expect([...archive.keys()]).toEqual([
    'penazenka.csv',
    'doklady/2027-01-12 Zrnká FV-1.xml',
    'doklady/2027-01-12 Zrnká FV-1.pdf',
    'doklady/2027-01-12 Zrnká FV-1 prílohy/rozpis.csv',
    'faktury.csv',
  ]);
});

it('shortens a long supplier name to whole words', async () => {
  const archive = await exportDocuments([
    buildInvoiceXml({ supplier: { name: 'Pražiareň Tri Zrnká s.r.o.' }, number: '1' }),
  ]);

  expect([...archive.keys()]).toContain('documents/2027-01-12 Pražiareň Tri Zrnká 1.xml');
});

it('exports the stored bytes of each XML', async () => {
  const documents = ['sbdh-envelope.xml', 'utf-8-bom.xml', 'windows-1250.xml'].map(readFieldInvoice);

  expect(listFiles(await exportDocuments(documents), '.xml')).toEqual(documents);
});

it('gives distinct names to documents whose names differ only in case or unsafe characters', async () => {
  const documents = ['FV/1', 'FV-1', 'fv:1'].map((number) => buildInvoiceXml({ supplier: SUPPLIER, number }));

  const archive = await exportDocuments(documents);

  expect(parseCsv(archive.get('invoices.csv')).map((row) => row.File)).toEqual([
    '2027-01-12 Zrnká FV-1.xml',
    '2027-01-12 Zrnká FV-1 (2).xml',
    '2027-01-12 Zrnká fv-1 (3).xml',
  ]);
  expect(listFiles(archive, '.pdf')).toHaveLength(3);
});

it("keeps a supplier's path characters out of the entry paths", async () => {
  const attachments = [{ fileName: '../../evil.csv', mimeType: 'text/csv', content: 'a' }];

  const archive = await exportDocuments([
    buildInvoiceXml({ supplier: { name: '../x' }, number: '..\\..', attachments }),
  ]);

  expect([...archive.keys()].map((path) => path.split('/').length)).toEqual([1, 2, 2, 3, 1]);
});

it('exports only the XML of an unparseable document', async () => {
  const archive = await exportDocuments(['<Invoice']);

  expect([listFiles(archive, '.xml').map(String), listFiles(archive, '.pdf')]).toEqual([['<Invoice'], []]);
});

it('lists an oversized document in the CSV, without a file', async () => {
  const company = await createCompany(server);
  await createOversizedInvoice(server, company);

  const archive = await downloadExport(server, company);

  expect(parseCsv(archive.get('invoices.csv'))).toMatchObject([{ Type: 'Document too large', File: '' }]);
});

it('says in the CSV that a damaged attachment is left out', async () => {
  const archive = await exportDocuments([readFieldInvoice('embedded-pdf-truncated.xml')]);

  expect(parseCsv(archive.get('invoices.csv'))).toMatchObject([{ Note: 'A damaged attachment is only in the XML' }]);
});

it('says in the CSV that a PDF could not be rendered', async () => {
  const timeoutError = new DocumentProcessingError('timeout', 'renderPdf exceeded 30000 ms');
  vi.spyOn(server.dependencies.documentProcessor, 'renderPdf').mockRejectedValue(timeoutError);

  const archive = await exportDocuments([buildInvoiceXml()]);

  expect(parseCsv(archive.get('invoices.csv'))).toMatchObject([{ Note: 'The PDF could not be created' }]);
});

it('aborts the response when a stored XML cannot be read', async () => {
  const company = await createCompany(server);
  const invoice = await createInvoiceFromXml(server, company, buildInvoiceXml());
  await server.dependencies.fileStore.delete(invoice.xmlPath);

  const response = server.request(company.owner, 'GET', `/companies/${company.id}/export`);

  await expect(response).rejects.toThrow(/destroyed/);
});

it('leaves out an uncharged invoice', async () => {
  const company = await createCompany(server);
  await createInvoiceFromXml(server, company, buildInvoiceXml(), { feeCharged: false });

  const archive = await downloadExport(server, company);

  expect([...archive.keys()]).toEqual(['wallet.csv', 'invoices.csv']);
  expect(parseCsv(archive.get('invoices.csv'))).toEqual([]);
});

it('serves a closed company', async () => {
  const company = await createCompany(server, { status: 'closed' });
  await createInvoiceFromXml(server, company, buildInvoiceXml());

  expect(listFiles(await downloadExport(server, company), '.xml')).toHaveLength(1);
});
