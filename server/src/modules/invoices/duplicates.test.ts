import { describe, expect, it } from 'vitest';
import { createCompany } from '../../../testing/factories.js';
import { createInvoice, createInvoiceFromXml, readFieldInvoice } from '../../../testing/invoice-factories.js';
import { getInvoiceDetail, getInvoicePage, getInvoiceSummary, markInvoice } from '../../../testing/invoice-requests.js';
import { startTestServer } from '../../../testing/test-server.js';

const server = await startTestServer();

async function listWarnings(company) {
  return (await getInvoicePage(server, company)).items.map(({ warnings }) => warnings);
}

describe('possible duplicates', () => {
  it('marks every document with the same sender, type, number and issue date', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { number: '1', payableCents: 100 });
    await createInvoice(server, company, { number: '1', payableCents: 200 });

    expect(await listWarnings(company)).toEqual([['possible_duplicate'], ['possible_duplicate']]);
  });

  it.each([
    ['supplier', { senderPeppolId: '0245:2120000999' }],
    ['type', { documentType: 'credit_note' }],
    ['issue date', { issueDate: '2026-01-12' }],
  ])('does not mark the same number with another %s', async (_name, values) => {
    const company = await createCompany(server);
    await createInvoice(server, company, { number: '1' });
    await createInvoice(server, company, { number: '1', ...values });

    expect(await listWarnings(company)).toEqual([[], []]);
  });

  it('does not mark different documents that have no number', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { number: null });
    await createInvoice(server, company, { number: null });

    expect(await listWarnings(company)).toEqual([[], []]);
  });

  it('links to the other document and says that it is paid, without sharing the status', async () => {
    const company = await createCompany(server);
    const first = await createInvoice(server, company, { number: '1' });
    const second = await createInvoice(server, company, { number: '1' });

    await markInvoice(server, company.owner, first, 'paid');

    expect(await getInvoiceDetail(server, company, second)).toMatchObject({
      paymentStatus: 'unpaid',
      duplicates: [{ id: first.id, paymentStatus: 'paid', isIdentical: false }],
    });
  });

  it('counts documents that differ in content separately', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { number: '1' });
    await createInvoice(server, company, { number: '1' });

    expect((await getInvoiceSummary(server, company)).unpaidCount).toBe(2);
  });
});

describe('identical copies in different envelopes', () => {
  const createOriginal = (company) => createInvoiceFromXml(server, company, readFieldInvoice('sbdh-envelope.xml'));
  const createCopy = (company) => createInvoiceFromXml(server, company, readFieldInvoice('sbdh-envelope-resent.xml'));

  async function createPair() {
    const company = await createCompany(server);
    return { company, original: await createOriginal(company), copy: await createCopy(company) };
  }

  it('link to each other as identical', async () => {
    const { company, original, copy } = await createPair();

    const details = await Promise.all([original, copy].map((invoice) => getInvoiceDetail(server, company, invoice)));

    expect(details).toMatchObject([
      { warnings: ['possible_duplicate'], duplicates: [{ id: copy.id, isIdentical: true }] },
      { warnings: ['possible_duplicate'], duplicates: [{ id: original.id, isIdentical: true }] },
    ]);
  });

  it('count once in the totals', async () => {
    const { company, original } = await createPair();

    expect(await getInvoiceSummary(server, company)).toMatchObject({
      unpaidCount: 1,
      totals: [{ unpaidCents: original.payableCents }],
    });
  });

  it('tell the app which row is counted', async () => {
    const { company, original } = await createPair();

    expect((await getInvoicePage(server, company)).items).toMatchObject([
      { paymentGroupId: original.id, isCountedInTotals: false },
      { paymentGroupId: original.id, isCountedInTotals: true },
    ]);
  });

  it.each([
    ['original', 'copy'],
    ['copy', 'original'],
  ])('share the paid status of the %s with the %s', async (markedName, otherName) => {
    const pair = await createPair();

    await markInvoice(server, pair.company.owner, pair[markedName], 'paid');

    expect((await getInvoiceDetail(server, pair.company, pair[otherName])).paymentStatus).toBe('paid');
  });

  it('arrive paid when the original is already paid', async () => {
    const company = await createCompany(server);
    await markInvoice(server, company.owner, await createOriginal(company), 'paid');

    const copy = await createCopy(company);

    expect(await getInvoiceDetail(server, company, copy)).toMatchObject({
      paymentStatus: 'paid',
      paidBy: company.owner.id,
    });
  });

  it('all end paid when they arrive while the original is being marked', async () => {
    const company = await createCompany(server);
    const createSameInvoice = () => createInvoice(server, company, { number: '1', contentSha256: 'same' });
    const original = await createSameInvoice();

    await Promise.all([
      markInvoice(server, company.owner, original, 'paid'),
      ...Array.from({ length: 8 }, createSameInvoice),
    ]);

    expect((await getInvoicePage(server, company, { filter: 'paid' })).items).toHaveLength(9);
  });
});
