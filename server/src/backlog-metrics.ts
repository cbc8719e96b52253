import { eq, sql } from 'drizzle-orm';
import { Gauge, type Registry } from 'prom-client';
import type { Database } from './infrastructure/database/database.js';
import { openDeliveries } from './modules/ingestion/tables.js';
import { claims } from './modules/wallet/tables.js';

const jobs = sql`graphile_worker.jobs`;

const BACKLOG_GAUGES: { name: string; help: string; count(db: Database): Promise<number> }[] = [
  {
    name: 'prijato_job_backlog',
    help: 'Jobs that are due and not running',
    count: async (db) => db.$count(jobs, sql`run_at <= now() and locked_at is null and attempts < max_attempts`),
  },
  {
    name: 'prijato_failed_jobs',
    help: 'Jobs whose last attempt failed',
    count: async (db) => db.$count(jobs, sql`last_error is not null`),
  },
  {
    name: 'prijato_open_claims',
    help: 'Claims that wait for an administrator',
    count: async (db) => db.$count(claims, eq(claims.status, 'open')),
  },
  {
    name: 'prijato_oversized_documents',
    help: 'Documents that wait at the access point because they are too large',
    count: async (db) => db.$count(openDeliveries, eq(openDeliveries.status, 'oversized')),
  },
  {
    name: 'prijato_failed_documents',
    help: 'Documents that wait for another attempt',
    count: async (db) => db.$count(openDeliveries, eq(openDeliveries.status, 'failed')),
  },
];

/** These are read from the database at each scrape, so every process reports the same values. */
export function registerBacklogMetrics(registry: Registry, db: Database): void {
  for (const { name, help, count } of BACKLOG_GAUGES) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await count(db));
      },
    });
  }
}
