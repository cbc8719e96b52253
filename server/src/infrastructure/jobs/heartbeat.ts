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
