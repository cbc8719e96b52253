import { lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { jobPoolHeartbeats } from '../tables.js';

// Heartbeats use the database's time, because the clocks of several machines can differ.
const SILENCE_START = sql`now() - interval '60 seconds'`;

export async function recordHeartbeat(db: Database, poolId: string): Promise<void> {
  await db
    .insert(jobPoolHeartbeats)
    .values({ poolId, recordedAt: sql`now()` })
    .onConflictDoUpdate({ target: jobPoolHeartbeats.poolId, set: { recordedAt: sql`now()` } });
}

/** Releases the jobs of pools that have been silent for 60 s. graphile-worker alone would wait 4 hours. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db.delete(jobPoolHeartbeats).where(lt(jobPoolHeartbeats.recordedAt, SILENCE_START));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${SILENCE_START} and locked_by not in (select pool_id from ${jobPoolHeartbeats})
    having count(*) > 0`);
}

/**
 * Releases the jobs that `poolId` locked over 60 s ago and is not running. When a connection breaks between the lock's
 * commit and its response, the pool never learns of the job, and its heartbeat would keep that job and its queue locked.
 */
export async function unlockUnstartedJobs(db: Database, poolId: string, runningJobIds: string[]): Promise<void> {
  await db.execute(sql`
    with unlocked_jobs as (
      update graphile_worker._private_jobs set locked_by = null, locked_at = null
      where locked_by = ${poolId} and locked_at < ${SILENCE_START} and id <> all(${sql.param(runningJobIds)}::bigint[])
      returning job_queue_id)
    update graphile_worker._private_job_queues set locked_by = null, locked_at = null
    where locked_by = ${poolId} and id in (select job_queue_id from unlocked_jobs)`);
}
