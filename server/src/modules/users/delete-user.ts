import { eq, inArray, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database.js';
import { enqueueJob } from '../../infrastructure/jobs/enqueue.js';
import { defineJob } from '../../infrastructure/jobs/job.js';
import { invites } from '../members/tables.js';
import { enqueueAppleTokenRevocations } from './apple-tokens.js';
import { emailCodes, users } from './tables.js';
import { listUserEmails } from './user-emails.js';

/** Handled by the members module, which owns the table. */
export const deleteInvitesJob = defineJob('delete_invites', z.object({ inviteIds: z.array(z.uuid()) }));

/** Foreign keys delete or clear the rows that name the user by ID; this covers those that name an address. */
export async function deleteUser(tx: Transaction, userId: string): Promise<void> {
  const emails = await listUserEmails(tx, userId);
  const receivedInvites = await tx.select({ id: invites.id }).from(invites).where(inArray(invites.email, emails));
  await enqueueJob(tx, deleteInvitesJob, { inviteIds: receivedInvites.map(({ id }) => id) });
  await enqueueAppleTokenRevocations(tx, userId);
  await tx.delete(emailCodes).where(or(inArray(emailCodes.email, emails), eq(emailCodes.subject, userId)));
  await tx.delete(users).where(eq(users.id, userId));
}
