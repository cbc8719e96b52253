import { and, eq, sql } from 'drizzle-orm';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { ApiError, NotFoundError } from '../../infrastructure/http/api-error.js';
import { companies, memberships, type CompanyStatus, type Role } from './tables.js';

interface CompanyAccess {
  role: Role;
  status: CompanyStatus;
}

export type Permission = 'read' | 'pay' | 'topUp' | 'manage';

const PERMISSION_RULES: Record<Permission, { roles: Role[]; statuses: CompanyStatus[] }> = {
  read: {
    roles: ['owner', 'operator', 'processor'],
    statuses: ['pending_registration', 'active', 'suspended', 'closed'],
  },
  pay: { roles: ['owner', 'operator'], statuses: ['pending_registration', 'active'] },
  topUp: { roles: ['owner', 'operator'], statuses: ['pending_registration', 'active'] },
  manage: { roles: ['owner'], statuses: ['pending_registration', 'active', 'suspended'] },
};

const getAccessStatement = cacheStatement((db) =>
  db
    .select({ role: memberships.role, status: companies.status })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(
      and(eq(memberships.userId, sql.placeholder('userId')), eq(memberships.companyId, sql.placeholder('companyId'))),
    )
    .prepare('select_company_access'),
);

export function hasPermission({ role, status }: CompanyAccess, permission: Permission): boolean {
  const { roles, statuses } = PERMISSION_RULES[permission];
  return roles.includes(role) && statuses.includes(status);
}

/** Throws 404 for a user who is not a member of `companyId`, and 403 for a member without `permission`. */
export async function requirePermission(
  db: Queryable,
  userId: string,
  companyId: string,
  permission: Permission,
): Promise<CompanyAccess> {
  const [access] = await getAccessStatement(db).execute({ userId, companyId });
  if (!access) throw new NotFoundError('company', companyId);

  const { roles, statuses } = PERMISSION_RULES[permission];
  if (!roles.includes(access.role)) {
    const code = permission === 'manage' ? 'owner_required' : 'role_not_allowed';
    throw new ApiError(403, code, `role must be one of [${roles.join(', ')}], received ${access.role}`);
  }
  if (!statuses.includes(access.status)) {
    const code = access.status === 'closed' ? 'company_closed' : 'company_suspended';
    throw new ApiError(403, code, `company status must be one of [${statuses.join(', ')}], received ${access.status}`);
  }
  return access;
}
