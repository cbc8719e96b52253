import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from './database/columns.js';

/** A migration makes this table UNLOGGED: counting a request then waits for no disk write. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: timestampColumn().notNull(),
});

export const jobPoolHeartbeats = pgTable('job_pool_heartbeats', {
  poolId: text().primaryKey(),
  recordedAt: timestampColumn().notNull(),
});
