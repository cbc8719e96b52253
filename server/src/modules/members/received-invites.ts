import { and, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import type { Database, Queryable } from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import { consumeRateLimit, resetRateLimit, type RateLimit } from '../../infrastructure/http/rate-limit-counters.js';
import type { Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { insertMembership } from '../companies/membership-rows.js';
import { companies } from '../companies/tables.js';
import { listUserEmails } from '../users/user-emails.js';
import { getInviteStatus } from './invite-status.js';
import type { ReceivedInvite } from './schemas.js';
import { invites, type InviteRow } from './tables.js';

const ATTEMPT_RATE_LIMIT: RateLimit = { name: 'invite_attempts_per_user', maxHitCount: 5, windowMs: 15 * 60_000 };

export async function listReceivedInvites(db: Queryable, clock: Clock, userId: string): Promise<ReceivedInvite[]> {
  const rows = await db
    .select({ invite: invites, companyName: companies.name })
    .from(invites)
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .where(
      and(
        inArray(invites.email, await listUserEmails(db, userId)),
        eq(invites.status, 'pending'),
        gt(invites.expiresAt, clock.now()),
        ne(companies.status, 'closed'),
      ),
    )
    .orderBy(desc(invites.createdAt));
  return rows.map(({ invite, companyName }) => ({ ...invite, companyName }));
}

/** An invite to another address gets the same answer as an unknown code. */
async function getReceivedInvite(db: Queryable, userId: string, code: string): Promise<InviteRow> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(and(eq(invites.code, code), inArray(invites.email, await listUserEmails(db, userId))));
  if (!invite)
    throw new ApiError(400, 'invalid_invite_code', 'code matches no invite of the caller', { field: 'code' });
  return invite;
}

export async function acceptInvite(
  db: Database,
  clock: Clock,
  userId: string,
  code: string,
): Promise<{ companyId: string }> {
  await consumeRateLimit(db, clock, ATTEMPT_RATE_LIMIT, userId);
  const { id: inviteId, companyId, role } = await getReceivedInvite(db, userId, code);
  await resetRateLimit(db, ATTEMPT_RATE_LIMIT, userId);

  return db.transaction(async (tx) => {
    const company = await getCompanyForUpdate(tx, companyId);
    const [invite] = await tx.select().from(invites).where(eq(invites.id, inviteId)).for('update');
    const status = invite && company.status !== 'closed' ? getInviteStatus(invite, clock) : 'revoked';
    if (status !== 'pending') {
      throw new ApiError(409, `invite_${status}`, `invite ${inviteId} is ${status}`, { field: 'code' });
    }
    await tx.update(invites).set({ status: 'accepted' }).where(eq(invites.id, inviteId));
    await insertMembership(tx, clock, { companyId, userId }, role);
    return { companyId };
  });
}
