import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { downloadExport } from '../../../testing/export-requests.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoiceFromXml } from '../../../testing/invoice-factories.js';
import { parseCsv } from '../../../testing/read-archive.js';
import { startTestServer } from '../../../testing/test-server.js';
import { walletTransactions } from '../wallet/tables.js';

const server = await startTestServer();

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

async function insertTransactions(company, transactions) {
  const rows = transactions.map(({ time = '2027-01-15T10:00Z', ...values }) => ({
    id: randomUUID(),
    companyId: company.id,
    type: 'adjustment',
    createdAt: new Date(time),
    ...values,
  }));
  await server.db.insert(walletTransactions).values(rows);
}

async function exportRows(company, query) {
  return parseCsv((await downloadExport(server, company, query)).get('wallet.csv'));
}

it('lists the transactions of the local dates between the opening and the closing balance', async () => {
  const company = await createCompany(server);
  await insertTransactions(company, [
    { time: '2026-12-31T22:59:59.999Z', amountCents: 1_000 },
    { time: '2026-12-31T23:00:00.000Z', amountCents: -10 },
    { time: '2027-01-31T22:59:59.999Z', amountCents: -20 },
    { time: '2027-01-31T23:00:00.000Z', amountCents: -40 },
  ]);

  const rows = await exportRows(company, JANUARY);

  expect(rows.map((row) => [row.Date, row.Type, row['Amount (EUR)'], row['Balance (EUR)']])).toEqual([
    ['01.01.2027', 'Opening balance', '', '10,00'],
    ['01.01.2027', 'Adjustment', '-0,10', '9,90'],
    ['31.01.2027', 'Adjustment', '-0,20', '9,70'],
    ['31.01.2027', 'Closing balance', '', '9,70'],
  ]);
});

it('names the invoice of a fee', async () => {
  const company = await createCompany(server);
  const invoice = await createInvoiceFromXml(server, company, buildInvoiceXml({ number: 'FV-1' }));
  await insertTransactions(company, [{ type: 'fee', amountCents: -10, invoiceId: invoice.id }]);

  const rows = await exportRows(company, JANUARY);

  expect(rows[1]).toMatchObject({ Type: 'Document fee', Supplier: 'Pražiareň Tri Zrnká s.r.o.', Number: 'FV-1' });
});

it('lists each of 450 transactions with the same time once', async () => {
  const company = await createCompany(server);
  await insertTransactions(company, Array(450).fill({ amountCents: 1 }));

  expect((await exportRows(company, {})).at(-1)['Balance (EUR)']).toBe('4,50');
});

it("ignores another company's transactions", async () => {
  await insertTransactions(await createCompany(server), [{ time: '2026-01-01', amountCents: 1 }, { amountCents: 1 }]);

  const rows = await exportRows(await createCompany(server), JANUARY);

  expect(rows.map((row) => row['Balance (EUR)'])).toEqual(['0,00', '0,00']);
});
