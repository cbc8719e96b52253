import { decode } from 'bysquare/pay';
import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice, createInvoiceFromXml } from '../../../testing/invoice-factories.js';
import { getInvoiceDetail } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

const REFERENCE = { number: 'FV-1', issueDate: null };

async function createOriginal() {
  const company = await createCompany(server);
  return { company, original: await createInvoice(server, company, { number: 'FV-1', payableCents: 10_000 }) };
}

function createCreditNote(company, creditedCents, values = {}) {
  return createInvoice(server, company, {
    documentType: 'credit_note',
    paymentDisabledReason: 'credit_note',
    totalCents: -creditedCents,
    payableCents: -creditedCents,
    referencedInvoices: [REFERENCE],
    ...values,
  });
}

describe('links', () => {
  it.each([
    ['credit note', { documentType: 'credit_note' }],
    ['corrected invoice', { typeCode: '384' }],
    ['negative invoice', { lines: [{ quantity: -1 }] }],
  ])('links a %s to the invoice it refers to, and back', async (_name, options) => {
    const { company, original } = await createOriginal();
    const xml = buildInvoiceXml({ referencedInvoice: { number: 'FV-1' }, ...options });

    const correction = await createInvoiceFromXml(server, company, xml);

    expect((await getInvoiceDetail(server, company, correction)).correctedInvoice).toMatchObject({ id: original.id });
    expect((await getInvoiceDetail(server, company, original)).corrections).toMatchObject([{ id: correction.id }]);
  });

  it('links a credit note that arrived before its invoice', async () => {
    const company = await createCompany(server);
    const creditNote = await createCreditNote(company, 100);

    const original = await createInvoice(server, company, { number: 'FV-1' });

    expect((await getInvoiceDetail(server, company, creditNote)).correctedInvoice).toMatchObject({ id: original.id });
  });

  it("does not link another supplier's credit note for the same number", async () => {
    const { company, original } = await createOriginal();

    const creditNote = await createCreditNote(company, 100, { senderPeppolId: '0245:2120000999' });

    expect((await getInvoiceDetail(server, company, creditNote)).correctedInvoice).toBeNull();
    expect((await getInvoiceDetail(server, company, original)).corrections).toEqual([]);
  });

  it('does not treat a final invoice that refers to an advance as a correction', async () => {
    const { company, original } = await createOriginal();

    await createInvoice(server, company, { referencedInvoices: [REFERENCE] });

    expect((await getInvoiceDetail(server, company, original)).corrections).toEqual([]);
  });

  it('does not link a corrected invoice to itself when it keeps the number', async () => {
    const { company, original } = await createOriginal();
    const values = { number: 'FV-1', typeCode: '384', issueDate: '2027-01-14', referencedInvoices: [REFERENCE] };

    const correction = await createInvoice(server, company, values);

    expect(await getInvoiceDetail(server, company, correction)).toMatchObject({
      correctedInvoice: { id: original.id },
      corrections: [],
    });
  });

  it.each([
    ['2026-01-12', [100, 0, 0]],
    [null, [0, 100, 0]],
  ])('for a number that is reused each year, with reference date %s credits %j', async (issueDate, expectedCents) => {
    const company = await createCompany(server);
    const invoices = await Promise.all(
      [2026, 2027, 2028].map((year) => createInvoice(server, company, { number: 'FV-1', issueDate: `${year}-01-12` })),
    );
    await createCreditNote(company, 100, {
      issueDate: '2027-01-14',
      referencedInvoices: [{ ...REFERENCE, issueDate }],
    });

    const details = await Promise.all(invoices.map((invoice) => getInvoiceDetail(server, company, invoice)));

    expect(details.map(({ creditedCents }) => creditedCents)).toEqual(expectedCents);
  });
});

describe('credited amount', () => {
  it('sums the credit notes and offers the remainder', async () => {
    const { company, original } = await createOriginal();
    await createCreditNote(company, 2_000);
    await createCreditNote(company, 550);

    const { creditedCents, remainder } = await getInvoiceDetail(server, company, original);

    expect([creditedCents, remainder.amountCents]).toEqual([2_550, 7_450]);
    expect(decode(remainder.payBySquare).payments[0].amount).toBe(74.5);
  });

  it('leaves a remainder of zero, without a code, when more than the invoice is credited', async () => {
    const { company, original } = await createOriginal();
    await createCreditNote(company, 12_000);

    expect((await getInvoiceDetail(server, company, original)).remainder).toEqual({
      amountCents: 0,
      payBySquare: null,
    });
  });

  it('counts a credit note that was sent twice once', async () => {
    const { company, original } = await createOriginal();
    await createCreditNote(company, 2_000, { number: 'D-1' });
    await createCreditNote(company, 2_000, { number: 'D-1' });

    expect((await getInvoiceDetail(server, company, original)).creditedCents).toBe(2_000);
  });

  it('shows the credit on an identical copy of the invoice', async () => {
    const { company, original } = await createOriginal();
    const copy = await createInvoice(server, company, { number: 'FV-1', contentSha256: original.contentSha256 });
    await createCreditNote(company, 2_000);

    expect((await getInvoiceDetail(server, company, copy)).creditedCents).toBe(2_000);
  });

  it.each([
    ['is in another currency', { currency: 'CZK' }],
    ['refers to several invoices', { referencedInvoices: [REFERENCE, { number: 'FV-2', issueDate: null }] }],
    ['adds to the debt', { totalCents: 2_000, payableCents: 2_000 }],
  ])('links, but does not deduct, a credit note that %s', async (_name, values) => {
    const { company, original } = await createOriginal();
    const creditNote = await createCreditNote(company, 2_000, values);

    expect(await getInvoiceDetail(server, company, original)).toMatchObject({
      corrections: [{ id: creditNote.id }],
      creditedCents: 0,
      remainder: null,
    });
  });
});
