import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database, Transaction } from '../../infrastructure/database/database.js';
import { ApiError, NotFoundError } from '../../infrastructure/http/api-error.js';
import type { MembershipKey } from '../companies/membership-rows.js';
import { requirePermission } from '../companies/permissions.js';
import { listUserEmails } from '../users/user-emails.js';
import { invites } from './tables.js';

export function revokeInvite(db: Database, callerId: string, inviteId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [invite] = await tx.select().from(invites).where(eq(invites.id, inviteId)).for('update');
    if (!invite) throw new NotFoundError('invite', inviteId);
    await requirePermission(tx, callerId, invite.companyId, 'manage');
    if (invite.status === 'accepted') throw new ApiError(409, 'invite_accepted', `invite ${inviteId} is accepted`);

    await tx.update(invites).set({ status: 'revoked' }).where(eq(invites.id, inviteId));
  });
}

/** Revokes the pending invites from and to a removed member, either of which could restore that person's access. */
export async function revokeInvitesOfMember(tx: Transaction, { companyId, userId }: MembershipKey): Promise<void> {
  const involvesMember = or(eq(invites.invitedBy, userId), inArray(invites.email, await listUserEmails(tx, userId)));
  await tx
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.companyId, companyId), eq(invites.status, 'pending'), involvesMember));
}
