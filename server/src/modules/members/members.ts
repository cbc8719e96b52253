import { asc, eq } from 'drizzle-orm';
import { getSingleRow, type Database, type Queryable } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import {
  deleteMembership,
  getMembership,
  isLastOwner,
  updateMembershipRole,
  type MembershipKey,
  type MembershipRow,
} from '../companies/membership-rows.js';
import { requirePermission } from '../companies/permissions.js';
import { memberships, type Role } from '../companies/tables.js';
import { users } from '../users/tables.js';
import { revokeInvitesOfMember } from './revoke-invites.js';
import type { Member } from './schemas.js';

// Permissions are checked under the company's lock, so two owners who act at once cannot leave it without an owner.

export function listMembers(db: Queryable, companyId: string): Promise<Member[]> {
  return db
    .select({ userId: users.id, email: users.email, role: memberships.role, createdAt: memberships.createdAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.companyId, companyId))
    .orderBy(asc(memberships.role), asc(users.email));
}

async function rejectLastOwner(db: Queryable, membership: MembershipRow): Promise<void> {
  if (await isLastOwner(db, membership)) {
    throw new ApiError(409, 'last_owner', `user ${membership.userId} is the last owner of ${membership.companyId}`);
  }
}

export function changeMemberRole(db: Database, callerId: string, key: MembershipKey, role: Role): Promise<Member> {
  return db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, key.companyId);
    await requirePermission(tx, callerId, key.companyId, 'manage');
    const membership = await getMembership(tx, key);
    if (role !== 'owner') await rejectLastOwner(tx, membership);

    await updateMembershipRole(tx, key, role);
    const { email } = getSingleRow(await tx.select().from(users).where(eq(users.id, key.userId)));
    return { ...membership, email, role };
  });
}

export function removeMember(db: Database, callerId: string, key: MembershipKey): Promise<void> {
  return db.transaction(async (tx) => {
    const company = await getCompanyForUpdate(tx, key.companyId);
    const isLeaving = key.userId === callerId;
    await requirePermission(tx, callerId, key.companyId, isLeaving ? 'read' : 'manage');
    const membership = await getMembership(tx, key);
    if (company.status !== 'closed') await rejectLastOwner(tx, membership);

    await deleteMembership(tx, key);
    if (!isLeaving) await revokeInvitesOfMember(tx, key);
  });
}
