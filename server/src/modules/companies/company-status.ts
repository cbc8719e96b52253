import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database/database.js';
import { getCompanyForUpdate } from './company-rows.js';
import { getPeppolId } from './identifiers.js';
import { enqueueFetch } from './jobs.js';
import { companies, memberships, type CompanyRow, type CompanyStatus } from './tables.js';

const ANONYMOUS_DIC = '0000000000';

async function changeStatus(
  tx: Transaction,
  companyId: string,
  expectedStatus: CompanyStatus,
  status: CompanyStatus,
): Promise<CompanyRow> {
  const company = await getCompanyForUpdate(tx, companyId);
  if (company.status !== expectedStatus)
    throw new Error(`company status must be ${expectedStatus}, received ${company.status}`);
  await tx.update(companies).set({ status }).where(eq(companies.id, companyId));
  return company;
}

/** The company's new documents wait at the access point. */
export async function suspendCompany(tx: Transaction, companyId: string): Promise<void> {
  await changeStatus(tx, companyId, 'active', 'suspended');
}

export async function reactivateCompany(tx: Transaction, companyId: string): Promise<void> {
  const { peppolId } = await changeStatus(tx, companyId, 'suspended', 'active');
  await enqueueFetch(tx, { companyId, peppolId }, 'arrival');
}

export async function markCompanyClosed(tx: Transaction, companyId: string, closedAt: Date): Promise<void> {
  await tx.update(companies).set({ status: 'closed', closedAt }).where(eq(companies.id, companyId));
}

export async function deleteCompany(tx: Transaction, companyId: string): Promise<void> {
  await tx.delete(companies).where(eq(companies.id, companyId));
}

export async function deleteMemberships(tx: Transaction, companyId: string): Promise<void> {
  await tx.delete(memberships).where(eq(memberships.companyId, companyId));
}

/** A sole trader's name and identifiers are personal data. The row stays, because the ledger refers to it. */
export async function anonymizeCompany(tx: Transaction, companyId: string, anonymizedAt: Date): Promise<void> {
  const identifiers = { name: '', ico: '00000000', dic: ANONYMOUS_DIC, peppolId: getPeppolId(ANONYMOUS_DIC) };
  await tx
    .update(companies)
    .set({ ...identifiers, registrantId: null, anonymizedAt })
    .where(eq(companies.id, companyId));
}
