import { and, asc, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { isLastOwner } from '../companies/membership-rows.js';
import { companies, memberships } from '../companies/tables.js';
import { deleteUser } from '../users/delete-user.js';
import { users } from '../users/tables.js';

/** Locks in ID order, so that two deletions cannot deadlock. Returns the IDs of the companies that are not closed. */
async function lockOpenCompanies(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx
    .select({ id: companies.id })
    .from(companies)
    .innerJoin(memberships, eq(memberships.companyId, companies.id))
    .where(and(eq(memberships.userId, userId), ne(companies.status, 'closed')))
    .orderBy(asc(companies.id))
    .for('no key update', { of: companies });
  return rows.map(({ id }) => id);
}

export function deleteAccount(db: Database, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    // Other transactions lock a company and then refer to the user, so the opposite order could deadlock.
    await lockOpenCompanies(tx, userId);
    // This lock blocks new memberships, whose foreign key check needs a share lock on the row.
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    // The user may have joined a company between the two locks.
    const openCompanyIds = await lockOpenCompanies(tx, userId);

    // Roles are read after the locks, because another owner may have changed them meanwhile.
    for (const membership of await tx.select().from(memberships).where(eq(memberships.userId, userId))) {
      if (openCompanyIds.includes(membership.companyId) && (await isLastOwner(tx, membership))) {
        throw new ApiError(409, 'sole_owner', `user ${userId} is the only owner of company ${membership.companyId}`);
      }
    }
    await deleteUser(tx, userId);
  });
}
