import { describe, expect, it } from 'vitest';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { getInvoiceSummary, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

describe('invoice summary', () => {
  it('is empty for a company without invoices', async () => {
    expect(await getInvoiceSummary(server, await createCompany(server))).toEqual({
      unpaidCount: 0,
      overdueCount: 0,
      unchargedCount: 0,
      hasInvoices: false,
      totals: [],
    });
  });

  it('sums the payable amounts per currency, euros first', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { currency: 'CZK', payableCents: 70_000 });
    await createInvoice(server, company, { payableCents: 1_000, dueDate: '2027-01-15' });
    await createInvoice(server, company, { payableCents: 250, dueDate: '2027-01-14' });

    expect(await getInvoiceSummary(server, company)).toMatchObject({
      unpaidCount: 3,
      overdueCount: 1,
      totals: [
        { currency: 'EUR', unpaidCents: 1_250, overdueCents: 250 },
        { currency: 'CZK', unpaidCents: 70_000, overdueCents: 0 },
      ],
    });
  });

  it('leaves out a paid invoice', async () => {
    const company = await createCompany(server);
    await markInvoice(server, company.owner, await createInvoice(server, company), 'paid');

    expect(await getInvoiceSummary(server, company)).toMatchObject({ unpaidCount: 0, hasInvoices: true, totals: [] });
  });

  it('leaves out a credit note', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { payableCents: -500, paymentDisabledReason: 'credit_note' });

    expect(await getInvoiceSummary(server, company)).toMatchObject({ unpaidCount: 0, totals: [] });
  });

  it('counts an invoice without a currency, but adds it to no total', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { currency: null });

    expect(await getInvoiceSummary(server, company)).toMatchObject({ unpaidCount: 1, totals: [] });
  });
});

describe('invoice counts', () => {
  it("gives the counts of each of the caller's companies, and of no other", async () => {
    const [company, emptyCompany] = [await createCompany(server), await createCompany(server)];
    await addMember(server, emptyCompany, 'processor', company.owner);
    await createInvoice(server, await createCompany(server));
    await createInvoice(server, company, { dueDate: '2027-01-15' });
    await createInvoice(server, company, { dueDate: '2027-01-14' });
    await createInvoice(server, company, { dueDate: '2027-01-14', feeCharged: false });

    const { items } = (await server.request(company.owner, 'GET', '/invoice-counts')).json();

    expect(new Set(items)).toEqual(
      new Set([
        { companyId: company.id, unpaidCount: 2, overdueCount: 1, unchargedCount: 1 },
        { companyId: emptyCompany.id, unpaidCount: 0, overdueCount: 0, unchargedCount: 0 },
      ]),
    );
  });
});
