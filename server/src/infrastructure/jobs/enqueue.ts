import { sql } from 'drizzle-orm';
import { cacheStatement, type Queryable } from '../database/database.js';
import { JOB_PRIORITIES, type JobDefinition } from './job.js';

interface EnqueueOptions {
  /** Replaces a waiting job with the same key. It does not exclude concurrent runs. */
  jobKey?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  delayMs?: number;
  priority?: keyof typeof JOB_PRIORITIES;
}

/** One run of a job, ready for enqueueJobs. */
export interface JobSpec {
  name: string;
  payloadJson: string;
  jobKey?: string;
  queueName?: string;
  delayMs: number;
  priority: number;
}

const getEnqueueStatement = cacheStatement((db) => {
  // The nulls keep the defaults of max_attempts and flags.
  const addedJobs = sql`graphile_worker.add_jobs(array(
    select (name, "payloadJson"::json, "queueName", now() + "delayMs" * interval '1 ms', null, "jobKey", priority, null)
      ::graphile_worker.job_spec
    from json_to_recordset(${sql.placeholder('specsJson')})
      as (name text, "payloadJson" text, "queueName" text, "delayMs" float8, "jobKey" text, priority smallint)))`;
  return db
    .select({ id: sql`id` })
    .from(addedJobs)
    .prepare('enqueue_jobs');
});

export function createJobSpec<Payload>(
  job: JobDefinition<Payload>,
  payload: Payload,
  { jobKey, queueName, delayMs = 0, priority = job.priority }: EnqueueOptions = {},
): JobSpec {
  const payloadJson = JSON.stringify(payload);
  return { name: job.name, payloadJson, jobKey, queueName, delayMs, priority: JOB_PRIORITIES[priority] };
}

/** With a transaction as `db`, the jobs exist only if that transaction commits. No two `specs` may share a jobKey. */
export async function enqueueJobs(db: Queryable, specs: JobSpec[]): Promise<void> {
  await getEnqueueStatement(db).execute({ specsJson: JSON.stringify(specs) });
}

export function enqueueJob<Payload>(
  db: Queryable,
  job: JobDefinition<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(db, [createJobSpec(job, payload, options)]);
}
