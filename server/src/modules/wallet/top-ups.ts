import { randomInt } from 'node:crypto';
import { addHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Database, Queryable } from '../../infrastructure/database/database.js';
import { ApiError, NotFoundError } from '../../infrastructure/http/api-error.js';
import type { Clock } from '../../infrastructure/time.js';
import { getCompanyForUpdate } from '../companies/company-rows.js';
import { requirePermission, type Permission } from '../companies/permissions.js';
import type { NewTopUp } from './schemas.js';
import { topUps, type TopUpRow } from './tables.js';

const TOP_UP_LIFETIME_HOURS = 7 * 24;

/** Ten digits without a leading zero, which banks would drop. */
function generateVariableSymbol(): string {
  return String(randomInt(1_000_000_000, 10_000_000_000));
}

async function findByIdempotencyKey(
  db: Queryable,
  companyId: string,
  idempotencyKey: string,
): Promise<TopUpRow | undefined> {
  const [topUp] = await db
    .select()
    .from(topUps)
    .where(and(eq(topUps.companyId, companyId), eq(topUps.idempotencyKey, idempotencyKey)));
  return topUp;
}

/** A repeated `idempotencyKey` returns the top-up of its first use. */
export async function createTopUp(
  db: Queryable,
  clock: Clock,
  newTopUp: NewTopUp,
  idempotencyKey?: string,
): Promise<TopUpRow> {
  const createdAt = clock.now();
  const expiresAt = addHours(createdAt, TOP_UP_LIFETIME_HOURS);
  const [insertedTopUp] = await db
    .insert(topUps)
    .values({ ...newTopUp, idempotencyKey, variableSymbol: generateVariableSymbol(), createdAt, expiresAt })
    .onConflictDoNothing()
    .returning();
  if (insertedTopUp) return insertedTopUp;

  const earlierTopUp = idempotencyKey && (await findByIdempotencyKey(db, newTopUp.companyId, idempotencyKey));
  // The only other possible conflict is a variable symbol that is already taken.
  if (!earlierTopUp) return createTopUp(db, clock, newTopUp, idempotencyKey);
  if (earlierTopUp.amountCents !== newTopUp.amountCents) {
    const message = `Idempotency-Key belongs to amountCents ${earlierTopUp.amountCents}, received ${newTopUp.amountCents}`;
    throw new ApiError(409, 'idempotency_key_reused', message);
  }
  return earlierTopUp;
}

/** Checks the permission under the company lock, so that no top-up is added while the company is removed or closed. */
export function createTopUpAsUser(
  db: Database,
  clock: Clock,
  userId: string,
  newTopUp: NewTopUp,
  idempotencyKey?: string,
): Promise<TopUpRow> {
  return db.transaction(async (tx) => {
    await getCompanyForUpdate(tx, newTopUp.companyId);
    await requirePermission(tx, userId, newTopUp.companyId, 'topUp');
    return createTopUp(tx, clock, newTopUp, idempotencyKey);
  });
}

export async function getTopUp(db: Queryable, topUpId: string): Promise<TopUpRow> {
  const [topUp] = await db.select().from(topUps).where(eq(topUps.id, topUpId));
  if (!topUp) throw new NotFoundError('top-up', topUpId);
  return topUp;
}

export async function requireTopUpPermission(
  db: Queryable,
  userId: string,
  topUpId: string,
  permission: Permission,
): Promise<TopUpRow> {
  const topUp = await getTopUp(db, topUpId);
  await requirePermission(db, userId, topUp.companyId, permission);
  return topUp;
}

/** Cancelling changes only the status: a payment that arrives later is still credited. */
export async function cancelTopUp(db: Queryable, topUpId: string): Promise<TopUpRow> {
  await db
    .update(topUps)
    .set({ status: 'cancelled' })
    .where(and(eq(topUps.id, topUpId), eq(topUps.status, 'awaiting')));

  const topUp = await getTopUp(db, topUpId);
  if (topUp.status === 'credited')
    throw new ApiError(409, 'top_up_already_credited', `top-up ${topUpId} has status credited`);
  return topUp;
}

export async function expireTopUps(db: Queryable, clock: Clock): Promise<void> {
  await db
    .update(topUps)
    .set({ status: 'expired' })
    .where(and(eq(topUps.status, 'awaiting'), lte(topUps.expiresAt, clock.now())));
}
