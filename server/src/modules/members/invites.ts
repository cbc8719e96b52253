import { addHours, subDays } from 'date-fns';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { getSingleRow, type Database, type Queryable } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/http/rate-limit-counters.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import type { Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { requirePermission } from '../companies/permissions.js';
import { memberships } from '../companies/tables.js';
import { userEmails } from '../users/tables.js';
import { generateInviteCode } from './invite-code.js';
import { sendInviteJob } from './invite-email.js';
import { getInviteStatus } from './invite-status.js';
import type { Invite, NewInvite } from './schemas.js';
import { invites, type InviteRow } from './tables.js';

const INVITE_LIFETIME_HOURS = 7 * 24;
const RETENTION_AFTER_EXPIRY_DAYS = 30;
const INVITE_RATE_LIMIT: RateLimit = { name: 'invites_per_user', maxHitCount: 50, windowMs: 24 * 3_600_000 };

function describeInvite(invite: InviteRow, clock: Clock): Invite {
  return { ...invite, status: getInviteStatus(invite, clock) };
}

async function rejectExistingMember(db: Queryable, companyId: string, email: string): Promise<void> {
  const [member] = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(userEmails, eq(userEmails.userId, memberships.userId))
    .where(and(eq(memberships.companyId, companyId), eq(userEmails.email, email)));
  if (member) throw new ApiError(409, 'already_member', `user ${member.userId} is a member`, { field: 'email' });
}

export async function listInvites(db: Queryable, clock: Clock, companyId: string): Promise<Invite[]> {
  const rows = await db.select().from(invites).where(eq(invites.companyId, companyId)).orderBy(desc(invites.createdAt));
  return rows.map((invite) => describeInvite(invite, clock));
}

/** Replaces the company's earlier invites to the same address, so inviting again is how an owner resends. */
export async function createInvite(
  db: Database,
  clock: Clock,
  callerId: string,
  companyId: string,
  { email, role }: NewInvite,
): Promise<Invite> {
  await consumeRateLimit(db, clock, INVITE_RATE_LIMIT, callerId);
  return db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, companyId);
    await requirePermission(tx, callerId, companyId, 'manage');
    await rejectExistingMember(tx, companyId, email);

    await tx.delete(invites).where(and(eq(invites.companyId, companyId), eq(invites.email, email)));
    const createdAt = clock.now();
    const expiresAt = addHours(createdAt, INVITE_LIFETIME_HOURS);
    const values = { companyId, email, role, code: generateInviteCode(), invitedBy: callerId, createdAt, expiresAt };
    const invite = getSingleRow(await tx.insert(invites).values(values).returning());
    await enqueueJob(tx, sendInviteJob, { inviteId: invite.id });
    return describeInvite(invite, clock);
  });
}

export async function deleteInvites(db: Queryable, inviteIds: string[]): Promise<void> {
  await db.delete(invites).where(inArray(invites.id, inviteIds));
}

export async function deleteOldInvites(db: Queryable, clock: Clock): Promise<void> {
  await db.delete(invites).where(lt(invites.expiresAt, subDays(clock.now(), RETENTION_AFTER_EXPIRY_DAYS)));
}
