import { and, eq, lte } from 'drizzle-orm';
import { getSingleRow, type Queryable, type Transaction } from '../../infrastructure/database/database.js';
import type { Clock } from '../../infrastructure/time.js';
import { sessions, userIdentities } from './tables.js';

export type IdentityRow = typeof userIdentities.$inferSelect;

type IdentityKey = Pick<IdentityRow, 'provider' | 'subject'>;

export async function findIdentity(
  db: Queryable,
  { provider, subject }: IdentityKey,
): Promise<IdentityRow | undefined> {
  const [identity] = await db
    .select()
    .from(userIdentities)
    .where(and(eq(userIdentities.provider, provider), eq(userIdentities.subject, subject)));
  return identity;
}

/** Returns the existing row if a parallel sign-in has linked the identity first. */
export async function linkIdentity(
  tx: Transaction,
  clock: Clock,
  userId: string,
  { provider, subject }: IdentityKey,
): Promise<IdentityRow> {
  return getSingleRow(
    await tx
      .insert(userIdentities)
      .values({ userId, provider, subject, createdAt: clock.now() })
      .onConflictDoUpdate({ target: [userIdentities.provider, userIdentities.subject], set: { subject } })
      .returning(),
  );
}

export async function revokeIdentitySessions(db: Queryable, identityId: string, startedUntil: Date): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.identityId, identityId), lte(sessions.createdAt, startedUntil)));
}
