import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../infrastructure/database/database.js';
import { NotFoundError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { memberships, type Role } from './tables.js';

// Callers hold the lock of getCompanyForUpdate, which keeps the set of owners stable.

export type MembershipRow = typeof memberships.$inferSelect;

export type MembershipKey = Pick<MembershipRow, 'companyId' | 'userId'>;

function matchMembership({ companyId, userId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.companyId, companyId), eq(memberships.userId, userId));
}

export async function getMembership(db: Queryable, key: MembershipKey): Promise<MembershipRow> {
  const [membership] = await db.select().from(memberships).where(matchMembership(key));
  if (!membership) throw new NotFoundError('member', key.userId);
  return membership;
}

export async function isLastOwner(db: Queryable, { companyId, userId, role }: MembershipRow): Promise<boolean> {
  const isOtherOwner = and(
    eq(memberships.companyId, companyId),
    eq(memberships.role, 'owner'),
    ne(memberships.userId, userId),
  );
  return role === 'owner' && (await db.$count(memberships, isOtherOwner)) === 0;
}

/** A user who is already a member keeps the present role. */
export async function insertMembership(tx: Transaction, clock: Clock, key: MembershipKey, role: Role): Promise<void> {
  await tx
    .insert(memberships)
    .values({ ...key, role, createdAt: clock.now() })
    .onConflictDoNothing();
}

export async function updateMembershipRole(tx: Transaction, key: MembershipKey, role: Role): Promise<void> {
  await tx.update(memberships).set({ role }).where(matchMembership(key));
}

export async function deleteMembership(tx: Transaction, key: MembershipKey): Promise<void> {
  await tx.delete(memberships).where(matchMembership(key));
}
