import contentDisposition from 'content-disposition';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoiceFromXml, createOversizedInvoice, readFieldInvoice } from '../../../testing/invoice-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { readPdf } from './invoice-files.js';

const server = await startTestServer();
const { documentProcessor, fileStore } = server.dependencies;

afterEach(() => vi.restoreAllMocks());

async function storeXml(xml) {
  const company = await createCompany(server);
  const invoice = await createInvoiceFromXml(server, company, xml);
  return { invoice, requestFile: (path) => server.request(company.owner, 'GET', `/invoices/${invoice.id}/${path}`) };
}

function getFileName(response) {
  return contentDisposition.parse(response.headers['content-disposition']).parameters.filename;
}

function getRefusal(response) {
  return [response.statusCode, response.json().error.code];
}

describe('XML', () => {
  it.each(['sbdh-envelope.xml', 'utf-8-bom.xml'])('equals the stored bytes of %s', async (fileName) => {
    const { requestFile } = await storeXml(readFieldInvoice(fileName));

    expect((await requestFile('xml')).rawPayload).toEqual(readFieldInvoice(fileName));
  });

  it('is available for an unparseable document', async () => {
    const { requestFile } = await storeXml('<Invoice');

    expect((await requestFile('xml')).body).toBe('<Invoice');
  });

  it.each([
    ['FV/2027/01', 'FV-2027-01.xml'],
    ['Účet č. 7', 'Účet č. 7.xml'],
    ['../"a";b', 'a-b.xml'],
  ])('of invoice %s is named %s', async (number, expectedFileName) => {
    const { requestFile } = await storeXml(buildInvoiceXml({ number }));

    expect(getFileName(await requestFile('xml'))).toBe(expectedFileName);
  });

  it('is refused for an oversized document', async () => {
    const company = await createCompany(server);
    const invoiceId = await createOversizedInvoice(server, company);

    const response = await server.request(company.owner, 'GET', `/invoices/${invoiceId}/xml`);

    expect(getRefusal(response)).toEqual([422, 'document_oversized']);
  });
});

describe('PDF', () => {
  it('is a download named after the invoice', async () => {
    const { requestFile } = await storeXml(buildInvoiceXml({ number: 'FV/1' }));

    const response = await requestFile('pdf');

    expect([response.headers['content-type'], getFileName(response)]).toEqual(['application/pdf', 'FV-1.pdf']);
    expect(response.body).toMatch(/^%PDF-/);
  });

  it('is rendered once and then read from the store', async () => {
    const { requestFile } = await storeXml(buildInvoiceXml());
    const renderPdf = vi.spyOn(documentProcessor, 'renderPdf');

    const responses = [await requestFile('pdf'), await requestFile('pdf')];

    expect(renderPdf).toHaveBeenCalledOnce();
    expect(responses[1].rawPayload).toEqual(responses[0].rawPayload);
  });

  it('leaves one stored file after two concurrent renders', async () => {
    const { invoice } = await storeXml(buildInvoiceXml());
    const create = vi.spyOn(fileStore, 'create');

    await Promise.all([readPdf(server.dependencies, invoice), readPdf(server.dependencies, invoice)]);

    const reads = await Promise.allSettled(create.mock.settledResults.map(({ value }) => fileStore.read(value)));
    expect(reads.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  it('is refused for an unparseable document', async () => {
    const { requestFile } = await storeXml('<Invoice');

    expect(getRefusal(await requestFile('pdf'))).toEqual([422, 'document_unreadable']);
  });
});

describe('attachments', () => {
  const HTML_ATTACHMENT = { fileName: 'page.html', mimeType: 'text/html', content: '<script>alert(1)</script>' };

  it('returns the attachment at the index', async () => {
    const attachments = ['first', 'second'].map((content) => ({ fileName: 'a.csv', mimeType: 'text/csv', content }));
    const { requestFile } = await storeXml(buildInvoiceXml({ attachments }));

    const response = await requestFile('attachments/1');

    expect([getFileName(response), response.body]).toEqual(['a (2).csv', 'second']);
  });

  it('serves HTML as a download that a browser does not run', async () => {
    const { requestFile } = await storeXml(buildInvoiceXml({ attachments: [HTML_ATTACHMENT] }));

    expect((await requestFile('attachments/0')).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('answers 404 for an index past the last attachment', async () => {
    const { requestFile } = await storeXml(buildInvoiceXml({ attachments: [HTML_ATTACHMENT] }));

    expect(getRefusal(await requestFile('attachments/1'))).toEqual([404, 'not_found']);
  });

  it('refuses a damaged attachment', async () => {
    const { requestFile } = await storeXml(readFieldInvoice('embedded-pdf-truncated.xml'));

    expect(getRefusal(await requestFile('attachments/0'))).toEqual([422, 'attachment_damaged']);
  });
});

it('returns the fields of the XML', async () => {
  const { requestFile } = await storeXml(buildInvoiceXml({ lines: [{ name: 'Káva', unitPriceCents: 500 }] }));

  expect((await requestFile('fields')).json()).toMatchObject({
    supplier: { ico: '99000105' },
    lines: [{ name: 'Káva', netCents: 500 }],
  });
});
