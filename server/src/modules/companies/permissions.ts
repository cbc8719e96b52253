import { eq, sql } from 'drizzle-orm';
import { batchCalls } from '../../infrastructure/database/batch-calls.js';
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

/** The statement yields one row for each key, in order, with nulls for a user who is not a member. */
const getAccessLoader = cacheStatement((db) => {
  const requests = sql`unnest(${sql.placeholder('userIds')}::uuid[], ${sql.placeholder('companyIds')}::uuid[])
    with ordinality as request(user_id, company_id, number)`;
  const statement = db
    .select({ role: memberships.role, status: companies.status })
    .from(requests)
    .leftJoin(
      memberships,
      sql`(${memberships.userId}, ${memberships.companyId}) = (request.user_id, request.company_id)`,
    )
    .leftJoin(companies, eq(companies.id, memberships.companyId))
    .orderBy(sql`request.number`)
    .prepare('select_company_accesses');

  return batchCalls(async (keys: readonly { userId: string; companyId: string }[]) => {
    const rows = await statement.execute({
      userIds: keys.map(({ userId }) => userId),
      companyIds: keys.map(({ companyId }) => companyId),
    });
    return rows.map(({ role, status }) => role && status && { role, status });
  });
});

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
  const access = await getAccessLoader(db)({ userId, companyId });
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
