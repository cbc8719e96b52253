import { asc, eq, sql } from 'drizzle-orm';
import { isAppleRelayEmail } from '../../adapters/identity/email-domains.js';
import {
  getSingleRow,
  type Database,
  type Queryable,
  type Transaction,
} from '../../infrastructure/database/database.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { userEmails, users } from './tables.js';

type NewUser = Pick<typeof users.$inferInsert, 'email' | 'authProvider' | 'language'>;

/** Returns the ID of the user who has `email`. An advisory lock, as no row may exist yet, keeps the answer valid. */
async function findUserIdForUpdate(tx: Transaction, email: string): Promise<string | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`user_emails:${email}`}, 0))`);
  const [row] = await tx.select().from(userEmails).where(eq(userEmails.email, email));
  return row?.userId;
}

export async function listUserEmails(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .select()
    .from(userEmails)
    .where(eq(userEmails.userId, userId))
    .orderBy(asc(userEmails.verifiedAt), asc(userEmails.email));
  return rows.map(({ email }) => email);
}

/** Returns the user's ID. The caller has verified `newUser.email`. */
export async function findOrCreateUser(tx: Transaction, clock: Clock, newUser: NewUser): Promise<string> {
  const existingUserId = await findUserIdForUpdate(tx, newUser.email);
  if (existingUserId) return existingUserId;

  const createdAt = clock.now();
  const user = getSingleRow(
    await tx
      .insert(users)
      .values({ ...newUser, createdAt })
      .returning(),
  );
  await tx.insert(userEmails).values({ email: user.email, userId: user.id, verifiedAt: createdAt });
  return user.id;
}

/** The new address replaces an Apple relay address as the primary one, so that colleagues recognize the user. */
export function addVerifiedEmail(db: Database, clock: Clock, userId: string, email: string): Promise<void> {
  return db.transaction(async (tx) => {
    const existingUserId = await findUserIdForUpdate(tx, email);
    if (existingUserId === userId) return;
    if (existingUserId) throw new ApiError(409, 'email_in_use', 'email belongs to another user', { field: 'email' });

    await tx.insert(userEmails).values({ email, userId, verifiedAt: clock.now() });
    const user = getSingleRow(await tx.select().from(users).where(eq(users.id, userId)));
    if (isAppleRelayEmail(user.email)) await tx.update(users).set({ email }).where(eq(users.id, userId));
  });
}
