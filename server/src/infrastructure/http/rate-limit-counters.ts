import { createHash } from 'node:crypto';
import { eq, inArray, lt, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array';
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

interface HitCount {
  hitCount: number;
  remainingMs: number;
}

const getCountStatement = cacheStatement((db) => {
  const { key, hitCount, resetsAt } = rateLimitCounters;
  const hasWindowEnded = sql`${resetsAt} <= ${sql.placeholder('now')}`;
  // The order prevents a deadlock between two statements that share keys.
  const newCounters = sql`select key, count(*), ${sql.placeholder('resetsAt')}
    from unnest(${sql.placeholder('keys')}::text[]) as key group by key order by key`;
  return db
    .insert(rateLimitCounters)
    .select(newCounters)
    .onConflictDoUpdate({
      target: key,
      set: {
        hitCount: sql`excluded.hit_count + case when ${hasWindowEnded} then 0 else ${hitCount} end`,
        resetsAt: sql`case when ${hasWindowEnded} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning()
    .prepare('count_rate_limit_hits');
});

/** Counts one hit for each of `keys`, which may repeat, in fixed windows that all processes share. */
export async function countHits(
  db: Queryable,
  clock: Clock,
  keys: readonly string[],
  windowMs: number,
): Promise<HitCount[]> {
  const now = clock.now();
  const hashes = keys.map(hashKey);
  const counters = await getCountStatement(db).execute({
    keys: hashes,
    now,
    resetsAt: new Date(now.getTime() + windowMs),
  });
  const countersByHash = keyBy(counters, ({ key }) => key);
  return hashes.map((hash, index) => {
    const { hitCount, resetsAt } = countersByHash[hash]!;
    const laterHitCount = hashes.slice(index + 1).filter((otherHash) => otherHash === hash).length;
    return { hitCount: hitCount - laterHitCount, remainingMs: resetsAt.getTime() - now.getTime() };
  });
}

export async function countHit(db: Queryable, clock: Clock, key: string, windowMs: number): Promise<HitCount> {
  return getSingleRow(await countHits(db, clock, [key], windowMs));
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

/** Skips the counters that countHits has locked, since waiting for them could deadlock. */
export async function deleteExpiredRateLimitCounters(db: Queryable, clock: Clock): Promise<void> {
  const expiredKeys = db
    .select({ key: rateLimitCounters.key })
    .from(rateLimitCounters)
    .where(lt(rateLimitCounters.resetsAt, clock.now()))
    .for('update', { skipLocked: true });
  await db.delete(rateLimitCounters).where(inArray(rateLimitCounters.key, expiredKeys));
}
