import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { getExportDeadline } from '../companies/company-responses.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { anonymizeCompany, deleteMemberships } from '../companies/company-status.js';
import { companies } from '../companies/tables.js';
import { purgeCompanyInvoices } from '../invoices/purge-invoices.js';
import { claims } from '../wallet/tables.js';

async function purgeCompany(dependencies: Dependencies, companyId: string): Promise<void> {
  const { db, clock } = dependencies;
  await db.transaction((tx) => deleteMemberships(tx, companyId));
  await purgeCompanyInvoices(dependencies, companyId);
  await db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, companyId);
    // An administrator needs the company's name and identifiers until its money is returned.
    const openClaimCount = await tx.$count(claims, and(eq(claims.companyId, companyId), eq(claims.status, 'open')));
    if (openClaimCount === 0) await anonymizeCompany(tx, companyId, clock.now());
  });
}

/** Deletes the members and documents of each company whose export period has ended. The ledger stays. */
export async function purgeClosedCompanies(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const closedCompanies = await db
    .select({ id: companies.id, closedAt: companies.closedAt })
    .from(companies)
    .where(and(eq(companies.status, 'closed'), isNull(companies.anonymizedAt)));
  for (const { id, closedAt } of closedCompanies) {
    if (closedAt && getExportDeadline(closedAt) <= clock.now()) await purgeCompany(dependencies, id);
  }
}
