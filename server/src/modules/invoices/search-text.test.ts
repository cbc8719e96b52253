import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { listInvoiceIds } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { createSearchPatterns } from './search-text.js';

const server = await startTestServer();

const INVOICE = {
  supplierName: 'Pražiareň Łódź s.r.o.',
  payeeName: 'Faktoring Dunaj a.s.',
  number: 'FV/2027-015',
  variableSymbol: '0077001',
  totalCents: 128_462,
  payableCents: 50_000,
};

it.each([
  'praziaren',
  'PRAŽIAREŇ',
  'Pražiareň'.normalize('NFD'),
  'lodz',
  '  lodz   praz ',
  'pr',
  'dunaj',
  'fv/2027–015',
  '0077001',
  '284,62',
  '1284.62',
  '1 284,62 €',
  '1\u00a0284,62\u00a0EUR',
  '1.284,62',
  '1,284.62',
  '500,00',
  ' ',
])('finds the invoice by %j', async (search) => {
  const company = await createCompany(server);
  const invoice = await createInvoice(server, company, INVOICE);

  expect(await listInvoiceIds(server, company, { search })).toEqual([invoice.id]);
});

it.each(['pekaren', 'praziaren pekaren', '284,63', '2 284,62', '%', 'pr_z', '\\', "' or 1=1 --", '"{a,b}"'])(
  'does not find the invoice by %j',
  async (search) => {
    const company = await createCompany(server);
    await createInvoice(server, company, INVOICE);

    expect(await listInvoiceIds(server, company, { search })).toEqual([]);
  },
);

it('finds a name that contains LIKE wildcards', async () => {
  const company = await createCompany(server);
  const invoice = await createInvoice(server, company, { supplierName: '100% a_b c\\d' });

  expect(await listInvoiceIds(server, company, { search: '100% a_b c\\d' })).toEqual([invoice.id]);
});

it('finds a credit note by its amount with a typographic minus sign', async () => {
  const company = await createCompany(server);
  const creditNote = await createInvoice(server, company, { totalCents: -4_920, payableCents: -4_920 });

  expect(await listInvoiceIds(server, company, { search: '−49,20' })).toEqual([creditNote.id]);
});

it('finds a document without a supplier name by its sender', async () => {
  const company = await createCompany(server);
  const invoice = await createInvoice(server, company, { supplierName: null, senderPeppolId: '0088:5790000435968' });

  expect(await listInvoiceIds(server, company, { search: '579000043' })).toEqual([invoice.id]);
});

it('applies the filter to the matches', async () => {
  const company = await createCompany(server);
  await createInvoice(server, company, { dueDate: '2027-02-01' });
  const overdue = await createInvoice(server, company, { dueDate: '2027-01-01' });

  expect(await listInvoiceIds(server, company, { search: 'zrnka', filter: 'overdue' })).toEqual([overdue.id]);
});

it('indexes values that are longer than a B-tree entry', async () => {
  const company = await createCompany(server);
  const createText = (offset) =>
    String.fromCodePoint(...Array.from({ length: 2_000 }, (_, index) => 0x4e00 + ((offset + index * 7_919) % 20_000)));
  const values = { supplierName: createText(0), payeeName: createText(1), number: createText(2) };
  const invoice = await createInvoice(server, company, values);

  expect(await listInvoiceIds(server, company, { search: values.number.slice(0, 5) })).toEqual([invoice.id]);
});

it('reads any amount in Slovak or English format as one word', () => {
  const locales = fc.constantFrom('sk-SK', 'en-GB');
  const property = fc.property(fc.integer({ min: -99_999_999_999, max: 99_999_999_999 }), locales, (cents, locale) => {
    const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

    expect(createSearchPatterns(text)).toEqual([`%${(cents / 100).toFixed(2)}%`]);
  });
  fc.assert(property, { seed: 1 });
});
