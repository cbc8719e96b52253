import { sql } from 'drizzle-orm';
import type { Database } from '../../src/infrastructure/database/database.js';
import { retryUntilResolved, waitForCondition } from './wait.js';

const POLL_INTERVAL_MS = 1_000;

export type LockedJob = { id: string; attempts: number; queueName: string | null };

export async function listLockedJobs(db: Database, poolId = ''): Promise<LockedJob[]> {
  const { rows } = await retryUntilResolved('the locked jobs query', () =>
    db.execute<LockedJob>(sql`
      select id, attempts, queue_name as "queueName" from graphile_worker.jobs where locked_by = ${poolId}`),
  );
  return rows;
}

/**
 * A job without a queue has resumed when it is gone or has another attempt. The jobs of a queue replace each other and
 * do the same work, so such a job has resumed when another pool works on its queue, or nothing in the queue is due.
 */
async function listPendingJobs(db: Database, poolId: string, jobs: LockedJob[]): Promise<LockedJob[]> {
  const { rows } = await db.execute<LockedJob>(sql`
    select orphaned.*
    from json_to_recordset(${JSON.stringify(jobs)}) as orphaned (id bigint, attempts int, "queueName" text)
    where (
      select bool_or(job.locked_by = ${poolId})
        or (bool_and(job.locked_by is null) and bool_or(job.run_at <= now() and job.attempts < job.max_attempts))
      from graphile_worker.jobs job
      where job.queue_name = orphaned."queueName"
        or (job.id = orphaned.id and (job.attempts <= orphaned.attempts or job.locked_by = ${poolId})))`);
  return rows;
}

/** Resolves to the milliseconds from `killedAt` until all `jobs` that `poolId` held have resumed, or to Infinity. */
export function measureResumeMs(db: Database, poolId: string, jobs: LockedJob[], killedAt: Date): Promise<number> {
  let pendingJobs = jobs;
  async function haveAllResumed(): Promise<boolean> {
    pendingJobs = await listPendingJobs(db, poolId, pendingJobs);
    return pendingJobs.length === 0;
  }
  return waitForCondition('orphaned jobs to resume', haveAllResumed, POLL_INTERVAL_MS).then(
    () => Date.now() - killedAt.getTime(),
    () => Infinity,
  );
}
