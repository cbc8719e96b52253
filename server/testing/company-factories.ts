import { randomInt, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { OutgoingDocument } from '../dev/access-point/mock-access-point.js';
import type { companies } from '../src/modules/companies/tables.js';
import { invoices, type InvoiceRow } from '../src/modules/invoices/tables.js';
import { buildInvoiceXml } from './build-invoice-xml.js';
import { createCompany, createUser, type TestCompany, type TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

export function createDic(): string {
  return String(randomInt(2_000_000_000, 3_000_000_000));
}

export function selectProvider(server: TestServer, { dic }: { dic: string }, companyEmail?: string): void {
  server.accessPoint.selectProvider({ dic, legalName: 'Kaviareň Lipka s.r.o.', companyEmail });
}

/** Adds a pending company through the API, and runs no job. */
export async function addCompany(
  server: TestServer,
  { owner, dic = createDic() }: { owner?: TestUser; dic?: string } = {},
): Promise<TestCompany> {
  const user = owner ?? (await createUser(server));
  const response = await server.request(user, 'POST', '/companies', {
    name: 'Kaviareň Lipka s.r.o.',
    ico: '52104873',
    dic,
  });
  return { ...response.json(), owner: user };
}

export async function getCompany(server: TestServer, company: TestCompany) {
  return (await server.request(company.owner, 'GET', `/companies/${company.id}`)).json();
}

/** Creates a company and activates it at the mock access point. */
export async function createReceivingCompany(
  server: TestServer,
  values: Partial<typeof companies.$inferInsert> = {},
): Promise<TestCompany> {
  const company = await createCompany(server, {
    ...values,
    status: 'pending_registration',
    activationKey: randomUUID(),
  });
  selectProvider(server, company, company.owner.email);
  await server.runScheduledJob('check_registrations');
  return { ...company, status: 'active' };
}

/** A supplier sends a document, by default an invoice for 123.00 EUR. No job runs. Returns the documentId. */
export function sendDocument(
  server: TestServer,
  { peppolId }: TestCompany,
  document: Partial<OutgoingDocument> = {},
): Promise<string> {
  return server.accessPoint.sendDocument({ receiver: peppolId, body: buildInvoiceXml(), ...document });
}

/** Sends a document and runs the jobs that follow. */
export async function deliverDocument(
  server: TestServer,
  company: TestCompany,
  document: Partial<OutgoingDocument> = {},
): Promise<void> {
  await sendDocument(server, company, document);
  await server.runJobs();
}

/** Returns the company's rows, oldest first. */
export function listStoredInvoices({ db }: TestServer, company: TestCompany): Promise<InvoiceRow[]> {
  return db.select().from(invoices).where(eq(invoices.companyId, company.id)).orderBy(invoices.receivedAt, invoices.id);
}
