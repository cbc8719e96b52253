import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { batchCalls } from '../database/batch-calls.js';
import type { Database } from '../database/database.js';
import type { Clock } from '../time.js';
import type { App } from './app.js';
import { countHits, createRateLimitError } from './rate-limit-counters.js';

const WINDOW_MS = 60_000;

/** Limits the routes of `scope` per user, or per client address before sign-in, because carriers share addresses. */
export async function limitRequestRate(
  scope: App,
  db: Database,
  clock: Clock,
  requestsPerMinute: number,
): Promise<void> {
  const countRequest = batchCalls((keys: readonly string[]) => countHits(db, clock, keys, WINDOW_MS));

  class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, result?: { current: number; ttl: number }) => void): void {
      countRequest(`requests:${key}`).then(
        ({ hitCount, remainingMs }) => callback(null, { current: hitCount, ttl: remainingMs }),
        callback,
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await scope.register(rateLimit, {
    store: PostgresStore,
    max: requestsPerMinute,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => request.userId || request.ip,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError('requests', ttl),
  });
}
