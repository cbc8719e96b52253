import { describe, expect, it } from 'vitest';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { getInvoiceDetail, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

const MINUTE_MS = 60_000;

async function createFixture(invoiceValues = {}) {
  const company = await createCompany(server);
  const operator = await addMember(server, company, 'operator');
  return { company, owner: company.owner, operator, invoice: await createInvoice(server, company, invoiceValues) };
}

function startPayment(user, invoice) {
  return server.request(user, 'POST', `/invoices/${invoice.id}/payment-starts`);
}

describe('paid status', () => {
  it('records who marked the invoice paid, at the time of the action', async () => {
    const { operator, invoice } = await createFixture();

    const response = await markInvoice(server, operator, invoice, 'paid', 5 * MINUTE_MS);

    expect(response.json()).toMatchObject({
      paymentStatus: 'paid',
      paidAt: '2027-01-15T09:55:00.000Z',
      paidBy: operator.id,
      paidByEmail: operator.email,
    });
  });

  it('clears paidAt and paidBy when the invoice is marked unpaid', async () => {
    const { owner, invoice } = await createFixture();
    await markInvoice(server, owner, invoice, 'paid');

    const response = await markInvoice(server, owner, invoice, 'unpaid');

    expect(response.json()).toMatchObject({ paymentStatus: 'unpaid', paidAt: null, paidBy: null });
  });

  it('keeps paidAt and paidBy when the same value is repeated', async () => {
    const { owner, operator, invoice } = await createFixture();
    await markInvoice(server, owner, invoice, 'paid');
    server.clock.advance(MINUTE_MS);

    const response = await markInvoice(server, operator, invoice, 'paid');

    expect(response.json()).toMatchObject({ paidAt: '2027-01-15T10:00:00.000Z', paidBy: owner.id });
  });

  it("ignores an offline action that is older than a colleague's change, and answers with the stored value", async () => {
    const { owner, operator, invoice } = await createFixture();
    await markInvoice(server, operator, invoice, 'paid', MINUTE_MS);

    const response = await markInvoice(server, owner, invoice, 'unpaid', 2 * MINUTE_MS);

    expect(response.json()).toMatchObject({ paymentStatus: 'paid', paidBy: operator.id });
  });

  it("applies an offline action that is newer than a colleague's change", async () => {
    const { owner, operator, invoice } = await createFixture();
    await markInvoice(server, operator, invoice, 'paid', 2 * MINUTE_MS);

    const response = await markInvoice(server, owner, invoice, 'unpaid', MINUTE_MS);

    expect(response.json().paymentStatus).toBe('unpaid');
  });

  it('treats a repeated value as the latest action', async () => {
    const { owner, operator, invoice } = await createFixture();
    await markInvoice(server, owner, invoice, 'paid', 3 * MINUTE_MS);
    await markInvoice(server, operator, invoice, 'paid', MINUTE_MS);

    const response = await markInvoice(server, owner, invoice, 'unpaid', 2 * MINUTE_MS);

    expect(response.json().paymentStatus).toBe('paid');
  });

  it('ends with the latest action when several arrive concurrently', async () => {
    const { company, owner, invoice } = await createFixture();
    const ages = [5, 3, 8, 1, 6, 2, 7, 4];

    await Promise.all(ages.map((age) => markInvoice(server, owner, invoice, age === 1 ? 'paid' : 'unpaid', age)));

    expect((await getInvoiceDetail(server, company, invoice)).paymentStatus).toBe('paid');
  });

  it.each([-1, 1.5, Number.MAX_SAFE_INTEGER])('refuses actionAgeMs %d', async (actionAgeMs) => {
    const { owner, invoice } = await createFixture();

    expect((await markInvoice(server, owner, invoice, 'paid', actionAgeMs)).statusCode).toBe(400);
  });

  it('refuses a document whose payment is not tracked', async () => {
    const { owner, invoice } = await createFixture({ paymentDisabledReason: 'credit_note' });

    const response = await markInvoice(server, owner, invoice, 'paid');

    expect([response.statusCode, response.json().error.code]).toEqual([409, 'payment_not_tracked']);
  });

  it('tells a processor that access is view-only', async () => {
    const { company, invoice } = await createFixture();

    const response = await markInvoice(server, await addMember(server, company, 'processor'), invoice, 'paid');

    expect(response.json().error.message).toBe('View-only access');
  });
});

describe('payment starts', () => {
  it('shows a colleague who last opened the bank app, and when', async () => {
    const { company, owner, operator, invoice } = await createFixture();
    await startPayment(owner, invoice);
    server.clock.advance(MINUTE_MS);

    await startPayment(operator, invoice);

    expect((await getInvoiceDetail(server, company, invoice)).lastPaymentStart).toEqual({
      userId: operator.id,
      email: operator.email,
      startedAt: '2027-01-15T10:01:00.000Z',
    });
  });

  it('does not mark the invoice paid', async () => {
    const { company, owner, invoice } = await createFixture();

    await startPayment(owner, invoice);

    expect((await getInvoiceDetail(server, company, invoice)).paymentStatus).toBe('unpaid');
  });

  it('shows the start on an identical copy', async () => {
    const values = { number: '1', contentSha256: 'same' };
    const { company, operator, invoice } = await createFixture(values);
    const copy = await createInvoice(server, company, values);

    await startPayment(operator, invoice);

    expect((await getInvoiceDetail(server, company, copy)).lastPaymentStart).toMatchObject({ userId: operator.id });
  });
});
