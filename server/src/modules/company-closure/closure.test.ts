import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  addCompany,
  createReceivingCompany,
  deliverDocument,
  getCompany,
  listStoredInvoices,
} from '../../../testing/company-factories.js';
import { addMember, createCompany } from '../../../testing/factories.js';
import { createInvoice } from '../../../testing/invoice-factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { ObjectNotFoundError } from '../../adapters/file-store/object-store.js';
import { createTopUp, fundWallet } from '../../../testing/wallet-factories.js';
import { companies } from '../companies/tables.js';
import { claims, walletTransactions } from '../wallet/tables.js';

const DAY_MS = 24 * 60 * 60_000;

const server = await startTestServer();
const { db } = server;

function deleteCompany(company) {
  return server.request(company.owner, 'DELETE', `/companies/${company.id}`);
}

function selectCompany(company) {
  return db.select().from(companies).where(eq(companies.id, company.id));
}

describe('a pending company', () => {
  it('is removed if it has no top-up', async () => {
    const company = await addCompany(server);

    await deleteCompany(company);

    expect(await selectCompany(company)).toEqual([]);
  });

  it('is closed if it has a top-up', async () => {
    const company = await addCompany(server);
    await createTopUp(server, company);

    await deleteCompany(company);

    expect((await getCompany(server, company)).status).toBe('closed');
  });
});

describe('closing a company', () => {
  it('allows the export for 30 days', async () => {
    const company = await createCompany(server);
    server.clock.set('2027-01-15T10:00:00.000Z');

    await deleteCompany(company);

    expect((await getCompany(server, company)).exportAvailableUntil).toBe('2027-02-14T10:00:00.000Z');
  });

  it('releases its uncharged invoices', async () => {
    const company = await createCompany(server);
    await createInvoice(server, company, { feeCharged: false });

    await deleteCompany(company);

    expect(await listStoredInvoices(server, company)).toMatchObject([{ feeCharged: true }]);
  });

  it('opens one refund claim when it is requested twice at once', async () => {
    const company = await createCompany(server);
    await fundWallet(server, company, 2000);

    await Promise.all([deleteCompany(company), deleteCompany(company)]);

    expect(await db.select().from(claims).where(eq(claims.companyId, company.id))).toMatchObject([
      { reason: 'closing_refund', amountCents: 2000 },
    ]);
  });

  it('emails every member and support', async () => {
    const company = await createCompany(server);
    const processor = await addMember(server, company, 'processor');

    await deleteCompany(company);
    await server.runJobs();

    expect(server.emails.map(({ to }) => to).toSorted()).toEqual(
      [company.owner.email, processor.email, 'podpora@prijato.example'].toSorted(),
    );
  });

  it('leaves later documents at the access point', async () => {
    const company = await createReceivingCompany(server);
    await deleteCompany(company);

    await deliverDocument(server, company);

    expect(server.accessPoint.state.inboxes[company.peppolId]).toHaveLength(1);
  });

  it('lets its owner register the DIČ again and receive', async () => {
    const closedCompany = await createReceivingCompany(server);
    await deleteCompany(closedCompany);

    const company = await addCompany(server, { owner: closedCompany.owner, dic: closedCompany.dic });
    await deliverDocument(server, company);

    expect(await listStoredInvoices(server, company)).toHaveLength(1);
  });
});

describe('the purge', () => {
  async function closeCompanyWithInvoice(balanceCents = 10) {
    const company = await createReceivingCompany(server, { feeCents: 10 });
    await fundWallet(server, company, balanceCents);
    await deliverDocument(server, company);
    await deleteCompany(company);
    return company;
  }

  async function purgeAfter(elapsedMs) {
    server.clock.advance(elapsedMs);
    await server.runScheduledJob('purge_closed_companies');
  }

  it.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('after %i ms leaves %i invoices', async (elapsedMs, invoiceCount) => {
    const company = await closeCompanyWithInvoice();

    await purgeAfter(elapsedMs);

    expect(await listStoredInvoices(server, company)).toHaveLength(invoiceCount);
  });

  it('deletes the files', async () => {
    const [{ xmlPath }] = await listStoredInvoices(server, await closeCompanyWithInvoice());

    await purgeAfter(30 * DAY_MS);

    await expect(server.dependencies.fileStore.read(xmlPath)).rejects.toThrow();
  });

  it('deletes a file that a crash left without an invoice', async () => {
    const { fileStore } = server.dependencies;
    const storageKey = await fileStore.create((await closeCompanyWithInvoice()).id, Buffer.from('<Invoice/>'));

    await purgeAfter(30 * DAY_MS);

    await expect(fileStore.read(storageKey)).rejects.toThrow(ObjectNotFoundError);
  });

  it('removes the company from the lists of its members', async () => {
    const company = await closeCompanyWithInvoice();

    await purgeAfter(30 * DAY_MS);

    expect((await server.request(company.owner, 'GET', '/companies')).json().items).toEqual([]);
  });

  it("keeps the ledger without the company's name and identifiers", async () => {
    const company = await closeCompanyWithInvoice();

    await purgeAfter(30 * DAY_MS);

    expect(await db.$count(walletTransactions, eq(walletTransactions.companyId, company.id))).toBe(2);
    expect(await selectCompany(company)).toMatchObject([{ name: '', ico: '00000000', dic: '0000000000' }]);
  });

  it('keeps the name while the refund is open', async () => {
    const company = await closeCompanyWithInvoice(2000);

    await purgeAfter(30 * DAY_MS);

    expect(await selectCompany(company)).toMatchObject([{ name: company.name }]);
  });
});
