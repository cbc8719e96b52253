import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice, createOversizedInvoice } from '../../../testing/invoice-factories.js';
import { getInvoicePage, listInvoiceIds, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';
import { invoicePageSchema } from './schemas.js';

const server = await startTestServer();

describe('the JSON that PostgreSQL writes', () => {
  it('has exactly the fields of the response schema', async () => {
    const company = await createCompany(server);
    await markInvoice(server, company.owner, await createInvoice(server, company), 'paid');
    await createInvoice(server, company, { feeCharged: false });
    await createOversizedInvoice(server, company);

    const page = await getInvoicePage(server, company);

    expect(page.items).toHaveLength(3);
    expect(page).toStrictEqual(invoicePageSchema.parse(page));
  });

  it("keeps a supplier's quotes, backslashes and control characters as text", async () => {
    const company = await createCompany(server);
    const supplierName = '"}],"nextCursor":"\\ \n\u001f\u2028 Pražiareň 😀';
    await createInvoice(server, company, { supplierName });

    expect(await getInvoicePage(server, company)).toMatchObject({ items: [{ supplierName }], nextCursor: null });
  });

  it('is declared as UTF-8', async () => {
    const company = await createCompany(server);

    const { headers } = await server.request(company.owner, 'GET', `/companies/${company.id}/invoices`);

    expect(headers['content-type']).toBe('application/json; charset=utf-8');
  });
});

describe('paging', () => {
  it('lists the newest invoice first', async () => {
    const company = await createCompany(server);
    const newer = await createInvoice(server, company, { receivedAt: new Date('2027-01-14T10:00Z') });
    const older = await createInvoice(server, company, { receivedAt: new Date('2027-01-13T10:00Z') });

    expect(await listInvoiceIds(server, company)).toEqual([newer.id, older.id]);
  });

  it('returns each invoice once across pages when all have the same receivedAt', async () => {
    const company = await createCompany(server);
    const expectedIds = [];
    for (let index = 0; index < 4; index++) expectedIds.unshift((await createInvoice(server, company)).id);

    const firstPage = await getInvoicePage(server, company, { limit: 2 });
    const secondPage = await getInvoicePage(server, company, { limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('does not shift the next page when an invoice arrives in between', async () => {
    const company = await createCompany(server);
    const oldest = await createInvoice(server, company);
    await createInvoice(server, company);
    const { nextCursor } = await getInvoicePage(server, company, { limit: 1 });

    await createInvoice(server, company);

    expect(await listInvoiceIds(server, company, { cursor: nextCursor })).toEqual([oldest.id]);
  });

  it("omits another company's invoices", async () => {
    await createInvoice(server, await createCompany(server));

    expect(await listInvoiceIds(server, await createCompany(server))).toEqual([]);
  });

  it.each(['limit=101', 'cursor=x', 'filter=late', 'search=%00', `search=${'a'.repeat(201)}`])(
    'refuses the query %.20s',
    async (query) => {
      const company = await createCompany(server);

      const response = await server.request(company.owner, 'GET', `/companies/${company.id}/invoices?${query}`);

      expect(response.statusCode).toBe(400);
    },
  );
});

describe('filters', () => {
  it.each([
    ['unpaid', ['overdue', 'due']],
    ['overdue', ['overdue']],
    ['paid', ['paid']],
  ])('lists under %s only %j', async (filter, expectedNumbers) => {
    const company = await createCompany(server);
    await createInvoice(server, company, { number: 'due', dueDate: '2027-01-15' });
    await createInvoice(server, company, { number: 'overdue', dueDate: '2027-01-14' });
    const paid = await createInvoice(server, company, { number: 'paid', dueDate: '2027-01-14' });
    await markInvoice(server, company.owner, paid, 'paid');

    const { items } = await getInvoicePage(server, company, { filter });

    expect(items.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it.each(['credit_note', 'self_billing', 'amount_not_positive', 'unreadable'])(
    'keeps a document with paymentDisabledReason %s out of Unpaid',
    async (paymentDisabledReason) => {
      const company = await createCompany(server);
      await createInvoice(server, company, { paymentDisabledReason });

      expect(await listInvoiceIds(server, company, { filter: 'unpaid' })).toEqual([]);
    },
  );

  it('keeps a direct debit in Unpaid', async () => {
    const company = await createCompany(server);
    const invoice = await createInvoice(server, company, { paymentDisabledReason: 'direct_debit' });

    expect(await listInvoiceIds(server, company, { filter: 'unpaid' })).toEqual([invoice.id]);
  });
});

describe('rows', () => {
  it.each([
    ['2027-01-15T22:59:59Z', false],
    ['2027-01-15T23:00:00Z', true],
  ])('at %s gives an invoice due on 15 January isOverdue %s', async (time, isOverdue) => {
    const company = await createCompany(server);
    await createInvoice(server, company, { dueDate: '2027-01-15' });
    server.clock.set(time);

    expect((await getInvoicePage(server, company)).items).toMatchObject([{ isOverdue }]);
  });

  it.each([
    ['an invoice without a due date', { dueDate: null }],
    ['a credit note', { dueDate: '2027-01-01', paymentDisabledReason: 'credit_note' }],
  ])('never shows %s as overdue', async (_name, values) => {
    const company = await createCompany(server);
    await createInvoice(server, company, values);

    expect((await getInvoicePage(server, company)).items).toMatchObject([{ isOverdue: false }]);
  });

  it('shows an oversized document with its sender, free of charge', async () => {
    const company = await createCompany(server);
    await createOversizedInvoice(server, company);

    expect((await getInvoicePage(server, company)).items).toMatchObject([
      { documentType: 'oversized', senderPeppolId: '0245:2120000102', feeCharged: true, isPaymentTracked: false },
    ]);
  });
});
