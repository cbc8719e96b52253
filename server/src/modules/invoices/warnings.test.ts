import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../testing/factories.js';
import {
  createInvoice,
  createInvoiceFromXml,
  readFieldInvoice,
  SUPPLIER_IBAN,
} from '../../../testing/invoice-factories.js';
import { getInvoiceDetail, getInvoicePage, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

const SECOND_IBAN = 'SK3112000000198742637541';
const THIRD_IBAN = 'SK8975000000000012345671';

async function createPaidInvoice(company, values = {}) {
  const invoice = await createInvoice(server, company, values);
  await markInvoice(server, company.owner, invoice, 'paid');
  return invoice;
}

async function getWarnings(company, invoice) {
  return (await getInvoiceDetail(server, company, invoice)).warnings;
}

describe('changed account warning', () => {
  it('warns on the row when the IBAN differs from that of an earlier paid invoice', async () => {
    const company = await createCompany(server);
    await createPaidInvoice(company);
    await createInvoice(server, company, { iban: SECOND_IBAN });

    const { items } = await getInvoicePage(server, company);

    expect(items.map(({ warnings }) => warnings)).toEqual([['iban_changed'], []]);
  });

  it('lists each earlier IBAN once on the detail, most recent first', async () => {
    const company = await createCompany(server);
    for (const iban of [SUPPLIER_IBAN, SECOND_IBAN, SUPPLIER_IBAN]) {
      server.clock.advance(1_000);
      await createPaidInvoice(company, { iban });
    }
    const invoice = await createInvoice(server, company, { iban: THIRD_IBAN });

    expect((await getInvoiceDetail(server, company, invoice)).previousIbans).toEqual([SUPPLIER_IBAN, SECOND_IBAN]);
  });

  it.each([SUPPLIER_IBAN, SECOND_IBAN])('accepts %s from a supplier with two known accounts', async (iban) => {
    const company = await createCompany(server);
    await createPaidInvoice(company, { iban: SUPPLIER_IBAN });
    await createPaidInvoice(company, { iban: SECOND_IBAN });

    expect(await getWarnings(company, await createInvoice(server, company, { iban }))).toEqual([]);
  });

  it('does not trust an account merely because an earlier unpaid invoice named it', async () => {
    const company = await createCompany(server);
    await createPaidInvoice(company);
    await createInvoice(server, company, { iban: SECOND_IBAN });

    const invoice = await createInvoice(server, company, { iban: SECOND_IBAN });

    expect(await getWarnings(company, invoice)).toEqual(['iban_changed']);
  });

  it('warns only once the earlier invoice is marked paid', async () => {
    const company = await createCompany(server);
    const earlier = await createInvoice(server, company);
    const later = await createInvoice(server, company, { iban: SECOND_IBAN });
    expect(await getWarnings(company, later)).toEqual([]);

    await markInvoice(server, company.owner, earlier, 'paid');

    expect(await getWarnings(company, later)).toEqual(['iban_changed']);
  });

  it('does not compare with a later invoice', async () => {
    const company = await createCompany(server);
    const earlier = await createInvoice(server, company);
    await createPaidInvoice(company, { iban: SECOND_IBAN });

    expect(await getWarnings(company, earlier)).toEqual([]);
  });

  it('warns on a factored invoice, and names the payee', async () => {
    const company = await createCompany(server);
    const earlier = await createInvoiceFromXml(server, company, readFieldInvoice('baseline.xml'));
    await markInvoice(server, company.owner, earlier, 'paid');
    const factored = await createInvoiceFromXml(server, company, readFieldInvoice('payee-factoring.xml'));

    const detail = await getInvoiceDetail(server, company, factored);

    expect(detail).toMatchObject({ warnings: ['iban_changed'], previousIbans: [earlier.iban] });
    expect(detail.payeeName).not.toBe(detail.supplierName);
  });

  it('identifies a renamed supplier by its Peppol ID', async () => {
    const company = await createCompany(server);
    await createPaidInvoice(company);

    const invoice = await createInvoice(server, company, { supplierName: 'Nový názov s.r.o.', iban: SECOND_IBAN });

    expect(await getWarnings(company, invoice)).toEqual(['iban_changed']);
  });

  it("ignores another company's payments to the supplier", async () => {
    await createPaidInvoice(await createCompany(server), { iban: SECOND_IBAN });
    const company = await createCompany(server);
    await createPaidInvoice(company);

    const invoice = await createInvoice(server, company, { iban: SECOND_IBAN });

    expect(await getWarnings(company, invoice)).toEqual(['iban_changed']);
  });

  it('ignores an earlier paid invoice without an IBAN', async () => {
    const company = await createCompany(server);
    await createPaidInvoice(company, { iban: null, paymentDisabledReason: 'paid_in_cash' });

    expect(await getWarnings(company, await createInvoice(server, company))).toEqual([]);
  });

  it.each([
    ['an invoice without an IBAN', { iban: null, paymentDisabledReason: 'iban_missing' }],
    ['a credit note', { iban: SECOND_IBAN, paymentDisabledReason: 'credit_note' }],
  ])('does not warn on %s', async (_name, values) => {
    const company = await createCompany(server);
    await createPaidInvoice(company);

    expect(await getWarnings(company, await createInvoice(server, company, values))).toEqual([]);
  });
});

describe('first invoice from a supplier', () => {
  it('is only the earliest one', async () => {
    const company = await createCompany(server);
    const invoices = [await createInvoice(server, company), await createInvoice(server, company)];

    const details = await Promise.all(invoices.map((invoice) => getInvoiceDetail(server, company, invoice)));

    expect(details.map(({ isFirstFromSupplier }) => isFirstFromSupplier)).toEqual([true, false]);
  });

  it("includes one from another sender that uses a known supplier's name", async () => {
    const company = await createCompany(server);
    await createPaidInvoice(company);

    const invoice = await createInvoice(server, company, { senderPeppolId: '0245:2120000999', iban: SECOND_IBAN });

    expect(await getInvoiceDetail(server, company, invoice)).toMatchObject({ isFirstFromSupplier: true, warnings: [] });
  });
});
