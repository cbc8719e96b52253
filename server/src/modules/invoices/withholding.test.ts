import { expect, it } from 'vitest';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import {
  getInvoiceDetail,
  getInvoicePage,
  getInvoiceSummary,
  listInvoiceIds,
  markInvoice,
} from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createInvoicePushPayload } from './push-payload.js';

const server = await startTestServer();

async function createUnchargedInvoice(values = {}) {
  const company = await createCompany(server);
  return {
    company,
    invoice: await createInvoice(server, company, { feeCharged: false, dueDate: '2027-01-01', ...values }),
  };
}

it('lists an uncharged invoice with four fields only', async () => {
  const { company, invoice } = await createUnchargedInvoice();

  expect((await getInvoicePage(server, company)).items).toEqual([
    { id: invoice.id, companyId: company.id, receivedAt: '2027-01-15T10:00:00.000Z', feeCharged: false },
  ]);
});

it.each([{ filter: 'unpaid' }, { filter: 'overdue' }, { search: 'praziaren' }])(
  'omits it from the list %j',
  async (query) => {
    const { company } = await createUnchargedInvoice();

    expect(await listInvoiceIds(server, company, query)).toEqual([]);
  },
);

it('omits it from Paid although it is a copy of a paid invoice', async () => {
  const company = await createCompany(server);
  const original = await createInvoice(server, company, { number: '1', contentSha256: 'same' });
  await createInvoice(server, company, { number: '1', contentSha256: 'same', feeCharged: false });

  await markInvoice(server, company.owner, original, 'paid');

  expect(await listInvoiceIds(server, company, { filter: 'paid' })).toEqual([original.id]);
});

it('counts it only as uncharged in the summary', async () => {
  const { company } = await createUnchargedInvoice();

  expect(await getInvoiceSummary(server, company)).toEqual({
    unpaidCount: 0,
    overdueCount: 0,
    unchargedCount: 1,
    hasInvoices: true,
    totals: [],
  });
});

it.each([
  ['GET', ''],
  ['GET', '/pdf'],
  ['GET', '/xml'],
  ['GET', '/fields'],
  ['GET', '/attachments/0'],
  ['POST', '/payment-starts'],
  ['PUT', '/paid', { paymentStatus: 'paid' }],
])('answers 402 to %s /invoices/:invoiceId%s', async (method, path, body) => {
  const { company, invoice } = await createUnchargedInvoice({ paymentDisabledReason: 'credit_note' });

  const response = await server.request(company.owner, method, `/invoices/${invoice.id}${path}`, body);

  expect([response.statusCode, response.json().error.code]).toEqual([402, 'invoice_uncharged']);
});

it('answers 404, not 402, to an outsider', async () => {
  const { invoice } = await createUnchargedInvoice();
  const { owner: outsider } = await createCompany(server);

  expect((await server.request(outsider, 'GET', `/invoices/${invoice.id}`)).statusCode).toBe(404);
});

it('does not reveal it as an earlier invoice or a duplicate', async () => {
  const { company } = await createUnchargedInvoice({ number: '1' });

  const charged = await createInvoice(server, company, { number: '1' });

  expect(await getInvoiceDetail(server, company, charged)).toMatchObject({
    isFirstFromSupplier: true,
    warnings: [],
    duplicates: [],
  });
});

it('does not reveal it as a correction', async () => {
  const referencedInvoices = [{ number: '1', issueDate: null }];
  const { company } = await createUnchargedInvoice({
    documentType: 'credit_note',
    payableCents: -100,
    referencedInvoices,
  });

  const original = await createInvoice(server, company, { number: '1' });

  expect(await getInvoiceDetail(server, company, original)).toMatchObject({ corrections: [], creditedCents: 0 });
});

it('does not reveal it as the corrected invoice', async () => {
  const { company } = await createUnchargedInvoice({ number: '1' });
  const referencedInvoices = [{ number: '1', issueDate: null }];

  const creditNote = await createInvoice(server, company, { documentType: 'credit_note', referencedInvoices });

  expect((await getInvoiceDetail(server, company, creditNote)).correctedInvoice).toBeNull();
});

it.each([
  [false, { supplierName: null, totalCents: null, currency: null }],
  [true, { supplierName: 'Pražiareň Tri Zrnká s.r.o.', totalCents: 12_300, currency: 'EUR' }],
])('with feeCharged %s gives the push %j', async (feeCharged, expectedContent) => {
  const company = await createCompany(server);
  const invoice = await createInvoice(server, company, { feeCharged });

  expect(createInvoicePushPayload(invoice)).toEqual({
    type: 'invoice',
    companyId: company.id,
    invoiceId: invoice.id,
    ...expectedContent,
  });
});
