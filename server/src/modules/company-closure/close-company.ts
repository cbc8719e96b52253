import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Transaction } from '../../infrastructure/database/database.js';
import { createCompanyClosedEmail, createDeregistrationEmail } from '../../locales/emails/companies.js';
import { getCompany, getExportDeadline } from '../companies/company-responses.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { deleteCompany, markCompanyClosed } from '../companies/company-status.js';
import { requirePermission } from '../companies/permissions.js';
import { memberships, type CompanyRow } from '../companies/tables.js';
import { enqueueEmail } from '../notifications/email.js';
import { closeWallet } from '../wallet/close-wallet.js';

async function notifyMembers(tx: Transaction, company: CompanyRow, closedAt: Date): Promise<void> {
  const content = createCompanyClosedEmail(company, getExportDeadline(closedAt));
  const members = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.companyId, company.id));
  for (const recipient of members) await enqueueEmail(tx, { recipient, content });
}

/** Removes a pending company that has no wallet history, and closes any other. */
export async function removeOrCloseCompany(
  { db, clock }: Dependencies,
  userId: string,
  companyId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const company = await getCompanyForUpdate(tx, companyId);
    await requirePermission(tx, userId, companyId, 'manage');

    if (company.status !== 'pending_registration' || company.activationKey) {
      await enqueueEmail(tx, { recipient: 'support', content: createDeregistrationEmail(company) });
    }
    const { permissions } = await getCompany(tx, userId, companyId);
    if (permissions.canRemove) return deleteCompany(tx, companyId);

    const closedAt = clock.now();
    await closeWallet(tx, clock, companyId);
    await markCompanyClosed(tx, companyId, closedAt);
    await notifyMembers(tx, company, closedAt);
  });
}
