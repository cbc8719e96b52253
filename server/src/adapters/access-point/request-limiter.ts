import { eq, sql } from 'drizzle-orm';
import { cacheStatement, type Queryable } from '../../infrastructure/database/database.js';
import { countHit } from '../../infrastructure/http/rate-limit-counters.js';
import { rateLimitCounters } from '../../infrastructure/tables.js';
import type { Clock } from '../../infrastructure/time.js';
import { ThrottledError } from './access-point.js';

const PAUSE_KEY = 'access-point-pause';
/** The pause of another process is noticed this late at most, which saves a query on most requests of a busy one. */
const PAUSE_CHECK_INTERVAL_MS = 100;
const WINDOW_MS = 10_000;
// Any 60 s overlap at most 7 windows, so the limit holds wherever the provider's own minute starts.
const MAX_WINDOWS_PER_MINUTE = 7;

/** The share of the request limit that each kind of periodic work may use. The rest stays free for documents. */
export const PERIODIC_REQUEST_SHARE = 1 / 4;

/** Keeps the requests of all server processes within the provider's limit and its Retry-After. */
export interface RequestLimiter {
  /** Counts one request, or throws ThrottledError. */
  acquire(): Promise<void>;
  /** Counts one request against the share of the participant list, or throws ThrottledError. */
  acquireParticipantListShare(): Promise<void>;
  pause(durationMs: number): Promise<void>;
}

const getPauseStatement = cacheStatement((db) =>
  db
    .select({ resetsAt: rateLimitCounters.resetsAt })
    .from(rateLimitCounters)
    .where(eq(rateLimitCounters.key, PAUSE_KEY))
    .prepare('select_access_point_pause'),
);

/** A `requestsPerMinute` of 0 means no limit. */
export function createRequestLimiter(db: Queryable, clock: Clock, requestsPerMinute: number): RequestLimiter {
  let lastCheckMs = -Infinity;

  async function throwIfPaused(): Promise<void> {
    const nowMs = clock.now().getTime();
    // The absolute value keeps a clock that is set back from suspending the check.
    if (Math.abs(nowMs - lastCheckMs) < PAUSE_CHECK_INTERVAL_MS) return;
    const [pause] = await getPauseStatement(db).execute();
    const remainingMs = pause ? pause.resetsAt.getTime() - nowMs : 0;
    if (remainingMs > 0) throw new ThrottledError(remainingMs);
    lastCheckMs = nowMs;
  }

  async function countRequest(key: string, share: number): Promise<void> {
    if (requestsPerMinute === 0) return;
    const { hitCount, remainingMs } = await countHit(db, clock, key, WINDOW_MS);
    if (hitCount > (requestsPerMinute * share) / MAX_WINDOWS_PER_MINUTE) throw new ThrottledError(remainingMs);
  }

  return {
    async acquire() {
      await throwIfPaused();
      await countRequest('access-point-requests', 1);
    },
    acquireParticipantListShare: () => countRequest('access-point-participant-list', PERIODIC_REQUEST_SHARE),
    async pause(durationMs) {
      await db
        .insert(rateLimitCounters)
        .values({ key: PAUSE_KEY, hitCount: 0, resetsAt: new Date(clock.now().getTime() + durationMs) })
        .onConflictDoUpdate({
          target: rateLimitCounters.key,
          set: { resetsAt: sql`greatest(${rateLimitCounters.resetsAt}, excluded.resets_at)` },
        });
      lastCheckMs = -Infinity;
    },
  };
}
