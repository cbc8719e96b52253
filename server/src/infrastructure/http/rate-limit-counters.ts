import { createHash } from 'node:crypto';
import { eq, lt, sql } from 'drizzle-orm';
import { cacheStatement, getSingleRow, type Queryable } from '../database/database.js';
import { rateLimitCounters } from '../tables.js';
import type { Clock } from '../time.js';
import { ApiError } from './api-error.js';

export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMs: number;
}

/** A key can hold an email or client address, so only its hash is stored. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

const getCountStatement = cacheStatement((db) => {
  const { hitCount, resetsAt } = rateLimitCounters;
  const hasWindowEnded = sql`${resetsAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateLimitCounters)
    .values({ key: sql.placeholder('key'), hitCount: 1, resetsAt: sql.placeholder('resetsAt') })
    .onConflictDoUpdate({
      target: rateLimitCounters.key,
      set: {
        hitCount: sql`case when ${hasWindowEnded} then 1 else ${hitCount} + 1 end`,
        resetsAt: sql`case when ${hasWindowEnded} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning({ hitCount, resetsAt })
    .prepare('count_rate_limit_hit');
});

/** Counts one hit in a fixed window that all processes share. */
export async function countHit(
  db: Queryable,
  clock: Clock,
  key: string,
  windowMs: number,
): Promise<{ hitCount: number; remainingMs: number }> {
  const now = clock.now();
  const { hitCount, resetsAt } = getSingleRow(
    await getCountStatement(db).execute({
      key: hashKey(key),
      now,
      resetsAt: new Date(now.getTime() + windowMs),
    }),
  );
  return { hitCount, remainingMs: resetsAt.getTime() - now.getTime() };
}

export function createRateLimitError(limitName: string, remainingMs: number): ApiError {
  const retryAfterSeconds = Math.ceil(remainingMs / 1000);
  return new ApiError(429, 'rate_limited', `rate limit ${limitName} exceeded`, { retryAfterSeconds });
}

/** Throws 429 once `subject` is past `limit`. Call it outside a transaction, whose rollback would undo the count. */
export async function consumeRateLimit(db: Queryable, clock: Clock, limit: RateLimit, subject: string): Promise<void> {
  const { hitCount, remainingMs } = await countHit(db, clock, `${limit.name}:${subject}`, limit.windowMs);
  if (hitCount > limit.maxHitCount) throw createRateLimitError(limit.name, remainingMs);
}

export async function resetRateLimit(db: Queryable, limit: RateLimit, subject: string): Promise<void> {
  await db.delete(rateLimitCounters).where(eq(rateLimitCounters.key, hashKey(`${limit.name}:${subject}`)));
}

export async function deleteExpiredRateLimitCounters(db: Queryable, clock: Clock): Promise<void> {
  await db.delete(rateLimitCounters).where(lt(rateLimitCounters.resetsAt, clock.now()));
}
