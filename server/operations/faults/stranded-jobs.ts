import { sql } from 'drizzle-orm';
import type { Database } from '../../src/infrastructure/database/database.js';
import { retryUntilResolved, waitForCondition } from './wait.js';

export type LockedJob = { id: string; attempts: number; queueName: string | null };

export async function listLockedJobs(db: Database, poolId = ''): Promise<LockedJob[]> {
  const { rows } = await retryUntilResolved('the locked jobs query', () =>
    db.execute<LockedJob>(sql`
      select id, attempts, queue_name as "queueName" from graphile_worker.jobs where locked_by = ${poolId}`),
  );
  return rows;
}

/**
 * A job has resumed when it is gone or has another attempt. One that a newer job with its key has replaced gets no
 * attempt, so it has resumed when no job of its queue from before the kill is still waiting for its first one.
 */
async function countPendingJobs(db: Database, poolId: string, jobs: LockedJob[], killedAt: Date): Promise<number> {
  const { rowCount } = await db.execute(sql`
    select from graphile_worker.jobs job,
      json_to_recordset(${JSON.stringify(jobs)}) as stranded (id bigint, attempts int, "queueName" text)
    where job.locked_by = ${poolId}
      or (job.id = stranded.id and job.attempts = stranded.attempts and job.attempts < job.max_attempts)
      or (job.queue_name = stranded."queueName" and job.attempts = 0 and job.created_at < ${killedAt})`);
  return rowCount ?? 0;
}

/** Resolves to the milliseconds from `killedAt` until all `jobs` that `poolId` held have resumed, or to Infinity. */
export function measureResumeMs(db: Database, poolId: string, jobs: LockedJob[], killedAt: Date): Promise<number> {
  const hasResumed = async (): Promise<boolean> => (await countPendingJobs(db, poolId, jobs, killedAt)) === 0;
  return waitForCondition('stranded jobs to resume', hasResumed, 1_000).then(
    () => Date.now() - killedAt.getTime(),
    () => Infinity,
  );
}
