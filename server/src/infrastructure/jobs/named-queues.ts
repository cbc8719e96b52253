import { sql } from 'drizzle-orm';
import type { WorkerEvents, WorkerPool } from 'graphile-worker';
import type { Database } from '../database/database.js';

const FAST_POLL_INTERVAL_MS = 15;
const FAST_POLL_DURATION_MS = 300;

/**
 * graphile-worker looks for the next job before it has unlocked the finished job's queue, and one worker's search
 * hides every queue from the others. Either would leave a due job waiting for the next poll, so an idle worker
 * searches again for a short time after each job.
 */
export function pollAfterJobs(events: WorkerEvents, workerPool: WorkerPool): void {
  let lastActivityMs = -Infinity;
  const recordActivity = (): void => void (lastActivityMs = performance.now());
  events.on('job:start', recordActivity).on('job:complete', recordActivity);

  const timer = setInterval(() => {
    if (performance.now() - lastActivityMs < FAST_POLL_DURATION_MS) workerPool.nudge(1);
  }, FAST_POLL_INTERVAL_MS).unref();
  events.once('worker:release', () => clearInterval(timer));
}

/**
 * Each search for a job locks the row of every free queue, and there is one queue for each company. graphile-worker's
 * own GC_JOB_QUEUES takes no lock, so it could delete the queue of an uncommitted job, which would then never run.
 */
export async function deleteEmptyQueues(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local lock_timeout = '200ms'`);
    await tx.execute(sql`lock table graphile_worker._private_job_queues in share row exclusive mode`);
    await tx.execute(sql`
      delete from graphile_worker._private_job_queues as queues
      where not exists (select from graphile_worker._private_jobs as jobs where jobs.job_queue_id = queues.id)`);
  });
}
