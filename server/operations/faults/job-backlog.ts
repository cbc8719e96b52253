import { sql } from 'drizzle-orm';
import type { Database } from '../../src/infrastructure/database/database.js';
import { waitForCondition } from './wait.js';

const POLL_INTERVAL_MS = 250;

const IS_WAITING_FOR_WORKER = sql`
  run_at < now() - interval '3 seconds' and locked_at is null and attempts < max_attempts
  and not exists (select from graphile_worker.jobs other where other.queue_name = job.queue_name and other.locked_at is not null)`;

/**
 * Resolves when the servers keep up with their jobs, or PostgreSQL is down. More traffic than a slow machine can take
 * would postpone every job of low priority, and the resume time would measure the machine instead of the recovery.
 */
export function waitForFreeWorkers(db: Database): Promise<void> {
  const countWaitingJobs = async (): Promise<number> => db.$count(sql`graphile_worker.jobs job`, IS_WAITING_FOR_WORKER);
  const hasFreeWorkers = async (): Promise<boolean> => (await countWaitingJobs().catch(() => 0)) === 0;
  return waitForCondition('the job backlog to clear', hasFreeWorkers, POLL_INTERVAL_MS);
}
