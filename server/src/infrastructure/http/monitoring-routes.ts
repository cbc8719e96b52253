import { createHash, timingSafeEqual } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/database.js';
import type { Metrics } from '../metrics.js';
import { ApiError } from './api-error.js';
import type { App } from './app.js';
import { getBearerToken } from './authentication.js';

const healthSchema = z.object({ status: z.enum(['ok', 'unavailable']) });

function isSameSecret(received: string, expected: string): boolean {
  const getDigest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(getDigest(received), getDigest(expected));
}

export function registerMonitoringRoutes(app: App, db: Database, metrics: Metrics, metricsToken: string): void {
  app.get('/health', { schema: { response: { 200: healthSchema, 503: healthSchema } } }, async (request, reply) => {
    try {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    } catch (err) {
      request.log.warn({ err }, 'health check failed');
      return reply.status(503).send({ status: 'unavailable' });
    }
  });

  app.get('/metrics', { schema: { response: { 200: z.string() } } }, async (request, reply) => {
    if (!isSameSecret(getBearerToken(request), metricsToken)) {
      throw new ApiError(401, 'unauthenticated', 'bearer token does not equal METRICS_TOKEN');
    }
    return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });
}
