import { and, eq, exists } from 'drizzle-orm';
import { isAppleRelayEmail } from '../../adapters/identity/email-domains.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import { memberships } from '../companies/tables.js';
import type { User, UserPreferences } from './schemas.js';
import { users } from './tables.js';
import { listUserEmails } from './user-emails.js';

export async function getUser(db: Queryable, userId: string): Promise<User> {
  const [row] = await db
    .select({ user: users, activeCompanyId: memberships.companyId })
    .from(users)
    .leftJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.companyId, users.activeCompanyId)))
    .where(eq(users.id, userId));
  if (!row) throw new NotFoundError('user', userId);

  const emails = await listUserEmails(db, userId);
  return { ...row.user, activeCompanyId: row.activeCompanyId, emails, hasRelayEmail: emails.some(isAppleRelayEmail) };
}

export async function updatePreferences(db: Queryable, userId: string, preferences: UserPreferences): Promise<void> {
  if (Object.keys(preferences).length > 0) await db.update(users).set(preferences).where(eq(users.id, userId));
}

export async function setActiveCompany(db: Queryable, userId: string, companyId: string): Promise<void> {
  const membership = db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.companyId, companyId)));
  const { rowCount } = await db
    .update(users)
    .set({ activeCompanyId: companyId })
    .where(and(eq(users.id, userId), exists(membership)));
  if (rowCount === 0) throw new NotFoundError('company', companyId);
}
