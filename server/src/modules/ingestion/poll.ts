import { eq, sql } from 'drizzle-orm';
import { PERIODIC_REQUEST_SHARE } from '../../adapters/access-point/request-limiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import { enqueueFetch, fetchDocumentsJob } from '../companies/jobs.js';
import { companies } from '../companies/tables.js';
import { acknowledgeDocumentsJob } from './acknowledgement.js';
import { companyPolls } from './tables.js';

const POLL_INTERVAL_MS = 60_000;
const MAX_POLL_COUNT = 5_000;

/** graphile-worker gives a job no further attempt if its key was enqueued again while it ran. The new job replaces it. */
async function deleteSupersededJobs(db: Queryable): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier in (${fetchDocumentsJob.name}, ${acknowledgeDocumentsJob.name})
        and key is null and locked_at is null and attempts >= max_attempts))`);
}

/**
 * Finds the documents whose webhook was lost. Under a request limit, each run takes the companies that were polled
 * longest ago and spreads them over the interval, so that part of the limit remains for webhooks.
 */
export async function pollCompanies({ db, clock, config }: Dependencies): Promise<void> {
  const requestsPerMinute = config.ACCESS_POINT_REQUESTS_PER_MINUTE;
  const pollCount = Math.floor(requestsPerMinute * PERIODIC_REQUEST_SHARE) || MAX_POLL_COUNT;
  const spacingMs = requestsPerMinute === 0 ? 0 : POLL_INTERVAL_MS / pollCount;
  const receivers = await db
    .select({ companyId: companies.id, peppolId: companies.peppolId })
    .from(companies)
    .leftJoin(companyPolls, eq(companyPolls.companyId, companies.id))
    .where(eq(companies.status, 'active'))
    .orderBy(sql`${companyPolls.polledAt} nulls first`)
    .limit(pollCount);
  if (receivers.length === 0) return;

  for (const [index, receiver] of receivers.entries()) await enqueueFetch(db, receiver, 'poll', index * spacingMs);
  const polledAt = clock.now();
  await db
    .insert(companyPolls)
    .values(receivers.map(({ companyId }) => ({ companyId, polledAt })))
    .onConflictDoUpdate({ target: companyPolls.companyId, set: { polledAt } });
  await deleteSupersededJobs(db);
}
