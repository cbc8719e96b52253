import { expect, it } from 'vitest';
import { downloadExport, requestExportSummary } from '../../../testing/export-requests.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice, createOversizedInvoice } from '../../../testing/invoice-factories.js';
import { parseCsv } from '../../../testing/read-archive.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

/** Summer time starts within this month. */
const MARCH = { fromDate: '2027-03-01', toDate: '2027-03-31' };

async function getSummaryOfInvoice({ receivedAt, ...values }, query) {
  const company = await createCompany(server);
  await createInvoice(server, company, { receivedAt: new Date(receivedAt), ...values });
  return (await requestExportSummary(server, company, query)).json();
}

it.each([
  ['2027-02-28T22:59:59.999Z', 0],
  ['2027-02-28T23:00:00.000Z', 1],
  ['2027-03-31T21:59:59.999Z', 1],
  ['2027-03-31T22:00:00.000Z', 0],
])('by default counts an invoice received at %s in March %d times', async (receivedAt, invoiceCount) => {
  expect(await getSummaryOfInvoice({ receivedAt }, MARCH)).toMatchObject({ invoiceCount });
});

it.each([
  ['2027-03-01', '2027-04-05', 1],
  ['2027-03-31', '2027-04-05', 1],
  ['2027-02-28', '2027-03-05', 0],
  ['2027-04-01', '2027-03-05', 0],
  [null, '2027-03-05', 1],
  [null, '2027-04-05', 0],
])('by issue date counts an invoice of %s received on %s %d times', async (issueDate, receivedAt, invoiceCount) => {
  const summary = await getSummaryOfInvoice({ issueDate, receivedAt }, { ...MARCH, dateField: 'issueDate' });

  expect(summary).toMatchObject({ invoiceCount });
});

it.each([
  ['receivedAt', '2027-03-05', 1],
  ['receivedAt', '2027-04-05', 0],
  ['issueDate', '2027-04-05', 1],
  ['issueDate', '2027-02-05', 0],
])('by %s reports an uncharged invoice received on %s %d times', async (dateField, receivedAt, unchargedCount) => {
  for (const issueDate of ['2027-01-01', '2027-03-02']) {
    const summary = await getSummaryOfInvoice({ issueDate, receivedAt, feeCharged: false }, { ...MARCH, dateField });

    expect(summary).toMatchObject({ invoiceCount: 0, unchargedCount, estimatedSizeBytes: 0 });
  }
});

it('counts as many invoices as the archive lists, across several batches', async () => {
  const company = await createCompany(server);
  await Promise.all(Array.from({ length: 205 }, () => createOversizedInvoice(server, company)));

  const { invoiceCount } = (await requestExportSummary(server, company)).json();
  const rows = parseCsv((await downloadExport(server, company)).get('invoices.csv'));

  expect([invoiceCount, rows.length]).toEqual([205, 205]);
});

it('names the archive after the company and the period', async () => {
  const company = await createCompany(server, { name: 'Lipka/Dub s.r.o.' });

  const { fileName } = (await requestExportSummary(server, company, MARCH)).json();

  expect(fileName).toBe('Prijato_Lipka-Dub s.r.o_2027-03-01_2027-03-31.zip');
});

it.each([
  [{ fromDate: '2027-03-02', toDate: '2027-03-01' }, { toDate: 'The period cannot end before it starts.' }],
  [{ fromDate: '2027-02-30' }, { fromDate: 'Enter a valid date.' }],
  [{ toDate: '0000-01-01' }, { toDate: 'Enter a valid date.' }],
])('refuses the period %j', async (query, fieldErrors) => {
  const response = await requestExportSummary(server, await createCompany(server), query);

  expect(response.json().error).toMatchObject({ code: 'invalid_request', fieldErrors });
});
